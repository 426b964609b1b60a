import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

// No option of the library expresses "30 s or 100 m", so every fix is delivered.
const WATCH_OPTIONS = { enableHighAccuracy: true, distanceFilter: 0 };
const RESTART_DELAY_MS = 10_000;
const MAX_FIX_AGE_MS = 10_000;
const MIN_HEADING_SPEED_MPS = 0.5;

/** iOS starts a watch with its last known position, and gives an invalid one a negative accuracy. */
function isUsablePosition({ coords, timestamp }, nowMs) {
  const isCached = Platform.OS === 'ios' && nowMs - timestamp > MAX_FIX_AGE_MS;
  return !isCached && coords.accuracy >= 0;
}

function createFix({ coords }, nowMs) {
  // An unknown heading is -1 on iOS, and 0 on Android, where only the speed tells it from north.
  const hasHeading =
    coords.heading >= 0 && coords.speed >= MIN_HEADING_SPEED_MPS;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    headingDeg: hasHeading ? coords.heading : null,
    // Android's timestamp is satellite time, which cannot be compared with the phone's clock.
    at: nowMs,
  };
}

/** All watchers share one native watch, because the library's watch identifiers can collide. */
export function createLocation({ clock }) {
  const watchers = new Set();
  let watchId = null;
  let restartTimerId = null;

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
    locationProvider: 'android',
  });

  function handlePosition(position) {
    if (isUsablePosition(position, clock.now())) {
      const fix = createFix(position, clock.now());
      [...watchers].forEach(({ onFix }) => onFix(fix));
    }
  }

  function handleError({ code }) {
    // An Android watch that started with location switched off never recovers. iOS resumes alone.
    if (Platform.OS === 'android') {
      clock.clearTimeout(restartTimerId);
      restartTimerId = clock.setTimeout(restartWatch, RESTART_DELAY_MS);
    }
    const error = new Error(`Location watch failed: code=${code}`);
    [...watchers].forEach(({ onError }) => onError?.(error));
  }

  function startWatch() {
    watchId = Geolocation.watchPosition(
      handlePosition,
      handleError,
      WATCH_OPTIONS,
    );
  }

  function stopWatch() {
    clock.clearTimeout(restartTimerId);
    Geolocation.clearWatch(watchId);
  }

  function restartWatch() {
    stopWatch();
    startWatch();
  }

  function watchPosition({ onFix, onError }) {
    const watcher = { onFix, onError };
    watchers.add(watcher);
    if (watchers.size === 1) {
      startWatch();
    }
    return () => {
      if (watchers.delete(watcher) && watchers.size === 0) {
        stopWatch();
      }
    };
  }

  return { watchPosition };
}
