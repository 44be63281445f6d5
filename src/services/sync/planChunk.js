import { min } from 'd3-array';
import { ABSENCE } from '@/config/counting';
import { putReviews } from '@/db/costReviews';
import {
  KINDS,
  putAbsences,
  readKnownRecords,
  readMissing,
} from '@/db/counting';
import { putDrives } from '@/db/drives';
import { replaceSkipped } from '@/db/skippedRecords';
import { dropNewTokenNote, readHasNewToken } from '@/db/syncProgress';
import { rangeTouchedBy } from '@/engine/counting/spans';
import { reconcile, settleMissing } from '@/engine/sync/reconcile';
import { reviewsAfterMoves } from '@/engine/sync/reviews';
import { storeSessions } from '../costs/pricing';
import { readTypedCosts, recount } from '../counting/recount';

async function compare(reader, vin, kind, chunk, reply) {
  const ids = reply.records.map(record => record.id);
  const stored = await readKnownRecords(reader, vin, kind, chunk, ids);
  const { absences, added, moves } = reconcile({ stored, reply, chunk });
  const moved = moves.flatMap(move => [move.before, move.after]);
  return {
    moves,
    newcomers: added.concat(moved),
    touched: reply.records.concat(moved, absences),
    commands: [
      putAbsences(vin, kind, absences),
      ...replaceSkipped(vin, kind, chunk, reply),
    ],
  };
}

const recountAround = (vin, records, newcomers) =>
  records.length > 0 ? [recount(vin, rangeTouchedBy(records), newcomers)] : [];

/**
 * The commands that store a chunk's whole replies, of which `drive` may be missing.
 * `earliestChange` is the first start among records that are new or moved.
 */
export async function planChunk(reader, vin, chunk, { drive, session }) {
  const sessions = await compare(reader, vin, 'session', chunk, session);
  const drives = drive && (await compare(reader, vin, 'drive', chunk, drive));
  const ofBoth = part => sessions[part].concat(drives?.[part] ?? []);
  const typed =
    sessions.moves.length > 0 ? await readTypedCosts(reader, vin) : [];
  return {
    earliestChange:
      min(ofBoth('newcomers'), record => record.startedAt) ?? Infinity,
    commands: [
      putDrives(vin, drive?.records ?? []),
      storeSessions(vin, session.records),
      putReviews(
        vin,
        reviewsAfterMoves(sessions.moves, session.records, typed),
      ),
      ...ofBoth('commands'),
      ...recountAround(vin, ofBoth('touched'), sessions.newcomers),
    ],
  };
}

/** The plan that ends a vehicle's whole read. `held` is, by kind, the span of records that Tessie has shown. */
export const planSettling = (vin, held) => async reader => {
  const isNewToken = await readHasNewToken(reader, vin);
  const commands = [dropNewTokenNote(vin)];
  for (const kind of KINDS) {
    const settled = settleMissing(
      await readMissing(reader, vin, kind),
      held[kind],
      isNewToken,
    );
    const deleted = settled.filter(
      record => record.absence === ABSENCE.deleted,
    );
    commands.push(
      putAbsences(vin, kind, settled),
      ...deleted.flatMap(record => recountAround(vin, [record])),
    );
  }
  return commands;
};
