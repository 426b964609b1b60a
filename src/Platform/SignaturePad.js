import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas from 'react-native-signature-canvas';

const READ_TIMEOUT_MS = 5_000;
const EMPTY_SIGNATURE = { pngBase64: null, strokes: [] };

// Removes the library's own frame and buttons.
const PAGE_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: 0; border-radius: 0; box-shadow: none;
  }
  .m-signature-pad--footer, img { display: none; }`;

function getFitScale(contentSize, containerSize) {
  return Math.min(
    containerSize.width / contentSize.width,
    containerSize.height / contentSize.height,
  );
}

export const SignaturePad = ({
  ref,
  inkColor,
  paperColor,
  onStrokeStart,
  onStrokeEnd,
}) => {
  const canvasRef = useRef(null);
  // A copy of the page's strokes, since iOS can terminate a WebView in the background.
  const pointGroupsRef = useRef([]);
  const onImageReadRef = useRef(null);
  const [containerSize, setContainerSize] = useState(null);
  // From the first stroke the canvas keeps its size and is scaled to fit. Resizing it for the
  // keyboard or a rotation would crop the strokes out of the PNG.
  const [lockedSize, setLockedSize] = useState(null);
  const canvasSize = lockedSize ?? containerSize;

  const readImageUrl = () =>
    new Promise((resolve, reject) => {
      const timerId = setTimeout(() => {
        reject(
          new Error(`Signature read timed out: timeoutMs=${READ_TIMEOUT_MS}`),
        );
      }, READ_TIMEOUT_MS);
      onImageReadRef.current = imageUrl => {
        clearTimeout(timerId);
        resolve(imageUrl);
      };
      canvasRef.current?.readSignature();
    });

  const readSignature = async () => {
    // The page answers in order, so the strokes arrive before the image.
    canvasRef.current?.getData();
    const imageUrl = await readImageUrl();
    if (!imageUrl) {
      return EMPTY_SIGNATURE;
    }
    return {
      pngBase64: imageUrl.split(',')[1],
      strokes: pointGroupsRef.current.map(({ points }) =>
        points.map(({ x, y }) => ({ x, y })),
      ),
    };
  };

  const clearSignature = () => {
    pointGroupsRef.current = [];
    canvasRef.current?.clearSignature();
    setLockedSize(null);
  };

  const handleLayout = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0 && layout.height > 0) {
      setContainerSize({ width: layout.width, height: layout.height });
    }
  };

  const handleStrokeStart = () => {
    setLockedSize(canvasSize);
    onStrokeStart?.();
  };

  const handleStrokeEnd = () => {
    canvasRef.current.getData();
    onStrokeEnd?.();
  };

  const savePointGroups = json => {
    pointGroupsRef.current = JSON.parse(json);
  };

  useImperativeHandle(ref, () => ({ readSignature, clearSignature }));

  return (
    <View style={styles.container} onLayout={handleLayout}>
      {canvasSize && (
        <View
          style={[
            canvasSize,
            { transform: [{ scale: getFitScale(canvasSize, containerSize) }] },
          ]}
        >
          <SignatureCanvas
            ref={canvasRef}
            penColor={inkColor}
            backgroundColor={paperColor}
            minWidth={1}
            maxWidth={2.5}
            minDistance={2}
            webStyle={PAGE_STYLE}
            // On Android, this keeps a surrounding ScrollView from taking over a stroke.
            nestedScrollEnabled
            onBegin={handleStrokeStart}
            onEnd={handleStrokeEnd}
            onGetData={savePointGroups}
            onOK={imageUrl => onImageReadRef.current(imageUrl)}
            onEmpty={() => onImageReadRef.current(null)}
            onLoadEnd={() => canvasRef.current.fromData(pointGroupsRef.current)}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
