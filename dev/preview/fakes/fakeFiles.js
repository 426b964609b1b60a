import { createStore, del, entries, get, set } from 'idb-keyval';
import { AppError } from '../../../src/Domain/errors';
import { downloadBlob, uploadBlob } from '../../fakes/blobTransfer';
import { PHONE_NAME } from '../previewControls';

const fileStore = createStore(`${PHONE_NAME}-files`, 'entries');

async function computeSha256(blob) {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    await blob.arrayBuffer(),
  );
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

async function readUri(uri) {
  return (await fetch(uri)).blob();
}

/** The `files` service on IndexedDB. Object URLs stand in for `file://` URIs. */
export async function createFakeFiles() {
  const storedFiles = await entries(fileStore);
  const urisByPath = new Map(
    storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]),
  );

  async function saveBlob(path, blob) {
    try {
      await set(path, blob, fileStore);
    } catch (error) {
      throw new AppError(
        'storageFull',
        `IndexedDB write failed: path=${path}`,
        { cause: error },
      );
    }
    urisByPath.set(path, URL.createObjectURL(blob));
    return { bytes: blob.size, sha256: await computeSha256(blob) };
  }

  async function deleteMatchingFiles(isMatch) {
    for (const path of [...urisByPath.keys()].filter(isMatch)) {
      urisByPath.delete(path);
      await del(path, fileStore);
    }
  }

  return {
    getUri: path => urisByPath.get(path),
    hasFile: async path => urisByPath.has(path),
    listFiles: async directory =>
      [...urisByPath.keys()].filter(path => path.startsWith(`${directory}/`)),
    importFile: async (uri, path) => saveBlob(path, await readUri(uri)),
    writeBase64: async (path, base64) =>
      saveBlob(path, await readUri(`data:;base64,${base64}`)),
    downloadFile: async ({ path, ...request }) =>
      saveBlob(path, await downloadBlob(request)),
    uploadFile: async ({ path, ...request }) =>
      uploadBlob(await get(path, fileStore), request),
    deleteFile: target =>
      deleteMatchingFiles(path => `${path}/`.startsWith(`${target}/`)),
    deleteTemporaryFile: async uri => URL.revokeObjectURL(uri),
    deleteAllFiles: () => deleteMatchingFiles(() => true),
  };
}
