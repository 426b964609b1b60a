import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { downloadBlob, uploadBlob } from '../../dev/fakes/blobTransfer';

/** The `files` service in memory. `contentsByPath` also holds the temporary captures. */
export function createFakeFiles() {
  const contentsByPath = new Map();

  function saveContent(path, content) {
    contentsByPath.set(path, content);
    return {
      bytes: content.length,
      sha256: createHash('sha256').update(content).digest('hex'),
    };
  }

  async function deleteFile(target) {
    [...contentsByPath.keys()]
      .filter(path => `${path}/`.startsWith(`${target}/`))
      .forEach(path => contentsByPath.delete(path));
  }

  async function downloadFile({ path, ...request }) {
    const blob = await downloadBlob(request);
    return saveContent(path, Buffer.from(await blob.arrayBuffer()));
  }

  /** Returns the URI of a new temporary file, as a camera or a recorder does. */
  function createCapture(content = randomBytes(1000)) {
    const uri = `file:///cache/${randomUUID()}`;
    contentsByPath.set(uri, content);
    return uri;
  }

  return {
    getUri: path => `file:///documents/${path}`,
    hasFile: async path => contentsByPath.has(path),
    listFiles: async directory =>
      [...contentsByPath.keys()].filter(path =>
        path.startsWith(`${directory}/`),
      ),
    importFile: async (uri, path) => saveContent(path, contentsByPath.get(uri)),
    writeBase64: async (path, base64) =>
      saveContent(path, Buffer.from(base64, 'base64')),
    downloadFile,
    uploadFile: ({ path, ...request }) =>
      uploadBlob(contentsByPath.get(path), request),
    deleteFile,
    deleteTemporaryFile: deleteFile,
    deleteAllFiles: async () => contentsByPath.clear(),
    contentsByPath,
    createCapture,
  };
}
