import { createLocalSources } from '@/api/local/localSources';
import { createSampleSources } from '@/api/local/sampleSources';
import { readCharges, readDrives, readPath } from '@/api/tessieRecords';
import { readVehicle } from '@/api/tessieVehicles';
import { DAY } from '@/config/constants';
import {
  charge,
  daysAgo,
  drive,
  flatPrices,
  NOW,
  vehicle,
  VIN,
} from '../support/records';
import { setUpWorld, testClock } from '../support/testOwner';

const world = setUpWorld();

test('a vehicle is named and dated from its state, or else from its VIN', () => {
  const state = {
    access_type: 'DRIVER',
    display_name: ' ',
    vehicle_state: { vehicle_name: 'Red' },
    vehicle_config: { car_type: 'lychee' },
  };
  expect([
    readVehicle({ vin: VIN }),
    readVehicle({ vin: '5YJSA1E20VF000009', last_state: state }),
  ]).toEqual([
    {
      vin: VIN,
      displayName: 'Model Y 000001',
      model: 'Model Y',
      year: 2023,
      isDriver: null,
    },
    {
      vin: '5YJSA1E20VF000009',
      displayName: 'Red',
      model: 'Model S',
      year: 2027,
      isDriver: true,
    },
  ]);
});

test('junk in a list is malformed, and never a record', () => {
  const good = drive(NOW, 5);
  const junk = [
    null,
    7,
    'text',
    [],
    {},
    { ...good, id: null },
    { ...good, ended_at: 1e9 },
    { ...good, started_at: NOW },
    { ...good, odometer_distance: 1e300 },
  ];
  const { records, malformed } = readDrives(junk);
  expect([records, malformed.length]).toEqual([[], junk.length]);
  expect(readPath([null, 'x', '1.5, 2.5', '91,0'])).toEqual([
    { lat: 1.5, lon: 2.5 },
  ]);
});

test('a missing cost is none, and numbers may come as text', () => {
  const { records } = readCharges([
    charge(NOW, '40.5', { cost: undefined }),
    charge(NOW, 1, { cost: '4.76' }),
  ]);
  expect(
    records.map(record => [record.energyAddedKwh, record.sourceCost]),
  ).toEqual([
    [40.5, null],
    [1, 4.76],
  ]);
});

test.each([
  [401, 'unauthorized'],
  [403, 'unauthorized'],
  [429, 'rate-limited'],
  ['timeout', 'offline'],
  ['no-network', 'offline'],
])('both stand-ins can give %s', async (fault, kind) => {
  const faults = { tessie: fault, eia: fault };
  const owner = await world.owner({
    sources: createLocalSources({
      getVehicles: () => [vehicle()],
      getPrices: flatPrices(3),
      faults,
    }),
  });
  await owner.settings.update({ fuelRegion: 'NUS' });
  expect(await owner.sync.run()).toMatchObject({
    outcome: kind,
    fuelProblem: { kind },
  });
});

test('the vehicle stand-in can give an empty list', async () => {
  expect(
    await createLocalSources({ getVehicles: () => [] })
      .vehicles()
      .listVehicles(),
  ).toEqual([]);
});

test('sample data is two cars and three years that end today, and later days only add to it', async () => {
  const clock = testClock();
  const owner = await world.owner({
    clock,
    sources: createSampleSources(NOW, clock),
  });
  await owner.sync.run();
  const { vehicles } = await owner.overview();
  expect(vehicles).toHaveLength(2);
  const report = await owner.report('forever', vehicles[0].vin);
  expect(report).toMatchObject({
    blocker: null,
    skipped: 0,
    unloggedMiles: 0,
    region: 'STX',
  });
  expect(report.months).toHaveLength(36);
  expect(report.origins.map(({ origin }) => origin)).toEqual(
    expect.arrayContaining(['estimated', 'source']),
  );

  const sessions = await owner.sessions(vehicles[0].vin);
  expect(sessions[0].startedAt).toBeGreaterThan(daysAgo(7));
  expect(
    Math.min(...sessions.map(session => session.startPct)),
  ).toBeGreaterThanOrEqual(0);
  clock.time += 40 * DAY;
  await owner.sync.run();
  expect(
    (await owner.sessions(vehicles[0].vin)).slice(-sessions.length),
  ).toEqual(sessions);
});
