import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
} from 'react-native-vision-camera';

/** The back camera's preview, feeding one `output` of react-native-vision-camera. */
export const CameraView = ({
  output,
  isActive,
  isTorchOn = false,
  onUnavailable,
}) => {
  const device = useCameraDevice('back');
  const cameraRef = useRef(null);
  const [isRunning, setIsRunning] = useState(false);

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

  // The `torchMode` prop sends its failures to `onError` and is lost when the session restarts.
  // A torch that fails, as on a hot phone, leaves the camera usable.
  useEffect(() => {
    if (isRunning && device?.hasTorch) {
      cameraRef.current.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => {});
    }
  }, [device, isRunning, isTorchOn]);

  if (!device) {
    return null;
  }
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      allowHapticsAndSystemSoundsPlayback
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={() => onUnavailable()}
    />
  );
};
