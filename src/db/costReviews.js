export const putReviews = (vin, reviews) => [
  'INSERT OR IGNORE INTO cost_reviews (vin, session_id, overridden_session_id, overridden_started_at, override_cents) VALUES (?, ?, ?, ?, ?)',
  reviews.map(review => [
    vin,
    review.sessionId,
    review.overriddenSessionId,
    review.overriddenStartedAt,
    review.overrideCents,
  ]),
];

export const dropReviews = ({ vin, id }) => [
  'DELETE FROM cost_reviews WHERE vin = ? AND session_id = ?',
  [[vin, id]],
];

export const readReviews = (reader, vin) =>
  reader.all(
    `SELECT session_id AS sessionId, overridden_session_id AS overriddenSessionId,
      overridden_started_at AS overriddenStartedAt, override_cents AS overrideCents, true AS isReview
    FROM cost_reviews WHERE vin = ? ORDER BY overridden_started_at`,
    [vin],
  );

export const readSessionsToReview = reader =>
  reader.all(
    `SELECT DISTINCT session.vin, session.id FROM cost_reviews review
    CROSS JOIN charge_sessions session ON session.vin = review.vin AND id = session_id
    WHERE left_out = 0`,
  );

/** For sessions that count again, so that what was typed on them is in force. */
export const dropReviewsAbout = (vin, ids) => [
  'DELETE FROM cost_reviews WHERE vin = ? AND overridden_session_id = ? AND session_id <> overridden_session_id',
  ids.map(id => [vin, id]),
];
