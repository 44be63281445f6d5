// Pricing stored sessions again after an edit, or only saying what that would change.
import { WHOLE_US } from '@/config/states';
import { readElectricityPrices } from '@/db/electricityPrices';
import { readPins } from '@/db/places';
import {
  createCostChanges,
  RUN_LENGTH,
  SCOPES,
  visitCostInputs,
} from '@/db/sessionCosts';
import { readSettings } from '@/db/settings';
import { createMonthlyShares } from '@/engine/cost/monthlyAmounts';
import {
  hasMonthlyAmount,
  preparePricing,
  sessionCost,
} from '@/engine/cost/sessionCost';
import { monthAt } from '@/engine/cost/tariffs';
import { pinFor } from '@/engine/places/pins';

/** `pins` stand in for the stored ones. With `states`, it can price only sessions in those. */
export const readPricing = async (reader, { pins, states } = {}) =>
  preparePricing(
    ...(await Promise.all([
      pins ?? readPins(reader),
      readSettings(reader),
      readElectricityPrices(reader, states && [...states, WHOLE_US]),
    ])),
  );

/**
 * Gives a function that takes the next step through a scope, and says whether there are
 * more. It hands `onCost` each session as it is stored, with its new cost and pin.
 */
function createRepricer(reader, scope, pricing) {
  const pinsById = new Map(pricing.pins.map(pin => [pin.pinId, pin]));
  const monthly = createMonthlyShares();
  let afterRowId = 0;

  function price(session, onCost) {
    const pin = scope.movesPlaces
      ? pinFor(session, pricing.pins)
      : (pinsById.get(session.pinId) ?? null);
    const cost = sessionCost(session, pin, pricing);
    if (cost.origin === 'rate' && pin.hasMonthlyAmount && session.counts) {
      const {
        vin,
        startedAt,
        rowId,
        counts,
        pinId,
        costCents,
        costOrigin,
        assumedPrice,
      } = session;
      cost.vin = vin;
      cost.startedAt = startedAt;
      cost.pinId = pin.pinId;
      cost.stored = {
        vin,
        rowId,
        startedAt,
        counts,
        pinId,
        costCents,
        costOrigin,
        assumedPrice,
      };
      monthly.add(pin, cost);
    } else {
      onCost(session, cost, pin && pin.pinId);
    }
  }

  return async onCost => {
    if (afterRowId !== null) {
      afterRowId = await visitCostInputs(reader, scope, afterRowId, session =>
        price(session, onCost),
      );
      return true;
    }
    const shared = monthly.take(RUN_LENGTH);
    shared.forEach(cost => onCost(cost.stored, cost, cost.pinId));
    return shared.length > 0;
  };
}

const isRepriced = (session, cost) =>
  cost.cents !== session.costCents || cost.origin !== session.costOrigin;

export const reprice = scope => async reader => {
  const takeStep = createRepricer(reader, scope, await readPricing(reader));
  async function planStep() {
    const { add, commands } = createCostChanges();
    const hasMore = await takeStep((session, cost, pinId) => {
      if (
        isRepriced(session, cost) ||
        pinId !== session.pinId ||
        cost.assumedPrice !== session.assumedPrice
      ) {
        add(session, cost, pinId);
      }
    });
    return [...commands(), ...(hasMore ? [planStep] : [])];
  }
  return [planStep];
};

/** A plan that shares monthly amounts out again, in the months that a range touches. */
export const repriceMonths = (first, last) => async reader =>
  (await readPins(reader)).filter(hasMonthlyAmount).map(pin =>
    reprice(
      SCOPES.monthsAtPin(pin.pinId, {
        from: monthAt(pin, first).from,
        to: monthAt(pin, last).to,
      }),
    ),
  );

/**
 * What `reprice` would do to the totals under another pricing. `source…` were Tessie's
 * own figures, and `rate…` are what a rate would then price among the changed sessions.
 */
export async function readEffect(reader, scope, pricing) {
  const effect = {
    sessions: 0,
    beforeCents: 0,
    afterCents: 0,
    sourceSessions: 0,
    sourceCents: 0,
    rateKwh: 0,
    rateCents: 0,
  };
  const range = { from: Infinity, to: -Infinity };
  const vins = new Set();
  function tally(session, cost) {
    if (isRepriced(session, cost) && session.counts) {
      effect.sessions++;
      effect.beforeCents += session.costCents;
      effect.afterCents += cost.cents;
      vins.add(session.vin);
      range.from = Math.min(range.from, session.startedAt);
      range.to = Math.max(range.to, session.startedAt + 1);
      if (session.costOrigin === 'source') {
        effect.sourceSessions++;
        effect.sourceCents += session.costCents;
      }
      if (cost.origin === 'rate') {
        effect.rateKwh += cost.kwh;
        effect.rateCents += cost.cents;
      }
    }
  }
  const takeStep = createRepricer(reader, scope, pricing);
  for (let hasMore = true; hasMore;) {
    hasMore = await takeStep(tally);
  }
  return { ...effect, range, vins: [...vins] };
}
