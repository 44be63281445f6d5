// The one owner of each vehicle's stored changes of fuel region.
import { putBlocks, readBlocksIn } from '@/db/regionBlocks';
import { locateSessions } from '@/engine/gas/regions';

/** A plan for what follows from sessions in `range` that were added, moved or left out. */
export const relocateSessions = (vin, range) => async reader => [
  putBlocks(
    vin,
    (await readBlocksIn(reader, vin, range)).map(([block, sessions]) => ({
      block,
      ...locateSessions(sessions),
    })),
  ),
];
