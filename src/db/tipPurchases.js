export const putTipPurchase = (productId, purchasedAt) => [
  'INSERT INTO tip_purchases VALUES (?, ?)',
  [[productId, purchasedAt]],
];
