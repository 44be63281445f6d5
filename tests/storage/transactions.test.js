import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { openDatabase } from '@/db/database';
import { putSettings, readSettings } from '@/db/settings';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

test("no other program can write between a plan's reads and its commands", async () => {
  const db = await openDatabase({ name: 'data', location: world.folder });
  const other = new Sqlite(join(world.folder, 'data'), { timeout: 0 });
  const intrude = () => other.exec('DELETE FROM comparison_cars');
  await db.write(() => {
    expect(intrude).toThrow('database is locked');
    return [];
  });
  expect(intrude).not.toThrow();
  other.close();
  await db.close();
});

test("nor between a read's statements", async () => {
  const db = await openDatabase({ name: 'data', location: world.folder });
  const other = new Sqlite(join(world.folder, 'data'), { timeout: 0 });
  const intrude = () => other.exec('DELETE FROM comparison_cars');
  await db.read(async reader => {
    await readSettings(reader);
    expect(intrude).toThrow('database is locked');
  });
  expect(intrude).not.toThrow();
  other.close();
  await db.close();
});

test('a later plan sees earlier commands, a failure undoes them all, and only real changes are announced', async () => {
  const onWrite = jest.fn();
  const db = await openDatabase({
    name: 'data',
    location: world.folder,
    onWrite,
  });
  const toKilometres = putSettings({ units: 'km' });
  const failWithUnits = async reader => {
    throw new Error((await readSettings(reader)).units);
  };
  await expect(db.write(() => [toKilometres, failWithUnits])).rejects.toThrow(
    'km',
  );
  expect((await db.read(readSettings)).units).toBe('mi');
  await db.write(() => [toKilometres]);
  await db.write(() => [toKilometres]);
  expect(onWrite.mock.calls).toEqual([[['settings'], 'owner']]);
  await db.close();
});
