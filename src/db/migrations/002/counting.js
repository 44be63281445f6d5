export default [
  'ALTER TABLE drives RENAME COLUMN replaced TO left_out',
  'ALTER TABLE charge_sessions RENAME COLUMN replaced TO left_out',
  'ALTER TABLE drives ADD COLUMN start_pct REAL',
  'ALTER TABLE drives ADD COLUMN end_pct REAL',
  'ALTER TABLE cost_reviews RENAME COLUMN typed_session_id TO overridden_session_id',
  'ALTER TABLE cost_reviews RENAME COLUMN typed_started_at TO overridden_started_at',
  'ALTER TABLE cost_reviews RENAME COLUMN typed_cents TO override_cents',
];
