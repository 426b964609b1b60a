import { useCallback, useEffect, useRef, useState } from 'react';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useControllers, useServices } from '../../Hooks/useRuntime';

const NO_PROGRESS = { durationMs: 0, levels: [] };

function getPhase({ isRecording, recording, savedNote }) {
  if (savedNote) {
    return 'saved';
  }
  if (recording) {
    return 'review';
  }
  return isRecording ? 'recording' : 'ready';
}

/**
 * One voice note, from 'ready' through 'recording' and 'review' to 'saved'. It is saved without a
 * review at the limit and on an interruption; `autoSaveReason` then says which.
 */
export const useVoiceNote = missionId => {
  const { attachments } = useControllers();
  const { vibration } = useServices();
  const [progress, setProgress] = useState(NO_PROGRESS);
  const [recording, setRecording] = useState(null);
  const [savedNote, setSavedNote] = useState(null);
  const [autoSaveReason, setAutoSaveReason] = useState(null);
  const stopControllerRef = useRef(null);

  const saveAction = useAsyncAction(async ({ uri, durationS }, onSaved) => {
    setSavedNote(await attachments.addVoiceNote({ missionId, uri, durationS }));
    setRecording(null);
    onSaved();
  });

  const recordAction = useAsyncAction(async () => {
    stopControllerRef.current = new AbortController();
    setProgress(NO_PROGRESS);
    const { endReason, ...newRecording } = await attachments.recordVoice({
      stopSignal: stopControllerRef.current.signal,
      onProgress: ({ durationMs, level }) =>
        setProgress(({ levels }) => ({
          durationMs,
          levels: [...levels, level],
        })),
    });
    setRecording(newRecording);
    if (endReason !== 'stop') {
      vibration.vibrate('repeat');
      await saveAction.run(newRecording, () => setAutoSaveReason(endReason));
    }
  });

  const stopRecording = useCallback(
    () => stopControllerRef.current?.abort(),
    [],
  );

  const resetNote = () => {
    if (recording) {
      attachments.discardCapture(recording.uri);
    }
    setRecording(null);
    setSavedNote(null);
    setAutoSaveReason(null);
    setProgress(NO_PROGRESS);
  };

  useEffect(() => stopRecording, [stopRecording]);

  const isRecording = recordAction.isRunning;
  return {
    phase: getPhase({ isRecording, recording, savedNote }),
    durationS:
      (savedNote ?? recording)?.durationS ?? progress.durationMs / 1000,
    levels: progress.levels,
    autoSaveReason,
    isSaving: saveAction.isRunning,
    fetchUri: () => recording?.uri ?? attachments.fetchMediaUri(savedNote),
    startRecording: recordAction.run,
    stopRecording,
    saveNote: onSaved => saveAction.run(recording, onSaved),
    resetNote,
  };
};
