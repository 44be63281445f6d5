import { COUNTED, COUNTED_IN_RANGE, COUNTS } from './history';

// An inner query runs once for each span. As one object, `{ from: to }`, many
// spans take SQLite a third less time to read than as lists.
const IN_SPAN = `${COUNTED} AND started_at >= CAST(span.key AS INTEGER) AND started_at < span.value`;

function readForEach(reader, vin, edges, query) {
  const spans = edges.slice(1).map((to, index) => `"${edges[index]}":${to}`);
  return reader.json(
    `SELECT json_group_array(${query}) AS json FROM json_each(?) span`,
    [vin, `{${spans.join()}}`],
  );
}

/** Millionths of a mile between each two edges. */
export const readMilesInSpans = (reader, vin, edges) =>
  readForEach(
    reader,
    vin,
    edges,
    `(SELECT CAST(total(distance_mi) * 1e6 + 0.5 AS INTEGER) FROM drives WHERE ${IN_SPAN})`,
  );

/** Between each two edges: [sessions, cents, the cents among them that are estimated]. */
export const readCostsInSpans = (reader, vin, edges) =>
  readForEach(
    reader,
    vin,
    edges,
    `json((SELECT json_array(count(*), ifnull(sum(cost_cents), 0),
      ifnull(sum(cost_cents) FILTER (WHERE cost_origin = 'estimated'), 0))
    FROM charge_sessions WHERE ${IN_SPAN}))`,
  );

/** When the oldest drive of any vehicle starts, or null. */
export const readOldestDriveStart = async reader =>
  (
    await reader.one(
      `SELECT min((SELECT min(started_at) FROM drives
        WHERE vin = vehicles.vin AND ${COUNTS})) AS oldest FROM vehicles`,
    )
  ).oldest;

/**
 * Sessions, cents and energy for each origin of a cost, where 'free' is what
 * Tessie billed $0. An estimate prices energy added, not wall energy.
 */
export const readChargingLines = (reader, vin, { from, to }) =>
  reader.all(
    `SELECT origin, count(*) AS sessions, sum(cost_cents) AS cents, total(kwh) AS kwh FROM (
      SELECT iif(cost_cents = 0 AND cost_origin = 'source', 'free', cost_origin) AS origin, cost_cents,
        iif(cost_origin = 'estimated', max(0, energy_added_kwh), wall_kwh) AS kwh
      FROM charge_sessions WHERE ${COUNTED_IN_RANGE})
    GROUP BY origin`,
    [vin, from, to],
  );
