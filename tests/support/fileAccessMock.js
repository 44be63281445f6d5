import { createHash } from 'node:crypto';
import * as fs from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

// react-native-file-access on real files, as strict as the stricter of the two phones.

const pathOf = source =>
  source.startsWith('file://') ? fileURLToPath(source) : source;

export const Dirs = {};

export const FileSystem = {
  exists: path =>
    fs.access(path).then(
      () => true,
      () => false,
    ),
  stat: fs.stat,
  async mkdir(path) {
    if ((await fs.mkdir(path, { recursive: true })) === undefined) {
      throw new Error(`'${path}' already exists.`);
    }
  },
  unlink: path => fs.rm(path, { recursive: true }),
  mv: fs.rename,
  cp: (source, target) =>
    fs.copyFile(pathOf(source), target, fs.constants.COPYFILE_EXCL),
  writeFile: (path, data, encoding = 'utf8') =>
    fs.writeFile(path, data.replace(/^\uFEFF/, ''), encoding),
  // Android pads a read past the end with zeros.
  async readFileChunk(path, offset, length, encoding) {
    const bytes = Buffer.alloc(length);
    const file = await fs.open(path);
    await file.read(bytes, 0, length, offset).finally(() => file.close());
    return bytes.toString(encoding);
  },
  hash: async (path, algorithm) =>
    createHash(algorithm)
      .update(await fs.readFile(path))
      .digest('hex'),
  async concatFiles(source, target) {
    const bytes = await fs.readFile(source);
    await fs.appendFile(target, bytes);
    return bytes.length;
  },
};
