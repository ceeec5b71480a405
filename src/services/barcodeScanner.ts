export interface ScannedBarcode {
  value: string;
  format: 'code128' | 'qr';
}

/** A camera view that fills its parent. Requires the camera permission. */
export interface BarcodeScannerProps {
  /** False stops the camera, for example in the background. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Reports whether the camera has a torch, once the camera is known. */
  onReady(capabilities: { hasTorch: boolean }): void;
  /** May repeat while the barcode stays in view. */
  onScan(barcode: ScannedBarcode): void;
  /** The phone has no camera, or the camera failed. */
  onUnavailable(): void;
}
