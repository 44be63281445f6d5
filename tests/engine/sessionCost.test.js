import { putOverride } from '@/db/costOverrides';
import { putSettings } from '@/db/settings';
import {
  charge,
  daysAgo,
  metresFromHome,
  numberedVehicle,
} from '../support/records';
import { expectStoredCostsToBeCurrent } from '../support/storedCosts';
import { keyOf, setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const costsOf = async (owner, vin) =>
  (await owner.sessions(vin))
    .reverse()
    .map(session => [session.costCents, session.costOrigin]);
const setRate = (owner, session, usdPerKwh, firstDay = null) =>
  owner.setRate(session, { usdPerKwh, firstDay });

test('with no cost, energy added takes the default price and is estimated', async () => {
  const owner = await world.synced({
    charges: [charge(daysAgo(1), 40, { energy_used: 44, cost: null })],
  });
  expect(await costsOf(owner)).toEqual([[600, 'estimated']]);
  expect(await owner.report()).toMatchObject({
    evCents: 600,
    estimatedCents: 600,
  });
});

test('a place rate prices the energy from the wall', async () => {
  const session = charge(daysAgo(1), 40, { energy_used: 44 });
  const owner = await world.synced({ charges: [session] });
  await setRate(owner, session, 0.15);
  expect((await owner.lists.session(keyOf(session))).cost).toEqual({
    origin: 'rate',
    assumedPrice: null,
    cents: 660,
    kwh: 44,
    shares: [{ usdPerKwh: 0.15, weight: 1 }],
  });
  expect(await owner.report()).toMatchObject({
    evCents: 660,
    estimatedCents: 0,
  });
});

test("the owner's 0 and a Supercharger's 0 are costs; Tessie's 0 at home is not", async () => {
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

test('half a cent rounds up, in decimal terms', async () => {
  const owner = await world.synced({
    charges: [charge(daysAgo(2), 6.7), charge(daysAgo(1), 1, { cost: 1.005 })],
  });
  expect(await costsOf(owner)).toEqual([
    [101, 'estimated'],
    [101, 'source'],
  ]);
});

test('a rate keeps six decimals', async () => {
  const session = charge(daysAgo(1), 1000);
  const owner = await world.synced({ charges: [session] });
  await setRate(owner, session, 0.144625);
  expect((await owner.report()).evCents).toBe(14463);
});

test('a later rate takes over from its first day', async () => {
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

test('negative energy counts as none', async () => {
  const owner = await world.synced({
    charges: [charge(daysAgo(2), 40), charge(daysAgo(1), -12)],
  });
  expect((await owner.report()).evCents).toBe(600);
});

test('an override survives a sync and a re-read, everywhere', async () => {
  const session = charge(daysAgo(1), 40, { cost: 14 });
  const owner = await world.synced({ charges: [session] });
  await owner.costEdits.setOverride(keyOf(session), 9);
  await owner.sync.run();
  await owner.reread();
  const report = await owner.report('3M');
  expect({
    card: report.evCents,
    chart: report.months.at(-1).cents,
    list: (await owner.sessions())[0].costCents,
    map: (await owner.dots())[0].total.cents,
    savings: report.cars[0].savingsCents,
  }).toEqual({ card: 900, chart: 900, list: 900, map: 900, savings: -900 });
});

test('an override and a rate can be changed and removed', async () => {
  const session = charge(daysAgo(1), 40, { cost: 14 });
  const owner = await world.synced({ charges: [session] });
  await setRate(owner, session, 0.3);
  await setRate(owner, session, 0.1);
  await owner.costEdits.setOverride(keyOf(session), 9);
  await owner.costEdits.removeOverride(keyOf(session));
  expect(await costsOf(owner)).toEqual([[400, 'rate']]);

  const { placeId } = await owner.lists.session(keyOf(session));
  expect((await owner.places.one(placeId)).rates).toHaveLength(1);
  await owner.costEdits.removeRate(placeId, null);
  expect(await costsOf(owner)).toEqual([[1400, 'source']]);
});

test('a session that syncs later takes the rate and the default price in force', async () => {
  const owner = await world.synced({
    charges: [
      charge(daysAgo(3), 10),
      charge(daysAgo(2), 10, metresFromHome(500)),
    ],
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

test('an override that is stored before its session syncs counts in the totals too', async () => {
  const owner = await world.synced({});
  const session = charge(daysAgo(1), 40);
  await owner.db.write(() => [putOverride(keyOf(session), 900)]);
  world.car.charges.push(session);
  await owner.sync.run();
  expect((await owner.report()).evCents).toBe(900);
  await expectStoredCostsToBeCurrent(owner);
});

test('an override belongs to one session of one car', async () => {
  const charges = [charge(daysAgo(2), 40), charge(daysAgo(1), 40)];
  const cars = [1, 2].map(number => numberedVehicle(number, { charges }));
  world.providers.vehicles = cars;
  const owner = await world.owner();
  await owner.sync.run();
  await owner.costEdits.setOverride(keyOf(charges[0]), 1);
  await owner.costEdits.setOverride(keyOf(charges[1]), 2);
  await owner.costEdits.removeOverride(keyOf(charges[0]));
  await owner.reread();
  expect([await costsOf(owner), await costsOf(owner, cars[1].vin)]).toEqual([
    [
      [600, 'estimated'],
      [200, 'override'],
    ],
    [
      [600, 'estimated'],
      [600, 'estimated'],
    ],
  ]);
  await expectStoredCostsToBeCurrent(owner);
});

test('a price is no preference, and an unknown setting is refused', async () => {
  const owner = await world.synced({ charges: [charge(daysAgo(1), 40)] });
  for (const change of [{ defaultKwhPrice: 99 }, { colour: 'red' }]) {
    await expect(owner.settings.update(change)).rejects.toThrow(
      'no such preference',
    );
  }
  expect(() => putSettings({ colour: 'red' })).toThrow('no setting called');
  expect((await owner.overview()).settings.defaultKwhPrice).toBeNull();
});

test('costs that an earlier rule stored are worked out again when the file is opened', async () => {
  const file = { name: 'data.sqlite', location: world.folder };
  const earlier = await world.synced(
    { charges: [charge(daysAgo(1), 40)] },
    { file },
  );
  await earlier.db.write(() => [
    ['UPDATE charge_sessions SET cost_cents = 1', [[]]],
    putSettings({ rulesVersion: 0 }),
  ]);
  expect((await (await world.owner({ file })).report()).evCents).toBe(600);
});
