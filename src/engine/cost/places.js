const SAME_PLACE_METRES = 50;
const RADIANS = Math.PI / 180;
const SAME_PLACE_DEGREES = SAME_PLACE_METRES / (6371008.8 * RADIANS);

export const hasPosition = ({ lat, lon }) => lat !== null && lon !== null;

// Over 50 m the Earth is flat to far under a millimetre.
export function isSamePlace(a, b) {
  const north = a.lat - b.lat;
  if (north > SAME_PLACE_DEGREES || north < -SAME_PLACE_DEGREES) {
    return false;
  }
  const east = (a.lon - b.lon) * Math.cos(a.lat * RADIANS);
  return north * north + east * east <= SAME_PLACE_DEGREES ** 2;
}

/** A box that holds every position at the same place, with room to spare. */
export function boxAround({ lat, lon }) {
  const height = 2 * SAME_PLACE_DEGREES;
  const width = height / Math.cos(lat * RADIANS);
  return {
    south: lat - height,
    north: lat + height,
    west: lon - width,
    east: lon + width,
  };
}
