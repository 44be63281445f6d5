import { bisector, max, min } from 'd3-array';
import { ABSENCE } from '@/config/counting';
import { byStart, durationOf, overlap } from '../counting/spans';

const sameTimes = (a, b) =>
  a.startedAt === b.startedAt && a.endedAt === b.endedAt;
const starts = bisector(record => record.startedAt);

function overlapFinder(records) {
  let sorted, longest;
  return target => {
    sorted ??= [...records].sort(byStart);
    longest ??= max(records, durationOf) ?? 0;
    return sorted
      .slice(
        starts.left(sorted, target.startedAt - longest),
        starts.left(sorted, target.endedAt),
      )
      .filter(record => record.id !== target.id && overlap(record, target));
  };
}

/** The span of starts that Tessie has shown, once `reply` is added to it. */
export const widenHeld = (held, reply) => ({
  first: min([held?.first, reply.firstStart]) ?? null,
  last: max([held?.last, reply.lastStart]) ?? null,
});

/**
 * Holds a chunk's whole reply against the stored records in or from it. One
 * that came back unfinished or malformed stays as it is stored.
 *
 * - `absences`: stored records, each with an `absence` that it did not have.
 * - `added`: returned records that were not stored.
 * - `kept`: the others, as `{ before, after }`.
 * - `moves`: those of them whose times changed, with the `others` that now
 *   cover time which they have given up.
 */
export function reconcile({ stored, reply, chunk }) {
  const unmatched = new Map(stored.map(record => [record.id, record]));
  const added = [];
  const kept = [];
  for (const after of reply.records) {
    const before = unmatched.get(after.id);
    if (before) {
      unmatched.delete(after.id);
      kept.push({ before, after });
    } else {
      added.push(after);
    }
  }

  const overlapping = overlapFinder(reply.records);
  const malformedStarts = new Set(reply.malformed.map(one => one.startedAt));
  function absenceOf(record) {
    const { id, startedAt, endedAt, absence } = record;
    if (reply.withheldIds.has(id) || malformedStarts.has(startedAt)) {
      return absence === ABSENCE.missing ? ABSENCE.none : absence;
    }
    // Which end of a record Tessie holds against the chunk is not known.
    if (startedAt <= chunk.from || endedAt >= chunk.to || !reply.count) {
      return absence;
    }
    return overlapping(record).length > 0
      ? ABSENCE.merged
      : absence || ABSENCE.missing;
  }
  const absences = [
    ...kept.map(({ before }) => [before, ABSENCE.none]),
    ...[...unmatched.values()].map(record => [record, absenceOf(record)]),
  ]
    .filter(([record, absence]) => absence !== record.absence)
    .map(([record, absence]) => ({ ...record, absence }));
  const moves = kept
    .filter(({ before, after }) => !sameTimes(before, after))
    .map(({ before, after }) => ({
      before,
      after,
      others: overlapping(before).filter(other => !overlap(other, after)),
    }));
  return { absences, added, kept, moves };
}
