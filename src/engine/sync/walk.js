import { DAY, SECOND } from '@/config/constants';
import {
  FIRST_MODEL_S,
  FIRST_CHUNK,
  LONGEST_CHUNK,
  MAX_RECORD_LIMIT,
  RECORD_LIMIT,
  SHORTEST_CHUNK,
  CHUNK_OVERLAP,
} from '@/config/syncLimits';
import { united, without } from './stretches';

const QUICK_GROWTH = 4;
const WARY_GROWTH = 1.25;

// How much to pass over after each failure of a shortest chunk in a row. One
// bad day fails three of them. After the last, the rest of the range is left.
const SKIPS = [0, 0, 0, 32 * DAY, 256 * DAY];

/** A model year goes on sale in the second half of the year before. */
export const expectedStart = modelYear =>
  modelYear === null ? FIRST_MODEL_S : Date.UTC(modelYear - 1, 6, 1);

/**
 * Cuts the `wanted` ranges of one vehicle into chunks, newest first, and
 * learns from how each batch went. A chunk is `{ from, to, limit }` to ask
 * for, and the `stretch` that a whole reply proves to have been read. It is
 * wider than that stretch, since Tessie may test either end of a record.
 */
export function createWalk({
  wanted,
  now,
  historyStart,
  firstLength = FIRST_CHUNK,
  leadWith = null,
}) {
  let planned = wanted;
  let pending = wanted;
  let length = firstLength;
  let growth = QUICK_GROWTH;
  let batches = 0;
  let isFailing = false;
  let holesInARow = 0;
  // Once records thin out, a chunk that reaches past the first of these asks
  // for all the rest. Each time that fails, one is dropped.
  let restBefore = [...new Set([historyStart, FIRST_MODEL_S])];
  let isQuiet = true;
  let asksForEverything = false;
  let hasAskedForEverything = false;

  function take(range) {
    const to = Math.min(range.to + CHUNK_OVERLAP, now);
    const reach = to - length + SECOND;
    const takesTheRest =
      asksForEverything ||
      (isQuiet && range.from < reach && reach < restBefore[0]);
    const start = takesTheRest ? range.from : Math.max(range.from, reach);
    const stretch = {
      from: start < FIRST_MODEL_S ? range.from : start,
      to: range.to,
    };
    // The bounds may be exclusive.
    const from = Math.max(0, start - SECOND);
    const isShortest = to - from <= SHORTEST_CHUNK;
    const isLast = isShortest || asksForEverything;
    pending = without(pending, [stretch]);
    asksForEverything = false;
    return {
      from,
      to,
      limit: isLast ? MAX_RECORD_LIMIT : RECORD_LIMIT,
      stretch,
      isShortest,
      takesTheRest,
    };
  }

  function leaveHole({ stretch }) {
    const next = pending.at(-1);
    holesInARow = next?.to === stretch.from ? holesInARow + 1 : 0;
    // The cause was the place, not the length.
    growth = QUICK_GROWTH;
    if (holesInARow > SKIPS.length) {
      pending = pending.slice(0, -1);
      holesInARow = 0;
    } else if (holesInARow > 0) {
      const half = Math.floor((next.to - next.from) / 2);
      const skip = Math.min(SKIPS[holesInARow - 1], half);
      pending = without(pending, [{ from: next.to - skip, to: next.to }]);
    }
  }

  function retryShorter({ from, to, stretch, takesTheRest }) {
    pending = united(pending, [stretch]);
    length = Math.max(
      SHORTEST_CHUNK,
      Math.min(length, Math.floor((to - from) / 2)),
    );
    growth = WARY_GROWTH;
    restBefore = restBefore.slice(takesTheRest ? 1 : 0);
  }

  return {
    pending: () => pending,
    planned: () => planned,
    isFailing: () => isFailing,

    /** Two chunks side by side, once one has shown how long they can be. */
    nextBatch() {
      const isFirst = batches++ === 0;
      const batch = isFirst && leadWith ? [take(leadWith)] : [];
      const size = isFirst || isFailing ? 1 : 2;
      while (batch.length < size && pending.length > 0) {
        batch.push(take(pending.at(-1)));
      }
      return batch;
    },

    /** `read` holds `{ chunk, records }`; `failed` the chunks that may be too long. */
    learn(read, failed) {
      isFailing = failed.length > 0;
      if (read.length > 0) {
        holesInARow = 0;
        isQuiet = read.at(-1).records < RECORD_LIMIT / 8;
      }
      if (
        !isFailing &&
        read.every(({ records }) => records < RECORD_LIMIT / 2)
      ) {
        length = Math.min(Math.floor(growth * length), LONGEST_CHUNK);
      }
      failed.forEach(chunk =>
        chunk.isShortest ? leaveHole(chunk) : retryShorter(chunk),
      );
    },

    add(ranges) {
      planned = united(planned, ranges);
      pending = united(pending, ranges);
    },

    /** For a server that sends everything whatever is asked. False if already tried. */
    askForEverything() {
      if (hasAskedForEverything) {
        return false;
      }
      asksForEverything = hasAskedForEverything = true;
      planned = pending = [{ from: 0, to: now }];
      return true;
    },
  };
}
