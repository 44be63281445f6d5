import { DAY, MINUTE, SECOND } from './constants';

export const SILENCE_TIMEOUT = 30 * SECOND;
export const TOTAL_TIMEOUT = 120 * SECOND;
export const MAX_REPLY_MEGABYTES = 25;
export const MAX_REPLY_VALUES = 1e6;
export const MAX_REQUESTS_PER_SYNC = 5000;

export const REQUESTS_AT_ONCE = 4;
export const FAILURES_BEFORE_PROBE = 6;
export const HEALTH_GRACE = 3 * SECOND;

export const RATE_LIMIT_WAIT = 30 * SECOND;
export const RATE_LIMIT_RETRIES = 3;
export const LONGEST_RETRY_AFTER = DAY;

export const RECORD_LIMIT = 2000;
export const MAX_RECORD_LIMIT = 16000;

export const SMALLEST_CAP = 100;
export const CHUNK_OVERLAP = 4 * DAY;
export const SHORTEST_CHUNK = 8 * DAY;
export const LONGEST_CHUNK = 365 * DAY;

// The 91 days of 3M, with room for any time zone.
export const FIRST_CHUNK = 93 * DAY;
export const LATE_RECORD_MARGIN = 14 * DAY;
export const REREAD_INTERVAL = 30 * DAY;

export const FIRST_MODEL_S = Date.UTC(2012, 0, 1);

export const FOREGROUND_SYNC_AFTER = 5 * MINUTE;
// The last one repeats.
export const RETRY_DELAYS = [30 * SECOND, 2 * MINUTE, 10 * MINUTE, 30 * MINUTE];
