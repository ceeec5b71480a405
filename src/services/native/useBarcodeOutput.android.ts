import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { ScannedBarcode } from '../barcodeScanner';

// A new array would reconfigure the camera on every render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['code-128', 'qr-code'];

/** Scans with ML Kit, which is linked on Android only. */
export function useBarcodeOutput(
  onScan: (barcode: ScannedBarcode) => void,
): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      // `displayValue` may omit part of the content that a gate reads.
      if (barcode?.rawValue) {
        onScan({
          value: barcode.rawValue,
          format: barcode.format === 'qr-code' ? 'qr' : 'code128',
        });
      }
    },
    // The failure concerns one frame; scanning continues with the next.
    onError: error => console.warn('Barcode analysis failed', error),
  });
}
