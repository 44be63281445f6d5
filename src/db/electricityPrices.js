import { upsertRows } from './statements';

/** Each state's average for each year, which `startsAt` in UTC, latest first. With `states`, only theirs. */
export const readElectricityPrices = (reader, states) =>
  reader.json(
    `SELECT json_group_array(json_object('state', state, 'usdPerKwh', usd_per_kwh,
      'startsAt', unixepoch(year || '-01-01') * 1000) ORDER BY year DESC) AS json
    FROM electricity_prices ${states ? 'WHERE state IN (SELECT value FROM json_each(?))' : ''}`,
    states ? [JSON.stringify(states)] : [],
  );

export const putElectricityPrices = prices =>
  upsertRows(
    {
      table: 'electricity_prices',
      key: ['state', 'year'],
      columns: { state: 'state', year: 'year', usd_per_kwh: 'usdPerKwh' },
    },
    prices,
  );
