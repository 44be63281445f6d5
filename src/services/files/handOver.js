import StorageError from '@/db/StorageError';
import { ExpectedError } from '@/utils/failures';

const BYTE_ORDER_MARK = { base64: '77u/', size: 3 };

function explain(error) {
  const cause =
    error instanceof StorageError && error.kind !== 'full'
      ? error.message
      : 'Check that there is free space, on the phone and where it goes, and try again.';
  throw new ExpectedError(`The file was not saved. ${cause}`, { cause: error });
}

/** Has `write` fill a file, and offers that in the system's sheet. Resolves to whether it was saved. */
export async function handOver(
  { folder, documents },
  { fileName, mimeType, write },
) {
  const file = folder.transitFile(fileName);
  try {
    await folder.openTransit();
    await write(file);
    return await documents.save({ path: file.path, fileName, mimeType });
  } catch (error) {
    return explain(error);
  } finally {
    await folder.clearTransit();
  }
}

/** Writes text that starts with a byte-order mark. iOS may drop one from a string, so it goes as bytes. */
export async function writeMarkedText(fileSystem, path, text) {
  const rest = `${path}.rest`;
  await fileSystem.writeFile(path, BYTE_ORDER_MARK.base64, 'base64');
  await fileSystem.writeFile(rest, text.slice(1));
  const copied = await fileSystem.concatFiles(rest, path);
  // On iOS, joining files does not report a full disk.
  if ((await fileSystem.stat(path)).size !== BYTE_ORDER_MARK.size + copied) {
    throw new Error('The file was cut short.');
  }
}
