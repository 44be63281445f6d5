export default [
  'ALTER TABLE pins RENAME COLUMN is_supercharger TO kind',
  // A pin held fast and slow chargers alike. It stays with the kind that has the most sessions.
  `UPDATE pins SET kind = 2 WHERE kind = 0 AND id IN
    (SELECT pin_id FROM charge_sessions GROUP BY pin_id HAVING avg(is_fast_charger) > 0.5)`,
  "ALTER TABLE pins ADD COLUMN outposts TEXT NOT NULL DEFAULT '[]'",
  "ALTER TABLE pins ADD COLUMN labels TEXT NOT NULL DEFAULT '[]'",
  'ALTER TABLE pins ADD COLUMN zone TEXT',
  'ALTER TABLE rates ADD COLUMN monthly_usd REAL NOT NULL DEFAULT 0',

  'ALTER TABLE charge_sessions ADD COLUMN state TEXT',
  'DROP INDEX charge_sessions_by_label',
  'DROP INDEX charge_sessions_by_spot',
  `CREATE INDEX charge_sessions_by_spot
    ON charge_sessions (spot, pin_id, saved_location, town, left_out, started_at)`,

  `CREATE TABLE electricity_prices (
    state TEXT NOT NULL,
    year INTEGER NOT NULL,
    usd_per_kwh REAL NOT NULL,
    PRIMARY KEY (state, year)
  ) WITHOUT ROWID`,
  `INSERT INTO settings SELECT 'passedQuestions', '["default"]' FROM settings
    WHERE key = 'hasOwnDefaultPrice' AND json = 'true'`,
  "DELETE FROM settings WHERE key IN ('hasOwnDefaultPrice', 'priceQuestionsDismissed')",
  "DELETE FROM sync_notes WHERE key IN ('mostDrives', 'mostCharges')",
];
