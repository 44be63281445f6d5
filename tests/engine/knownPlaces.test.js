import { maskedIfAddress, townOf } from '@/api/address';
import { zoneTitle } from '@/utils/wording/rates';
import { CHEAP_NIGHT } from '../support/everyEdit';
import {
  AWAY,
  charge,
  daysAgo,
  metresFromHome,
  stateOf,
  VIN,
} from '../support/records';
import { keyOf, setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const daily = (...fields) =>
  fields.map((each, index) => charge(daysAgo(12 - index), 20, each));
const at = (metres, saved_location = null, fields) => ({
  ...metresFromHome(metres),
  saved_location,
  ...fields,
});
const placesOf = async owner =>
  (await owner.places.list(VIN, 'forever')).places.map(
    ({ name, sessions, cents }) => [name, sessions, cents],
  );
const idAt = async (owner, session) =>
  (await owner.lists.session(keyOf(session))).placeId;
const MILE = 1609.344;

test('a garage that Tessie calls Home is one place, also for sessions that come after its rate', async () => {
  const charges = daily(...Array(4).fill(at(0, 'Home')), at(78, 'Home'));
  const owner = await world.synced({ charges });
  expect(await placesOf(owner)).toEqual([['Home', 5, 1500]]);
  await owner.setRate(charges[4], { usdPerKwh: 0.3 });
  expect(await placesOf(owner)).toEqual([['Home', 5, 3000]]);
  charges.push(
    ...[at(-400, 'Home'), at(90), at(-520, 'Home')].map((fields, day) =>
      charge(daysAgo(day + 1), 20, fields),
    ),
  );
  await owner.sync.run();
  expect(await placesOf(owner)).toEqual([
    ['Home', 7, 4200],
    ['Home, 0.3 mi S', 1, 300],
  ]);
});

test('a label that Tessie gives later draws its sessions to the rate', async () => {
  const charges = daily(at(0), at(0), at(78));
  const owner = await world.synced({ charges });
  await owner.setRate(charges[0], { usdPerKwh: 0.3 });
  await owner.costEdits.rename(await idAt(owner, charges[2]), 'Garage');
  charges.forEach(session =>
    Object.assign(session, { saved_location: 'Home' }),
  );
  await owner.sync.run();
  expect(await placesOf(owner)).toEqual([['Garage', 3, 1800]]);
});

test('a Supercharger’s stalls are one place', async () => {
  const stall = metres => at(metres, null, { is_supercharger: true, cost: 9 });
  expect(
    await placesOf(
      await world.synced({ charges: daily(stall(0), stall(300)) }),
    ),
  ).toEqual([['Supercharger, San Francisco', 2, 1800]]);
});

test('free charging at work leaves the bill of a fast charger next door', async () => {
  const charges = daily(
    at(0, 'Work'),
    at(40, null, { is_fast_charger: true, cost: 28 }),
  );
  const owner = await world.synced({ charges });
  await owner.setRate(charges[0], { usdPerKwh: 0 });
  expect((await owner.report()).evCents).toBe(2800);
});

test('a rate stays with its sessions when Tessie comes to call them fast', async () => {
  const charges = daily(at(0), at(0));
  const owner = await world.synced({ charges });
  await owner.setRate(charges[0], { usdPerKwh: 0.3 });
  charges.forEach(session => Object.assign(session, { is_fast_charger: true }));
  await owner.sync.run();
  expect((await owner.report()).evCents).toBe(1200);
});

test('naming a spot 70 m from a priced Home changes no cost', async () => {
  const charges = daily(at(0, 'Home'), at(0, 'Home'), at(45), at(70));
  const owner = await world.synced({ charges });
  await owner.setRate(charges[0], { usdPerKwh: 0.3 });
  await owner.costEdits.rename(await idAt(owner, charges[3]), 'Next door');
  expect(await placesOf(owner)).toEqual([
    ['Home', 3, 1800],
    ['Next door', 1, 300],
  ]);
});

test('two places with rates stay apart until the owner gives one the other’s name', async () => {
  const charges = daily(at(0), at(0), at(200), at(900));
  const owner = await world.synced({ charges });
  await owner.setRate(charges[0], { usdPerKwh: 0.3 });
  const shed = await owner.setRate(charges[2], { usdPerKwh: 0.1 });
  charges
    .slice(0, 3)
    .forEach(session => Object.assign(session, { saved_location: 'Home' }));
  await owner.sync.run();
  expect(await placesOf(owner)).toHaveLength(3);
  expect(
    (await owner.costEdits.previewName(await idAt(owner, charges[3]), 'Home'))
      .joins,
  ).toBeUndefined();
  expect(await owner.costEdits.previewName(shed, 'home')).toMatchObject({
    joins: { name: 'Home', losesRates: true },
    beforeCents: 200,
    afterCents: 600,
  });
  await owner.costEdits.rename(shed, 'home');
  await owner.reread();
  expect(await placesOf(owner)).toEqual([
    ['Home', 3, 1800],
    ['San Francisco', 1, 300],
  ]);
  expect((await owner.places.one(shed)).name).toBe('Home');
});

test('namesakes say where they lie from the busiest place', async () => {
  const miles = (north, east) => metresFromHome(north * MILE, east * MILE);
  const charges = daily(
    at(0, 'Home'),
    at(0, 'Home'),
    miles(5.7, 5.7),
    miles(5.8, 5.8),
    miles(0, -1.2),
    { ...AWAY, saved_location: 'Home' },
  );
  const owner = await world.synced({ charges });
  expect(
    (await owner.sessions()).reverse().map(session => session.placeName),
  ).toEqual([
    'Home',
    'Home',
    'San Francisco, 8 mi NE',
    'San Francisco, 8 mi NE (2)',
    'San Francisco, 1.2 mi W',
    'Home, 39 mi NE',
  ]);
});

test('a driver’s rate comes before Tessie’s guess at a Supercharger', async () => {
  const charges = daily({ is_supercharger: true, cost: 4 });
  const owner = await world.synced({ charges });
  await owner.setRate(charges[0], { usdPerKwh: 0.5 });
  expect((await owner.report()).evCents).toBe(400);
  world.car.last_state = { ...stateOf(), access_type: 'DRIVER' };
  await owner.sync.run();
  expect((await owner.report()).evCents).toBe(1000);
});

test('Kellogg keeps the phone’s Pacific time, also after a flight, until the owner picks the other', async () => {
  const session = charge('2026-06-10T04:00-07:00', 30, {
    hours: 3,
    latitude: 47.538,
    longitude: -116.12,
  });
  const owner = await world.synced({ charges: [session] });
  const rate = { usdPerKwh: 0.4, firstDay: null, windows: [CHEAP_NIGHT] };
  const id = await owner.setRate(session, rate);
  setTimeZone('America/Denver');
  await owner.reread();
  await owner.setRate(session, rate);
  expect((await owner.report()).evCents).toBe(300);
  const { zones, today } = await owner.places.one(id);
  expect(zones.map(zone => zoneTitle(zone, today))).toEqual([
    'Pacific time',
    'Mountain time',
  ]);
  await owner.costEdits.saveRate(id, rate, { zone: zones[1] });
  expect((await owner.report()).evCents).toBe(600);
});

test('a saved location that is a street address is stored nowhere, and still joins its sessions', async () => {
  const owner = await world.synced({
    charges: daily(
      at(0, '12 Secret Lane'),
      at(0, '12 Secret Lane'),
      at(78, '12 Secret Lane'),
      at(200, '14 Secret Lane'),
    ),
  });
  expect(await placesOf(owner)).toEqual([
    ['San Francisco', 3, 900],
    ['San Francisco, 0.1 mi N', 1, 300],
  ]);
  await owner.costEdits.rename(await owner.places.homeId(), '1 Typed Street');
  const stored = await owner.db.read(reader =>
    reader.all('SELECT * FROM charge_sessions, pins'),
  );
  expect(JSON.stringify(stored)).not.toContain('Secret');
  expect((await placesOf(owner))[0][0]).toBe('1 Typed Street');
});

test.each([
  ...[
    '123 Main St',
    '42 Elm',
    '1600 Pennsylvania',
    'Home - 12 Oak Ave.',
    'Apt 4, 9 W 57th Street',
    '5 El Camino Real',
    'Hauptstraße 5',
  ].map(label => [label, false]),
  ...[
    'Home',
    'Home 2',
    '24 Hour Fitness',
    '7-Eleven',
    'Main Street Garage',
    '2nd home',
  ].map(label => [label, true]),
])('the label %j is kept as text: %p', (label, isKept) => {
  expect(maskedIfAddress(label) === label).toBe(isKept);
});

test.each([
  ['12, Example Street, Texas 78701, United States', null],
  ['Mall, Example Way, Texas 78701, United States', null],
  [
    '1 Example Street, Federal Way, Washington 98003, United States',
    'Federal Way',
  ],
  ['1 Example Street, St. Louis, Missouri 63101, United States', 'St. Louis'],
])('%j has the town %j', (address, town) => {
  expect(townOf(address)).toBe(town);
});
