// Rough spots around Austin, Texas. None is anyone's address.
export const HOME = [30.3265, -97.7712];
export const OFFICES = [
  [30.4021, -97.7253],
  [30.2236, -97.6171],
];
export const ERRANDS = [
  [30.3589, -97.7331],
  [30.2669, -97.7729],
  [30.2999, -97.7041],
  [30.3921, -97.8842],
  [30.2341, -97.8231],
];
export const TRIPS = [
  {
    town: 'Columbus',
    charger: [29.6897, -96.5386],
    destination: [29.7604, -95.3698],
  },
  {
    town: 'Waco',
    charger: [31.5822, -97.1093],
    destination: [32.7767, -96.797],
  },
  {
    town: 'San Marcos',
    charger: [29.8275, -97.9796],
    destination: [29.4241, -98.4936],
  },
];

/** How Tessie would describe a place where the sample cars charge. */
export function describePlace(place) {
  const town = TRIPS.find(trip => trip.charger === place)?.town ?? 'Austin';
  const labels = new Map([
    [HOME, 'Home'],
    [OFFICES[0], 'Campus'],
    [OFFICES[1], 'Work'],
  ]);
  return {
    location: `1 Sample Road, ${town}, Texas, United States`,
    saved_location: labels.get(place) ?? null,
  };
}

const MILES_PER_DEGREE = 69;
const ROAD_WINDING = 1.22;

export function roadMiles([latA, lonA], [latB, lonB]) {
  const east = (lonB - lonA) * Math.cos((latA * Math.PI) / 180);
  return Math.hypot(latB - latA, east) * MILES_PER_DEGREE * ROAD_WINDING;
}

/** A winding line between a drive's ends, as Tessie's "lat,lon" strings. */
export function windingPath(drive) {
  const STEPS = 24;
  const north = drive.ending_latitude - drive.starting_latitude;
  const east = drive.ending_longitude - drive.starting_longitude;
  return Array.from({ length: STEPS + 1 }, (_, step) => {
    const along = step / STEPS;
    const aside =
      0.12 * Math.sin(along * Math.PI) + 0.03 * Math.sin(along * 6 * Math.PI);
    const lat = drive.starting_latitude + north * along - east * aside;
    const lon = drive.starting_longitude + east * along + north * aside;
    return `${lat.toFixed(6)},${lon.toFixed(6)}`;
  });
}
