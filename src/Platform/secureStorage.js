import pLimit from 'p-limit';
import pRetry from 'p-retry';
import RNFS from 'react-native-fs';
import * as Keychain from 'react-native-keychain';
import { createDirectoryWithoutBackup } from './fileSystem';

const ENTRY_OPTIONS = {
  // The queue drains while the phone is locked.
  accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
};

// The keystore can fail briefly after a boot, and Firebase Auth reads it only at start-up.
const RETRY_OPTIONS = { retries: 5, minTimeout: 100 };

// One keychain service per key: Firebase Auth writes and removes a probe key at every start.
async function readEntry(key) {
  const credentials = await Keychain.getGenericPassword({ service: key });
  return credentials ? credentials.password : null;
}

async function writeEntry(key, value) {
  await Keychain.setGenericPassword('jalon', value, {
    ...ENTRY_OPTIONS,
    service: key,
  });
}

async function deleteEntry(key) {
  await Keychain.resetGenericPassword({ service: key });
}

async function deleteAllEntries() {
  for (const key of await Keychain.getAllGenericPasswordServices()) {
    await deleteEntry(key);
  }
}

/**
 * The iOS keychain outlives the app. The marker is an empty directory outside `settings` and
 * `files`: if sign-out deleted it, the next start would erase the following user's token.
 */
async function deleteEntriesOfEarlierInstallation() {
  const markerPath = `${RNFS.DocumentDirectoryPath}/installation`;
  if (!(await RNFS.exists(markerPath))) {
    await deleteAllEntries();
    await createDirectoryWithoutBackup(markerPath);
  }
}

export function createSecureStorage() {
  // In order, so that a retried write cannot restore a token after `clear`.
  const runSerially = pLimit(1);

  function runOperation(accessKeychain) {
    const runAttempt = async () => {
      await deleteEntriesOfEarlierInstallation();
      return accessKeychain();
    };
    return runSerially(() => pRetry(runAttempt, RETRY_OPTIONS));
  }

  return {
    getItem: key => runOperation(() => readEntry(key)),
    setItem: (key, value) => runOperation(() => writeEntry(key, value)),
    removeItem: key => runOperation(() => deleteEntry(key)),
    clear: () => runOperation(deleteAllEntries),
  };
}
