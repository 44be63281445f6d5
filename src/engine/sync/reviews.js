import { group } from 'd3-array';
import { overlap } from '../counting/spans';

// In both functions, `overrides` holds each session's own override and those
// that it already needs review for. They give the reviews to add.

const handTo = (sessions, overrides) =>
  overrides.flatMap(override =>
    sessions.map(({ id }) => ({ ...override, sessionId: id })),
  );

// A session whose times moved by a minute, with the same energy, is the same session.
const isMergeOrSplit = ({ before, after, others }) =>
  others.length > 0 || after.energyAddedKwh !== before.amount;

/** A merge or split that keeps an id: each part shows every cost typed on any of them. */
export const reviewsAfterMoves = (moves, overrides) =>
  moves.filter(isMergeOrSplit).flatMap(({ after, others }) => {
    const parts = [after, ...others];
    return handTo(
      parts,
      overrides.filter(({ sessionId }) =>
        parts.some(part => part.id === sessionId),
      ),
    );
  });

/**
 * A session that counts where a left-out one lies shows what was typed on that
 * one. It is told once, when either gets there, so a confirmed cost stays confirmed.
 */
export function reviewsForHeirs(sessions, overrides, isNewlyThere) {
  const overridesOf = group(overrides, override => override.sessionId);
  return sessions
    .filter(session => session.reason && overridesOf.has(session.id))
    .flatMap(gone => {
      const heirs = sessions.filter(
        heir =>
          !heir.reason &&
          overlap(heir, gone) &&
          (isNewlyThere(gone) || isNewlyThere(heir)),
      );
      // An override that is back in force on its own session was not lost.
      const lost = overridesOf
        .get(gone.id)
        .filter(({ overriddenSessionId }) =>
          heirs.every(heir => heir.id !== overriddenSessionId),
        );
      return handTo(heirs, lost);
    });
}
