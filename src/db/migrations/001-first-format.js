// Instants are Unix milliseconds, days are YYYY-MM-DD, and distances are miles.
export default [
  `CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    json TEXT NOT NULL
  ) WITHOUT ROWID`,

  `CREATE TABLE vehicles (
    vin TEXT PRIMARY KEY,
    display_name TEXT NOT NULL,
    model TEXT NOT NULL,
    year INTEGER,
    selected INTEGER NOT NULL DEFAULT 0,
    in_account INTEGER NOT NULL,
    source_health_pct REAL,
    added_at INTEGER NOT NULL
  )`,

  `CREATE TABLE snapshots (
    vin TEXT NOT NULL,
    taken_at INTEGER NOT NULL,
    odometer_mi REAL,
    battery_level_pct REAL,
    rated_range_mi REAL,
    full_range_mi REAL,
    PRIMARY KEY (vin, taken_at)
  ) WITHOUT ROWID`,

  `CREATE TABLE sync_progress (
    vin TEXT PRIMARY KEY,
    history_from INTEGER NOT NULL,
    pass_from INTEGER NOT NULL,
    pass_started_at INTEGER NOT NULL,
    catch_up_from INTEGER NOT NULL
  ) WITHOUT ROWID`,

  `CREATE TABLE drives (
    vin TEXT NOT NULL,
    id TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER NOT NULL,
    distance_mi REAL NOT NULL,
    energy_used_kwh REAL,
    start_odometer_mi REAL,
    end_odometer_mi REAL,
    start_lat REAL,
    start_lon REAL,
    end_lat REAL,
    end_lon REAL,
    replaced INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (vin, id)
  )`,
  `CREATE INDEX drives_by_start
    ON drives (vin, replaced, started_at, distance_mi, energy_used_kwh,
      start_odometer_mi, end_odometer_mi)`,

  `CREATE TABLE drive_paths (
    vin TEXT NOT NULL,
    drive_id TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER NOT NULL,
    polyline TEXT NOT NULL,
    PRIMARY KEY (vin, drive_id)
  )`,

  `CREATE TABLE charge_sessions (
    vin TEXT NOT NULL,
    id TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER NOT NULL,
    lat REAL,
    lon REAL,
    energy_added_kwh REAL NOT NULL,
    energy_used_kwh REAL,
    start_pct REAL,
    end_pct REAL,
    is_supercharger INTEGER NOT NULL,
    source_cost REAL,
    cost_cents INTEGER NOT NULL,
    cost_origin TEXT NOT NULL,
    replaced INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (vin, id)
  )`,
  `CREATE INDEX charge_sessions_by_start
    ON charge_sessions (vin, replaced, started_at, cost_cents, cost_origin)`,

  `CREATE TABLE skipped_records (
    vin TEXT NOT NULL,
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    dated_at INTEGER NOT NULL,
    seen_in_pass INTEGER NOT NULL,
    PRIMARY KEY (vin, kind, key)
  ) WITHOUT ROWID`,

  `CREATE TABLE cost_overrides (
    vin TEXT NOT NULL,
    session_id TEXT NOT NULL,
    cents INTEGER NOT NULL,
    PRIMARY KEY (vin, session_id)
  ) WITHOUT ROWID`,

  `CREATE TABLE cost_reviews (
    vin TEXT NOT NULL,
    session_id TEXT NOT NULL,
    typed_session_id TEXT NOT NULL,
    typed_started_at INTEGER NOT NULL,
    typed_cents INTEGER NOT NULL,
    PRIMARY KEY (vin, session_id, typed_session_id)
  ) WITHOUT ROWID`,

  `CREATE TABLE place_rates (
    id INTEGER PRIMARY KEY,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    usd_per_kwh REAL NOT NULL,
    first_day TEXT,
    starts_at INTEGER NOT NULL
  )`,

  `CREATE TABLE comparison_cars (
    slot INTEGER PRIMARY KEY CHECK (slot BETWEEN 1 AND 5),
    category TEXT NOT NULL,
    label TEXT NOT NULL,
    mpg REAL NOT NULL
  )`,
  `INSERT INTO comparison_cars VALUES
    (1, 'economy', 'Economy car', 35),
    (2, 'midsize', 'Midsize sedan', 32),
    (3, 'midsize', 'Midsize hybrid', 48),
    (4, 'suv', 'SUV', 30),
    (5, 'truck', 'Pickup truck', 20)`,

  `CREATE TABLE fuel_prices (
    region TEXT NOT NULL,
    grade TEXT NOT NULL,
    week_of TEXT NOT NULL,
    usd_per_gallon REAL NOT NULL,
    fetched_at INTEGER NOT NULL,
    PRIMARY KEY (region, grade, week_of)
  ) WITHOUT ROWID`,

  `CREATE TABLE tip_purchases (
    product_id TEXT NOT NULL,
    purchased_at INTEGER NOT NULL
  )`,
];
