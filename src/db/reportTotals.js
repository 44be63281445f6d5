import { COUNTED, COUNTED_IN_RANGE, COUNTS } from './history';

// An inner query runs once for each span. As one object, `{ from: to }`, many
// spans take SQLite a third less time to read than as lists.
const IN_SPAN = `${COUNTED} AND started_at >= CAST(span.key AS INTEGER) AND started_at < span.value`;
const readForEach = (reader, vin, spans, query) =>
  reader.json(
    `SELECT json_group_array(${query}) AS json FROM json_each(?) span`,
    [vin, `{${spans.map(span => `"${span.from}":${span.to}`).join()}}`],
  );

/** Millionths of a mile in each span. */
export const readMilesInSpans = (reader, vin, spans) =>
  readForEach(
    reader,
    vin,
    spans,
    `(SELECT CAST(total(distance_mi) * 1e6 + 0.5 AS INTEGER) FROM drives WHERE ${IN_SPAN})`,
  );

/** For each span: [sessions, cents, the cents among them that are estimated]. */
export const readCostsInSpans = (reader, vin, spans) =>
  readForEach(
    reader,
    vin,
    spans,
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

/** Sessions, cents and energy for each origin of a cost. An estimate prices energy added. */
export const readChargingLines = (reader, vin, { from, to }) =>
  reader.all(
    `SELECT cost_origin AS origin, count(*) AS sessions, sum(cost_cents) AS cents,
      total(iif(cost_origin = 'estimated', max(0, energy_added_kwh), wall_kwh)) AS kwh,
      count(*) FILTER (WHERE cost_cents = 0) AS freeSessions,
      total(wall_kwh) FILTER (WHERE cost_cents = 0) AS freeKwh
    FROM charge_sessions WHERE ${COUNTED_IN_RANGE} GROUP BY cost_origin`,
    [vin, from, to],
  );
