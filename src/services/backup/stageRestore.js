import { LARGEST_BACKUP_MB } from '@/config/backup';
import BackupError from '@/db/backup/BackupError';
import { importFile } from '@/db/backup/importFile';
import { openDatabase } from '@/db/database';
import { putSettings } from '@/db/settings';
import { dropSyncNotes } from '@/db/syncProgress';
import { planUpgrade } from '../app/upgrade';
import { readContents } from './contents';
import { checkSeal } from './seal';
import { checkChoices, trialRun } from './trialRun';

// The keys stay behind, so what is known about them does too.
export const WITHOUT_KEYS = { fuelKeyRefused: false };

// A file that the phone fails to handle may be whole.
function blamePhone(error) {
  throw error instanceof BackupError
    ? error
    : new BackupError('uncopied', error);
}

function refuseIfLarge(size) {
  if (size > LARGEST_BACKUP_MB * 1e6) {
    throw new BackupError('large');
  }
}

async function rebuild(staged, clock) {
  const db = await openDatabase(staged);
  try {
    await db.read(checkChoices);
    // What can be worked out or learnt again is not taken on trust.
    await db.write(() => [
      dropSyncNotes(),
      putSettings({ ...WITHOUT_KEYS, rulesVersion: null }),
      planUpgrade,
    ]);
    await db.compact();
    await trialRun(db, clock);
    return await db.read(readContents);
  } finally {
    await db.close();
  }
}

/**
 * Makes `staged`, a database ready for use, out of the document that the owner
 * picks. Resolves to its contents, or to null if none was picked.
 */
export async function stageRestore(
  { folder, fileSystem, documents, clock },
  staged,
) {
  const copy = folder.transitFile('picked.sqlite');
  const wasPicked = await documents.open(async ({ uri, size }) => {
    refuseIfLarge(size);
    await folder.openTransit().catch(blamePhone);
    await fileSystem.cp(uri, copy.path).catch(blamePhone);
  });
  if (!wasPicked) {
    return null;
  }
  try {
    // Android does not always know a document's size beforehand.
    const { size: fileSize } = await fileSystem.stat(copy.path);
    refuseIfLarge(fileSize);
    const size = await checkSeal(fileSystem, copy.path, fileSize).catch(
      blamePhone,
    );
    await importFile({ ...copy, size }, staged);
    await fileSystem.unlink(copy.path);
    return await rebuild(staged, clock);
  } catch (error) {
    throw BackupError.from(error);
  }
}
