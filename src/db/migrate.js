import MIGRATIONS from './migrations';
import StorageError from './StorageError';

const tableNames = async reader =>
  (
    await reader.all(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    )
  ).map(table => table.name);

const commitFormat = (connection, statements, format) =>
  connection.commit(
    [...statements, `PRAGMA user_version = ${format}`].map(sql => [sql]),
  );

export async function migrate(connection, beforeCreate) {
  const { user_version: format } = await connection.reader.one(
    'SELECT * FROM pragma_user_version',
  );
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
  for (let next = format + 1; next <= MIGRATIONS.length; next++) {
    await commitFormat(connection, MIGRATIONS[next - 1], next);
  }
}

/** One commit takes the file back to format 0, which is what a fresh install has. */
export async function dropEverything(connection) {
  const names = await tableNames(connection.reader);
  await commitFormat(
    connection,
    names.map(name => `DROP TABLE "${name}"`),
    0,
  );
}
