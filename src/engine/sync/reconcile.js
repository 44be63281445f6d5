import { bisector } from 'd3-array';

const overlap = (a, b) => a.startedAt < b.endedAt && b.startedAt < a.endedAt;
const sameTimes = (a, b) =>
  a.startedAt === b.startedAt && a.endedAt === b.endedAt;
const byStart = bisector(record => record.startedAt);

function overlapFinder(records) {
  const sorted = [...records].sort((a, b) => a.startedAt - b.startedAt);
  const longest = sorted.reduce(
    (most, one) => Math.max(most, one.endedAt - one.startedAt),
    0,
  );
  return target =>
    sorted
      .slice(
        byStart.left(sorted, target.startedAt - longest),
        byStart.left(sorted, target.endedAt),
      )
      .filter(record => record.id !== target.id && overlap(record, target));
}

/**
 * Holds a completely read window against the stored records that still count.
 * `withheldIds` came back unfinished or malformed, so they change nothing.
 *
 * - `replacedIds`: merged or split away, so they leave the totals.
 * - `reshapes`: for each stored record whose time is now laid out differently,
 *   the returned records that cover it.
 * - `earliestChange`: the first start among records that are new or moved.
 */
export function reconcile({ stored, returned, withheldIds, window }) {
  const storedById = new Map(stored.map(record => [record.id, record]));
  const unmatched = new Map(storedById);
  const moved = [];
  let earliestChange = Infinity;
  for (const record of returned) {
    const before = storedById.get(record.id);
    unmatched.delete(record.id);
    if (!before || !sameTimes(before, record)) {
      earliestChange = Math.min(
        earliestChange,
        record.startedAt,
        before?.startedAt ?? Infinity,
      );
      if (before) {
        moved.push({ before, after: record });
      }
    }
  }
  const missing = [...unmatched.values()].filter(
    ({ id, startedAt, endedAt }) =>
      startedAt > window.from && endedAt < window.to && !withheldIds.has(id),
  );
  if (missing.length + moved.length === 0) {
    return { replacedIds: [], reshapes: [], earliestChange };
  }

  const overlapping = overlapFinder(returned);
  const replaced = missing
    .map(before => ({ before, after: null, others: overlapping(before) }))
    .filter(({ others }) => others.length > 0);
  const shifted = moved.map(({ before, after }) => ({
    before,
    after,
    others: overlapping(before).filter(other => !overlap(other, after)),
  }));
  return {
    replacedIds: replaced.map(({ before }) => before.id),
    reshapes: [...replaced, ...shifted],
    earliestChange,
  };
}
