import MIGRATIONS from './migrations';
import StorageError from './StorageError';

const tableNames = async reader =>
  (
    await reader.all(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    )
  ).map(table => table.name);

const asStep = step => (typeof step === 'string' ? [step, [[]]] : step);

const toFormat = (format, steps) =>
  [...steps, `PRAGMA user_version = ${format}`].map(asStep);

const readFormat = async reader =>
  (await reader.one('SELECT * FROM pragma_user_version')).user_version;

// The format is read again inside the transaction: another process may have been first.
const planMigrations = async reader =>
  toFormat(
    MIGRATIONS.length,
    MIGRATIONS.slice(await readFormat(reader)).flat(),
  );

export async function migrate(connection, beforeCreate) {
  const format = await readFormat(connection.reader);
  if (format > MIGRATIONS.length) {
    throw new StorageError('newer');
  }
  if (format === 0) {
    if ((await tableNames(connection.reader)).length > 0) {
      throw new StorageError(
        'unreadable',
        new Error("It is another program's database."),
      );
    }
    await beforeCreate?.();
    await connection.run('VACUUM');
  }
  if (format < MIGRATIONS.length) {
    await connection.write(planMigrations);
  }
}

/** One commit takes the file back to format 0, which is what a fresh install has. */
export const dropEverything = connection =>
  connection.write(async reader =>
    toFormat(
      0,
      (await tableNames(reader)).map(name => `DROP TABLE "${name}"`),
    ),
  );
