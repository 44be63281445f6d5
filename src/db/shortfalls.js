import { REASON } from '@/config/counting';
import { matching } from './chargeSessions';
import { COUNTED_IN_RANGE } from './history';

const asJson = ranges =>
  JSON.stringify(ranges.map(({ from, to }) => [from, to]));

// What was driven or charged in a hole of what has been read is not known to be unlogged.
const GAPS = `gaps WHERE vin = ? AND NOT EXISTS (SELECT 1 FROM json_each(?) hole
  WHERE hole.value ->> 0 < ended_at AND hole.value ->> 1 > started_at)`;

const BY_THE_APP = [REASON.deleted, REASON.copy, REASON.impossible];
const inRange = column =>
  `${column} >= range.value ->> 0 AND ${column} < range.value ->> 1`;

/**
 * For each range, by kind of record: how many the app has `leftOut`, how many it
 * `skipped`, and the miles or charges that are `unlogged`. `filter` is for sessions.
 */
export function readLacks(reader, vin, ranges, holes, filter) {
  const [condition, params] = matching(filter);
  const ofKind = (kind, records, unlogged) => `'${kind}', json_object(
    'leftOut', (SELECT count(*) FROM ${records} AND vin = ? AND left_out IN (${BY_THE_APP}) AND ${inRange('started_at')}),
    'skipped', (SELECT count(*) FROM skipped_records WHERE vin = ? AND +kind = '${kind}' AND ${inRange('dated_at')}),
    'unlogged', (SELECT ${unlogged} FROM ${GAPS} AND kind = '${kind}'
      AND ended_at > range.value ->> 0 AND started_at < range.value ->> 1))`;
  const ofEachKind = [vin, vin, vin, asJson(holes)];
  return reader.json(
    `SELECT json_group_array(json_object(
      ${ofKind('drive', 'drives WHERE true', 'round(total(amount), 3)')},
      ${ofKind('session', `charge_sessions WHERE ${condition}`, 'count(*)')})) AS json
    FROM json_each(?) range`,
    [...ofEachKind, ...params, ...ofEachKind, asJson(ranges)],
  );
}

/** Up to `size` of the gaps that reach into `range` and follow `after`, newest first. */
export function readGapPage(reader, vin, range, holes, { after, size }) {
  const last = after ?? { endedAt: Number.MAX_SAFE_INTEGER, kind: '' };
  return reader.all(
    `SELECT kind || ended_at AS id, kind, started_at AS startedAt, ended_at AS endedAt, amount
    FROM ${GAPS} AND ended_at > ? AND started_at < ? AND (ended_at, kind) < (?, ?)
    ORDER BY ended_at DESC, kind DESC LIMIT ?`,
    [vin, asJson(holes), range.from, range.to, last.endedAt, last.kind, size],
  );
}

/** The battery's `startPct` at a range's first record, and its `endPct` at the last. Either may be null. */
export function readBatteryEnds(reader, vin, { from, to }) {
  const level = (column, order) => {
    const ofEach = ['drives', 'charge_sessions'].map(
      table => `SELECT * FROM (SELECT started_at, ${column} FROM ${table}
        WHERE ${COUNTED_IN_RANGE} ORDER BY started_at ${order} LIMIT 1)`,
    );
    return `(SELECT ${column} FROM (${ofEach.join(' UNION ALL ')}) ORDER BY started_at ${order})`;
  };
  return reader.one(
    `SELECT ${level('start_pct', 'ASC')} AS startPct, ${level('end_pct', 'DESC')} AS endPct`,
    Array(4).fill([vin, from, to]).flat(),
  );
}

/** The `points` that a range's sessions put into the battery, and their `cents`. */
export const readPointsCharged = (reader, vin, { from, to }) =>
  reader.one(
    `SELECT total(end_pct - start_pct) AS points, total(cost_cents) AS cents
    FROM charge_sessions WHERE ${COUNTED_IN_RANGE} AND end_pct > start_pct`,
    [vin, from, to],
  );
