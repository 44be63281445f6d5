import { min } from 'd3-array';
import { ABSENCE } from '@/config/counting';
import { putReviews } from '@/db/costReviews';
import {
  putAbsences,
  readKnownRecords,
  readMissingBetween,
} from '@/db/counting';
import { putDrives } from '@/db/drives';
import { replaceSkipped } from '@/db/skippedRecords';
import { rangeTouchedBy } from '@/engine/counting/spans';
import { reconcile, widenHeld } from '@/engine/sync/reconcile';
import { reviewsAfterMoves } from '@/engine/sync/reviews';
import { storeSessions } from '../costs/pricing';
import { readTypedCosts, recount } from '../counting/recount';

const bothForms = pairs => pairs.flatMap(pair => [pair.before, pair.after]);

async function compare(reader, vin, kind, chunk, reply) {
  const ids = reply.records.map(record => record.id);
  const stored = await readKnownRecords(reader, vin, kind, chunk, ids);
  const changes = reconcile({ stored, reply, chunk });
  const moved = bothForms(changes.moves);
  return {
    ...changes,
    kind,
    reply,
    arrivals: [...changes.added, ...moved],
    touched: [...reply.records, ...moved, ...changes.absences],
  };
}

const planMoveReviews = (vin, moves) => async reader =>
  moves.length > 0
    ? [
        putReviews(
          vin,
          reviewsAfterMoves(moves, await readTypedCosts(reader, vin)),
        ),
      ]
    : [];

// A session's position decides the fuel region of the drives after it.
const relocated = ({ kept }) =>
  kept
    .filter(
      ({ before, after }) =>
        before.lat !== after.lat || before.lon !== after.lon,
    )
    .map(({ after }) => after);

/** Marks as deleted what is missing between records that Tessie holds, and recounts. */
const planCounting = (vin, lists, held) => async reader => {
  const commands = [];
  let touched = lists.flatMap(list => list.touched);
  for (const { kind } of lists) {
    const deleted = (
      await readMissingBetween(reader, vin, kind, held[kind])
    ).map(record => ({ ...record, absence: ABSENCE.deleted }));
    commands.push(putAbsences(vin, kind, deleted));
    touched = touched.concat(deleted);
  }
  if (touched.length === 0) {
    return [];
  }
  const sessions = lists.at(-1);
  return [
    ...commands,
    recount(vin, rangeTouchedBy(touched), {
      kinds: lists.map(list => list.kind),
      arrivals: [...sessions.arrivals, ...relocated(sessions)],
    }),
  ];
};

/**
 * The commands that store a chunk's whole replies; `drives` may be null.
 * `earliestChange` is the first start among records that are new or moved.
 *
 * `held` is the span of records that Tessie has shown in this sync. It is handed
 * from each chunk to the next, so that a deletion is seen across their edges.
 */
export async function planChunk(
  reader,
  vin,
  { chunk, drives, charges, held: heldBefore },
) {
  const ofDrives = drives
    ? [await compare(reader, vin, 'drive', chunk, drives)]
    : [];
  const ofSessions = await compare(reader, vin, 'session', chunk, charges);
  const lists = [...ofDrives, ofSessions];
  const held = { ...heldBefore };
  for (const { kind, reply } of lists) {
    held[kind] = widenHeld(held[kind], reply);
  }
  const arrivals = lists.flatMap(list => list.arrivals);
  return {
    held,
    earliestChange: min(arrivals, record => record.startedAt) ?? Infinity,
    commands: [
      putDrives(vin, drives?.records ?? []),
      storeSessions(vin, charges.records),
      planMoveReviews(vin, ofSessions.moves),
      ...lists.flatMap(({ kind, reply, absences }) => [
        putAbsences(vin, kind, absences),
        ...replaceSkipped(vin, kind, chunk, reply),
      ]),
      planCounting(vin, lists, held),
    ],
  };
}
