import { useImperativeHandle } from 'react';
import {
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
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

  const capturePhoto = async ({ isFlashOn }) => {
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
      output={output}
      isActive={isActive}
      onUnavailable={onUnavailable}
    />
  );
};
