// A session whose times moved by a minute, with the same energy, is the same session.
const isMergeOrSplit = ({ before, after, others }) =>
  others.length > 0 || after.energyAddedKwh !== before.energyAddedKwh;

/**
 * Flags each session that remains after a merge or split with every cost that
 * the owner typed on the sessions in it. `overrides` holds a session's own
 * override and those that it is already flagged with.
 */
export function reviewsAfter(reshapes, overrides) {
  return reshapes
    .filter(isMergeOrSplit)
    .flatMap(({ before, after, others }) => {
      const remainingIds = [...others, ...(after ? [after] : [])].map(
        session => session.id,
      );
      return overrides
        .filter(
          ({ sessionId }) =>
            sessionId === before.id || remainingIds.includes(sessionId),
        )
        .flatMap(override =>
          remainingIds.map(sessionId => ({ ...override, sessionId })),
        );
    });
}
