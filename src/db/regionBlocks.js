import { DAY } from '@/config/constants';
import { COUNTED, COUNTED_IN_RANGE } from './history';
import { upsertRows } from './statements';

// Where each vehicle charged, in blocks of time that know nothing of each other,
// so a changed session costs the same however long the history is.
const BLOCK = 64 * DAY;

/** The blocks that a range touches and that hold, or held, a session: each one's number, and its sessions with a position as [startedAt, state]. */
export const readBlocksIn = (reader, vin, { from, to }) =>
  reader.json(
    `SELECT json_group_array(json_array(block, json((
      SELECT json_group_array(json_array(started_at, state)) FROM (SELECT started_at, state FROM charge_sessions
        WHERE ${COUNTED} AND started_at >= block * ${BLOCK} AND started_at < (block + 1) * ${BLOCK}
          AND lat IS NOT NULL ORDER BY started_at, id))))) AS json
    FROM (
      SELECT CAST(started_at / ${BLOCK} AS INTEGER) AS block FROM charge_sessions WHERE ${COUNTED_IN_RANGE}
      UNION SELECT block FROM region_blocks WHERE vin = ? AND block BETWEEN ? AND ?)`,
    [vin, vin, from, to, vin, Math.floor(from / BLOCK), Math.floor(to / BLOCK)],
  );

export const putBlocks = (vin, blocks) =>
  upsertRows(
    {
      table: 'region_blocks',
      key: ['vin', 'block'],
      shared: { vin },
      columns: {
        block: 'block',
        crossings: 'crossings',
        in_us: 'inUs',
        abroad: 'abroad',
      },
    },
    blocks,
  );

export const dropBlocks = () => ['DELETE FROM region_blocks', [[]]];

/** A vehicle's blocks as one: all its `crossings`, and its sessions `inUs` and `abroad`. */
export const readWhereabouts = (reader, vin) =>
  reader.json(
    `SELECT '{"inUs":' || total(in_us) || ',"abroad":' || total(abroad) || ',"crossings":['
      || ifnull(group_concat(nullif(trim(crossings, '[]'), '')), '') || ']}' AS json
    FROM (SELECT * FROM region_blocks WHERE vin = ? ORDER BY block)`,
    [vin],
  );
