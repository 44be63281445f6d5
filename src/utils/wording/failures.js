const UNEXPECTED = 'Something went wrong in the app. Please try again.';

/** An error whose message was written for the owner. */
export class ExpectedError extends Error {
  constructor(message, { kind = 'refused', cause } = {}) {
    super(message, { cause });
    this.name = 'ExpectedError';
    this.kind = kind;
  }
}

// Every error that the app throws on purpose has a `kind`. A schema's messages are ours too.
const kindOf = error =>
  error?.name === 'ValidationError' ? 'refused' : error?.kind;

/** Any error as `{ kind, message }` for the owner. A bug's own words are for developers. */
export function asFailure(error) {
  const kind = kindOf(error);
  if (kind) {
    return { kind, message: error.message };
  }
  if (process.env.NODE_ENV !== 'production') {
    // eslint-disable-next-line no-console
    console.error(error);
  }
  return { kind: 'bug', message: UNEXPECTED };
}
