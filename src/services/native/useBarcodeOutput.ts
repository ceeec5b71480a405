import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { ScannedBarcode } from '../barcodeScanner';

// A new array would reconfigure the camera on every render.
const OBJECT_TYPES: ScannedObjectType[] = ['code-128', 'qr'];

/** Scans with AVFoundation on iOS. Metro picks the `.android` file on Android. */
export function useBarcodeOutput(
  onScan: (barcode: ScannedBarcode) => void,
): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const code = objects.find(isScannedCode);
      if (code?.value) {
        onScan({
          value: code.value,
          format: code.type === 'qr' ? 'qr' : 'code128',
        });
      }
    },
  });
}
