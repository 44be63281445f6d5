import { PERIODS } from '@/config/constants';
import { addDays, dayOf, rangeOfDays } from './calendar';

export function lastDays(count, now) {
  const today = dayOf(now);
  return rangeOfDays(addDays(today, 1 - count), today);
}

/** `stored` holds the starts of the first and last record, or nulls. */
export function periodRange(period, now, stored) {
  const { days } = PERIODS[period];
  if (days !== null) {
    return lastDays(days, now);
  }
  if (stored.first === null) {
    return { from: now, to: now };
  }
  return rangeOfDays(dayOf(stored.first), dayOf(Math.max(now, stored.last)));
}

/** `historyFrom` is how far back the sync has read: 0 for all, null for none. */
export function isComplete(period, range, historyFrom) {
  if (historyFrom === null) {
    return false;
  }
  return (
    historyFrom === 0 ||
    (PERIODS[period].days !== null && historyFrom < range.from)
  );
}
