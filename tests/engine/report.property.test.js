import { greatest, rollups, sort, sum } from 'd3-array';
import fc from 'fast-check';
import { createLocalSources } from '@/api/local/localSources';
import { DAY, HOUR, MINUTE } from '@/config/constants';
import { AUSTIN, DENVER, LOS_ANGELES, MONTERREY } from '../support/cities';
import { naiveReport } from '../support/naiveReport';
import { charge, drive, flatPrices, numberedVehicle } from '../support/records';
import { expectStoredCostsToBeCurrent } from '../support/storedCosts';
import { openOwner, testClock } from '../support/testOwner';

const ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'America/Phoenix',
  'Pacific/Honolulu',
  'UTC',
];
const LAST_START = Date.parse('2026-03-20T00:00Z');
const HISTORY_DAYS = 900;
const SHRINKING_LIMIT_MS = 25000;
// Clock changes, and the ends of months, years and weeks.
const EDGES = [
  '2024-01-01',
  '2025-03-09',
  '2025-03-10',
  '2025-11-02',
  '2025-11-03',
  '2025-12-01',
  '2026-01-01',
  '2026-03-08',
  '2026-03-09',
];
const HOMES = [
  { ...LOS_ANGELES, region: 'SCA' },
  { ...AUSTIN, region: 'STX' },
  { ...DENVER, region: 'SCO' },
  { ...MONTERREY, region: null },
];
// The last two lie at one latitude, either side of the line between Colorado and Kansas.
const STOPS = [
  ...HOMES,
  { latitude: null, longitude: null },
  { latitude: 39.3, longitude: -102.2, region: 'SCO' },
  { latitude: 39.3, longitude: -101.9, region: 'R20' },
];

const decimal = (min, max, places) =>
  fc
    .integer({ min: min * 10 ** places, max: max * 10 ** places })
    .map(whole => whole / 10 ** places);

const nearEdge = fc
  .tuple(
    fc.constantFrom(...EDGES),
    fc.integer({ min: 0, max: 11 }),
    fc.constantFrom(-1000, 0),
  )
  .map(([day, hours, nudge]) => Date.parse(day) + hours * HOUR + nudge);
const minutesBack = days =>
  fc.nat(days * 24 * 60).map(minutes => LAST_START - minutes * MINUTE);
// The last two weeks are crowded, so that the region changes within a week.
const start = fc.oneof(nearEdge, minutesBack(HISTORY_DAYS), minutesBack(14));
const hours = fc.constantFrom(0, 0.5);
const scatter = fc.integer({ min: -200, max: 200 }).map(step => step / 1e4);

const anyDrive = fc.record({ start, hours, miles: decimal(0, 300, 3) });
const anyCharge = fc.record({
  start,
  hours,
  kwh: decimal(-5, 90, 2),
  stop: fc.option(fc.constantFrom(...STOPS), { freq: 2 }),
  north: scatter,
  east: scatter,
  bill: fc.record({
    energy_used: fc.option(decimal(0, 100, 2)),
    is_supercharger: fc.boolean(),
    cost: fc.oneof(fc.constantFrom(0, null), decimal(0, 40, 3)),
  }),
});

/** Every car numbers its records alike, and no two share an odometer. It charges at a stop, or at its home of the time. */
function historyOf({ drives, charges, homes, movesAt }) {
  const placeOf = ({ stop, north, east, ...each }) => {
    const place = stop ?? homes[Number(each.start >= movesAt)];
    return {
      ...place,
      latitude: place.latitude && place.latitude + north,
      longitude: place.longitude && place.longitude + east,
    };
  };
  return {
    drives: drives.map((each, index) =>
      drive(each.start, each.miles, {
        id: 100 + index,
        hours: each.hours,
        starting_odometer: 1000 + index * 400,
      }),
    ),
    charges: charges.map((each, index) =>
      charge(each.start, each.kwh, {
        id: 100 + index,
        hours: each.hours,
        odometer: 1000 + index * 400,
        ...each.bill,
        ...placeOf(each),
      }),
    ),
  };
}

const home = fc.constantFrom(...HOMES);
const anyHistory = fc
  .record({
    drives: fc.array(anyDrive, { maxLength: 30, size: 'max' }),
    charges: fc.array(anyCharge, { maxLength: 20, size: 'max' }),
    homes: fc.tuple(home, home),
    movesAt: start,
  })
  .map(historyOf);

const MONDAYS = flatPrices(0, LAST_START - DAY)()
  .slice(-200)
  .map(([monday]) => monday);
const anySeries = fc
  .tuple(
    fc.subarray(MONDAYS, { minLength: 1 }),
    fc.array(decimal(2, 6, 3), { minLength: 23, maxLength: 23 }),
  )
  .map(([mondays, values]) =>
    mondays.map((monday, index) => [monday, values[index % values.length]]),
  );
const seriesOrNone = fc.option(anySeries, { nil: [], freq: 8 });

const anyDay = fc.oneof(
  fc.constantFrom(...EDGES),
  start.map(instant => new Date(instant).toISOString().slice(0, 10)),
);

const anyAccount = fc.record({
  histories: fc.array(anyHistory, { minLength: 1, maxLength: 3 }),
  prices: fc.record({
    NUS: anySeries,
    SCA: seriesOrNone,
    STX: seriesOrNone,
    SCO: seriesOrNone,
    R20: seriesOrNone,
  }),
  fuelRegion: fc.constantFrom(null, null, null, 'STX'),
  mpgs: fc.array(decimal(1, 150, 1), { minLength: 5, maxLength: 5 }),
  kwhPrice: decimal(0, 2, 4),
  now: fc.nat(200 * 24).map(later => LAST_START + DAY + later * HOUR),
  dates: fc
    .tuple(anyDay, anyDay)
    .map(days => ({ firstDay: days.sort()[0], lastDay: days[1] })),
  // Each types a cost on one of a car's first few sessions, or with null removes it.
  edits: fc.array(
    fc.record({
      car: fc.nat(2),
      session: fc.nat(2),
      usd: fc.option(decimal(0, 50, 2), { freq: 4 }),
    }),
    { maxLength: 10, size: 'max' },
  ),
  laterZone: fc.constantFrom(...ZONES),
});

async function syncAndEdit(account, arrange) {
  const { histories, prices, fuelRegion, mpgs, kwhPrice, now, edits } = account;
  const vehicles = histories.map(({ drives, charges }, index) =>
    numberedVehicle(index + 1, {
      drives: arrange(drives),
      charges: arrange(charges),
    }),
  );
  const sources = createLocalSources({
    getVehicles: () => vehicles,
    getPrices: region => prices[region] ?? [],
  });
  const owner = await openOwner(null, { sources, clock: testClock(now) });
  await owner.sync.run();
  await owner.settings.update({ fuelRegion });
  for (const [index, mpg] of mpgs.entries()) {
    await owner.comparison.saveCar({
      slot: index + 1,
      category: 'suv',
      label: 'Car',
      mpg,
    });
  }
  const cars = histories.map(({ drives, charges }, index) => ({
    vin: vehicles[index].vin,
    drives,
    charges,
    overrides: {},
  }));
  for (const { car, session, usd } of edits) {
    const { vin, charges, overrides } = cars[car % cars.length];
    if (session < charges.length) {
      const id = String(charges[session].id);
      if (usd === null) {
        await owner.costEdits.removeOverride({ vin, id });
        delete overrides[id];
      } else {
        await owner.costEdits.setOverride({ vin, id }, usd);
        overrides[id] = usd;
      }
    }
  }
  await owner.costEdits.setDefaultPrice(kwhPrice);
  return { owner, cars };
}

const numbersIn = value =>
  value && typeof value === 'object'
    ? Object.values(value).flatMap(numbersIn)
    : [value].filter(each => typeof each === 'number');

function expectToHoldTogether(report) {
  expect(sum(report.origins, line => line.cents)).toBe(report.evCents);
  expect(sum(report.origins, line => line.sessions)).toBe(report.sessions);
  const milesByRegion = rollups(
    report.weeks,
    rows => sum(rows, row => row.miles),
    row => row.region,
  );
  const milesIn = region => new Map(milesByRegion).get(region) ?? 0;
  expect(milesIn(report.region)).toBeCloseTo(
    greatest(milesByRegion.map(([, miles]) => miles)) ?? 0,
  );
  expect(numbersIn(report).filter(number => !Number.isFinite(number))).toEqual(
    [],
  );
}

async function expectNaiveReports(account, zone) {
  setTimeZone(zone);
  const { owner, cars } = await syncAndEdit(account, records => records);
  const { owner: reversed } = await syncAndEdit(account, records =>
    [...records].reverse(),
  );
  await expectStoredCostsToBeCurrent(owner);
  for (const phoneZone of [zone, account.laterZone]) {
    setTimeZone(phoneZone);
    for (const car of cars) {
      for (const period of ['3M', '1Y', 'forever', account.dates]) {
        const report = await owner.report(period, car.vin);
        const weeks = sort(report.weeks, row => row.week + row.region);
        expect({ ...report, weeks }).toMatchObject(
          naiveReport({ ...account, ...car, period, zone: phoneZone }),
        );
        expect(await reversed.report(period, car.vin)).toEqual(report);
        expectToHoldTogether(report);
      }
    }
  }
  await Promise.all([owner.close(), reversed.close()]);
}

test.each(ZONES)(
  'from %s, every report equals the rules applied to each record',
  zone =>
    fc.assert(
      fc.asyncProperty(anyAccount, account =>
        expectNaiveReports(account, zone),
      ),
      {
        seed: 170 + ZONES.indexOf(zone),
        numRuns: 15,
        interruptAfterTimeLimit: SHRINKING_LIMIT_MS,
      },
    ),
);
