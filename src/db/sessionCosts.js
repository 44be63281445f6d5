import { groups } from 'd3-array';
import { IS_DRIVER } from './chargeSessions';
import { COUNTS } from './history';

// An edit can reprice every session, so little is moved: whole numbers, in one
// flat list for each field.

const ORIGINS = ['override', 'rate', 'source', 'estimated'];
const SCALE = 1e8;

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
  pinIds: 'pin_id',
  facts: FACTS,
};
const POSITIONS = { lats: scaled('lat'), lons: scaled('lon') };

/** What an edit can reach. Only sessions near a new or removed pin need their positions. */
export const SCOPES = {
  near: ({ first, last }) => ({
    condition: 'spot BETWEEN ? AND ?',
    params: [first, last],
    hasPositions: true,
  }),
  atPin: (pinId, since) => ({
    condition: 'pin_id = ? AND started_at >= ?',
    params: [pinId, since],
  }),
  estimated: { condition: "cost_origin = 'estimated'", params: [] },
  unbilledSupercharging: {
    condition: 'is_supercharger AND source_cost = 0',
    params: [],
  },
};

/* eslint-disable no-bitwise */
function asSessions(lists) {
  const { starts, lengths, added, used, sourceCosts } = lists;
  const { rowIds, cents, pinIds, facts, lats, lons } = lists;
  return rowIds.map((rowId, index) => {
    const fact = facts[index];
    return {
      rowId,
      startedAt: starts[index],
      endedAt: starts[index] + lengths[index],
      lat: lats && lats[index] / SCALE,
      lon: lons && lons[index] / SCALE,
      energyAddedKwh: added[index] / SCALE,
      energyUsedKwh: used[index] === null ? null : used[index] / SCALE,
      sourceCost:
        sourceCosts[index] === null ? null : sourceCosts[index] / SCALE,
      isSupercharger: (fact & 1) > 0,
      isFastCharger: (fact & 2) > 0,
      isDriver: (fact & 4) > 0,
      counts: (fact & 8) > 0,
      costOrigin: ORIGINS[fact >> 4],
      costCents: cents[index],
      overrideCents: fact >> 4 === 0 ? cents[index] : null,
      pinId: pinIds[index],
    };
  });
}
/* eslint-enable no-bitwise */

/** The next `size` sessions in a scope, counted or not, with only what pricing needs. */
export async function readCostInputs(reader, scope, afterRowId, size) {
  const lists = Object.entries({
    ...LISTS,
    ...(scope.hasPositions && POSITIONS),
  });
  const row = await reader.one(
    `SELECT ${lists.map(([name]) => `json_group_array(${name}) AS ${name}`)}
    FROM (SELECT ${lists.map(([name, sql]) => `${sql} AS ${name}`)}
      FROM charge_sessions NOT INDEXED WHERE rowid > ? AND ${scope.condition}
      ORDER BY rowid LIMIT ?)`,
    [afterRowId, ...scope.params, size],
  );
  return asSessions(
    Object.fromEntries(lists.map(([name]) => [name, JSON.parse(row[name])])),
  );
}

const SET_COSTS = `cost_origin = ?, cost_cents = cost.value
  FROM json_each(?) cost WHERE charge_sessions.rowid = CAST(cost.key AS INTEGER)`;

const rowsOf = changes => {
  const byOrigin = {};
  for (let index = 0; index < changes.length; index++) {
    const { session, cost } = changes[index];
    (byOrigin[cost.origin] ??= []).push(`"${session.rowId}":${cost.cents}`);
  }
  return Object.entries(byOrigin).map(([origin, costs]) => [
    origin,
    `{${costs}}`,
  ]);
};

/** `changes` hold a `session` from `readCostInputs`, with its new `cost` and `pinId`. */
export function putCosts(changes) {
  const isMoved = change => change.pinId !== change.session.pinId;
  const moves = groups(changes.filter(isMoved), change => change.pinId);
  return [
    [
      `UPDATE charge_sessions SET ${SET_COSTS}`,
      rowsOf(changes.filter(change => !isMoved(change))),
    ],
    [
      `UPDATE charge_sessions SET pin_id = ?, ${SET_COSTS}`,
      moves.flatMap(([pinId, moved]) =>
        rowsOf(moved).map(row => [pinId, ...row]),
      ),
    ],
  ];
}
