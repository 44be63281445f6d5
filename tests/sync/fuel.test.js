import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFuelSource } from '@/api/fuelSource';
import { answerAsEia } from '@/api/local/eiaReplies';
import { DAY } from '@/config/constants';
import { FUEL_REGIONS } from '@/config/fuelRegions';
import { AUSTIN, LOS_ANGELES, regionalPrices } from '../support/cities';
import { ELECTRICITY_PATH, FUEL_KEY } from '../support/providerServer';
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

const AREAS = Object.keys(FUEL_REGIONS);
// In a recorded reply, with every field that the EIA sends.
const BYTES_IN_A_ROW = 335;

const history = (days = 900, place = LOS_ANGELES) => ({
  drives: [drive(daysAgo(days), 300), drive(daysAgo(2), 0)],
  charges: [charge(daysAgo(1), 10, place)],
});
const suvGas = async (owner, period) =>
  carNamed(await owner.report(period), 'SUV').gasCents;
const eiaQueries = () =>
  world.providers
    .requestsTo('eia')
    .filter(({ path }) => path !== ELECTRICITY_PATH)
    .map(request => request.query);
const rowsSent = () =>
  eiaQueries().flatMap(
    query => answerAsEia(world.providers.prices, query).response.data,
  ).length;
const failEia = (reply, isHit = () => true) => {
  world.providers.intercept = ({ provider, query }) =>
    provider === 'eia' && isHit(query) && reply;
};

/** $3.50 everywhere, but California's weeks go through `change`. */
const withCalifornia = change => region =>
  region === 'SCA' ? change(flatPrices(3.5)()) : flatPrices(3.5)();

test('owners in different states and zones send the EIA the same requests, each for all areas', async () => {
  const sent = [];
  for (const [place, zone, days, fuelRegion] of [
    [LOS_ANGELES, 'America/Los_Angeles', 800, null],
    [AUSTIN, 'Pacific/Auckland', 900, 'Y44HO'],
  ]) {
    setTimeZone(zone);
    world.providers.reset();
    const owner = await world.synced(history(days, place), {
      prices: regionalPrices({ SCA: 5, STX: 3, YMIA: null }),
    });
    await owner.settings.update({ fuelRegion });
    owner.clock.time = NOW + 5 * DAY;
    await owner.sync.run();
    owner.clock.time = NOW + 7 * DAY;
    await owner.reread();
    sent.push(eiaQueries());
  }
  expect(sent[1]).toEqual(sent[0]);
  expect(sent[0].length).toBeGreaterThan(3);
  for (const query of sent[0]) {
    expect(query['facets[duoarea][]']).toBeUndefined();
  }
});

test('five years cost under 4 MB, and a week one small request, only when a newer week can exist', async () => {
  const owner = await world.synced(history(5 * 366));
  expect(rowsSent() * BYTES_IN_A_ROW).toBeLessThan(4e6);
  world.providers.requests.length = 0;
  owner.clock.time = NOW + 5 * DAY;
  await owner.sync.run();
  expect(eiaQueries()).toEqual([]);
  owner.clock.time = NOW + 7 * DAY;
  world.providers.prices = flatPrices(3.5, owner.clock.time);
  await owner.sync.run();
  await owner.sync.run();
  expect(eiaQueries()).toMatchObject([{ start: '2026-06-01' }]);
  expect(rowsSent()).toBe(6 * AREAS.length);
});

test('paging is followed to the end, in an order that cannot shift', async () => {
  world.providers.fuelPageCap = 1000;
  const owner = await world.synced(history(300));
  expect(eiaQueries()).toMatchObject(
    ['0', '1000', '2000'].map(offset => ({
      offset,
      'sort[0][column]': 'period',
      'sort[1][column]': 'series',
    })),
  );
  expect((await owner.report()).substitutedMiles).toBe(0);
});

test.each([
  ['a month', '2023-11-06', '2024-02-01'],
  ['three years', '2021-01-04', '2024-02-01'],
  ['all that follows', '2023-06-05', '9999'],
])(
  'a gap of %s at the start of what is fetched takes the week before it',
  async (_length, lastWeek, resumes) => {
    const prices = withCalifornia(weeks =>
      weeks
        .filter(([week]) => week <= lastWeek || week > resumes)
        .map(([week]) => [week, week === lastWeek ? 6 : 3.5]),
    );
    expect(await suvGas(await world.synced(history(), { prices }))).toBe(6000);
  },
);

test('drives older than what has been fetched have no gas cost, rather than a later week’s', async () => {
  failEia(500, query => query.end);
  const owner = await world.synced(history());
  expect(await owner.report()).toMatchObject({
    blocker: 'no-prices',
    weeks: [{ region: 'SCA', miles: 300, price: null }],
  });
  expect([await suvGas(owner), await suvGas(owner, '1Y')]).toEqual([null, 0]);
  failEia(null);
  await owner.sync.run();
  expect(await suvGas(owner)).toBe(3500);
});

describe('an old price that is wrong', () => {
  const WEEK = '2024-01-08';
  const withThatWeekAt = price =>
    withCalifornia(weeks =>
      weeks.map(([week, usual]) => [week, week === WEEK ? price : usual]),
    );
  async function misinformed() {
    const owner = await world.synced(history(), { prices: withThatWeekAt(35) });
    expect(await suvGas(owner)).toBe(35000);
    return owner;
  }

  test.each([
    ['corrected', 3.6, 3600],
    ['withdrawn', null, 3500],
  ])('and %s is right after the next re-read', async (_, price, cents) => {
    const owner = await misinformed();
    world.providers.prices = withThatWeekAt(price);
    await owner.reread();
    expect(await suvGas(owner)).toBe(cents);
  });

  test('is put right by the next sync when the EIA fails during the re-read', async () => {
    const owner = await misinformed();
    world.providers.prices = withThatWeekAt(3.6);
    failEia(500);
    await owner.reread();
    failEia(null);
    await owner.sync.run();
    expect(await suvGas(owner)).toBe(3600);
  });
});

test('an empty reply erases no price', async () => {
  const owner = await world.synced(history());
  world.providers.prices = () => [];
  await owner.reread();
  expect(await suvGas(owner)).toBe(3500);
});

test('a week dated in the future prices nothing, and does not stop new weeks from coming', async () => {
  const prices = () => [
    ...flatPrices(3)(),
    ['2026-07-06', 9],
    ['2062-07-03', 9],
  ];
  const owner = await world.synced(
    { drives: [drive(NOW - DAY, 300)] },
    { prices },
  );
  owner.clock.time = NOW + 8 * DAY;
  world.car.drives.push(drive(NOW + 7 * DAY, 300));
  failEia(500);
  await owner.sync.run();
  expect(await suvGas(owner)).toBe(6000);
  failEia(null);
  world.providers.prices = () => [...flatPrices(3)(), ['2026-07-06', 4]];
  await owner.sync.run();
  expect(await suvGas(owner)).toBe(7000);
});

test('another grade is a dash until it is fetched', async () => {
  const prices = (_region, product) => flatPrices(product === 'EPMP' ? 4 : 3)();
  const owner = await world.synced(history(), { prices });
  await owner.settings.update({ fuelGrade: 'premium' });
  expect([await suvGas(owner), (await owner.report()).blocker]).toEqual([
    null,
    'no-prices',
  ]);
  await owner.sync.run();
  expect(await suvGas(owner)).toBe(4000);
});

const RECORDED = join(__dirname, '../../../shared/data/eia-reply.json');

(existsSync(RECORDED) ? test : test.skip)(
  'a recorded reply gives all areas’ prices for the grade (needs ../shared/data)',
  async () => {
    const source = createFuelSource(async () =>
      JSON.parse(readFileSync(RECORDED, 'utf8')),
    );
    const prices = await source.getWeeklyPrices('regular', {
      start: '2026-08-31',
    });
    expect(prices).toHaveLength(2 * AREAS.length);
    expect(prices).toContainEqual({
      region: 'R30',
      grade: 'regular',
      weekOf: '2026-09-07',
      usdPerGallon: 3.685,
    });
  },
);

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
