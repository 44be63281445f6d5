import { COUNTED, COUNTED_IN_RANGE, COUNTS, PAGE, pageParams } from './history';
import { upsertRows } from './statements';

const SUMMARY = `id, started_at AS startedAt, ended_at AS endedAt,
  distance_mi AS distanceMi, energy_used_kwh AS energyUsedKwh`;

const COLUMNS = {
  id: 'id',
  started_at: 'startedAt',
  ended_at: 'endedAt',
  distance_mi: 'distanceMi',
  energy_used_kwh: 'energyUsedKwh',
  start_odometer_mi: 'startOdometerMi',
  end_odometer_mi: 'endOdometerMi',
  start_pct: 'startPct',
  end_pct: 'endPct',
  start_lat: 'startLat',
  start_lon: 'startLon',
  end_lat: 'endLat',
  end_lon: 'endLon',
};

export const putDrives = (vin, drives) =>
  upsertRows(
    {
      table: 'drives',
      key: ['vin', 'id'],
      columns: COLUMNS,
      shared: { vin },
    },
    drives,
  );

export const readDrivePage = (reader, vin, range, page) =>
  reader.all(
    `SELECT ${SUMMARY} FROM drives WHERE ${PAGE}`,
    pageParams(vin, range, page),
  );

/** A path that was stored before the drive's times changed no longer fits it. */
export const readDrivesWithPaths = (reader, vin, { from, to }) =>
  reader.all(
    `SELECT ${SUMMARY},
      start_lat AS startLat, start_lon AS startLon, end_lat AS endLat, end_lon AS endLon,
      (SELECT polyline FROM drive_paths path
        WHERE (path.vin, drive_id, path.started_at, path.ended_at)
          = (drives.vin, drives.id, drives.started_at, drives.ended_at)) AS polyline
    FROM drives WHERE ${COUNTED_IN_RANGE} ORDER BY started_at`,
    [vin, from, to],
  );

export const readDriveCount = async (reader, vin, { from, to }) =>
  (
    await reader.one(
      `SELECT count(*) AS count FROM drives WHERE ${COUNTED_IN_RANGE}`,
      [vin, from, to],
    )
  ).count;

export const readDriveTotals = (reader, vin, { from, to }) =>
  reader.one(
    `SELECT total(distance_mi) AS miles, total(energy_used_kwh) AS energyKwh,
      total(distance_mi) - total(distance_mi) FILTER (WHERE energy_used_kwh IS NULL) AS milesWithEnergy
    FROM drives WHERE ${COUNTED_IN_RANGE}`,
    [vin, from, to],
  );

/** The starts of the nearest drives on either side of a range, or nulls. */
export const readDrivesAround = (reader, vin, { from, to }) =>
  reader.one(
    `SELECT (SELECT max(started_at) FROM drives WHERE ${COUNTED} AND started_at < ?) AS earlier,
      (SELECT min(started_at) FROM drives WHERE ${COUNTED} AND started_at >= ?) AS later`,
    [vin, from, vin, to],
  );

/** A range's drives with their odometer readings, in no order. */
export const readDriveLog = (reader, vin, { from, to }) =>
  reader.all(
    `SELECT started_at AS startedAt, ended_at AS endedAt, start_odometer_mi AS startOdometerMi,
      end_odometer_mi AS endOdometerMi, distance_mi AS distanceMi, energy_used_kwh AS energyUsedKwh
    FROM drives WHERE ${COUNTED_IN_RANGE}`,
    [vin, from, to],
  );

/** When each of a vehicle's drives starts, oldest first. */
export const readDriveStarts = (reader, vin) =>
  reader.json(
    `SELECT json_group_array(started_at) AS json
    FROM (SELECT started_at FROM drives WHERE ${COUNTED} ORDER BY started_at)`,
    [vin],
  );

export const putDrivePath = (vin, drive, polyline) => [
  'INSERT OR REPLACE INTO drive_paths (vin, drive_id, started_at, ended_at, polyline) VALUES (?, ?, ?, ?, ?)',
  [[vin, drive.id, drive.startedAt, drive.endedAt, polyline]],
];

/** When the oldest drive of any vehicle starts, or null. */
export const readOldestDriveStart = async reader =>
  (
    await reader.one(
      `SELECT min((SELECT min(started_at) FROM drives
        WHERE vin = vehicles.vin AND ${COUNTS})) AS oldest FROM vehicles`,
    )
  ).oldest;
