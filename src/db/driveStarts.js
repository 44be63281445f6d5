import { COUNTED } from './history';

/** When each of a vehicle's drives starts, oldest first. */
export const readDriveStarts = (reader, vin) =>
  reader.json(
    `SELECT json_group_array(started_at) AS json
    FROM (SELECT started_at FROM drives WHERE ${COUNTED} ORDER BY started_at)`,
    [vin],
  );
