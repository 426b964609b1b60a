import { recordVoice } from '../../src/Controllers/voiceRecording';
import { createFakeAudio } from '../fakes/fakeAudio';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createManualClock } from '../fakes/manualClock';

async function createRecorderFixture() {
  const services = {
    ...(await createFakeDevice()),
    clock: createManualClock(),
  };
  services.audio = createFakeAudio(services);
  const stopController = new AbortController();
  return {
    ...services,
    startRecording: () =>
      recordVoice(services, {
        stopSignal: stopController.signal,
        onProgress: () => {},
      }),
    stopRecording: () => stopController.abort(),
  };
}

test('stops the recorder at 120 s', async () => {
  const { startRecording, clock, files } = await createRecorderFixture();
  const recording = startRecording();

  await clock.advanceTime(130_000);

  const { uri, ...result } = await recording;
  expect(result).toEqual({ durationS: 120, endReason: 'limit' });
  expect(String(files.contentsByPath.get(uri))).toBe('120000 ms');
});

test('keeps 40 s when a call suspends the recorder without an event', async () => {
  const { startRecording, audio, clock } = await createRecorderFixture();
  const recording = startRecording();
  await clock.advanceTime(40_000);

  audio.suspendRecording();
  await clock.advanceTime(60_000);

  expect(await recording).toMatchObject({
    durationS: 40,
    endReason: 'interruption',
  });
});

test('honours a stop that comes before the microphone has started', async () => {
  const { startRecording, stopRecording } = await createRecorderFixture();
  const recording = startRecording();

  stopRecording();

  expect(await recording).toMatchObject({ endReason: 'stop' });
});

test('keeps the screen awake only while recording', async () => {
  const { startRecording, stopRecording, deviceEvents } =
    await createRecorderFixture();
  const recording = startRecording();

  stopRecording();
  await recording;

  expect(deviceEvents.map(({ type }) => type)).toEqual([
    'keepAwake',
    'allowSleep',
  ]);
});

test('reports a microphone that does not start', async () => {
  const { startRecording, audio } = await createRecorderFixture();
  audio.startRecording = () => Promise.reject(new Error('Microphone is busy'));

  await expect(startRecording()).rejects.toMatchObject({
    code: 'recordingFailed',
  });
});
