import { DAY, MINUTE } from '@/config/constants';
import {
  charge,
  dailyHistory,
  daysAgo,
  drive,
  numberedVehicle,
  vehicle,
} from '../support/records';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const tessieRequests = () => world.providers.requestsTo('tessie');
const isOlderHistory = ({ query }) => query.from * 1000 < daysAgo(94);

describe.each(['newest', 'oldest'])('when Tessie sorts %s first', order => {
  test.each(['start', 'end', 'both'])(
    'and tests the window on %s, a history that fills the limit arrives whole',
    async windowTests => {
      Object.assign(world.providers, {
        order,
        windowTests,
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
      expect(tessieRequests().at(-1).query.from).toBe('0');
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

test('an empty window is a gap, not the end', async () => {
  const owner = await world.synced({
    drives: [drive(daysAgo(1), 1), drive(daysAgo(3000), 2)],
  });
  expect((await owner.report()).miles).toBe(3);
});

test.each([
  [1, 6],
  [5, 12],
])(
  '3M of %d cars has its savings before older history is asked for, within %d requests',
  async (cars, most) => {
    world.providers.vehicles = Array.from({ length: cars }, (_, index) =>
      numberedVehicle(index + 1, dailyHistory(200)),
    );
    const owner = await world.owner();
    let atThatMoment;
    world.providers.intercept = async request => {
      if (isOlderHistory(request) && !atThatMoment) {
        const reports = await Promise.all(
          world.providers.vehicles.map(({ vin }) => owner.report('3M', vin)),
        );
        atThatMoment = {
          blockers: reports.map(report => report.blocker),
          requests: tessieRequests().length - 1,
        };
      }
    };
    await owner.sync.run();
    expect(atThatMoment.blockers).toEqual(Array(cars).fill(null));
    expect(atThatMoment.requests).toBeLessThanOrEqual(most);
  },
);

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
