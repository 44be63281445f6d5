import { greatest } from 'd3-array';
import { CHARGER } from '@/config/constants';
import { MASK } from '@/config/labels';
import { isLocatedSpot, offsetBetween, positionOfSpot } from './spots';

const METRES_IN = { mi: 1609.344, km: 1000 };
const DIRECTIONS = ['S', 'SW', 'W', 'NW', 'N', 'NE', 'E', 'SE', 'S'];
const NO_POSITION = {
  [CHARGER.slow]: 'No position',
  [CHARGER.supercharger]: 'Supercharger, no position',
  [CHARGER.fast]: 'Fast charger, no position',
};

/** The owner's name, else Tessie's latest label, else the town. */
function givenNameOf({ id, kind, pin, labelled, town }) {
  if (!isLocatedSpot(id)) {
    return NO_POSITION[kind];
  }
  const label = labelled?.savedLocation;
  const name = pin?.ownName ?? (label?.startsWith(MASK) ? null : label);
  if (kind === CHARGER.supercharger) {
    return name ?? (town ? `Supercharger, ${town}` : 'Supercharger');
  }
  return name ?? town ?? 'Unnamed place';
}

function whereFrom(origin, place, units) {
  const { north, east } = offsetBetween(origin, positionOfSpot(place.id));
  const distance = Math.sqrt(north * north + east * east) / METRES_IN[units];
  const rounded =
    distance < 3
      ? Math.max(Math.round(distance * 10), 1) / 10
      : Math.round(distance);
  return `${rounded} ${units} ${DIRECTIONS[Math.round((Math.atan2(east, north) * 4) / Math.PI) + 4]}`;
}

export const busiestOf = places =>
  greatest(
    places.filter(place => isLocatedSpot(place.id) && place.sessions > 0),
    place => place.sessions,
  );

/** Gives each place its `givenName`, and a `name` of its own: namesakes say where they lie from the busiest place. */
export function namePlaces(places, units) {
  const uses = new Map();
  const noteUse = name => uses.set(name, (uses.get(name) ?? 0) + 1).get(name);
  for (const place of places) {
    place.name = place.givenName = givenNameOf(place);
    if (place.sessions > 0) {
      noteUse(place.name);
    }
  }
  const busiest = busiestOf(places);
  const origin = busiest && positionOfSpot(busiest.id);
  for (const place of places.filter(
    each => uses.get(each.name) > 1 && each !== busiest,
  )) {
    const name = `${place.name}, ${whereFrom(origin, place, units)}`;
    const turn = noteUse(name);
    place.name = turn > 1 ? `${name} (${turn})` : name;
  }
}
