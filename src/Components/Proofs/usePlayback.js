import { useCallback, useEffect, useRef, useState } from 'react';
import { AppError } from '../../Domain/errors';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useIsScreenActive } from '../../Hooks/useIsScreenActive';
import { useServices } from '../../Hooks/useRuntime';

/** Plays the file that `fetchUri` gives, while the screen is active. `positionMs` is null when idle. */
export const usePlayback = fetchUri => {
  const { audio } = useServices();
  const isScreenActive = useIsScreenActive();
  const [positionMs, setPositionMs] = useState(null);
  const isPlayingRef = useRef(false);

  const handleEnd = useCallback(() => {
    isPlayingRef.current = false;
    setPositionMs(null);
  }, []);

  const stopPlayback = useCallback(async () => {
    if (isPlayingRef.current) {
      handleEnd();
      await audio.stopPlayback();
    }
  }, [audio, handleEnd]);

  const handleProgress = progress => {
    if (isPlayingRef.current) {
      setPositionMs(progress.positionMs);
    }
  };

  const startPlayback = async () => {
    isPlayingRef.current = true;
    try {
      const uri = await fetchUri();
      // The screen may have been left during the request.
      if (isPlayingRef.current) {
        setPositionMs(0);
        await audio.startPlayback(uri, {
          onProgress: handleProgress,
          onEnd: handleEnd,
        });
      }
    } catch (error) {
      handleEnd();
      throw error instanceof AppError
        ? error
        : new AppError('playbackFailed', 'Playback failed', { cause: error });
    }
  };

  const togglePlayback = useAsyncAction(() =>
    isPlayingRef.current ? stopPlayback() : startPlayback(),
  );

  useEffect(() => {
    if (isScreenActive) {
      return () => {
        stopPlayback();
      };
    }
  }, [isScreenActive, stopPlayback]);

  return { positionMs, togglePlayback };
};
