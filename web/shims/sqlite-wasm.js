import initSqlite from '../../node_modules/@sqlite.org/sqlite-wasm/index.mjs';

// This runs in op-sqlite's worker, which alone can reach the preview's files and
// answers only SQL. So a connection to `:memory:` gets SQL functions for them.

// Both databases, two in transit, and a journal for each.
const FILE_SLOTS = 10;
const SECTOR = 512;
const HEADER = 'SQLite format 3';

function fileFunctions(pool) {
  // The pool takes only whole sectors of a database. Anything else becomes an empty file.
  function writeFile(path, bytes) {
    pool.unlink(path);
    const start = new TextDecoder().decode(bytes?.subarray(0, HEADER.length));
    if (start === HEADER && bytes.length >= SECTOR) {
      pool.importDb(
        path,
        bytes.subarray(0, bytes.length - (bytes.length % SECTOR)),
      );
    } else {
      new pool.OpfsSAHPoolDb(path).close();
    }
    return null;
  }
  return {
    list_files: () => JSON.stringify(pool.getFileNames()),
    read_file: path => pool.exportFile(path),
    write_file: writeFile,
    remove_file: path => pool.unlink(path),
  };
}

export default async function initWithFiles(options) {
  const sqlite3 = await initSqlite(options);
  return {
    capi: sqlite3.capi,
    async installOpfsSAHPoolVfs(poolOptions) {
      const pool = await sqlite3.installOpfsSAHPoolVfs(poolOptions);
      await pool.reserveMinimumCapacity(FILE_SLOTS);
      function OpfsSAHPoolDb(name) {
        const db = new pool.OpfsSAHPoolDb(name);
        if (name === ':memory:') {
          for (const [sqlName, call] of Object.entries(fileFunctions(pool))) {
            db.createFunction(
              sqlName,
              (_context, ...values) => call(...values),
              { arity: -1 },
            );
          }
        }
        return db;
      }
      return { OpfsSAHPoolDb };
    },
  };
}
