import { DAY } from '@/config/constants';

// A record that was left open may end years later. Only this much of it bears on others.
export const LONGEST_BEARING = 31 * DAY;

export const endOf = ({ startedAt, endedAt }) =>
  Math.min(endedAt, startedAt + LONGEST_BEARING);

export const durationOf = record => endOf(record) - record.startedAt;

/** How long both were under way: 0 where they touch, and less where they are apart. */
export const timeShared = (a, b) =>
  Math.min(endOf(a), endOf(b)) - Math.max(a.startedAt, b.startedAt);

/** Touching ends do not overlap. */
export const overlap = (a, b) =>
  a.startedAt < b.endedAt && b.startedAt < a.endedAt;

export function rangeTouchedBy(records) {
  let [from, last] = [Infinity, -Infinity];
  for (const record of records) {
    from = Math.min(from, record.startedAt);
    last = Math.max(last, endOf(record));
  }
  return { from, to: last + 1 };
}
