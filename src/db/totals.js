import { IS_ESTIMATED, matching } from './chargeSessions';
import { COUNTED, COUNTED_IN_RANGE } from './history';
import { millionths } from './statements';

const SUMS = `count(*), ${millionths('total(wall_kwh)')}, ifnull(sum(cost_cents), 0),
  ifnull(sum(cost_cents) FILTER (WHERE ${IS_ESTIMATED}), 0),
  ${millionths('min(assumed_price)')}, ${millionths('max(assumed_price)')}`;

const asSums = fields => ({
  sessions: fields[0],
  kwh: fields[1] / 1e6,
  cents: fields[2],
  estimatedCents: fields[3],
  lowestAssumed: fields[4] && fields[4] / 1e6,
  highestAssumed: fields[5] && fields[5] / 1e6,
});

// An inner query runs once for each span. As one object, `{ from: to }`, many
// spans take SQLite a third less time to read than as lists.
const IN_SPAN = `${COUNTED} AND started_at >= CAST(span.key AS INTEGER) AND started_at < span.value`;

function readForEach(reader, edges, query, params) {
  const spans = edges.slice(1).map((to, index) => `"${edges[index]}":${to}`);
  return reader.json(
    `SELECT json_group_array(${query}) AS json FROM json_each(?) span`,
    [...params, `{${spans.join()}}`],
  );
}

/** Millionths of a mile between each two edges. */
export const readMilesInSpans = (reader, vin, edges) =>
  readForEach(
    reader,
    edges,
    `(SELECT ${millionths('total(distance_mi)')} FROM drives WHERE ${IN_SPAN})`,
    [vin],
  );

/** The Sums, between each two edges, of the sessions that pass the filter. */
export async function readSumsInSpans(reader, vin, edges, filter) {
  const [condition, params] = matching(filter);
  const query = `json((SELECT json_array(${SUMS}) FROM charge_sessions WHERE ${condition} AND ${IN_SPAN}))`;
  return (await readForEach(reader, edges, query, [...params, vin])).map(
    asSums,
  );
}

/** The Sums of each `spot` and `pinId`. */
export async function readSumsBySpot(reader, vin, { from, to }) {
  const rows = await reader.json(
    `SELECT json_group_array(json(row)) AS json FROM (
      SELECT json_array(${SUMS}, spot, pin_id) AS row
      FROM charge_sessions WHERE ${COUNTED_IN_RANGE} GROUP BY spot, pin_id)`,
    [vin, from, to],
  );
  return rows.map(fields =>
    Object.assign(asSums(fields), {
      spot: fields[6],
      pinId: fields[7],
    }),
  );
}

/**
 * Sessions, cents and energy for each origin of a cost and each assumed price,
 * where 'free' is what Tessie billed $0. An estimate prices energy added.
 */
export const readChargingLines = (reader, vin, { from, to }) =>
  reader.all(
    `SELECT iif(cost_cents = 0 AND cost_origin = 'source', 'free', cost_origin) AS origin,
      assumed_price AS assumedPrice, count(*) AS sessions, sum(cost_cents) AS cents,
      total(iif(${IS_ESTIMATED}, max(0, energy_added_kwh), wall_kwh)) AS kwh
    FROM charge_sessions WHERE ${COUNTED_IN_RANGE} GROUP BY 1, 2`,
    [vin, from, to],
  );
