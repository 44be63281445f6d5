import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@/config/constants';
import { AUSTIN, LOS_ANGELES } from '../support/cities';
import { ELECTRICITY_PATH, TOKEN } from '../support/providerServer';
import { charge, daysAgo, vehicle } from '../support/records';
import { runReport } from '../support/reportCommand';
import { expectStoredCostsToBeCurrent } from '../support/storedCosts';
import { memorySecrets, setUpWorld, testClock } from '../support/testOwner';

const world = setUpWorld();

const ELECTRICITY = [
  ['CA', 2016, '17.39'],
  ['CA', 2024, 31.97],
  ['CA', 2025, '32.54'],
  ['CA', 2026, null],
  ['TX', 2025, '15.47'],
  ['US', 2025, '17.3'],
  ['PACC', 2025, '24'],
  ['constructor', 2025, '99'],
];
beforeEach(() => {
  world.providers.electricity = ELECTRICITY;
});

const IN_2027 = Date.parse('2027-01-06');
const inLosAngeles = () => ({ charges: [charge(daysAgo(2), 40, LOS_ANGELES)] });
const isForElectricity = ({ path }) => path === ELECTRICITY_PATH;
const centsOf = async owner => (await owner.report()).evCents;
const syncAndFinish = owner => owner.sync.run().then(owner.sync.finish);

test.each([
  ['in Los Angeles in 2016', '2016-06-01', LOS_ANGELES, 696],
  [
    'there on the last evening of 2024, which is 2025 in UTC',
    '2024-12-31T17:00-08:00',
    LOS_ANGELES,
    1302,
  ],
  ['there in 2027, which has no price yet', '2027-01-02', LOS_ANGELES, 1302],
  ['in Austin', '2025-06-01', AUSTIN, 619],
  ['with no position', '2025-06-01', { latitude: null }, 692],
  ['at a fast charger', '2025-06-01', { is_fast_charger: true }, 1800],
])(
  '40 kWh %s is estimated at the price that fits',
  async (_name, start, fields, cents) => {
    const owner = await world.synced(
      { charges: [charge(start, 40, fields)] },
      { clock: testClock(IN_2027) },
    );
    expect(await owner.report()).toMatchObject({
      evCents: cents,
      estimatedCents: cents,
    });
    await expectStoredCostsToBeCurrent(owner);
  },
);

test('with no EIA key the starting price holds', async () => {
  const owner = await world.synced(inLosAngeles(), {
    secrets: memorySecrets({ vehicleToken: TOKEN }),
  });
  expect(await centsOf(owner)).toBe(600);
});

test('the owner’s default price holds for fast charging too, until it is Automatic again', async () => {
  const history = inLosAngeles();
  history.charges.push(charge(daysAgo(1), 40, { is_fast_charger: true }));
  const owner = await world.synced(history);
  await owner.costEdits.setDefaultPrice(0.15);
  expect(await centsOf(owner)).toBe(1200);
  await owner.costEdits.setDefaultPrice(null);
  expect(await centsOf(owner)).toBe(1302 + 1800);
});

test.each([500, 403, 429, 'hang', 'html'])(
  'the reply %p neither fails nor holds up a sync, and the next one asks again',
  async reply => {
    Object.assign(world.providers, {
      vehicles: [vehicle(inLosAngeles())],
      intercept: request => isForElectricity(request) && reply,
    });
    const owner = await world.owner();
    expect(await owner.sync.run()).toMatchObject({
      outcome: 'ok',
      fuelProblem: null,
    });
    expect(await owner.report()).toMatchObject({ evCents: 600, blocker: null });
    await owner.sync.pausedFor(() => (world.providers.intercept = () => null));
    await syncAndFinish(owner);
    expect(await centsOf(owner)).toBe(1302);
  },
);

test('they are asked for monthly and at a re-read, in the same words from any state', async () => {
  const asked = () =>
    world.providers.requests.filter(isForElectricity).map(({ query }) => query);
  const owner = await world.synced(inLosAngeles());
  owner.clock.time += 29 * DAY;
  await syncAndFinish(owner);
  expect(asked()).toHaveLength(1);
  owner.clock.time += DAY;
  await syncAndFinish(owner);
  await owner.reread().then(owner.sync.finish);
  setTimeZone('America/Chicago');
  await world.synced({ charges: [charge(daysAgo(900), 40, AUSTIN)] });
  expect(asked()).toEqual(Array(4).fill(asked()[0]));
});

test('the report command takes a price, goes back to Automatic, and takes a monthly credit', async () => {
  world.providers.vehicles = [vehicle(inLosAngeles())];
  const costWith = async (...flags) =>
    (await runReport(world, ['--json', ...flags])).json.vehicles[0].evCost;
  expect(await costWith('--kwh-price', '0.15')).toBe(6);
  expect(await costWith('--offline', '--kwh-price', 'auto')).toBe(13.02);
  expect(
    await costWith('--offline', '--home-rate', '0.5', '--monthly=-10'),
  ).toBe(10);
});

const REAL = join(
  __dirname,
  '../../../shared/data/eia-residential-electricity.csv',
);

(existsSync(REAL) ? test : test.skip)(
  'with the EIA’s real prices, where they are at hand, Los Angeles pays California’s',
  async () => {
    const [years, ...states] = readFileSync(REAL, 'utf8')
      .trim()
      .split('\n')
      .map(line => line.split(','));
    world.providers.electricity = states.flatMap(([state, ...prices]) =>
      prices.map((price, index) => [state, years[index + 1], price]),
    );
    const charges = ['2016', '2025', '2027'].map(year =>
      charge(`${year}-01-03`, 40, LOS_ANGELES),
    );
    const owner = await world.synced(
      { charges },
      { clock: testClock(IN_2027) },
    );
    expect((await owner.sessions()).map(session => session.costCents)).toEqual([
      1302, 1302, 696,
    ]);
  },
);
