import { DAY } from './constants';

/** Why a record does not count, as `left_out` stores it. 0 is a record that counts. */
export const REASON = {
  none: 0,
  merged: 1,
  deleted: 2,
  copy: 3,
  impossible: 4,
  owner: 5,
};

/**
 * What became of a record at Tessie, as `absence` stores it. A sync's end settles
 * what it found `missing`. That, and what Tessie has `lost`, still counts.
 */
export const ABSENCE = { none: 0, merged: 1, deleted: 2, missing: 3, lost: 4 };

export const MOST_DELETIONS = 5;
// Records that last this long have an index, which repeats the number.
export const LONG_RECORD = 2 * DAY;
export const RECORDS_PER_STEP = 1000;
