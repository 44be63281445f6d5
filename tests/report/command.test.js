import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { SAMPLE_MODELS, simulateVehicle } from '@/api/local/sampleHistory';
import { naiveReport } from '../support/naiveReport';
import {
  AWAY,
  charge,
  dailyHistory,
  daysAgo,
  drive,
  NOW,
  numberedVehicle,
  vehicle,
  VIN,
} from '../support/records';
import { reportFile, runReport, ZONE } from '../support/reportCommand';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const dbFile = () => reportFile(world);
const report = (flags, env) => runReport(world, flags, env);

beforeEach(() => {
  world.providers.vehicles = [
    vehicle({
      drives: [drive(daysAgo(1), 300)],
      charges: [charge(daysAgo(2), 40)],
    }),
  ];
});

test('it syncs and prints 3M as JSON, into a file that only its owner can read', async () => {
  const { status, json } = await report(['--json']);
  expect([status, json.sync]).toEqual([0, 'ok']);
  expect(json.vehicles).toMatchObject([
    {
      vin: VIN,
      complete: true,
      drives: 1,
      sessions: 1,
      skipped: 0,
      miles: 300,
      whPerMile: 250,
      evCost: 6,
      estimatedCost: 6,
      months: [
        { month: '2026-04', evCost: 0 },
        { month: '2026-05', evCost: 0 },
        { month: '2026-06', evCost: 6 },
      ],
      cars: expect.arrayContaining([
        { label: 'SUV', mpg: 30, gasCost: 35, savings: 29 },
      ]),
    },
  ]);
  expect(statSync(dbFile()).mode % 0o1000).toBe(0o600);
});

test('settings are saved, and --offline prints a table with no key and no request', async () => {
  await report([
    '--region',
    'stx',
    '--grade',
    'Premium',
    '--kwh-price',
    '$0,20',
  ]);
  world.providers.requests = [];
  const { stdout } = await report(['--offline'], {
    TESSIE_TOKEN: '',
    EIA_KEY: '',
  });
  expect(stdout).toMatch(
    /Sync: skipped[^]*Texas, premium[^]*SUV +30 +\$35\.00 +\$27\.00/,
  );
  expect(world.providers.requests).toEqual([]);
});

test('a failed sync still prints what is stored, with status 1; a fuel failure changes neither', async () => {
  const badFuel = await report(['--json'], { EIA_KEY: 'wrong' });
  expect(badFuel).toMatchObject({
    status: 0,
    stderr: expect.stringContaining('EIA'),
    json: { sync: 'ok' },
  });
  expect(badFuel.json.vehicles[0].cars[0]).toMatchObject({
    gasCost: null,
    savings: null,
  });
  expect(await report(['--json'], { TESSIE_TOKEN: 'wrong' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Token invalid or subscription inactive'),
    json: { sync: 'unauthorized', vehicles: [{ evCost: 6 }] },
  });
});

test('a new file selects the first five vehicles of the first list that arrives', async () => {
  world.providers.vehicles = [1, 2, 3, 4, 5, 6, 7].map(number =>
    numberedVehicle(number),
  );
  world.providers.intercept = () => 'reset';
  expect((await report(['--json'])).json).toEqual({
    sync: 'offline',
    vehicles: [],
  });
  world.providers.intercept = () => null;
  expect(
    (await report(['--json'])).json.vehicles.map(({ vin }) => vin.at(-1)),
  ).toEqual(['1', '2', '3', '4', '5']);
});

test.each([
  ['--kwh-price', '15', /too high.*0 to 2/],
  ['--kwh-price', '-1', /negative.*0 to 2/],
  ['--region', 'R1B', /must be one of NUS/],
  ['--period', '2Y', /3M, 1Y or forever/],
  ['--now', '2026-02-30', /ISO 8601/],
  ['--from', '2026-01-01', /needs --to/],
  ['--hours', '23:00-07:00=0.1', /needs --home-rate/],
  ['--fast-price', '45', /too high/],
  ['--csv', 'trips', /charges or drives/],
  ['--eia-url', 'ftp://127.0.0.1', /https:\/\/ origin/],
])(
  '%s %s is refused before anything is saved',
  async (flag, value, message) => {
    expect(await report([flag, value])).toMatchObject({
      status: 2,
      stdout: '',
      stderr: expect.stringMatching(message),
    });
    expect(existsSync(dbFile())).toBe(false);
  },
);

test('a home rate with hours, a fast price and two days give places that add up', async () => {
  const [car] = world.providers.vehicles;
  car.charges = [
    charge('2026-06-10T21:00-07:00', 36, {
      hours: 4,
      energy_used: 40,
      saved_location: 'Home',
    }),
    charge('2026-06-11T12:00-07:00', 40, { ...AWAY, is_fast_charger: true }),
    charge('2026-06-12T00:00-07:00', 40),
  ];
  const days = ['--json', '--from', '2026-06-10', '--to', ' 2026-06-11'];
  await report([
    '--fast-price',
    '45¢',
    '--home-rate',
    '0,40',
    '--hours',
    '11pm – 7:00 AM=$0.10',
  ]);
  const [printed] = (await report([...days, '--offline'])).json.vehicles;
  expect(printed).toMatchObject({
    evCost: 28,
    syncedThrough: new Date(NOW).toISOString(),
    places: [
      { name: 'San Francisco', sessions: 1, kwh: 40, cost: 18 },
      { name: 'Home', sessions: 1, kwh: 40, cost: 10 },
    ],
  });
});

test('a home rate with no home to take it says so', async () => {
  world.providers.vehicles[0].charges = [];
  expect(await report(['--home-rate', '0.3'])).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('--home-rate was not saved'),
  });
});

test('two commands on one file leave every session at the saved price', async () => {
  world.providers.vehicles = [vehicle(dailyHistory(900))];
  await report([]);
  const runs = await Promise.all([
    report(['--full']),
    report(['--offline', '--kwh-price', '0.60']),
  ]);
  expect(runs.map(run => run.status)).toEqual([0, 0]);
  const { json } = await report(['--json', '--offline', '--period', 'forever']);
  expect(json.vehicles[0].evCost).toBe(5400);
});

const REAL_PRICES =
  process.env.EIA_PRICES_CSV ??
  join(__dirname, '../../../shared/data/eia-weekly-gasoline.csv');
const [withRealPrices, note] = existsSync(REAL_PRICES)
  ? [test, '']
  : [test.skip, ' (skipped: no file of real prices)'];

withRealPrices.each([
  ['Y44HO', 'forever'],
  ['SCA', '3M'],
  ['NUS', '1Y'],
])(
  `on real EIA prices, %s over %s agrees to the cent with a separate calculation${note}`,
  async (region, period) => {
    const rows = readFileSync(REAL_PRICES, 'utf8')
      .trim()
      .split(/\r?\n/)
      .map(line => line.split(','));
    const pricesOf = (area, product) =>
      rows
        .filter(row => row[1] === area && row[2] === product)
        .map(row => [row[0], row[3]])
        .sort();
    const car = simulateVehicle(SAMPLE_MODELS[0], daysAgo(3000), NOW);
    Object.assign(world.providers, { vehicles: [car], prices: pricesOf });

    const [printed] = (
      await report(['--json', '--region', region, '--period', period])
    ).json.vehicles;
    const expected = naiveReport({
      ...car,
      prices: { [region]: pricesOf(region, 'EPMR') },
      fuelRegion: region,
      mpgs: [35, 32, 48, 30, 20],
      period,
      now: NOW,
      zone: ZONE,
    });
    expect(printed).toMatchObject({
      drives: expected.drives,
      evCost: expected.evCents / 100,
      estimatedCost: expected.estimatedCents / 100,
      months: expected.months.map(({ month, cents: evCents }) => ({
        month,
        evCost: evCents / 100,
      })),
      cars: expected.cars.map(({ gasCents, savingsCents }) => ({
        gasCost: gasCents / 100,
        savings: savingsCents / 100,
      })),
    });
  },
);
