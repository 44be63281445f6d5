import { COUNTED_IN_RANGE } from './history';

/** A range's drives with their odometer readings, in no order. */
export const readDriveLog = (reader, vin, { from, to }) =>
  reader.all(
    `SELECT started_at AS startedAt, ended_at AS endedAt, start_odometer_mi AS startOdometerMi,
      end_odometer_mi AS endOdometerMi, distance_mi AS distanceMi, energy_used_kwh AS energyUsedKwh
    FROM drives WHERE ${COUNTED_IN_RANGE}`,
    [vin, from, to],
  );
