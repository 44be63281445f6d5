import { readFileSync } from 'node:fs';
import { vehicle } from '../support/records';
import { reportFile, runReport } from '../support/reportCommand';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const header = readFileSync(
  'node_modules/@op-engineering/op-sqlite/cpp/sqlite3.h',
  'utf8',
);
const shipped = name => JSON.parse(header.match(`#define ${name} +(.+)`)[1]);

// Where a database file names the SQLite that last wrote to it.
const WRITER_VERSION_AT = 96;

async function ask(sql) {
  const { db } = await world.owner();
  return db.read(reader => reader.one(sql));
}

test('the tests run on the SQLite source that op-sqlite ships', async () => {
  const { id } = await ask('SELECT sqlite_source_id() AS id');
  expect(id).toBe(shipped('SQLITE_SOURCE_ID'));
});

test('as on a phone, there are no math functions and no FTS5', async () => {
  const { names } = await ask(
    `SELECT group_concat(name) AS names FROM pragma_function_list
    WHERE name IN ('abs', 'floor', 'fts5')`,
  );
  expect(names).toBe('abs');
});

test('a report that a test runs writes with that SQLite too', async () => {
  world.providers.vehicles = [vehicle()];
  expect(await runReport(world, [])).toMatchObject({ status: 0, stderr: '' });
  expect(readFileSync(reportFile(world)).readUInt32BE(WRITER_VERSION_AT)).toBe(
    shipped('SQLITE_VERSION_NUMBER'),
  );
});
