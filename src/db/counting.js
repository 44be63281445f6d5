import { groups } from 'd3-array';
import { ABSENCE, REASON } from '@/config/counting';

// `absence` is what Tessie's replies have shown of a record, and `counting_choices`
// what the owner chose. `left_out` is worked out from those and from its neighbours.

export const TABLES = {
  drive: { table: 'drives', amount: 'distance_mi' },
  session: { table: 'charge_sessions', amount: 'energy_added_kwh' },
};

export const KINDS = Object.keys(TABLES);

// Naming every value lets SQLite use the index by start, which has `left_out` first.
export const STORED = `vin = ? AND left_out IN (${Object.values(REASON)})`;
const LEFT_OUT = `vin = ? AND left_out IN (${Object.values(REASON).slice(1)})`;
export const STARTS_BETWEEN = 'started_at >= ? AND started_at < ?';

/** The stored records that start in `range` or have one of `ids`, counted or not. */
export async function readKnownRecords(reader, vin, kind, { from, to }, ids) {
  const { table, amount } = TABLES[kind];
  const row = `json_array(id, started_at, ended_at, absence, ${amount}) AS row`;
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
  }));
}

export const readMissing = (reader, vin, kind) =>
  reader.json(
    `SELECT json_group_array(json_object('id', id, 'startedAt', started_at, 'endedAt', ended_at, 'reason', left_out)) AS json
    FROM ${TABLES[kind].table} WHERE vin = ? AND absence = ${ABSENCE.missing}`,
    [vin],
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

export const dropChoices = (kind, vin, ids) => [
  'DELETE FROM counting_choices WHERE vin = ? AND kind = ? AND record_id = ?',
  ids.map(id => [vin, kind, id]),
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
