import {
  COUNTED,
  COUNTED_IN_RANGE,
  COUNTED_IN_SPAN,
  markReplaced,
  PAGE,
  pageParams,
  spansAsJson,
} from './history';

// `cost_cents` and `cost_origin` hold what the engine worked out. They are
// rewritten in the same transaction as anything that they depend on.

const OWN_ROWS = 'vin = session.vin AND session_id = session.id';
const COST_INPUTS = Object.entries({
  vin: 'vin',
  id: 'id',
  startedAt: 'started_at',
  lat: 'lat',
  lon: 'lon',
  energyAddedKwh: 'energy_added_kwh',
  energyUsedKwh: 'energy_used_kwh',
  isSupercharger: 'is_supercharger',
  sourceCost: 'source_cost',
  ownerCents: `(SELECT cents FROM cost_overrides WHERE ${OWN_ROWS})`,
  costCents: 'cost_cents',
  costOrigin: 'cost_origin',
});
const AS_COLUMNS = COST_INPUTS.map(([name, sql]) => `${sql} AS ${name}`).join();
const AS_OBJECT = COST_INPUTS.map(([name, sql]) => `'${name}', ${sql}`).join();
const SELECT_WHOLE = `SELECT ${AS_COLUMNS}, ended_at AS endedAt,
  start_pct AS startPct, end_pct AS endPct,
  EXISTS (SELECT 1 FROM cost_reviews WHERE ${OWN_ROWS}) AS flagged
  FROM charge_sessions session`;

export const putSessions = (vin, pricedSessions) => [
  `INSERT OR REPLACE INTO charge_sessions (vin, id, started_at, ended_at, lat, lon,
    energy_added_kwh, energy_used_kwh, start_pct, end_pct, is_supercharger, source_cost,
    cost_cents, cost_origin)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
  pricedSessions.map(({ session, cost }) => [
    vin,
    session.id,
    session.startedAt,
    session.endedAt,
    session.lat,
    session.lon,
    session.energyAddedKwh,
    session.energyUsedKwh,
    session.startPct,
    session.endPct,
    Number(session.isSupercharger),
    session.sourceCost,
    cost.cents,
    cost.origin,
  ]),
];

export const putSessionCosts = pricedSessions => [
  'UPDATE charge_sessions SET cost_cents = ?, cost_origin = ? WHERE vin = ? AND id = ?',
  pricedSessions.map(({ session, cost }) => [
    cost.cents,
    cost.origin,
    session.vin,
    session.id,
  ]),
];

export const markSessionsReplaced = (vin, ids) =>
  markReplaced('charge_sessions', vin, ids);

export const readSession = (reader, { vin, id }) =>
  reader.one(`${SELECT_WHOLE} WHERE ${COUNTED} AND id = ?`, [vin, id]);

export const readSessions = (reader, vin, { from, to }) =>
  reader.all(`${SELECT_WHOLE} WHERE ${COUNTED_IN_RANGE}`, [vin, from, to]);

export const readSessionPage = (reader, vin, range, page) =>
  reader.all(`${SELECT_WHOLE} WHERE ${PAGE}`, pageParams(vin, range, page));

export const readSessionTimes = (reader, vin, { from, to }) =>
  reader.all(
    `SELECT id, started_at AS startedAt, ended_at AS endedAt, energy_added_kwh AS energyAddedKwh
    FROM charge_sessions WHERE ${COUNTED_IN_RANGE}`,
    [vin, from, to],
  );

const readCostInputs = (reader, condition, params) =>
  reader.json(
    `SELECT json_group_array(json_object(${AS_OBJECT})) AS json
    FROM charge_sessions session WHERE replaced = 0 AND ${condition}`,
    params,
  );

export const readSessionsInBox = (reader, { south, north, west, east }) =>
  readCostInputs(reader, 'lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?', [
    south,
    north,
    west,
    east,
  ]);

export const readSessionsByOrigin = (reader, origin) =>
  readCostInputs(reader, 'cost_origin = ?', [origin]);

/** For each span: [sessions, cents, the cents among them that are estimated]. */
export const readCostsInSpans = (reader, vin, spans) =>
  reader.json(
    `SELECT json_group_array(json((
      SELECT json_array(count(*), ifnull(sum(cost_cents), 0),
        ifnull(sum(cost_cents) FILTER (WHERE cost_origin = 'estimated'), 0))
      FROM charge_sessions WHERE ${COUNTED_IN_SPAN}))) AS json
    FROM json_each(?) span`,
    [vin, spansAsJson(spans)],
  );

export const readCostsByOrigin = (reader, vin, { from, to }) =>
  reader.all(
    `SELECT cost_origin AS origin, count(*) AS sessions, sum(cost_cents) AS cents,
      count(*) FILTER (WHERE cost_cents = 0) AS freeSessions
    FROM charge_sessions WHERE ${COUNTED_IN_RANGE} GROUP BY cost_origin`,
    [vin, from, to],
  );

export async function readLastChargeEnd(reader, vin) {
  const latest = await reader.one(
    `SELECT ended_at FROM charge_sessions WHERE ${COUNTED} ORDER BY started_at DESC LIMIT 1`,
    [vin],
  );
  return latest?.ended_at ?? null;
}

/** Where the selected vehicles charge, to about a kilometre, busiest first. */
export const readChargingSpots = reader =>
  reader.all(
    `SELECT avg(lat) AS lat, avg(lon) AS lon, count(*) AS sessions FROM charge_sessions
    WHERE vin IN (SELECT vin FROM vehicles WHERE selected) AND replaced = 0 AND lat IS NOT NULL
    GROUP BY CAST(lat * 100 AS INTEGER), CAST(lon * 100 AS INTEGER)
    ORDER BY sessions DESC, lat, lon`,
  );
