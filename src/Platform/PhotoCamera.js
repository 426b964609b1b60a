import { useImperativeHandle, useRef } from 'react';
import {
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { AppError } from '../Domain/errors';
import { CameraView } from './CameraView';
import { saveResizedPhoto } from './photoResizing';

// 5 megapixels exceed the stored size, and decode in under half the memory of the default 12.
const OUTPUT_OPTIONS = {
  containerFormat: 'jpeg',
  targetResolution: CommonResolutions.QHD_4_3,
};

export const PhotoCamera = ({ ref, isActive, onUnavailable }) => {
  const device = useCameraDevice('back');
  const output = usePhotoOutput(OUTPUT_OPTIONS);
  const sessionRef = useRef(null);

  const capturePhoto = async ({ isFlashOn }) => {
    // AVFoundation terminates the app on a capture from a session that is not running.
    if (!sessionRef.current?.isRunning) {
      throw new AppError('cameraNotReady', 'Camera session is not running');
    }
    const flashMode = isFlashOn && device?.hasFlash ? 'on' : 'off';
    const photo = await output.capturePhoto({ flashMode }, {});
    try {
      return await saveResizedPhoto(photo);
    } finally {
      photo.dispose();
    }
  };

  useImperativeHandle(ref, () => ({ capturePhoto }));

  return (
    <CameraView
      ref={sessionRef}
      output={output}
      isActive={isActive}
      onUnavailable={onUnavailable}
    />
  );
};
