export async function readVehicles(reader) {
  const rows = await reader.all(
    `SELECT vin, display_name AS displayName, model, year, selected, in_account AS inAccount,
      EXISTS (SELECT 1 FROM sync_progress WHERE vin = vehicles.vin) AS hasHistory
    FROM vehicles ORDER BY rowid`,
  );
  return rows.map(row => ({
    ...row,
    selected: Boolean(row.selected),
    inAccount: Boolean(row.inAccount),
    hasHistory: Boolean(row.hasHistory),
  }));
}

/** A vehicle that has left the account stays if it is selected or has history. */
export const putAccountVehicles = (vehicles, now) => {
  const listed = [[JSON.stringify(vehicles.map(vehicle => vehicle.vin))]];
  const unlisted = 'vin NOT IN (SELECT value FROM json_each(?))';
  return [
    [`UPDATE vehicles SET in_account = 0 WHERE ${unlisted}`, listed],
    [
      `DELETE FROM vehicles
      WHERE ${unlisted} AND NOT selected AND vin NOT IN (SELECT vin FROM sync_progress)`,
      listed,
    ],
    [
      `INSERT INTO vehicles (vin, display_name, model, year, in_account, added_at)
      VALUES (?, ?, ?, ?, 1, ?)
      ON CONFLICT (vin) DO UPDATE SET display_name = excluded.display_name,
        model = excluded.model, year = excluded.year, in_account = 1`,
      vehicles.map(vehicle => [
        vehicle.vin,
        vehicle.displayName,
        vehicle.model,
        vehicle.year,
        now,
      ]),
    ],
  ];
};

export const putSelection = vins => [
  'UPDATE vehicles SET selected = vin IN (SELECT value FROM json_each(?))',
  [[JSON.stringify(vins)]],
];

export const putSourceHealth = readings => [
  'UPDATE vehicles SET source_health_pct = ? WHERE vin = ? AND selected',
  readings.map(({ vin, healthPct }) => [healthPct, vin]),
];
