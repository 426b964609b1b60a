import { useEffect, useEffectEvent } from 'react';
import {
  getDefaultCameraDevice,
  useCameraDevice,
} from 'react-native-vision-camera';
import { CameraSession } from './CameraSession';

/** The back camera's preview, feeding one `output` of react-native-vision-camera. */
export const CameraView = ({ isActive, onUnavailable, ...sessionProps }) => {
  const device = useCameraDevice('back');

  const reportMissingDevice = useEffectEvent(() => onUnavailable());

  // `device` is undefined both while the list loads and when the phone has no back camera.
  useEffect(() => {
    getDefaultCameraDevice('back')
      .catch(() => null)
      .then(defaultDevice => {
        if (!defaultDevice) {
          reportMissingDevice();
        }
      });
  }, []);

  // An inactive session is unmounted, not paused. On Android, mounting or unmounting a session
  // unbinds all the others, so a paused one would resume without frames.
  if (!device || !isActive) {
    return null;
  }
  return (
    <CameraSession
      {...sessionProps}
      device={device}
      onError={() => onUnavailable()}
    />
  );
};
