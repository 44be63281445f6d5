import { readOdometerTrail } from '@/db/drives';
import { countSkipped } from '@/db/skippedRecords';
import { unloggedMiles } from '@/engine/odometer';
import { reachOf } from '@/engine/periods';

/** What a period's figures lack. */
export const readShortfalls = async (reader, vin, period) => ({
  skipped: await countSkipped(reader, vin, reachOf(period)),
  unloggedMiles: unloggedMiles(
    await readOdometerTrail(reader, vin, period.range),
  ),
});
