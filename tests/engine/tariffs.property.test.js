import fc from 'fast-check';
import { createLocalSources } from '@/api/local/localSources';
import { ALL_MONTHS, DAY, MINUTE } from '@/config/constants';
import { naiveRateCents } from '../support/naiveTariff';
import { charge, metresFromHome, numberedVehicle } from '../support/records';
import { expectStoredCostsToBeCurrent } from '../support/storedCosts';
import { openOwner, testClock } from '../support/testOwner';

const TOWNS = [
  { zone: 'America/Los_Angeles', latitude: 34.0522, longitude: -118.2437 },
  { zone: 'America/New_York', latitude: 40.7128, longitude: -74.006 },
  { zone: 'America/Phoenix', latitude: 33.4484, longitude: -112.074 },
  { zone: 'America/Anchorage', latitude: 61.2181, longitude: -149.9003 },
  { zone: 'America/St_Johns', latitude: 47.5615, longitude: -52.7126 },
];
// Clock changes, and the ends of a week, a month and a year.
const EDGES = [
  '2025-03-09',
  '2025-06-01',
  '2025-08-11',
  '2025-11-02',
  '2026-01-01',
  '2026-03-08',
];

const price = fc
  .oneof(fc.nat(2e6), fc.constantFrom(0, 150000, 400000))
  .map(micros => micros / 1e6);
const minuteOfDay = fc.oneof(
  fc.nat(1439),
  fc.constantFrom(0, 60, 90, 120, 150, 180, 1380),
);
const anyRate = fc.record({
  usdPerKwh: price,
  firstDay: fc.option(fc.constantFrom(...EDGES), { freq: 2 }),
  windows: fc.array(
    fc.record({
      usdPerKwh: price,
      fromMinute: minuteOfDay,
      toMinute: minuteOfDay,
      days: fc.constantFrom('all', 'all', 'weekdays', 'weekends'),
      months: fc.oneof(
        fc.constant(ALL_MONTHS),
        fc.subarray(ALL_MONTHS, { minLength: 1 }),
      ),
    }),
    { maxLength: 6 },
  ),
});
const kwh = fc
  .oneof(fc.integer({ min: -500, max: 9000 }), fc.constant(670))
  .map(whole => whole / 100);
const anySession = fc.record({
  minutesAfterEdge: fc.integer({ min: -600, max: 900 }),
  minutes: fc.oneof(fc.nat(720), fc.constantFrom(0, 1500)),
  added: kwh,
  used: fc.option(kwh),
  // Each is inside 50 m of the middle by a safe margin, or outside it.
  metres: fc.constantFrom(20, 35, 49, 51, 70),
  bearing: fc.nat(7),
});
const anyCar = fc.array(anySession, {
  minLength: EDGES.length,
  maxLength: EDGES.length,
});

function chargesOf(car, town) {
  const around = car.map((session, index) => {
    const angle = (session.bearing * Math.PI) / 4;
    return charge(
      Date.parse(EDGES[index]) + session.minutesAfterEdge * MINUTE,
      session.added,
      {
        id: index,
        hours: session.minutes / 60,
        energy_used:
          session.used && Math.min(session.used, Math.ceil(session.added) + 40),
        isInside: session.metres < 50,
        ...metresFromHome(
          session.metres * Math.cos(angle),
          session.metres * Math.sin(angle),
          town,
        ),
      },
    );
  });
  const inTheMiddle = EDGES.map((day, index) =>
    charge(Date.parse(day) + 9 * DAY, 10, {
      id: 100 + index,
      hours: 0.1,
      isInside: true,
      ...metresFromHome(0, 0, town),
    }),
  );
  return [...inTheMiddle, ...around];
}

test('random tariffs cost what a minute-by-minute sum gives, wherever the phone is', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...TOWNS),
      fc.constantFrom('Asia/Tokyo', 'Europe/London', 'Pacific/Honolulu'),
      fc.tuple(anyCar, anyCar),
      fc.array(anyRate, { minLength: 1, maxLength: 4 }),
      fc.boolean(),
      async (town, phoneZone, cars, rates, removesFirst) => {
        setTimeZone(phoneZone);
        const vehicles = cars.map((car, index) =>
          numberedVehicle(index + 1, { charges: chargesOf(car, town) }),
        );
        // The second car's sessions arrive after the rates, so both ways of pricing run.
        let served = [vehicles[0], { ...vehicles[1], charges: [] }];
        const owner = await openOwner(null, {
          sources: createLocalSources({
            getVehicles: () => served,
            getPrices: () => [],
          }),
          clock: testClock(Date.parse('2026-04-01')),
        });
        await owner.sync.run();
        const saved = new Map();
        let placeId;
        for (const rate of rates) {
          placeId = await owner.setRate(vehicles[0].charges[0], rate);
          saved.set(rate.firstDay, rate);
        }
        served = vehicles;
        await owner.reread();
        if (removesFirst) {
          await owner.costEdits.removeRate(placeId, rates[0].firstDay);
          saved.delete(rates[0].firstDay);
        }

        for (const { vin, charges } of vehicles) {
          const stored = await owner.sessions(vin);
          const centsAtRate = ({ id }) => {
            const session = stored.find(each => each.id === String(id));
            return session.costOrigin === 'rate' ? session.costCents : null;
          };
          expect(charges.map(centsAtRate)).toEqual(
            charges.map(each =>
              each.isInside
                ? naiveRateCents(each, [...saved.values()], town.zone)
                : null,
            ),
          );
          const { places } = await owner.places.list(vin, 'forever');
          expect(places.reduce((sum, place) => sum + place.cents, 0)).toBe(
            (await owner.report('forever', vin)).evCents,
          );
        }
        await expectStoredCostsToBeCurrent(owner);
        await owner.close();
      },
    ),
    {
      seed: 12,
      numRuns: 60,
      interruptAfterTimeLimit: 60000,
      markInterruptAsFailure: true,
    },
  ));
