import { useEffect, useEffectEvent } from 'react';
import { Button, Text, TextInput } from 'react-native';
import { BARCODE_FORMATS } from '../../src/domain/passBarcode';
import type { BarcodeScannerProps } from '../../src/services/barcodeScanner';

/** A test scans with `changeText` on "Scanned code128" or "Scanned qr". */
export function FakeBarcodeScanner({
  isActive,
  isTorchOn,
  onReady,
  onScan,
  onUnavailable,
}: BarcodeScannerProps) {
  const reportReady = useEffectEvent(() => onReady({ hasTorch: true }));
  useEffect(() => reportReady(), []);
  return (
    <>
      <Text>{isActive ? 'Camera running' : 'Camera stopped'}</Text>
      <Text>{isTorchOn ? 'Torch on' : 'Torch off'}</Text>
      {BARCODE_FORMATS.map(format => (
        <TextInput
          key={format}
          aria-label={`Scanned ${format}`}
          onChangeText={value => onScan({ value, format })}
        />
      ))}
      <Button title="Simulate camera failure" onPress={onUnavailable} />
    </>
  );
}
