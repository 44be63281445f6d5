import { DAY, HOUR, MINUTE, SECOND } from '@/config/constants';
import { REASON } from '@/config/counting';
import { charge, dailyHistory, daysAgo, drive, VIN } from '../support/records';
import { keyOf, setUpWorld } from '../support/testOwner';
import { importedAgain } from './histories';

const world = setUpWorld();

const NAMES = Object.keys(REASON);
const reasonsOf = async (owner, choice = 'forever') =>
  (await owner.counting.leftOutPage(VIN, choice, { size: 5000 })).map(
    record => [record.amount, NAMES[record.reason]],
  );
const milesOf = async owner => (await owner.report()).miles;

test('a session that is deleted at Tessie leaves the totals until it comes back', async () => {
  const charges = [3, 400, 3].map((cost, index) =>
    charge(daysAgo(5 - index), 20, { cost }),
  );
  const owner = await world.synced({ charges });
  world.car.charges = [charges[0], charges[2]];
  await owner.sync.run();
  expect(await owner.report()).toMatchObject({ evCents: 600, leftOut: 1 });
  expect(await reasonsOf(owner)).toEqual([[20, 'deleted']]);

  world.car.charges = charges;
  await owner.sync.run();
  expect(await owner.report()).toMatchObject({ evCents: 40600, leftOut: 0 });
});

test.each([
  ['all but the last year', one => one.started_at * 1000 > daysAgo(365)],
  ['the last month', one => one.started_at * 1000 < daysAgo(30)],
  ['everything', () => false],
])('nothing changes when Tessie forgets %s', async (_name, isKept) => {
  const owner = await world.synced(dailyHistory(800));
  const before = await owner.report();
  world.car.drives = world.car.drives.filter(isKept);
  world.car.charges = world.car.charges.filter(isKept);
  await owner.reread();
  await owner.reread();
  expect(await owner.report()).toEqual(before);
});

test('a forgotten session is not replaced by the next, which it overlaps by seconds', async () => {
  const charges = [
    charge(daysAgo(5), 20, { hours: 1, cost: 8 }),
    charge(daysAgo(5) + HOUR - 7 * SECOND, 20, { hours: 1, cost: 9 }),
  ];
  const owner = await world.synced({ charges });
  world.car.charges = [charges[1]];
  await owner.sync.run();
  expect(await owner.report()).toMatchObject({ evCents: 1700, leftOut: 0 });
});

test('twins that the owner counts as two stay two when Tessie forgets them', async () => {
  const first = charge(daysAgo(5), 20, { cost: 8 });
  const [twin] = importedAgain({ drives: [], charges: [first] }).charges;
  const later = charge(daysAgo(2), 20, { cost: 3 });
  const owner = await world.synced({ charges: [first, twin, later] });
  await owner.counting.countIt('session', keyOf(twin));
  world.car.charges = [later];
  await owner.sync.run();
  expect(await owner.report()).toMatchObject({ evCents: 1900, leftOut: 0 });
});

test('an empty reply in the middle of the history deletes nothing', async () => {
  const owner = await world.synced(dailyHistory(800));
  const before = await owner.report();
  world.providers.intercept = ({ query }) =>
    query.from * 1000 < daysAgo(150) &&
    query.to * 1000 > daysAgo(150) && { json: { results: [] } };
  await owner.reread();
  expect(await owner.report()).toEqual(before);
});

test('a repeated import counts once, whichever of the two is then deleted', async () => {
  const history = dailyHistory(200);
  const owner = await world.synced(history);
  const { miles, evCents, sessions } = await owner.report();
  const again = importedAgain(history);
  for (const lists of [[history, again], [again], [history]]) {
    world.car.drives = lists.flatMap(list => list.drives);
    world.car.charges = lists.flatMap(list => list.charges);
    await owner.reread();
    expect(await owner.report()).toMatchObject({
      miles,
      evCents,
      sessions,
      leftOut: 1000,
    });
  }
});

describe('a drive comes back together with its halves', () => {
  const whole = drive(daysAgo(2), 25, { hours: 1 });
  const halves = [
    drive(daysAgo(2), 10, { hours: 0.4 }),
    drive(daysAgo(2) + 24 * MINUTE, 15, { hours: 0.6 }),
  ];
  const synced = () => world.synced({ drives: [...halves, whole] });

  test('it counts once, and the halves count when it goes away', async () => {
    const owner = await synced();
    expect(await owner.report()).toMatchObject({ miles: 25, drives: 1 });
    world.car.drives = halves;
    await owner.sync.run();
    expect(await owner.report()).toMatchObject({ miles: 25, drives: 2 });
  });

  test('the halves count when the owner leaves it out', async () => {
    const owner = await synced();
    await owner.counting.leaveOut('drive', keyOf(whole));
    expect(await owner.report()).toMatchObject({ miles: 25, drives: 2 });
  });
});

test('an impossible drive is listed, covers nothing, and counts once it is corrected', async () => {
  const bogus = drive(daysAgo(2), 45000, { hours: 0.25 });
  const owner = await world.synced({
    drives: [bogus, drive(daysAgo(2), 3, { hours: 0.1 })],
  });
  expect(await milesOf(owner)).toBe(3);
  expect(await reasonsOf(owner)).toEqual([[45000, 'impossible']]);
  bogus.odometer_distance = 4.5;
  await owner.sync.run();
  expect(await milesOf(owner)).toBe(4.5);
});

test('the limits of the impossible are themselves possible', async () => {
  const owner = await world.synced({
    drives: [
      drive(daysAgo(9), 600, { hours: 0 }),
      drive(daysAgo(8), 1200, { hours: 6 }),
      drive(daysAgo(7), 1200.01, { hours: 6 }),
      drive(daysAgo(6), 600.01, { hours: 0 }),
    ],
    charges: [charge(daysAgo(5), 1000), charge(daysAgo(4), 1000.01)],
  });
  expect((await reasonsOf(owner)).map(([amount]) => amount)).toEqual([
    1000.01, 600.01, 1200.01,
  ]);
});

test('a stuck session covers nothing but its own repeat', async () => {
  const owner = await world.synced({
    charges: [
      charge(daysAgo(300), 2, { hours: 200 * 24 }),
      charge(daysAgo(300) + 7 * SECOND, 2, { hours: 200 * 24 }),
      charge(daysAgo(150), 3),
    ],
  });
  expect(await reasonsOf(owner)).toEqual([[2, 'copy']]);
});

test('a stored record that comes back with no id is not taken for deleted', async () => {
  const owner = await world.synced(dailyHistory(5));
  world.car.drives[9].id = null;
  await owner.sync.run();
  expect(await owner.report()).toMatchObject({ miles: 200, skipped: 1 });
});

test('a left-out record is listed and counted only in its own period', async () => {
  const owner = await world.synced({
    drives: [drive(daysAgo(200), 45000), drive(daysAgo(2), 10)],
  });
  expect((await owner.report('3M')).leftOut).toBe(0);
  expect(await reasonsOf(owner, '3M')).toEqual([]);
  expect((await owner.report('forever')).leftOut).toBe(1);
});

test('pages of left-out records follow on, even where they share a start and an id', async () => {
  const ids = [1, 2, 3];
  const owner = await world.synced({
    drives: ids.map(id => drive(daysAgo(2), 5000 + id, { id })),
    charges: ids.map(id => charge(daysAgo(2), 6000 + id, { id })),
  });
  const seen = [];
  for (let page = 0; page < 4; page++) {
    const after = seen.at(-1);
    seen.push(
      ...(await owner.counting.leftOutPage(VIN, '3M', { after, size: 2 })),
    );
  }
  expect(seen.map(record => record.amount)).toEqual([
    6003, 6002, 6001, 5003, 5002, 5001,
  ]);
});

describe("the owner's choice", () => {
  test('outlasts syncs that change the record, and spares a session with its id', async () => {
    const [real, bogus] = [drive(daysAgo(3), 10), drive(daysAgo(2), 5000)];
    const owner = await world.synced({
      drives: [real, bogus],
      charges: [charge(daysAgo(4), 40, { id: real.id })],
    });
    await owner.counting.leaveOut('drive', keyOf(real));
    await owner.counting.countIt('drive', keyOf(bogus));
    real.ended_at += 60;
    bogus.odometer_distance = 6000;
    await owner.reread();
    expect(await owner.report()).toMatchObject({ miles: 6000, evCents: 600 });
    expect(await reasonsOf(owner)).toEqual([[10, 'owner']]);
  });

  test("to leave out does not bring in the record's repeat", async () => {
    const history = { drives: [drive(daysAgo(2), 10)], charges: [] };
    const owner = await world.synced({
      drives: [...history.drives, ...importedAgain(history).drives],
    });
    await owner.counting.leaveOut('drive', keyOf(history.drives[0]));
    expect(await milesOf(owner)).toBe(0);
  });

  test('once undone, does not make a later merge count twice', async () => {
    const part = drive(daysAgo(2), 10);
    const owner = await world.synced({ drives: [part] });
    await owner.counting.leaveOut('drive', keyOf(part));
    await owner.counting.countIt('drive', keyOf(part));
    await owner.counting.countIt('drive', keyOf(part));
    world.car.drives = [drive(daysAgo(2), 25, { hours: 1 })];
    await owner.sync.run();
    expect(await milesOf(owner)).toBe(25);
  });

  test('is refused for a record that is not stored', async () => {
    const owner = await world.synced({});
    await expect(
      owner.counting.leaveOut('drive', keyOf({ id: 1 })),
    ).rejects.toThrow('This drive is no longer stored.');
  });
});

describe('gaps', () => {
  const gapsOf = async (owner, choice = 'forever') =>
    (await owner.counting.gapPage(VIN, choice, { size: 10 })).map(gap => [
      gap.kind,
      gap.amount,
    ]);
  const trip = (days, [starting_odometer, ending_odometer], levels = []) =>
    drive(daysAgo(days), ending_odometer - starting_odometer, {
      starting_odometer,
      ending_odometer,
      starting_battery: levels[0],
      ending_battery: levels[1],
    });

  test('are a mile or more, or a rise of 10 points or more, until the record arrives', async () => {
    const owner = await world.synced({
      drives: [
        trip(9, [100.1, 110.1], [60, 50.1]),
        trip(8, [111.09, 120.1], [60, 30]),
        trip(6, [121.1, 130], [40, 35]),
      ],
    });
    const between = { startedAt: daysAgo(8) + HOUR / 2, endedAt: daysAgo(6) };
    expect(await owner.counting.gapPage(VIN, '3M', { size: 9 })).toMatchObject([
      { kind: 'session', amount: 10, ...between },
      { kind: 'drive', amount: 1, ...between },
    ]);
    expect(await owner.report()).toMatchObject({
      unloggedMiles: 1,
      unloggedCharges: 1,
      evCents: 0,
    });

    world.car.charges.push(charge(daysAgo(7), 8, { ending_battery: 40 }));
    world.car.drives.push(trip(7.5, [120.1, 121.1]));
    await owner.sync.run();
    expect(await gapsOf(owner)).toEqual([]);
  });

  test('open where Tessie deletes a drive, but not where the owner leaves one out', async () => {
    const drives = [0, 1, 2, 3, 4].map(index =>
      trip(9 - index, [100 + 20 * index, 120 + 20 * index]),
    );
    const owner = await world.synced({ drives });
    await owner.counting.leaveOut('drive', keyOf(drives[1]));
    expect(await gapsOf(owner)).toEqual([]);
    world.car.drives.splice(3, 1);
    await owner.sync.run();
    expect(await gapsOf(owner)).toEqual([['drive', 20]]);
  });

  test('follow a change across drives that have no odometer', async () => {
    const first = trip(9, [100, 110]);
    const blind = [8, 7].map(days => drive(daysAgo(days), 10));
    const owner = await world.synced({
      drives: [first, ...blind, trip(6, [200, 210])],
    });
    expect(await gapsOf(owner)).toEqual([['drive', 70]]);
    await owner.counting.leaveOut('drive', keyOf(first));
    expect(await gapsOf(owner)).toEqual([]);
  });

  test('open before a copy that counts again, although it starts before its cover', async () => {
    const cover = { ...trip(3, [110, 170]), ended_at: daysAgo(2.9) / 1000 };
    const owner = await world.synced({
      drives: [trip(9, [100, 110]), trip(3.001, [160, 170]), cover],
    });
    expect(await gapsOf(owner)).toEqual([]);
    await owner.counting.leaveOut('drive', keyOf(cover));
    expect(await gapsOf(owner)).toEqual([['drive', 50]]);
  });

  test('are not found in a session during which a drive was logged', async () => {
    const owner = await world.synced({
      charges: [charge(daysAgo(3) - HOUR, 40, { hours: 9 })],
      drives: [trip(3, [5, 5], [35, 35]), trip(2, [5, 9], [80, 78])],
    });
    expect(await gapsOf(owner)).toEqual([]);
  });

  test('show in each period that they reach into', async () => {
    const owner = await world.synced({
      drives: [trip(400, [1, 10]), trip(380, [15, 20]), trip(200, [90, 99])],
    });
    expect(await gapsOf(owner, '3M')).toEqual([]);
    expect(await gapsOf(owner, '1Y')).toEqual([['drive', 70]]);
    expect((await owner.report()).unloggedMiles).toBe(75);
  });

  test('are not what has yet to be read', async () => {
    const owner = await world.synced({ drives: [trip(1, [10, 20])] });
    world.car.drives.push(trip(-100, [20, 500]), trip(-299, [530, 540]));
    owner.clock.time += 300 * DAY;
    world.providers.intercept = ({ query }) =>
      query.from * 1000 < daysAgo(-101) && 'reset';
    await owner.sync.run();
    expect(await owner.report()).toMatchObject({ miles: 20, unloggedMiles: 0 });
    expect(await gapsOf(owner)).toEqual([]);

    world.providers.intercept = () => null;
    await owner.sync.run();
    expect(await gapsOf(owner)).toEqual([['drive', 30]]);
  });
});
