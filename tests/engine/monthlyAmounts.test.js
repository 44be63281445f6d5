import { rollup, sum } from 'd3-array';
import fc from 'fast-check';
import { ALL_MONTHS, HOUR } from '@/config/constants';
import { TOKEN } from '../support/providerServer';
import { charge, daysAgo, numberedVehicle, VIN } from '../support/records';
import { keyOf, memorySecrets, setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const on = (day, kwh, time = '12:00') =>
  charge(`2025-${day}T${time}-07:00`, kwh);
const PLAN = { usdPerKwh: 0, usdPerMonth: 25 };
const costsOf = async owner =>
  (await owner.sessions()).reverse().map(session => session.costCents);

test('two cars share a month’s fee by their kWh', async () => {
  const cars = [
    ['09-01', '09-03', '09-05', '09-07'],
    ['09-02', '09-04'],
  ].map((days, index) =>
    numberedVehicle(index + 1, { charges: days.map(day => on(day, 50)) }),
  );
  world.providers.vehicles = cars;
  const owner = await world.owner();
  await owner.sync.run();
  await owner.setRate(cars[0].charges[0], PLAN);
  const reports = await Promise.all(
    cars.map(({ vin }) => owner.report('forever', vin)),
  );
  expect(reports.map(report => report.evCents)).toEqual([1667, 833]);
});

test('a credit comes off each month that has a session, by the clock at the place', async () => {
  setTimeZone('Asia/Tokyo');
  const charges = [
    on('09-01', 100, '00:00'),
    on('09-30', 200, '23:59'),
    on('12-05', 100),
  ];
  const owner = await world.synced({ charges });
  const rate = {
    usdPerKwh: 0.12,
    usdPerMonth: -10,
    firstDay: null,
    windows: [],
  };
  expect(
    await owner.costEdits.previewRate(await owner.places.homeId(), rate),
  ).toMatchObject({ afterCents: 2600 + 200 });
  await owner.setRate(charges[0], rate);
  expect(await costsOf(owner)).toEqual([1200 - 333, 2400 - 667, 200]);
});

test.each([
  [25, [1250, 2250]],
  [40, [2000, 3000]],
  [0, [0, 1000]],
])(
  'when a rate with $%d takes over on the 15th, its amount is that month’s, once',
  async (usdPerMonth, costs) => {
    const charges = [on('09-10', 100), on('09-20', 100)];
    const owner = await world.synced({ charges });
    await owner.setRate(charges[0], PLAN);
    await owner.setRate(charges[0], {
      usdPerKwh: 0.1,
      usdPerMonth,
      firstDay: '2025-09-15',
    });
    expect(await costsOf(owner)).toEqual(costs);
  },
);

test('the others hold the whole amount when one is left out or typed, and share it again afterwards', async () => {
  const charges = [on('09-01', 10), on('09-10', 10), on('09-29', 30)];
  const [first, second] = charges.map(keyOf);
  const owner = await world.synced({ charges });
  await owner.setRate(charges[0], PLAN);
  await owner.counting.leaveOut('session', first);
  expect(await costsOf(owner)).toEqual([625, 1875]);
  await owner.costEdits.setOverride(second, 1);
  expect(await costsOf(owner)).toEqual([100, 2500]);
  await owner.costEdits.removeOverride(second);
  await owner.counting.countIt('session', first);
  expect(await costsOf(owner)).toEqual([500, 500, 1500]);
});

test('an ordinary sync writes no session when nothing is new, and reprices only the month of a new one', async () => {
  const tables = new Set();
  const file = {
    name: 'test',
    location: ':memory:',
    onWrite: changed => changed.forEach(table => tables.add(table)),
  };
  const charges = [
    charge(daysAgo(40), 10),
    charge(daysAgo(25), 10),
    charge(daysAgo(5), 10),
  ];
  const owner = await world.synced({ charges }, { file });
  await owner.setRate(charges[0], PLAN);
  await owner.db.write(() => [
    [
      'UPDATE charge_sessions SET cost_cents = 1 WHERE id = ?',
      [[keyOf(charges[0]).id]],
    ],
  ]);
  tables.clear();
  await owner.sync.run();
  expect(tables).not.toContain('charge_sessions');
  world.car.charges.push(charge(daysAgo(1), 30));
  await owner.sync.run();
  expect(await costsOf(owner)).toEqual([1, 500, 500, 1500]);
});

const anyEdit = fc.oneof(
  fc.record({
    rate: fc.record({
      usdPerKwh: fc.constantFrom(0, 0.123456),
      firstDay: fc.constantFrom(null, '2026-04-15', '2026-05-01'),
      windows: fc.subarray([
        {
          usdPerKwh: 0.4,
          fromMinute: 960,
          toMinute: 1260,
          days: 'all',
          months: ALL_MONTHS,
        },
      ]),
    }),
  }),
  fc.record({ typed: fc.nat() }),
  fc.record({ leftOut: fc.nat() }),
  fc.record({ arrives: fc.constant(true) }),
);

test('under any mix of rates, edits and cars, each month holds its amount once, and totals are sums of sessions', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(7000), { minLength: 8, maxLength: 20 }),
      fc.integer({ min: -50000, max: 50000 }),
      fc.array(anyEdit, { minLength: 3, maxLength: 8 }),
      async (energies, monthlyCents, edits) => {
        const charges = energies.map((energy, index) =>
          charge(daysAgo(100) + index * 113 * HOUR, energy / 100),
        );
        const late = charges.splice(2, 3);
        const cars = [0, 1].map(turn =>
          numberedVehicle(turn + 1, {
            charges: charges.filter((_, index) => index % 2 === turn),
          }),
        );
        world.providers.vehicles = cars;
        const owner = await world.owner({
          secrets: memorySecrets({ vehicleToken: TOKEN }),
        });
        await owner.sync.run();
        const homeId = await owner.places.homeId();
        const all = async () =>
          (
            await Promise.all(cars.map(({ vin }) => owner.sessions(vin)))
          ).flat();
        for (const { rate, typed, leftOut, arrives } of edits) {
          const sessions = await all();
          if (rate) {
            await owner.costEdits.saveRate(homeId, {
              ...rate,
              usdPerMonth: monthlyCents / 100,
            });
          } else if (arrives) {
            cars[1].charges.push(...late.splice(0, 1));
            await owner.reread();
          } else if (typed !== undefined) {
            await owner.costEdits.setOverride(
              sessions[typed % sessions.length],
              7.77,
            );
          } else if (sessions.length > 1) {
            await owner.counting.leaveOut(
              'session',
              sessions[leftOut % sessions.length],
            );
          }
        }
        const sessions = await Promise.all(
          (await all()).map(owner.lists.session),
        );
        const amounts = rollup(
          sessions.filter(session => session.costOrigin === 'rate'),
          month =>
            sum(month, session => session.costCents - session.cost.cents),
          session => new Date(session.startedAt - 7 * HOUR).getUTCMonth(),
        );
        expect([...amounts.values()]).toEqual(
          Array(amounts.size).fill(monthlyCents),
        );
        const cents = sum(sessions, session => session.costCents);
        const { total } = await owner.lists.monthsAtPlace(
          VIN,
          'forever',
          homeId,
        );
        expect([
          (total.allVehicles ?? total).cents,
          (await owner.reports.fleetSavings('forever')).cents,
        ]).toEqual([cents, cents]);
      },
    ),
    { seed: 21, numRuns: 30 },
  ));
