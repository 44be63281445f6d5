import { PERIODS } from '@/config/constants';
import { addDays, dayOf, rangeOfDays } from './calendar';

export function lastDays(count, now) {
  const today = dayOf(now);
  return rangeOfDays(addDays(today, 1 - count), today);
}

export const ALL_TIME = { from: 0, to: Number.MAX_SAFE_INTEGER };

function storedDays({ first, last }, now) {
  return first === null
    ? { from: now, to: now }
    : rangeOfDays(dayOf(first), dayOf(Math.max(now, last)));
}

/** A PeriodChoice as a Period. `stored` holds the starts of the first and last record, or nulls. */
export function resolvePeriod(choice, now, stored) {
  if (choice.firstDay) {
    const range = rangeOfDays(choice.firstDay, choice.lastDay);
    return { name: 'dates', range, openEnded: false };
  }
  const { days } = PERIODS[choice];
  const openEnded = days === null;
  const range = openEnded ? storedDays(stored, now) : lastDays(days, now);
  return { name: choice, range, openEnded };
}

/** All that a period means, including what has not been read or could not be. */
export const reachOf = period => (period.openEnded ? ALL_TIME : period.range);

/** The same for a PeriodChoice, which takes no knowledge of what is stored. */
export const reachOfChoice = (choice, now) =>
  reachOf(resolvePeriod(choice, now, { first: null }));
