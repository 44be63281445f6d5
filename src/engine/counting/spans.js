import { STUCK_AFTER } from '@/config/counting';

export const durationOf = record => record.endedAt - record.startedAt;

export const middleOf = record => (record.startedAt + record.endedAt) / 2;

/** Touching ends do not overlap. */
export const overlap = (a, b) =>
  a.startedAt < b.endedAt && b.startedAt < a.endedAt;

export const byStart = (a, b) => a.startedAt - b.startedAt;

/** The range in which records bear on others. A stuck one may end years later, and needs only its start. */
export function rangeTouchedBy(records) {
  let [from, last] = [Infinity, -Infinity];
  for (const { startedAt, endedAt } of records) {
    from = Math.min(from, startedAt);
    last = Math.max(
      last,
      endedAt - startedAt > STUCK_AFTER ? startedAt : endedAt,
    );
  }
  return { from, to: last + 1 };
}
