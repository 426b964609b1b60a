import { useEffect, useImperativeHandle, useRef } from 'react';
import SignaturePad from 'signature_pad';

const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%' };

function resizeCanvas(canvas, pad) {
  canvas.width = canvas.offsetWidth * devicePixelRatio;
  canvas.height = canvas.offsetHeight * devicePixelRatio;
  canvas.getContext('2d').scale(devicePixelRatio, devicePixelRatio);
  pad.redraw();
}

function readSignature(pad) {
  const strokes = pad
    .toData()
    .map(({ points }) => points.map(({ x, y }) => ({ x, y })));
  const pngBase64 = pad.isEmpty() ? null : pad.toDataURL().split(',')[1];
  return { pngBase64, strokes };
}

/** Draws with signature_pad, the library that the phone's pad runs in a WebView. */
export const FakeSignaturePad = ({
  ref,
  inkColor,
  paperColor,
  onStrokeStart,
  onStrokeEnd,
}) => {
  const canvasRef = useRef(null);
  const padRef = useRef(null);

  useImperativeHandle(ref, () => ({
    readSignature: async () => readSignature(padRef.current),
    clearSignature: () => padRef.current.clear(),
  }));

  useEffect(() => {
    const canvas = canvasRef.current;
    const pad = new SignaturePad(canvas, {
      penColor: inkColor,
      backgroundColor: paperColor,
      minWidth: 1.2,
      throttle: 0,
    });
    const observer = new ResizeObserver(() => resizeCanvas(canvas, pad));
    observer.observe(canvas);
    padRef.current = pad;
    return () => {
      observer.disconnect();
      pad.off();
    };
  }, [inkColor, paperColor]);

  return (
    <canvas
      ref={canvasRef}
      style={CANVAS_STYLE}
      onPointerDown={event => {
        event.target.setPointerCapture(event.pointerId);
        onStrokeStart();
      }}
      onLostPointerCapture={() => onStrokeEnd()}
    />
  );
};
