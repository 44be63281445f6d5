import { ascending, group, groups, groupSort } from 'd3-array';
import { hasPosition, joinSpots, positionOfSpot, spotOf } from './cost/places';

// Unlike a place, a dot holds sessions of both kinds.
const spotOfAnyKind = ({ lat, lon }) =>
  spotOf({ lat, lon, isSupercharger: false });

/**
 * One dot for each place, busiest first. Its sessions are newest first, each
 * with the running total up to and including it. It has two `placeNames` where a
 * Supercharger stands beside another charger.
 */
export function groupIntoDots(sessions) {
  const located = sessions.filter(hasPosition);
  const bySpot = group(located, spotOfAnyKind);
  const spots = [...bySpot.keys()].sort(ascending);
  const centreOf = joinSpots(
    spots,
    spots.map(spot => bySpot.get(spot).length),
  );
  return groups(spots, spot => centreOf.get(spot) ?? spot)
    .map(([centre, joined]) =>
      dotAt(
        centre,
        joined.flatMap(spot => bySpot.get(spot)),
      ),
    )
    .sort((a, b) => b.sessions.length - a.sessions.length);
}

function dotAt(spot, here) {
  let totalCents = 0;
  const sessions = here
    .sort((a, b) => a.startedAt - b.startedAt)
    .map(session => ({
      ...session,
      runningCents: (totalCents += session.costCents),
    }))
    .reverse();
  return {
    key: spot,
    ...positionOfSpot(spot),
    sessions,
    totalCents,
    placeNames: groupSort(
      sessions,
      some => -some.length,
      session => session.placeName,
    ),
  };
}
