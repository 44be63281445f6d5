import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { sheets } from '../support/documentPickerMock';
import { carToEdit, makeEveryEdit, readFigures } from '../support/everyEdit';
import { FILED, FUEL_KEY, TOKEN } from '../support/providerServer';
import {
  charge,
  dailyHistory,
  daysAgo,
  drive,
  NOW,
  numberedVehicle,
  VIN,
} from '../support/records';
import { reportFile, runReport } from '../support/reportCommand';
import { OWN_FILE, setUpApps } from '../support/testApp';

const world = setUpApps();

let phone;
let car;

beforeEach(async () => {
  car = carToEdit();
  phone = world.newPhone();
  await phone.connect([car]);
  await phone.workspace().sync.run();
});

const lastBackupAt = async app =>
  (await app.workspace().overview()).settings.lastBackupAt;

async function otherPhone() {
  const other = world.newPhone();
  await other.connect([numberedVehicle(2, dailyHistory(3))]);
  await other.workspace().sync.run();
  return other;
}

test('a new phone gets every figure and edit, offline, and a later sync keeps them', async () => {
  await makeEveryEdit(phone.workspace(), car);
  const figures = await readFigures(phone.workspace());
  const backup = await phone.saveBackup();

  const newPhone = world.newPhone();
  await newPhone.launch();
  world.providers.requests.length = 0;
  await newPhone.restore(backup);
  expect([world.providers.requests, newPhone.secrets.keys]).toEqual([[], {}]);
  expect(await readFigures(newPhone.workspace())).toEqual(figures);
  expect(await lastBackupAt(newPhone)).toBe(NOW);

  Object.assign(newPhone.secrets.keys, phone.secrets.keys);
  await newPhone.workspace().sync.requestReread();
  expect((await newPhone.workspace().sync.run()).outcome).toBe('ok');
  expect(await readFigures(newPhone.workspace())).toEqual(figures);
});

test('a backup holds no key, is noted, and leaves no copy behind', async () => {
  const backup = await phone.saveBackup();
  expect(basename(backup)).toBe('ev-cost-tracker-2026-06-30.sqlite');
  expect(
    [VIN, TOKEN, FUEL_KEY].map(text => readFileSync(backup).includes(text)),
  ).toEqual([true, false, false]);
  expect(await lastBackupAt(phone)).toBe(NOW);
  expect(phone.files()).toEqual([OWN_FILE]);
});

test('a backup that is cancelled or fails is not noted, and leaves no copy behind', async () => {
  sheets.saveIn = null;
  expect(await phone.transfers.saveBackup()).toBe(false);
  sheets.saveIn = join(world.folder, 'no such folder');
  await expect(phone.transfers.saveBackup()).rejects.toThrow(
    'The file was not saved',
  );
  expect(await lastBackupAt(phone)).toBeNull();
  expect(phone.files()).toEqual([OWN_FILE]);
});

test('a backup saved during a sync restores', async () => {
  let saving;
  world.providers.intercept = () => {
    saving ??= phone.saveBackup();
  };
  await phone.workspace().sync.requestReread();
  await phone.workspace().sync.run();
  expect((await phone.pick(await saving)).contents.vehicles).toHaveLength(1);
});

test('picking shows what the file holds and what it would replace, and changes nothing', async () => {
  await makeEveryEdit(phone.workspace(), car);
  const backup = await phone.saveBackup();
  const other = await otherPhone();
  const before = readFileSync(other.ownPath);
  expect(await other.pick(backup)).toMatchObject({
    contents: {
      savedAt: NOW,
      vehicles: [
        { displayName: 'Blue', drives: 40, sessions: 26, first: daysAgo(20) },
      ],
      edits: { overrides: 2, rates: 2, placeNames: 1, countingChoices: 2 },
    },
    stored: { vehicles: [{ displayName: 'Car 2', drives: 12, sessions: 3 }] },
  });
  await other.transfers.discardPicked();
  expect(other.files()).toEqual([OWN_FILE]);
  expect(readFileSync(other.ownPath).equals(before)).toBe(true);
  expect(await other.pick(null)).toBeNull();
});

test('restoring replaces all that was there, and keeps the keys', async () => {
  const backup = await phone.saveBackup();
  const other = await otherPhone();
  await other.restore(backup);
  expect(await readFigures(other.workspace())).toEqual(
    await readFigures(phone.workspace()),
  );
  expect(other.files()).toEqual([OWN_FILE]);
  expect(readFileSync(other.ownPath).includes('Car 2')).toBe(false);
});

test('restoring leaves sample data, and a backup of sample data never replaces the owner’s', async () => {
  const figures = await readFigures(phone.workspace());
  const other = world.newPhone();
  await other.enterSample();
  await other.workspace().sync.run();
  const sampleFigures = await readFigures(other.workspace());
  const sampleBackup = await other.saveBackup();

  expect(await phone.restore(sampleBackup)).toEqual({ isSample: true });
  expect(await readFigures(phone.workspace())).toEqual(sampleFigures);
  await phone.leaveSample();
  expect(await readFigures(phone.workspace())).toEqual(figures);

  expect(await other.restore(await phone.saveBackup())).toEqual({
    isSample: false,
  });
  expect(other.files()).toEqual([OWN_FILE]);
});

test('there are edits to lose only once the owner has made one', async () => {
  expect(await phone.transfers.hasEdits()).toBe(false);
  await phone.workspace().costEdits.setOverride({ vin: VIN, id: 'typed' }, 1);
  expect(await phone.transfers.hasEdits()).toBe(true);
});

test('the oddest records that a sync stores do not make a backup look damaged', async () => {
  const nowhere = { latitude: 0, longitude: 0, starting_latitude: null };
  car.drives.push(
    drive(daysAgo(30), 1e7, { hours: 0, energy_used: -1e7, ...nowhere }),
    drive(daysAgo(31), 0, { hours: 24 * 400, ending_longitude: -180 }),
    drive(daysAgo(32), 5, {
      [FILED]: { started_at: daysAgo(32) / 1000 },
      started_at: null,
    }),
  );
  car.charges.push(
    charge(daysAgo(33), -1e7, { cost: -1e7, ...nowhere }),
    charge(daysAgo(34), 1e7, { cost: 0.001, latitude: 90, longitude: 180 }),
  );
  await phone.workspace().sync.requestReread();
  await phone.workspace().sync.run();
  const figures = await readFigures(phone.workspace());
  expect(figures.vehicles[0].report.skipped).toBe(2);
  await phone.restore(await phone.saveBackup());
  expect(await readFigures(phone.workspace())).toEqual(figures);
});

test('the report command reads a backup, and offline leaves it as it is', async () => {
  await makeEveryEdit(phone.workspace(), car);
  const { evCents } = await phone.workspace().reports.working(VIN, 'forever');
  const backup = await phone.saveBackup();
  const before = readFileSync(backup);
  const { json } = await runReport(world, [
    '--db',
    backup,
    '--offline',
    '--json',
    '--period',
    'forever',
  ]);
  expect(json.vehicles[0].evCost).toBe(evCents / 100);
  expect(readFileSync(backup).equals(before)).toBe(true);
});

test('a refused fuel key stays behind, from a backup and from a database', async () => {
  world.providers.fuelKey = 'another';
  await phone.workspace().sync.requestReread();
  await phone.workspace().sync.run();
  const blockerOn = async app =>
    (await app.workspace().reports.working(VIN, 'forever')).blocker;
  const backup = await phone.saveBackup();
  expect(await blockerOn(phone)).toBe('key-refused');

  const other = world.newPhone();
  await other.launch();
  other.secrets.keys.fuelKey = 'another';
  for (const file of [backup, phone.ownPath]) {
    await other.restore(file);
    expect(await blockerOn(other)).toBeNull();
  }
  const { json } = await runReport(world, [
    '--db',
    backup,
    '--offline',
    '--json',
  ]);
  expect(json.vehicles[0].noSavingsReason).toBeNull();
});

describe('a file restores after the report command has', () => {
  async function restoreAfterReport(file, ...flags) {
    expect((await runReport(world, ['--db', file, ...flags])).status).toBe(0);
    const { contents } = await phone.pick(file);
    await phone.transfers.restore(contents);
    await phone.launch();
    return contents.vehicles;
  }

  test('made it', async () => {
    expect(await restoreAfterReport(reportFile(world))).toMatchObject([
      { displayName: 'Blue' },
    ]);
  });

  test('saved a setting into it', async () => {
    await restoreAfterReport(
      await phone.saveBackup(),
      '--offline',
      '--kwh-price',
      '0.33',
    );
    expect((await phone.workspace().overview()).settings.defaultKwhPrice).toBe(
      0.33,
    );
  });

  test('synced much more history into it', async () => {
    const backup = await (await otherPhone()).saveBackup();
    const [{ drives }] = world.providers.vehicles;
    drives.push(...dailyHistory(100).drives.slice(drives.length));
    expect(await restoreAfterReport(backup, '--full')).toMatchObject([
      { drives: 400 },
    ]);
  });
});
