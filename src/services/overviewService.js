import { readCars } from '@/db/comparisonCars';
import { readSessionsToReview } from '@/db/costReviews';
import { readSettings } from '@/db/settings';
import { readVehicles } from '@/db/vehicles';

/** The small facts that most screens need. It says whether keys exist, never what they are. */
export async function readOverview({ db, secrets }) {
  const hasKey = {
    vehicleToken: await secrets.has('vehicleToken'),
    fuelKey: await secrets.has('fuelKey'),
  };
  return db.read(async reader => ({
    hasKey,
    settings: await readSettings(reader),
    vehicles: await readVehicles(reader),
    cars: await readCars(reader),
    sessionsToReview: await readSessionsToReview(reader),
  }));
}
