export default [
  'ALTER TABLE charge_sessions ADD COLUMN odometer_mi REAL',
  'ALTER TABLE charge_sessions ADD COLUMN is_fast_charger INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE charge_sessions ADD COLUMN saved_location TEXT',
  'ALTER TABLE charge_sessions ADD COLUMN town TEXT',
  "UPDATE charge_sessions SET cost_origin = 'override' WHERE cost_origin = 'owner'",
];
