export const putTipPurchase = (productId, purchasedAt) => [
  'INSERT INTO tip_purchases (product_id, purchased_at) VALUES (?, ?)',
  [[productId, purchasedAt]],
];
