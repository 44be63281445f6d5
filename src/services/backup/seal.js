/* global atob */
import BackupError from '@/db/backup/BackupError';

// A seal is a line of text after a backup's last page, where SQLite never looks:
// a label, the header's change counter, the pages' checksum, and the counter again.
// Saved backups depend on its form and on PIECE_BYTES, so neither may change.
const LABEL = 'EV Cost Tracker';
const SEAL = new RegExp(`^${LABEL} (\\S{8}) ([0-9a-f]{64}) \\1$`);
const SEAL_BYTES = 98;
const PIECE_BYTES = 384 * 1024;

// SQLite's header holds its change counter twice, and every write raises both.
const COUNTER_OFFSETS = [24, 92];
const HEADER_BYTES = 100;

const scratchOf = path => `${path}.piece`;

const readCounters = (fileSystem, path) =>
  Promise.all(
    COUNTER_OFFSETS.map(at => fileSystem.readFileChunk(path, at, 4, 'base64')),
  );

// The phone hashes only whole files, and iOS loads all of one into memory.
// So each piece is hashed in a file of its own, after the hash of those before it.
async function checksumOf(fileSystem, path, size) {
  let checksum = '';
  for (let at = 0; at < size; at += PIECE_BYTES) {
    const length = Math.min(PIECE_BYTES, size - at);
    const piece = await fileSystem.readFileChunk(path, at, length, 'base64');
    await fileSystem.writeFile(scratchOf(path), checksum + piece);
    checksum = await fileSystem.hash(scratchOf(path), 'SHA-256');
    await fileSystem.unlink(scratchOf(path));
  }
  return checksum;
}

/** Adds the seal to a closed database in the transit folder. */
export async function addSeal(fileSystem, path) {
  const { size } = await fileSystem.stat(path);
  const [counter] = await readCounters(fileSystem, path);
  const checksum = await checksumOf(fileSystem, path, size);
  const seal = [LABEL, counter, checksum, counter].join(' ');
  // On a full disk, iOS's appendFile crashes, and its concatFiles says nothing.
  await fileSystem.writeFile(scratchOf(path), seal);
  await fileSystem.concatFiles(scratchOf(path), path);
  if ((await fileSystem.stat(path)).size !== size + SEAL_BYTES) {
    throw new Error('The seal was cut short.');
  }
}

/**
 * Refuses a file that does not match its seal, and gives its size without one.
 * A seal too damaged to recognise leaves a size that no database has.
 */
export async function checkSeal(fileSystem, path, fileSize) {
  const size = fileSize - SEAL_BYTES;
  if (size < HEADER_BYTES) {
    return fileSize;
  }
  // As text, iOS would refuse bytes that are not UTF-8.
  const end = await fileSystem.readFileChunk(path, size, SEAL_BYTES, 'base64');
  const [seal, sealedAt, checksum] = SEAL.exec(atob(end)) ?? [];
  if (!seal) {
    return fileSize;
  }
  // The report command writes into a backup, which leaves the seal out of date.
  const [counter, copy] = await readCounters(fileSystem, path);
  const isOutdated = counter === copy && counter !== sealedAt;
  if (!isOutdated && checksum !== (await checksumOf(fileSystem, path, size))) {
    throw new BackupError('damaged');
  }
  return size;
}
