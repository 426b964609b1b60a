import { AppError, getErrorCode } from '../Domain/errors';
import { MAX_VOICE_NOTE_DURATION_S } from '../Domain/limits';

const MAX_DURATION_MS = MAX_VOICE_NOTE_DURATION_S * 1000;

/** A call can suspend the recorder without any event: its duration just stops rising. */
const STALL_TIMEOUT_MS = 3000;

/**
 * Records until `stopSignal` aborts, the limit is reached or the recording is interrupted. Resolves
 * with `{ uri, durationS, endReason }`, where `endReason` is 'stop', 'limit' or 'interruption'.
 */
export async function recordVoice(
  { appState, audio, clock, keepAwake },
  { stopSignal, onProgress },
) {
  let recordedMs = 0;
  let stallTimerId = null;
  let endRecording;
  const recordingEnd = new Promise(resolve => {
    endRecording = resolve;
  });

  function restartStallTimer() {
    clock.clearTimeout(stallTimerId);
    stallTimerId = clock.setTimeout(
      () => endRecording('interruption'),
      STALL_TIMEOUT_MS,
    );
  }

  function handleProgress({ durationMs, level }) {
    if (durationMs <= recordedMs) {
      return;
    }
    recordedMs = Math.min(durationMs, MAX_DURATION_MS);
    restartStallTimer();
    onProgress({ durationMs: recordedMs, level });
    if (recordedMs === MAX_DURATION_MS) {
      endRecording('limit');
    }
  }

  stopSignal.addEventListener('abort', () => endRecording('stop'));
  const unsubscribe = appState.subscribe(isActive => {
    if (!isActive) {
      endRecording('interruption');
    }
  });
  // The automatic screen lock would interrupt a long note.
  keepAwake.activate();

  try {
    await audio.startRecording({ onProgress: handleProgress });
    restartStallTimer();
    const endReason = await recordingEnd;
    const { uri } = await audio.stopRecording();
    const durationS = Math.max(1, Math.round(recordedMs / 1000));
    return { uri, durationS, endReason };
  } catch (error) {
    throw new AppError(
      getErrorCode(error) === 'storageFull' ? 'storageFull' : 'recordingFailed',
      `Recording failed: recordedMs=${recordedMs}`,
      { cause: error },
    );
  } finally {
    clock.clearTimeout(stallTimerId);
    unsubscribe();
    keepAwake.deactivate();
  }
}
