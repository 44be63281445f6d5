import { putTipPurchase } from '@/db/tipPurchases';

/** `tipStore` is null in a build with no store behind it. */
export const createTipService = ({ db, clock, tipStore }) => ({
  offer: async () => ({
    tiers: tipStore ? await tipStore.getTiers() : [],
    takesNoMoney: Boolean(tipStore?.takesNoMoney),
  }),

  async give(productId) {
    const outcome = await tipStore.purchase(productId);
    if (outcome === 'success') {
      await db.write(() => [putTipPurchase(productId, clock.now())]);
    }
    return outcome;
  },
});
