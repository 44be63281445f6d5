import { MAX_VEHICLES } from '@/config/constants';
import { VEHICLE_LIMIT } from '@/config/wording';
import { putSettings } from '@/db/settings';
import { putSelection } from '@/db/vehicles';

export const createVehicleService = ({ db, sync }) => ({
  async select(vins) {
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
