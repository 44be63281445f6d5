import { DAY, HOUR } from '@/config/constants';
import StorageError from '@/db/StorageError';
import {
  charge,
  dailyHistory,
  daysAgo,
  drive,
  NOW,
  numberedVehicle,
  vehicle,
  VIN,
} from '../support/records';
import { FILED } from '../support/providerServer';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const lastSyncOf = async owner =>
  (await owner.overview()).vehicles[0].syncedThrough;

test('a session with no end waits for a later sync', async () => {
  const session = charge(daysAgo(1), 10, { id: 7, ended_at: null });
  const owner = await world.synced({ charges: [session] });
  expect(await owner.report()).toMatchObject({ sessions: 0, skipped: 0 });
  Object.assign(session, charge(daysAgo(1), 40, { id: 7 }));
  await owner.sync.run();
  expect(await owner.report()).toMatchObject({ sessions: 1, evCents: 600 });
});

test('a late Supercharger bill arrives with an ordinary sync', async () => {
  const owner = await world.synced({
    charges: [charge(daysAgo(5), 50, { is_supercharger: true })],
  });
  world.car.charges[0].cost = 19.6;
  owner.clock.time += 20 * DAY;
  await owner.sync.run();
  expect((await owner.report()).evCents).toBe(1960);
});

test('an old record that changes arrives with the re-read after 30 days', async () => {
  const owner = await world.synced({ charges: [charge(daysAgo(400), 40)] });
  world.car.charges[0].cost = 1;
  owner.clock.time = NOW + 29 * DAY;
  await owner.sync.run();
  expect((await owner.report()).evCents).toBe(600);
  owner.clock.time = NOW + 30 * DAY;
  await owner.sync.run();
  expect((await owner.report()).evCents).toBe(100);
});

test('a merged session counts once, and again when it is unmerged', async () => {
  const parts = [charge(daysAgo(2), 10), charge(daysAgo(2) + 2 * HOUR, 15)];
  const owner = await world.synced({ charges: parts });
  world.car.charges = [charge(daysAgo(2), 25, { id: parts[0].id, hours: 4 })];
  await owner.sync.run();
  expect(await owner.report()).toMatchObject({ sessions: 1, evCents: 375 });
  world.car.charges = parts;
  await owner.sync.run();
  expect(await owner.report()).toMatchObject({ sessions: 2, evCents: 375 });
});

test('a forgotten record is kept when its neighbour only touches it', async () => {
  const owner = await world.synced({
    drives: [drive(daysAgo(2), 10, { hours: 1 }), drive(daysAgo(2) + HOUR, 20)],
  });
  world.car.drives.pop();
  await owner.sync.run();
  expect((await owner.report()).miles).toBe(30);
});

test("a merge across the edge of an ordinary sync's chunk is not doubled", async () => {
  world.providers.chunkTests = 'end';
  const parts = [
    charge(daysAgo(14) - 3 * HOUR, 10),
    charge(daysAgo(14) + HOUR, 15),
  ];
  const owner = await world.synced({ charges: parts });
  world.car.charges = [
    charge(daysAgo(14) - 3 * HOUR, 25, { id: parts[1].id, hours: 6 }),
  ];
  await owner.sync.run();
  expect(await owner.report()).toMatchObject({ sessions: 1, evCents: 375 });
});

test('nothing is lost when the service starts to return empty lists', async () => {
  const owner = await world.synced(dailyHistory(200));
  const before = await owner.report();
  Object.assign(world.car, { drives: [], charges: [] });
  await owner.reread();
  world.providers.vehicles = [];
  await owner.reread();
  expect(await owner.report()).toEqual(before);
  expect((await owner.overview()).vehicles).toMatchObject([
    { selected: true, inAccount: false },
  ]);
});

test('after a stop before any write, the next sync ends as a clean one does', async () => {
  let writes = 0;
  let stopAt = Infinity;
  const wrapDb = db => ({
    ...db,
    write: plan =>
      ++writes > stopAt
        ? Promise.reject(new StorageError('write'))
        : db.write(plan),
  });
  const clean = await (
    await world.synced(dailyHistory(500), { wrapDb })
  ).report();

  for (let point = writes - 1; point >= 0; point--) {
    [writes, stopAt] = [0, point];
    const owner = await world.owner({ wrapDb });
    await owner.sync.run();
    const partial = await owner.report();
    expect(Math.abs(partial.miles / 40 - partial.sessions)).toBeLessThanOrEqual(
      1,
    );
    expect(partial.complete || partial.cars[0].savingsCents === null).toBe(
      true,
    );
    stopAt = Infinity;
    await owner.sync.run();
    expect(await owner.report()).toEqual(clean);
  }
});

test.each([
  ['html', 'failed'],
  ['cut', 'failed'],
  [500, 'failed'],
  [302, 'failed'],
  [{ json: { error: 'x' } }, 'failed'],
  [{ json: null }, 'failed'],
  ['reset', 'offline'],
  [401, 'unauthorized'],
  [402, 'unauthorized'],
  [403, 'unauthorized'],
  [429, 'rate-limited'],
])(
  'the reply %j ends as %s, with data, keys and last-synced time unchanged',
  async (reply, outcome) => {
    const owner = await world.synced(dailyHistory(20));
    const before = await owner.report();
    owner.clock.time += HOUR;
    world.car.drives.push(drive(NOW, 99));
    world.providers.intercept = ({ path }) =>
      !path.endsWith('/drives') && reply;
    expect((await owner.sync.run()).outcome).toBe(outcome);
    expect(await owner.report()).toEqual(before);
    expect(await lastSyncOf(owner)).toBe(NOW);
    expect(Object.keys(owner.secrets.keys)).toHaveLength(2);
  },
);

test('a malformed record is skipped and counted once; its stored copy stays', async () => {
  const good = charge(daysAgo(2), 40);
  const owner = await world.synced({ charges: [good] });
  const undated = {
    id: null,
    started_at: 'soon',
    [FILED]: drive(daysAgo(3), 0),
  };
  world.car.charges = [
    { ...good, energy_added: 'lots' },
    charge(daysAgo(91.5), 1, { cost: {} }),
  ];
  world.car.drives = [drive(daysAgo(1), -5), undated];
  await owner.reread();
  await owner.sync.run();
  expect(await owner.report()).toMatchObject({
    evCents: 600,
    drives: 0,
    skipped: 4,
  });
  expect((await owner.report('3M')).skipped).toBe(3);

  world.car.charges[0] = good;
  await owner.sync.run();
  expect((await owner.report()).skipped).toBe(3);
  Object.assign(world.car, { drives: [], charges: [good] });
  await owner.reread();
  expect((await owner.report()).skipped).toBe(0);
});

test("one vehicle's failure does not stop the rest, and ids may repeat across vehicles", async () => {
  world.providers.vehicles = [1, 2, 3].map(number =>
    numberedVehicle(number, {
      charges: [charge(daysAgo(300), 10 * number, { id: 1 })],
    }),
  );
  world.providers.intercept = ({ path }) => path.startsWith(`/${VIN}`) && 500;
  const owner = await world.owner();
  expect((await owner.sync.run()).outcome).toBe('failed');
  const reports = await Promise.all(
    world.providers.vehicles.map(({ vin }) => owner.report('forever', vin)),
  );
  expect(reports.map(report => [report.complete, report.evCents])).toEqual([
    [false, 0],
    [true, 300],
    [true, 450],
  ]);
});

test('a period is complete once history reaches its start, and stays so during a re-read', async () => {
  world.providers.vehicles = [vehicle(dailyHistory(500))];
  const failOlderHistory = ({ query }) =>
    query.from * 1000 < daysAgo(100) && 500;
  const owner = await world.owner();
  const completeness = () =>
    Promise.all(
      ['3M', '1Y', 'forever'].map(
        async period => (await owner.report(period)).complete,
      ),
    );

  world.providers.intercept = failOlderHistory;
  await owner.sync.run();
  expect(await completeness()).toEqual([true, false, false]);
  world.providers.intercept = () => null;
  await owner.sync.run();
  world.providers.intercept = failOlderHistory;
  await owner.reread();
  expect(await completeness()).toEqual([true, true, true]);
});
