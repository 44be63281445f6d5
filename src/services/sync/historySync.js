import pLimit from 'p-limit';
import {
  FIRST_WINDOW,
  LATE_RECORD_MARGIN,
  LONGEST_WINDOW,
  WINDOW_OVERLAP,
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
import { readBelievedStretches } from '../periodReads';
import { planWindow } from './planWindow';
import { createWholeReader } from './wholeReplies';

// Enough to keep every request slot busy while one window is stored, and few
// enough that memory stays flat and a screen's read never queues for long.
const WINDOWS_AT_ONCE = 3;

/** Unlike Promise.all, leaves nothing running when it rejects. */
async function both(first, second) {
  await Promise.allSettled([first, second]);
  return { drives: await first, charges: await second };
}

/** The other half of a merge or split at a window's older edge may lie just beyond it. */
const beyondEdge = ({ from }, earliestChange) =>
  from > 0 && earliestChange < from + WINDOW_OVERLAP
    ? [{ from: Math.max(0, from - 2 * WINDOW_OVERLAP), to: from }]
    : [];

/** Reads vehicles' drives and charges in windows, and stores each window that is whole. */
export function createHistorySync(context, source) {
  const { now } = context;
  const inTurn = pLimit(WINDOWS_AT_ONCE);
  const lists = [
    createWholeReader(context, source.getDrives, 'mostDrives'),
    createWholeReader(context, source.getCharges, 'mostCharges'),
  ];
  const [readDrives, readCharges] = lists.map(list => list.read);
  // What planWindow carries from each of a vehicle's windows to the next.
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
    const planned = await planWindow(reader, vin, { ...replies, held });
    heldByVin.set(vin, planned.held);
    return planned;
  }

  /** The records and their stretch are one commit, so miles never lack their cost. */
  async function readWindow(vin, window, walk) {
    // After a failure, a second request would most likely only fail too.
    const { drives, charges } = walk.isFailing()
      ? {
          drives: await readDrives(vin, window),
          charges: await readCharges(vin, window),
        }
      : await both(readDrives(vin, window), readCharges(vin, window));
    await context.write(async reader => {
      const { commands, earliestChange } = await plan(reader, vin, {
        window,
        drives,
        charges,
      });
      const edge = without(
        beyondEdge(window.stretch, earliestChange),
        walk.planned(),
      );
      walk.add(edge);
      const before = await readBelievedStretches(
        reader,
        vin,
        context.clock.now(),
      );
      wasReread ||= window.stretch.from === 0 && before[0]?.from === 0;
      const after = withRead(
        withDue(before, edge, now),
        window.stretch,
        [...drives.unfinishedStarts, ...charges.unfinishedStarts],
        now,
      );
      return [...commands, ...putStretches(vin, after)];
    });
    return Math.max(drives.count, charges.count);
  }

  async function readChargesWindow(vin, window) {
    const charges = await readCharges(vin, window);
    await context.write(
      async reader =>
        (await plan(reader, vin, { window, drives: null, charges })).commands,
    );
    return charges.count;
  }

  /** Resolves to the error that left a hole, if any. Any other error ends the walk. */
  async function follow(walk, read, afterBatch) {
    let holeError = null;
    while (walk.pending().length > 0) {
      const results = await Promise.all(
        walk.nextBatch().map(window =>
          inTurn(() => read(window)).then(
            records => ({ window, records }),
            error => ({ window, error }),
          ),
        ),
      );
      const failed = results.filter(({ error }) => error);
      const fatal = failed.find(
        ({ error }) => !error.overloaded || context.tessie.isEnding(error),
      )?.error;
      if (!fatal) {
        holeError ??= failed.find(({ window }) => window.isShortest)?.error;
        walk.learn(
          results.filter(({ error }) => !error),
          failed.map(({ window }) => window),
        );
      } else if (!(fatal.ignoredWindow && walk.askForEverything())) {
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
      window => readWindow(vin, window, walk),
      () => {
        lists.forEach(list => walk.add(list.takeDoubts(vin)));
        const pending = walk.pending();
        const isLong = ({ from, to }) => to - from > FIRST_WINDOW;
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
          firstLength: LONGEST_WINDOW,
        }),
        window => readChargesWindow(vin, window),
      ));
    if (holeError || chargesError) {
      throw holeError || chargesError;
    }
  }

  return {
    readVehicle,
    /** Resolves once every window that is waiting now has been asked for. */
    whenAsked: () => inTurn(() => {}),
    wasReread: () => wasReread,
  };
}
