import RNFS from 'react-native-fs';
import {
  createCapturePath,
  createDirectoryWithoutBackup,
  deleteIfPresent,
  getCaptureDirectory,
  runDiskWrite,
} from './fileSystem';
import { downloadBase64, uploadFromUri } from './fileTransfer';

// Only relative paths are stored: iOS moves the documents directory when the app is updated.
const getRootDirectory = () => `${RNFS.DocumentDirectoryPath}/jalon`;
const getAbsolutePath = path => `${getRootDirectory()}/${path}`;
const getUri = path => `file://${encodeURI(getAbsolutePath(path))}`;

/** Writes to a temporary file and then moves it, so `path` never holds a partial file. */
function writeAtomically(path, writeContent) {
  const absolutePath = getAbsolutePath(path);
  return runDiskWrite(async () => {
    const temporaryPath = await createCapturePath('partial');
    try {
      await writeContent(temporaryPath);
      const { size } = await RNFS.stat(temporaryPath);
      const sha256 = await RNFS.hash(temporaryPath, 'sha256');

      await createDirectoryWithoutBackup(getRootDirectory());
      await RNFS.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
      // iOS refuses to move onto an existing file.
      await deleteIfPresent(absolutePath);
      await RNFS.moveFile(temporaryPath, absolutePath);
      return { bytes: size, sha256 };
    } catch (error) {
      await deleteIfPresent(temporaryPath);
      throw error;
    }
  });
}

function importFile(uri, path) {
  return writeAtomically(path, temporaryPath =>
    RNFS.copyFile(uri, temporaryPath),
  );
}

function writeBase64(path, base64) {
  return writeAtomically(path, temporaryPath =>
    RNFS.writeFile(temporaryPath, base64, 'base64'),
  );
}

async function downloadFile({ path, ...request }) {
  return writeBase64(path, await downloadBase64(request));
}

async function listFiles(directory) {
  const absolutePath = getAbsolutePath(directory);
  if (!(await RNFS.exists(absolutePath))) {
    return [];
  }
  return (await RNFS.readDir(absolutePath))
    .filter(entry => entry.isFile())
    .map(entry => `${directory}/${entry.name}`);
}

/** The system protects some entries of these directories, which must not block a sign-out. */
async function emptySystemDirectory(absolutePath) {
  const entries = await RNFS.readDir(absolutePath);
  await Promise.allSettled(entries.map(entry => RNFS.unlink(entry.path)));
}

async function deleteAllFiles() {
  await deleteIfPresent(getRootDirectory());
  await deleteIfPresent(getCaptureDirectory());
  // These hold the image, HTTP, map and WebView caches.
  await emptySystemDirectory(RNFS.CachesDirectoryPath);
  await emptySystemDirectory(RNFS.TemporaryDirectoryPath);
}

export const files = {
  getUri,
  hasFile: path => RNFS.exists(getAbsolutePath(path)),
  listFiles,
  importFile,
  writeBase64,
  downloadFile,
  uploadFile: ({ path, ...request }) => uploadFromUri(getUri(path), request),
  deleteFile: path => deleteIfPresent(getAbsolutePath(path)),
  deleteTemporaryFile: deleteIfPresent,
  deleteAllFiles,
};
