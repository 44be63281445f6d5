import StorageError from './StorageError';

// op-sqlite's phone, Node and web builds differ. What suits all three: async
// calls, one statement each, plain `?`, no booleans, reads that start with SELECT.
// All run statements in the order sent, so reads need not wait for each other.
// Nothing here may wait on a timer: Android stops those in the background. None is
// needed, since on a phone SQLite has its own thread and each answer is a new turn.

const WRITTEN_TABLE = /^\s*(?:INSERT.*?INTO|UPDATE|DELETE FROM)\s+(\w+)/;

export const failingAs = kind => cause => {
  throw StorageError.from(cause, kind);
};

/** Reads and transactions on one of op-sqlite's connections. */
export function wrapConnection(connection) {
  const execute = (kind, sql, params = []) =>
    connection.execute(sql, params).catch(failingAs(kind));

  const all = async (sql, params) => (await execute('read', sql, params)).rows;
  const one = async (sql, params) => (await all(sql, params))[0] ?? null;
  const reader = {
    all,
    one,
    /** Differs after any write, by this connection or another. */
    version: async () =>
      (
        await one(
          "SELECT total_changes() || ' ' || data_version AS version FROM pragma_data_version",
        )
      ).version,
    // Many small values reach JavaScript far faster as one JSON text than as rows.
    json: async (sql, params) => JSON.parse((await one(sql, params)).json),
  };

  async function committing(kind, work) {
    try {
      const result = await work();
      await execute(kind, 'COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has rolled back by itself, and refuses a second time.
      await Promise.allSettled([execute(kind, 'ROLLBACK')]);
      throw error;
    }
  }

  async function carryOut(plan, changedTables) {
    const steps = [plan];
    while (steps.length > 0) {
      const step = steps.shift();
      if (typeof step === 'function') {
        steps.unshift(...(await step(reader)));
        continue;
      }
      const [sql, rows] = step;
      const table = WRITTEN_TABLE.exec(sql)?.[1];
      for (const params of rows) {
        await execute('write', sql, params);
      }
      // The web build reports no count of its own.
      if (table && rows.length > 0 && (await hasChangedRows())) {
        changedTables.add(table);
      }
    }
    return [...changedTables];
  }

  let changesSoFar = 0;
  async function hasChangedRows() {
    const before = changesSoFar;
    changesSoFar = (await one('SELECT total_changes() AS count')).count;
    return changesSoFar > before;
  }

  return {
    reader,
    run: statement => connection.execute(statement),
    read: query =>
      committing('read', async () => {
        const begun = execute('read', 'BEGIN');
        return (await Promise.all([begun, query(reader)]))[1];
      }),
    /** Resolves to the tables in which a row changed. */
    write: plan =>
      committing('write', async () => {
        await execute('write', 'BEGIN IMMEDIATE');
        await hasChangedRows();
        return carryOut(plan, new Set());
      }),
    close: () =>
      connection.closeAsync ? connection.closeAsync() : connection.close(),
  };
}
