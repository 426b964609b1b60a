import {
  getControls,
  reportDeviceEvent,
  subscribeToControl,
} from '../previewControls';

const createReporter = type => async detail => reportDeviceEvent(type, detail);
const getPermission = async permissionName =>
  getControls().permissions[permissionName];

/** The device services that only read the panel's controls or report to it. */
export const fakeDevice = {
  appState: {
    isActive: () => !getControls().isBackgrounded,
    subscribe: listener =>
      subscribeToControl('isBackgrounded', isBackgrounded =>
        listener(!isBackgrounded),
      ),
  },
  permissions: {
    check: getPermission,
    request(permissionName) {
      reportDeviceEvent('permissionRequest', permissionName);
      return getPermission(permissionName);
    },
    openSettings: createReporter('systemSettings'),
  },
  foregroundService: {
    isSupported: true,
    start: createReporter('foregroundServiceStart'),
    stop: createReporter('foregroundServiceStop'),
  },
  speech: {
    speak: createReporter('speech'),
    stop: createReporter('speechStop'),
  },
  keepAwake: {
    activate: createReporter('keepAwake'),
    deactivate: createReporter('allowSleep'),
  },
  vibration: { vibrate: createReporter('vibration') },
  sharing: { shareMessage: createReporter('share') },
  linking: {
    openPhoneNumber: createReporter('call'),
    openCoordinates: createReporter('openCoordinates'),
    openEmail: createReporter('email'),
  },
  locale: { getLanguage: () => getControls().language },
  splashScreen: { hide: createReporter('splashScreenHidden') },
};
