import { DAY } from '@/config/constants';
import { FUEL_REGIONS } from '@/config/fuelRegions';
import { mondayOf, weekOnClock } from '../calendar';

// What to ask the EIA for, as `{ knownFrom, before }` in weeks. All of it is
// worked out in UTC, so that a request does not give the phone's zone away.

/** Each read starts this early, to see revisions and to bridge a missing week. */
export const MARGIN_WEEKS = 4;

// The EIA learns the year in which a history starts, and no more.
function weekThatStartsYear(instant) {
  const newYear = Date.UTC(new Date(instant).getUTCFullYear(), 0);
  return weekOnClock(newYear - DAY);
}

/** At first enough for the last year, then the newest weeks whenever one can exist. */
export function recentRead(progress, now, { keyInDoubt }) {
  if (progress === null) {
    return { knownFrom: weekThatStartsYear(now - 365 * DAY) };
  }
  const isCurrent = progress.latestWeek === weekOnClock(now);
  return isCurrent && !keyInDoubt
    ? null
    : { knownFrom: progress.latestWeek, isUpdate: true };
}

/** Whatever older drives need, or all that is older than `freshFrom` when it is due. */
export function olderRead(progress, oldestDriveStart, freshFrom) {
  const needed = Math.min(
    progress.knownFrom,
    oldestDriveStart === null ? Infinity : weekThatStartsYear(oldestDriveStart),
  );
  const before = progress.rereadDue ? freshFrom : progress.knownFrom;
  return needed < before ? { knownFrom: needed, before } : null;
}

/** The regions that a reply gives no price to start from, and those of them that it prices later. */
export function unanchoredRegions(pricesByRegion, knownFrom) {
  const monday = mondayOf(knownFrom);
  const all = Object.keys(FUEL_REGIONS).filter(
    region =>
      !pricesByRegion.get(region)?.some(price => price.weekOf <= monday),
  );
  return { all, resumed: all.filter(region => pricesByRegion.has(region)) };
}
