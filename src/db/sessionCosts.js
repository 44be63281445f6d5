import { IS_DRIVER, IS_ESTIMATED } from './chargeSessions';
import { COUNTS } from './history';

// An edit can reprice every session, so little is moved: whole numbers, in one
// flat list for each field.

const ORIGINS = ['override', 'rate', 'source', 'estimated'];
const SCALE = 1e8;
// Few enough that no step holds the thread for long.
export const RUN_LENGTH = 1500;

const scaled = column => `CAST(round(${column} * ${SCALE}) AS INTEGER)`;
const ORIGIN_CODES = ORIGINS.map((name, code) => `WHEN '${name}' THEN ${code}`);

const FACTS = `is_supercharger + 2 * is_fast_charger + 4 * (is_supercharger AND ${IS_DRIVER})
  + 8 * (${COUNTS})
  + 16 * CASE cost_origin ${ORIGIN_CODES.join(' ')} END`;

const LISTS = {
  rowIds: 'rowid',
  starts: 'started_at',
  lengths: 'ended_at - started_at',
  added: scaled('energy_added_kwh'),
  used: scaled('energy_used_kwh'),
  sourceCosts: scaled('source_cost'),
  cents: 'cost_cents',
  assumed: scaled('assumed_price'),
  pinIds: 'pin_id',
  facts: FACTS,
  states: 'state',
  vins: 'vin',
};
const WHEREABOUTS = {
  lats: scaled('lat'),
  lons: scaled('lon'),
  labels: 'saved_location',
};

/**
 * What an edit can reach. Each holds whole months of any pin with a monthly amount.
 * Only where a pin comes, goes or grows can sessions change their place.
 */
export const SCOPES = {
  near: ({ first, last }, unchangedPinId = 0) => ({
    condition: `(spot BETWEEN ? AND ? AND pin_id IS NOT ?
      OR pin_id IN (SELECT pin_id FROM rates WHERE monthly_usd <> 0))`,
    params: [first, last, unchangedPinId],
    movesPlaces: true,
  }),
  atPin: (pinId, since) => ({
    condition: 'pin_id = ? AND started_at >= ?',
    params: [pinId, since],
  }),
  // Found by the index, since every sync asks.
  monthsAtPin: (pinId, { from, to }) => ({
    condition: `rowid IN (SELECT rowid FROM charge_sessions WHERE vin IN (SELECT vin FROM vehicles)
      AND ${COUNTS} AND started_at >= ? AND started_at < ? AND pin_id = ?)`,
    params: [from, to, pinId],
  }),
  estimated: { condition: IS_ESTIMATED, params: [] },
  supercharging: { condition: 'is_supercharger', params: [] },
};

/* eslint-disable no-bitwise */
function visitEach(lists, visit) {
  const { starts, lengths, added, used, sourceCosts } = lists;
  const { rowIds, cents, assumed, pinIds, facts } = lists;
  const { states, vins, lats, lons, labels } = lists;
  const session = {};
  for (let index = 0; index < rowIds.length; index++) {
    const fact = facts[index];
    session.rowId = rowIds[index];
    session.vin = vins[index];
    session.state = states[index];
    session.savedLocation = labels && labels[index];
    session.startedAt = starts[index];
    session.endedAt = starts[index] + lengths[index];
    session.lat = lats && lats[index] / SCALE;
    session.lon = lons && lons[index] / SCALE;
    session.energyAddedKwh = added[index] / SCALE;
    session.energyUsedKwh = used[index] && used[index] / SCALE;
    session.sourceCost = sourceCosts[index] && sourceCosts[index] / SCALE;
    session.isSupercharger = (fact & 1) > 0;
    session.isFastCharger = (fact & 2) > 0;
    session.isDriver = (fact & 4) > 0;
    session.counts = (fact & 8) > 0;
    session.costOrigin = ORIGINS[fact >> 4];
    session.costCents = cents[index];
    session.assumedPrice = assumed[index] && assumed[index] / SCALE;
    session.overrideCents = fact >> 4 === 0 ? cents[index] : null;
    session.pinId = pinIds[index];
    visit(session);
  }
}
/* eslint-enable no-bitwise */

/**
 * Hands `visit` the next run of a scope's sessions, counted or not, with only
 * what pricing needs, in one object that it must not keep. Resolves to the row
 * after which the next run starts, or null.
 */
export async function visitCostInputs(reader, scope, afterRowId, visit) {
  const fields = Object.entries({
    ...LISTS,
    ...(scope.movesPlaces && WHEREABOUTS),
  });
  const row = await reader.one(
    `SELECT ${fields.map(([name]) => `json_group_array(${name}) AS ${name}`)}
    FROM (SELECT ${fields.map(([name, sql]) => `${sql} AS ${name}`)}
      FROM charge_sessions NOT INDEXED WHERE rowid > ? AND ${scope.condition}
      ORDER BY rowid LIMIT ${RUN_LENGTH})`,
    [afterRowId, ...scope.params],
  );
  const lists = Object.fromEntries(
    fields.map(([name]) => [name, JSON.parse(row[name])]),
  );
  visitEach(lists, visit);
  return lists.rowIds[RUN_LENGTH - 1] ?? null;
}

// Setting `pin_id` rewrites an index even when it stays the same.
const updateCosts = (pinId, { origin, assumedPrice, costs }) => [
  `UPDATE charge_sessions SET cost_origin = ?, assumed_price = ?, cost_cents = cost.value
    ${pinId === 'kept' ? '' : ', pin_id = ?'}
    FROM json_each(?) cost WHERE charge_sessions.rowid = CAST(cost.key AS INTEGER)`,
  [
    [
      origin,
      assumedPrice,
      ...(pinId === 'kept' ? [] : [JSON.parse(pinId)]),
      `{${costs}}`,
    ],
  ],
];

/** Gathers new costs for sessions from `visitCostInputs` into a few statements. */
export function createCostChanges() {
  const byPin = {};
  return {
    add(session, { origin, cents, assumedPrice }, pinId) {
      const byOrigin = (byPin[pinId === session.pinId ? 'kept' : pinId] ??= {});
      (byOrigin[assumedPrice ?? origin] ??= {
        origin,
        assumedPrice,
        costs: [],
      }).costs.push(`"${session.rowId}":${cents}`);
    },
    commands: () =>
      Object.entries(byPin).flatMap(([pinId, byOrigin]) =>
        Object.values(byOrigin).map(alike => updateCosts(pinId, alike)),
      ),
  };
}
