import {
  putSessionCosts,
  putSessions,
  readAllSessions,
  readSessionsInBox,
} from '@/db/chargeSessions';
import { readOverrideCents } from '@/db/costOverrides';
import { readRates } from '@/db/placeRates';
import { readSettings } from '@/db/settings';
import { boxAround } from '@/engine/cost/places';
import { sessionCost } from '@/engine/cost/sessionCost';

/** Everything besides a session itself that its cost depends on. */
export const readPricing = async reader => ({
  rates: await readRates(reader),
  defaultKwhPrice: (await readSettings(reader)).defaultKwhPrice,
});

/** The sessions whose stored cost is not what `pricing` gives, with the new cost. */
export function repriced(sessions, pricing) {
  const changes = [];
  for (const session of sessions) {
    const cost = sessionCost(session, pricing);
    if (
      cost.cents !== session.costCents ||
      cost.origin !== session.costOrigin
    ) {
      changes.push({ session, cost });
    }
  }
  return changes;
}

export const repricedAround = async (reader, place, pricing) =>
  repriced(await readSessionsInBox(reader, boxAround(place)), pricing);

/** A plan that stores sessions together with their costs. */
export const storeSessions = (vin, sessions) => async reader => {
  const pricing = await readPricing(reader);
  const overrides = await readOverrideCents(reader, vin);
  const priced = sessions.map(session => {
    const overrideCents = overrides.get(session.id) ?? null;
    const { cents, origin } = sessionCost(
      { ...session, overrideCents },
      pricing,
    );
    return { ...session, costCents: cents, costOrigin: origin };
  });
  return [putSessions(vin, priced)];
};

export const repriceAll = async reader => [
  putSessionCosts(
    repriced(await readAllSessions(reader), await readPricing(reader)),
  ),
];

export const repriceDriverBills = repriceAll;
