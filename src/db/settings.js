import { DEFAULT_SETTINGS } from '@/config/constants';

export const readSettings = async reader => ({
  ...DEFAULT_SETTINGS,
  ...(await reader.json(
    'SELECT json_group_object(key, json(json)) AS json FROM settings',
  )),
});

export const putSettings = changes => [
  'INSERT OR REPLACE INTO settings VALUES (?, ?)',
  Object.entries(changes).map(([key, value]) => [key, JSON.stringify(value)]),
];
