import { max, min, sum } from 'd3-array';

/** Sums, added up. */
export const addUp = parts => ({
  sessions: sum(parts, part => part.sessions),
  kwh: sum(parts, part => part.kwh),
  cents: sum(parts, part => part.cents),
  estimatedCents: sum(parts, part => part.estimatedCents),
  lowestAssumed: min(parts, part => part.lowestAssumed) ?? null,
  highestAssumed: max(parts, part => part.highestAssumed) ?? null,
});
