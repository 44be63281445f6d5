import { extent } from 'd3-array';
import { polygonContains } from 'd3-polygon';
import { feature } from 'topojson-client';
import atlas from 'us-atlas/states-10m.json';

// The outlines are coarse and miss small islands and shores, so a point also
// counts when one about 5 km away is inside.
const NEARBY = [-0.05, 0, 0.05].flatMap(north =>
  [-0.05, 0, 0.05].map(east => [north, east]),
);

// Along these stretches a near miss is more likely Canada or Mexico.
const BORDERLANDS = [
  { south: 47.9, north: 50, west: -125, east: -89 },
  { south: 41.6, north: 48, west: -85, east: -74 },
  { south: 44.7, north: 48, west: -74, east: -66 },
  { south: 25.5, north: 32.6, west: -117.2, east: -97.3 },
];

// Waters inside those stretches, with only US shores: Puget Sound, western Lake St. Clair, and Mackinac.
const US_WATERS = [
  { south: 47.9, north: 48.7, west: -123.18, east: -122 },
  { south: 48.7, north: 48.95, west: -122.95, east: -122 },
  { south: 42.37, north: 42.7, west: -82.93, east: -82.7 },
  { south: 45.6, north: 46.05, west: -85, east: -84.1 },
];

const boxHolds = (box, lat, lon) =>
  lat >= box.south && lat <= box.north && lon >= box.west && lon <= box.east;

let outlines = null;

function readOutlines() {
  return feature(atlas, atlas.objects.states).features.flatMap(
    ({ geometry, properties }) => {
      const polygons =
        geometry.type === 'Polygon'
          ? [geometry.coordinates]
          : geometry.coordinates;
      return polygons.map(([ring]) => {
        const [west, east] = extent(ring, point => point[0]);
        const [south, north] = extent(ring, point => point[1]);
        return { name: properties.name, ring, south, north, west, east };
      });
    },
  );
}

function stateHolding(lat, lon) {
  outlines ??= readOutlines();
  return outlines.find(
    outline =>
      boxHolds(outline, lat, lon) && polygonContains(outline.ring, [lon, lat]),
  )?.name;
}

/** The US state or territory at a position, or null. */
export function stateAt({ lat, lon }) {
  const state = stateHolding(lat, lon);
  const isIn = box => boxHolds(box, lat, lon);
  if (state || (BORDERLANDS.some(isIn) && !US_WATERS.some(isIn))) {
    return state ?? null;
  }
  return (
    NEARBY.map(([north, east]) => stateHolding(lat + north, lon + east)).find(
      Boolean,
    ) ?? null
  );
}

/** A `stateAt` for many sessions. It is asked to about 100 m, far finer than the outlines, so a home is looked up once. */
export function createStateFinder() {
  const known = new Map();
  return ({ lat, lon }) => {
    const [north, east] = [Math.round(lat * 1000), Math.round(lon * 1000)];
    const key = north * 1e6 + east;
    if (!known.has(key)) {
      known.set(
        key,
        lat === null ? null : stateAt({ lat: north / 1000, lon: east / 1000 }),
      );
    }
    return known.get(key);
  };
}
