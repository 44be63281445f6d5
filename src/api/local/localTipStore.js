const TIERS = [
  { id: 'tip.small', price: '$0.99' },
  { id: 'tip.medium', price: '$2.99' },
  { id: 'tip.large', price: '$4.99' },
  { id: 'tip.generous', price: '$9.99' },
];

/** A TipStore that takes no money. `outcome` is success, cancelled or failed. */
export const createLocalTipStore = (outcome = 'success') => ({
  takesNoMoney: true,
  getTiers: async () => TIERS,
  purchase: async () => outcome,
});
