export function FakeBarcodeScanner() {
  return null;
}
