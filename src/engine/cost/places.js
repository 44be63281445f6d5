const SAME_PLACE_METRES = 50;
const RADIANS = Math.PI / 180;
const METRES_IN_A_DEGREE = 6371008.8 * RADIANS;
const SAME_PLACE_DEGREES = SAME_PLACE_METRES / METRES_IN_A_DEGREE;

export const hasPosition = ({ lat, lon }) => lat !== null && lon !== null;

// In square degrees of latitude. Over 50 m the Earth is flat to far under a millimetre.
function squaredDistance(a, b) {
  const north = a.lat - b.lat;
  const east = (a.lon - b.lon) * Math.cos(a.lat * RADIANS);
  return north * north + east * east;
}

export const metresBetween = (a, b) =>
  Math.sqrt(squaredDistance(a, b)) * METRES_IN_A_DEGREE;

const SAME_PLACE_SQUARED = SAME_PLACE_DEGREES ** 2;

const isSamePlace = (a, b) => squaredDistance(a, b) <= SAME_PLACE_SQUARED;

/** The nearest pinned place of the session's kind within 50 m, or null. */
export function nearestPin(session, pins) {
  let nearest = null;
  let least = SAME_PLACE_SQUARED;
  for (let index = 0; index < pins.length && session.lat !== null; index++) {
    const pin = pins[index];
    if (pin.isSupercharger === session.isSupercharger) {
      const distance = squaredDistance(pin, session);
      if (distance <= least) {
        nearest = pin;
        least = distance;
      }
    }
  }
  return nearest;
}

// A spot is a position to four decimals and a kind, as one whole number. Spots
// sort by kind, then from south to north. Each kind's first is for no position.
const STEPS = 1e4;
const ROW = 4e6;
const KIND = 2e6 * ROW;
const ROWS_IN_REACH = Math.ceil(SAME_PLACE_DEGREES * STEPS) + 1;

export const spotOf = ({ lat, lon, isSupercharger }) =>
  (isSupercharger ? KIND : 0) +
  (lat === null
    ? 0
    : Math.round((lat + 91) * STEPS) * ROW + Math.round((lon + 180) * STEPS));

export const isSuperchargerSpot = spot => spot >= KIND;

export const isLocatedSpot = spot => spot % KIND > 0;

export const positionOfSpot = spot => ({
  lat: (Math.floor((spot % KIND) / ROW) - 91 * STEPS) / STEPS,
  lon: ((spot % ROW) - 180 * STEPS) / STEPS,
});

/** A run of spots that holds every position within 50 m of a pin, and of its kind. */
export const spotsAround = pin => ({
  first: spotOf(pin) - ROWS_IN_REACH * ROW,
  last: spotOf(pin) + ROWS_IN_REACH * ROW,
});

/** For each spot that has any, the indexes of the others within 50 m. */
function neighboursOf(spots) {
  const neighbours = new Map();
  const link = (index, other) =>
    neighbours.get(index)?.push(other) ?? neighbours.set(index, [other]);
  for (let index = 0; index < spots.length; index++) {
    const spot = spots[index];
    const last = spot + ROWS_IN_REACH * ROW;
    for (let other = index + 1; spots[other] <= last; other++) {
      // Most are far to the east or west, which is quick to see. This holds to 88° north.
      const east = (spots[other] % ROW) - (spot % ROW);
      if (
        east * east < 2e4 &&
        isSamePlace(positionOfSpot(spot), positionOfSpot(spots[other]))
      ) {
        link(index, other);
        link(other, index);
      }
    }
  }
  return neighbours;
}

/**
 * The dots' rule: a spot joins the busiest one within 50 m that has joined none
 * itself. `spots` are in order, with their `counts` of sessions. It maps each
 * spot that joins another to that one.
 */
export function joinSpots(spots, counts) {
  const neighbours = neighboursOf(spots);
  const busiestFirst = [...neighbours.keys()].sort(
    (a, b) => counts[b] - counts[a] || a - b,
  );
  const centreOf = new Map();
  const centres = new Set();
  for (const index of busiestFirst) {
    if (!centreOf.has(spots[index])) {
      centres.add(index);
      neighbours
        .get(index)
        .filter(other => !centres.has(other) && !centreOf.has(spots[other]))
        .forEach(other => centreOf.set(spots[other], spots[index]));
    }
  }
  return centreOf;
}
