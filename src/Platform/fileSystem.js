import once from 'lodash/once';
import RNFS from 'react-native-fs';
import uuid from 'react-native-uuid';
import { AppError, getErrorCode } from '../Domain/errors';

const MIN_FREE_BYTES = 20_000_000;

export const getCaptureDirectory = () =>
  `${RNFS.TemporaryDirectoryPath.replace(/\/$/, '')}/captures`;

/** Creates the directory and its parents. Android excludes the whole app from backups. */
export function createDirectoryWithoutBackup(absolutePath) {
  return RNFS.mkdir(absolutePath, { NSURLIsExcludedFromBackupKey: true });
}

/** Deletes the captures of an earlier process. `unlink` rejects when there are none. */
export const deleteOrphanedCaptures = once(() =>
  RNFS.unlink(getCaptureDirectory()).catch(() => {}),
);

/** Returns an unused path in the directory of temporary captures. */
export async function createCapturePath(extension) {
  await deleteOrphanedCaptures();
  await RNFS.mkdir(getCaptureDirectory());
  return `${getCaptureDirectory()}/${uuid.v4()}.${extension}`;
}

/** Deletes a file or a directory, given as an absolute path or a file URI, if it exists. */
export async function deleteIfPresent(absolutePath) {
  try {
    await RNFS.unlink(absolutePath);
  } catch (error) {
    if (await RNFS.exists(absolutePath)) {
      throw error;
    }
  }
}

// iOS translates its error messages, and its `writeFile` reports every failure as ENOENT.
async function isStorageFull(error) {
  return (
    getErrorCode(error) === 'storageFull' ||
    (await RNFS.getFSInfo()).freeSpace < MIN_FREE_BYTES
  );
}

/** Runs `writeToDisk`, and rejects with `storageFull` when it fails for lack of space. */
export async function runDiskWrite(writeToDisk) {
  try {
    return await writeToDisk();
  } catch (error) {
    if (await isStorageFull(error)) {
      throw new AppError('storageFull', 'File write failed: no free space', {
        cause: error,
      });
    }
    throw error;
  }
}
