const WIPE_MARKER_KEY = 'isWipePending';

export function markWipePending({ settings }) {
  return settings.setItem(WIPE_MARKER_KEY, 'true');
}

export async function isWipePending({ settings }) {
  return (await settings.getItem(WIPE_MARKER_KEY)) !== null;
}

/** Deletes everything that the app stores. The marker goes last, so an interrupted wipe resumes. */
export async function wipeLocalData({
  authAPI,
  database,
  files,
  secureStorage,
  settings,
}) {
  await database.deleteDatabase();
  await files.deleteAllFiles();
  await authAPI.signOut();
  await secureStorage.clear();
  await settings.clear();
}
