export const putDrivePath = (vin, drive, polyline) => [
  'INSERT OR REPLACE INTO drive_paths (vin, drive_id, started_at, ended_at, polyline) VALUES (?, ?, ?, ?, ?)',
  [[vin, drive.id, drive.startedAt, drive.endedAt, polyline]],
];
