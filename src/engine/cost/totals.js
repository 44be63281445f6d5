import { sum } from 'd3-array';

/** Places or months, added up. */
export const totalOf = parts => ({
  sessions: sum(parts, part => part.sessions),
  kwh: sum(parts, part => part.kwh),
  cents: sum(parts, part => part.cents),
  estimatedCents: sum(parts, part => part.estimatedCents),
});
