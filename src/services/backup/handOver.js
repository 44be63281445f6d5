import StorageError from '@/db/StorageError';
import { ExpectedError } from '@/utils/wording/failures';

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

/** Writes a byte-order mark and then text. iOS may drop a mark from a string, so it goes as bytes. */
export async function writeMarkedText(fileSystem, path, pieces) {
  const piecePath = `${path}.piece`;
  let { size } = BYTE_ORDER_MARK;
  await fileSystem.writeFile(path, BYTE_ORDER_MARK.base64, 'base64');
  // On a full disk, iOS's appendFile crashes, and its concatFiles says nothing.
  for (const piece of pieces) {
    await fileSystem.writeFile(piecePath, piece);
    size += await fileSystem.concatFiles(piecePath, path);
  }
  if ((await fileSystem.stat(path)).size !== size) {
    throw new Error('The file was cut short.');
  }
}
