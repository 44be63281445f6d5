import { MAX_VEHICLES } from '@/config/constants';
import { VEHICLE_LIMIT } from '@/config/wording';
import { dropCar, putCar, readCars } from '@/db/comparisonCars';
import { readFlaggedSessions } from '@/db/costReviews';
import { putSettings, readSettings } from '@/db/settings';
import { putSelection, readVehicles } from '@/db/vehicles';
import { settingsSchema } from '@/utils/schemas';

export const createSettingsService = ({ db, secrets, sync }) => ({
  /** The small facts that most screens need. It says whether keys exist, never what they are. */
  async overview() {
    const hasKey = {
      vehicleToken: await secrets.has('vehicleToken'),
      fuelKey: await secrets.has('fuelKey'),
    };
    return db.read(async reader => ({
      hasKey,
      settings: await readSettings(reader),
      vehicles: await readVehicles(reader),
      cars: await readCars(reader),
      flaggedSessions: await readFlaggedSessions(reader),
    }));
  },

  update: changes =>
    db.write(() => [putSettings(settingsSchema.validateSync(changes))]),

  saveCar: car => db.write(() => [putCar(car)]),

  deleteCar: slot => db.write(() => [dropCar(slot)]),

  async selectVehicles(vins) {
    if (vins.length > MAX_VEHICLES) {
      throw new Error(VEHICLE_LIMIT);
    }
    await sync.pausedFor(() =>
      db.write(() => [
        putSelection(vins),
        putSettings({ needsVehicleChoice: false }),
      ]),
    );
  },
});
