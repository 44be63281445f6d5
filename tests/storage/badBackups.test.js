import {
  copyFileSync,
  readFileSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { readFigures } from '../support/everyEdit';
import { FileSystem } from '../support/fileAccessMock';
import { FIXTURES, OWN_FILE, RELEASE_1_0, setUpApps } from '../support/testApp';

const world = setUpApps();

const GOOD = join(FIXTURES, 'format-2.sqlite');
const GOOD_1_0 = join(RELEASE_1_0, 'edits', OWN_FILE);

let phone;
let path;

beforeEach(async () => {
  path = join(world.folder, 'picked');
  copyFileSync(GOOD, path);
  phone = world.newPhone();
  copyFileSync(GOOD_1_0, phone.ownPath);
  await phone.launch();
});
afterEach(() => jest.restoreAllMocks());

function alter(sql) {
  const db = new Sqlite(path).unsafeMode();
  db.pragma('ignore_check_constraints = ON');
  db.exec(sql);
  db.close();
}

const rewrite = change => writeFileSync(path, change(readFileSync(path)));

async function expectRefusal(kind) {
  const before = readFileSync(phone.ownPath);
  await expect(phone.pick(path)).rejects.toMatchObject({
    kind,
    message: expect.stringContaining('Nothing was changed.'),
  });
  expect(phone.files()).toEqual([OWN_FILE]);
  expect(readFileSync(phone.ownPath).equals(before)).toBe(true);
}

test.each([
  ['is empty', 'foreign', () => truncateSync(path, 0)],
  [
    'is a spreadsheet',
    'foreign',
    () => rewrite(() => 'vehicle,vin\n'.repeat(999)),
  ],
  [
    'is another program’s database',
    'foreign',
    () => {
      truncateSync(path, 0);
      alter('CREATE TABLE notes (text); PRAGMA user_version = 9');
    },
  ],
  [
    'is cut in half',
    'damaged',
    () => rewrite(bytes => bytes.subarray(0, bytes.length / 2)),
  ],
  [
    'lacks its last byte',
    'damaged',
    () => {
      // SQLite's own check cannot see a cut in the middle of a long value.
      alter(
        "INSERT INTO drive_paths VALUES ('v', 'd', 1e12, 1e12, hex(zeroblob(9000)))",
      );
      rewrite(bytes => bytes.subarray(0, -1));
    },
  ],
  [
    'has a blank page',
    'damaged',
    () => rewrite(bytes => bytes.fill(0, 8 * 4096, 9 * 4096)),
  ],
  [
    'has one changed distance',
    'damaged',
    () =>
      rewrite(bytes => {
        const miles = Buffer.alloc(8);
        miles.writeDoubleBE(12.34);
        bytes.writeDoubleBE(43.21, bytes.indexOf(miles));
        return bytes;
      }),
  ],
  ['is of a newer format', 'newer', () => alter('PRAGMA user_version = 99')],
  ['is too large', 'large', () => truncateSync(path, 500e6 + 1)],
  [
    'cannot be copied',
    'uncopied',
    () =>
      jest
        .spyOn(FileSystem, 'cp')
        .mockRejectedValue(new Error('No space left on device')),
  ],
])('a file that %s is refused as %s', async (_name, kind, spoil) => {
  spoil();
  await expectRefusal(kind);
});

test.each([
  ['DROP TABLE cost_overrides', 'damaged'],
  ['ALTER TABLE drives DROP COLUMN end_lon', 'damaged'],
  ['PRAGMA user_version = 1', 'damaged'],
  [
    'ALTER TABLE cost_overrides RENAME TO kept; CREATE VIEW cost_overrides AS SELECT * FROM kept',
    'damaged',
  ],
  ['CREATE VIEW Pragma_User_Version AS SELECT 2 AS user_version', 'foreign'],
  ['ALTER TABLE drives ADD COLUMN worked_out AS (1 + 1)', 'foreign'],
  [
    `PRAGMA writable_schema = ON; INSERT INTO sqlite_master
    VALUES ('table', 'words', 'words', 0, 'CREATE VIRTUAL TABLE words USING fts5(word)')`,
    'foreign',
  ],
])('a schema changed by “%s” is refused as %s', async (sql, kind) => {
  alter(sql);
  await expectRefusal(kind);
});

const setting = (key, json) =>
  `INSERT OR REPLACE INTO settings VALUES ('${key}', '${json}')`;

test.each([
  "UPDATE drives SET distance_mi = 'far'",
  'UPDATE drives SET distance_mi = 1e999',
  'UPDATE drives SET started_at = 0',
  'UPDATE drives SET start_lon = NULL',
  'UPDATE charge_sessions SET ended_at = started_at - 1',
  'UPDATE charge_sessions SET lat = 91',
  "UPDATE vehicles SET display_name = x'00ff'",
  'UPDATE cost_overrides SET cents = 0.5',
  'UPDATE comparison_cars SET mpg = 0',
  "UPDATE comparison_cars SET category = 'boat'",
  'UPDATE comparison_cars SET slot = 6 WHERE slot = 1',
  "UPDATE rates SET first_day = 'soon' WHERE first_day <> ''",
  "UPDATE rates SET windows = '[null]'",
  "UPDATE rates SET windows = json_set(windows, '$[0].days', 'never') WHERE windows <> '[]'",
  "UPDATE rates SET windows = json_set(windows, '$[0].usdPerKwh', 'free') WHERE windows <> '[]'",
  'UPDATE fuel_series SET prices = \'["dear"]\'',
  "UPDATE fuel_series SET prices = '{}'",
  'UPDATE fuel_series SET first_week = -1e12',
  setting('units', '{'),
  setting('units', '"furlongs"'),
  setting('fuelGrade', 'null'),
  setting('fuelRegion', '"MARS"'),
  setting('defaultKwhPrice', '"0.15"'),
  setting('fastKwhPrice', '{}'),
  setting('sampleSince', '"yesterday"'),
  setting('needsVehicleChoice', '[]'),
])('a value changed by “%s” is refused', async sql => {
  alter(sql);
  await expectRefusal('damaged');
});

test('a file of format 1 is checked before it is migrated', async () => {
  copyFileSync(GOOD_1_0, path);
  alter("UPDATE fuel_prices SET usd_per_gallon = 'dear'");
  await expectRefusal('damaged');
});

test.each([
  [
    'triggers and views',
    `CREATE TRIGGER planted_1 AFTER UPDATE ON settings BEGIN DELETE FROM cost_overrides; END;
    CREATE TRIGGER planted_2 BEFORE UPDATE ON charge_sessions BEGIN SELECT RAISE(ABORT, 'ran'); END;
    CREATE VIEW json_each AS SELECT 'planted' AS value;
    CREATE TABLE planted_3 (anything)`,
  ],
  [
    'derived values',
    `UPDATE charge_sessions SET cost_cents = 1, cost_origin = 'planted', spot = 7, pin_id = 99;
    UPDATE drives SET left_out = 1;
    UPDATE region_blocks SET arrivals = 'planted'`,
  ],
])('a file’s own %s are not taken', async (_name, sql) => {
  await phone.restore(GOOD);
  const figures = await readFigures(phone.workspace());
  alter(sql);
  await phone.restore(path);
  expect(await readFigures(phone.workspace())).toEqual(figures);
  expect(readFileSync(phone.ownPath).includes('planted')).toBe(false);
});

test('a backup restores over a file that cannot be opened, and its journal', async () => {
  await phone.close();
  writeFileSync(phone.ownPath, 'not a database '.repeat(999));
  await expect(phone.launch()).rejects.toMatchObject({ kind: 'unreadable' });
  writeFileSync(`${phone.ownPath}-journal`, 'left over');
  expect((await phone.pick(GOOD)).stored).toBeNull();
  await phone.restore(GOOD);
  expect((await phone.workspace().overview()).vehicles).toHaveLength(1);
  expect(phone.files()).toEqual([OWN_FILE]);
});
