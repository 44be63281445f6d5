import { putSessionCosts, readSessionsInBox } from '@/db/chargeSessions';
import { putRates, readRates } from '@/db/placeRates';
import { readSettings } from '@/db/settings';
import { boxAround } from '@/engine/places';
import { rateStart, sessionCost } from '@/engine/sessionCost';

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

const hasMoved = rate => rate.startsAt !== rateStart(rate.firstDay);

async function followTimeZone(reader) {
  const stored = await readPricing(reader);
  const rates = stored.rates.map(rate => ({
    ...rate,
    startsAt: rateStart(rate.firstDay),
  }));
  const commands = [putRates(rates)];
  for (const rate of stored.rates.filter(hasMoved)) {
    commands.push(
      putSessionCosts(await repricedAround(reader, rate, { ...stored, rates })),
    );
  }
  return commands;
}

/**
 * A read that shows costs. A rate's first day begins at another instant when
 * the phone changes time zone, so the stored costs are brought up to date first.
 */
export async function readPriced(db, query) {
  if ((await db.read(readRates)).some(hasMoved)) {
    await db.write(followTimeZone);
  }
  return db.read(query);
}
