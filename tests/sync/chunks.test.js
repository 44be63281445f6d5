import { createHttpSources } from '@/api/httpSources';
import { DAY, HOUR, MINUTE } from '@/config/constants';
import {
  charge,
  dailyHistory,
  daysAgo,
  drive,
  NOW,
  numberedVehicle,
  vehicle,
} from '../support/records';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const tessieRequests = () => world.providers.requestsTo('tessie');

describe.each(['newest', 'oldest'])('when Tessie sorts %s first', order => {
  test.each(['start', 'end', 'both'])(
    'and tests the chunk on %s, a history that fills the limit arrives whole',
    async chunkTests => {
      Object.assign(world.providers, {
        order,
        chunkTests,
        inclusive: order === 'newest',
      });
      const burst = Array.from({ length: 2500 }, (_, index) =>
        drive(daysAgo(200) + index * MINUTE, 1, { hours: 0.01 }),
      );
      const drives = [
        ...dailyHistory(120, 30).drives,
        ...burst,
        drive('2009-06-01', 1),
      ];
      const charges = Array.from({ length: 100 }, (_, index) =>
        charge(daysAgo(4 * (index + 1)), 10, { hours: 95 }),
      );
      const owner = await world.synced({ drives, charges });
      expect(await owner.report()).toMatchObject({
        complete: true,
        drives: drives.length,
        sessions: 100,
      });
    },
  );
});

test.each([
  [30, 4],
  [1000, 1],
  [3650, 4],
  [700, 20],
])(
  'a first sync of %d days at %d drives a day downloads at most 1.5 times the records',
  async (days, perDay) => {
    await world.synced(dailyHistory(days, perDay));
    expect(world.providers.recordsSent).toBeLessThanOrEqual(
      1.5 * days * (perDay + 1),
    );
  },
);

test('an empty chunk is a gap, not the end', async () => {
  const owner = await world.synced({
    drives: [drive(daysAgo(1), 1), drive(daysAgo(3000), 2)],
  });
  expect((await owner.report()).miles).toBe(3);
});

test('every car has its last 3 months asked for before any older history, the one on screen first', async () => {
  const vins = (world.providers.vehicles = [1, 2, 3, 4, 5].map(number =>
    numberedVehicle(number, dailyHistory(200, 1)),
  )).map(({ vin }) => vin);
  const asked = [];
  const sources = createHttpSources(world.providers.origins);
  const noting = source => ({
    ...source,
    getDrives(vin, since, ...rest) {
      asked.push([vin, since]);
      return source.getDrives(vin, since, ...rest);
    },
  });
  const owner = await world.owner({
    sources: {
      ...sources,
      vehicles: (...keys) => noting(sources.vehicles(...keys)),
    },
  });
  owner.sync.putFirst(vins[3]);
  await owner.sync.run();
  expect(asked.slice(0, 5)).toEqual(
    [3, 0, 1, 2, 4].map(index => [vins[index], daysAgo(93)]),
  );
});

test('empty years before the model year are not walked', async () => {
  await world.synced({ vin: '7SAYGDEE0RF000001', ...dailyHistory(300, 1) });
  const starts = tessieRequests()
    .filter(({ path }) => path.endsWith('/charges'))
    .map(({ query }) => query.from * 1000);
  expect(starts.filter(from => from < Date.UTC(2023, 6, 1))).toEqual([0]);
});

test('a month of daily syncs asks for one chunk each, and then for all history once', async () => {
  const owner = await world.synced(dailyHistory(100, 1));
  const longSyncs = [];
  for (let day = 1; day <= 45; day++) {
    world.providers.requests = [];
    owner.clock.time += DAY;
    await owner.sync.run();
    if (tessieRequests().length > 4) {
      longSyncs.push(day);
    }
  }
  expect(longSyncs).toEqual([30]);
});

test("the owner's pull re-reads all charges, after the recent ones, and no old drives", async () => {
  const owner = await world.synced(dailyHistory(900, 1));
  world.car.charges.forEach(session => Object.assign(session, { cost: 1 }));
  world.providers.requests = [];
  await owner.sync.run({ allCharges: true });
  expect((await owner.report()).evCents).toBe(90000);
  const startsOf = list =>
    tessieRequests()
      .filter(({ path }) => path.endsWith(list))
      .map(({ query }) => Math.round((NOW - query.from * 1000) / DAY));
  expect([startsOf('/drives'), startsOf('/charges')[0]]).toEqual([[14], 14]);
});

test('a split whose first half lies beyond the edge of an everyday sync is read whole', async () => {
  world.providers.chunkTests = 'end';
  const start = daysAgo(14) - 5 * HOUR;
  const owner = await world.synced({
    charges: [charge(start, 40, { id: 7, hours: 8 })],
  });
  world.car.charges = [
    charge(start, 20, { hours: 4 }),
    charge(start + 4 * HOUR, 20, { id: 7, hours: 4 }),
  ];
  await owner.sync.run();
  expect(await owner.report()).toMatchObject({ sessions: 2, evCents: 600 });
});

test('a sync with nothing new takes 2 Tessie requests, 2 for each vehicle, and wakes no car', async () => {
  world.providers.vehicles = [1, 2, 3].map(number =>
    numberedVehicle(number, dailyHistory(100)),
  );
  const owner = await world.owner();
  await owner.sync.run();
  world.providers.requests = [];
  owner.clock.time += DAY;
  await owner.sync.run();
  expect(
    world.providers.requests.map(({ path }) => path.split('/').at(-1)).sort(),
  ).toEqual([
    'battery_health',
    'charges',
    'charges',
    'charges',
    'drives',
    'drives',
    'drives',
    'vehicles',
  ]);
});

test('an interrupted first sync resumes where it stopped', async () => {
  world.providers.vehicles = [vehicle(dailyHistory(1500))];
  world.providers.intercept = ({ query }) =>
    query.from * 1000 < daysAgo(1200) && 'reset';
  const owner = await world.owner();
  await owner.sync.run();
  Object.assign(world.providers, { intercept: () => null, recordsSent: 0 });
  await owner.sync.run();
  expect((await owner.report()).drives).toBe(6000);
  expect(world.providers.recordsSent).toBeLessThan(3000);
});

test('a server that always fills the limit ends in a clear error', async () => {
  world.providers.vehicles = [vehicle()];
  world.providers.intercept = ({ query }) =>
    query.limit && {
      json: { results: Array(Number(query.limit)).fill({ id: 1 }) },
    };
  const { outcome, problem } = await (await world.owner()).sync.run();
  expect([outcome, problem.message]).toEqual([
    'failed',
    expect.stringContaining('16000 records or more'),
  ]);
  expect(tessieRequests().length).toBeLessThan(12);
});
