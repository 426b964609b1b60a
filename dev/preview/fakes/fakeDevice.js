import { createFakeOutputServices } from '../../fakes/fakeOutputServices';
import {
  getControls,
  reportDeviceEvent,
  subscribeToControl,
} from '../previewControls';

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
    openSettings: async () => reportDeviceEvent('systemSettings'),
  },
  ...createFakeOutputServices(reportDeviceEvent),
  locale: { getLanguage: () => getControls().language },
};
