import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useSyncExternalStore,
} from 'react';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import {
  getControls,
  reportDeviceEvent,
  subscribeToControls,
} from '../previewControls';
import { CameraFeed } from './CameraFeed';
import { drawLabelScene } from './labelScene';

const DECODE_INTERVAL_MS = 120;
const READER_OPTIONS = {
  formats: ['QRCode', 'EAN13', 'Code128', 'DataMatrix'],
  textMode: 'Plain',
};

prepareZXingModule({ overrides: { locateFile: fileName => `/${fileName}` } });

const getHeldLabelsJson = () => JSON.stringify(getControls().heldLabels ?? []);

async function decodeFrame(canvas) {
  const frame = canvas
    .getContext('2d')
    .getImageData(0, 0, canvas.width, canvas.height);
  return (await readBarcodes(frame, READER_OPTIONS)).map(
    barcode => barcode.text,
  );
}

/** Decodes the pixels of the webcam, or of the labels in the `heldLabels` control. */
export const FakeScannerCamera = ({
  isActive,
  isTorchOn,
  onCodesScanned,
  onUnavailable,
}) => {
  const canvasRef = useRef(null);
  const heldLabelsJson = useSyncExternalStore(
    subscribeToControls,
    getHeldLabelsJson,
  );

  const drawScene = useCallback(
    context => drawLabelScene(context, JSON.parse(heldLabelsJson)),
    [heldLabelsJson],
  );
  const reportCodes = useEffectEvent(onCodesScanned);

  useEffect(() => {
    let isRunning = isActive;
    const decodeNextFrame = async () => {
      if (!isRunning || !canvasRef.current) {
        return;
      }
      const codes = await decodeFrame(canvasRef.current);
      if (isRunning && codes.length > 0) {
        reportCodes(codes);
      }
      setTimeout(decodeNextFrame, DECODE_INTERVAL_MS);
    };
    decodeNextFrame();
    return () => {
      isRunning = false;
    };
  }, [isActive]);

  useEffect(() => {
    if (isTorchOn) {
      reportDeviceEvent('torchOn');
    }
  }, [isTorchOn]);

  return (
    <CameraFeed
      canvasRef={canvasRef}
      isActive={isActive}
      drawScene={drawScene}
      onError={onUnavailable}
    />
  );
};
