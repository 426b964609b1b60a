import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { drawParcelScene } from '../../fakes/parcelScene';
import { getControls, subscribeToControls } from '../previewControls';

const FRAME_INTERVAL_MS = 66;
const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

function playWebcam(canvas, onError) {
  const video = document.createElement('video');
  const streamRequest = navigator.mediaDevices
    .getUserMedia({ video: true })
    .then(stream => {
      video.srcObject = stream;
      return video.play();
    });
  const playback = streamRequest.catch(onError);

  const intervalId = setInterval(() => {
    if (video.videoWidth > 0) {
      Object.assign(canvas, {
        width: video.videoWidth,
        height: video.videoHeight,
      });
      canvas.getContext('2d').drawImage(video, 0, 0);
    }
  }, FRAME_INTERVAL_MS);

  return () => {
    clearInterval(intervalId);
    playback.then(() =>
      video.srcObject?.getTracks().forEach(track => track.stop()),
    );
  };
}

/** A canvas that shows the webcam when the `usesWebcam` control is on, otherwise a drawn scene. */
export const CameraFeed = ({
  canvasRef,
  isActive,
  drawScene = drawParcelScene,
  onError,
}) => {
  const usesWebcam = useSyncExternalStore(
    subscribeToControls,
    () => getControls().usesWebcam,
  );

  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const canvas = canvasRef.current;
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (usesWebcam) {
      return isActive ? playWebcam(canvas, () => reportError()) : undefined;
    }
    Object.assign(canvas, { width: 900, height: 1200 });
    drawScene(context);
  }, [canvasRef, isActive, usesWebcam, drawScene]);

  return <canvas ref={canvasRef} style={CANVAS_STYLE} />;
};
