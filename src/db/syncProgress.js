import { upsertRows } from './statements';

export const readStretches = (reader, vin) =>
  reader.all(
    `SELECT starts_at AS "from", ends_at AS "to", due_at AS dueAt
    FROM read_stretches WHERE vin = ? ORDER BY starts_at`,
    [vin],
  );

/** Replaces all of a vehicle's stretches. */
export const putStretches = (vin, stretches) => [
  [
    `DELETE FROM read_stretches
    WHERE vin = ? AND starts_at NOT IN (SELECT value FROM json_each(?))`,
    [[vin, JSON.stringify(stretches.map(stretch => stretch.from))]],
  ],
  upsertRows(
    {
      table: 'read_stretches',
      key: ['vin', 'starts_at'],
      shared: { vin },
      columns: { starts_at: 'from', ends_at: 'to', due_at: 'dueAt' },
    },
    stretches,
  ),
];

export const makeRereadDue = () => [
  'UPDATE read_stretches SET due_at = 0 WHERE due_at > 0',
  [[]],
];

// Notes are what one sync has learnt about a provider and leaves for the next.

export const readSyncNotes = reader =>
  reader.json(
    'SELECT json_group_object(key, json(json)) AS json FROM sync_notes',
  );

export const putSyncNote = (key, value) =>
  upsertRows(
    {
      table: 'sync_notes',
      key: ['key'],
      columns: { key: 'key', json: 'json' },
    },
    [{ key, json: JSON.stringify(value) }],
  );

const NEW_TOKEN = 'new token: ';

export const dropSyncNotes = () => [
  'DELETE FROM sync_notes WHERE key NOT LIKE ?',
  [[`${NEW_TOKEN}%`]],
];

/** Each vehicle keeps this note until it has been read whole. */
export const noteNewToken = () => [
  "INSERT OR IGNORE INTO sync_notes (key, json) SELECT ? || vin, 'true' FROM vehicles",
  [[NEW_TOKEN]],
];

export const readHasNewToken = async (reader, vin) =>
  NEW_TOKEN + vin in (await readSyncNotes(reader));

export const dropNewTokenNote = vin => [
  'DELETE FROM sync_notes WHERE key = ?',
  [[NEW_TOKEN + vin]],
];
