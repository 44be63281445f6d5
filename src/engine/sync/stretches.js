import { LATE_RECORD_MARGIN, REREAD_INTERVAL } from '@/config/syncLimits';

// A stretch `{ from, to, dueAt }` says that every drive and charge that starts
// in [from, to) has been read, and is to be read again from `dueAt`.
// A vehicle's stretches are kept oldest first, and never overlap.

const isEmpty = ({ from, to }) => from >= to;

export const within = (ranges, { from, to }) =>
  ranges
    .map(range => ({
      ...range,
      from: Math.max(range.from, from),
      to: Math.min(range.to, to),
    }))
    .filter(range => !isEmpty(range));

export const without = (ranges, cuts) =>
  cuts.reduce(
    (rest, cut) =>
      isEmpty(cut)
        ? rest
        : [
            ...within(rest, { from: -Infinity, to: cut.from }),
            ...within(rest, { from: cut.to, to: Infinity }),
          ],
    ranges,
  );

/** Oldest first. Neighbours become one wherever `join` gives a range for them. */
function joined(ranges, join) {
  const result = [];
  for (const range of [...ranges].sort((a, b) => a.from - b.from)) {
    const last = result.at(-1);
    const both = last?.to === range.from && join(last, range);
    if (both) {
      result.pop();
    }
    result.push(both || range);
  }
  return result;
}

export const united = (ranges, others) =>
  joined([...without(ranges, others), ...others], ({ from }, { to }) => ({
    from,
    to,
  }));

/** Ranges that lie less than `distance` apart become one, which is quicker to read. */
export function bridged(ranges, distance) {
  const result = [];
  for (const { from, to } of [...ranges].sort((a, b) => a.from - b.from)) {
    if (from - result.at(-1)?.to < distance) {
      result.at(-1).to = Math.max(result.at(-1).to, to);
    } else {
      result.push({ from, to });
    }
  }
  return result;
}

const isDue = (stretch, now) => stretch.dueAt <= now;

// Each sync adds a sliver. Left apart, each would fall due on a day of its own.
const tidied = (stretches, now) =>
  joined(
    stretches,
    (older, newer) =>
      isDue(older, now) === isDue(newer, now) && {
        from: older.from,
        to: newer.to,
        dueAt: Math.min(older.dueAt, newer.dueAt),
      },
  );

const asDue = stretches => stretches.map(stretch => ({ ...stretch, dueAt: 0 }));

export const lastGoodRead = stretches => stretches.at(-1)?.to ?? null;

export const withDue = (stretches, ranges, now) =>
  tidied(
    [
      ...without(stretches, ranges),
      ...asDue(ranges.flatMap(range => within(stretches, range))),
    ],
    now,
  );

/** Its last days stay due for late bills, and so does whatever has not ended. */
export function withRead(stretches, range, unfinishedStarts, now) {
  const starts = unfinishedStarts.filter(
    start => start >= range.from && start < range.to,
  );
  const read = [{ ...range, dueAt: now + REREAD_INTERVAL }];
  const young = { from: now - LATE_RECORD_MARGIN, to: now };
  const unfinished = { from: Math.min(...starts), to: Math.max(...starts) + 1 };
  return tidied(
    [
      ...without(stretches, [range]),
      ...withDue(withDue(read, [young], now), [unfinished], now),
    ],
    now,
  );
}

/** A read cannot have reached past now, so the clock was wrong then, or is now. */
export const afterClockWentBack = (stretches, certainThrough) =>
  asDue(within(stretches, { from: 0, to: certainThrough }));

/** What is missing before the last good read. */
export const holesIn = stretches =>
  without([{ from: 0, to: lastGoodRead(stretches) ?? 0 }], stretches).filter(
    hole => !isEmpty(hole),
  );

/** What is missing or due. */
export const toBeRead = (stretches, now) =>
  without(
    [{ from: 0, to: now }],
    stretches.filter(stretch => !isDue(stretch, now)),
  );

/** No hole up to the last good read. A range that lies wholly after it is unread. */
export const isComplete = (stretches, range) =>
  stretches.length > 0 &&
  (isEmpty(range) || range.from < lastGoodRead(stretches)) &&
  within(holesIn(stretches), range).length === 0;
