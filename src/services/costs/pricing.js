// The one owner of what is stored beside a session: its cost, and its place.
// Whoever changes an input lists one of these plans after it, in the same write.

import { group } from 'd3-array';
import {
  putSessions,
  readIsDriver,
  readSessionsAfter,
} from '@/db/chargeSessions';
import { readOverrideCents } from '@/db/costOverrides';
import { readPins } from '@/db/places';
import { putCosts, readCostInputs, SCOPES } from '@/db/sessionCosts';
import { readSettings } from '@/db/settings';
import { nearestPin, spotOf } from '@/engine/cost/places';
import {
  preparePricing,
  sessionCost,
  wallKwhOf,
} from '@/engine/cost/sessionCost';

// Few enough that no step holds the thread for long.
const WHOLE_SESSIONS_AT_ONCE = 400;
const COST_INPUTS_AT_ONCE = 1500;

/** With `pins`, the pricing that those would give in place of the stored ones. */
export const readPricing = async (reader, pins) =>
  preparePricing(pins ?? (await readPins(reader)), await readSettings(reader));

/** A session's cost with its working, from its position and not from what is stored. */
export const costOf = (session, pricing) =>
  sessionCost(session, nearestPin(session, pricing.pins), pricing);

export const storeSessions = (vin, sessions) => async reader => {
  if (sessions.length === 0) {
    return [];
  }
  const pricing = await readPricing(reader);
  const overrides = await readOverrideCents(reader, vin);
  const isDriver = await readIsDriver(reader, vin);
  const priced = sessions.map(session => {
    const overrideCents = overrides.get(session.id) ?? null;
    const stored = { ...session, isDriver, overrideCents };
    const pin = nearestPin(stored, pricing.pins);
    const cost = sessionCost(stored, pin, pricing);
    stored.spot = spotOf(stored);
    stored.pinId = pin && pin.pinId;
    stored.wallKwh = wallKwhOf(stored);
    stored.costCents = cost.cents;
    stored.costOrigin = cost.origin;
    return stored;
  });
  return [putSessions(vin, priced)];
};

const storeAgainAfter = rowId => async reader => {
  const sessions = await readSessionsAfter(
    reader,
    rowId,
    WHOLE_SESSIONS_AT_ONCE,
  );
  return sessions.length === 0
    ? []
    : [
        ...Array.from(
          group(sessions, session => session.vin),
          ([vin, ofVehicle]) => storeSessions(vin, ofVehicle),
        ),
        storeAgainAfter(sessions.at(-1).rowId),
      ];
};

export const repriceAll = storeAgainAfter(0);

/** One run of a scope's sessions: those that `pricing` changes, and where the next run starts. */
async function readChanges(reader, scope, pricing, afterRowId) {
  const sessions = await readCostInputs(
    reader,
    scope,
    afterRowId,
    COST_INPUTS_AT_ONCE,
  );
  const pinsById = new Map(pricing.pins.map(pin => [pin.pinId, pin]));
  const changes = [];
  for (let index = 0; index < sessions.length; index++) {
    const session = sessions[index];
    const pin = scope.hasPositions
      ? nearestPin(session, pricing.pins)
      : (pinsById.get(session.pinId) ?? null);
    const pinId = pin && pin.pinId;
    const cost = sessionCost(session, pin, pricing);
    if (
      cost.cents !== session.costCents ||
      cost.origin !== session.costOrigin ||
      pinId !== session.pinId
    ) {
      changes.push({ session, cost, pinId });
    }
  }
  const hasMore = sessions.length === COST_INPUTS_AT_ONCE;
  return { changes, next: hasMore ? sessions.at(-1).rowId : null };
}

export const reprice = scope => async reader => {
  const pricing = await readPricing(reader);
  const repriceAfter = rowId => async () => {
    const { changes, next } = await readChanges(reader, scope, pricing, rowId);
    return [
      ...putCosts(changes),
      ...(next === null ? [] : [repriceAfter(next)]),
    ];
  };
  return [repriceAfter(0)];
};

export const repriceDriverBills = reprice(SCOPES.unbilledSupercharging);

/** What `reprice` would do to the totals under another pricing. `source…` were Tessie's own figures. */
export async function readEffect(reader, scope, pricing) {
  const effect = {
    sessions: 0,
    beforeCents: 0,
    afterCents: 0,
    sourceSessions: 0,
    sourceCents: 0,
  };
  for (let rowId = 0; rowId !== null;) {
    const { changes, next } = await readChanges(reader, scope, pricing, rowId);
    for (let index = 0; index < changes.length; index++) {
      const { session, cost } = changes[index];
      const { costCents, costOrigin } = session;
      if (
        session.counts &&
        (cost.cents !== costCents || cost.origin !== costOrigin)
      ) {
        effect.sessions++;
        effect.beforeCents += costCents;
        effect.afterCents += cost.cents;
        if (costOrigin === 'source') {
          effect.sourceSessions++;
          effect.sourceCents += costCents;
        }
      }
    }
    rowId = next;
  }
  return effect;
}
