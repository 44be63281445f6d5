import { CHARGER } from '@/config/constants';
import {
  chargerOf,
  metresBetween,
  SAME_LABEL_METRES,
  SAME_PLACE_METRES,
} from './spots';

/** What joins sessions that lie further apart. A Supercharger's stalls need no label for that. */
export const labelOf = (kind, savedLocation) =>
  kind === CHARGER.supercharger ? 'Supercharger' : savedLocation;

export function metresFromPin(pin, position) {
  let metres = metresBetween(pin, position);
  for (let index = 0; index < pin.outposts.length; index++) {
    metres = Math.min(metres, metresBetween(pin.outposts[index], position));
  }
  return metres;
}

/** The nearest pin of its kind that reaches a session, or null. One with a rate comes first, so a name moves no cost. */
export function pinFor(session, pins) {
  const kind = chargerOf(session);
  let [nearest, least] = [null, Infinity];
  for (let index = 0; index < pins.length && session.lat !== null; index++) {
    const pin = pins[index];
    const metres = pin.kind === kind ? metresFromPin(pin, session) : Infinity;
    const rank = pin.rates.length > 0 ? metres : metres + 2 * SAME_LABEL_METRES;
    if (
      rank < least &&
      (metres <= SAME_PLACE_METRES ||
        (metres <= SAME_LABEL_METRES &&
          pin.labels.includes(labelOf(kind, session.savedLocation))))
    ) {
      nearest = pin;
      least = rank;
    }
  }
  return nearest;
}

/** `host` with all that `guest` reached. The guest's rates hold only if the host has none. */
export const joinPins = (host, guest) => ({
  ...host,
  ...(host.rates.length === 0 &&
    guest.rates.length > 0 && { rates: guest.rates, zone: guest.zone }),
  outposts: [
    ...host.outposts,
    { lat: guest.lat, lon: guest.lon },
    ...guest.outposts,
  ],
  labels: [...new Set([...host.labels, ...guest.labels])],
});

/**
 * The pins that have `changed` once each knows the labels of its `sessions`, and those
 * `dropped`: one with only a name joins a neighbour with its label, and brings the name.
 */
export function learnLabels(pins, sessions) {
  const byId = new Map(pins.map(pin => [pin.pinId, pin]));
  for (const session of sessions) {
    const pin = byId.get(session.pinId);
    const label = labelOf(pin?.kind, session.savedLocation);
    if (pin && label && !pin.labels.includes(label)) {
      byId.set(pin.pinId, { ...pin, labels: [...pin.labels, label] });
    }
  }
  for (const guest of byId.values()) {
    const host = [...byId.values()].find(
      other =>
        other !== guest &&
        other.kind === guest.kind &&
        other.labels.some(label => guest.labels.includes(label)) &&
        metresFromPin(other, guest) <= SAME_LABEL_METRES,
    );
    if (host && guest.rates.length === 0) {
      const ownName = [...new Set([host.ownName, guest.ownName])]
        .filter(Boolean)
        .join(' / ');
      byId
        .set(host.pinId, { ...joinPins(host, guest), ownName })
        .delete(guest.pinId);
    }
  }
  return {
    changed: [...byId.values()].filter(pin => !pins.includes(pin)),
    dropped: pins.filter(pin => !byId.has(pin.pinId)),
  };
}
