import pLimit from 'p-limit';
import {
  FIRST_CHUNK,
  LATE_RECORD_MARGIN,
  LONGEST_CHUNK,
  CHUNK_OVERLAP,
} from '@/config/syncLimits';
import { markGapsReread, readNewGaps } from '@/db/gaps';
import { putStretches } from '@/db/syncProgress';
import { widenHeld } from '@/engine/sync/reconcile';
import {
  bridged,
  holesIn,
  lastGoodRead,
  toBeRead,
  withDue,
  within,
  without,
  withRead,
} from '@/engine/sync/stretches';
import { createWalk, expectedStart } from '@/engine/sync/walk';
import { readBelievedStretches } from '../totals';
import { planChunk, planSettling } from './planChunk';
import { createWholeReader } from './wholeReplies';

// Enough to keep every request slot busy while one chunk is stored, and few
// enough that memory stays flat and a screen's read never queues for long.
const CHUNKS_AT_ONCE = 3;

/** Unlike Promise.all, leaves nothing running when it rejects. */
async function both(first, second) {
  await Promise.allSettled([first, second]);
  return { drive: await first, session: await second };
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
  const openLists = () =>
    [source.getDrives, source.getCharges].map(getList =>
      createWholeReader(context, getList),
    );
  const lists = openLists();
  let loadingByVin = {};
  let wasReread = false;

  function showLoading(vin, instant) {
    if ((loadingByVin[vin] ?? null) !== instant) {
      loadingByVin = { ...loadingByVin, [vin]: instant };
      context.onProgress({ loadingByVin });
    }
  }

  const planStretches = (vin, change) => async reader =>
    putStretches(
      vin,
      change(await readBelievedStretches(reader, vin, context.clock.now())),
    );

  /** The records and what they prove are one commit, so miles never lack their cost. */
  async function store({ vin, held }, chunk, replies, changeStretches) {
    await context.write(async reader => {
      const { commands, earliestChange } = await planChunk(
        reader,
        vin,
        chunk,
        replies,
      );
      return [
        ...commands,
        planStretches(vin, before => changeStretches(before, earliestChange)),
      ];
    });
    for (const [kind, reply] of Object.entries(replies)) {
      held[kind] = widenHeld(held[kind], reply);
    }
    return Math.max(...Object.values(replies).map(reply => reply.count));
  }

  async function readChunk(car, chunk, walk, [readDrives, readCharges]) {
    const { vin } = car;
    // After a failure, a second request would most likely only fail too.
    const replies = walk.isFailing()
      ? {
          drive: await readDrives(vin, chunk),
          session: await readCharges(vin, chunk),
        }
      : await both(readDrives(vin, chunk), readCharges(vin, chunk));
    const unfinished = Object.values(replies).flatMap(
      reply => reply.unfinishedStarts,
    );
    return store(car, chunk, replies, (before, earliestChange) => {
      const edge = without(
        beyondEdge(chunk.stretch, earliestChange),
        walk.planned(),
      );
      walk.add(edge);
      wasReread ||= chunk.stretch.from === 0 && before[0]?.from === 0;
      return withRead(
        withDue(before, edge, now),
        chunk.stretch,
        unfinished,
        now,
      );
    });
  }

  /** A new session in old history means new drives there too. */
  const readOnlyCharges = async (car, chunk) =>
    store(
      car,
      chunk,
      { session: await lists[1](car.vin, chunk) },
      (before, earliestChange) => {
        const doubted = earliestChange < Infinity ? [chunk.stretch] : [];
        car.doubted.push(...doubted);
        return withDue(before, doubted, now);
      },
    );

  /** What is to be read once more, because a gap or such a session casts doubt on it. It is due until then. */
  async function takeDoubted(car) {
    let doubted;
    await context.write(async reader => {
      doubted = bridged(
        within([...car.doubted, ...(await readNewGaps(reader, car.vin))], {
          from: 0,
          to: now,
        }),
        FIRST_CHUNK,
      );
      return [
        markGapsReread(car.vin),
        planStretches(car.vin, before => withDue(before, doubted, now)),
      ];
    });
    return doubted;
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
    const car = { vin, held: {}, doubted: [] };
    const walkOf = (wanted, options) =>
      createWalk({
        wanted,
        now,
        historyStart: expectedStart(year),
        ...options,
      });

    const readAll = (walk, readers) =>
      follow(
        walk,
        chunk => readChunk(car, chunk, walk, readers),
        () => {
          const pending = walk.pending();
          const isLong = ({ from, to }) => to - from > FIRST_CHUNK;
          showLoading(vin, pending.some(isLong) ? pending.at(-1).to : null);
        },
      ).finally(() => showLoading(vin, null));

    const walk = walkOf(toBeRead(stretches, now), {
      // Or a connection that never lasts would be spent on the same recent days.
      leadWith:
        now - lastGoodRead(stretches) < LATE_RECORD_MARGIN &&
        holesIn(stretches).at(-1),
    });
    const holeError = await readAll(walk, lists);
    const rest = allCharges
      ? without([{ from: 0, to: now }], walk.planned())
      : [];
    const chargesError = await follow(
      walkOf(rest, { firstLength: LONGEST_CHUNK }),
      chunk => readOnlyCharges(car, chunk),
    );
    // New readers trust no reply for being short, in case a cap that came meanwhile made the gap.
    const error =
      holeError ??
      chargesError ??
      (await readAll(walkOf(await takeDoubted(car)), openLists()));
    if (error) {
      throw error;
    }
    await context.write(planSettling(vin, car.held));
  }

  return {
    readVehicle,
    /** Resolves once every chunk that is waiting now has been asked for. */
    whenAsked: () => inTurn(() => {}),
    wasReread: () => wasReread,
  };
}
