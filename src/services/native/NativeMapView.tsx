import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';

export function NativeMapView() {
  return <MapView provider={PROVIDER_GOOGLE} />;
}
