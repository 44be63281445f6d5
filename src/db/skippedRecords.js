// Of a malformed record only a key and a date are kept, to count it once.

export const putSkipped = (vin, kind, records) => [
  `INSERT INTO skipped_records (vin, kind, key, dated_at, seen_in_pass) VALUES (?, ?, ?, ?, 1)
  ON CONFLICT (vin, kind, key) DO UPDATE
    SET dated_at = max(dated_at, excluded.dated_at), seen_in_pass = 1`,
  records.map(record => [vin, kind, record.key, record.datedAt]),
];

export const dropSkipped = (vin, kind, keys) => [
  'DELETE FROM skipped_records WHERE vin = ? AND kind = ? AND key = ?',
  keys.map(key => [vin, kind, key]),
];

export const markSkippedUnseen = vin => [
  'UPDATE skipped_records SET seen_in_pass = 0 WHERE vin = ?',
  [[vin]],
];

export const dropSkippedUnseen = vin => [
  'DELETE FROM skipped_records WHERE vin = ? AND NOT seen_in_pass',
  [[vin]],
];

export const readSkipped = (reader, vin, kind) =>
  reader.all(
    'SELECT key, dated_at AS datedAt FROM skipped_records WHERE vin = ? AND kind = ?',
    [vin, kind],
  );

export const countSkipped = async (reader, vin, { from, to }) =>
  (
    await reader.one(
      'SELECT count(*) AS count FROM skipped_records WHERE vin = ? AND dated_at >= ? AND dated_at < ?',
      [vin, from, to],
    )
  ).count;
