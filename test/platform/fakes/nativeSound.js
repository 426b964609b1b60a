import { hybridObjects } from './nitroRuntime';

function createNativeSound() {
  const listeners = new Map();
  return {
    emitEvent: (type, event) => listeners.get(type)?.(event),
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(async path => `file://${path}`),
    stopRecorder: jest.fn(async () => 'file:///recording.m4a'),
    startPlayer: jest.fn(async uri => uri),
    stopPlayer: jest.fn(async () => 'Player stopped'),
    addRecordBackListener: listener => listeners.set('record', listener),
    removeRecordBackListener: () => listeners.delete('record'),
    addPlayBackListener: listener => listeners.set('playback', listener),
    removePlayBackListener: () => listeners.delete('playback'),
    addPlaybackEndListener: listener => listeners.set('playbackEnd', listener),
    removePlaybackEndListener: () => listeners.delete('playbackEnd'),
  };
}

/** The `Sound` hybrid object of react-native-nitro-sound. */
export const nativeSound = createNativeSound();
hybridObjects.Sound = nativeSound;

beforeEach(() => {
  Object.assign(nativeSound, createNativeSound());
});
