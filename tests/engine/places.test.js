import { townOf } from '@/api/address';
import { HOUR } from '@/config/constants';
import { rateSchema } from '@/utils/input/rateSchema';
import {
  AWAY,
  charge,
  daysAgo,
  metresFromHome,
  numberedVehicle,
  stateOf,
  VIN,
} from '../support/records';
import { expectStoredCostsToBeCurrent } from '../support/storedCosts';
import { keyOf, setUpWorld, testClock } from '../support/testOwner';

const world = setUpWorld();

const daily = (kwh, ...fields) =>
  fields.map((each, index) =>
    charge(daysAgo(fields.length - index), kwh, each),
  );
const costsOf = async (owner, vin) =>
  (await owner.sessions(vin))
    .reverse()
    .map(each => `${each.costCents} ${each.costOrigin}`);
const placesOf = async owner =>
  (await owner.places.list(VIN, 'forever')).places.map(
    ({ name, sessions, kwh, cents }) => [name, sessions, kwh, cents],
  );
const SUPERCHARGER = { is_supercharger: true };

test('sessions 32 m on either side of the busiest spot are one place, and take its rate', async () => {
  const charges = daily(
    10,
    {},
    {},
    {},
    metresFromHome(32),
    metresFromHome(-32),
  );
  const owner = await world.synced({ charges });
  expect(await placesOf(owner)).toEqual([['San Francisco', 5, 50, 750]]);
  await owner.setRate(charges[3], { usdPerKwh: 0.1 });
  expect(await placesOf(owner)).toEqual([['San Francisco', 5, 50, 500]]);
});

test('a rate leaves the Supercharger next door alone', async () => {
  const nextDoor = { ...SUPERCHARGER, ...metresFromHome(20) };
  const charges = daily(40, {}, { ...nextDoor, cost: 14 }, nextDoor);
  const owner = await world.synced({ charges });
  await owner.setRate(charges[0], { usdPerKwh: 0.56 });
  expect((await owner.report()).evCents).toBe(3640);
  expect(await placesOf(owner)).toEqual([
    ['San Francisco', 1, 40, 2240],
    ['Supercharger, San Francisco', 2, 80, 1400],
  ]);
});

test("a driver's Supercharging at 0 is estimated, at the fast-charging price once there is one", async () => {
  const charges = daily(40, SUPERCHARGER, { is_fast_charger: true }, {});
  const owner = await world.synced({ charges });
  await owner.costEdits.setDefaultPrice(0.15);
  expect((await costsOf(owner))[0]).toBe('0 source');
  world.car.last_state = { ...stateOf(), access_type: 'DRIVER' };
  await owner.sync.run();
  expect(await costsOf(owner)).toEqual(Array(3).fill('600 estimated'));
  await owner.costEdits.setFastPrice(0.45);
  expect(await costsOf(owner)).toEqual([
    '1800 estimated',
    '1800 estimated',
    '600 estimated',
  ]);
  await expectStoredCostsToBeCurrent(owner);
});

describe('time of use', () => {
  const NIGHTS = rateSchema.validateSync({
    usdPerKwh: '0.40',
    windows: [{ usdPerKwh: '0.10', fromMinute: '11pm', toMinute: '07:00' }],
  });
  const SUMMER_PEAK = rateSchema.validateSync({
    usdPerKwh: '0.20',
    windows: [
      {
        usdPerKwh: '0.50',
        fromMinute: '16:00',
        toMinute: '21:00',
        days: 'weekdays',
        months: [6, 7, 8, 9],
      },
    ],
  });

  test.each([
    [
      'a session across the start of cheap hours is split',
      NIGHTS,
      '2026-01-10T21:00-08:00',
      4,
      40,
      1000,
    ],
    [
      'a night on which the clocks go forward is an hour shorter',
      NIGHTS,
      '2026-03-07T23:00-08:00',
      9,
      45,
      750,
    ],
    [
      'a summer weekday pays the peak',
      SUMMER_PEAK,
      '2026-07-10T17:00-07:00',
      2,
      10,
      500,
    ],
    ['a weekend does not', SUMMER_PEAK, '2026-07-11T17:00-07:00', 2, 10, 200],
    ['nor does October', SUMMER_PEAK, '2026-10-02T17:00-07:00', 2, 10, 200],
    [
      'a session of no length takes the price of its instant',
      NIGHTS,
      '2026-01-10T23:00-08:00',
      0,
      1,
      10,
    ],
  ])(
    '%s, with the phone in Tokyo (%#)',
    async (_case, rate, start, hours, kwh, cents) => {
      setTimeZone('Asia/Tokyo');
      const session = charge(start, 0.9 * kwh, { hours, energy_used: kwh });
      const owner = await world.synced(
        { charges: [session] },
        { clock: testClock(Date.parse('2026-11-01')) },
      );
      await owner.setRate(session, rate);
      expect(await costsOf(owner)).toEqual([`${cents} rate`]);
    },
  );
});

test('a rate covers 50 m in any direction and every vehicle, and says what it replaces', async () => {
  const charges = daily(
    10,
    { cost: 5 },
    {},
    metresFromHome(49),
    metresFromHome(-49),
    metresFromHome(0, 49),
    metresFromHome(0, -51),
    metresFromHome(51),
    { latitude: 0, longitude: 0 },
  );
  const other = numberedVehicle(2, { charges: daily(20, {}) });
  world.providers.vehicles = [numberedVehicle(1, { charges }), other];
  const owner = await world.owner();
  await owner.sync.run();

  const { placeId } = await owner.lists.session(keyOf(charges[0]));
  const rate = { usdPerKwh: 0.1, firstDay: null, windows: [] };
  expect(await owner.costEdits.previewRate(placeId, rate)).toMatchObject({
    vehicles: ['Car 1', 'Car 2'],
    range: { from: daysAgo(8), to: daysAgo(1) + 1 },
    sessions: 6,
    beforeCents: 1400,
    afterCents: 700,
    sourceSessions: 1,
    sourceCents: 500,
  });
  await owner.costEdits.saveRate(placeId, rate);
  expect(await costsOf(owner)).toEqual([
    ...Array(5).fill('100 rate'),
    ...Array(3).fill('150 estimated'),
  ]);
  expect(await costsOf(owner, other.vin)).toEqual(['200 rate']);
  expect(await owner.costEdits.previewRemoval(placeId, null)).toMatchObject({
    beforeCents: 700,
    afterCents: 1400,
  });
});

test('a rate at the default price still changes the origin', async () => {
  const charges = daily(10, {});
  const owner = await world.synced({ charges });
  await owner.costEdits.rename(await owner.places.homeId(), 'Home');
  await owner.setRate(charges[0], { usdPerKwh: 0.15 });
  expect(await owner.report()).toMatchObject({
    evCents: 150,
    estimatedCents: 0,
  });
});

test("a rate at a Supercharger prices what was not billed, and leaves Tesla's bills", async () => {
  const charges = daily(10, { ...SUPERCHARGER, cost: 4 }, SUPERCHARGER);
  const owner = await world.synced({ charges });
  await owner.setRate(charges[0], { usdPerKwh: 0.3 });
  expect(await costsOf(owner)).toEqual(['400 source', '300 rate']);
});

test("a place takes the owner's name, else Tessie's label, else its town", async () => {
  const charges = daily(
    10,
    { saved_location: 'Old label' },
    { saved_location: ' Home ' },
    { saved_location: null },
    { ...AWAY, location: null, energy_used: 12 },
    { latitude: null, cost: 0.01 },
  );
  const owner = await world.synced({ charges });
  const names = async () => (await placesOf(owner)).map(([name]) => name);
  expect(await placesOf(owner)).toEqual([
    ['Home', 3, 30, 450],
    ['Unnamed place', 1, 12, 150],
    ['No position', 1, 10, 1],
  ]);
  const { placeId } = await owner.lists.session(keyOf(charges[0]));
  await owner.costEdits.rename(placeId, 'The garage');
  await owner.reread();
  expect((await names())[0]).toBe('The garage');
  expect((await owner.lists.session(keyOf(charges[2]))).placeName).toBe(
    'The garage',
  );
  await owner.costEdits.rename(placeId, null);
  expect((await names())[0]).toBe('Home');
});

test.each([
  ['1 Example Street, Austin, Texas 78701, United States', 'Austin'],
  ['Suite 4, 1 Example Street, Austin, Texas 78701, United States', 'Austin'],
  ['Example Road, California 92311, United States', null],
  ['Mall, 1 Example Street, Texas, United States', null],
  [{}, null],
])('the town of %j is %j, and never a street', (address, town) => {
  expect(townOf(address)).toBe(town);
});

test("a place's months have a line for all vehicles only when several charge there", async () => {
  const at = (start, fields) => charge(`${start}T12:00-07:00`, 10, fields);
  const charges = [at('2026-05-02'), at('2026-06-02'), at('2026-06-03', AWAY)];
  const other = numberedVehicle(2, {
    charges: [at('2026-06-05', { energy_used: 11 })],
  });
  world.providers.vehicles = [numberedVehicle(1, { charges }), other];
  const owner = await world.owner();
  await owner.sync.run();
  const monthsAt = async session => {
    const { placeId } = await owner.lists.session(keyOf(session));
    return (
      await owner.lists.monthsAtPlace(VIN, 'forever', placeId)
    ).months.map(month => [month.kwh, month.cents, month.allVehicles?.kwh]);
  };
  expect(await monthsAt(charges[0])).toEqual([
    [10, 150, 10],
    [10, 150, 21],
  ]);
  expect(await monthsAt(charges[2])).toEqual([
    [0, 0, undefined],
    [10, 150, undefined],
  ]);
});

test('the question follows the most estimated dollars, and stops under a tenth', async () => {
  const charges = [
    ...daily(100, { saved_location: 'Home' }),
    charge(daysAgo(2), 60, { ...AWAY, saved_location: 'Work' }),
    charge(daysAgo(3), 40, { ...metresFromHome(900), is_fast_charger: true }),
    charge(daysAgo(3) + 5 * HOUR, 10, metresFromHome(500)),
  ];
  const owner = await world.synced({ charges });
  await owner.costEdits.setDefaultPrice(0.15);
  const asked = async () => {
    const question = await owner.places.priceQuestion(VIN, '3M');
    return question && (question.place?.name ?? question.subject);
  };
  expect(await asked()).toBe('Home');
  await owner.setRate(charges[0], { usdPerKwh: 0.3 });
  expect(await asked()).toBe('Work');
  await owner.setRate(charges[1], { usdPerKwh: 0 });
  expect(await asked()).toBe('fast');
  await owner.costEdits.setFastPrice(0.45);
  expect(await asked()).toBeNull();
});

test('home is the busiest place that is not a fast charger', async () => {
  const fast = { ...AWAY, is_fast_charger: true };
  const charges = daily(10, fast, fast, fast, metresFromHome(500), {}, {});
  const owner = await world.synced({ charges });
  expect(await owner.places.homeId()).toBe(
    (await owner.lists.session(keyOf(charges[4]))).placeId,
  );
});
