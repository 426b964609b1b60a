import pLimit from 'p-limit';
import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const BACKGROUND_LOCATION_API_LEVEL = 29;

function getSystemPermissions(permissionName) {
  const { ANDROID, IOS } = PERMISSIONS;
  // Android 12 ignores a request for the fine location that omits the coarse one.
  const androidLocation = [
    ANDROID.ACCESS_FINE_LOCATION,
    ANDROID.ACCESS_COARSE_LOCATION,
  ];
  const permissionsByName = Platform.select({
    android: {
      camera: [ANDROID.CAMERA],
      microphone: [ANDROID.RECORD_AUDIO],
      location: androidLocation,
      backgroundLocation:
        Platform.Version >= BACKGROUND_LOCATION_API_LEVEL
          ? [ANDROID.ACCESS_BACKGROUND_LOCATION]
          : androidLocation,
    },
    ios: {
      camera: [IOS.CAMERA],
      microphone: [IOS.MICROPHONE],
      location: [IOS.LOCATION_WHEN_IN_USE],
      backgroundLocation: [IOS.LOCATION_ALWAYS],
    },
  });
  return permissionsByName[permissionName];
}

async function listResults(permissionName, { shouldPrompt }) {
  if (permissionName !== 'notifications') {
    const getResults = shouldPrompt ? requestMultiple : checkMultiple;
    return Object.values(
      await getResults(getSystemPermissions(permissionName)),
    );
  }
  // The only notification is that of Android's foreground service, so iOS has nothing to ask.
  if (Platform.OS === 'ios') {
    return [RESULTS.GRANTED];
  }
  const getResponse = shouldPrompt ? requestNotifications : checkNotifications;
  return [(await getResponse()).status];
}

async function getStatus(permissionName, options) {
  const results = await listResults(permissionName, options);
  return results.every(result => result === RESULTS.GRANTED)
    ? 'granted'
    : 'denied';
}

export function createPermissions() {
  // Android cancels a request made while another prompt is open.
  const runSerially = pLimit(1);
  return {
    check: permissionName => getStatus(permissionName, { shouldPrompt: false }),
    request: permissionName =>
      runSerially(getStatus, permissionName, { shouldPrompt: true }),
    openSettings: () => openSettings('application'),
  };
}
