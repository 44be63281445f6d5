import {
  copyFileSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { openDatabase } from '@/db/database';
import MIGRATIONS from '@/db/migrations';
import { dailyHistory, vehicle, VIN } from '../support/records';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const FIXTURES = join(__dirname, '../fixtures');
const file = () => ({ name: 'data.sqlite', location: world.folder });
const path = () => join(world.folder, 'data.sqlite');

function withSqlite(work) {
  const raw = new Sqlite(path());
  const result = work(raw);
  raw.close();
  return result;
}

test('each format has a fixture', () => {
  expect(
    readdirSync(FIXTURES).filter(name => name.endsWith('.sqlite')),
  ).toEqual(MIGRATIONS.map((_, index) => `format-${index + 1}.sqlite`));
});

test('a database of the first format opens whole', async () => {
  copyFileSync(join(FIXTURES, 'format-1.sqlite'), path());
  const owner = await world.owner({ file: file() });
  const report = await owner.report();
  expect(report).toMatchObject({
    complete: true,
    drives: 2,
    miles: 450,
    skipped: 1,
    region: 'STX',
    grade: 'premium',
  });
  expect(report.cars.map(car => [car.label, car.gasCents])).toEqual([
    ['Old van', 10500],
    ['Midsize sedan', 4922],
    ['Midsize hybrid', 3281],
    ['SUV', 5250],
  ]);
  expect(
    (await owner.sessions()).map(session => [
      session.costOrigin,
      session.costCents,
      session.needsReview,
    ]),
  ).toEqual([
    ['source', 1960, false],
    ['override', 900, false],
    ['rate', 250, true],
    ['estimated', 800, false],
  ]);
  expect((await owner.overview()).settings).toMatchObject({
    units: 'km',
    defaultKwhPrice: 0.2,
  });
  expect((await owner.routes.day(VIN)).drives[0].line).toHaveLength(3);
  expect(await owner.reports.vehicleFigures(VIN)).toMatchObject({
    odometerMi: 20410.52,
    health: { percent: 95 },
  });
  expect(
    await owner.db.read(reader =>
      reader.all('SELECT product_id FROM tip_purchases'),
    ),
  ).toEqual([{ product_id: 'tip.small' }]);
});

test.each([
  [
    'is newer than the app',
    'newer',
    () => withSqlite(raw => raw.pragma('user_version = 99')),
  ],
  [
    'is not a database',
    'unreadable',
    () => writeFileSync(path(), 'not a database '.repeat(100)),
  ],
  [
    "is another program's",
    'unreadable',
    () => withSqlite(raw => raw.exec('CREATE TABLE notes (text)')),
  ],
])(
  'a file that %s is refused and left as it is',
  async (_name, kind, prepare) => {
    prepare();
    const before = readFileSync(path());
    const beforeCreate = jest.fn();
    await expect(
      openDatabase({ ...file(), beforeCreate }),
    ).rejects.toMatchObject({ kind });
    expect(readFileSync(path()).equals(before)).toBe(true);
    expect(beforeCreate).not.toHaveBeenCalled();
  },
);

test('a migration that fails changes nothing', async () => {
  copyFileSync(join(FIXTURES, 'format-1.sqlite'), path());
  MIGRATIONS.push(['DELETE FROM drives', 'CREATE TABLE drives (again)']);
  await expect(
    openDatabase(file()).finally(() => MIGRATIONS.pop()),
  ).rejects.toMatchObject({ kind: 'unreadable' });
  expect(
    withSqlite(raw => [
      raw.pragma('user_version', { simple: true }),
      raw.prepare('SELECT count(*) FROM drives').pluck().get(),
    ]),
  ).toEqual([1, 2]);
});

test('a full disk rolls the window back and says so', async () => {
  world.providers.vehicles = [vehicle(dailyHistory(90))];
  const owner = await world.owner({ file: file() });
  const allowPages = pages =>
    owner.db.write(() => [[`PRAGMA max_page_count = ${pages}`, [[]]]]);
  await allowPages(1);
  expect(await owner.sync.run()).toMatchObject({
    outcome: 'failed',
    problem: { message: expect.stringContaining('Storage is full') },
  });
  expect(await owner.report()).toMatchObject({
    complete: false,
    drives: 0,
    sessions: 0,
  });
  await allowPages(100000);
  await owner.sync.run();
  expect(await owner.report()).toMatchObject({
    complete: true,
    drives: 360,
    sessions: 90,
  });
});

test("a provider's and an owner's text is stored as text", async () => {
  const text = '\'); DROP TABLE drives; -- "?';
  const owner = await world.synced({
    last_state: { display_name: text },
    drives: [{ ...dailyHistory(1).drives[0], id: text }],
  });
  await owner.comparison.saveCar({
    slot: 1,
    category: 'suv',
    label: text,
    mpg: 30,
  });
  expect(await owner.report()).toMatchObject({
    drives: 1,
    cars: expect.arrayContaining([expect.objectContaining({ label: text })]),
  });
  expect((await owner.overview()).vehicles[0].displayName).toBe(text);
});
