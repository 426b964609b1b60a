import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

/** Fire `draw` with a stroke on the `signature-pad` element. */
const SignaturePad = ({ ref, onStrokeStart, onStrokeEnd }) => {
  const strokesRef = useRef([]);
  useImperativeHandle(ref, () => ({
    readSignature: async () => ({
      pngBase64: Buffer.from('png').toString('base64'),
      strokes: strokesRef.current,
    }),
    clearSignature() {
      strokesRef.current = [];
    },
  }));

  const handleDraw = stroke => {
    onStrokeStart();
    strokesRef.current.push(stroke);
    onStrokeEnd();
  };
  return <View testID="signature-pad" onDraw={handleDraw} />;
};

/** The two `views` whose ref has functions. */
export function createFakeProofViews({ files }) {
  const PhotoCamera = ({ ref, ...cameraProps }) => {
    useImperativeHandle(ref, () => ({
      capturePhoto: async ({ isFlashOn }) => ({
        uri: files.createCapture(Buffer.from(`isFlashOn=${isFlashOn}`)),
      }),
    }));
    return <View testID="photo-camera" {...cameraProps} />;
  };
  return { PhotoCamera, SignaturePad };
}
