import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Database } from '@op-engineering/op-sqlite';
import { FileSystem } from '../support/fileAccessMock';
import { FUEL_KEY, TOKEN } from '../support/providerServer';
import { dailyHistory, daysAgo, HOME, vehicle, VIN } from '../support/records';
import { OWN_FILE, setUpApps } from '../support/testApp';

const world = setUpApps();

let phone;
beforeEach(() => {
  phone = world.newPhone();
});
afterEach(() => jest.restoreAllMocks());

function doubleOf(number) {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(number);
  return bytes;
}
const onDisk = (...needles) => {
  const bytes = Buffer.concat(
    phone.files().map(name => readFileSync(join(phone.location, name))),
  );
  return needles.map(needle => bytes.includes(needle));
};
const PERSONAL = [VIN, doubleOf(HOME.latitude), doubleOf(HOME.longitude)];

const connect = () => phone.connect([vehicle(dailyHistory(300))]);

async function connectAndSync() {
  await connect();
  await phone.workspace().sync.run();
}

function expectNothingLeft() {
  expect(phone.secrets.keys).toEqual({});
  expect(onDisk(...PERSONAL)).toEqual([false, false, false]);
}

test('the file never holds a key or an address, and after deletion no VIN or coordinate', async () => {
  await connectAndSync();
  expect(onDisk(TOKEN, FUEL_KEY, 'Example Street')).toEqual([
    false,
    false,
    false,
  ]);
  expect(onDisk(...PERSONAL)).toEqual([true, true, true]);
  await phone.eraseEverything();
  expectNothingLeft();
});

test('deleting during a sync stops it, and nothing is written afterwards', async () => {
  await connect();
  let erased;
  world.providers.intercept = async ({ query }) => {
    if (query.from * 1000 < daysAgo(100)) {
      await (erased ??= phone.eraseEverything());
    }
  };
  expect((await phone.workspace().sync.run()).outcome).toBe('cancelled');
  await erased;
  expect((await phone.workspace().overview()).vehicles).toEqual([]);
  expectNothingLeft();
});

test.each([
  ['its header', 0],
  ['its schema', 100],
  ['a page of history', 40 * 4096],
])('a file with damage to %s is deleted', async (_name, offset) => {
  await connectAndSync();
  await phone.close();
  writeFileSync(
    phone.ownPath,
    readFileSync(phone.ownPath).fill(0xff, offset, offset + 3000),
  );
  await Promise.allSettled([phone.launch()]);
  await phone.eraseEverything();
  expectNothingLeft();
  expect((await phone.workspace().overview()).vehicles).toEqual([]);
});

test('on a disk that takes no write, everything is still deleted', async () => {
  await connectAndSync();
  jest
    .spyOn(Database.prototype, 'execute')
    .mockRejectedValue(new Error('database or disk is full'));
  await expect(phone.eraseEverything()).rejects.toMatchObject({ kind: 'full' });
  expectNothingLeft();
});

test('the keys go first, and files that would not go are said to be there', async () => {
  await connectAndSync();
  jest.spyOn(FileSystem, 'unlink').mockRejectedValueOnce(new Error('Busy.'));
  await expect(phone.eraseEverything()).rejects.toMatchObject({
    kind: 'undeleted',
  });
  expect(phone.secrets.keys).toEqual({});
  await phone.eraseEverything();
  expectNothingLeft();
});

test('a keychain that refuses keeps no data, and the next launch clears it', async () => {
  await connectAndSync();
  jest
    .spyOn(phone.secrets, 'clear')
    .mockRejectedValueOnce(new Error('The phone is locked.'));
  await expect(phone.eraseEverything()).rejects.toMatchObject({
    kind: 'undeleted',
  });
  expect(phone.files()).toEqual([]);
  await phone.launch();
  expectNothingLeft();
});

test('a restore that was picked, or decided but not finished, is deleted too', async () => {
  await connectAndSync();
  const backup = await phone.saveBackup();
  await phone.transfers.restore((await phone.pick(backup)).contents);
  await phone.pick(backup);
  await phone.eraseEverything();
  expect(phone.files()).toEqual([OWN_FILE]);
  expectNothingLeft();
});

test('a fresh install clears keys that an earlier one left, and a later launch keeps its own', async () => {
  await phone.secrets.set('vehicleToken', 'left behind');
  await phone.launch();
  expect(phone.secrets.keys).toEqual({});
  await phone.secrets.set('vehicleToken', TOKEN);
  await phone.launch();
  expect(phone.secrets.keys).toEqual({ vehicleToken: TOKEN });
});

test('sample data has its own file, no key and no request, and leaves no trace', async () => {
  await phone.launch();
  await phone.enterSample();
  await phone.workspace().sync.run();
  expect(await phone.launch()).toEqual({ isSample: true });
  const inFile = name =>
    readFileSync(join(phone.location, name)).includes('SAMPL');
  expect([inFile('sample.sqlite'), inFile(OWN_FILE)]).toEqual([true, false]);
  expect([phone.secrets.keys, world.providers.requests]).toEqual([{}, []]);
  expect(await phone.leaveSample()).toEqual({ isSample: false });
  expect(onDisk('SAMPL')).toEqual([false]);
});
