import { asSqlText, connect } from '../database';
import { planFormat, readFormat, tableNames } from '../migrate';
import MIGRATIONS from '../migrations';
import BackupError from './BackupError';
import { findUnsoundTable } from './soundValues';

// A picked file is only ever read, and only its plain tables are. Its rows go
// into tables that the app's own migrations made, so nothing of its schema stays.

// Every format has these.
const TELLTALE_TABLES = ['vehicles', 'drives', 'charge_sessions'];

const readColumns = (reader, table) =>
  reader.all('SELECT name, type, hidden FROM pragma_table_xinfo(?)', [table]);

async function readTables(reader) {
  const tables = new Map();
  for (const name of await tableNames(reader)) {
    tables.set(name, await readColumns(reader, name));
  }
  return tables;
}

// Reading a virtual table runs its code, and a view can take a pragma's name.
const hasImpostor = reader =>
  reader.one(
    `SELECT 1 FROM sqlite_master WHERE name LIKE 'pragma%'
      OR (type LIKE 'table' AND sql NOT LIKE 'CREATE TABLE %')`,
  );

async function inspect(reader, size) {
  if (await hasImpostor(reader)) {
    throw new BackupError('foreign');
  }
  const format = await readFormat(reader);
  const tables = await readTables(reader);
  if (format < 1 || !TELLTALE_TABLES.some(name => tables.has(name))) {
    throw new BackupError('foreign');
  }
  if (format > MIGRATIONS.length) {
    throw new BackupError('newer');
  }
  // A hidden column is worked out by an expression of the file's own.
  if ([...tables.values()].flat().some(column => column.hidden)) {
    throw new BackupError('foreign');
  }
  const { pages, pageSize, verdict } = await reader.one(
    `SELECT page_count AS pages, page_size AS pageSize, integrity_check AS verdict
    FROM pragma_page_count, pragma_page_size, pragma_integrity_check`,
  );
  // Part of a page at the end is what is left of a damaged seal.
  if (pages * pageSize > size || size % pageSize > 0 || verdict !== 'ok') {
    throw new BackupError('damaged');
  }
  return { format, tables };
}

async function withConnection(file, work) {
  const connection = await connect(file, async ({ run }) => {
    await run('PRAGMA trusted_schema = OFF');
    await run('PRAGMA cell_size_check = ON');
  });
  return work(connection).finally(connection.close);
}

const namesOf = columns => columns.map(column => column.name).join();

const planCopy = (ownTables, pickedTables) => () =>
  [...ownTables].flatMap(([table, columns]) => {
    const names = namesOf(columns);
    if (namesOf(pickedTables.get(table) ?? []) !== names) {
      throw new BackupError('damaged');
    }
    return [
      `DELETE FROM main.${table}`,
      `INSERT INTO main.${table} (${names}) SELECT ${names} FROM picked.${table} NOT INDEXED`,
    ].map(sql => [sql, [[]]]);
  });

/** Fills the new file `target` with the data of `picked`, in the format that it has. */
export async function importFile(picked, target) {
  const { format, tables } = await withConnection(picked, async connection => {
    await connection.run('PRAGMA ignore_check_constraints = ON');
    return inspect(connection.reader, picked.size);
  });
  await withConnection(target, async ({ reader, run, write }) => {
    await write(planFormat(format));
    const ownTables = await readTables(reader);
    await run(`ATTACH ${asSqlText(picked.path)} AS picked`);
    await write(planCopy(ownTables, tables));
    await run('DETACH picked');
    const unsound = await findUnsoundTable(reader, ownTables);
    if (unsound) {
      throw new BackupError('damaged', new Error(`See its ${unsound}.`));
    }
  });
}
