import { readCars } from '@/db/comparisonCars';
import { readSessionsToReview } from '@/db/costReviews';
import { readSettings } from '@/db/settings';
import { readVehicles } from '@/db/vehicles';
import { readCoverage } from '../totals';

const withLastSynced = (reader, now) => async vehicle => ({
  ...vehicle,
  syncedThrough: (await readCoverage(reader, vehicle.vin, now)).syncedThrough,
});

/** The small facts that most screens need. It says whether keys exist, never what they are. */
export async function readOverview({ db, secrets, clock }) {
  const hasKey = {
    vehicleToken: await secrets.has('vehicleToken'),
    fuelKey: await secrets.has('fuelKey'),
  };
  return db.read(async reader => ({
    hasKey,
    settings: await readSettings(reader),
    vehicles: await Promise.all(
      (await readVehicles(reader)).map(withLastSynced(reader, clock.now())),
    ),
    cars: await readCars(reader),
    sessionsToReview: await readSessionsToReview(reader),
  }));
}
