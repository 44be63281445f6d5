import { LATE_RECORD_MARGIN } from '@/config/syncLimits';
import { readCostsInSpans } from '@/db/chargeSessions';
import { readStoredRange } from '@/db/history';
import { readProgress } from '@/db/syncProgress';
import { dayOf, startOfDay } from '@/engine/calendar';
import { reachOf, resolvePeriod } from '@/engine/periods';
import { monthSpans } from '@/engine/timeline';

/** What has been read of one vehicle's history. */
export async function readCoverage(reader, vin, now) {
  const progress = await readProgress(reader, vin);
  const syncedThrough = progress && progress.catchUpFrom + LATE_RECORD_MARGIN;
  return {
    syncedThrough,
    isComplete: range =>
      progress !== null && progress.historyFrom <= range.from,
    throughDay: range =>
      progress && syncedThrough < Math.min(range.to, startOfDay(dayOf(now)))
        ? dayOf(syncedThrough)
        : null,
  };
}

export async function readPeriod(reader, vin, choice, now) {
  const period = resolvePeriod(choice, now, await readStoredRange(reader, vin));
  const coverage = await readCoverage(reader, vin, now);
  return {
    period,
    complete: coverage.isComplete(reachOf(period)),
    syncedThrough: coverage.syncedThrough,
    throughDay: coverage.throughDay(reachOf(period)),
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
