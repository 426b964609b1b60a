import pLimit from 'p-limit';
import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const BACKGROUND_LOCATION_API_LEVEL = 29;
const LOCATION_PERMISSION_NAMES = ['location', 'backgroundLocation'];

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

/** iOS grants location with "Precise Location" off, but its fixes are then kilometres wide. */
async function isApproximateOnly(permissionName) {
  return (
    Platform.OS === 'ios' &&
    LOCATION_PERMISSION_NAMES.includes(permissionName) &&
    (await checkLocationAccuracy()) === 'reduced'
  );
}

async function getStatus(permissionName, options) {
  const results = await listResults(permissionName, options);
  const isGranted =
    results.every(result => result === RESULTS.GRANTED) &&
    !(await isApproximateOnly(permissionName));
  return isGranted ? 'granted' : 'denied';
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
