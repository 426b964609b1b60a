const PROGRESS_INTERVAL_MS = 1000;

/** The `audio` service on a manual clock. A recording's file holds its duration as text. */
export function createFakeAudio({ clock, files }) {
  const playedUris = [];
  let durationMs = 0;
  let timerId = null;
  let isPlaying = false;

  async function startRecording({ onProgress }) {
    function reportProgress() {
      durationMs += PROGRESS_INTERVAL_MS;
      timerId = clock.setTimeout(reportProgress, PROGRESS_INTERVAL_MS);
      onProgress({ durationMs, level: 0.5 });
    }
    durationMs = 0;
    timerId = clock.setTimeout(reportProgress, PROGRESS_INTERVAL_MS);
  }

  /** Stops the progress events without any notice, as a call does on iOS. */
  function suspendRecording() {
    clock.clearTimeout(timerId);
  }

  async function stopRecording() {
    suspendRecording();
    return { uri: files.createCapture(Buffer.from(`${durationMs} ms`)) };
  }

  return {
    startRecording,
    stopRecording,
    async startPlayback(uri) {
      playedUris.push(uri);
      isPlaying = true;
    },
    async stopPlayback() {
      isPlaying = false;
    },
    suspendRecording,
    playedUris,
    isPlaying: () => isPlaying,
  };
}
