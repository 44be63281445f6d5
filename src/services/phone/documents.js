import {
  errorCodes,
  pick,
  releaseSecureAccess,
  saveDocuments,
} from '@react-native-documents/picker';

function nothingIfCancelled(error) {
  if (error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
  return [];
}

/** The system's own sheets. Both resolve to whether the owner went through with it. */
export const systemDocuments = {
  async save({ path, fileName, mimeType }) {
    const [saved] = await saveDocuments({
      sourceUris: [`file://${encodeURI(path)}`],
      fileName,
      mimeType,
      copy: true,
    }).catch(nothingIfCancelled);
    if (saved?.error) {
      throw new Error(saved.error);
    }
    return Boolean(saved);
  },

  /** `read` is handed `{ uri, size }`, which can be read until it ends. */
  async open(read) {
    // In the default mode, iOS would leave a copy in the app's folders.
    const [picked] = await pick({ mode: 'open' }).catch(nothingIfCancelled);
    if (picked) {
      await read(picked).finally(() => releaseSecureAccess([picked.uri]));
    }
    return Boolean(picked);
  },
};
