import { Platform } from 'react-native';
import { createAppState } from './appState';
import { createAudio } from './audio';
import { createDatabase } from './database';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { deleteOrphanedCaptures } from './fileSystem';
import { createForegroundService } from './foregroundService';
import { keepAwake } from './keepAwake';
import { linking } from './linking';
import { locale } from './locale';
import { createLocation } from './location';
import { NativeMap } from './NativeMap';
import { createNetwork } from './network';
import { createPermissions } from './permissions';
import { PhotoCamera } from './PhotoCamera';
import { ScannerCamera } from './ScannerCamera';
import { createSecureStorage } from './secureStorage';
import { settings } from './settings';
import { sharing } from './sharing';
import { SignaturePad } from './SignaturePad';
import { createSpeech } from './speech';
import { splashScreen } from './splashScreen';
import { systemClock } from './systemClock';
import { vibration } from './vibration';

/** Returns the storage, device and view services of docs/services.md, for the phone. */
export function createDeviceServices({ googleMapsApiKey }) {
  deleteOrphanedCaptures();

  const clock = systemClock;
  const appState = createAppState();
  const permissions = createPermissions();
  // On Android, react-native-maps crashes without a key, even when it shows only our tiles.
  const hasNativeMap = Platform.OS === 'ios' || Boolean(googleMapsApiKey);

  return {
    database: createDatabase(),
    settings,
    secureStorage: createSecureStorage(),
    files,
    clock,
    network: createNetwork(),
    appState,
    permissions,
    location: createLocation({ clock }),
    foregroundService: createForegroundService({
      appState,
      clock,
      permissions,
    }),
    audio: createAudio(),
    speech: createSpeech(),
    vibration,
    keepAwake,
    sharing,
    linking,
    locale,
    splashScreen,
    views: {
      PhotoCamera,
      ScannerCamera,
      SignaturePad,
      DatePicker,
      NativeMap: hasNativeMap ? NativeMap : null,
    },
  };
}
