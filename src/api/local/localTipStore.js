import { TIP_IDS } from '@/config/tips';

const PRICES = ['$0.99', '$2.99', '$4.99', '$9.99'];

/** A TipStore that takes no money. `outcome` is success, pending, cancelled or failed. */
export const createLocalTipStore = (outcome = 'success') => ({
  takesNoMoney: true,
  getTiers: async () =>
    TIP_IDS.map((id, index) => ({ id, price: PRICES[index] })),
  purchase: async () => outcome,
  settle: async () => ({ finished: [], waiting: [] }),
});
