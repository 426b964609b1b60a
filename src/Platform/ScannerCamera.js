import { CameraView } from './CameraView';
import { useCodeOutput } from './useCodeOutput';

export const ScannerCamera = ({ onCodesScanned, ...cameraProps }) => {
  const output = useCodeOutput(values => {
    // A code with binary content has no string value.
    const codes = values.filter(Boolean);
    // Frames that were being decoded still arrive after the camera is deactivated.
    if (cameraProps.isActive && codes.length > 0) {
      onCodesScanned(codes);
    }
  });

  return <CameraView output={output} {...cameraProps} />;
};
