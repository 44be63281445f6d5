import { group } from 'd3-array';
import { shareAny } from '../counting/evidence';
import { overlap } from '../counting/spans';

// In both functions, `overrides` holds each session's own override and those
// that it already needs review for. They give the reviews to add.

const handTo = (sessions, overrides) =>
  overrides.flatMap(override =>
    sessions.map(({ id }) => ({ ...override, sessionId: id })),
  );

/** A merge or split that keeps an id: each part shows every cost typed on any of them. */
export const reviewsAfterMoves = (moves, sessions, overrides) =>
  moves.flatMap(({ before, after }) => {
    const parts = [
      after,
      ...sessions.filter(
        other =>
          other !== after && overlap(other, before) && !overlap(other, after),
      ),
    ];
    // A session whose times moved by a minute, with the same energy, is the same session.
    const isSame = parts.length === 1 && after.energyAddedKwh === before.amount;
    return isSame
      ? []
      : handTo(
          parts,
          overrides.filter(({ sessionId }) =>
            parts.some(part => part.id === sessionId),
          ),
        );
  });

/**
 * A session that counts in the place of a left-out one shows what was typed on that
 * one. It is told once, when either gets there, so a confirmed cost stays
 * confirmed, also under a new id. A twin has the typed cost itself.
 */
export function reviewsForHeirs(entries, overrides) {
  const overridesOf = group(overrides, override => override.sessionId);
  const wasThere = ({ event }) => event.twins.some(twin => twin.didCount);
  return entries
    .filter(gone => gone.reason && overridesOf.has(gone.id))
    .flatMap(gone =>
      gone.neighbours
        .filter(
          heir =>
            !heir.reason &&
            (heir.event === gone.event || shareAny(gone, heir)) &&
            (gone.didCount || !wasThere(heir)),
        )
        .flatMap(heir =>
          handTo(
            [heir],
            overridesOf.get(gone.id).filter(
              ({ overriddenSessionId: typedOn, isReview }) =>
                // An override that is back in force on its own session was not lost.
                !gone.neighbours.some(
                  other => other.id === typedOn && !other.reason,
                ) &&
                (isReview || heir.event !== gone.event),
            ),
          ),
        ),
    );
}

/** The sessions that lack the typed cost which a twin has, each with its `cents`. */
export const costsFromTwins = entries =>
  entries
    .filter(entry => entry.overrideCents === null)
    .flatMap(({ id, event }) => {
      const typed = event.twins.find(twin => twin.overrideCents !== null);
      return typed ? { id, cents: typed.overrideCents } : [];
    });
