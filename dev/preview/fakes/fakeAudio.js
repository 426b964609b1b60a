const PROGRESS_INTERVAL_MS = 100;

/** Returns a function that gives the peak level of `stream`, from 0 to 1. */
function createLevelReader(audioContext, stream) {
  const analyser = new AnalyserNode(audioContext, { fftSize: 4096 });
  const samples = new Float32Array(analyser.fftSize);
  audioContext.createMediaStreamSource(stream).connect(analyser);
  return () => {
    analyser.getFloatTimeDomainData(samples);
    return Math.min(1, Math.sqrt(Math.max(...samples.map(Math.abs))));
  };
}

/** Starts the microphone, and returns a function that stops it and resolves with the audio blob. */
async function openRecorder({ clock, onProgress }) {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const readLevel = createLevelReader(audioContext, stream);
  const mimeType = MediaRecorder.isTypeSupported('audio/mp4')
    ? 'audio/mp4'
    : undefined;
  const recorder = new MediaRecorder(stream, { mimeType });
  const recordedBlob = new Promise(resolve => {
    recorder.ondataavailable = event => resolve(event.data);
  });

  recorder.start();
  const startMs = clock.now();
  const intervalId = setInterval(
    () => onProgress({ durationMs: clock.now() - startMs, level: readLevel() }),
    PROGRESS_INTERVAL_MS,
  );

  return function closeRecorder() {
    clearInterval(intervalId);
    recorder.stop();
    stream.getTracks().forEach(track => track.stop());
    audioContext.close();
    return recordedBlob;
  };
}

/** The `audio` service on MediaRecorder. Durations follow `clock`, which the preview can move. */
export function createFakeAudio(clock) {
  let closeRecorder = null;
  let playback = null;

  async function stopPlayback() {
    if (playback) {
      playback.player.ontimeupdate = null;
      playback.player.pause();
      playback = null;
    }
  }

  function endPlayback() {
    playback?.onEnd();
    stopPlayback();
  }

  return {
    async startRecording({ onProgress }) {
      closeRecorder = await openRecorder({ clock, onProgress });
    },
    async stopRecording() {
      return { uri: URL.createObjectURL(await closeRecorder()) };
    },
    async startPlayback(uri, { onProgress, onEnd }) {
      endPlayback();
      const player = new Audio(uri);
      player.ontimeupdate = () =>
        onProgress({ positionMs: player.currentTime * 1000 });
      player.onended = endPlayback;
      playback = { player, onEnd };
      await player.play();
    },
    stopPlayback,
  };
}
