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

/** What became of a record at Tessie, as `absence` stores it. A missing one still counts. */
export const ABSENCE = { none: 0, merged: 1, deleted: 2, missing: 3 };

export const IMPOSSIBLE = { miles: 1000, mph: 200, kwh: 2000 };

export const STUCK_AFTER = 4 * DAY;
// A stuck record can cover only what lasts this long. An index repeats the number.
export const LONG_RECORD = STUCK_AFTER / 2;

export const SMALLEST_GAP = { miles: 1, batteryPoints: 10 };
// How long an odometer reading, or a session under way, bears on later records.
export const GAP_REACH = 4 * DAY;

export const RECORDS_PER_STEP = 2000;
