import fc from 'fast-check';
import { createLocalSources } from '@/api/local/localSources';
import { DAY, HOUR, MINUTE } from '@/config/constants';
import { naiveReport } from '../support/naiveReport';
import { charge, drive, flatPrices, HOME, vehicle } from '../support/records';
import { keyOf, openOwner, testClock } from '../support/testOwner';

const ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'America/Phoenix',
  'Pacific/Honolulu',
  'UTC',
];
const LAST_START = Date.parse('2026-03-20T00:00Z');
// Clock changes, and the ends of months, years and weeks.
const EDGES = [
  '2025-03-09',
  '2025-03-10',
  '2025-11-02',
  '2025-11-03',
  '2025-12-01',
  '2026-01-01',
  '2026-03-08',
  '2026-03-09',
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
const start = fc.oneof(
  nearEdge,
  fc.nat(500 * 24 * 60).map(minutes => LAST_START - minutes * MINUTE),
);
// Scatter at two places far apart, so that the order of rates at a place is all that matters.
const latitude = fc
  .tuple(fc.constantFrom(0, 0.01), fc.nat(15))
  .map(([place, scatter]) => HOME.latitude + place + scatter / 1e5);

const anyDrive = fc
  .tuple(start, decimal(0, 300, 2))
  .map(([at, miles]) => drive(at, miles));
const anyCharge = fc
  .tuple(
    start,
    decimal(-5, 90, 2),
    fc.record({
      latitude,
      energy_used: fc.option(decimal(0, 100, 2)),
      is_supercharger: fc.boolean(),
      cost: fc.oneof(fc.constantFrom(0, null), decimal(0, 40, 3)),
    }),
  )
  .map(([at, kwh, fields]) => charge(at, kwh, fields));

const MONDAYS = flatPrices(0, LAST_START)()
  .slice(-80)
  .map(([monday]) => monday);
const anyPrices = fc
  .tuple(
    fc.subarray(MONDAYS, { minLength: 1 }),
    fc.array(decimal(2, 6, 3), { minLength: 80, maxLength: 80 }),
  )
  .map(([mondays, values]) =>
    mondays.map((monday, index) => [monday, values[index]]),
  );

const anyAccount = fc.record({
  drives: fc.array(anyDrive, { maxLength: 40, size: 'max' }),
  charges: fc.array(anyCharge, { maxLength: 30, size: 'max' }),
  prices: anyPrices,
  mpgs: fc.array(decimal(1, 150, 1), { minLength: 5, maxLength: 5 }),
  kwhPrice: decimal(0, 2, 4),
  now: fc.nat(200 * 24).map(hours => LAST_START + DAY + hours * HOUR),
  typedCosts: fc.array(decimal(0, 50, 2), { maxLength: 3 }),
  typedRates: fc.array(
    fc.record({
      usdPerKwh: decimal(0, 2, 4),
      firstDay: fc.constant(null),
    }),
    { maxLength: 4 },
  ),
  laterZone: fc.constantFrom(...ZONES),
});

async function syncAndEdit(account, arrange) {
  const {
    drives,
    charges,
    prices,
    mpgs,
    kwhPrice,
    now,
    typedCosts,
    typedRates,
  } = account;
  const sources = createLocalSources({
    getVehicles: () => [
      vehicle({ drives: arrange(drives), charges: arrange(charges) }),
    ],
    getPrices: () => prices,
  });
  const owner = await openOwner(null, { sources, clock: testClock(now) });
  await owner.sync.run();
  const edits = { overrides: {}, rates: [] };
  for (const [index, mpg] of mpgs.entries()) {
    await owner.comparison.saveCar({
      slot: index + 1,
      category: 'suv',
      label: 'Car',
      mpg,
    });
  }
  for (const [index, usd] of typedCosts.slice(0, charges.length).entries()) {
    await owner.costEdits.setOverride(keyOf(charges[index]), usd);
    edits.overrides[charges[index].id] = usd;
  }
  for (const [index, terms] of typedRates.slice(0, charges.length).entries()) {
    await owner.costEdits.saveRate(keyOf(charges.at(-1 - index)), terms);
    edits.rates.push({ ...charges.at(-1 - index), ...terms });
  }
  await owner.costEdits.setDefaultPrice(kwhPrice);
  return { owner, edits };
}

const numbersIn = value =>
  value && typeof value === 'object'
    ? Object.values(value).flatMap(numbersIn)
    : [value].filter(each => typeof each === 'number');

function expectToHoldTogether(report) {
  expect(report.months.reduce((sum, month) => sum + month.evCents, 0)).toBe(
    report.evCents,
  );
  for (const car of report.cars) {
    expect(car.cumulativeCents.at(-1) ?? 0).toBe(car.gasCents - report.evCents);
  }
  expect(numbersIn(report).filter(number => !Number.isFinite(number))).toEqual(
    [],
  );
}

test.each(ZONES)(
  'from %s, every report equals the rules applied to each record',
  zone =>
    fc.assert(
      fc.asyncProperty(anyAccount, async account => {
        setTimeZone(zone);
        const { owner, edits } = await syncAndEdit(account, records => records);
        const { owner: reversed } = await syncAndEdit(account, records =>
          [...records].reverse(),
        );
        for (const phoneZone of [zone, account.laterZone]) {
          setTimeZone(phoneZone);
          for (const period of ['3M', '1Y', 'forever']) {
            const report = await owner.report(period);
            expect(report).toMatchObject(
              naiveReport({ ...account, ...edits, period, zone: phoneZone }),
            );
            expect(await reversed.report(period)).toEqual(report);
            expectToHoldTogether(report);
          }
        }
        await Promise.all([owner.close(), reversed.close()]);
      }),
      { seed: 170 + ZONES.indexOf(zone), numRuns: 40, interruptAfterTimeLimit: 60000 },
    ),
);
