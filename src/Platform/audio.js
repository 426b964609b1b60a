import clamp from 'lodash/clamp';
import pLimit from 'p-limit';
import { createSound } from 'react-native-nitro-sound';
import { ATTACHMENT_FORMATS } from '../Domain/attachmentFormats';
import { createCapturePath, deleteIfPresent, runDiskWrite } from './fileSystem';

const PROGRESS_INTERVAL_S = 0.1;
const SILENCE_DB = -60;
// Mono AAC at 64 kbit/s: about 1 MB for 120 s.
const RECORDER_OPTIONS = { AudioQuality: 'low' };
const IS_METERING_ENABLED = true;

const getLevel = (meteringDb = SILENCE_DB) =>
  clamp(1 - meteringDb / SILENCE_DB, 0, 1);

export function createAudio() {
  const sound = createSound();
  // Native calls run on a thread pool, where a stop can overtake its start.
  const runSerially = pLimit(1);
  let recordingPath = null;
  let onPlaybackEnd = null;

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_S);

  async function stopPlayback() {
    onPlaybackEnd = null;
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
  }

  function reportPlaybackEnd() {
    const onEnd = onPlaybackEnd;
    onPlaybackEnd = null;
    onEnd?.();
  }

  async function interruptPlayback() {
    reportPlaybackEnd();
    await stopPlayback();
  }

  async function startPlayback(uri, { onProgress, onEnd }) {
    await interruptPlayback();
    onPlaybackEnd = onEnd;
    sound.addPlayBackListener(({ currentPosition }) =>
      onProgress({ positionMs: currentPosition }),
    );
    sound.addPlaybackEndListener(reportPlaybackEnd);
    try {
      await sound.startPlayer(uri);
    } catch (error) {
      await stopPlayback();
      throw error;
    }
  }

  async function startRecording({ onProgress }) {
    await interruptPlayback();
    sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
      onProgress({
        durationMs: currentPosition,
        level: getLevel(currentMetering),
      }),
    );
    const path = await createCapturePath(ATTACHMENT_FORMATS.voice.extension);
    await sound.startRecorder(path, RECORDER_OPTIONS, IS_METERING_ENABLED);
    recordingPath = path;
  }

  async function stopRecording() {
    // The library answers a redundant stop with the previous recording.
    if (!recordingPath) {
      throw new Error('stopRecording was called with no recording in progress');
    }
    const path = recordingPath;
    recordingPath = null;
    sound.removeRecordBackListener();
    try {
      await sound.stopRecorder();
    } catch (error) {
      // An MP4 file that was not finalized cannot be played.
      await deleteIfPresent(path);
      throw error;
    }
    return { uri: `file://${path}` };
  }

  return {
    startRecording: listeners =>
      runSerially(runDiskWrite, () => startRecording(listeners)),
    stopRecording: () => runSerially(runDiskWrite, stopRecording),
    startPlayback: (uri, listeners) =>
      runSerially(startPlayback, uri, listeners),
    stopPlayback: () => runSerially(stopPlayback),
  };
}
