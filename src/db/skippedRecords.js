// Of a malformed record only a key and its times are kept, to count it once.

const IN_JSON = 'IN (SELECT value FROM json_each(?))';
const OF_KIND = 'vin = ? AND kind = ?';

const putSkipped = (vin, kind, chunk, malformed) => {
  // One with no start of its own is put in the middle of the chunk that held it.
  const middle = Math.round((chunk.from + chunk.to) / 2);
  const rows = malformed.map(({ key, startedAt, endedAt }) => [
    key,
    startedAt,
    Math.max((endedAt ?? 0) - (startedAt ?? Infinity), 0),
  ]);
  return [
    `INSERT INTO skipped_records (vin, kind, key, dated_at, duration)
    SELECT ?, ?, value ->> 0, coalesce(value ->> 1, ?), value ->> 2 FROM json_each(?) WHERE true
    ON CONFLICT (vin, kind, key) DO UPDATE SET dated_at = excluded.dated_at, duration = excluded.duration
    WHERE iif(excluded.dated_at = ?, dated_at NOT BETWEEN ? AND ?,
      (dated_at, duration) <> (excluded.dated_at, excluded.duration))`,
    rows.length > 0
      ? [
          [
            vin,
            kind,
            middle,
            JSON.stringify(rows),
            middle,
            chunk.from,
            chunk.to,
          ],
        ]
      : [],
  ];
};

/** Makes a whole reply's malformed records the only ones of their kind in its chunk. */
export const replaceSkipped = (vin, kind, chunk, { records, malformed }) => [
  [
    `DELETE FROM skipped_records INDEXED BY skipped_records_by_date
    WHERE ${OF_KIND} AND dated_at > ? AND dated_at < ? AND dated_at + duration < ? AND key NOT ${IN_JSON}`,
    [
      [
        vin,
        kind,
        chunk.from,
        chunk.to,
        chunk.to,
        JSON.stringify(malformed.map(record => record.key)),
      ],
    ],
  ],
  [
    `DELETE FROM skipped_records WHERE ${OF_KIND} AND key ${IN_JSON}`,
    [[vin, kind, JSON.stringify(records.map(record => record.id))]],
  ],
  putSkipped(vin, kind, chunk, malformed),
];
