import ProviderError from '@/api/ProviderError';

// A problem is `{ kind, message, vin, retryAfter }`. `vin` is null unless it is
// one vehicle's alone. `retryAfter` is the least wait, or null if no retry can help.

// A refused token needs the owner, so it is the failure to show.
const MOST_PRESSING_FIRST = [
  'unauthorized',
  'rate-limited',
  'offline',
  'failed',
];

export const WRONG_DATE = {
  kind: 'failed',
  message: 'The date on this device is wrong. Correct it, then sync again.',
  vin: null,
  retryAfter: 0,
};

export function asProblem(error, vehicle) {
  const isProviders = error instanceof ProviderError;
  // One vehicle's windows timed out while Tessie went on answering.
  const isSlow = vehicle && error.timedOut;
  const cause = error.message;
  return {
    kind: isProviders && !isSlow ? error.kind : 'failed',
    message: vehicle ? `${vehicle.displayName}: ${cause}` : cause,
    vin: vehicle?.vin ?? null,
    retryAfter: error.lacksToken ? null : (error.retryAfter ?? 0),
  };
}

export function resultOf(found, fuelProblem = null) {
  const problems = MOST_PRESSING_FIRST.flatMap(kind =>
    found.filter(problem => problem.kind === kind),
  );
  const problem = problems[0] ?? null;
  return { outcome: problem?.kind ?? 'ok', problem, problems, fuelProblem };
}
