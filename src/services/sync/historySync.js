import pLimit from 'p-limit';
import {
  FIRST_CHUNK,
  LATE_RECORD_MARGIN,
  LONGEST_CHUNK,
  CHUNK_OVERLAP,
} from '@/config/syncLimits';
import { putStretches } from '@/db/syncProgress';
import {
  holesIn,
  lastGoodRead,
  toBeRead,
  withDue,
  without,
  withRead,
} from '@/engine/sync/stretches';
import { createWalk, expectedStart } from '@/engine/sync/walk';
import { readBelievedStretches } from '../totals';
import { planChunk } from './planChunk';
import { createWholeReader } from './wholeReplies';

// Enough to keep every request slot busy while one chunk is stored, and few
// enough that memory stays flat and a screen's read never queues for long.
const CHUNKS_AT_ONCE = 3;

/** Unlike Promise.all, leaves nothing running when it rejects. */
async function both(first, second) {
  await Promise.allSettled([first, second]);
  return { drives: await first, charges: await second };
}

/** The other half of a merge or split at a chunk's older edge may lie just beyond it. */
const beyondEdge = ({ from }, earliestChange) =>
  from > 0 && earliestChange < from + CHUNK_OVERLAP
    ? [{ from: Math.max(0, from - 2 * CHUNK_OVERLAP), to: from }]
    : [];

/** Reads vehicles' drives and charges in chunks, and stores each chunk that is whole. */
export function createHistorySync(context, source) {
  const { now } = context;
  const inTurn = pLimit(CHUNKS_AT_ONCE);
  const lists = [
    createWholeReader(context, source.getDrives, 'mostDrives'),
    createWholeReader(context, source.getCharges, 'mostCharges'),
  ];
  const [readDrives, readCharges] = lists.map(list => list.read);
  // What planChunk carries from each of a vehicle's chunks to the next.
  const heldByVin = new Map();
  let loadingByVin = {};
  let vehiclesBegun = 0;
  let wasReread = false;

  function showLoading(vin, instant) {
    if ((loadingByVin[vin] ?? null) !== instant) {
      loadingByVin = { ...loadingByVin, [vin]: instant };
      context.onProgress({ loadingByVin });
    }
  }

  async function plan(reader, vin, replies) {
    const held = heldByVin.get(vin);
    const planned = await planChunk(reader, vin, { ...replies, held });
    heldByVin.set(vin, planned.held);
    return planned;
  }

  /** The records and their stretch are one commit, so miles never lack their cost. */
  async function readChunk(vin, chunk, walk) {
    // After a failure, a second request would most likely only fail too.
    const { drives, charges } = walk.isFailing()
      ? {
          drives: await readDrives(vin, chunk),
          charges: await readCharges(vin, chunk),
        }
      : await both(readDrives(vin, chunk), readCharges(vin, chunk));
    await context.write(async reader => {
      const { commands, earliestChange } = await plan(reader, vin, {
        chunk,
        drives,
        charges,
      });
      const edge = without(
        beyondEdge(chunk.stretch, earliestChange),
        walk.planned(),
      );
      walk.add(edge);
      const before = await readBelievedStretches(
        reader,
        vin,
        context.clock.now(),
      );
      wasReread ||= chunk.stretch.from === 0 && before[0]?.from === 0;
      const after = withRead(
        withDue(before, edge, now),
        chunk.stretch,
        [...drives.unfinishedStarts, ...charges.unfinishedStarts],
        now,
      );
      return [...commands, ...putStretches(vin, after)];
    });
    return Math.max(drives.count, charges.count);
  }

  async function readChargesChunk(vin, chunk) {
    const charges = await readCharges(vin, chunk);
    await context.write(
      async reader =>
        (await plan(reader, vin, { chunk, drives: null, charges })).commands,
    );
    return charges.count;
  }

  /** Resolves to the error that left a hole, if any. Any other error ends the walk. */
  async function follow(walk, read, afterBatch) {
    let holeError = null;
    while (walk.pending().length > 0) {
      const results = await Promise.all(
        walk.nextBatch().map(chunk =>
          inTurn(() => read(chunk)).then(
            records => ({ chunk, records }),
            error => ({ chunk, error }),
          ),
        ),
      );
      const failed = results.filter(({ error }) => error);
      const fatal = failed.find(
        ({ error }) => !error.overloaded || context.tessie.isEnding(error),
      )?.error;
      if (!fatal) {
        holeError ??= failed.find(({ chunk }) => chunk.isShortest)?.error;
        walk.learn(
          results.filter(({ error }) => !error),
          failed.map(({ chunk }) => chunk),
        );
      } else if (!(fatal.ignoredChunk && walk.askForEverything())) {
        throw fatal;
      }
      afterBatch?.();
    }
    return holeError;
  }

  async function readVehicle({ vin, year }, stretches, { allCharges }) {
    const historyStart = expectedStart(year);
    const walk = createWalk({
      wanted: toBeRead(stretches, now),
      now,
      historyStart,
      aimsHigh: vehiclesBegun++ === 0,
      // Or a connection that never lasts would be spent on the same recent days.
      leadWith:
        now - lastGoodRead(stretches) < LATE_RECORD_MARGIN &&
        holesIn(stretches).at(-1),
    });
    const holeError = await follow(
      walk,
      chunk => readChunk(vin, chunk, walk),
      () => {
        lists.forEach(list => walk.add(list.takeDoubts(vin)));
        const pending = walk.pending();
        const isLong = ({ from, to }) => to - from > FIRST_CHUNK;
        showLoading(vin, pending.some(isLong) ? pending.at(-1).to : null);
      },
    ).finally(() => showLoading(vin, null));

    const chargesError =
      allCharges &&
      (await follow(
        createWalk({
          wanted: without([{ from: 0, to: now }], walk.planned()),
          now,
          historyStart,
          firstLength: LONGEST_CHUNK,
        }),
        chunk => readChargesChunk(vin, chunk),
      ));
    if (holeError || chargesError) {
      throw holeError || chargesError;
    }
  }

  return {
    readVehicle,
    /** Resolves once every chunk that is waiting now has been asked for. */
    whenAsked: () => inTurn(() => {}),
    wasReread: () => wasReread,
  };
}
