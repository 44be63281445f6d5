import { copyFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** What the owner does in the system's sheets. With null, they cancel. */
export const sheets = { saveIn: null, pick: null, lastSaved: null };

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

function chosen(choice) {
  if (choice === null) {
    throw Object.assign(new Error('The user cancelled.'), {
      code: errorCodes.OPERATION_CANCELED,
    });
  }
  return choice;
}

export async function saveDocuments({ sourceUris: [source], fileName }) {
  const path = join(chosen(sheets.saveIn), fileName);
  await copyFile(fileURLToPath(source), path);
  sheets.lastSaved = path;
  return [{ uri: pathToFileURL(path).href, name: fileName, error: null }];
}

export async function pick() {
  const { size } = await stat(chosen(sheets.pick));
  return [{ uri: pathToFileURL(sheets.pick).href, size }];
}

export const releaseSecureAccess = async () => null;
