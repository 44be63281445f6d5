const NEARBY = 90 * 86400000;

// Format 2 believed any number of deletions. Where many lie together, Tessie had lost them.
const lostFrom = table => `UPDATE ${table} SET absence = 4 WHERE rowid IN (
  SELECT absent FROM (
    SELECT rowid AS absent, count(*) OVER (
      PARTITION BY vin ORDER BY started_at RANGE BETWEEN ${NEARBY} PRECEDING AND ${NEARBY} FOLLOWING) AS together
    FROM ${table} WHERE absence IN (2, 3))
  WHERE together > 5)`;

export default [
  lostFrom('drives'),
  lostFrom('charge_sessions'),
  'ALTER TABLE gaps ADD COLUMN was_reread INTEGER NOT NULL DEFAULT 0',
];
