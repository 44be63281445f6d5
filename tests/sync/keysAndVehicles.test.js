import { DAY } from '@/config/constants';
import { FUEL_KEY, TOKEN } from '../support/providerServer';
import {
  charge,
  dailyHistory,
  daysAgo,
  NOW,
  numberedVehicle,
  vehicle,
  VIN,
} from '../support/records';
import { isHistory } from '../support/syncChecks';
import { keyOf, memorySecrets, setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const verify = (owner, keys) =>
  owner.keys.verifyAndSave(keys, new AbortController().signal);

function holdRequests(matches) {
  return new Promise(arrived => {
    world.providers.intercept = request => {
      if (matches(request)) {
        arrived();
        return 'hang';
      }
      return null;
    };
  });
}

test.each([
  ['vehicleToken', { vehicleToken: 'wrong', fuelKey: FUEL_KEY }],
  ['fuelKey', { vehicleToken: TOKEN, fuelKey: 'wrong' }],
])('a wrong %s fails Verify, and nothing is saved', async (name, keys) => {
  world.providers.vehicles = [vehicle()];
  const owner = await world.owner({ secrets: memorySecrets() });
  expect(await verify(owner, keys)).toEqual({
    [name]: expect.objectContaining({ kind: 'unauthorized' }),
  });
  expect([owner.secrets.keys, (await owner.overview()).vehicles]).toEqual([
    {},
    [],
  ]);
});

test('a new token keeps history and edits, and asks for vehicles only if they differ', async () => {
  const owner = await world.synced({ charges: [charge(daysAgo(1), 40)] });
  await owner.costEdits.setOverride(keyOf(world.car.charges[0]), 9);
  const needsChoice = async () =>
    (await owner.overview()).settings.needsVehicleChoice;

  world.providers.token = 'second';
  await verify(owner, { vehicleToken: 'second' });
  expect(await needsChoice()).toBe(false);
  world.providers.vehicles = [numberedVehicle(2)];
  await verify(owner, { vehicleToken: 'second' });
  expect(await needsChoice()).toBe(true);
  expect((await owner.report()).evCents).toBe(900);
  expect(owner.secrets.keys).toEqual({
    vehicleToken: 'second',
    fuelKey: FUEL_KEY,
  });
});

test('a deselected vehicle is not synced, keeps its data, and catches up', async () => {
  const [first, second] = (world.providers.vehicles = [
    numberedVehicle(1, dailyHistory(10)),
    numberedVehicle(2),
  ]);
  const owner = await world.owner();
  await owner.sync.run();
  await owner.vehicles.select([second.vin]);
  first.charges.push(charge(NOW + DAY, 10));
  owner.clock.time += 400 * DAY;
  await owner.sync.run();
  expect((await owner.report()).sessions).toBe(10);
  await owner.vehicles.select([first.vin]);
  await owner.sync.run();
  expect((await owner.report()).sessions).toBe(11);
});

test('only one sync runs at a time', async () => {
  world.providers.vehicles = [vehicle()];
  const { sync } = await world.owner();
  await Promise.all([sync.run(), sync.run(), sync.run()]);
  expect(
    world.providers.requests.filter(({ path }) => path === '/vehicles'),
  ).toHaveLength(1);
});

test.each([
  ['removing the token', owner => owner.keys.remove('vehicleToken')],
  ['deselecting the vehicle', owner => owner.vehicles.select([])],
])('%s cancels the sync', async (_name, change) => {
  world.providers.vehicles = [vehicle(dailyHistory(10))];
  const owner = await world.owner();
  const held = holdRequests(({ path }) => path === `/${VIN}/charges`);
  const result = owner.sync.run();
  await held;
  await change(owner);
  expect((await result).outcome).toBe('cancelled');
  expect((await owner.report()).drives).toBe(0);
  expect(world.providers.requests.filter(isHistory).length).toBeLessThan(3);
});

test('a new token starts a re-read of all history', async () => {
  const owner = await world.synced({ charges: [charge(daysAgo(400), 40)] });
  world.car.charges[0].cost = 1;
  world.providers.token = 'second';
  await verify(owner, { vehicleToken: 'second' });
  await owner.sync.run();
  expect((await owner.report()).evCents).toBe(100);
});

test('a write that was waiting its turn does not go ahead after cancellation', async () => {
  world.providers.vehicles = [vehicle(dailyHistory(10))];
  let stopped;
  const wrapDb = db => ({
    ...db,
    write(plan) {
      stopped ??= owner.sync.stop();
      return db.write(plan);
    },
  });
  const owner = await world.owner({
    wrapDb,
    secrets: memorySecrets({ vehicleToken: TOKEN }),
  });
  expect((await owner.sync.run()).outcome).toBe('cancelled');
  await stopped;
  expect((await owner.overview()).vehicles).toEqual([]);
});

test('a sync that is asked for during one that then fails is a new one', async () => {
  const owner = await world.synced({});
  let fail;
  const held = new Promise(arrived => {
    world.providers.intercept = ({ path }) =>
      path.endsWith('/charges') &&
      new Promise(resolve => {
        fail = () => resolve('reset');
        arrived();
      });
  });
  const dying = owner.sync.run();
  await held;
  const next = owner.sync.run();
  world.providers.intercept = () => null;
  fail();
  expect([(await dying).outcome, (await next).outcome]).toEqual([
    'offline',
    'ok',
  ]);
});

test('a sync that is asked for while the selection changes runs after it', async () => {
  const owner = await world.synced({});
  const change = owner.vehicles.select([VIN]);
  expect((await owner.sync.run()).outcome).toBe('ok');
  await change;
});

test('a pull during another sync still re-reads all charges', async () => {
  const owner = await world.synced({ charges: [charge(daysAgo(400), 40)] });
  world.car.charges[0].cost = 1;
  await Promise.all([owner.sync.run(), owner.sync.run({ allCharges: true })]);
  expect((await owner.report()).evCents).toBe(100);
});
