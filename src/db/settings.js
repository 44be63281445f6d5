import { DEFAULT_SETTINGS } from '@/config/constants';
import { upsertRows } from './statements';

const SETTINGS = {
  table: 'settings',
  key: ['key'],
  columns: { key: 'key', json: 'json' },
};

export const readSettings = async reader => ({
  ...DEFAULT_SETTINGS,
  ...(await reader.json(
    'SELECT json_group_object(key, json(json)) AS json FROM settings',
  )),
});

function asRecord([key, value]) {
  if (!(key in DEFAULT_SETTINGS)) {
    throw new TypeError(`There is no setting called ${key}.`);
  }
  return { key, json: JSON.stringify(value) };
}

export const putSettings = changes =>
  upsertRows(SETTINGS, Object.entries(changes).map(asRecord));

/** A tip's receipt is written with the setting that says whether one is unsettled. */
export const putTipPurchase = (productId, purchasedAt) => [
  'INSERT INTO tip_purchases (product_id, purchased_at) VALUES (?, ?)',
  [[productId, purchasedAt]],
];
