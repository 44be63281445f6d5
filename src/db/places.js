import { COUNTS } from './history';

// `first_day` is part of the key, so '' stands for none.

export const readPins = reader =>
  reader.json(
    `SELECT json_group_array(json_object('pinId', id, 'lat', lat, 'lon', lon, 'ownName', name,
      'kind', kind, 'outposts', json(outposts), 'labels', json(labels), 'zone', zone,
      'rates', json((SELECT json_group_array(json_object('firstDay', nullif(first_day, ''),
          'usdPerKwh', usd_per_kwh, 'usdPerMonth', monthly_usd, 'windows', json(windows)) ORDER BY first_day)
        FROM rates WHERE pin_id = pins.id))) ORDER BY id) AS json
    FROM pins`,
  );

const dropRates = pinId => ['DELETE FROM rates WHERE pin_id = ?', [[pinId]]];

export const putPin = ({
  pinId,
  lat,
  lon,
  kind,
  outposts,
  labels,
  zone,
  ownName,
  rates,
}) => [
  [
    'INSERT OR REPLACE INTO pins (id, lat, lon, kind, outposts, labels, zone, name) VALUES (?, ?, ?, ?, ?, ?, ?, ?)',
    [
      [
        pinId,
        lat,
        lon,
        kind,
        JSON.stringify(outposts),
        JSON.stringify(labels),
        zone,
        ownName,
      ],
    ],
  ],
  dropRates(pinId),
  [
    'INSERT INTO rates (pin_id, first_day, usd_per_kwh, monthly_usd, windows) VALUES (?, ?, ?, ?, ?)',
    rates.map(({ firstDay, usdPerKwh, usdPerMonth, windows }) => [
      pinId,
      firstDay ?? '',
      usdPerKwh,
      usdPerMonth,
      JSON.stringify(windows),
    ]),
  ],
];

export const dropPin = pinId => [
  dropRates(pinId),
  ['DELETE FROM pins WHERE id = ?', [[pinId]]],
];

/** A tally of where all vehicles have ever charged, and what Tessie called it, in order of spot. */
export async function readSpots(reader) {
  const rows = await reader.json(
    `SELECT json_group_array(json_array(spot, pin_id, saved_location, town, sessions, latest)) AS json
    FROM (SELECT spot, pin_id, saved_location, town, count(*) AS sessions, max(started_at) AS latest
      FROM charge_sessions INDEXED BY charge_sessions_by_spot
      WHERE ${COUNTS} GROUP BY 1, 2, 3, 4 ORDER BY 1, 2, 3, 4)`,
  );
  return rows.map(fields => ({
    spot: fields[0],
    pinId: fields[1],
    savedLocation: fields[2],
    town: fields[3],
    sessions: fields[4],
    latest: fields[5],
  }));
}

export const readMiddleOfSpot = (reader, spot) =>
  reader.one(
    `SELECT round(avg(lat), 8) AS lat, round(avg(lon), 8) AS lon FROM charge_sessions WHERE spot = ?`,
    [spot],
  );

/** Those of `pinIds` that no session belongs to. */
export const readEmptyPins = (reader, pinIds) =>
  reader.json(
    `SELECT json_group_array(value) AS json FROM json_each(?)
    WHERE NOT EXISTS (SELECT 1 FROM charge_sessions WHERE pin_id = value)`,
    [JSON.stringify(pinIds)],
  );

/** The command that passes each text in the column `saved_location` or `town` through `clean`. */
export async function readCleaning(reader, column, clean) {
  const texts = await reader.json(
    `SELECT json_group_array(DISTINCT ${column}) AS json FROM charge_sessions WHERE ${column} IS NOT NULL`,
  );
  const changes = texts
    .map(text => [clean(text), text])
    .filter(([after, before]) => after !== before);
  return [
    `UPDATE charge_sessions SET ${column} = ? WHERE ${column} = ?`,
    changes,
  ];
}
