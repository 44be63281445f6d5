const PRICES = {
  'tip.small': '0,99 €',
  'tip.medium': '2,99 €',
  'tip.large': '4,99 €',
  'tip.generous': '9,99 €',
};

export const refusal = code =>
  Object.assign(new Error('Native text'), { code });

/**
 * A store behind the interface in modules/tip-billing. `answer(productId)` is
 * what its payment sheet does, and `held` is every purchase not yet finished.
 */
export function createBillingStandIn() {
  let lastToken = 0;
  const store = {
    prices: { ...PRICES },
    held: [],
    finished: [],
    calls: [],
    failing: {},
    answer: productId => store.hold(productId, 'purchased'),
    hold(productId, state) {
      store.held.push({ productId, state, token: `token ${++lastToken}` });
      return { ...store.held.at(-1) };
    },
  };

  const methods = {
    getProducts: ids =>
      ids
        .filter(id => id in store.prices)
        .map(id => ({ id, price: store.prices[id] }))
        .reverse(),
    purchase: productId =>
      store.held.some(purchase => purchase.productId === productId)
        ? { state: 'owned', productId }
        : store.answer(productId),
    getUnfinished: () => store.held.map(purchase => ({ ...purchase })),
    finish(token) {
      const index = store.held.findIndex(purchase => purchase.token === token);
      store.finished.push(...store.held.splice(index, 1));
    },
  };
  store.module = Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      async argument => {
        store.calls.push(name);
        if (store.failing[name]) {
          throw refusal(store.failing[name]);
        }
        return method(argument);
      },
    ]),
  );
  return store;
}
