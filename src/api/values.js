const DECIMAL = /^-?\d+(\.\d+)?$/;
const LONGEST_NAME = 100;

export const nameOf = value =>
  (typeof value === 'string' && value.trim().slice(0, LONGEST_NAME)) || null;

/** A number within bounds, or null. Never 0 for a blank, as `Number` gives. */
export function numberBetween(value, lowest, highest) {
  const number =
    typeof value === 'string' && DECIMAL.test(value) ? Number(value) : value;
  return typeof number === 'number' && number >= lowest && number <= highest
    ? number
    : null;
}

/** Missing, impossible and 0,0 positions are all no position. */
export function positionOf(latitude, longitude) {
  const lat = numberBetween(latitude, -90, 90);
  const lon = numberBetween(longitude, -180, 180);
  return lat === null || lon === null || (lat === 0 && lon === 0)
    ? { lat: null, lon: null }
    : { lat, lon };
}
