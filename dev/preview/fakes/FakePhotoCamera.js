import { useImperativeHandle, useRef } from 'react';
import {
  getResizedDimensions,
  PHOTO_JPEG_QUALITY,
} from '../../../src/Domain/photoSize';
import { CameraFeed } from './CameraFeed';

async function captureFrame(feedCanvas, { isFlashOn }) {
  const { width, height } = getResizedDimensions(feedCanvas);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.filter = isFlashOn ? 'brightness(1.25)' : 'none';
  context.drawImage(feedCanvas, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PHOTO_JPEG_QUALITY,
  });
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
