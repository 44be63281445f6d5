import { upsertRows } from './statements';

const VEHICLES = {
  table: 'vehicles',
  key: ['vin'],
  shared: { in_account: 1 },
  columns: {
    vin: 'vin',
    display_name: 'displayName',
    model: 'model',
    year: 'year',
    is_driver: 'isDriver',
    added_at: 'addedAt',
  },
};

export async function readVehicles(reader) {
  const rows = await reader.all(
    `SELECT vin, display_name AS displayName, model, year, selected, in_account AS inAccount,
      is_driver AS isDriver, added_at AS addedAt, source_health_pct AS sourceHealthPct,
      vin IN (SELECT vin FROM read_stretches) AS hasHistory
    FROM vehicles ORDER BY rowid`,
  );
  return rows.map(row => ({
    ...row,
    selected: Boolean(row.selected),
    inAccount: Boolean(row.inAccount),
    isDriver: Boolean(row.isDriver),
    hasHistory: Boolean(row.hasHistory),
  }));
}

/** A vehicle that has left the account stays if it is selected or has history. */
export const putAccountVehicles = vehicles => {
  const listed = [[JSON.stringify(vehicles.map(vehicle => vehicle.vin))]];
  const unlisted = 'vin NOT IN (SELECT value FROM json_each(?))';
  const absentFrom = table =>
    `NOT EXISTS (SELECT 1 FROM ${table} WHERE vin = vehicles.vin)`;
  return [
    [
      `UPDATE vehicles SET in_account = 0 WHERE in_account AND ${unlisted}`,
      listed,
    ],
    [
      `DELETE FROM vehicles WHERE ${unlisted} AND NOT selected
      AND ${['read_stretches', 'drives', 'charge_sessions'].map(absentFrom).join(' AND ')}`,
      listed,
    ],
    upsertRows(VEHICLES, vehicles),
  ];
};

export const putSelection = vins => [
  'UPDATE vehicles SET selected = vin IN (SELECT value FROM json_each(?))',
  [[JSON.stringify(vins)]],
];

export const putSourceHealth = readings => [
  `UPDATE vehicles SET source_health_pct = reading.value ->> 1 FROM json_each(?) reading
  WHERE vin = reading.value ->> 0 AND selected AND source_health_pct IS NOT reading.value ->> 1`,
  [[JSON.stringify(readings.map(({ vin, healthPct }) => [vin, healthPct]))]],
];
