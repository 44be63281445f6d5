// The one owner of what is stored beside a session: its cost, and its place.
// Whoever changes an input lists one of these plans after it, in the same write.

import { group } from 'd3-array';
import {
  putSessions,
  readIsDriver,
  readSessionsAfter,
  readSessionsById,
} from '@/db/chargeSessions';
import { readOverrideCents } from '@/db/costOverrides';
import { readPins } from '@/db/places';
import { createCostChanges, SCOPES, visitCostInputs } from '@/db/sessionCosts';
import { readSettings } from '@/db/settings';
import { nearestPin, spotOf } from '@/engine/cost/places';
import {
  preparePricing,
  sessionCost,
  wallKwhOf,
} from '@/engine/cost/sessionCost';

// Few enough that no step holds the thread for long.
const WHOLE_SESSIONS_AT_ONCE = 400;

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
    stored.assumedPrice = cost.assumedPrice;
    return stored;
  });
  return [putSessions(vin, priced)];
};

export const repriceSessions = (vin, ids) => async reader => [
  storeSessions(vin, await readSessionsById(reader, vin, ids)),
];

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

/** A visitor that passes on each session whose cost or pin `pricing` would change. */
function whenChanged(scope, pricing, onChange) {
  const pinsById = new Map(pricing.pins.map(pin => [pin.pinId, pin]));
  return session => {
    const pin = scope.hasPositions
      ? nearestPin(session, pricing.pins)
      : (pinsById.get(session.pinId) ?? null);
    const pinId = pin && pin.pinId;
    const cost = sessionCost(session, pin, pricing);
    const isRepriced =
      cost.cents !== session.costCents || cost.origin !== session.costOrigin;
    if (
      isRepriced ||
      pinId !== session.pinId ||
      cost.assumedPrice !== session.assumedPrice
    ) {
      onChange(session, cost, pinId, isRepriced);
    }
  };
}

export const reprice = scope => async reader => {
  const pricing = await readPricing(reader);
  const repriceAfter = rowId => async () => {
    const { add, commands } = createCostChanges();
    const next = await visitCostInputs(
      reader,
      scope,
      rowId,
      whenChanged(scope, pricing, add),
    );
    return [...commands(), ...(next === null ? [] : [repriceAfter(next)])];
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
  const tally = whenChanged(
    scope,
    pricing,
    (session, cost, _pinId, isRepriced) => {
      if (isRepriced && session.counts) {
        effect.sessions++;
        effect.beforeCents += session.costCents;
        effect.afterCents += cost.cents;
        if (session.costOrigin === 'source') {
          effect.sourceSessions++;
          effect.sourceCents += session.costCents;
        }
      }
    },
  );
  for (let rowId = 0; rowId !== null;) {
    rowId = await visitCostInputs(reader, scope, rowId, tally);
  }
  return effect;
}
