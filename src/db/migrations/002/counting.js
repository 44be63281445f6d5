const forRecordsIn = table => [
  `ALTER TABLE ${table} RENAME COLUMN replaced TO left_out`,
  `ALTER TABLE ${table} ADD COLUMN absence INTEGER NOT NULL DEFAULT 0`,
  // Format 1 left a record out only when it was merged or split.
  `UPDATE ${table} SET absence = 1 WHERE left_out = 1`,
  `CREATE INDEX missing_${table} ON ${table} (vin, started_at) WHERE absence = 3`,
  `CREATE INDEX long_${table} ON ${table} (vin) WHERE ended_at - started_at >= 172800000`,
];

export default [
  ...forRecordsIn('drives'),
  ...forRecordsIn('charge_sessions'),
  'ALTER TABLE drives ADD COLUMN start_pct REAL',
  'ALTER TABLE drives ADD COLUMN end_pct REAL',
  'ALTER TABLE cost_reviews RENAME COLUMN typed_session_id TO overridden_session_id',
  'ALTER TABLE cost_reviews RENAME COLUMN typed_started_at TO overridden_started_at',
  'ALTER TABLE cost_reviews RENAME COLUMN typed_cents TO override_cents',

  'ALTER TABLE skipped_records DROP COLUMN seen_in_pass',
  'ALTER TABLE skipped_records ADD COLUMN duration INTEGER NOT NULL DEFAULT 0',
  "UPDATE skipped_records SET kind = 'session' WHERE kind = 'charge'",
  'CREATE INDEX skipped_records_by_date ON skipped_records (vin, dated_at)',

  `CREATE TABLE counting_choices (
    vin TEXT NOT NULL,
    kind TEXT NOT NULL,
    record_id TEXT NOT NULL,
    counts INTEGER NOT NULL,
    PRIMARY KEY (vin, kind, record_id)
  ) WITHOUT ROWID`,

  `CREATE TABLE gaps (
    vin TEXT NOT NULL,
    ended_at INTEGER NOT NULL,
    kind TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    amount REAL NOT NULL,
    PRIMARY KEY (vin, ended_at, kind)
  ) WITHOUT ROWID`,
];
