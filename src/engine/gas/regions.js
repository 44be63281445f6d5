import { bisectRight } from 'd3-array';
import { FUEL_REGIONS, US_AVERAGE } from '@/config/fuelRegions';
import { stateAt } from './states';

/**
 * The regions that price one vehicle's drives, in order. A drive takes the
 * first region that ends after it starts, and the last one never ends.
 *
 * @typedef {{ regions: string[], ends: number[] }} Route
 */

const REGIONS_BY_STATE = new Map(
  Object.entries(FUEL_REGIONS).flatMap(([code, { states }]) =>
    states.map(state => [state, code]),
  ),
);

/** The narrowest region at a position, or null outside the US. */
export function regionAt(position) {
  const state = stateAt(position);
  return state && (REGIONS_BY_STATE.get(state) ?? US_AVERAGE);
}

// To about 100 m, far finer than the outlines, so that a home is looked up once.
const coarse = degrees => Math.round(degrees * 1000) / 1000;

/**
 * Of sessions given as [startedAt, lat, lon], oldest first: how many are in the
 * US and abroad, and the `arrivals`, a flat list of the start and region of the
 * first one in the US and of each that changes the region.
 */
export function locateSessions(sessions) {
  const known = new Map();
  const located = { arrivals: [], inUs: 0, abroad: 0 };
  for (const [startedAt, exactLat, exactLon] of sessions) {
    const [lat, lon] = [coarse(exactLat), coarse(exactLon)];
    const spot = `${lat},${lon}`;
    if (!known.has(spot)) {
      known.set(spot, regionAt({ lat, lon }));
    }
    const region = known.get(spot);
    located[region === null ? 'abroad' : 'inUs']++;
    if (region !== null && region !== located.arrivals.at(-1)) {
      located.arrivals.push(startedAt, region);
    }
  }
  return located;
}

export const stayingIn = region => ({ regions: [region], ends: [Infinity] });

/** The Route through `arrivals`. One at the very instant of a drive is not before it. */
export function routeThrough(arrivals) {
  let current = arrivals[1] ?? US_AVERAGE;
  const regions = [current];
  const ends = [];
  for (let index = 2; index < arrivals.length; index += 2) {
    if (arrivals[index + 1] !== current) {
      current = arrivals[index + 1];
      regions.push(current);
      ends.push(arrivals[index] + 1);
    }
  }
  ends.push(Infinity);
  return { regions, ends };
}

export const regionOnRoute = ({ regions, ends }, instant) =>
  regions[bisectRight(ends, instant)];
