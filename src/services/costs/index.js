import { readSession } from '@/db/chargeSessions';
import { dropOverride, putOverride } from '@/db/costOverrides';
import { dropReviews } from '@/db/costReviews';
import { SCOPES } from '@/db/sessionCosts';
import { putSettings } from '@/db/settings';
import { toCents } from '@/engine/money';
import { ExpectedError } from '@/utils/wording/failures';
import { createPlaceEdits } from './placeEdits';
import { reprice, storeSessions } from './pricing';

const planOverride = (key, command) => async reader => {
  const session = await readSession(reader, key);
  if (!session) {
    throw new ExpectedError(
      'This session no longer counts. “How this was worked out” says why.',
    );
  }
  return [command, dropReviews(key), storeSessions(key.vin, [session])];
};

/** The owner's edits. Each is stored together with the costs that it changes. */
export function createCostEditService({ db, clock }) {
  const setPrices = prices =>
    db.write(() => [putSettings(prices), reprice(SCOPES.estimated)]);
  return {
    ...createPlaceEdits({ db, clock }),

    setOverride: (key, usd) =>
      db.write(planOverride(key, putOverride(key, toCents(usd)))),

    removeOverride: key => db.write(planOverride(key, dropOverride(key))),

    confirmCost: key => db.write(() => [dropReviews(key)]),

    setDefaultPrice: defaultKwhPrice =>
      setPrices({ defaultKwhPrice, hasOwnDefaultPrice: true }),

    /** With null, fast charging takes the default price again. */
    setFastPrice: fastKwhPrice => setPrices({ fastKwhPrice }),
  };
}
