export const putDrivePath = (vin, drive, polyline) => [
  'INSERT OR REPLACE INTO drive_paths VALUES (?, ?, ?, ?, ?)',
  [[vin, drive.id, drive.startedAt, drive.endedAt, polyline]],
];
