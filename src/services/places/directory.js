import { CHARGER } from '@/config/constants';
import { readPins, readSpots } from '@/db/places';
import { readSettings } from '@/db/settings';
import { createDirectory } from '@/engine/places/directory';
import { busiestOf } from '@/engine/places/names';

// Each page of a list needs it, and it takes all history to make.
const lastMade = new WeakMap();

/** Every place of every vehicle, from all history, so that a place is the same in any period. */
export async function readDirectory(reader) {
  const version = await reader.version();
  if (lastMade.get(reader)?.version !== version) {
    const [rows, pins, { units }] = await Promise.all([
      readSpots(reader),
      readPins(reader),
      readSettings(reader),
    ]);
    lastMade.set(reader, {
      version,
      directory: createDirectory(rows, pins, units),
    });
  }
  return lastMade.get(reader).directory;
}

/** The sessions with `placeId` and `placeName`. */
export const withPlaceNames = ({ placeOf }, sessions) =>
  sessions.map(session => {
    const { id, name } = placeOf(session.spot, session.pinId);
    return { ...session, placeId: id, placeName: name };
  });

/** The busiest place with a slow charger. */
export const homeIn = ({ places }) =>
  busiestOf(places.filter(place => place.kind === CHARGER.slow));

/** Whether a place is called home or, where none is, may well be it. */
export function mayBeHome(directory, place) {
  const isCalledHome = ({ kind, givenName }) =>
    kind === CHARGER.slow && /^(my )?home$/i.test(givenName);
  return directory.places.some(isCalledHome)
    ? isCalledHome(place)
    : place === homeIn(directory) &&
        place.givenName !== place.labelled?.savedLocation;
}

const NOWHERE = { spots: [], pinId: null };

/** A screen's filter, `{ placeId }` or `{ estimated }`, as the database takes it. */
export const resolveFilter = ({ find }, { placeId, estimated } = {}) =>
  placeId === undefined ? { estimated } : { place: find(placeId) ?? NOWHERE };
