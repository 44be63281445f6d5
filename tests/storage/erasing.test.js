import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createHttpSources } from '@/api/httpSources';
import { createAppService } from '@/services/appService';
import { FUEL_KEY, TOKEN } from '../support/providerServer';
import { dailyHistory, daysAgo, HOME, vehicle, VIN } from '../support/records';
import {
  keyOf,
  memorySecrets,
  setUpWorld,
  testClock,
} from '../support/testOwner';

const world = setUpWorld();

let app;
let secrets;

function doubleOf(number) {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(number);
  return bytes;
}
const onDisk = (...needles) => {
  const bytes = Buffer.concat(
    readdirSync(world.folder).map(name =>
      readFileSync(join(world.folder, name)),
    ),
  );
  return needles.map(needle => bytes.includes(needle));
};
const PERSONAL = [VIN, doubleOf(HOME.latitude), doubleOf(HOME.longitude)];

async function setUpAccount() {
  world.providers.vehicles = [vehicle(dailyHistory(300))];
  await app.launch();
  await app
    .workspace()
    .keys.verifyAndSave(
      { vehicleToken: TOKEN, fuelKey: FUEL_KEY },
      new AbortController().signal,
    );
  await app.workspace().vehicles.select([VIN]);
}

beforeEach(() => {
  secrets = memorySecrets();
  app = createAppService({
    location: world.folder,
    secrets,
    sources: createHttpSources(world.providers.origins),
    clock: testClock(),
  });
});

afterEach(() => app.close());

test('the file never holds a key or an address, and after deletion no VIN or coordinate', async () => {
  await setUpAccount();
  await app.workspace().sync.run();
  await app
    .workspace()
    .costEdits.saveRate(keyOf(world.providers.vehicles[0].charges[0]), {
      usdPerKwh: 0.1,
      firstDay: null,
    });
  expect(onDisk(TOKEN, FUEL_KEY, 'Example Street')).toEqual([
    false,
    false,
    false,
  ]);
  expect(onDisk(...PERSONAL)).toEqual([true, true, true]);

  await app.eraseEverything();
  expect(onDisk(...PERSONAL)).toEqual([false, false, false]);
  expect(secrets.keys).toEqual({});
});

test('S7: deleting during a sync stops it, and nothing is written afterwards', async () => {
  await setUpAccount();
  let erased;
  world.providers.intercept = async ({ query }) => {
    if (query.from * 1000 < daysAgo(100)) {
      await (erased ??= app.eraseEverything());
    }
  };
  expect((await app.workspace().sync.run()).outcome).toBe('cancelled');
  await erased;
  expect((await app.workspace().overview()).vehicles).toEqual([]);
  expect(onDisk(...PERSONAL)).toEqual([false, false, false]);
});

test('a deletion that is interrupted is finished by the next launch', async () => {
  await setUpAccount();
  await app.workspace().sync.run();
  jest
    .spyOn(secrets, 'clear')
    .mockRejectedValueOnce(new Error('The app was stopped.'));
  await expect(app.eraseEverything()).rejects.toThrow();
  expect(Object.keys(secrets.keys)).toHaveLength(2);
  await app.launch();
  expect([secrets.keys, onDisk(...PERSONAL)]).toEqual([
    {},
    [false, false, false],
  ]);
});

test('a fresh install clears keys that an earlier one left, and a later launch keeps its own', async () => {
  await secrets.set('vehicleToken', 'left behind');
  await app.launch();
  expect(secrets.keys).toEqual({});
  await secrets.set('vehicleToken', TOKEN);
  await app.launch();
  expect(secrets.keys).toEqual({ vehicleToken: TOKEN });
});

test('sample data has its own file, no key and no request, and leaves no trace', async () => {
  await app.launch();
  await app.enterSample();
  await app.workspace().sync.run();
  expect(await app.launch()).toEqual({ isSample: true });
  const inFile = name =>
    readFileSync(join(world.folder, name)).includes('SAMPL');
  expect([inFile('sample.sqlite'), inFile('ev-cost-tracker.sqlite')]).toEqual([
    true,
    false,
  ]);
  expect([secrets.keys, world.providers.requests]).toEqual([{}, []]);
  expect(await app.leaveSample()).toEqual({ isSample: false });
  expect(onDisk('SAMPL')).toEqual([false]);
});
