import { max, min } from 'd3-array';
import { ABSENCE, MOST_DELETIONS, REASON } from '@/config/counting';

/** The span of starts that Tessie has shown, once `reply` is added to it. */
export const widenHeld = (held, reply) => ({
  first: min([held?.first, reply.firstStart]),
  last: max([held?.last, reply.lastStart]),
});

/**
 * Holds a chunk's whole reply against the stored records in or from it. One
 * that came back unfinished or malformed stays as it is stored.
 *
 * - `absences`: stored records, each with an `absence` that it did not have.
 * - `added`: returned records that were not stored.
 * - `moves`: those whose times changed, as `{ before, after }`.
 */
export function reconcile({ stored, reply, chunk }) {
  const unmatched = new Map(stored.map(record => [record.id, record]));
  const [absences, added, moves] = [[], [], []];
  const note = (record, absence) =>
    absence !== record.absence && absences.push({ ...record, absence });

  for (const after of reply.records) {
    const before = unmatched.get(after.id);
    if (!before) {
      added.push(after);
      continue;
    }
    unmatched.delete(after.id);
    note(before, ABSENCE.none);
    if (
      before.startedAt !== after.startedAt ||
      before.endedAt !== after.endedAt
    ) {
      moves.push({ before, after });
    }
  }

  const malformedStarts = new Set(reply.malformed.map(one => one.startedAt));
  for (const record of unmatched.values()) {
    const { id, startedAt, endedAt, absence } = record;
    // Which end of a record Tessie holds against the chunk is not known.
    const isInside = startedAt > chunk.from && endedAt < chunk.to;
    if (reply.withheldIds.has(id) || malformedStarts.has(startedAt)) {
      note(record, absence === ABSENCE.missing ? ABSENCE.none : absence);
    } else if (isInside && reply.count > 0) {
      note(record, absence || ABSENCE.missing);
    }
  }
  return { absences, added, moves };
}

/**
 * What became of the records of one kind that a sync found missing. A deletion is
 * believed only of a few, between records that Tessie `held`, and never of a new token.
 */
export function settleMissing(missing, held, isNewToken) {
  const isReplaced = record => record.reason === REASON.merged;
  const areLost =
    isNewToken ||
    missing.filter(record => !isReplaced(record)).length > MOST_DELETIONS;
  function fateOf(record) {
    if (isReplaced(record)) {
      return ABSENCE.merged;
    }
    if (areLost) {
      return ABSENCE.lost;
    }
    return held?.first < record.startedAt && record.startedAt < held?.last
      ? ABSENCE.deleted
      : ABSENCE.missing;
  }
  return missing
    .map(record => ({ ...record, absence: fateOf(record) }))
    .filter(record => record.absence !== ABSENCE.missing);
}
