import { createHttpSources } from '@/api/httpSources';
import { DAY, HOUR } from '@/config/constants';
import { SILENCE_TIMEOUT } from '@/config/syncLimits';
import { systemClock } from '@/services/phone/clock';
import { tooManyRequests } from '../support/providerServer';
import {
  charge,
  dailyHistory,
  daysAgo,
  drive,
  NOW,
  numberedVehicle,
  stateOf,
  VIN,
} from '../support/records';
import { isHistory } from '../support/syncChecks';
import { setUpWorld, testClock } from '../support/testOwner';

const world = setUpWorld();

async function twoCars() {
  world.providers.vehicles = [1, 2].map(number => numberedVehicle(number));
  const owner = await world.owner();
  await owner.sync.run();
  owner.clock.time += HOUR;
  return owner;
}

const lastGoodReads = async owner =>
  (await owner.overview()).vehicles.map(vehicle => vehicle.syncedThrough);

const healthOf = async owner =>
  (await owner.reports.vehicleFigures(VIN)).health;

/** Holds back the vehicle list until `count` requests for history have come. */
function listingAfter(count, listReply, historyReply) {
  let release;
  const released = new Promise(resolve => {
    release = () => setTimeout(resolve, 50, listReply);
  });
  let seen = 0;
  return request => {
    if (isHistory(request) && ++seen === count) {
      release();
    }
    return request.path === '/vehicles' ? released : historyReply;
  };
}

test.each([403, 404, 429, 500, 'reset'])(
  'the reply %p from /battery_health leaves the sync ok, and health unknown',
  async reply => {
    world.providers.intercept = ({ path }) =>
      path === '/battery_health' && reply;
    const owner = await world.synced(dailyHistory(200, 1));
    expect((await owner.report()).complete).toBe(true);
    expect(await healthOf(owner)).toBeNull();
  },
);

test('slow battery health is waited for only until a figure is stored', async () => {
  world.providers.intercept = ({ path }) =>
    path === '/battery_health' && systemClock.sleep(500);
  const clock = { ...testClock(), sleep: async () => {} };
  const owner = await world.synced({ health_percent: 88 }, { clock });
  expect(await healthOf(owner)).toEqual({ percent: 88, origin: 'source' });

  world.providers.intercept = ({ path }) =>
    path === '/battery_health' && 'hang';
  const askedAt = Date.now();
  expect((await owner.sync.run()).outcome).toBe('ok');
  expect(Date.now() - askedAt).toBeLessThan(SILENCE_TIMEOUT / 2);
  expect((await healthOf(owner)).percent).toBe(88);
});

test('a first request for battery health that never answers leaves the sync ok', async () => {
  world.providers.intercept = ({ path }) =>
    path === '/battery_health' && 'hang';
  const sources = createHttpSources(world.providers.origins, { silence: 1000 });
  expect(await healthOf(await world.synced({}, { sources }))).toBeNull();
});

test('a Retry-After on battery health is kept to by the next sync', async () => {
  const owner = await twoCars();
  world.providers.intercept = ({ path }) =>
    path === '/battery_health' && tooManyRequests(3600);
  await owner.sync.run();
  world.providers.intercept = () => null;
  expect((await owner.sync.run()).problem).toMatchObject({
    kind: 'rate-limited',
    retryAfter: HOUR,
  });
});

test.each([401, 402, 403])(
  'a token that starts to get %d after the list was read is blamed, and no car is',
  async status => {
    world.providers.vehicles = [1, 2].map(number => numberedVehicle(number));
    world.providers.intercept = ({ provider }) =>
      provider === 'tessie' &&
      world.providers.requestsTo(provider).length > 1 &&
      status;
    expect(await (await world.owner()).sync.run()).toMatchObject({
      outcome: 'unauthorized',
      problems: [{ vin: null, message: `Tessie refused the key (${status}).` }],
    });
  },
);

test.each([[undefined], [{}], [{ display_name: ' ' }]])(
  'the state %j keeps a car’s name and model, in its failures too, and a new name replaces it',
  async state => {
    const owner = await world.synced({
      last_state: { ...stateOf(), vehicle_config: { car_type: 'lychee' } },
    });
    world.car.last_state = state;
    world.providers.intercept = request => isHistory(request) && 404;
    expect((await owner.sync.run()).problem.message).toMatch(/^Blue: /);
    expect((await owner.overview()).vehicles).toMatchObject([
      { displayName: 'Blue', model: 'Model S' },
    ]);
    world.car.last_state = stateOf({ name: 'Red' });
    await owner.sync.run();
    expect((await owner.overview()).vehicles[0].displayName).toBe('Red');
  },
);

test.each([
  [403, 'failed', 'Car 1: Tessie refused access to this vehicle (403).'],
  [500, 'failed', 'Car 1: Tessie answered with error 500.'],
  ['reset', 'offline', 'Car 1: Tessie could not be reached.'],
])(
  "one car's %p names it, and only the other's last good read moves",
  async (reply, outcome, message) => {
    const owner = await twoCars();
    world.providers.intercept = ({ path }) =>
      path === `/${VIN}/charges` && reply;
    expect(await owner.sync.run()).toMatchObject({
      outcome,
      problems: [{ vin: VIN, message }],
    });
    expect(await lastGoodReads(owner)).toEqual([NOW, NOW + HOUR]);
  },
);

test('known cars do not wait for /vehicles, and are read even when it fails', async () => {
  const owner = await twoCars();
  world.providers.intercept = listingAfter(4, 500);
  expect((await owner.sync.run()).problems).toMatchObject([{ vin: null }]);
  expect(await lastGoodReads(owner)).toEqual([NOW + HOUR, NOW + HOUR]);
});

test.each([500, 'reset', 401])(
  'a refused token is the failure to show, even after the cars met %p',
  async reply => {
    const owner = await twoCars();
    world.providers.intercept = listingAfter(4, 401, reply);
    expect(await owner.sync.run()).toMatchObject({
      outcome: 'unauthorized',
      problem: { vin: null, message: 'Tessie refused the key (401).' },
    });
  },
);

test('a car that has left the account is no failure, and is read again when it returns', async () => {
  const owner = await twoCars();
  const gone = world.providers.vehicles.pop();
  expect((await owner.sync.run()).outcome).toBe('ok');
  world.providers.vehicles.push(gone);
  owner.clock.time += HOUR;
  await owner.sync.run();
  expect(await lastGoodReads(owner)).toEqual([NOW + 2 * HOUR, NOW + 2 * HOUR]);
});

test("a driver's access is stored, and kept while Tessie has no state for the car", async () => {
  const owner = await world.synced({
    charges: [charge(daysAgo(100), 40, { is_supercharger: true })],
  });
  const costs = [(await owner.report()).evCents];
  for (const access of ['DRIVER', null, 'OWNER']) {
    world.car.last_state = access && { ...stateOf(), access_type: access };
    await owner.sync.run();
    costs.push((await owner.report()).evCents);
  }
  expect(costs).toEqual([0, 1800, 1800, 0]);
});

test.each([
  [{ level: 50, range: 351 }, 218.4, null],
  [{ level: 20, range: 900 }, 218.4, null],
  [{ level: 50, range: 350 }, 350, { percent: 100 }],
  [{ level: 0, range: 3 }, 3, null],
])(
  'after the reading %j the range is %d, and health %j',
  async (reading, ratedRangeMi, health) => {
    const owner = await world.synced({});
    world.car.last_state = stateOf({ ...reading, at: NOW + HOUR });
    await owner.sync.run();
    expect(await owner.reports.vehicleFigures(VIN)).toMatchObject({
      ratedRangeMi,
      health,
    });
  },
);

test('a sync that finds nothing changes no row but its own bookkeeping', async () => {
  const tables = new Set();
  const owner = await world.synced(
    {
      health_percent: 95.5,
      ...dailyHistory(100),
      drives: [drive(daysAgo(3), 10), drive(daysAgo(2), -1)],
    },
    {
      file: {
        name: 'test',
        location: ':memory:',
        onWrite: changed => changed.forEach(table => tables.add(table)),
      },
    },
  );
  tables.clear();
  owner.clock.time += DAY;
  world.car.last_state = stateOf({ at: owner.clock.time });
  await owner.sync.run();
  expect([...tables]).toEqual(['read_stretches']);
});
