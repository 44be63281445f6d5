/** A reading that repeats the vehicle's latest one adds no row. */
export const putSnapshots = snapshots => [
  `INSERT OR REPLACE INTO snapshots (vin, taken_at, odometer_mi, battery_level_pct, rated_range_mi, full_range_mi)
  SELECT * FROM (SELECT ? AS vin, ? AS taken_at, ? AS miles, ? AS level, ? AS rated, ?) reading
  WHERE NOT EXISTS (
    SELECT 1 FROM (
      SELECT * FROM snapshots WHERE vin = reading.vin AND taken_at <= reading.taken_at
      ORDER BY taken_at DESC LIMIT 1
    ) WHERE (odometer_mi, battery_level_pct, rated_range_mi) IS (miles, level, rated)
  )`,
  snapshots.map(snapshot => [
    snapshot.vin,
    snapshot.takenAt,
    snapshot.odometerMi,
    snapshot.batteryLevelPct,
    snapshot.ratedRangeMi,
    snapshot.fullRangeMi,
  ]),
];

const latest = column => `(SELECT ${column} FROM snapshots
  WHERE vin = vehicles.vin AND ${column} IS NOT NULL ORDER BY taken_at DESC LIMIT 1)`;

export const readVehicleState = (reader, vin) =>
  reader.one(
    `SELECT ${latest('odometer_mi')} AS odometerMi,
      ${latest('battery_level_pct')} AS batteryLevelPct,
      ${latest('rated_range_mi')} AS ratedRangeMi,
      ${latest('full_range_mi')} AS latestFullRangeMi,
      (SELECT max(full_range_mi) FROM snapshots WHERE vin = vehicles.vin) AS highestFullRangeMi,
      (SELECT count(full_range_mi) FROM snapshots WHERE vin = vehicles.vin) AS fullRangeReadings,
      source_health_pct AS sourceHealthPct
    FROM vehicles WHERE vin = ?`,
    [vin],
  );
