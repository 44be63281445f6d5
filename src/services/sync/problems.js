import ProviderError from '@/api/ProviderError';
import { asFailure } from '@/utils/wording/failures';

// A problem is `{ kind, cause, message, vin, retryAfter }`. `kind` is the outcome
// that it makes, and `cause` the error's own kind. `vin` is null unless it is one
// vehicle's alone. `retryAfter` is the least wait, or null if no retry can help.

// A refused token needs the owner, so it is the failure to show.
const MOST_PRESSING_FIRST = [
  'unauthorized',
  'rate-limited',
  'offline',
  'failed',
];

export function asProblem(error, vehicle) {
  const { kind, message } = asFailure(error);
  // One vehicle's chunks timed out while Tessie went on answering.
  const isSlow = vehicle && error.timedOut;
  return {
    kind: error instanceof ProviderError && !isSlow ? kind : 'failed',
    cause: kind,
    message: vehicle ? `${vehicle.displayName}: ${message}` : message,
    vin: vehicle?.vin ?? null,
    retryAfter: error.lacksToken ? null : (error.retryAfter ?? 0),
  };
}

export function resultOf(found, fuelProblem = null) {
  const distinct = [
    ...new Map(found.map(one => [`${one.vin} ${one.message}`, one])).values(),
  ];
  const problems = MOST_PRESSING_FIRST.flatMap(kind =>
    distinct.filter(problem => problem.kind === kind),
  );
  const problem = problems[0] ?? null;
  return { outcome: problem?.kind ?? 'ok', problem, problems, fuelProblem };
}
