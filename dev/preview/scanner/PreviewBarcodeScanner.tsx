export function PreviewBarcodeScanner() {
  return null;
}
