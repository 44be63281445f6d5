// `starts_at` is the instant that `first_day` meant when sessions were priced.

export const readRates = reader =>
  reader.all(
    `SELECT id, lat, lon, usd_per_kwh AS usdPerKwh, first_day AS firstDay, starts_at AS startsAt
    FROM place_rates ORDER BY starts_at, id`,
  );

export const putRates = rates => [
  'INSERT OR REPLACE INTO place_rates (id, lat, lon, usd_per_kwh, first_day, starts_at) VALUES (?, ?, ?, ?, ?, ?)',
  rates.map(rate => [
    rate.id,
    rate.lat,
    rate.lon,
    rate.usdPerKwh,
    rate.firstDay,
    rate.startsAt,
  ]),
];

export const dropRate = id => ['DELETE FROM place_rates WHERE id = ?', [[id]]];
