import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';

/** Runs `device` while mounted, and shows its preview. `ref` gives `{ isRunning }`. */
export const CameraSession = ({ ref, device, output, isTorchOn, onError }) => {
  const cameraRef = useRef(null);
  const [isRunning, setIsRunning] = useState(false);

  useImperativeHandle(ref, () => ({ isRunning }), [isRunning]);

  // The `torchMode` prop sends its failures to `onError` and is lost when the session restarts.
  // A torch that fails, as on a hot phone, leaves the camera usable.
  useEffect(() => {
    if (isRunning && device.hasTorch) {
      cameraRef.current.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => {});
    }
  }, [device, isRunning, isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      allowHapticsAndSystemSoundsPlayback
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
};
