import { useObjectOutput } from 'react-native-vision-camera';

// A new array would recreate the output. AVFoundation reads UPC-A as EAN-13.
const CODE_TYPES = ['qr', 'ean-13', 'code-128', 'data-matrix'];

/** A camera output that decodes with AVFoundation and reports the values of each frame. */
export const useCodeOutput = onValuesDecoded =>
  useObjectOutput({
    types: CODE_TYPES,
    onObjectsScanned: codes => onValuesDecoded(codes.map(code => code.value)),
  });
