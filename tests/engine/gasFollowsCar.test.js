import { DAY, HOUR } from '@/config/constants';
import { dropBlocks } from '@/db/regionBlocks';
import { recountAll } from '@/services/counting/recount';
import { readPumpPrices } from '@/services/reports/gasPricing';
import {
  AUSTIN,
  LOS_ANGELES,
  MONTERREY,
  regionalPrices,
} from '../support/cities';
import {
  charge,
  daysAgo,
  drive,
  flatPrices,
  NOW,
  numberedVehicle,
  VIN,
} from '../support/records';
import { carNamed, setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const prices = regionalPrices({ SCA: 5, STX: 3 });
const june = day => `2026-06-${day}T12:00-07:00`;
const suvGas = report => carNamed(report, 'SUV').gasCents;

const roadTrip = () => ({
  charges: [charge(june(15), 40, LOS_ANGELES), charge(june(17), 40, AUSTIN)],
  drives: [drive(june(16), 300), drive(june(19), 300)],
});

async function syncedPair(first, second) {
  const cars = [first, second].map((place, index) =>
    numberedVehicle(index + 1, {
      charges: [charge(june(15), 40, place)],
      drives: [drive(june(16), 300)],
    }),
  );
  Object.assign(world.providers, { vehicles: cars, prices });
  const owner = await world.owner();
  await owner.sync.run();
  return Promise.all(cars.map(car => owner.report('forever', car.vin)));
}

test('each drive of a week takes the region where the car last charged', async () => {
  const owner = await world.synced(roadTrip(), { prices });
  const report = await owner.report();
  expect(suvGas(report)).toBe(8000);
  expect(report.weeks).toMatchObject([
    { week: '2026-06-15', region: 'SCA', miles: 300, price: 5 },
    { week: '2026-06-15', region: 'STX', miles: 300, price: 3 },
  ]);
  expect(await owner.reports.regionNow(VIN)).toBe('STX');
});

test('each car has its own region', async () => {
  const reports = await syncedPair(LOS_ANGELES, AUSTIN);
  expect(reports.map(suvGas)).toEqual([5000, 3000]);
  expect(reports.map(report => report.region)).toEqual(['SCA', 'STX']);
});

test('a charge abroad does not change the region', async () => {
  const history = roadTrip();
  history.charges.push(charge(june(18), 40, MONTERREY));
  const report = await (await world.synced(history, { prices })).report();
  expect([suvGas(report), report.blocker]).toEqual([8000, null]);
});

test('years in California keep their gas after a move to Texas', async () => {
  const MONTH = 30 * DAY;
  const monthly = (first, count, place) => {
    const starts = Array.from(
      { length: count },
      (_, index) => daysAgo(85 * 30) + (first + index) * MONTH,
    );
    return {
      charges: starts.map(start => charge(start, 40, place)),
      drives: starts.map(start => drive(start + DAY, 300)),
    };
  };
  const owner = await world.synced(monthly(0, 36, LOS_ANGELES), { prices });
  const inCalifornia = (await owner.report()).weeks;
  for (let year = 0; year < 4; year++) {
    const inTexas = monthly(36 + 12 * year, 12, AUSTIN);
    world.car.charges.push(...inTexas.charges);
    world.car.drives.push(...inTexas.drives);
    await owner.reread();
    const report = await owner.report();
    expect(report.weeks.slice(0, 36)).toEqual(inCalifornia);
    expect(suvGas(report)).toBe(36 * 5000 + 12 * (year + 1) * 3000);
  }
  expect((await owner.report()).region).toBe('STX');
});

test('one car that charges abroad does not withhold the savings of another', async () => {
  const reports = await syncedPair(MONTERREY, AUSTIN);
  expect(reports).toMatchObject([
    { blocker: 'outside-us', region: 'NUS' },
    { blocker: null, region: 'STX' },
  ]);
});

test('a drive before any session takes the first one’s region, and a session that starts with a drive is not before it', async () => {
  const history = {
    charges: [
      charge(daysAgo(300), 40, AUSTIN),
      charge(daysAgo(5), 40, LOS_ANGELES),
    ],
    drives: [drive(daysAgo(600), 300), drive(daysAgo(5), 300)],
  };
  const owner = await world.synced(history, { prices });
  expect(suvGas(await owner.report())).toBe(6000);
  expect(suvGas(await owner.report('3M'))).toBe(3000);
});

test('a session that Tessie moves or deletes takes its region with it', async () => {
  const history = roadTrip();
  history.charges.push(charge(june(25), 40, LOS_ANGELES));
  const owner = await world.synced(history, { prices });
  const [, inAustin] = history.charges;
  Object.assign(inAustin, LOS_ANGELES);
  await owner.reread();
  expect(suvGas(await owner.report())).toBe(10000);
  Object.assign(inAustin, AUSTIN);
  await owner.reread();
  expect(suvGas(await owner.report())).toBe(8000);
  world.car.charges.splice(1, 1);
  await owner.reread();
  expect(suvGas(await owner.report())).toBe(10000);
});

test('finding all regions afresh gives what the syncs kept', async () => {
  const owner = await world.synced(roadTrip(), { prices });
  const before = await owner.report();
  await owner.db.write(() => [dropBlocks(), recountAll]);
  expect(await owner.report()).toEqual(before);
});

test('a picked region prices everything at once, offline, and Automatic comes back', async () => {
  const owner = await world.synced(roadTrip(), { prices });
  const requests = world.providers.requests.length;
  for (const [fuelRegion, cents] of [
    ['STX', 6000],
    ['YMIA', 7000],
    [null, 8000],
  ]) {
    await owner.settings.update({ fuelRegion });
    expect(suvGas(await owner.report())).toBe(cents);
  }
  expect(world.providers.requests).toHaveLength(requests);
});

test('a region with no price at all takes the US average, as a substitute', async () => {
  const owner = await world.synced(roadTrip(), {
    prices: regionalPrices({ SCA: 5, STX: null, NUS: 4 }),
  });
  const report = await owner.report();
  expect([suvGas(report), report.substitutedMiles]).toEqual([9000, 300]);
  expect(report.weeks[1]).toMatchObject({ region: 'NUS', price: 4 });
});

test('miles over three weeks after their price are counted as stale', async () => {
  const lastPrice = Date.parse('2026-06-01T08:00-07:00');
  const drives = [20 * DAY, 21 * DAY + HOUR].map(age =>
    drive(lastPrice + age, 100),
  );
  const owner = await world.synced(
    { drives },
    { prices: flatPrices(3, lastPrice) },
  );
  expect(await owner.report()).toMatchObject({
    substitutedMiles: 200,
    staleMiles: 100,
  });
});

test('a single drive is given the week, region and price of the report', async () => {
  const owner = await world.synced(roadTrip(), { prices });
  const priceAt = await owner.db.read(reader =>
    readPumpPrices(reader, { vin: VIN, now: NOW, hasFuelKey: true }),
  );
  expect(
    [16, 19].map(day => ({ ...priceAt(Date.parse(june(day))), miles: 300 })),
  ).toEqual((await owner.report()).weeks);
});

test('savings are quoted against the middle MPG until the owner picks a car that is still there', async () => {
  const owner = await world.synced({});
  const quoted = async () => (await owner.report()).quotedSlot;
  expect(await quoted()).toBe(2);
  await owner.comparison.pickCar(4);
  await owner.comparison.pickCar(5);
  await owner.comparison.saveCar({
    slot: 5,
    category: 'truck',
    label: 'F-150',
    mpg: 19,
  });
  expect(await quoted()).toBe(5);
  await owner.comparison.deleteCar(5);
  expect(await quoted()).toBe(1);
});
