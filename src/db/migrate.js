import MIGRATIONS from './migrations';
import StorageError from './StorageError';

export const tableNames = async reader =>
  (
    await reader.all(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    )
  ).map(table => table.name);

const asStep = step => (typeof step === 'string' ? [step, [[]]] : step);

export const readFormat = async reader =>
  (await reader.one('SELECT * FROM pragma_user_version')).user_version;

// The format is read again inside the transaction: another process may have been first.
export const planFormat = format => async reader =>
  [
    ...MIGRATIONS.slice(await readFormat(reader), format).flat(),
    `PRAGMA user_version = ${format}`,
  ].map(asStep);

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
  }
  if (format < MIGRATIONS.length) {
    await connection.write(planFormat(MIGRATIONS.length));
  }
}
