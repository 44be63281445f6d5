import { DAY, MINUTE } from '@/config/constants';
import { dailyHistory, daysAgo, drive, NOW, vehicle } from '../support/records';
import { expectAllStored, isHistory } from '../support/syncChecks';
import { setUpWorld, testClock } from '../support/testOwner';

const world = setUpWorld();

const tessieRequests = () => world.providers.requestsTo('tessie');

// Quiet years, a busy month, and more drives in one day than the smallest cap.
function unevenHistory() {
  const { drives, charges } = dailyHistory(800, 3);
  const burst = (count, start, step) =>
    Array.from({ length: count }, (_, index) =>
      drive(start + index * step, 1, { hours: 0.01 }),
    );
  return {
    charges,
    drives: [
      ...drives,
      ...burst(1700, daysAgo(850), 25 * MINUTE),
      ...burst(300, daysAgo(900), 2 * MINUTE),
    ],
  };
}

describe.each([
  ['newest', 'start'],
  ['oldest', 'end'],
  ['newest', 'both'],
])('sorted %s first and tested on %s', (order, chunkTests) => {
  test.each([100, 250, 500, 1500])(
    'a cap of %d changes no total',
    async cap => {
      Object.assign(world.providers, { cap, order, chunkTests });
      world.providers.inclusive = chunkTests === 'start';
      const history = unevenHistory();
      await expectAllStored(await world.synced(history), history);
    },
  );
});

describe('a cap that appears after the first sync', () => {
  const history = () => dailyHistory(400, 10);
  const syncedAt = days =>
    world.synced(history(), { clock: testClock(daysAgo(days)) });

  test.each([100, 128])(
    'is found by an everyday sync if it is %d',
    async cap => {
      const owner = await syncedAt(10);
      Object.assign(world.providers, { cap, order: 'oldest' });
      owner.clock.time = NOW;
      await owner.sync.run();
      await expectAllStored(owner, world.car);
    },
  );

  test('is found by a longer sync ', async () => {
    const owner = await syncedAt(100);
    world.providers.cap = 128;
    owner.clock.time = NOW;
    await owner.sync.run();
    await expectAllStored(owner, world.car);
  });
});

test('an everyday sync of a busy car rules out a cap with one more pair of requests', async () => {
  const owner = await world.synced(dailyHistory(200, 12));
  world.providers.requests = [];
  owner.clock.time += DAY;
  await owner.sync.run();
  expect(tessieRequests().filter(isHistory)).toHaveLength(4);
});

test.each([50, 1000])(
  'a server that ignores the chunk gives the right totals for %d days, in tens of requests',
  async days => {
    world.providers.chunkTests = 'nothing';
    const history = dailyHistory(days);
    const owner = await world.synced(history);
    await expectAllStored(owner, history);
    world.car.drives.push(drive(NOW, 5));
    owner.clock.time += DAY;
    expect((await owner.sync.run()).outcome).toBe('ok');
    await expectAllStored(owner, history);
    expect(tessieRequests().length).toBeLessThan(40);
  },
);

test('a list of far more entries than were asked for is refused at once', async () => {
  world.providers.vehicles = [vehicle()];
  world.providers.intercept = request =>
    isHistory(request) && { json: { results: Array(5e5).fill(null) } };
  const { problem } = await (await world.owner()).sync.run();
  expect(problem.message).toBe(
    'Blue: Tessie sent far more records than were asked for.',
  );
  expect(tessieRequests().filter(isHistory)).toHaveLength(2);
});
