export function PreviewMapView() {
  return null;
}
