import { MAX_VEHICLES } from '@/config/constants';
import { VEHICLE_LIMIT } from '@/config/wording';
import { putSettings } from '@/db/settings';
import { putSelection } from '@/db/vehicles';
import { ExpectedError } from '@/utils/wording/failures';

export const createVehicleService = ({ db, sync }) => ({
  async select(vins) {
    if (vins.length > MAX_VEHICLES) {
      throw new ExpectedError(VEHICLE_LIMIT);
    }
    await sync.pausedFor(() =>
      db.write(() => [
        putSelection(vins),
        putSettings({ needsVehicleChoice: false }),
      ]),
    );
  },
});
