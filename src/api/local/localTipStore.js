import { TIP_IDS } from '@/config/tips';

const PRICES = ['$0.99', '$2.99', '$4.99', '$9.99'];

/**
 * A TipStore that takes no money. `outcome` is success, pending, cancelled or failed.
 * A pending tip is listed as waiting once, and is then paid.
 */
export function createLocalTipStore(outcome = 'success') {
  const begun = [];
  let waiting = [];
  return {
    takesNoMoney: true,
    getTiers: async () =>
      TIP_IDS.map((id, index) => ({ id, price: PRICES[index] })),
    async purchase(id) {
      if (outcome === 'pending') {
        begun.push(id);
      }
      return outcome;
    },
    async settle() {
      const finished = waiting;
      waiting = begun.splice(0);
      return { finished, waiting };
    },
  };
}
