import { DAY } from '@/config/constants';
import { tooManyRequests } from '../support/providerServer';
import {
  dailyHistory,
  daysAgo,
  drive,
  NOW,
  numberedVehicle,
  vehicle,
} from '../support/records';
import { runReport } from '../support/reportCommand';
import { dropsAfter, isHistory, chunkOf } from '../support/syncChecks';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const report = (period, flags = [], env = {}) =>
  runReport(world, ['--json', '--period', period, ...flags], env);
const at = instant => ['--now', new Date(instant).toISOString()];
const suvOf = ({ cars }) => cars.find(car => car.label === 'SUV');

// 40 miles and $1.50 a day; the SUV's gas is $4.67 a day.
const DAYS = 900;
const WHOLE = {
  complete: true,
  miles: 36000,
  evCost: 1350,
  cars: expect.arrayContaining([
    { label: 'SUV', mpg: 30, gasCost: 4200, savings: 2850 },
  ]),
};

beforeEach(() => {
  world.car = vehicle(dailyHistory(DAYS));
  world.providers.vehicles = [world.car];
});

test('after two years away, a sync that drops after one chunk leaves 1Y incomplete, and the next gets further', async () => {
  await report('1Y', at(daysAgo(730)));
  const miles = [];
  for (let sync = 0; sync < 2; sync++) {
    world.providers.intercept = dropsAfter(4);
    const { status, json } = await report('1Y');
    const [car] = json.vehicles;
    expect([status, json.sync, car.complete, suvOf(car).savings]).toEqual([
      1,
      'offline',
      false,
      null,
    ]);
    miles.push(car.miles);
  }
  expect(miles[1]).toBeGreaterThan(miles[0]);
});

test.each([
  ['a cap of 500', { cap: 500 }],
  [
    'a 504 for long chunks',
    {
      intercept: request =>
        chunkOf(request).to - chunkOf(request).from > 120 * DAY && 504,
    },
  ],
  [
    'a 403 from battery health',
    { intercept: ({ path }) => path === '/battery_health' && 403 },
  ],
])('%s changes no figure', async (_name, habits) => {
  Object.assign(world.providers, habits);
  expect(await report('forever')).toMatchObject({
    status: 0,
    json: { sync: 'ok', vehicles: [WHOLE] },
  });
});

test('a bogus drive that is deleted at Tessie, and an import of 200 days, change no figure', async () => {
  world.car.drives.push(drive(daysAgo(300) + 0.75 * DAY, 500, { hours: 5 }));
  await report('forever');
  world.car.drives.pop();
  for (const records of [world.car.drives, world.car.charges]) {
    const copies = records
      .filter(record => record.started_at * 1000 >= daysAgo(200))
      .map(({ id, started_at, ended_at, ...rest }) => ({
        ...rest,
        id: id + 1e7,
        started_at: started_at + 7,
        ended_at: ended_at + 7,
      }));
    records.push(...copies);
  }
  expect((await report('forever', ['--full'])).json.vehicles).toMatchObject([
    WHOLE,
  ]);
});

test("each car's failure is named on standard error, and none blames the token", async () => {
  world.providers.vehicles = [1, 2, 3].map(number => numberedVehicle(number));
  world.providers.intercept = ({ path }) =>
    ({ 1: 403, 3: 404 })[/(\d)\/drives/.exec(path)?.[1]];
  const { status, stderr, json } = await report('3M');
  expect([status, json.sync]).toEqual([1, 'failed']);
  expect(stderr.trim().split('\n')).toEqual([
    'Sync failed: Car 1: Tessie refused access to this vehicle (403).',
    'Sync failed: Car 3: Tessie answered with error 404.',
  ]);
  expect(json.vehicles.map(car => car.syncedThrough)).toEqual([
    null,
    new Date(NOW).toISOString(),
    null,
  ]);
});

test('a long Retry-After is honoured by the next run of the command', async () => {
  world.providers.intercept = ({ provider }) =>
    provider === 'tessie' && tooManyRequests(3600);
  await report('3M');
  expect(await report('3M')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Try again in 60 minutes'),
    json: { sync: 'rate-limited' },
  });
  expect(world.providers.requestsTo('tessie')).toHaveLength(1);
});

test('24 MB replies of nulls are refused within a 256 MB heap', async () => {
  const nulls = `{"results":[${'null,'.repeat(4.8e6)}null]}`;
  world.providers.intercept = request =>
    isHistory(request) && (response => response.end(nulls));
  expect(
    await report('3M', [], { NODE_OPTIONS: '--max-old-space-size=256' }),
  ).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('more than a million values'),
    json: { sync: 'failed' },
  });
});
