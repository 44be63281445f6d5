import { readStoredRange } from '@/db/history';
import { readStretches } from '@/db/syncProgress';
import { dayOf, startOfDay } from '@/engine/calendar';
import { reachOf, reachOfChoice, resolvePeriod } from '@/engine/periods';
import {
  afterClockWentBack,
  holesIn,
  isComplete,
  lastGoodRead,
} from '@/engine/sync/stretches';

/** One vehicle's stretches, as far as they can be believed at `now`. */
export async function readBelievedStretches(reader, vin, now) {
  const stretches = await readStretches(reader, vin);
  if (lastGoodRead(stretches) <= now) {
    return stretches;
  }
  const { last } = await readStoredRange(reader, vin);
  return afterClockWentBack(stretches, Math.min(now, last ?? 0));
}

/** What has been read of one vehicle's history. Every figure's completeness comes from here. */
export async function readCoverage(reader, vin, now = Infinity) {
  const stretches = await readBelievedStretches(reader, vin, now);
  const syncedThrough = lastGoodRead(stretches);
  return {
    syncedThrough,
    holes: holesIn(stretches),
    isComplete: range => isComplete(stretches, range),
    throughDay: range =>
      syncedThrough !== null &&
      syncedThrough < Math.min(range.to, startOfDay(dayOf(now)))
        ? dayOf(syncedThrough)
        : null,
  };
}

export async function readPeriod(reader, vin, choice, now) {
  const [stored, coverage] = await Promise.all([
    readStoredRange(reader, vin),
    readCoverage(reader, vin, now),
  ]);
  const period = resolvePeriod(choice, now, stored);
  return {
    period,
    complete: coverage.isComplete(reachOf(period)),
    syncedThrough: coverage.syncedThrough,
    throughDay: coverage.throughDay(reachOf(period)),
  };
}

/** Makes `read(reader, vin, range, …)` a service call, `(vin, choice, …)`, over all that the choice reaches. */
export const inReach =
  ({ db, clock }, read) =>
  (vin, choice, ...rest) =>
    db.read(reader =>
      read(reader, vin, reachOfChoice(choice, clock.now()), ...rest),
    );
