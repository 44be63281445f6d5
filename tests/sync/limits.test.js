import { createLocalSources } from '@/api/local/localSources';
import { systemClock } from '@/services/clock';
import { createSyncContext } from '@/services/sync/syncContext';
import { flatPrices, vehicle } from '../support/records';
import { openOwner } from '../support/testOwner';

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

  test('does not delay a cancellation', async () => {
    const result = owner.sync.run();
    await jest.advanceTimersByTimeAsync(1000);
    await owner.sync.stop();
    expect([(await result).outcome, tries]).toEqual(['cancelled', [0]]);
  });
});

test('one sync makes at most 5,000 requests', async () => {
  const context = createSyncContext({
    db: {},
    clock: systemClock,
    signal: new AbortController().signal,
  });
  const request = jest.fn();
  const askForEver = async () => {
    for (;;) {
      await context.askTessie(request);
    }
  };
  await expect(askForEver()).rejects.toThrow('stopped after 5000 requests');
  expect(request).toHaveBeenCalledTimes(5000);
});
