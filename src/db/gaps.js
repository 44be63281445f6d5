import { REASON } from '@/config/counting';
import { upsertRows } from './statements';

const IN_TRAIL = `vin = ? AND left_out IN (${REASON.none}, ${REASON.owner})`;

// Whole numbers are the quickest form to write and to parse.
const thousandths = column => `CAST(${column} * 1000 + 0.5 AS INTEGER)`;
const LEVELS = ['start_pct', 'end_pct'].map(thousandths);
const MILES = ['start_odometer_mi', 'end_odometer_mi', 'distance_mi'].map(
  thousandths,
);

/** The records that gapsIn takes, oldest first, with their readings in thousandths. */
export async function readTrail(reader, vin, { from, to }) {
  const listOf = (table, columns) =>
    reader.json(
      `SELECT json_group_array(json_array(started_at, ended_at, left_out, ${columns})) AS json FROM (
        SELECT * FROM ${table} WHERE ${IN_TRAIL} AND started_at >= ? AND started_at < ?
        ORDER BY started_at, ended_at, length(id), id)`,
      [vin, from, to],
    );
  const rows = [
    ...(await listOf('drives', [...LEVELS, ...MILES])),
    ...(await listOf('charge_sessions', LEVELS)),
  ];
  return rows
    .sort((a, b) => a[0] - b[0] || a[1] - b[1])
    .map(fields => ({
      startedAt: fields[0],
      endedAt: fields[1],
      isLeftOut: fields[2] !== REASON.none,
      startLevel: fields[3],
      endLevel: fields[4],
      isSession: fields.length === 5,
      startOdometer: fields[5],
      endOdometer: fields[6],
      distance: fields[7],
    }));
}

/** The starts of the nearest drives on either side of a range, else of sessions, else null. */
export function readTrailEnds(reader, vin, { from, to }) {
  const nearest = (pick, side) =>
    `coalesce(${['drives', 'charge_sessions'].map(
      table =>
        `(SELECT ${pick}(started_at) FROM ${table} WHERE ${IN_TRAIL} AND started_at ${side} ?)`,
    )})`;
  return reader.one(
    `SELECT ${nearest('max', '<')} AS first, ${nearest('min', '>=')} AS last`,
    [from, to].flatMap(edge => [vin, edge, vin, edge]),
  );
}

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
