import { ascending, group, groups, groupSort } from 'd3-array';
import { CHARGER } from '@/config/constants';
import { hasPosition, joinSpots, positionOfSpot, spotOf } from './spots';
import { addUp } from '../cost/totals';
import { asTotal } from '../shortfalls';

// Unlike a place, a dot holds sessions of every kind.
const spotOfAnyKind = session => spotOf(session, CHARGER.slow);

/**
 * One dot for each place, busiest first. Its sessions are newest first, each
 * with the running total up to and including it. It has two `placeNames` where a
 * Supercharger stands beside another charger.
 */
export function groupIntoDots(sessions, sumsBySpot, evidence) {
  const sumsAt = group(sumsBySpot, sums => sums.spot);
  const totalOf = here =>
    asTotal(
      addUp(
        [...new Set(here.map(session => session.spot))].flatMap(spot =>
          sumsAt.get(spot),
        ),
      ),
      evidence,
    );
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
        totalOf,
      ),
    )
    .sort((a, b) => b.sessions.length - a.sessions.length);
}

function dotAt(spot, here, totalOf) {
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
    total: totalOf(here),
    placeNames: groupSort(
      sessions,
      some => -some.length,
      session => session.placeName,
    ),
  };
}
