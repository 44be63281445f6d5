import { startOfDay } from '../calendar';
import { centsForEnergy, toCents } from '../money';
import { hasPosition, isSamePlace } from './places';

/** When a place rate takes effect, in the phone's present time zone. */
export const rateStart = firstDay =>
  firstDay === null ? 0 : startOfDay(firstDay);

export const ratesAt = (session, rates) =>
  hasPosition(session) ? rates.filter(rate => isSamePlace(rate, session)) : [];

const takesOver = (rate, other) =>
  rate.startsAt === other.startsAt
    ? rate.id > other.id
    : rate.startsAt > other.startsAt;

function rateFor(session, rates) {
  const billedBySupercharger = session.isSupercharger && session.sourceCost > 0;
  if (billedBySupercharger) {
    return null;
  }
  let current = null;
  for (const rate of ratesAt(session, rates)) {
    if (
      rate.startsAt <= session.startedAt &&
      (!current || takesOver(rate, current))
    ) {
      current = rate;
    }
  }
  return current;
}

const metered = (origin, kwh, usdPerKwh) => ({
  origin,
  cents: centsForEnergy(kwh, usdPerKwh),
  kwh,
  usdPerKwh,
});

/** The first cost that applies. Zero is a value; only null is a blank. */
export function sessionCost(session, { rates, defaultKwhPrice }) {
  if (session.overrideCents !== null) {
    return { origin: 'override', cents: session.overrideCents };
  }
  const addedKwh = Math.max(session.energyAddedKwh, 0);
  const rate = rateFor(session, rates);
  if (rate) {
    return metered(
      'rate',
      Math.max(addedKwh, session.energyUsedKwh ?? 0),
      rate.usdPerKwh,
    );
  }
  // Tessie has no way to say "not priced" but 0. Only a Supercharger's 0 is a bill.
  if (
    session.sourceCost ||
    (session.sourceCost === 0 && session.isSupercharger)
  ) {
    return { origin: 'source', cents: toCents(session.sourceCost) };
  }
  return metered('estimated', addedKwh, defaultKwhPrice);
}

/** The rate to save at a session's place. One there with the same first day is changed. */
export function rateToSave(session, rates, { usdPerKwh, firstDay }) {
  const existing = ratesAt(session, rates).findLast(
    rate => rate.firstDay === firstDay,
  );
  const { id, lat, lon } = existing ?? {
    id: Math.max(0, ...rates.map(rate => rate.id)) + 1,
    lat: session.lat,
    lon: session.lon,
  };
  return { id, lat, lon, usdPerKwh, firstDay, startsAt: rateStart(firstDay) };
}
