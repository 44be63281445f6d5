import { readLabels, readPins, readSpots } from '@/db/places';
import { createDirectory, nameOfPlace } from '@/engine/cost/directory';

/** Every place of every vehicle, from all history, so that a place is the same in any period. */
export const readDirectory = async reader =>
  createDirectory(
    ...(await Promise.all([readSpots(reader), readPins(reader)])),
  );

/** The names of `places`, in order. */
export async function readNames(reader, places) {
  const labels = await readLabels(
    reader,
    places.flatMap(place => place.spots),
  );
  let first = 0;
  return places.map(place =>
    nameOfPlace(place, labels.slice(first, (first += place.spots.length))),
  );
}

/** The sessions with `placeId` and `placeName`. Many calls can share one `directory`. */
export async function withPlaceNames(reader, sessions, directory) {
  const { placeOf } = directory ?? (await readDirectory(reader));
  const ofSessions = sessions.map(({ spot, pinId }) => placeOf(spot, pinId));
  const places = [...new Set(ofSessions)];
  const names = await readNames(reader, places);
  const nameOf = new Map(places.map((place, index) => [place, names[index]]));
  return sessions.map((session, index) => ({
    ...session,
    placeId: ofSessions[index].id,
    placeName: nameOf.get(ofSessions[index]),
  }));
}
