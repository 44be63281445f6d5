export const readProgress = (reader, vin) =>
  reader.one(
    `SELECT history_from AS historyFrom, pass_from AS passFrom,
      pass_started_at AS passStartedAt, catch_up_from AS catchUpFrom
    FROM sync_progress WHERE vin = ?`,
    [vin],
  );

export const putProgress = (vin, progress) => [
  'INSERT OR REPLACE INTO sync_progress (vin, history_from, pass_from, pass_started_at, catch_up_from) VALUES (?, ?, ?, ?, ?)',
  [
    [
      vin,
      progress.historyFrom,
      progress.passFrom,
      progress.passStartedAt,
      progress.catchUpFrom,
    ],
  ],
];

export const makeRereadDue = () => [
  'UPDATE sync_progress SET pass_started_at = ?',
  [[0]],
];
