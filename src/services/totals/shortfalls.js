import { readShortfallTotals } from '@/db/shortfalls';
import { reachOf } from '@/engine/periods';
import { readCoverage } from './periods';

export const readHoles = async (reader, vin) =>
  (await readCoverage(reader, vin)).holes;

/** What a period's figures lack: `{ skipped, leftOut, unloggedMiles, unloggedCharges }`. */
export async function readShortfalls(reader, vin, period) {
  const reach = reachOf(period);
  const totals = await readShortfallTotals(reader, vin, reach, []);
  // Most histories have no gap or no hole, and need no more reading.
  const hasGaps = totals.unloggedMiles > 0 || totals.unloggedCharges > 0;
  const holes = hasGaps ? await readHoles(reader, vin) : [];
  return holes.length > 0
    ? readShortfallTotals(reader, vin, reach, holes)
    : totals;
}
