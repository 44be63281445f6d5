import { ascending, bisector } from 'd3-array';
import { STUCK_AFTER } from '@/config/counting';
import { byStart, durationOf, middleOf } from './spans';

const REPEAT_SHARE = 0.9;

const byMiddle = bisector(middleOf);

// Ids are text, so length comes first to put 9 before 10.
const longestFirst = (a, b) =>
  durationOf(b) - durationOf(a) ||
  byStart(a, b) ||
  a.id.length - b.id.length ||
  ascending(a.id, b.id);

function canCover(longer, shorter) {
  const [long, short] = [durationOf(longer), durationOf(shorter)];
  const isStuck = long > STUCK_AFTER && long > 2 * short;
  // Leaving out a drive brings back its parts, but not the same drive under another id.
  const givesWay = longer.choice === false && short < REPEAT_SHARE * long;
  return !isStuck && !givesWay;
}

/** The records that overlap another, which in most histories is none. */
function overlapping(records) {
  const found = new Set();
  let furthest = null;
  for (const record of [...records].sort(byStart)) {
    if (record.endedAt > record.startedAt) {
      if (furthest && record.startedAt < furthest.endedAt) {
        found.add(furthest).add(record);
      }
      if (!furthest || record.endedAt > furthest.endedAt) {
        furthest = record;
      }
    }
  }
  return [...found];
}

/**
 * The records that a longer one covers for more than half of their time, which
 * is to say that it holds their middle. Each record in turn, longest first,
 * settles itself and the open ones in its span, so no pair is compared twice.
 */
export function copiesAmong(records) {
  const candidates = overlapping(records);
  const open = [...candidates].sort((a, b) => middleOf(a) - middleOf(b));
  const copies = new Set();
  for (const record of candidates.sort(longestFirst)) {
    const first = byMiddle.right(open, record.startedAt);
    const inside = open.splice(
      first,
      byMiddle.left(open, record.endedAt) - first,
    );
    const spared = [];
    for (const other of inside.filter(each => each !== record)) {
      if (canCover(record, other)) {
        copies.add(other);
      } else {
        spared.push(other);
      }
    }
    open.splice(first, 0, ...spared);
  }
  return copies;
}
