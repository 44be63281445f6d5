import { spansAsJson } from './history';

// What was driven or charged in a hole of what has been read is not known to be unlogged.
const OUTSIDE_HOLES = `AND NOT EXISTS (SELECT 1 FROM json_each(?)
  WHERE value ->> 0 < ended_at AND value ->> 1 > started_at)`;

const gapsReachingInto = (vin, { from, to }, holes) => ({
  source: `gaps WHERE vin = ? AND ended_at > ? AND started_at < ? ${holes.length > 0 ? OUTSIDE_HOLES : ''}`,
  params: [vin, from, to, ...(holes.length > 0 ? [spansAsJson(holes)] : [])],
});

const countLeftOut = table =>
  `(SELECT count(*) FROM ${table} WHERE vin = ? AND left_out > 0 AND started_at >= ? AND started_at < ?)`;

/** One statement, since every report runs it. */
export function readShortfallTotals(reader, vin, range, holes) {
  const { source, params } = gapsReachingInto(vin, range, holes);
  const inRange = [vin, range.from, range.to];
  return reader.one(
    `SELECT (SELECT count(*) FROM skipped_records WHERE vin = ? AND dated_at >= ? AND dated_at < ?) AS skipped,
      ${countLeftOut('drives')} + ${countLeftOut('charge_sessions')} AS leftOut,
      round(total(amount) FILTER (WHERE kind = 'drive'), 3) AS unloggedMiles,
      count(*) FILTER (WHERE kind = 'session') AS unloggedCharges
    FROM ${source}`,
    [...inRange, ...inRange, ...inRange, ...params],
  );
}

/** Up to `size` of the gaps that reach into `range` and follow `after`, newest first. */
export function readGapPage(reader, vin, range, holes, { after, size }) {
  const { source, params } = gapsReachingInto(vin, range, holes);
  const last = after ?? { endedAt: Number.MAX_SAFE_INTEGER, kind: '' };
  return reader.all(
    `SELECT kind || ended_at AS id, kind, started_at AS startedAt, ended_at AS endedAt, amount
    FROM ${source} AND (ended_at, kind) < (?, ?) ORDER BY ended_at DESC, kind DESC LIMIT ?`,
    [...params, last.endedAt, last.kind, size],
  );
}
