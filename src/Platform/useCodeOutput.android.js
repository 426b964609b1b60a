import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// A new array would recreate the output. ML Kit reads an EAN-13 that starts with 0 as UPC-A.
const CODE_FORMATS = ['qr-code', 'ean-13', 'upc-a', 'code-128', 'data-matrix'];

/** A camera output that decodes with ML Kit's bundled model and reports the values of each frame. */
export const useCodeOutput = onValuesDecoded =>
  useBarcodeScannerOutput({
    barcodeFormats: CODE_FORMATS,
    onBarcodeScanned: codes =>
      onValuesDecoded(codes.map(code => code.rawValue)),
    // An error concerns one frame; decoding continues with the next.
    onError: () => onValuesDecoded([]),
  });
