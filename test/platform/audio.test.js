import { NativeModules } from 'react-native';
import { nativeSound } from './fakes/nativeSound';
import { createAudio } from '../../src/Platform/audio';

const createListeners = () => ({ onProgress: jest.fn(), onEnd: jest.fn() });

let audio;
let listeners;

beforeEach(() => {
  audio = createAudio();
  listeners = createListeners();
});

describe('recording', () => {
  test('records low-quality audio, with metering, to a temporary capture', async () => {
    await audio.startRecording(listeners);

    expect(nativeSound.startRecorder).toHaveBeenCalledWith(
      expect.stringMatching(/^\/tmp\/captures\/[\w-]+\.m4a$/),
      { AudioQuality: 'low' },
      true,
    );
  });

  test("gives the recording's URI even when stopped before the start resolves", async () => {
    audio.startRecording(listeners);

    const { uri } = await audio.stopRecording();

    expect(uri).toBe(`file://${nativeSound.startRecorder.mock.lastCall[0]}`);
  });

  test.each([
    [-160, 0],
    [-30, 0.5],
    [3, 1],
  ])('reports %i dB as level %d', async (currentMetering, level) => {
    await audio.startRecording(listeners);

    nativeSound.emitEvent('record', {
      currentPosition: 40_000,
      currentMetering,
    });

    expect(listeners.onProgress).toHaveBeenCalledWith({
      durationMs: 40_000,
      level,
    });
  });

  test('does not return the previous recording for a second stop', async () => {
    await audio.startRecording(listeners);
    await audio.stopRecording();

    await expect(audio.stopRecording()).rejects.toThrow('no recording');
  });

  test('reports storageFull when the file cannot be finalized', async () => {
    await audio.startRecording(listeners);
    NativeModules.RNFSManager.volume.freeSpace = 0;
    nativeSound.stopRecorder.mockRejectedValue(new Error('stop failed.'));

    await expect(audio.stopRecording()).rejects.toMatchObject({
      code: 'storageFull',
    });
  });
});

describe('playback', () => {
  beforeEach(() => audio.startPlayback('file:///first.m4a', listeners));

  test('reports the position', () => {
    nativeSound.emitEvent('playback', {
      currentPosition: 1500,
      duration: 4000,
    });

    expect(listeners.onProgress).toHaveBeenCalledWith({ positionMs: 1500 });
  });

  test('reports the end of the file', () => {
    nativeSound.emitEvent('playbackEnd', {
      currentPosition: 4000,
      duration: 4000,
    });

    expect(listeners.onEnd).toHaveBeenCalledTimes(1);
  });

  test('ends when another playback starts', async () => {
    await audio.startPlayback('file:///second.m4a', createListeners());

    expect(listeners.onEnd).toHaveBeenCalledTimes(1);
    expect(nativeSound.startPlayer).toHaveBeenLastCalledWith(
      'file:///second.m4a',
    );
  });

  test('ends when a recording starts', async () => {
    await audio.startRecording(createListeners());

    expect(listeners.onEnd).toHaveBeenCalledTimes(1);
  });

  test('reports nothing after stopPlayback', async () => {
    await audio.stopPlayback();

    nativeSound.emitEvent('playback', {
      currentPosition: 1500,
      duration: 4000,
    });

    expect(listeners.onProgress).not.toHaveBeenCalled();
    expect(listeners.onEnd).not.toHaveBeenCalled();
  });
});
