import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createHttpSources } from '@/api/httpSources';
import { RATE_LIMIT_WAIT } from '@/config/syncLimits';
import { systemClock } from '@/services/phone/clock';
import { openStoredData } from '@/services/app/upgrade';
import { createWorkspace } from '@/services/app/workspace';
import { FUEL_KEY, startProviders, TOKEN } from './providerServer';
import { flatPrices, NOW, vehicle, VIN } from './records';

export function memorySecrets(keys = {}) {
  return {
    keys,
    get: async name => keys[name] ?? null,
    has: async name => name in keys,
    set: async (name, key) => Object.assign(keys, { [name]: key }),
    remove: async name => delete keys[name],
    clear: async () => Object.keys(keys).forEach(name => delete keys[name]),
  };
}

/** Stands still until a test moves `time`, and does not really wait out a 429. */
export function testClock(time = NOW) {
  const clock = {
    time,
    now: () => clock.time,
    sleep: (duration, signal) =>
      systemClock.sleep(duration === RATE_LIMIT_WAIT ? 0 : duration, signal),
  };
  return clock;
}

/** The services of an owner with both keys, on real SQLite and the real adapters. */
export async function openOwner(
  providers,
  {
    file = { name: 'test', location: ':memory:' },
    wrapDb = db => db,
    ...parts
  } = {},
) {
  const db = await openStoredData(file);
  const all = {
    db: wrapDb(db),
    secrets: memorySecrets({ vehicleToken: TOKEN, fuelKey: FUEL_KEY }),
    sources: providers && createHttpSources(providers.origins),
    clock: testClock(),
    selectsFirstVehicles: true,
    ...parts,
  };
  const workspace = createWorkspace(all);
  return {
    ...all,
    ...workspace,
    report: (period = 'forever', vin = VIN) =>
      workspace.reports.inFull(vin, period),
    sessions: (vin = VIN) =>
      workspace.lists.sessionPage(vin, 'forever', { size: 10000 }),
    dots: async () => (await workspace.routes.charging(VIN)).dots,
    /** Saves a rate at the place of a session in Tessie's format. */
    async setRate(session, rate, vin = VIN) {
      const { placeId } = await workspace.lists.session({
        ...keyOf(session),
        vin,
      });
      await workspace.costEdits.saveRate(placeId, {
        firstDay: null,
        windows: [],
        ...rate,
      });
      return placeId;
    },
    reread: () => workspace.sync.requestReread().then(workspace.sync.run),
    close: () => workspace.sync.stop().then(db.close),
  };
}

export const keyOf = record => ({ vin: VIN, id: String(record.id) });

export const carNamed = (report, label) =>
  report.cars.find(car => car.label === label);

/** Gives each test its providers, a scratch folder, and owners that close themselves. */
export function setUpWorld() {
  const owners = [];
  const world = {
    async owner(options) {
      owners.push(await openOwner(world.providers, options));
      return owners.at(-1);
    },
    /** An owner after a first sync of one vehicle, with gas at $3.50. */
    async synced(history, { prices = flatPrices(3.5), ...options } = {}) {
      world.car = vehicle(history);
      Object.assign(world.providers, { vehicles: [world.car], prices });
      const owner = await world.owner(options);
      expect((await owner.sync.run()).problem).toBeNull();
      await owner.sync.finish();
      return owner;
    },
  };
  beforeEach(async () => {
    // New servers, or a request that the last test aborted could count in this one.
    world.providers = await startProviders();
    setTimeZone('America/Los_Angeles');
    world.providers.reset({ prices: flatPrices(3.5) });
    world.folder = mkdtempSync(join(tmpdir(), 'ev-cost-tracker-'));
  });
  afterEach(async () => {
    await Promise.all(owners.splice(0).map(owner => owner.close()));
    world.providers.close();
    rmSync(world.folder, { recursive: true });
  });
  return world;
}
