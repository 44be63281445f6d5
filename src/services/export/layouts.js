import { readSessions } from '@/db/chargeSessions';
import { readDriveLog } from '@/db/drives';
import { wallReadingOf } from '@/engine/cost/sessionCost';
import {
  readDirectory,
  resolveFilter,
  withPlaceNames,
} from '../places/directory';
import { readPumpPrices } from '../reports/gasPricing';

// Each export's own `columns`, and `open`, which gives a function from a range to its records.

export const LAYOUTS = {
  charges: {
    columns: {
      place: session => session.placeName,
      odometer_mi: session => session.odometerMi,
      energy_added_kwh: session => session.energyAddedKwh,
      energy_from_wall_kwh: wallReadingOf,
      cost_usd: session => session.costCents / 100,
      cost_origin: session => session.costOrigin,
      energy_kwh: session => session.wallKwh,
    },
    async open(reader, { vin, filter }) {
      const directory = await readDirectory(reader);
      return async range =>
        withPlaceNames(
          directory,
          await readSessions(
            reader,
            vin,
            range,
            resolveFilter(directory, filter),
          ),
        );
    },
  },

  drives: {
    columns: {
      start_odometer_mi: drive => drive.startOdometerMi,
      end_odometer_mi: drive => drive.endOdometerMi,
      miles: drive => drive.distanceMi,
      energy_kwh: drive => drive.energyUsedKwh,
      week: drive => drive.pump.week,
      region: drive => drive.pump.region,
      pump_price_usd: drive => drive.pump.price,
    },
    async open(reader, request) {
      const pumpAt = await readPumpPrices(reader, request);
      return async range =>
        (await readDriveLog(reader, request.vin, range)).map(drive => ({
          ...drive,
          pump: pumpAt(drive.startedAt),
        }));
    },
  },
};
