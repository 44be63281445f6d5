import { centsForEnergy, toCents } from '../money';
import { createEstimator } from './estimates';
import { tariffsOf } from './tariffs';

export const hasMonthlyAmount = pin =>
  pin.rates.some(rate => rate.usdPerMonth !== 0);

/** All that a cost depends on besides the session, made ready once for many. */
export const preparePricing = (pins, settings, averages) => ({
  pins: pins.map(pin => ({
    ...pin,
    tariffs: tariffsOf(pin),
    hasMonthlyAmount: hasMonthlyAmount(pin),
  })),
  assumptionFor: createEstimator(settings, averages),
});

// A cold battery on a slow outlet can lose more than it gains, but not this much more.
const MOST_KWH_LOST = 50;

/** The energy from the wall, or null where Tessie's figure is no reading. */
export const wallReadingOf = ({ energyAddedKwh, energyUsedKwh }) =>
  energyUsedKwh > 2 * energyAddedKwh + MOST_KWH_LOST ? null : energyUsedKwh;

/** What a meter would show: wall energy where Tessie knows it. */
export const wallKwhOf = session =>
  Math.max(session.energyAddedKwh, wallReadingOf(session) ?? 0, 0);

function tariffFor(session, pin) {
  // Where the account only drives the car, Tessie's figure is no bill but a guess.
  if (
    pin === null ||
    (session.isSupercharger && session.sourceCost > 0 && !session.isDriver)
  ) {
    return null;
  }
  for (let index = 0; index < pin.tariffs.length; index++) {
    if (pin.tariffs[index].startsAt <= session.startedAt) {
      return pin.tariffs[index];
    }
  }
  return null;
}

// Tessie has no way to say "not priced" but 0. Only a Supercharger's 0 is a
// bill, and Tesla's bills reach only the car's owner.
const hasSourceCost = ({ sourceCost, isSupercharger, isDriver }) =>
  sourceCost === 0 ? isSupercharger && !isDriver : sourceCost !== null;

const metered = (origin, kwh, shares, assumption) => ({
  origin,
  cents: centsForEnergy(kwh, shares),
  kwh,
  shares,
  assumption,
  assumedPrice: assumption ? assumption.usdPerKwh : null,
});

const billed = (origin, cents) => ({ origin, cents, assumedPrice: null });

/** The first cost that applies, less any monthly amount. `pin` is the session's among `pricing.pins`, or null. */
export function sessionCost(session, pin, pricing) {
  if (session.overrideCents !== null) {
    return billed('override', session.overrideCents);
  }
  const tariff = tariffFor(session, pin);
  if (tariff) {
    return metered('rate', wallKwhOf(session), tariff.sharesOf(session));
  }
  if (hasSourceCost(session)) {
    return billed('source', toCents(session.sourceCost));
  }
  const assumption = pricing.assumptionFor(session);
  return metered(
    'estimated',
    Math.max(session.energyAddedKwh, 0),
    assumption.shares,
    assumption,
  );
}
