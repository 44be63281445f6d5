// The one owner of each vehicle's stored changes of fuel region.
import {
  dropBlocks,
  putBlock,
  readBlocksIn,
  readChargedVins,
  readStatesIn,
} from '@/db/regionBlocks';
import { locateSessions } from '@/engine/gas/regions';
import { ALL_TIME } from '@/engine/periods';

// Each block is a plan of its own, so the thread is let go between them.
const locateBlock = (vin, block) => async reader => [
  putBlock(vin, block, locateSessions(await readStatesIn(reader, vin, block))),
];

/** A plan for what follows from sessions in `range` that were added, moved or left out. */
export const relocateSessions = (vin, range) => async reader =>
  (await readBlocksIn(reader, vin, range)).map(block =>
    locateBlock(vin, block),
  );

/** A plan that finds every vehicle's regions afresh. */
export const relocateAll = async reader => [
  dropBlocks(),
  ...(await readChargedVins(reader)).map(vin =>
    relocateSessions(vin, ALL_TIME),
  ),
];
