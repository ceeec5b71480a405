import { useEffect, useEffectEvent, useState } from 'react';
import type { BarcodeScannerProps } from '../../../src/services/barcodeScanner';

/** Stands in for the camera: the typed text is what the card's code holds. */
export function PreviewBarcodeScanner({
  isTorchOn,
  onReady,
  onScan,
  onUnavailable,
}: BarcodeScannerProps) {
  const [value, setValue] = useState('AB12345');
  const reportReady = useEffectEvent(() => onReady({ hasTorch: true }));
  useEffect(() => reportReady(), []);
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        display: 'grid',
        placeContent: 'center',
        gap: 8,
        font: '13px system-ui',
        color: '#FFFFFF',
        background: isTorchOn ? '#5C6B66' : '#2C3A3A',
      }}
    >
      <label style={{ display: 'grid', gap: 4 }}>
        Simulated code
        <input
          value={value}
          onChange={({ target }) => setValue(target.value)}
          style={{ padding: 6 }}
        />
      </label>
      <div style={{ display: 'flex', gap: 4, height: 32 }}>
        <button onClick={() => onScan({ value, format: 'code128' })}>
          Code 128
        </button>
        <button onClick={() => onScan({ value, format: 'qr' })}>QR</button>
        <button onClick={onUnavailable}>No camera</button>
      </div>
    </div>
  );
}
