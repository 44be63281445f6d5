import { readSession } from '@/db/chargeSessions';
import { dropOverride, putOverride } from '@/db/costOverrides';
import { dropReviews } from '@/db/costReviews';
import { SCOPES } from '@/db/sessionCosts';
import { putSettings } from '@/db/settings';
import { toCents } from '@/engine/money';
import { ExpectedError } from '@/utils/wording/failures';
import { readTwinIds } from '../counting/judging';
import { createPlaceEdits } from './placeEdits';
import { repriceSessions } from './pricing';
import { reprice } from './repricing';

/** Twins share a typed cost, so `commandFor` is asked about each. */
const planOverride = (key, commandFor) => async reader => {
  if (!(await readSession(reader, key))) {
    throw new ExpectedError(
      'This session no longer counts. “How this was worked out” says why.',
    );
  }
  const { vin } = key;
  const ids = await readTwinIds(reader, 'session', key);
  return [
    ...ids.map(id => commandFor({ vin, id })),
    dropReviews(key),
    repriceSessions(vin, ids),
  ];
};

/** The owner's edits. Each is stored together with the costs that it changes. */
export function createCostEditService({ db, clock }) {
  const setPrices = prices =>
    db.write(() => [putSettings(prices), reprice(SCOPES.estimated)]);
  return {
    ...createPlaceEdits({ db, clock }),

    setOverride: (key, usd) =>
      db.write(planOverride(key, twin => putOverride(twin, toCents(usd)))),

    removeOverride: key => db.write(planOverride(key, dropOverride)),

    confirmCost: key => db.write(() => [dropReviews(key)]),

    /** With null, it is Automatic again. */
    setDefaultPrice: defaultKwhPrice => setPrices({ defaultKwhPrice }),

    setFastPrice: fastKwhPrice => setPrices({ fastKwhPrice }),
  };
}
