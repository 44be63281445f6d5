import ratesToPins from './ratesToPins';

// `spot`, `pin_id` and `wall_kwh` are derived, as a session's cost is, and filled in with it.
export default [
  'ALTER TABLE charge_sessions ADD COLUMN odometer_mi REAL',
  'ALTER TABLE charge_sessions ADD COLUMN is_fast_charger INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE charge_sessions ADD COLUMN saved_location TEXT',
  'ALTER TABLE charge_sessions ADD COLUMN town TEXT',
  'ALTER TABLE charge_sessions ADD COLUMN spot INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE charge_sessions ADD COLUMN pin_id INTEGER',
  'ALTER TABLE charge_sessions ADD COLUMN wall_kwh REAL NOT NULL DEFAULT 0',
  "UPDATE charge_sessions SET cost_origin = 'override' WHERE cost_origin = 'owner'",
  'DROP INDEX charge_sessions_by_start',
  `CREATE INDEX charge_sessions_by_start ON charge_sessions
    (vin, left_out, started_at, cost_cents, cost_origin, wall_kwh, energy_added_kwh, spot, pin_id, is_fast_charger, is_supercharger)`,
  'CREATE INDEX charge_sessions_by_spot ON charge_sessions (spot, pin_id, left_out)',
  `CREATE INDEX charge_sessions_by_label
    ON charge_sessions (spot, saved_location IS NOT NULL, town IS NOT NULL, started_at)`,

  `CREATE TABLE pins (
    id INTEGER PRIMARY KEY,
    lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
    is_supercharger INTEGER NOT NULL,
    name TEXT
  )`,
  `CREATE TABLE rates (
    pin_id INTEGER NOT NULL,
    first_day TEXT NOT NULL CHECK (first_day = '' OR first_day IS date(first_day)),
    usd_per_kwh REAL NOT NULL CHECK (usd_per_kwh BETWEEN 0 AND 2),
    windows TEXT NOT NULL CHECK (json_type(windows) = 'array'),
    PRIMARY KEY (pin_id, first_day)
  ) WITHOUT ROWID`,
  ratesToPins,
  'DROP TABLE place_rates',

  "UPDATE settings SET key = 'hasOwnDefaultPrice' WHERE key = 'askedForPrice'",
];
