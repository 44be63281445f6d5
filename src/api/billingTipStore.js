import { TIP_IDS } from '@/config/tips';

/** The TipStore over the app stores' own billing. `billing` is the native module. */
export function createBillingTipStore(billing) {
  // Apple can go on listing a purchase for a while after it is finished.
  const finishedTokens = new Set();

  /** False if the store did not take it. It then stays listed, for `settle`. */
  const finish = ({ token }) =>
    billing.finish(token).then(
      () => Boolean(finishedTokens.add(token)),
      () => false,
    );

  return {
    /** Empty with no store or a missing product. It rejects if the store cannot be asked. */
    async getTiers() {
      const products = await billing
        .getProducts(TIP_IDS)
        .catch(error =>
          error.code === 'unavailable' ? [] : Promise.reject(error),
        );
      const tiers = TIP_IDS.map(id => products.find(each => each.id === id));
      return tiers.every(Boolean) ? tiers : [];
    },

    /** Whatever may have taken money, but is not finished, is `pending`. */
    async purchase(id) {
      const purchase = await billing
        .purchase(id)
        .catch(() => ({ state: 'failed' }));
      if (['cancelled', 'failed'].includes(purchase.state)) {
        return purchase.state;
      }
      return purchase.state === 'purchased' && (await finish(purchase))
        ? 'success'
        : 'pending';
    },

    /** Finishes what has been paid for. Null if the store cannot be asked. */
    async settle() {
      const purchases = await billing.getUnfinished().catch(() => null);
      if (purchases === null) {
        return null;
      }
      const finished = [];
      const waiting = [];
      for (const purchase of purchases) {
        const { state, token, productId } = purchase;
        if (state !== 'unverified' && !finishedTokens.has(token)) {
          const isDone = state === 'purchased' && (await finish(purchase));
          (isDone ? finished : waiting).push(productId);
        }
      }
      return { finished, waiting };
    },
  };
}
