import { renderHook } from '@testing-library/react-native';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { useBarcodeOutput } from './useBarcodeOutput.android';

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

function scanFrame(barcodes) {
  const onScan = jest.fn();
  renderHook(() => useBarcodeOutput(onScan));
  useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned(barcodes);
  return onScan;
}

test.each([
  ['code-128', 'code128'],
  ['qr-code', 'qr'],
])('reports the raw value of an ML Kit %s code as %s', (format, expected) => {
  const onScan = scanFrame([
    { format, rawValue: 'tel:123456', displayValue: '123456' },
  ]);

  expect(onScan).toHaveBeenCalledWith({
    value: 'tel:123456',
    format: expected,
  });
});

test('ignores a frame without a barcode', () => {
  expect(scanFrame([])).not.toHaveBeenCalled();
});
