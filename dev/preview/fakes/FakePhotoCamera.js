import { useImperativeHandle, useRef } from 'react';
import {
  getResizedDimensions,
  PHOTO_JPEG_QUALITY,
} from '../../../src/Domain/photoSize';
import { CameraFeed } from './CameraFeed';

// `toBlob` waits for idle time, which takes seconds on a busy machine.
function encodeJpeg(canvas) {
  const type = 'image/jpeg';
  const base64 = canvas.toDataURL(type, PHOTO_JPEG_QUALITY).split(',')[1];
  const bytes = Uint8Array.from(atob(base64), character =>
    character.charCodeAt(0),
  );
  return new Blob([bytes], { type });
}

async function captureFrame(feedCanvas, { isFlashOn }) {
  const { width, height } = getResizedDimensions(feedCanvas);
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  context.filter = isFlashOn ? 'brightness(1.25)' : 'none';
  context.drawImage(feedCanvas, 0, 0, width, height);
  const blob = encodeJpeg(canvas);
  return { uri: URL.createObjectURL(blob), width, height };
}

export const FakePhotoCamera = ({ ref, isActive, onUnavailable }) => {
  const canvasRef = useRef(null);
  useImperativeHandle(ref, () => ({
    capturePhoto: options => captureFrame(canvasRef.current, options),
  }));
  return (
    <CameraFeed
      canvasRef={canvasRef}
      isActive={isActive}
      onError={onUnavailable}
    />
  );
};
