import { flatPrices } from './records';

export const LOS_ANGELES = { latitude: 34.0522, longitude: -118.2437 };
export const AUSTIN = { latitude: 30.2672, longitude: -97.7431 };
export const DENVER = { latitude: 39.7392, longitude: -104.9903 };
export const MONTERREY = { latitude: 25.6866, longitude: -100.3161 };

/** A flat price for each region named, and `elsewhere` for the rest. Null is no price at all. */
export function regionalPrices(byRegion, elsewhere = 3.5) {
  return region => {
    const price = region in byRegion ? byRegion[region] : elsewhere;
    return price === null ? [] : flatPrices(price)();
  };
}
