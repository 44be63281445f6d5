import { readCostsInSpans } from '@/db/chargeSessions';
import { readStoredRange } from '@/db/history';
import { readProgress } from '@/db/syncProgress';
import { isComplete, periodRange } from '@/engine/periods';
import { monthSpans } from '@/engine/timeline';

export async function readPeriod(reader, vin, period, now) {
  const range = periodRange(period, now, await readStoredRange(reader, vin));
  const progress = await readProgress(reader, vin);
  return {
    range,
    complete: isComplete(period, range, progress?.historyFrom ?? null),
  };
}

export async function readMonthlyCosts(reader, vin, range, now) {
  const spans = monthSpans(range, now);
  const costs = await readCostsInSpans(reader, vin, spans);
  return spans.map(({ month, from, to, partial }, index) => {
    const [sessions, evCents, estimatedCents] = costs[index];
    return { month, from, to, partial, sessions, evCents, estimatedCents };
  });
}
