import pLimit from 'p-limit';
import { readEditCounts } from '@/db/backup/contents';
import { openDatabase } from '@/db/database';
import { putSettings } from '@/db/settings';
import { dayOf } from '@/engine/calendar';
import { exportName, readCsvPieces } from '../export';
import { handOver, writeMarkedText } from './handOver';
import { readContents } from './contents';
import { addSeal } from './seal';
import { stageRestore, WITHOUT_KEYS } from './stageRestore';

async function writeBackup({ db, sampleSince }, file, lastBackupAt) {
  await db.copyTo(file.path);
  const copy = await openDatabase(file);
  await copy
    .write(() => [putSettings({ ...WITHOUT_KEYS, lastBackupAt, sampleSince })])
    .finally(copy.close);
}

/**
 * Files that leave or reach the phone, one at a time. `shown()` gives the parts
 * of the workspace on show, and `own()` the owner's database, or null if it
 * could not be opened. `replaceWith(file, contents)` commits a restore.
 */
export function createTransferService({ shown, own, replaceWith, ...parts }) {
  const { folder, fileSystem, clock } = parts;
  const staged = folder.transitFile('staged.sqlite');
  const inTurn = pLimit(1);

  async function saveBackup() {
    const source = shown();
    const now = clock.now();
    const wasSaved = await handOver(parts, {
      fileName: `ev-cost-tracker-${dayOf(now)}.sqlite`,
      mimeType: 'application/octet-stream',
      async write(file) {
        await writeBackup(source, file, now);
        await addSeal(fileSystem, file.path);
      },
    });
    if (wasSaved) {
      await source.db.write(() => [putSettings({ lastBackupAt: now })]);
    }
    return wasSaved;
  }

  const saveExport = (kind, vin, choice, filter) =>
    handOver(parts, {
      fileName: exportName({ kind, vin, choice, filter }, clock.now()),
      mimeType: 'text/csv',
      async write({ path }) {
        const pieces = await readCsvPieces(
          shown(),
          kind,
          [vin],
          choice,
          filter,
        );
        await writeMarkedText(fileSystem, path, pieces);
      },
    });

  async function pickBackup() {
    try {
      const contents = await stageRestore(parts, staged);
      // Stored data that cannot be read is a reason to restore, not an obstacle.
      const [stored] = await Promise.allSettled([own()?.read(readContents)]);
      return contents && { contents, stored: stored.value ?? null };
    } catch (error) {
      await folder.clearTransit();
      throw error;
    }
  }

  return {
    saveBackup: () => inTurn(saveBackup),
    saveExport: (...request) => inTurn(saveExport, ...request),
    /** Gives the `contents` of the picked backup and of what is `stored`, or null. It changes nothing. */
    pickBackup: () => inTurn(pickBackup),
    discardPicked: () => inTurn(folder.clearTransit),
    /** The next launch opens the restored data. */
    restore: contents => inTurn(replaceWith, staged, contents),
    hasEdits: async () =>
      Object.values(await shown().db.read(readEditCounts)).some(Boolean),
    dismissSuggestion: () =>
      shown().db.write(() => [putSettings({ backupSuggested: true })]),
  };
}
