import { namePlaces } from './names';
import { labelOf } from './pins';
import {
  isLocatedSpot,
  joinSpots,
  kindOfSpot,
  SAME_LABEL_METRES,
  spotOf,
} from './spots';

const newTally = () => ({ spots: [], counts: [] });

function count(tally, spot, sessions) {
  if (tally.spots.at(-1) === spot) {
    tally.counts[tally.counts.length - 1] += sessions;
  } else {
    tally.spots.push(spot);
    tally.counts.push(sessions);
  }
}

/** For spots with no pin: the `centreOf` those near each other, and the `placeIdOf` all that a label joins. */
function joinLooseSpots(rows) {
  const all = newTally();
  const byLabel = new Map();
  for (const { spot, pinId, sessions, savedLocation } of rows) {
    const label = labelOf(kindOfSpot(spot), savedLocation);
    if (pinId === null && isLocatedSpot(spot)) {
      count(all, spot, sessions);
      if (label) {
        count(
          byLabel.get(label) ?? byLabel.set(label, newTally()).get(label),
          spot,
          sessions,
        );
      }
    }
  }
  const centres = joinSpots(all.spots, all.counts);
  const centreOf = spot => centres.get(spot) ?? spot;
  const hosts = new Map();
  const hostOf = centre =>
    hosts.has(centre) ? hostOf(hosts.get(centre)) : centre;
  const placeIdOf = spot => hostOf(centreOf(spot));
  for (const { spots, counts } of byLabel.values()) {
    joinSpots(spots, counts, SAME_LABEL_METRES).forEach((host, guest) => {
      if (placeIdOf(guest) !== placeIdOf(host)) {
        hosts.set(placeIdOf(guest), placeIdOf(host));
      }
    });
  }
  return { centreOf, placeIdOf };
}

const newPlace = (id, pin = null) => ({
  id,
  kind: kindOfSpot(id),
  pin,
  pinId: pin && pin.pinId,
  spots: [],
  sessions: 0,
  labelled: null,
  town: null,
});

/**
 * Sorts all sessions into places. `rows` tally them, in order of spot. A place has
 * an `id`, which is the spot at its centre, a `kind`, its `pin` or null, its `spots`,
 * its count of `sessions`, and a `name` that no other has.
 */
export function createDirectory(rows, pins, units) {
  const { centreOf, placeIdOf } = joinLooseSpots(rows);
  const pinned = new Map(
    pins.map(pin => [pin.pinId, newPlace(spotOf(pin, pin.kind), pin)]),
  );
  const loose = new Map();

  function placeOf(spot, pinId) {
    if (pinId !== null) {
      return pinned.get(pinId);
    }
    const id = placeIdOf(spot);
    return loose.get(id) ?? loose.set(id, newPlace(id)).get(id);
  }

  for (const row of rows) {
    const place = placeOf(row.spot, row.pinId);
    place.spots.push(row.spot);
    place.sessions += row.sessions;
    place.town ??= row.town;
    if (row.savedLocation !== null && !(place.labelled?.latest > row.latest)) {
      place.labelled = row;
    }
  }
  const places = [...pinned.values(), ...loose.values()];
  namePlaces(places, units);

  return {
    places,
    placeOf,

    /** Any spot of a place finds it, so an id stays good when the centre moves. */
    find(id) {
      const row = rows.find(({ spot }) => spot === id);
      return (
        places.find(place => place.id === id) ??
        (row ? placeOf(id, row.pinId) : null)
      );
    },

    /** The further `centres` and the `labels` by which a pin would reach all of a place. */
    reachOf(place) {
      const here = rows.filter(row => placeOf(row.spot, row.pinId) === place);
      const distinct = valueOf => [...new Set(here.map(valueOf))];
      return {
        centres: distinct(row => centreOf(row.spot)).filter(
          centre => centre !== place.id,
        ),
        labels: distinct(row => labelOf(place.kind, row.savedLocation)).filter(
          Boolean,
        ),
      };
    },
  };
}
