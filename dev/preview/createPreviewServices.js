import { browserLocalPersistence } from 'firebase/auth';
import { createRemoteServices } from '../../src/API/createRemoteServices';
import { systemClock } from '../../src/Platform/systemClock';
import { connectEmulators } from '../connectEmulators';
import { createFakeAudio } from './fakes/fakeAudio';
import { FakeDatePicker } from './fakes/FakeDatePicker';
import { fakeDevice } from './fakes/fakeDevice';
import { createFakeFiles } from './fakes/fakeFiles';
import { createFakeLocation } from './fakes/fakeLocation';
import { fakeNetwork, installNetworkFaults } from './fakes/fakeNetwork';
import { FakePhotoCamera } from './fakes/FakePhotoCamera';
import { FakeScannerCamera } from './fakes/FakeScannerCamera';
import { FakeSignaturePad } from './fakes/FakeSignaturePad';
import {
  createFakeDatabase,
  fakeSecureStorage,
  fakeSettings,
} from './fakes/fakeStorage';
import { getControls, PHONE_NAME } from './previewControls';

export async function createPreviewServices() {
  installNetworkFaults();
  const environment = JSON.parse(process.env.PREVIEW_ENVIRONMENT);
  const firebase = connectEmulators({
    environment,
    persistence: browserLocalPersistence,
    appName: PHONE_NAME,
  });
  const clock = {
    ...systemClock,
    now: () => Date.now() + getControls().clockOffsetMs,
  };
  const files = await createFakeFiles();

  return {
    ...createRemoteServices({
      firebase,
      functionsUrl: environment.functionsUrl,
      files,
      clock,
    }),
    ...fakeDevice,
    clock,
    files,
    database: await createFakeDatabase(),
    secureStorage: fakeSecureStorage,
    settings: fakeSettings,
    network: fakeNetwork,
    location: createFakeLocation(clock),
    audio: createFakeAudio(clock),
    views: {
      PhotoCamera: FakePhotoCamera,
      ScannerCamera: FakeScannerCamera,
      SignaturePad: FakeSignaturePad,
      DatePicker: FakeDatePicker,
      NativeMap: null,
    },
  };
}
