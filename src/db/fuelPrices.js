const IN_SERIES = 'FROM fuel_prices WHERE region = ? AND grade = ?';

export const putPrices = (prices, fetchedAt) => [
  'INSERT OR REPLACE INTO fuel_prices (region, grade, week_of, usd_per_gallon, fetched_at) VALUES (?, ?, ?, ?, ?)',
  prices.map(price => [
    price.region,
    price.grade,
    price.weekOf,
    price.usdPerGallon,
    fetchedAt,
  ]),
];

/** [Monday, dollars a gallon] pairs, from the last week that is before `day`. */
export const readPricesFrom = (reader, { region, grade }, day) =>
  reader.json(
    `SELECT json_group_array(json_array(week_of, usd_per_gallon)) AS json FROM (
      SELECT week_of, usd_per_gallon ${IN_SERIES}
        AND week_of >= ifnull((SELECT max(week_of) ${IN_SERIES} AND week_of <= ?), '')
      ORDER BY week_of)`,
    [region, grade, region, grade, day],
  );

export const readLatestWeek = async (reader, { region, grade }) =>
  (
    await reader.one(`SELECT max(week_of) AS week ${IN_SERIES}`, [
      region,
      grade,
    ])
  ).week;
