import isEqual from 'lodash/isEqual';
import pLimit from 'p-limit';
import uuid from 'react-native-uuid';
import { runWithTimeout } from '../API/requestTimeout';
import { selectAccount } from '../Redux/sessionSlice';
import { selectIsOnline } from '../Redux/syncSlice';

const PHOTO_DIRECTORY = 'badge';
const PHOTO_SETTING_KEY = 'badgePhoto';
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Returns null unless the user is a driver whose photo has an HTTPS address. */
function selectPhotoUrl(state) {
  const { role, badgePhotoUrl } = selectAccount(state).user;
  return role === 'driver' && /^https:\/\//i.test(badgePhotoUrl)
    ? badgePhotoUrl
    : null;
}

/** Keeps the badge photo on the phone, so that the badge shows offline. */
export function createBadgeController(scope) {
  const { clock, files, settings } = scope.services;
  const runSerially = pLimit(1);

  async function deletePhoto() {
    await settings.removeItem(PHOTO_SETTING_KEY);
    await files.deleteFile(PHOTO_DIRECTORY);
  }

  async function downloadPhoto(url) {
    // Images are cached by URI, so a new photo needs a new path.
    const path = `${PHOTO_DIRECTORY}/${uuid.v4()}.jpg`;
    await runWithTimeout(
      ({ signal }) => files.downloadFile({ url, path, signal }),
      { clock, timeoutMs: DOWNLOAD_TIMEOUT_MS, parentSignal: scope.signal },
    );
    await settings.setItem(PHOTO_SETTING_KEY, JSON.stringify({ url, path }));
    return path;
  }

  async function updateStoredPhoto() {
    const url = selectPhotoUrl(scope.getState());
    const storedPhoto = JSON.parse(await settings.getItem(PHOTO_SETTING_KEY));
    if (storedPhoto?.url === url && (await files.hasFile(storedPhoto.path))) {
      return storedPhoto.path;
    }
    if (storedPhoto) {
      await deletePhoto();
    }
    return url && downloadPhoto(url);
  }

  /** Returns the photo's local URI, or null when there is none. Each address is downloaded once. */
  async function loadPhotoUri() {
    const path = await runSerially(updateStoredPhoto);
    return path && files.getUri(path);
  }

  function start() {
    let previousTrigger;
    function loadPhotoOnChange() {
      const state = scope.getState();
      const trigger = [selectPhotoUrl(state), selectIsOnline(state)];
      if (!isEqual(trigger, previousTrigger)) {
        previousTrigger = trigger;
        scope.runInBackground(loadPhotoUri);
      }
    }
    scope.subscribeToStore(loadPhotoOnChange);
    loadPhotoOnChange();
  }

  return { start, loadPhotoUri };
}
