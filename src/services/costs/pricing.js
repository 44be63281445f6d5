// The one owner of what is stored beside a session: its cost, its place and its state.
// Whoever changes an input lists one of these plans, or one from repricing.js, after it.
import { extent, group } from 'd3-array';
import { CHARGER } from '@/config/constants';
import {
  putSessions,
  readIsDriver,
  readSessionsAfter,
  readSessionsById,
} from '@/db/chargeSessions';
import { readOverrideCents } from '@/db/costOverrides';
import { dropPin, putPin, readEmptyPins } from '@/db/places';
import { SCOPES } from '@/db/sessionCosts';
import { sessionCost, wallKwhOf } from '@/engine/cost/sessionCost';
import { learnLabels, pinFor } from '@/engine/places/pins';
import { chargerOf, spotOf, spotsAround } from '@/engine/places/spots';
import { createStateFinder } from '@/engine/states';
import { readPricing, reprice, repriceMonths } from './repricing';

// Few enough that no step holds the thread for long.
const WHOLE_SESSIONS_AT_ONCE = 400;

/** Stores pins that now reach further, and moves and prices the sessions that they draw in. */
const planPins = ({ changed, dropped = [] }) => [
  ...dropped.flatMap(pin => dropPin(pin.pinId)),
  ...changed.flatMap(putPin),
  ...changed.map(pin => reprice(SCOPES.near(spotsAround(pin), pin.pinId))),
];

// A file of the first format learns only at its next sync which sessions were fast.
const followFastSessions = (pins, sessions) => async reader => {
  const fast = sessions.filter(
    session => chargerOf(session) === CHARGER.fast && session.pinId === null,
  );
  const turned = pins
    .filter(pin => pin.kind === CHARGER.slow)
    .map(pin => ({ ...pin, kind: CHARGER.fast }))
    .filter(pin => fast.some(session => pinFor(session, [pin])));
  const empty =
    turned.length > 0
      ? await readEmptyPins(
          reader,
          turned.map(pin => pin.pinId),
        )
      : [];
  return planPins({ changed: turned.filter(pin => empty.includes(pin.pinId)) });
};

/** Until `repriceMonths` has run, a session keeps the share of a monthly amount that it had. */
async function keepShares(reader, vin, sessions) {
  const stored =
    sessions.length > 0
      ? await readSessionsById(
          reader,
          vin,
          sessions.map(session => session.id),
        )
      : [];
  const centsById = new Map(
    stored.map(session => [session.id, session.costCents]),
  );
  sessions.forEach(session =>
    Object.assign(session, {
      costCents: centsById.get(session.id) ?? session.costCents,
    }),
  );
}

/** A recount must follow, which also shares out monthly amounts. */
export const storeSessions = (vin, sessions) => async reader => {
  if (sessions.length === 0) {
    return [];
  }
  const states = sessions.map(createStateFinder());
  const [pricing, overrides, isDriver] = await Promise.all([
    readPricing(reader, { states: [...new Set(states)] }),
    readOverrideCents(reader, vin),
    readIsDriver(reader, vin),
  ]);
  const sharing = [];
  const priced = sessions.map((session, index) => {
    const overrideCents = overrides.get(session.id) ?? null;
    const stored = {
      ...session,
      isDriver,
      overrideCents,
      state: states[index],
    };
    const pin = pinFor(stored, pricing.pins);
    const cost = sessionCost(stored, pin, pricing);
    stored.spot = spotOf(stored, chargerOf(stored));
    stored.pinId = pin && pin.pinId;
    stored.wallKwh = wallKwhOf(stored);
    stored.costCents = cost.cents;
    stored.costOrigin = cost.origin;
    stored.assumedPrice = cost.assumedPrice;
    if (cost.origin === 'rate' && pin.hasMonthlyAmount) {
      sharing.push(stored);
    }
    return stored;
  });
  await keepShares(reader, vin, sharing);
  return [
    putSessions(vin, priced),
    ...planPins(learnLabels(pricing.pins, priced)),
    followFastSessions(pricing.pins, priced),
  ];
};

export const repriceSessions = (vin, ids) => async reader => {
  const sessions = await readSessionsById(reader, vin, ids);
  return [
    storeSessions(vin, sessions),
    repriceMonths(...extent(sessions, session => session.startedAt)),
  ];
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

export const repriceDriverBills = reprice(SCOPES.supercharging);
