import { DAY, SECOND } from '@/config/constants';
import { tooManyRequests } from '../support/providerServer';
import { AWAY, charge, daysAgo, drive, VIN } from '../support/records';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();
const { signal } = new AbortController();

const onlyDrive = async owner => (await owner.routes.day(VIN)).drives[0];
const fetchPath = async owner =>
  owner.routes.fetchPath(VIN, await onlyDrive(owner), signal);

test.each(['started_at', 'ended_at'])(
  'a drive whose %s changes does not keep its old path',
  async field => {
    const owner = await world.synced({ drives: [drive(daysAgo(1), 10)] });
    await fetchPath(owner);
    expect((await onlyDrive(owner)).line).toHaveLength(3);

    world.car.drives[0][field] += 60;
    world.car.pathOf = () => [
      '37.1,-122',
      '37.2,-122',
      '37.3,-122',
      '37.4,-122',
    ];
    await owner.reread();
    expect((await onlyDrive(owner)).traced).toBe(false);

    await fetchPath(owner);
    expect((await onlyDrive(owner)).line).toHaveLength(4);
  },
);

test.each([[[]], [['37.1,-122']]])('the path %j is not stored', async path => {
  const owner = await world.synced({
    drives: [drive(daysAgo(1), 10)],
    pathOf: () => path,
  });
  expect(await fetchPath(owner)).toBe(false);
  expect(
    await owner.db.read(reader => reader.all('SELECT * FROM drive_paths')),
  ).toEqual([]);
});

test.each([
  ['a minute', 429, 30 * SECOND],
  ['24 hours', tooManyRequests(86400), DAY],
])(
  'after a path is refused for %s, none is asked for until the wait is over',
  async (words, reply, wait) => {
    const owner = await world.synced({ drives: [drive(daysAgo(1), 10)] });
    world.providers.intercept = () => reply;
    await expect(fetchPath(owner)).rejects.toThrow(`Try again in ${words}.`);

    Object.assign(world.providers, { intercept: () => null, requests: [] });
    owner.clock.time += wait - 1;
    await expect(fetchPath(owner)).rejects.toMatchObject({
      kind: 'rate-limited',
    });
    expect(world.providers.requests).toEqual([]);
    owner.clock.time += 1;
    expect(await fetchPath(owner)).toBe(true);
  },
);

test('a sync keeps to the Retry-After of a path', async () => {
  const owner = await world.synced({ drives: [drive(daysAgo(1), 10)] });
  world.providers.intercept = () => tooManyRequests(3600);
  await expect(fetchPath(owner)).rejects.toThrow('limiting requests');
  world.providers.intercept = () => null;
  expect((await owner.sync.run()).outcome).toBe('rate-limited');
});

test("the days with drives are the phone's, across a clock change", async () => {
  const starts = [
    '2025-11-01T23:30-07:00',
    '2025-11-02T00:10-07:00',
    '2025-11-02T23:30-08:00',
    '2025-11-04T00:10-08:00',
    '2026-06-01T12:00-07:00',
  ];
  const owner = await world.synced({
    drives: starts.map(start => drive(start, 5)),
  });
  expect(await owner.routes.daysWithDrives(VIN)).toEqual([
    '2025-11-01',
    '2025-11-02',
    '2025-11-04',
    '2026-06-01',
  ]);
});

test('a running total grows with time, and is the whole at the newest session', async () => {
  const charges = [10, 20, 40].map((kwh, index) =>
    charge(daysAgo(index + 1), kwh),
  );
  const [dot] = await (await world.synced({ charges })).dots();
  expect(dot.sessions.map(each => [each.costCents, each.runningCents])).toEqual(
    [
      [150, 1050],
      [300, 900],
      [600, 600],
    ],
  );
});

test('a dot names each place in it, busiest first', async () => {
  const supercharge = { is_supercharger: true, cost: 9 };
  const owner = await world.synced({
    charges: [
      charge(daysAgo(1), 10, supercharge),
      charge(daysAgo(2), 10, { saved_location: 'Work' }),
      charge(daysAgo(3), 10, { saved_location: 'Work' }),
      charge(daysAgo(4), 10, { ...supercharge, ...AWAY }),
    ],
  });
  const supercharger = expect.stringContaining('Supercharger');
  expect((await owner.dots()).map(dot => dot.placeNames)).toEqual([
    ['Work', supercharger],
    [supercharger],
  ]);
});
