import { createHttpSources } from '@/api/httpSources';
import { answerAsTessie } from '@/api/local/replies';
import ProviderError from '@/api/ProviderError';
import { createVehicleSource, TESSIE } from '@/api/vehicleSource';
import { DAY, HOUR, MINUTE, SECOND } from '@/config/constants';
import { TOTAL_TIMEOUT } from '@/config/syncLimits';
import {
  charge,
  dailyHistory,
  daysAgo,
  NOW,
  numberedVehicle,
  vehicle,
} from '../support/records';
import {
  completeness,
  dropsAfter,
  expectAllStored,
  holds,
  isHistory,
  chunkOf,
} from '../support/syncChecks';
import { carNamed, setUpWorld, testClock } from '../support/testOwner';

const world = setUpWorld();

const tessieRequests = () => world.providers.requestsTo('tessie');
const lengthOf = request => chunkOf(request).to - chunkOf(request).from;
const fleet = (cars, days) =>
  Array.from({ length: cars }, (_, index) =>
    numberedVehicle(index + 1, dailyHistory(days)),
  );

async function firstSync(vehicles, intercept, timeouts) {
  Object.assign(world.providers, { vehicles, intercept });
  const owner = await world.owner({
    sources: createHttpSources(world.providers.origins, timeouts),
  });
  return { owner, result: await owner.sync.run() };
}

test.each([0, MINUTE, DAY])(
  'after 200 days away, syncs %d ms apart that each get one chunk get further each time',
  async pause => {
    const owner = await world.synced(dailyHistory(700), {
      clock: testClock(daysAgo(200)),
    });
    owner.clock.time = NOW;
    const progress = [];
    for (let sync = 0; sync < 3; sync++) {
      world.providers.intercept = dropsAfter(4);
      expect((await owner.sync.run()).outcome).toBe('offline');
      const report = await owner.report('1Y');
      progress.push({
        complete: report.complete,
        hasSavings: carNamed(report, 'SUV').savingsCents !== null,
        drives: (await owner.report()).drives,
      });
      owner.clock.time += pause;
    }
    expect(progress).toMatchObject([
      { complete: false, hasSavings: false },
      { complete: false, hasSavings: false },
      { complete: true, hasSavings: true, drives: 2800 },
    ]);
    expect(progress[1].drives).toBeGreaterThan(progress[0].drives);
    expect(progress[1].drives).toBeLessThan(2800);
  },
);

test('a car that is ticked again offline keeps its own last good read', async () => {
  const { owner } = await firstSync(fleet(2, 100), () => null);
  const [first, second] = world.providers.vehicles.map(car => car.vin);
  await owner.vehicles.select([second]);
  owner.clock.time += 60 * DAY;
  await owner.sync.run();
  await owner.vehicles.select([first, second]);
  world.providers.intercept = () => 'reset';
  await owner.sync.run();
  expect([
    await owner.report('3M', first),
    await owner.report('3M', second),
  ]).toMatchObject([
    { syncedThrough: NOW, throughDay: '2026-06-30' },
    { syncedThrough: NOW + 60 * DAY, throughDay: null },
  ]);
});

test('a period that lies wholly after the last good read is not complete', async () => {
  const owner = await world.synced(dailyHistory(10));
  owner.clock.time += 100 * DAY;
  expect(await completeness(owner)).toEqual([false, true, true]);
});

test.each([
  [120, 200],
  [20, 1500],
])(
  'with a 504 for any chunk over %d days, one sync completes the history',
  async (days, mostRequests) => {
    const car = vehicle(dailyHistory(1100));
    const { owner, result } = await firstSync(
      [car],
      request => lengthOf(request) > days * DAY && 504,
    );
    expect(result.outcome).toBe('ok');
    await expectAllStored(owner, car);
    expect(tessieRequests().length).toBeLessThan(mostRequests);
  },
);

test('at 10 kB/s with 5 s of latency, one sync completes the history', async () => {
  const car = vehicle(dailyHistory(1100));
  let timeouts = 0;
  // As if four replies always shared the link.
  const overSlowLink = async (path, query) => {
    const reply = answerAsTessie([car], path, query);
    if (
      5 + (4 * JSON.stringify(reply).length) / 10000 >
      TOTAL_TIMEOUT / SECOND
    ) {
      timeouts++;
      throw ProviderError.timeout(TESSIE);
    }
    return reply;
  };
  const owner = await world.owner({
    sources: {
      ...createHttpSources(world.providers.origins),
      vehicles: () => createVehicleSource(overSlowLink),
    },
  });
  expect((await owner.sync.run()).outcome).toBe('ok');
  await expectAllStored(owner, car);
  expect(timeouts).toBeGreaterThan(0);
  expect(timeouts).toBeLessThan(8);
});

describe('a 500 for any chunk that holds one day', () => {
  const failing = (first, last) => request =>
    chunkOf(request).from <= daysAgo(last) &&
    chunkOf(request).to >= daysAgo(first) &&
    500;
  const unstoredDays = async (owner, { vin, charges }) => {
    const ids = new Set((await owner.sessions(vin)).map(({ id }) => id));
    return charges
      .filter(({ id }) => !ids.has(String(id)))
      .map(({ started_at }) => (NOW - started_at * 1000) / DAY);
  };

  test.each([1, 5])(
    'leaves a small hole in each of %d cars, which a later sync fills',
    async cars => {
      const { owner, result } = await firstSync(
        fleet(cars, 1100),
        failing(731, 730),
      );
      expect(result.problems.map(({ message }) => message)).toEqual(
        world.providers.vehicles.map(
          (_, index) => `Car ${index + 1}: Tessie answered with error 500.`,
        ),
      );
      for (const car of world.providers.vehicles) {
        expect(await completeness(owner, car.vin)).toEqual([true, true, false]);
        const days = await unstoredDays(owner, car);
        expect(days.filter(day => Math.abs(day - 730.5) > 5)).toEqual([]);
      }

      Object.assign(world.providers, { intercept: () => null, recordsSent: 0 });
      expect((await owner.sync.run()).outcome).toBe('ok');
      await expectAllStored(owner, world.providers.vehicles[0]);
      expect(world.providers.recordsSent).toBeLessThan(cars * 200);
    },
  );

  test('a bad season is passed over, and the hole narrows with each sync', async () => {
    const car = vehicle(dailyHistory(1100));
    const { owner } = await firstSync([car], failing(590, 500));
    expect(Math.max(...(await unstoredDays(owner, car)))).toBeLessThan(900);
    expect(tessieRequests().length).toBeLessThan(80);
    for (let sync = 0; sync < 6; sync++) {
      await owner.sync.run();
    }
    expect(Math.max(...(await unstoredDays(owner, car)))).toBeLessThan(620);
  });

  test('when that day is today, older history is still read', async () => {
    const { owner } = await firstSync(fleet(1, 400), request =>
      holds(request, NOW - HOUR) ? 500 : null,
    );
    expect(await owner.report('1Y')).toMatchObject({
      complete: true,
      throughDay: '2026-06-22',
    });
  });
});

describe.each([500, 'reset', 'html', 'hang'])('the reply %p', reply => {
  test.each([1, 5])(
    'to everything ends a sync of %d cars within a few requests',
    async cars => {
      const timeouts = {};
      const { owner } = await firstSync(fleet(cars, 30), () => null, timeouts);
      timeouts.silence = reply === 'hang' ? 100 : undefined;
      owner.clock.time += 400 * DAY;
      Object.assign(world.providers, { intercept: () => reply, requests: [] });
      const { outcome } = await owner.sync.run();
      expect(outcome).toBe(
        [500, 'html'].includes(reply) ? 'failed' : 'offline',
      );
      expect(tessieRequests().length).toBeLessThanOrEqual(10);
    },
  );
});

test('a server that starts to fail everything part of the way ends the sync soon after', async () => {
  let answered = 0;
  const { result } = await firstSync(
    fleet(5, 1000),
    ({ provider }) => provider === 'tessie' && ++answered > 20 && 503,
  );
  expect(result.outcome).toBe('failed');
  expect(tessieRequests().length).toBeLessThan(20 + 20);
});

test('a car whose every chunk fails is given up within a few requests', async () => {
  await firstSync(fleet(1, 1000), request => isHistory(request) && 500);
  expect(tessieRequests().length).toBeLessThanOrEqual(15);
});

test('an unfinished record keeps its stretch due until it ends', async () => {
  const stuck = charge(daysAgo(200), 10, { id: 7, ended_at: null });
  const owner = await world.synced({ charges: [stuck] });
  const historyRequests = async () => {
    world.providers.requests = [];
    owner.clock.time += DAY;
    await owner.sync.run();
    return tessieRequests().filter(isHistory).length;
  };
  expect(await historyRequests()).toBe(4);
  Object.assign(stuck, charge(daysAgo(200), 40, { id: 7 }));
  await historyRequests();
  expect((await owner.report()).evCents).toBe(600);
  expect(await historyRequests()).toBe(2);
});

describe('a wrong clock', () => {
  test('at 1970 it is named, and nothing is asked or claimed', async () => {
    const car = vehicle(dailyHistory(1000));
    world.providers.vehicles = [car];
    const owner = await world.owner({ clock: testClock(5 * DAY) });
    expect((await owner.sync.run()).problem.message).toMatch(/date .* wrong/);
    owner.clock.time = NOW;
    expect(await completeness(owner)).toEqual([false, false, false]);
    await owner.sync.run();
    await expectAllStored(owner, car);
    expect(tessieRequests().length).toBeLessThan(40);
  });

  test.each([20, 3000])(
    'that ran %d days ahead claims no more than its records show, and all is read again',
    async days => {
      const owner = await world.synced(
        { charges: [charge(daysAgo(3), 40)] },
        { clock: testClock(NOW + days * DAY) },
      );
      owner.clock.time = NOW + 19 * DAY;
      world.car.charges.push(charge(NOW + DAY, 40));
      expect((await owner.report()).throughDay).toBe('2026-06-27');
      await owner.sync.run();
      expect(await owner.report()).toMatchObject({
        evCents: 1200,
        syncedThrough: owner.clock.time,
      });
    },
  );
});
