import { readStoredRange } from '@/db/history';
import { readStretches } from '@/db/syncProgress';
import { dayOf, startOfDay } from '@/engine/calendar';
import { ALL_TIME, reachOfChoice, resolvePeriod } from '@/engine/periods';
import { findShortfalls } from '@/engine/shortfalls';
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

/**
 * What has been read of one vehicle's history. `of(range)` is the evidence of it
 * for a figure: `{ complete, throughDay, historyStarts }`.
 */
export async function readCoverage(reader, vin, now = Infinity) {
  const [stretches, stored] = await Promise.all([
    readBelievedStretches(reader, vin, now),
    readStoredRange(reader, vin),
  ]);
  const syncedThrough = lastGoodRead(stretches);
  const isBehind = range =>
    syncedThrough !== null &&
    syncedThrough < Math.min(range.to, startOfDay(dayOf(now)));
  // The oldest stored record is the first only if all before it has been read.
  const startsLate = range =>
    range.from > ALL_TIME.from &&
    stored.first > range.from &&
    startOfDay(dayOf(stored.first)) > range.from &&
    isComplete(stretches, { from: 0, to: stored.first });
  return {
    stored,
    syncedThrough,
    holes: holesIn(stretches),
    of: range => ({
      complete: isComplete(stretches, range),
      throughDay: isBehind(range) ? dayOf(syncedThrough) : null,
      historyStarts: startsLate(range) ? dayOf(stored.first) : null,
    }),
  };
}

/** For what is no total of dollars: whether a range is `complete`, and the `shortfalls` that a sync can mend. */
export function howFarRead(coverage, range) {
  const { complete, throughDay } = coverage.of(range);
  return { complete, shortfalls: findShortfalls({ complete, throughDay }) };
}

/** A PeriodChoice as one vehicle's `period`, with its `coverage`. */
export async function readPeriod(reader, vin, choice, now) {
  const coverage = await readCoverage(reader, vin, now);
  return {
    vin,
    now,
    coverage,
    period: resolvePeriod(choice, now, coverage.stored),
  };
}

/** Makes `read(reader, vin, range, …)` a service call, `(vin, choice, …)`, over all that the choice reaches. */
export const inReach =
  ({ db, clock }, read) =>
  (vin, choice, ...rest) =>
    db.read(reader =>
      read(reader, vin, reachOfChoice(choice, clock.now()), ...rest),
    );
