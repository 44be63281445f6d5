import { groups } from 'd3-array';
import { ABSENCE, LONG_RECORD, REASON } from '@/config/counting';

// `absence` is what Tessie's replies have shown of a record, and `counting_choices`
// what the owner chose. `left_out` is worked out from those and from its neighbours.

const TABLES = {
  drive: { table: 'drives', amount: 'distance_mi', position: 'NULL, NULL' },
  session: {
    table: 'charge_sessions',
    amount: 'energy_added_kwh',
    position: 'lat, lon',
  },
};

export const KINDS = Object.keys(TABLES);

// Naming every value lets SQLite use the index by start, which has `left_out` first.
const STORED = `vin = ? AND left_out IN (${Object.values(REASON)})`;
const LEFT_OUT = `vin = ? AND left_out IN (${Object.values(REASON).slice(1)})`;
const STARTS_BETWEEN = 'started_at >= ? AND started_at < ?';
const IS_LONG = `ended_at - started_at >= ${LONG_RECORD}`;

/** The stored records that start in `range` or have one of `ids`, counted or not. */
export async function readKnownRecords(reader, vin, kind, { from, to }, ids) {
  const { table, amount, position } = TABLES[kind];
  const row = `json_array(id, started_at, ended_at, absence, ${amount}, ${position}) AS row`;
  const rows = await reader.json(
    `SELECT json_group_array(json(row)) AS json FROM (
      SELECT ${row} FROM ${table} WHERE ${STORED} AND ${STARTS_BETWEEN} UNION ALL
      SELECT ${row} FROM ${table}
      WHERE vin = ? AND id IN (SELECT value FROM json_each(?)) AND NOT (${STARTS_BETWEEN}))`,
    [vin, from, to, vin, JSON.stringify(ids), from, to],
  );
  return rows.map(fields => ({
    id: fields[0],
    startedAt: fields[1],
    endedAt: fields[2],
    absence: fields[3],
    amount: fields[4],
    lat: fields[5],
    lon: fields[6],
  }));
}

/** Every record that may overlap `range`, and all long ones, as judgeRecords takes them. */
export async function readRecordsToJudge(reader, vin, kind, { from, to }) {
  const { table, amount } = TABLES[kind];
  const columns = `vin, id, started_at, ended_at, absence, left_out, ${amount} AS amount`;
  const near = [from - LONG_RECORD, to + LONG_RECORD];
  const rows = await reader.json(
    `SELECT json_group_array(json_array(id, started_at, ended_at, absence, left_out, amount, counts)) AS json
    FROM (
      SELECT ${columns} FROM ${table} WHERE ${STORED} AND ${STARTS_BETWEEN} UNION ALL
      SELECT ${columns} FROM ${table} INDEXED BY long_${table}
      WHERE vin = ? AND ${IS_LONG} AND NOT (${STARTS_BETWEEN})) record
    LEFT JOIN counting_choices choice ON (choice.vin, kind, record_id) = (record.vin, ?, id)`,
    [vin, ...near, vin, ...near, kind],
  );
  return rows.map(fields => ({
    id: fields[0],
    startedAt: fields[1],
    endedAt: fields[2],
    absence: fields[3],
    reason: fields[4],
    amount: fields[5],
    choice: fields[6] === null ? null : fields[6] === 1,
  }));
}

/** The missing records that start between two others which Tessie holds. */
export const readMissingBetween = (reader, vin, kind, { first, last }) =>
  reader.json(
    `SELECT json_group_array(json_object('id', id, 'startedAt', started_at, 'endedAt', ended_at)) AS json
    FROM ${TABLES[kind].table}
    WHERE vin = ? AND absence = ${ABSENCE.missing} AND started_at > ? AND started_at < ?`,
    [vin, first, last],
  );

const putColumn = (column, field) => (vin, kind, records) => [
  `UPDATE ${TABLES[kind].table} SET ${column} = ? WHERE vin = ? AND id IN (SELECT value FROM json_each(?))`,
  groups(records, record => record[field]).map(([value, alike]) => [
    value,
    vin,
    JSON.stringify(alike.map(record => record.id)),
  ]),
];

export const putAbsences = putColumn('absence', 'absence');

export const putReasons = putColumn('left_out', 'reason');

export const putChoice = (kind, { vin, id }, counts) => [
  'INSERT OR REPLACE INTO counting_choices (vin, kind, record_id, counts) VALUES (?, ?, ?, ?)',
  [[vin, kind, id, Number(counts)]],
];

export const dropChoice = (kind, { vin, id }) => [
  'DELETE FROM counting_choices WHERE vin = ? AND kind = ? AND record_id = ?',
  [[vin, kind, id]],
];

export const readRecord = (reader, kind, { vin, id }) =>
  reader.one(
    `SELECT started_at AS startedAt, ended_at AS endedAt, left_out AS reason
    FROM ${TABLES[kind].table} WHERE vin = ? AND id = ?`,
    [vin, id],
  );

/** The start of the counted drive or session that is `count` on in `range`, or null. */
export async function readStartAfter(reader, vin, { from, to }, count) {
  const starts = KINDS.map(
    kind => `SELECT (SELECT started_at FROM ${TABLES[kind].table}
      WHERE vin = ? AND left_out = 0 AND ${STARTS_BETWEEN} ORDER BY started_at LIMIT 1 OFFSET ?) AS start`,
  );
  const { start } = await reader.one(
    `SELECT min(start) AS start FROM (${starts.join(' UNION ALL ')})`,
    KINDS.flatMap(() => [vin, from, to, count]),
  );
  return start;
}

export const readVinsWithRecords = reader =>
  reader.json(
    `SELECT json_group_array(vin) AS json FROM (
      SELECT DISTINCT vin FROM drives UNION SELECT DISTINCT vin FROM charge_sessions)`,
  );

/**
 * Up to `size` left-out records of both kinds that follow `after`, newest first.
 * A drive and a session can share a `recordId`, but no two rows share an `id`.
 */
export function readLeftOutPage(reader, vin, range, { after, size }) {
  const lists = KINDS.map(
    kind => `SELECT '${kind} ' || id AS id, vin, '${kind}' AS kind, id AS recordId, left_out AS reason,
      started_at AS startedAt, ended_at AS endedAt, ${TABLES[kind].amount} AS amount
    FROM ${TABLES[kind].table} WHERE ${LEFT_OUT} AND ${STARTS_BETWEEN}`,
  );
  const { startedAt, id } = after ?? { startedAt: range.to, id: '' };
  return reader.all(
    `SELECT * FROM (${lists.join(' UNION ALL ')}) WHERE (startedAt, id) < (?, ?)
    ORDER BY startedAt DESC, id DESC LIMIT ?`,
    [
      ...KINDS.flatMap(() => [vin, range.from, startedAt + 1]),
      startedAt,
      id,
      size,
    ],
  );
}

export async function readLeftOutCount(reader, vin, { from, to }) {
  const counts = KINDS.map(
    kind =>
      `(SELECT count(*) FROM ${TABLES[kind].table} WHERE ${LEFT_OUT} AND ${STARTS_BETWEEN})`,
  );
  const { count } = await reader.one(
    `SELECT ${counts.join(' + ')} AS count`,
    KINDS.flatMap(() => [vin, from, to]),
  );
  return count;
}
