import zoneNameAt from '@photostructure/tz-lookup';
import { cross, range } from 'd3-array';
import { DAY } from '@/config/constants';
import { zoneNamed } from '../zones';
import { metresBetween } from './spots';

// The bundled map is coarse, but has the right zone within this of every US town.
const NEAR_METRES = 50000;
const DEGREES = range(-20, 21).map(step => step / 20);

const clocksOf = (zone, now) =>
  [0, 91, 182, 273].map(days => zone.offsetAt(now - days * DAY)).join();

/** A zone's name for each set of clocks that is kept near a position, `first` or the map's own first. */
export function zonesNear(
  position,
  now,
  first = zoneNameAt(position.lat, position.lon),
) {
  const around = cross(DEGREES, DEGREES, (north, east) => ({
    lat: position.lat + north,
    lon: position.lon + east,
  })).filter(
    point =>
      Math.abs(point.lat) <= 90 &&
      Math.abs(point.lon) <= 180 &&
      metresBetween(position, point) <= NEAR_METRES,
  );
  const names = [
    ...new Set([first, ...around.map(({ lat, lon }) => zoneNameAt(lat, lon))]),
  ];
  const clocks = names.map(name => clocksOf(zoneNamed(name), now));
  return names.filter((_, index) => clocks.indexOf(clocks[index]) === index);
}

/** The phone's zone if its clocks are kept near the position, or else the map's. */
export function startingZone(position, phoneZone, now) {
  const names = zonesNear(position, now);
  return (
    names.find(
      name => clocksOf(zoneNamed(name), now) === clocksOf(phoneZone, now),
    ) ?? names[0]
  );
}
