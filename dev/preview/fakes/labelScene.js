import { toCanvas } from 'bwip-js/browser';

const LABEL_PADDING = 36;

/** Returns the picture of a `{ symbology, text }` label, or null when the text does not fit the symbology. */
export function renderBarcode({ symbology, text }) {
  const isLinear = ['code128', 'gs1-128', 'ean13'].includes(symbology);
  try {
    return toCanvas(document.createElement('canvas'), {
      bcid: symbology,
      text,
      backgroundcolor: 'FFFFFF',
      ...(isLinear ? { scale: 3, height: 18 } : { scale: 5 }),
    });
  } catch {
    return null;
  }
}

/** Draws a cardboard box with `labels` stuck on it, one below the other. */
export function drawLabelScene(context, labels) {
  const { width, height } = context.canvas;
  const lighting = context.createRadialGradient(
    width / 2,
    height / 2,
    100,
    width / 2,
    height / 2,
    height * 0.7,
  );
  lighting.addColorStop(0, '#C29A64');
  lighting.addColorStop(1, '#6B5133');
  context.fillStyle = lighting;
  context.fillRect(0, 0, width, height);

  const barcodes = labels.map(renderBarcode).filter(Boolean);
  barcodes.forEach((barcode, index) => {
    const left = Math.round((width - barcode.width) / 2);
    const top = Math.round(
      (height * (index + 1)) / (barcodes.length + 1) - barcode.height / 2,
    );
    context.fillStyle = '#FFFFFF';
    context.fillRect(
      left - LABEL_PADDING,
      top - LABEL_PADDING,
      barcode.width + 2 * LABEL_PADDING,
      barcode.height + 2 * LABEL_PADDING,
    );
    context.drawImage(barcode, left, top);
  });
}
