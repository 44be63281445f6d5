import { DAY } from '@/config/constants';
import { FUEL_KEY } from '../support/providerServer';
import {
  charge,
  dailyHistory,
  daysAgo,
  drive,
  flatPrices,
  NOW,
  vehicle,
} from '../support/records';
import { carNamed, setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const history = () => ({
  drives: [drive(daysAgo(900), 300)],
  charges: [charge(daysAgo(1), 10)],
});
const suvGas = async owner => carNamed(await owner.report(), 'SUV').gasCents;
const eiaQueries = () =>
  world.providers.requestsTo('eia').map(request => request.query);

test('prices come in one request, and again only when a newer week can exist', async () => {
  const owner = await world.synced(history());
  owner.clock.time = NOW + 5 * DAY;
  await owner.sync.run();
  expect(eiaQueries()).toMatchObject([
    { 'facets[duoarea][]': 'SCA', 'facets[product][]': 'EPMR' },
  ]);
  owner.clock.time = NOW + 7 * DAY;
  await owner.sync.run();
  expect(eiaQueries().map(query => query.start)).toEqual([
    undefined,
    '2026-06-01',
  ]);
});

test('paging is followed to the end', async () => {
  world.providers.fuelPageCap = 250;
  const owner = await world.synced(history());
  expect(eiaQueries().map(query => query.offset)).toEqual(['0', '250', '500']);
  expect((await owner.report()).substitutedMiles).toBe(0);
});

test("another region or grade is a dash until it is fetched, and the owner's region is kept", async () => {
  const prices = (region, product) =>
    flatPrices(
      { 'SCA EPMR': 5, 'STX EPMR': 3, 'STX EPMP': 4 }[`${region} ${product}`],
    )();
  const owner = await world.synced(history(), { prices });
  expect(await suvGas(owner)).toBe(5000);
  for (const [change, cents] of [
    [{ fuelRegion: 'STX' }, 3000],
    [{ fuelGrade: 'premium' }, 4000],
  ]) {
    await owner.settings.update(change);
    expect([await suvGas(owner), (await owner.report()).blocker]).toEqual([
      null,
      'no-prices',
    ]);
    await owner.reread();
    expect(await suvGas(owner)).toBe(cents);
  }
});

test('a refused key is remembered until a fuel request succeeds', async () => {
  const owner = await world.synced(history());
  owner.clock.time += 7 * DAY;
  world.providers.fuelKey = 'suspended';
  expect(await owner.sync.run()).toMatchObject({
    outcome: 'ok',
    fuelProblem: { kind: 'unauthorized' },
  });
  world.providers.intercept = ({ provider }) => provider === 'eia' && 'reset';
  await owner.sync.run();
  expect(await suvGas(owner)).toBeNull();
  Object.assign(world.providers, { fuelKey: FUEL_KEY, intercept: () => null });
  await owner.sync.run();
  expect(await suvGas(owner)).toBe(3500);
});

test.each([
  500,
  429,
  'reset',
  'html',
  { json: { error: 'Not found.', code: 404 } },
])('after the reply %j the stored prices are used', async reply => {
  const owner = await world.synced(history());
  owner.clock.time += 7 * DAY;
  world.providers.intercept = ({ provider }) => provider === 'eia' && reply;
  expect(await owner.sync.run()).toMatchObject({
    outcome: 'ok',
    fuelProblem: { message: expect.stringContaining('EIA') },
  });
  expect(await suvGas(owner)).toBe(3500);
});

test('a slow fuel source does not hold up the history', async () => {
  let answerFuel;
  const fuelHeld = new Promise(resolve => {
    answerFuel = resolve;
  });
  world.providers.vehicles = [vehicle(dailyHistory(200))];
  world.providers.intercept = ({ provider, query }) =>
    provider === 'eia' ? fuelHeld : query.from === '0' && answerFuel();
  expect(await (await world.owner()).sync.run()).toMatchObject({
    outcome: 'ok',
    fuelProblem: null,
  });
});
