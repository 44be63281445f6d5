import { countLeftOut } from '@/db/counting';
import { readGapTotals } from '@/db/gaps';
import { countSkipped } from '@/db/skippedRecords';
import { reachOf } from '@/engine/periods';
import { readCoverage } from '../periodReads';

export const readHoles = async (reader, vin) =>
  (await readCoverage(reader, vin)).holes;

/** What a period's figures lack. */
export async function readShortfalls(reader, vin, period) {
  const reach = reachOf(period);
  return {
    skipped: await countSkipped(reader, vin, reach),
    leftOut: await countLeftOut(reader, vin, reach),
    ...(await readGapTotals(reader, vin, reach, await readHoles(reader, vin))),
  };
}
