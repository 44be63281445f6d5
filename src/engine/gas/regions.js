import { bisectRight } from 'd3-array';
import { FUEL_REGIONS, US_AVERAGE } from '@/config/fuelRegions';

/**
 * The regions that price one vehicle's drives, in order. A drive takes the
 * first region that ends after it starts, and the last one never ends.
 *
 * @typedef {{ regions: string[], ends: number[] }} Itinerary
 */

const REGIONS_BY_STATE = new Map(
  Object.entries(FUEL_REGIONS).flatMap(([code, { states }]) =>
    states.map(state => [state, code]),
  ),
);

/** The narrowest region that holds a state, or null for none. */
export const regionOf = state =>
  state && (REGIONS_BY_STATE.get(state) ?? US_AVERAGE);

/**
 * Of sessions given as [startedAt, state], oldest first: how many are in the
 * US and abroad, and the `crossings`, a flat list of the start and region of the
 * first one in the US and of each that changes the region.
 */
export function locateSessions(sessions) {
  const located = { crossings: [], inUs: 0, abroad: 0 };
  for (const [startedAt, state] of sessions) {
    const region = regionOf(state);
    located[region === null ? 'abroad' : 'inUs']++;
    if (region !== null && region !== located.crossings.at(-1)) {
      located.crossings.push(startedAt, region);
    }
  }
  return located;
}

export const stayingIn = region => ({ regions: [region], ends: [Infinity] });

/** The Itinerary through `crossings`. One at the very instant of a drive is not before it. */
export function itineraryThrough(crossings) {
  let current = crossings[1] ?? US_AVERAGE;
  const regions = [current];
  const ends = [];
  for (let index = 2; index < crossings.length; index += 2) {
    if (crossings[index + 1] !== current) {
      current = crossings[index + 1];
      regions.push(current);
      ends.push(crossings[index] + 1);
    }
  }
  ends.push(Infinity);
  return { regions, ends };
}

export const regionAtTime = ({ regions, ends }, instant) =>
  regions[bisectRight(ends, instant)];
