import * as sqlite from '@op-engineering/op-sqlite';
import pLimit from 'p-limit';
import { failingAs, wrapConnection } from './connection';
import { migrate } from './migrate';

// How long to wait for another process that is writing to the same file.
const BUSY_TIMEOUT_MS = 30000;

/** A connection on which `prepare` has run. If that fails, it is closed again. */
export async function connect({ name, location }, prepare) {
  const connection = wrapConnection(
    await (sqlite.openAsync ?? sqlite.open)({ name, location }),
  );
  try {
    await connection.run(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
    await connection.run('PRAGMA foreign_keys = OFF');
    await connection.run('PRAGMA secure_delete = ON');
    // Temporary files would hold positions too, outside the folder that is not backed up.
    await connection.run('PRAGMA temp_store = MEMORY');
    await prepare(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export const asSqlText = text => `'${text.replaceAll("'", "''")}'`;

/**
 * Reads and writes take turns, so each sees one state of the data.
 *
 * `write` is handed a plan: a function that reads what it needs and returns
 * commands, `[sql, rows of parameters]`, and further plans, which see what the
 * commands before them wrote. All of it, reads included, is one transaction.
 * `onWrite` then learns the tables that changed, and the `writer`: owner or sync.
 * `beforeCreate` runs when there is no data yet, or it has just been erased.
 */
export async function openDatabase({ onWrite, beforeCreate, ...file }) {
  const connection = await connect(file, opened =>
    migrate(opened, beforeCreate),
  ).catch(failingAs('unreadable'));
  const inTurn = pLimit(1);
  return {
    read: query => inTurn(() => connection.read(query)),
    write: (plan, writer = 'owner') =>
      inTurn(async () => {
        const changedTables = await connection.write(plan);
        if (changedTables.length > 0) {
          onWrite?.(changedTables, writer);
        }
      }),
    /** Writes the data, without free pages, to a new file. */
    copyTo: path =>
      inTurn(() =>
        connection
          .run(`VACUUM INTO ${asSqlText(path)}`)
          .catch(failingAs('read')),
      ),
    compact: () =>
      inTurn(() => connection.run('VACUUM').catch(failingAs('write'))),

    close: () => inTurn(connection.close),
  };
}
