const DAY = 86400000;

// Format 1 moved `catch_up_from` to 14 days before a sync only once that sync had
// joined up with older history, so all from `history_from` to then was read.
// A pass that began later was read from `pass_from` up to its start, with a hole
// between the two if it was cut off. A request to re-read erased that start, but
// no window was shorter than 8 days.
const CERTAINLY_READ = `
  WITH marks AS (
    SELECT vin, history_from, pass_from, catch_up_from + ${14 * DAY} AS joined_to,
      iif(pass_started_at = 0, pass_from + ${8 * DAY}, pass_started_at) AS pass_to
    FROM sync_progress
  ), parts (vin, starts_at, ends_at) AS (
    SELECT vin, history_from, iif(pass_from > joined_to, joined_to, max(joined_to, pass_to)) FROM marks
    UNION ALL
    SELECT vin, pass_from, pass_to FROM marks WHERE pass_from > joined_to
  )
  SELECT vin, iif(starts_at > 0, starts_at + 1000, 0), ends_at, 0 FROM parts
  WHERE ends_at > max(starts_at + 1000, ${Date.UTC(2012, 0, 1)})`;

export default [
  'ALTER TABLE vehicles ADD COLUMN is_driver INTEGER NOT NULL DEFAULT 0',

  `CREATE TABLE read_stretches (
    vin TEXT NOT NULL,
    starts_at INTEGER NOT NULL,
    ends_at INTEGER NOT NULL,
    due_at INTEGER NOT NULL,
    PRIMARY KEY (vin, starts_at)
  ) WITHOUT ROWID`,
  // All of it is due, since format 1 did not keep every field of a record.
  `INSERT INTO read_stretches (vin, starts_at, ends_at, due_at) ${CERTAINLY_READ}`,
  'DROP TABLE sync_progress',
  "DELETE FROM settings WHERE key = 'lastSyncAt'",

  `CREATE TABLE sync_notes (
    key TEXT PRIMARY KEY,
    json TEXT NOT NULL
  ) WITHOUT ROWID`,

  `UPDATE snapshots SET rated_range_mi = NULL, full_range_mi = NULL
  WHERE rated_range_mi > 7 * max(coalesce(battery_level_pct, 100), 5)`,
];
