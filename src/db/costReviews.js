export const putReviews = (vin, reviews) => [
  'INSERT OR IGNORE INTO cost_reviews VALUES (?, ?, ?, ?, ?)',
  reviews.map(review => [
    vin,
    review.sessionId,
    review.typedSessionId,
    review.typedStartedAt,
    review.typedCents,
  ]),
];

export const dropReviews = ({ vin, id }) => [
  'DELETE FROM cost_reviews WHERE vin = ? AND session_id = ?',
  [[vin, id]],
];

export const readReviews = (reader, vin) =>
  reader.all(
    `SELECT session_id AS sessionId, typed_session_id AS typedSessionId,
      typed_started_at AS typedStartedAt, typed_cents AS typedCents
    FROM cost_reviews WHERE vin = ? ORDER BY typed_started_at`,
    [vin],
  );

export const readFlaggedSessions = reader =>
  reader.all(
    `SELECT DISTINCT session.vin, session.id FROM cost_reviews review
    CROSS JOIN charge_sessions session ON session.vin = review.vin AND id = session_id
    WHERE replaced = 0`,
  );
