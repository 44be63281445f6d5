// A vehicle's drives and sessions, counted or not, as the Entries of engine/counting/evidence.js.
import { LONG_RECORD, REASON } from '@/config/counting';
import { KINDS, STARTS_BETWEEN, STORED, TABLES } from './counting';
import { thousandths } from './statements';

const FIELDS = {
  drive: {
    odometers: ['start_odometer_mi', 'end_odometer_mi'],
    positions: ['start_', 'end_'],
    costs: "'hasBill', 0",
  },
  session: {
    odometers: ['odometer_mi'],
    positions: [''],
    costs: `'hasBill', ifnull(source_cost > 0, 0),
      'overrideCents', (SELECT cents FROM cost_overrides WHERE vin = record.vin AND session_id = record.id)`,
  },
};

/** Oldest first. */
export async function readEntries(reader, vin, kind, { from, to }) {
  const { table, amount } = TABLES[kind];
  const readings = [amount, 'start_pct', 'end_pct', ...FIELDS[kind].odometers];
  const rows = await reader.json(
    `SELECT json_group_array(json_array(rowid, started_at, ended_at - started_at, left_out, absence,
      ${readings.map(thousandths)})) AS json FROM ${table} WHERE ${STORED} AND ${STARTS_BETWEEN}`,
    [vin, from, to],
  );
  const isSession = kind === 'session';
  return rows
    .sort((a, b) => a[1] - b[1] || a[2] - b[2])
    .map(fields => ({
      isSession,
      rowId: fields[0],
      startedAt: fields[1],
      endedAt: fields[1] + fields[2],
      reason: fields[3],
      absence: fields[4],
      amount: fields[5],
      startLevel: fields[6],
      endLevel: fields[7],
      startOdometer: fields[8],
      endOdometer: fields[isSession ? 8 : 9],
    }));
}

/** What else `judge` needs of some rows, and of every record on which the owner has made a choice. */
export async function readParticulars(reader, vin, kind, rowIds) {
  const { table } = TABLES[kind];
  const { positions, costs } = FIELDS[kind];
  return reader.json(
    `SELECT json_group_array(json_object('rowId', record.rowid, 'id', id, ${costs},
      'positions', json_array(${positions.map(end => `json_object('lat', ${end}lat, 'lon', ${end}lon)`)}),
      'choice', json(CASE counts WHEN 1 THEN 'true' WHEN 0 THEN 'false' END))) AS json
    FROM ${table} record LEFT JOIN counting_choices choice ON (choice.vin, kind, record_id) = (record.vin, ?, id)
    WHERE record.rowid IN (SELECT value FROM json_each(?) UNION ALL
      SELECT chosen.rowid FROM counting_choices made
      CROSS JOIN ${table} chosen ON (chosen.vin, chosen.id) = (made.vin, made.record_id)
      WHERE made.vin = ? AND made.kind = ?)`,
    [kind, JSON.stringify(rowIds), vin, kind],
  );
}

/** No record that starts in the range lasts longer than this. */
export async function readLongestDuration(reader, vin, { from, to }) {
  const ofEach = KINDS.map(kind => {
    const { table } = TABLES[kind];
    return `(SELECT ifnull(max(ended_at - started_at), 0) FROM ${table} INDEXED BY long_${table}
      WHERE vin = ? AND ended_at - started_at >= ${LONG_RECORD} AND ${STARTS_BETWEEN})`;
  });
  const { longest } = await reader.one(
    `SELECT max(${LONG_RECORD}, ${ofEach}) AS longest`,
    KINDS.flatMap(() => [vin, from, to]),
  );
  return longest;
}

/** The range, widened on each side to hold `count` more drives, and a third as many sessions, where there are any. */
export async function readWidened(reader, vin, range, count) {
  const furthest = (pick, side, order) =>
    KINDS.map(
      kind => `ifnull((SELECT ${pick}(started_at) FROM (SELECT started_at FROM ${TABLES[kind].table}
        WHERE vin = ? AND left_out = ${REASON.none} AND started_at ${side} ?
        ORDER BY started_at ${order} LIMIT ${kind === 'drive' ? count : Math.ceil(count / 3)})), ?)`,
    );
  const { first, last } = await reader.one(
    `SELECT min(${furthest('min', '<', 'DESC')}) AS first, max(${furthest('max', '>=', 'ASC')}) AS last`,
    [range.from, range.to].flatMap(edge =>
      KINDS.flatMap(() => [vin, edge, edge]),
    ),
  );
  return { from: first, to: last + 1 };
}
