import { DAY, MINUTE, SECOND } from './constants';

export const REQUEST_TIMEOUT = 30 * SECOND;
export const MAX_REPLY_MEGABYTES = 25;
export const MAX_REQUESTS_PER_SYNC = 5000;
export const MAX_FUEL_PAGES = 200;

export const RATE_LIMIT_WAIT = 30 * SECOND;
export const RATE_LIMIT_RETRIES = 3;

export const RECORD_LIMIT = 2000;
export const MAX_RECORD_LIMIT = 16000;
export const TARGET_WINDOW_RECORDS = 800;
export const WINDOW_OVERLAP = 4 * DAY;
export const SHORTEST_WINDOW = 8 * DAY;

// The 91 days of 3M, with room for any time zone.
export const FIRST_WINDOW = 93 * DAY;
export const LATE_RECORD_MARGIN = 14 * DAY;
export const REREAD_INTERVAL = 30 * DAY;

// No Model S is older. A window that reaches past this asks for all the rest.
export const EXPECTED_HISTORY_START = Date.UTC(2012, 0, 1);

export const FUEL_REVISION_DAYS = 28;
export const FOREGROUND_SYNC_AFTER = 5 * MINUTE;
