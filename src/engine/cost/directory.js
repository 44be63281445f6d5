import { isLocatedSpot, isSuperchargerSpot, joinSpots, spotOf } from './places';

const unpinned = id => ({
  id,
  pinId: null,
  ownName: null,
  rates: [],
  isSupercharger: isSuperchargerSpot(id),
  spots: [id],
});

/**
 * Sorts spots into places: the pinned ones, and the rest by the dots' rule. A
 * place is a Pin with `id` and `spots`, or has no `pinId` and no position.
 * Most are a single spot, so those are made only when they are asked for.
 */
export function createDirectory({ spots, pinIds, counts }, pins) {
  const pinned = new Map(
    pins.map(pin => [pin.pinId, { ...pin, id: spotOf(pin), spots: [] }]),
  );
  const isLoose = (_, index) => pinIds[index] === null;
  pinIds.forEach(
    (pinId, index) => pinId && pinned.get(pinId).spots.push(spots[index]),
  );
  const centreOf = joinSpots(spots.filter(isLoose), counts.filter(isLoose));

  const loose = new Map();
  function placeOf(spot, pinId) {
    if (pinId !== null) {
      return pinned.get(pinId);
    }
    const centre = centreOf.get(spot) ?? spot;
    return loose.get(centre) ?? loose.set(centre, unpinned(centre)).get(centre);
  }
  centreOf.forEach((centre, spot) => placeOf(centre, null).spots.push(spot));

  return {
    placeOf,
    /** Any spot of a place finds it, so an id stays good when the centre moves. */
    find(id) {
      const index = spots.indexOf(id);
      return (
        [...pinned.values()].find(place => place.id === id) ??
        (index < 0 ? null : placeOf(id, pinIds[index]))
      );
    },
    /** Each place once, with the sessions of all vehicles there. */
    sessionCounts() {
      const sessions = new Map();
      spots.forEach((spot, index) => {
        const place = placeOf(spot, pinIds[index]);
        sessions.set(place, (sessions.get(place) ?? 0) + counts[index]);
      });
      return sessions;
    },
  };
}

/** The owner's name, else Tessie's label, else the town. `labels` are its spots' `[savedLocation, town]`. */
export function nameOfPlace({ id, ownName, isSupercharger }, labels) {
  if (!isLocatedSpot(id)) {
    return isSupercharger ? 'Supercharger, no position' : 'No position';
  }
  const known = part => labels.find(label => label[part] !== null)?.[part];
  const given = ownName ?? known(0);
  if (given) {
    return given;
  }
  const town = known(1);
  if (isSupercharger) {
    return town ? `Supercharger, ${town}` : 'Supercharger';
  }
  return town ?? 'Unnamed place';
}
