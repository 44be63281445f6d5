import { COUNTED, COUNTED_IN_RANGE, PAGE, pageParams } from './history';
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
  state: 'state',
  spot: 'spot',
  pin_id: 'pinId',
  wall_kwh: 'wallKwh',
  cost_cents: 'costCents',
  cost_origin: 'costOrigin',
  assumed_price: 'assumedPrice',
};

const OWN_ROWS = 'vin = session.vin AND session_id = session.id';
export const IS_ESTIMATED = 'assumed_price IS NOT NULL';
export const IS_DRIVER = '(vin IN (SELECT vin FROM vehicles WHERE is_driver))';

async function readWhole(reader, condition, params) {
  const rows = await reader.all(
    `SELECT rowid AS rowId, vin, ${asFields(COLUMNS)}, ${IS_DRIVER} AS isDriver,
      (SELECT cents FROM cost_overrides WHERE ${OWN_ROWS}) AS overrideCents,
      EXISTS (SELECT 1 FROM cost_reviews WHERE ${OWN_ROWS}) AS needsReview
    FROM charge_sessions session WHERE ${condition}`,
    params,
  );
  return rows.map(row => ({
    ...row,
    isSupercharger: Boolean(row.isSupercharger),
    isFastCharger: Boolean(row.isFastCharger),
    isDriver: Boolean(row.isDriver),
    needsReview: Boolean(row.needsReview),
  }));
}

/** A filter keeps the sessions at a `place`, those that are `estimated`, or all. */
export function matching({ place, estimated } = {}) {
  if (place) {
    // The plus signs keep SQLite on the index that orders sessions by time.
    return [
      '+spot IN (SELECT value FROM json_each(?)) AND +pin_id IS ?',
      [JSON.stringify(place.spots), place.pinId],
    ];
  }
  return [estimated ? IS_ESTIMATED : 'true', []];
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

export const readIsDriver = async (reader, vin) =>
  Boolean(
    await reader.one('SELECT 1 FROM vehicles WHERE vin = ? AND is_driver', [
      vin,
    ]),
  );

export const readSession = async (reader, { vin, id }) =>
  (await readWhole(reader, `${COUNTED} AND id = ?`, [vin, id]))[0] ?? null;

/** Counted or not. */
export const readSessionsById = (reader, vin, ids) =>
  readWhole(reader, 'vin = ? AND id IN (SELECT value FROM json_each(?))', [
    vin,
    JSON.stringify(ids),
  ]);

export function readSessions(reader, vin, { from, to }, filter) {
  const [condition, params] = matching(filter);
  return readWhole(reader, `${condition} AND ${COUNTED_IN_RANGE}`, [
    ...params,
    vin,
    from,
    to,
  ]);
}

export function readSessionPage(reader, vin, range, page, filter) {
  const [condition, params] = matching(filter);
  return readWhole(reader, `${condition} AND ${PAGE}`, [
    ...params,
    ...pageParams(vin, range, page),
  ]);
}

/** The next `size` stored sessions of any vehicle, counted or not. */
export const readSessionsAfter = (reader, rowId, size) =>
  readWhole(reader, 'rowid > ? ORDER BY rowid LIMIT ?', [rowId, size]);

export async function readLastChargeEnd(reader, vin) {
  const latest = await reader.one(
    `SELECT ended_at FROM charge_sessions WHERE ${COUNTED} ORDER BY started_at DESC LIMIT 1`,
    [vin],
  );
  return latest?.ended_at ?? null;
}
