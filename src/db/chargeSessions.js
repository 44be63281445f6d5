import {
  COUNTED,
  COUNTED_IN_RANGE,
  COUNTED_IN_SPAN,
  markReplaced,
  PAGE,
  pageParams,
  spansAsJson,
} from './history';
import { asFields, upsertRows } from './statements';

const COLUMNS = {
  id: 'id',
  started_at: 'startedAt',
  ended_at: 'endedAt',
  lat: 'lat',
  lon: 'lon',
  energy_added_kwh: 'energyAddedKwh',
  energy_used_kwh: 'energyUsedKwh',
  start_pct: 'startPct',
  end_pct: 'endPct',
  odometer_mi: 'odometerMi',
  is_supercharger: 'isSupercharger',
  is_fast_charger: 'isFastCharger',
  saved_location: 'savedLocation',
  town: 'town',
  source_cost: 'sourceCost',
  cost_cents: 'costCents',
  cost_origin: 'costOrigin',
};

const OWN_ROWS = 'vin = session.vin AND session_id = session.id';

async function readWhole(reader, condition, params) {
  const rows = await reader.all(
    `SELECT vin, ${asFields(COLUMNS)},
      (SELECT cents FROM cost_overrides WHERE ${OWN_ROWS}) AS overrideCents,
      EXISTS (SELECT 1 FROM cost_reviews WHERE ${OWN_ROWS}) AS needsReview
    FROM charge_sessions session WHERE ${condition}`,
    params,
  );
  return rows.map(row => ({
    ...row,
    isSupercharger: Boolean(row.isSupercharger),
    isFastCharger: Boolean(row.isFastCharger),
    needsReview: Boolean(row.needsReview),
  }));
}

export const putSessions = (vin, pricedSessions) =>
  upsertRows(
    {
      table: 'charge_sessions',
      key: ['vin', 'id'],
      columns: COLUMNS,
      shared: { vin },
    },
    pricedSessions,
  );

export const putSessionCosts = pricedSessions => [
  'UPDATE charge_sessions SET cost_cents = ?, cost_origin = ? WHERE vin = ? AND id = ?',
  pricedSessions.map(({ session, cost }) => [
    cost.cents,
    cost.origin,
    session.vin,
    session.id,
  ]),
];

export const markSessionsCounted = (vin, ids) => [
  `UPDATE charge_sessions SET left_out = 0
  WHERE vin = ? AND left_out <> 0 AND id IN (SELECT value FROM json_each(?))`,
  [[vin, JSON.stringify(ids)]],
];

export const markSessionsReplaced = (vin, ids) =>
  markReplaced('charge_sessions', vin, ids);

export const readSession = async (reader, { vin, id }) =>
  (await readWhole(reader, `${COUNTED} AND id = ?`, [vin, id]))[0] ?? null;

export const readSessions = (reader, vin, { from, to }) =>
  readWhole(reader, COUNTED_IN_RANGE, [vin, from, to]);

export const readSessionPage = (reader, vin, range, page) =>
  readWhole(reader, PAGE, pageParams(vin, range, page));

export const readSessionTimes = (reader, vin, { from, to }) =>
  reader.all(
    `SELECT id, started_at AS startedAt, ended_at AS endedAt, energy_added_kwh AS energyAddedKwh
    FROM charge_sessions WHERE ${COUNTED_IN_RANGE}`,
    [vin, from, to],
  );

export const readAllSessions = reader => readWhole(reader, 'true');

export const readSessionsInBox = (reader, { south, north, west, east }) =>
  readWhole(reader, 'lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?', [
    south,
    north,
    west,
    east,
  ]);

export const readSessionsByOrigin = (reader, origin) =>
  readWhole(reader, 'cost_origin = ?', [origin]);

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
    WHERE vin IN (SELECT vin FROM vehicles WHERE selected) AND left_out = 0 AND lat IS NOT NULL
    GROUP BY CAST(lat * 100 AS INTEGER), CAST(lon * 100 AS INTEGER)
    ORDER BY sessions DESC, lat, lon`,
  );
