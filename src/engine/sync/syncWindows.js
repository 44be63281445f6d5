import {
  EXPECTED_HISTORY_START,
  MAX_RECORD_LIMIT,
  RECORD_LIMIT,
  SHORTEST_WINDOW,
  TARGET_WINDOW_RECORDS,
  WINDOW_OVERLAP,
} from '@/config/syncLimits';

// A stride is how much to ask for at once: a length of time and a record limit.

export const firstStride = length => ({
  length,
  limit: RECORD_LIMIT,
  wasFull: false,
});

/** The next window back from `to`, going no further than `floor`. */
export function windowBefore(to, floor, { length, limit, wasFull }) {
  const takesTheRest = to - length < EXPECTED_HISTORY_START && !wasFull;
  return {
    from: takesTheRest ? floor : Math.max(floor, to - length),
    to,
    limit,
  };
}

/** Where the window that is older than one starting at `from` ends. */
export const overlappingEnd = from => from + WINDOW_OVERLAP;

/** After a reply filled the limit. Null when nothing more can be tried. */
export function strideAfterFull(stride, { from, to }) {
  const length = Math.min(stride.length, to - from);
  if (length > SHORTEST_WINDOW) {
    return {
      ...stride,
      length: Math.max(SHORTEST_WINDOW, length / 2),
      wasFull: true,
    };
  }
  return stride.limit < MAX_RECORD_LIMIT
    ? { length: SHORTEST_WINDOW, limit: stride.limit * 2, wasFull: true }
    : null;
}

/** Grows slowly, since a quiet stretch may be a gap in a busy history. */
export function strideAfterRead(stride, { from, to }, records) {
  const fitting = ((to - from) * TARGET_WINDOW_RECORDS) / Math.max(records, 1);
  const length = Math.max(
    SHORTEST_WINDOW,
    Math.min(fitting, 2 * stride.length),
  );
  return { length, limit: stride.limit, wasFull: false };
}
