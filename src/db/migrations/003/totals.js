export default [
  'ALTER TABLE region_blocks RENAME COLUMN arrivals TO crossings',
  'DROP INDEX charge_sessions_by_start',
  'UPDATE charge_sessions SET is_fast_charger = 1 WHERE is_supercharger',
  // Derived, as a session's cost is, and filled in with it.
  'ALTER TABLE charge_sessions ADD COLUMN assumed_price REAL',
  `CREATE INDEX charge_sessions_by_start ON charge_sessions
    (vin, left_out, started_at, cost_cents, assumed_price, wall_kwh, cost_origin, energy_added_kwh, spot, pin_id)`,
];
