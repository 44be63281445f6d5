import { sum } from 'd3-array';
import {
  putSessionCosts,
  readSession,
  readSessionsByOrigin,
} from '@/db/chargeSessions';
import { dropOverride, putOverride } from '@/db/costOverrides';
import { dropReviews } from '@/db/costReviews';
import { dropRate, putRates } from '@/db/placeRates';
import { putSettings } from '@/db/settings';
import { toCents } from '@/engine/money';
import { rateToSave } from '@/engine/cost/sessionCost';
import { readPricing, repriced, repricedAround } from './pricing';

async function requireSession(reader, key) {
  const session = await readSession(reader, key);
  if (!session) {
    throw new Error(
      'Tessie has just merged or split this session. Open the one that took its place.',
    );
  }
  return session;
}

async function planOverride(reader, key, overrideCents) {
  const session = { ...(await requireSession(reader, key)), overrideCents };
  return [
    overrideCents === null
      ? dropOverride(key)
      : putOverride(key, overrideCents),
    dropReviews(key),
    putSessionCosts(repriced([session], await readPricing(reader))),
  ];
}

async function planRate(reader, key, terms) {
  const pricing = await readPricing(reader);
  const rate = rateToSave(
    await requireSession(reader, key),
    pricing.rates,
    terms,
  );
  const rates = [...pricing.rates.filter(other => other.id !== rate.id), rate];
  return {
    rate,
    changes: await repricedAround(reader, rate, { ...pricing, rates }),
  };
}

/** The owner's edits. Each is stored together with the costs that it changes. */
export const createCostEditService = ({ db }) => ({
  setOverride: (key, usd) =>
    db.write(reader => planOverride(reader, key, toCents(usd))),

  removeOverride: key => db.write(reader => planOverride(reader, key, null)),

  confirmCost: key => db.write(() => [dropReviews(key)]),

  previewRate: (key, terms) =>
    db.read(async reader => {
      const { changes } = await planRate(reader, key, terms);
      return {
        sessions: changes.length,
        beforeCents: sum(changes, change => change.session.costCents),
        afterCents: sum(changes, change => change.cost.cents),
      };
    }),

  saveRate: (key, terms) =>
    db.write(async reader => {
      const { rate, changes } = await planRate(reader, key, terms);
      return [putRates([rate]), putSessionCosts(changes)];
    }),

  removeRate: rate =>
    db.write(async reader => {
      const pricing = await readPricing(reader);
      const rates = pricing.rates.filter(other => other.id !== rate.id);
      return [
        dropRate(rate.id),
        putSessionCosts(
          await repricedAround(reader, rate, { ...pricing, rates }),
        ),
      ];
    }),

  setDefaultPrice: defaultKwhPrice =>
    db.write(async reader => {
      const pricing = { ...(await readPricing(reader)), defaultKwhPrice };
      return [
        putSettings({ defaultKwhPrice, askedForPrice: true }),
        putSessionCosts(
          repriced(await readSessionsByOrigin(reader, 'estimated'), pricing),
        ),
      ];
    }),
});
