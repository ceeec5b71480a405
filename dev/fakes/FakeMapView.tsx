import { useEffect } from 'react';
import { View } from 'react-native';
import type { MapViewProps } from '../../src/services/mapView';

/** Draws nothing, and reaches each camera at once. Tests read and call its props. */
export function FakeMapView({ camera, onCameraIdle }: MapViewProps) {
  useEffect(() => {
    if (camera) {
      onCameraIdle(camera);
    }
  }, [camera, onCameraIdle]);
  return <View testID="map-view" />;
}
