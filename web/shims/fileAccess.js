import { openAsync } from '@op-engineering/op-sqlite';

// Databases are in the pool of op-sqlite's worker: see sqlite-wasm.js. Other files stay in memory.
const blobs = new Map();
let connection;

// A whole large file at once would hold the page's thread.
const SLICE_BYTES = 4 * 1024 * 1024;

async function select(expression, values) {
  const db = await (connection ??= openAsync({ name: ':memory:' }));
  const sql = `SELECT ${expression} AS result`;
  return (await db.execute(sql, values)).rows[0].result;
}

const inPool = (name, ...values) =>
  select(`${name}(${values.map(() => '?')})`, values);

async function readDatabase(path, soFar = new Blob()) {
  const slice = await select('substr(read_file(?), ?, ?)', [
    path,
    soFar.size + 1,
    SLICE_BYTES,
  ]);
  const blob = new Blob([soFar, slice ?? '']);
  return slice?.length === SLICE_BYTES ? readDatabase(path, blob) : blob;
}

const plain = path => new URL(path, 'file:///').pathname;

async function filesAt(path) {
  const all = [...blobs.keys(), ...JSON.parse(await inPool('list_files'))];
  return all.filter(file => `${file}/`.startsWith(`${plain(path)}/`));
}

export const readBlob = async path =>
  blobs.get(plain(path)) ?? readDatabase(plain(path));

const writeDatabase = async (path, blob) =>
  inPool('write_file', plain(path), new Uint8Array(await blob.arrayBuffer()));

const asBase64 = blob =>
  new Promise((resolve, reject) =>
    Object.assign(new FileReader(), {
      onload: ({ target }) => resolve(target.result.split(',')[1]),
      onerror: ({ target }) => reject(target.error),
    }).readAsDataURL(blob),
  );

/** Makes a picked file readable by `cp`, and gives its URI. */
export function lend(file) {
  blobs.set('/picked', file);
  return '/picked';
}

export const Dirs = { DatabaseDir: '' };

export const FileSystem = {
  exists: async path => (await filesAt(path)).length > 0,
  stat: async path => ({ size: (await readBlob(path)).size }),
  // A folder is only the start of its files' names.
  mkdir: async path => path,

  async cp(source, target) {
    const blob = await readBlob(source);
    await writeDatabase(target, blob);
    // The pool keeps only a picked file's pages, and its seal comes after them.
    if (blobs.has(plain(source))) {
      blobs.set(plain(target), blob);
    }
  },

  /** Always as base64, and only of a database that will not be written again. */
  async readFileChunk(path, offset, length) {
    const blob = await readBlob(path);
    // The pool would copy out the whole file for each chunk.
    blobs.set(plain(path), blob);
    return asBase64(blob.slice(offset, offset + length));
  },

  async hash(path, algorithm) {
    const bytes = await (await readBlob(path)).arrayBuffer();
    const digest = new Uint8Array(await crypto.subtle.digest(algorithm, bytes));
    return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },

  async mv(source, target) {
    await FileSystem.cp(source, target);
    await FileSystem.unlink(source);
  },

  async unlink(path) {
    for (const file of await filesAt(path)) {
      blobs.delete(file);
      await inPool('remove_file', file);
    }
  },

  async writeFile(path, data, encoding) {
    const content =
      encoding === 'base64'
        ? Uint8Array.from(atob(data), letter => letter.charCodeAt(0))
        : data;
    blobs.set(plain(path), new Blob([content]));
  },

  async concatFiles(source, target) {
    const added = await readBlob(source);
    blobs.set(plain(target), new Blob([await readBlob(target), added]));
    return added.size;
  },
};
