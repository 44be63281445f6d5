import { DAY, HOUR } from '@/config/constants';
import { REASON } from '@/config/counting';
import {
  charge,
  dailyHistory,
  daysAgo,
  drive,
  metresFromHome,
  VIN,
} from '../support/records';
import { keyOf, setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const START = daysAgo(10);
const supercharge = (start, fields) =>
  charge(start, 50, {
    hours: 0.5,
    ...metresFromHome(145000),
    is_supercharger: true,
    cost: 25,
    ...fields,
  });
const metered = (start, odometer, miles, hours = 2) =>
  drive(start, miles, {
    hours,
    starting_odometer: odometer,
    ending_odometer: odometer + miles,
  });
const thrice = make => [0, 1, 2].map(make);
const parts = first =>
  thrice(index =>
    metered(START + (1 + 20 * index) * HOUR, first + 100 * index, 100),
  );
const withTwin = (record, change) => [
  { ...record, id: record.id - 1e3, ...change },
  record,
];
const imported = record => [
  record,
  {
    ...record,
    id: record.id + 1e6,
    started_at: record.started_at + 5 * 3600,
    ended_at: record.ended_at + 5 * 3600,
  },
];
const topUps = hours =>
  thrice(night =>
    charge(START + night * DAY, 7.5 - night, {
      odometer: 900,
      hours: night === 0 ? hours : 1,
    }),
  );

test.each([
  [
    'a home session left open, with a Supercharge inside it',
    [charge(START, 10, { hours: 48 }), supercharge(START + DAY)],
    2650,
  ],
  [
    'a Supercharge, and a longer twin with no cost',
    withTwin(supercharge(START), { cost: 0, ended_at: START / 1000 + 1830 }),
    2500,
  ],
  [
    'a Supercharge, and a twin of no duration',
    withTwin(supercharge(START), { ended_at: START / 1000 }),
    2500,
  ],
  [
    'an empty record over a real session',
    [charge(START, 0, { hours: 12 }), charge(START + HOUR, 40)],
    600,
  ],
  [
    'a 5-day session and its three parts',
    [
      charge(START, 120, { hours: 120 }),
      ...thrice(index => charge(START + index * 40 * HOUR, 40, { hours: 40 })),
    ],
    1800,
  ],
  [
    'a 5-day session and its three nights',
    [
      charge(START, 120, { hours: 120 }),
      ...thrice(index => charge(START + (1 + index) * DAY, 40, { hours: 6 })),
    ],
    1800,
  ],
  [
    'a session that an import repeats 5 hours later',
    imported(charge(START, 40, { odometer: 900 })),
    600,
  ],
  [
    'two like sessions 5 hours apart, with no odometer',
    imported(charge(START, 40)),
    1200,
  ],
  [
    'top-ups on three nights at one odometer reading',
    thrice(night => charge(START + night * DAY, 7.5, { odometer: 900 })),
    339,
  ],
  [
    'top-ups of which the first is left open over the others',
    topUps(72),
    113 + 98 + 83,
  ],
  [
    'a session left open over top-ups that happen to add up to it',
    [
      charge(START, 15, { hours: 72, starting_battery: 60 }),
      ...[12, 36].map(hours =>
        charge(START + hours * HOUR, 7.5, { starting_battery: 70 }),
      ),
    ],
    225 + 2 * 113,
  ],
  [
    'two nights merged, beside its tiny part and its large one',
    [
      charge(START, 8, { hours: 26 }),
      charge(START, 0.4),
      charge(START + DAY, 7.6),
    ],
    120,
  ],
  [
    'a small session in a larger one’s hours, 2 km away',
    [
      charge(START, 40, { hours: 8 }),
      charge(START + HOUR, 10, metresFromHome(2000)),
    ],
    750,
  ],
])('%s: each kWh counts once', async (_name, charges, evCents) => {
  expect((await (await world.synced({ charges })).report()).evCents).toBe(
    evCents,
  );
});

test.each([
  [
    'a short drive left open over three others',
    [metered(START, 1000, 2, 72), ...parts(1002)],
    302,
  ],
  [
    'a 5-day drive and its three parts',
    [metered(START, 1000, 300, 120), ...parts(1000)],
    300,
  ],
  [
    'a 5-day drive and one of its parts',
    [metered(START, 1000, 300, 120), parts(1000)[1]],
    300,
  ],
  [
    'a drive that an import repeats 5 hours later',
    imported(metered(START, 1000, 30)),
    30,
  ],
  ['900 miles in 5 minutes', [drive(START, 900, { hours: 1 / 12 })], 0],
  [
    '400 miles in an hour, with 10 on the odometer',
    [{ ...metered(START, 1000, 10, 1), odometer_distance: 400 }],
    0,
  ],
])('%s: each real mile counts once', async (_name, drives, miles) => {
  expect(await (await world.synced({ drives })).report()).toMatchObject({
    miles,
    unloggedMiles: 0,
  });
});

test('1,500 kWh is impossible, and 99,999 from the wall is no reading', async () => {
  const real = charge(START, 40, { energy_used: 99999 });
  const owner = await world.synced({
    charges: [real, charge(daysAgo(3), 1500)],
  });
  await owner.setRate(real, { usdPerKwh: 0.3 });
  expect(await owner.report()).toMatchObject({ evCents: 1200, leftOut: 1 });
});

test('a typed cost follows its session to a twin and to a new id, and goes from all of them', async () => {
  const [twin, session] = withTwin(charge(START, 40), { cost: 9 });
  const owner = await world.synced({ charges: [session] });
  await owner.costEdits.setOverride(keyOf(session), 25);
  for (const charges of [[session, twin], [{ ...twin, id: 1 }]]) {
    world.car.charges = charges;
    await owner.sync.run();
    expect((await owner.report()).evCents).toBe(2500);
    expect((await owner.overview()).sessionsToReview).toEqual([]);
  }
  await owner.costEdits.removeOverride(keyOf({ id: 1 }));
  await owner.reread();
  expect((await owner.report()).evCents).toBe(900);
});

test('a drive that the owner left out stays out under a new id and with a twin, until it is counted', async () => {
  const trip = metered(START, 1000, 500, 9);
  const owner = await world.synced({ drives: [trip] });
  await owner.counting.leaveOut('drive', keyOf(trip));
  for (const drives of [[{ ...trip, id: 1 }], imported({ ...trip, id: 1 })]) {
    world.car.drives = drives;
    await owner.sync.run();
    expect(await owner.report()).toMatchObject({ miles: 0, shortfalls: [] });
  }
  await owner.counting.countIt('drive', keyOf({ id: 1 }));
  expect((await owner.report()).miles).toBe(500);
});

test('an impossible drive that the owner counted still counts, once, under a new id', async () => {
  const bogus = drive(START, 5000);
  const owner = await world.synced({ drives: [bogus] });
  await owner.counting.countIt('drive', keyOf(bogus));
  world.car.drives = [{ ...bogus, id: 1 }];
  await owner.sync.run();
  expect((await owner.report()).miles).toBe(5000);
});

test('a left-out session that Tessie merges says so, and cannot be counted again', async () => {
  const part = charge(START, 20, { cost: 10 });
  const owner = await world.synced({ charges: [part] });
  await owner.counting.leaveOut('session', keyOf(part));
  world.car.charges = [charge(START, 50, { hours: 5, cost: 25 })];
  await owner.sync.run();
  expect(
    await owner.counting.leftOutPage(VIN, '3M', { size: 9 }),
  ).toMatchObject([{ reason: REASON.merged }]);
  await expect(owner.counting.countIt('session', keyOf(part))).rejects.toThrow(
    'Tessie merged this session',
  );
  expect((await owner.report()).evCents).toBe(2500);
});

test.each([
  [5, 95],
  [6, 100],
  [60, 100],
])(
  'when a reply lacks %d of 100 charges, %d count',
  async (lacking, sessions) => {
    const owner = await world.synced(dailyHistory(100, 1));
    world.car.charges.splice(20, lacking);
    await owner.reread();
    await owner.reread();
    expect((await owner.report()).sessions).toBe(sessions);
  },
);

test.each([
  [
    'its last 10 days and one old Supercharge',
    (_, day) => day < 10 || day === 300,
  ],
  [
    'its last 10 days and all its Supercharges',
    (_, day) => day < 10 || day % 12 === 0,
  ],
  ['all but one day', (_, day) => day !== 5],
])(
  'no total changes when a new token’s account has %s',
  async (_name, isKept) => {
    const owner = await world.synced(dailyHistory(360, 1));
    const before = await owner.report();
    Object.assign(world.car, {
      drives: world.car.drives.filter(isKept),
      charges: world.car.charges.filter(isKept),
    });
    world.providers.token = 'another';
    await owner.keys.verifyAndSave(
      { vehicleToken: 'another' },
      new AbortController().signal,
    );
    await owner.sync.run();
    await owner.reread();
    expect(await owner.report()).toEqual(before);
  },
);
