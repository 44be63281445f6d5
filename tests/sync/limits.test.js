import { createLocalSources } from '@/api/local/localSources';
import { HOUR, MINUTE, SECOND } from '@/config/constants';
import { systemClock } from '@/services/phone/clock';
import { createProviderGate } from '@/services/sync/providerGate';
import { tooManyRequests } from '../support/providerServer';
import {
  dailyHistory,
  flatPrices,
  NOW,
  numberedVehicle,
  vehicle,
  VIN,
} from '../support/records';
import {
  memorySecrets,
  openOwner,
  setUpWorld,
  testClock,
} from '../support/testOwner';

const world = setUpWorld();

const tessieRequests = () => world.providers.requestsTo('tessie');

describe('a 429', () => {
  let owner;
  let faults;
  let tries;
  let statuses;

  beforeEach(async () => {
    jest.useFakeTimers({ now: Date.parse('2026-06-30T12:00Z') });
    [faults, tries, statuses] = [{ tessie: 429 }, [], []];
    const local = createLocalSources({
      getVehicles: () => [vehicle()],
      getPrices: flatPrices(3),
      faults,
    });
    const start = Date.now();
    const timed = source => ({
      ...source,
      listVehicles() {
        tries.push((Date.now() - start) / 1000);
        return source.listVehicles();
      },
    });
    owner = await openOwner(null, {
      sources: { ...local, vehicles: () => timed(local.vehicles()) },
      clock: systemClock,
      onSyncStatus: status => statuses.push(status),
    });
  });

  afterEach(async () => {
    await owner.close();
    jest.useRealTimers();
  });

  test('is tried 3 more times, 30 s apart', async () => {
    const result = owner.sync.run();
    await jest.advanceTimersByTimeAsync(200000);
    expect(tries).toEqual([0, 30, 60, 90]);
    expect((await result).outcome).toBe('rate-limited');
  });

  test('is waited out, and the wait is announced', async () => {
    const result = owner.sync.run();
    await jest.advanceTimersByTimeAsync(29999);
    expect(statuses.at(-1)).toEqual({ waitingUntil: Date.now() + 1 });
    faults.tessie = null;
    await jest.advanceTimersByTimeAsync(1);
    expect((await result).outcome).toBe('ok');
  });

  test('is waited out by a sync that starts in its place', async () => {
    owner.sync.run();
    await jest.advanceTimersByTimeAsync(10000);
    await owner.sync.restart();
    await jest.advanceTimersByTimeAsync(25000);
    expect(tries).toEqual([0, 30]);
  });

  test("is announced when it is the EIA's", async () => {
    Object.assign(faults, { tessie: null, eia: 429 });
    await owner.settings.update({ fuelRegion: 'NUS' });
    const until = Date.now() + 30000;
    const result = owner.sync.run();
    await jest.advanceTimersByTimeAsync(200000);
    expect(statuses).toContainEqual({ fuelWaitingUntil: until });
    expect((await result).outcome).toBe('ok');
  });

  test('does not delay a cancellation', async () => {
    const result = owner.sync.run();
    await jest.advanceTimersByTimeAsync(1000);
    await owner.sync.stop();
    expect([(await result).outcome, tries]).toEqual(['cancelled', [0]]);
  });
});

async function fiveCars(options) {
  world.providers.vehicles = [1, 2, 3, 4, 5].map(number =>
    numberedVehicle(number, dailyHistory(20)),
  );
  const owner = await world.owner(options);
  await owner.sync.run();
  world.providers.requests = [];
  return owner;
}

test('4 requests go side by side, and 1 after a 429, whose tries are counted afresh after a success', async () => {
  const owner = await fiveCars();
  const together = [];
  let open = 0;
  let release;
  const fourAreOpen = new Promise(resolve => {
    release = resolve;
  });
  world.providers.intercept = async () => {
    const number = together.push(++open);
    if (open === 4) {
      release();
    }
    await fourAreOpen;
    await systemClock.sleep(2);
    open--;
    return (number <= 4 || number % 3 !== 0) && 429;
  };
  // Long enough for the replies that were on their way to arrive.
  owner.clock.sleep = (duration, signal) =>
    systemClock.sleep(open > 0 || together.length === 4 ? 500 : 0, signal);
  expect((await owner.sync.run()).outcome).toBe('ok');
  expect(together.slice(0, 4)).toEqual([1, 2, 3, 4]);
  expect(new Set(together.slice(4))).toEqual(new Set([1]));
});

test('a long Retry-After ends the sync at once, and is kept for the next, in a new process too', async () => {
  const file = { name: 'limited.sqlite', location: world.folder };
  const owner = await fiveCars({ file });
  world.providers.intercept = () => tooManyRequests(3600);
  expect((await owner.sync.run()).problems).toMatchObject([
    {
      kind: 'rate-limited',
      message: 'Tessie is limiting requests. Try again in 60 minutes.',
    },
  ]);
  expect(tessieRequests().length).toBeLessThanOrEqual(4);

  const later = await world.owner({ file, clock: testClock(NOW + HOUR / 2) });
  const sent = tessieRequests().length;
  world.providers.intercept = () => null;
  expect((await later.sync.run()).problem.message).toMatch(/in 30 minutes/);
  await expect(
    later.routes.fetchPath(VIN, {}, new AbortController().signal),
  ).rejects.toMatchObject({ kind: 'rate-limited' });
  expect(tessieRequests().length).toBeLessThanOrEqual(Math.max(sent, 4));
  later.clock.time = NOW + HOUR;
  expect((await later.sync.run()).outcome).toBe('ok');
});

describe('the next try by itself', () => {
  async function delaysAfter(replies, options) {
    let retryAt;
    const owner = await world.owner({
      onSyncStatus: status => ({ retryAt } = status),
      ...options,
    });
    world.providers.vehicles = [vehicle()];
    const delays = [];
    for (const reply of replies) {
      world.providers.intercept = () => reply;
      await owner.sync.run();
      delays.push(retryAt && retryAt - NOW);
    }
    return delays;
  }

  test('comes after 30 s, 2 min, 10 min, then half-hourly, and starts over after a success', async () => {
    expect(
      await delaysAfter(['reset', 500, 401, 500, 500, null, 'reset']),
    ).toEqual([
      30 * SECOND,
      2 * MINUTE,
      10 * MINUTE,
      HOUR / 2,
      HOUR / 2,
      null,
      30 * SECOND,
    ]);
  });

  test('waits for Retry-After', async () => {
    expect(await delaysAfter([tooManyRequests(3600)])).toEqual([HOUR]);
  });

  test('never comes without a token', async () => {
    expect(await delaysAfter([null], { secrets: memorySecrets() })).toEqual([
      null,
    ]);
  });
});

test('one sync makes at most 5,000 requests', async () => {
  const gate = createProviderGate({ provider: 'Tessie' });
  const request = jest.fn();
  const askForEver = async () => {
    for (;;) {
      await gate.ask(request);
    }
  };
  await expect(askForEver()).rejects.toThrow('Tessie was asked 5000 times');
  expect(request).toHaveBeenCalledTimes(5000);
});
