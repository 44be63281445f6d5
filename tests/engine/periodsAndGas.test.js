import { quotedCar } from '@/engine/gas/savings';
import { distance, duration, efficiency } from '@/utils/wording/format';
import { TOKEN } from '../support/providerServer';
import { charge, daysAgo, drive, flatPrices, VIN } from '../support/records';
import { carNamed, memorySecrets, setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const suvGas = async owner => carNamed(await owner.report(), 'SUV').gasCents;

test('15,000 mi at $2.60 costs what the US DOE says', async () => {
  const owner = await world.synced(
    { drives: [drive(daysAgo(5), 15000, { hours: 80 })] },
    { prices: flatPrices(2.6) },
  );
  for (const [index, mpg] of [40, 50, 55, 70].entries()) {
    await owner.comparison.saveCar({
      slot: index + 1,
      category: 'economy',
      label: 'Car',
      mpg,
    });
  }
  await owner.comparison.deleteCar(5);
  expect((await owner.report()).cars.map(car => car.gasCents)).toEqual([
    97500, 78000, 70909, 55714,
  ]);
});

test('a week with no price takes the nearest earlier one', async () => {
  const weeks = [
    ['2024-06-24', 2.967],
    ['2024-07-01', 2.999],
    ['2024-07-08', null],
    ['2024-07-15', 3.071],
  ];
  const drives = weeks.map(([monday]) => drive(`${monday}T12:00-07:00`, 300));
  const owner = await world.synced({ drives }, { prices: () => weeks });
  expect(await suvGas(owner)).toBe(12036);
  expect((await owner.report()).substitutedMiles).toBe(300);
});

test('with no earlier price, the nearest later one is used', async () => {
  const prices = () => [
    ['2026-06-15', 3],
    ['2026-06-22', 4],
  ];
  expect(
    await suvGas(
      await world.synced({ drives: [drive('2025-01-01', 300)] }, { prices }),
    ),
  ).toBe(3000);
});

test("a drive's week follows its local day", async () => {
  const prices = () => [
    ['2026-03-02', 3],
    ['2026-03-09', 4],
  ];
  const owner = await world.synced(
    { drives: [drive('2026-03-09T06:30Z', 300)] },
    { prices },
  );
  expect(await suvGas(owner)).toBe(3000);
  setTimeZone('UTC');
  expect(await suvGas(owner)).toBe(4000);
});

test('a session belongs to the month in which it starts; empty months are zero', async () => {
  const owner = await world.synced({
    charges: [charge('2026-02-01T05:30Z', 40, { hours: 8 })],
  });
  const { months } = await owner.report();
  expect(
    months.map(({ month, cents, partial }) => [month, cents, partial]),
  ).toEqual([
    ['2026-01', 600, true],
    ['2026-02', 0, false],
    ['2026-03', 0, false],
    ['2026-04', 0, false],
    ['2026-05', 0, false],
    ['2026-06', 0, false],
  ]);
});

test('a duration comes from timestamps, across a clock change', async () => {
  const owner = await world.synced({
    charges: [charge('2025-11-02T07:30Z', 40, { hours: 3 })],
  });
  expect(duration((await owner.sessions())[0])).toBe('3 h');
});

test('3M is today and the 90 days before it, and 1Y the 364 before it', async () => {
  const starts = [
    '2026-04-01T00:00',
    '2026-03-31T23:59',
    '2025-07-01T00:00',
    '2025-06-30T23:59',
  ];
  const owner = await world.synced({
    charges: starts.map(start => charge(`${start}-07:00`, 40, { hours: 0.01 })),
  });
  const reports = await Promise.all(
    ['3M', '1Y', 'forever'].map(period => owner.report(period)),
  );
  expect(reports.map(report => report.sessions)).toEqual([1, 3, 4]);
});

test('kilometres change what is shown and no dollar total', async () => {
  const owner = await world.synced({
    drives: [drive(daysAgo(1), 300, { energy_used: 75 })],
  });
  await owner.settings.update({ units: 'km' });
  const report = await owner.report();
  expect([
    distance(report.miles, 'km'),
    efficiency(report.whPerMile, 'km'),
  ]).toEqual(['482.8 km', '155 Wh/km']);
  expect(await suvGas(owner)).toBe(3500);
});

test('miles that no drive logged are shown and not priced', async () => {
  const between = (days, start, end) =>
    drive(daysAgo(days), end - start, {
      starting_odometer: start,
      ending_odometer: end,
    });
  const owner = await world.synced({
    drives: [between(9, 1000, 1100), between(8, 1300, 1400)],
  });
  expect(await owner.report()).toMatchObject({
    miles: 200,
    unloggedMiles: 200,
  });
  expect(await suvGas(owner)).toBe(2333);

  // Noise, and a drive that has no odometer, are not gaps.
  world.car.drives.push(
    between(7, 1400.99, 1410),
    drive(daysAgo(6), 50),
    between(5, 1460, 1470),
  );
  await owner.sync.run();
  expect((await owner.report()).unloggedMiles).toBe(200);
});

test('gas rounds once for the total, and an exact half cent rounds up', async () => {
  const drives = [1, 2, 3].map(days => drive(daysAgo(days * 7), 0.1));
  expect(
    await suvGas(await world.synced({ drives }, { prices: flatPrices(3.5) })),
  ).toBe(4);
});

test('with prices and no drives gas is $0, and with no history there are no months', async () => {
  const report = await (await world.synced({})).report();
  expect(report.months).toEqual([]);
  expect(report.cars[0]).toMatchObject({
    gasCents: 0,
    savingsCents: 0,
    centsPerMile: null,
  });
});

test.each([
  ['no-key', { secrets: memorySecrets({ vehicleToken: TOKEN }) }],
  [
    'key-refused',
    { secrets: memorySecrets({ vehicleToken: TOKEN, fuelKey: 'wrong' }) },
  ],
  ['no-prices', { prices: () => [] }],
])(
  'gas is a dash, never $0, when the reason is %s',
  async (blocker, options) => {
    const owner = await world.synced(
      { drives: [drive(daysAgo(1), 300)], charges: [charge(daysAgo(2), 40)] },
      options,
    );
    const report = await owner.report();
    expect(report).toMatchObject({ blocker, evCents: 600 });
    expect(report.cars[0]).toMatchObject({
      gasCents: null,
      savingsCents: null,
    });
  },
);

test('stored prices serve with no keys at all, but not with a token alone', async () => {
  const owner = await world.synced({ drives: [drive(daysAgo(1), 300)] });
  await owner.secrets.remove('fuelKey');
  expect(await suvGas(owner)).toBeNull();
  await owner.secrets.remove('vehicleToken');
  expect(await suvGas(owner)).toBe(3500);
});

test('charging outside the US withholds savings until the owner picks a region', async () => {
  const toronto = { latitude: 43.6532, longitude: -79.3832 };
  const charges = [
    charge(daysAgo(4), 40, toronto),
    charge(daysAgo(3), 40, toronto),
    charge(daysAgo(2), 40),
  ];
  const owner = await world.synced({
    charges,
    drives: [drive(daysAgo(1), 300)],
  });
  expect(await owner.report()).toMatchObject({ blocker: 'outside-us' });
  expect(carNamed(await owner.report(), 'SUV').savingsCents).toBeNull();
  await owner.settings.update({ fuelRegion: 'NUS' });
  expect(carNamed(await owner.report(), 'SUV').savingsCents).toBe(1700);
});

test('pages follow on without a gap, even where drives share a start', async () => {
  const drives = Array.from({ length: 7 }, (_, index) =>
    drive(daysAgo(1 + (index % 2)), index, {
      hours: 0,
      starting_odometer: 10 + 10 * index,
    }),
  );
  const owner = await world.synced({ drives });
  const seen = [];
  for (let page = 0; page < 4; page++) {
    seen.push(
      ...(await owner.lists.drivePage(VIN, '3M', {
        after: seen.at(-1),
        size: 2,
      })),
    );
  }
  expect(seen.map(row => row.distanceMi)).toEqual([6, 4, 2, 0, 5, 3, 1]);
});

test('the quoted car stays quoted when its MPG is edited', async () => {
  const owner = await world.synced({});
  const car = quotedCar(await owner.report());
  await owner.comparison.saveCar({ ...car, mpg: 99 });
  expect(quotedCar(await owner.report())).toMatchObject({
    label: 'Midsize sedan',
    mpg: 99,
  });
});
