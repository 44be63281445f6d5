import { DAY } from '@/config/constants';
import { COUNTED_IN_RANGE } from './history';
import { upsertRows } from './statements';

// Where each vehicle charged, in blocks of time that know nothing of each other,
// so a changed session costs the same however long the history is.
const BLOCK = 64 * DAY;

/** The blocks that a range touches and that hold, or held, a session. */
export const readBlocksIn = (reader, vin, { from, to }) =>
  reader.json(
    `SELECT json_group_array(block) AS json FROM (
      SELECT CAST(started_at / ${BLOCK} AS INTEGER) AS block FROM charge_sessions WHERE ${COUNTED_IN_RANGE}
      UNION SELECT block FROM region_blocks WHERE vin = ? AND block BETWEEN ? AND ?)`,
    [vin, from, to, vin, Math.floor(from / BLOCK), Math.floor(to / BLOCK)],
  );

/** [startedAt, state] of a block's sessions that have a position, oldest first. */
export const readStatesIn = (reader, vin, block) =>
  reader.json(
    `SELECT json_group_array(json_array(started_at, state)) AS json FROM (
      SELECT started_at, state FROM charge_sessions
      WHERE ${COUNTED_IN_RANGE} AND lat IS NOT NULL ORDER BY started_at, id)`,
    [vin, block * BLOCK, (block + 1) * BLOCK],
  );

export const putBlock = (vin, block, located) =>
  upsertRows(
    {
      table: 'region_blocks',
      key: ['vin', 'block'],
      shared: { vin, block },
      columns: { crossings: 'crossings', in_us: 'inUs', abroad: 'abroad' },
    },
    [located],
  );

export const dropBlocks = () => ['DELETE FROM region_blocks', [[]]];

export const readChargedVins = reader =>
  reader.json(
    'SELECT json_group_array(DISTINCT vin) AS json FROM charge_sessions',
  );

/** A vehicle's blocks as one: all its `crossings`, and its sessions `inUs` and `abroad`. */
export const readWhereabouts = (reader, vin) =>
  reader.json(
    `SELECT '{"inUs":' || total(in_us) || ',"abroad":' || total(abroad) || ',"crossings":['
      || ifnull(group_concat(nullif(trim(crossings, '[]'), '')), '') || ']}' AS json
    FROM (SELECT * FROM region_blocks WHERE vin = ? ORDER BY block)`,
    [vin],
  );
