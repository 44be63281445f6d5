export const putOverride = ({ vin, id }, cents) => [
  'INSERT OR REPLACE INTO cost_overrides VALUES (?, ?, ?)',
  [[vin, id, cents]],
];

export const dropOverride = ({ vin, id }) => [
  'DELETE FROM cost_overrides WHERE vin = ? AND session_id = ?',
  [[vin, id]],
];

export const readOverrides = (reader, vin) =>
  reader.all(
    `SELECT session_id AS sessionId, session_id AS typedSessionId,
      started_at AS typedStartedAt, cents AS typedCents
    FROM cost_overrides override
    CROSS JOIN charge_sessions session ON session.vin = override.vin AND id = session_id
    WHERE override.vin = ?`,
    [vin],
  );
