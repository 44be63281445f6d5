import { bisectLeft } from 'd3-array';
import { CHARGER } from '@/config/constants';
import { link } from '../neighbours';

export const SAME_PLACE_METRES = 50;
// How far apart sessions with one label can be.
export const SAME_LABEL_METRES = 500;
const RADIANS = Math.PI / 180;
const METRES_IN_A_DEGREE = 6371008.8 * RADIANS;

export const hasPosition = ({ lat, lon }) => lat !== null && lon !== null;

/** How far `b` is from `a`, in metres `north` and `east`. The Earth is taken as flat between them. */
export const offsetBetween = (a, b) => ({
  north: (b.lat - a.lat) * METRES_IN_A_DEGREE,
  east:
    (b.lon - a.lon) *
    Math.cos(((a.lat + b.lat) / 2) * RADIANS) *
    METRES_IN_A_DEGREE,
});

export function metresBetween(a, b) {
  const { north, east } = offsetBetween(a, b);
  return Math.sqrt(north * north + east * east);
}

export function chargerOf({ isSupercharger, isFastCharger }) {
  if (isSupercharger) {
    return CHARGER.supercharger;
  }
  return isFastCharger ? CHARGER.fast : CHARGER.slow;
}

// A spot is a position to four decimals and a kind, as one whole number. Spots
// sort by kind, then from south to north. Each kind's first is for no position.
const STEPS = 1e4;
const ROW = 4e6;
const KIND = 2e6 * ROW;
const stepsIn = metres => Math.ceil((metres / METRES_IN_A_DEGREE) * STEPS) + 1;

export const spotOf = ({ lat, lon }, kind) =>
  kind * KIND +
  (lat === null
    ? 0
    : Math.round((lat + 91) * STEPS) * ROW + Math.round((lon + 180) * STEPS));

export const kindOfSpot = spot => Math.floor(spot / KIND);

export const isLocatedSpot = spot => spot % KIND > 0;

export const positionOfSpot = spot => ({
  lat: (Math.floor((spot % KIND) / ROW) - 91 * STEPS) / STEPS,
  lon: ((spot % ROW) - 180 * STEPS) / STEPS,
});

/** A run of spots that holds every position that a pin can draw in. */
export function spotsAround(pin) {
  const spots = [pin, ...pin.outposts].map(centre => spotOf(centre, pin.kind));
  const reach = stepsIn(SAME_LABEL_METRES) * ROW;
  return {
    first: Math.min(...spots) - reach,
    last: Math.max(...spots) + reach,
  };
}

/** For each spot that has any, the indexes of the others within reach. */
function neighboursOf(spots, metres) {
  const steps = stepsIn(metres);
  const neighbours = new Map();
  // Sorted from west to east in bands as tall as the reach, a spot's neighbours lie beside it or in the next band.
  const band = steps * ROW;
  const keys = Float64Array.from(
    spots,
    spot =>
      spot -
      (spot % band) +
      (spot % ROW) * steps +
      Math.floor((spot % band) / ROW),
  ).sort();
  const spotAt = key =>
    key - (key % band) + (key % steps) * ROW + Math.floor((key % band) / steps);
  // This is wide enough as far as 80° north.
  const width = 6 * steps * steps;

  function linkNear(key, first, lastKey) {
    for (let other = first; keys[other] <= lastKey; other++) {
      const [a, b] = [spotAt(key), spotAt(keys[other])];
      if (metresBetween(positionOfSpot(a), positionOfSpot(b)) <= metres) {
        link(neighbours, bisectLeft(spots, a), bisectLeft(spots, b));
      }
    }
  }

  for (let index = 0, above = 0; index < keys.length; index++) {
    const key = keys[index];
    while (keys[above] < key + band - width) {
      above++;
    }
    linkNear(key, index + 1, key + width);
    linkNear(key, above, key + band + width);
  }
  return neighbours;
}

/**
 * A spot joins the busiest one within reach that has joined none
 * itself. `spots` are in order, with their `counts` of sessions. It maps each
 * spot that joins another to that one.
 */
export function joinSpots(spots, counts, metres = SAME_PLACE_METRES) {
  const neighbours = neighboursOf(spots, metres);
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
