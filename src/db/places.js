import { COUNTS } from './history';

// `first_day` is part of the key, so '' stands for none.

export const readPins = reader =>
  reader.json(
    `SELECT json_group_array(json_object('pinId', id, 'lat', lat, 'lon', lon, 'ownName', name,
      'isSupercharger', json(iif(is_supercharger, 'true', 'false')),
      'rates', json((SELECT json_group_array(json_object('firstDay', nullif(first_day, ''),
          'usdPerKwh', usd_per_kwh, 'windows', json(windows)) ORDER BY first_day)
        FROM rates WHERE pin_id = pins.id))) ORDER BY id) AS json
    FROM pins`,
  );

const dropRates = pinId => ['DELETE FROM rates WHERE pin_id = ?', [[pinId]]];

export const putPin = ({ pinId, lat, lon, isSupercharger, ownName, rates }) => [
  [
    'INSERT OR REPLACE INTO pins (id, lat, lon, is_supercharger, name) VALUES (?, ?, ?, ?, ?)',
    [[pinId, lat, lon, Number(isSupercharger), ownName]],
  ],
  dropRates(pinId),
  [
    'INSERT INTO rates (pin_id, first_day, usd_per_kwh, windows) VALUES (?, ?, ?, ?)',
    rates.map(({ firstDay, usdPerKwh, windows }) => [
      pinId,
      firstDay ?? '',
      usdPerKwh,
      JSON.stringify(windows),
    ]),
  ],
];

export const dropPin = pinId => [
  dropRates(pinId),
  ['DELETE FROM pins WHERE id = ?', [[pinId]]],
];

/** Where all vehicles have ever charged: lists of `spots` in order, `pinIds` and `counts`. */
export const readSpots = reader =>
  reader.json(
    `SELECT printf('{"spots":%s,"pinIds":%s,"counts":%s}', json_group_array(spot),
      json_group_array(pin_id), json_group_array(sessions)) AS json
    FROM (SELECT spot, pin_id, count(*) AS sessions
      FROM charge_sessions INDEXED BY charge_sessions_by_spot
      WHERE ${COUNTS} GROUP BY spot, pin_id ORDER BY spot)`,
  );

/** For each spot, what Tessie last called it: `[savedLocation, town]`, either of which may be null. */
export const readLabels = (reader, spots) =>
  reader.json(
    `SELECT json_group_array(json((
      SELECT json_array(saved_location, town) FROM charge_sessions WHERE spot = wanted.value
      ORDER BY saved_location IS NOT NULL DESC, town IS NOT NULL DESC, started_at DESC LIMIT 1))) AS json
    FROM json_each(?) wanted`,
    [JSON.stringify(spots)],
  );

export const readMiddleOfSpot = (reader, spot) =>
  reader.one(
    `SELECT round(avg(lat), 8) AS lat, round(avg(lon), 8) AS lon FROM charge_sessions WHERE spot = ?`,
    [spot],
  );

/** The spots, of any vehicle, at which Tessie has reported fast charging. */
export const readFastSpots = reader =>
  reader.json(
    `SELECT json_group_array(DISTINCT spot) AS json FROM charge_sessions
    WHERE is_fast_charger`,
  );
