import * as sqlite from '@op-engineering/op-sqlite';
import pLimit from 'p-limit';
import { dropEverything, migrate } from './migrate';
import StorageError from './StorageError';

// op-sqlite's phone, Node and web builds differ. What suits all three: async
// calls, one statement each, plain `?`, no booleans, reads that start with SELECT.

const failingAs = kind => cause => {
  throw StorageError.from(cause, kind);
};

function wrap(connection) {
  const all = async (query, params = []) =>
    (await connection.execute(query, params).catch(failingAs('read'))).rows;
  const one = async (query, params) => (await all(query, params))[0] ?? null;
  return {
    reader: {
      all,
      one,
      // Many small values reach JavaScript far faster as one JSON text than as rows.
      json: async (query, params) =>
        JSON.parse((await one(query, params)).json),
    },
    run: statement => connection.execute(statement),
    commit: commands =>
      connection.executeBatch(commands).catch(failingAs('write')),
    close: () =>
      connection.closeAsync ? connection.closeAsync() : connection.close(),
  };
}

async function connect({ name, location, beforeCreate }) {
  const connection = wrap(
    await (sqlite.openAsync ?? sqlite.open)({ name, location }),
  );
  try {
    await connection.run('PRAGMA foreign_keys = OFF');
    await connection.run('PRAGMA secure_delete = ON');
    // Temporary files would hold positions too, outside the folder that is not backed up.
    await connection.run('PRAGMA temp_store = MEMORY');
    await migrate(connection, beforeCreate);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/**
 * Reads and writes take turns, so each sees one state of the data.
 *
 * `write` is handed a function that reads what it needs and returns commands,
 * `[sql, rows of parameters]`. They are committed together or not at all.
 * `beforeCreate` runs when there is no data yet, or it has just been erased.
 */
export async function openDatabase({ onWrite, ...file }) {
  const connection = await connect(file).catch(failingAs('unreadable'));
  const inTurn = pLimit(1);
  return {
    read: query => inTurn(() => query(connection.reader)),
    write: plan =>
      inTurn(async () => {
        const commands = (await plan(connection.reader)).filter(
          ([, rows]) => rows.length > 0,
        );
        if (commands.length > 0) {
          await connection.commit(commands);
          onWrite?.();
        }
      }),
    close: () => inTurn(connection.close),
    /** Closes the database too. Opening it again finishes the erasing. */
    erase: () =>
      inTurn(() => dropEverything(connection).finally(connection.close)),
  };
}
