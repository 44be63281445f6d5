export const putOverride = ({ vin, id }, cents) => [
  'INSERT OR REPLACE INTO cost_overrides (vin, session_id, cents) VALUES (?, ?, ?)',
  [[vin, id, cents]],
];

export const dropOverride = ({ vin, id }) => [
  'DELETE FROM cost_overrides WHERE vin = ? AND session_id = ?',
  [[vin, id]],
];

/** Cents by session id, also for sessions that have not synced yet. */
export const readOverrideCents = async (reader, vin) =>
  new Map(
    await reader.json(
      'SELECT json_group_array(json_array(session_id, cents)) AS json FROM cost_overrides WHERE vin = ?',
      [vin],
    ),
  );

export const readOverrides = (reader, vin) =>
  reader.all(
    `SELECT session_id AS sessionId, session_id AS overriddenSessionId,
      started_at AS overriddenStartedAt, cents AS overrideCents
    FROM cost_overrides override
    CROSS JOIN charge_sessions session ON session.vin = override.vin AND id = session_id
    WHERE override.vin = ?`,
    [vin],
  );
