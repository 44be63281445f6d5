import atlas from 'us-atlas/states-10m.json';
import { FUEL_REGIONS } from '@/config/fuelRegions';
import { STATES, WHOLE_US } from '@/config/states';
import { regionOf } from '@/engine/gas/regions';
import { stateAt } from '@/engine/states';

test('there are 29 areas, and the 50 states and DC each have one', () => {
  const outlined = atlas.objects.states.geometries.map(
    state => state.properties.name,
  );
  const assigned = Object.values(FUEL_REGIONS).flatMap(region => region.states);
  expect(Object.keys(FUEL_REGIONS)).toHaveLength(29);
  expect([...assigned, WHOLE_US].sort()).toEqual(Object.values(STATES).sort());
  expect(outlined.filter(name => assigned.includes(name))).toHaveLength(51);
});

test.each([
  ['Austin', 30.27, -97.74, 'STX'],
  ['El Paso', 31.78, -106.44, 'STX'],
  ['San Diego', 32.72, -117.16, 'SCA'],
  ['Treasure Island', 37.8235, -122.3706, 'SCA'],
  ['Portland', 45.52, -122.68, 'R5XCA'],
  ['Honolulu', 21.31, -157.86, 'R5XCA'],
  ['Anchorage', 61.22, -149.9, 'R5XCA'],
  ['Detroit', 42.36, -83.07, 'R20'],
  ['Buffalo', 42.89, -78.86, 'SNY'],
  ['Miami Beach', 25.79, -80.13, 'SFL'],
  ['Key West', 24.555, -81.78, 'SFL'],
  ['Washington', 38.9, -77.03, 'R1Y'],
  ['Coupeville', 48.2198, -122.6863, 'SWA'],
  ['Friday Harbor', 48.534, -123.017, 'SWA'],
  ['Grosse Pointe Shores', 42.4367, -82.8769, 'R20'],
  ['San Juan', 18.42, -66.06, 'NUS'],
])('%s is in the US', (_name, lat, lon, region) => {
  expect(regionOf(stateAt({ lat, lon }))).toBe(region);
});

test.each([
  ['Toronto', 43.65, -79.38],
  ['Windsor', 42.3, -83.02],
  ['White Rock', 49.03, -122.8],
  ['Victoria', 48.43, -123.36],
  ['Tecumseh', 42.32, -82.89],
  ['Tijuana', 32.51, -117.03],
  ['Monterrey', 25.69, -100.32],
  ['Oslo', 59.91, 10.75],
])('%s is not', (_name, lat, lon) => {
  expect(regionOf(stateAt({ lat, lon }))).toBeNull();
});
