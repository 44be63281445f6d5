import { FileSystem, lend, readBlob } from './fileAccess';

// In a browser, saving is a download and picking is a file input.

const DOWNLOAD_STARTS_WITHIN_MS = 60000;

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

const element = (tag, fields) =>
  Object.assign(document.createElement(tag), fields);

export async function saveDocuments({ sourceUris: [source], fileName }) {
  const href = URL.createObjectURL(await readBlob(source));
  element('a', { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
  return [{ uri: href, name: fileName, error: null }];
}

export const pick = () =>
  new Promise((resolve, reject) =>
    element('input', {
      type: 'file',
      onchange: ({ target: { files } }) =>
        resolve([{ uri: lend(files[0]), size: files[0].size }]),
      oncancel: () => reject({ code: errorCodes.OPERATION_CANCELED }),
    }).click(),
  );

export const releaseSecureAccess = ([uri]) => FileSystem.unlink(uri);
