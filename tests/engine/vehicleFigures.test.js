import { HOUR } from '@/config/constants';
import { charge, daysAgo, drive, NOW, stateOf, VIN } from '../support/records';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const figuresOf = owner => owner.reports.vehicleFigures(VIN);

test('efficiency is a ratio of totals, over drives with an energy figure', async () => {
  const drives = [
    [1, 0.6],
    [99, 24.4],
    [100, null],
  ].map(([miles, energy_used], index) =>
    drive(daysAgo(index + 1), miles, { energy_used }),
  );
  expect(
    (await figuresOf(await world.synced({ drives }))).lifetimeWhPerMile,
  ).toBeCloseTo(250, 9);
});

test('drives with no distance or negative energy count', async () => {
  const owner = await world.synced({
    drives: [drive(daysAgo(1), 0, { energy_used: 1 })],
  });
  expect((await figuresOf(owner)).lifetimeWhPerMile).toBeNull();
  world.car.drives.push(drive(daysAgo(2), 10, { energy_used: -0.5 }));
  await owner.sync.run();
  expect((await figuresOf(owner)).lifetimeWhPerMile).toBe(50);
});

test.each([
  [[4.99], true],
  [[1.1, 1.2, 2.7], false],
])(
  'since last charge, drives of %j mi are too short: %s',
  async (miles, tooShort) => {
    const drives = [
      drive(daysAgo(3), 100),
      ...miles.map((each, index) => drive(daysAgo(1) + index * HOUR, each)),
    ];
    const { sinceLastCharge } = await figuresOf(
      await world.synced({ drives, charges: [charge(daysAgo(2), 10)] }),
    );
    expect(sinceLastCharge).toMatchObject({
      tooShort,
      whPerMile: expect.closeTo(250),
    });
  },
);

test("battery health falls back to readings at 50% or more, until Tessie's figure comes", async () => {
  const owner = await world.synced({
    last_state: stateOf({ range: 240, level: 80 }),
  });
  for (const [index, [range, level]] of [
    [17, 5],
    [232, 80],
  ].entries()) {
    world.car.last_state = stateOf({ range, level, at: NOW + index + 1 });
    await owner.sync.run();
  }
  expect((await figuresOf(owner)).health).toEqual({
    percent: expect.closeTo(96.7, 1),
    origin: 'tracked',
  });
  world.car.health_percent = 95;
  await owner.sync.run();
  expect((await figuresOf(owner)).health).toEqual({
    percent: 95,
    origin: 'source',
  });
});

test('a wandering parked position is one dot, and no position is none', async () => {
  const positions = [
    [37.77494, -122.4194],
    [37.77496, -122.4194],
    [37.77503, -122.41952],
    [0, 0],
    [null, null],
  ];
  const charges = positions.map(([latitude, longitude], index) =>
    charge(daysAgo(index + 1), 10, { latitude, longitude }),
  );
  const owner = await world.synced({ charges });
  const dots = await owner.dots();
  expect(
    dots.map(dot => dot.sessions.map(session => session.runningCents)),
  ).toEqual([[450, 300, 150]]);
  expect((await owner.report()).evCents).toBe(750);
});

test('dots join the busiest key, and do not chain', async () => {
  const charges = [40.0008, 40.0004, 40.0004, 40, 40, 40].map(
    (latitude, index) =>
      charge(daysAgo(index + 1), 10, { latitude, longitude: -100 }),
  );
  const dots = await (await world.synced({ charges })).dots();
  expect(dots.map(dot => [dot.lat, dot.sessions.length])).toEqual([
    [40, 5],
    [40.0008, 1],
  ]);
});

test("the map's dots are today and the 89 days before it", async () => {
  const charges = ['2026-04-02T00:00', '2026-04-01T23:59'].map(start =>
    charge(`${start}-07:00`, 10, { hours: 0.01 }),
  );
  const [dot] = await (await world.synced({ charges })).dots();
  expect(dot.sessions.map(session => session.id)).toEqual([
    String(charges[0].id),
  ]);
});
