import {
  charge,
  daysAgo,
  HOME,
  numberedVehicle,
  VIN,
} from '../support/records';
import { keyOf, setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const costsOf = async (owner, vin) =>
  (await owner.sessions(vin))
    .reverse()
    .map(session => [session.costCents, session.costOrigin]);
const setRate = (owner, session, usdPerKwh, firstDay = null) =>
  owner.costEdits.saveRate(keyOf(session), { usdPerKwh, firstDay });
const metresNorth = metres => ({ latitude: HOME.latitude + metres / 111195 });

test('C1: with no cost, energy added takes the default price and is estimated', async () => {
  const owner = await world.synced({
    charges: [charge(daysAgo(1), 40, { energy_used: 44, cost: null })],
  });
  expect(await costsOf(owner)).toEqual([[600, 'estimated']]);
  expect(await owner.report()).toMatchObject({
    evCents: 600,
    estimatedCents: 600,
  });
});

test('C2: a place rate prices the energy from the wall', async () => {
  const session = charge(daysAgo(1), 40, { energy_used: 44 });
  const owner = await world.synced({ charges: [session] });
  await setRate(owner, session, 0.15);
  expect((await owner.lists.session(keyOf(session))).cost).toEqual({
    origin: 'rate',
    cents: 660,
    kwh: 44,
    usdPerKwh: 0.15,
  });
  expect(await owner.report()).toMatchObject({
    evCents: 660,
    estimatedCents: 0,
  });
});

test("C3: the owner's 0 and a Supercharger's 0 are costs; Tessie's 0 at home is not", async () => {
  const charges = [
    charge(daysAgo(3), 40, { cost: 14 }),
    charge(daysAgo(2), 40, { is_supercharger: true }),
    charge(daysAgo(1), 40),
  ];
  const owner = await world.synced({ charges });
  await owner.costEdits.setOverride(keyOf(charges[0]), 0);
  expect(await costsOf(owner)).toEqual([
    [0, 'override'],
    [0, 'source'],
    [600, 'estimated'],
  ]);
  expect((await owner.report()).freeSessions).toBe(1);
});

test('C4: half a cent rounds up, in decimal terms', async () => {
  const owner = await world.synced({
    charges: [charge(daysAgo(2), 6.7), charge(daysAgo(1), 1, { cost: 1.005 })],
  });
  expect(await costsOf(owner)).toEqual([
    [101, 'estimated'],
    [101, 'source'],
  ]);
});

test('C5: a rate keeps four decimals', async () => {
  const session = charge(daysAgo(1), 1000);
  const owner = await world.synced({ charges: [session] });
  await setRate(owner, session, 0.1446);
  expect((await owner.report()).evCents).toBe(14460);
});

test('C6: a later rate takes over from its first day', async () => {
  const charges = [
    charge('2026-01-31T23:30-08:00', 100, { hours: 0.4 }),
    charge('2026-02-01T00:00-08:00', 100),
  ];
  const owner = await world.synced({ charges });
  await setRate(owner, charges[1], 0.2, '2026-02-01');
  await setRate(owner, charges[0], 0.1);
  expect((await owner.report()).evCents).toBe(3000);

  setTimeZone('America/New_York');
  expect((await owner.report()).evCents).toBe(3000);
});

test('C7: negative energy counts as none', async () => {
  const owner = await world.synced({
    charges: [charge(daysAgo(2), 40), charge(daysAgo(1), -12)],
  });
  expect((await owner.report()).evCents).toBe(600);
});

test('C8: an override survives a sync and a re-read, everywhere', async () => {
  const session = charge(daysAgo(1), 40, { cost: 14 });
  const owner = await world.synced({ charges: [session] });
  await owner.costEdits.setOverride(keyOf(session), 9);
  await owner.sync.run();
  await owner.reread();
  const report = await owner.report('3M');
  expect({
    card: report.evCents,
    chart: report.months.at(-1).evCents,
    list: (await owner.sessions())[0].costCents,
    map: (await owner.routes.dots(VIN))[0].totalCents,
    savings: report.cars[0].savingsCents,
  }).toEqual({ card: 900, chart: 900, list: 900, map: 900, savings: -900 });
});

test('a rate covers 50 m, every vehicle, and no Supercharger bill above $0', async () => {
  const charges = [
    charge(daysAgo(6), 10, { cost: 5 }),
    charge(daysAgo(5), 10, metresNorth(49)),
    charge(daysAgo(4), 10, metresNorth(51)),
    charge(daysAgo(3), 10, { is_supercharger: true, cost: 4 }),
    charge(daysAgo(2), 10, { is_supercharger: true }),
    charge(daysAgo(1), 10, { latitude: 0, longitude: 0 }),
  ];
  const other = numberedVehicle(2, { charges: [charge(daysAgo(1), 20)] });
  world.providers.vehicles = [numberedVehicle(1, { charges }), other];
  const owner = await world.owner();
  await owner.sync.run();

  const preview = await owner.costEdits.previewRate(keyOf(charges[0]), {
    usdPerKwh: 0.1,
    firstDay: null,
  });
  expect(preview).toEqual({ sessions: 4, beforeCents: 950, afterCents: 500 });
  await setRate(owner, charges[0], 0.1);
  expect(await costsOf(owner)).toEqual([
    [100, 'rate'],
    [100, 'rate'],
    [150, 'estimated'],
    [400, 'source'],
    [100, 'rate'],
    [150, 'estimated'],
  ]);
  expect(await costsOf(owner, other.vin)).toEqual([[200, 'rate']]);
});

test('an override and a rate can be changed and removed', async () => {
  const session = charge(daysAgo(1), 40, { cost: 14 });
  const owner = await world.synced({ charges: [session] });
  await setRate(owner, session, 0.3);
  await setRate(owner, session, 0.1);
  await owner.costEdits.setOverride(keyOf(session), 9);
  await owner.costEdits.removeOverride(keyOf(session));
  expect(await costsOf(owner)).toEqual([[400, 'rate']]);

  const { placeRates } = await owner.lists.session(keyOf(session));
  expect(placeRates).toHaveLength(1);
  await owner.costEdits.removeRate(placeRates[0]);
  expect(await costsOf(owner)).toEqual([[1400, 'source']]);
});

test('a session that syncs later takes the rate and the default price in force', async () => {
  const owner = await world.synced({
    charges: [charge(daysAgo(3), 10), charge(daysAgo(2), 10, metresNorth(500))],
  });
  await setRate(owner, world.car.charges[0], 0.1);
  await owner.costEdits.setDefaultPrice(0);
  world.car.charges.push(charge(daysAgo(1), 20));
  await owner.sync.run();
  expect(await costsOf(owner)).toEqual([
    [100, 'rate'],
    [0, 'estimated'],
    [200, 'rate'],
  ]);
});
