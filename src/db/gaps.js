import { upsertRows } from './statements';

/** Makes `gaps` the only ones that end in `range`. */
export const replaceGaps = (vin, { from, to }, gaps) => [
  [
    `DELETE FROM gaps WHERE vin = ? AND ended_at >= ? AND ended_at < ?
      AND kind || ended_at NOT IN (SELECT value FROM json_each(?))`,
    [[vin, from, to, JSON.stringify(gaps.map(gap => gap.kind + gap.endedAt))]],
  ],
  upsertRows(
    {
      table: 'gaps',
      key: ['vin', 'ended_at', 'kind'],
      columns: {
        ended_at: 'endedAt',
        kind: 'kind',
        started_at: 'startedAt',
        amount: 'amount',
      },
      shared: { vin },
    },
    gaps,
  ),
];

/** The spans of the gaps that Tessie has not been asked about a second time, oldest first. */
export const readNewGaps = (reader, vin) =>
  reader.all(
    'SELECT started_at AS "from", ended_at + 1 AS "to" FROM gaps WHERE vin = ? AND NOT was_reread ORDER BY started_at',
    [vin],
  );

export const markGapsReread = vin => [
  'UPDATE gaps SET was_reread = 1 WHERE vin = ? AND NOT was_reread',
  [[vin]],
];
