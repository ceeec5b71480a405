import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import type { LatLng } from '../../domain/distance';
import { getMetersPerPoint } from '../../domain/map/camera';
import type { IndexedMap } from '../../domain/map/indexedMap';
import { findNearestTrailPoint } from '../../domain/map/trailPosition';
import type { MapViewProps } from '../../services/mapView';
import { MIN_TOUCH_SIZE } from '../../styles/tokens';
import { useMapStore } from './mapStore';

/** Returns the map view's tap handlers, which change only with `maps`. */
export function useMapPresses(
  maps: readonly IndexedMap[],
): Pick<MapViewProps, 'onPress' | 'onLinePress' | 'onMarkerPress'> {
  const { store, actions } = useMapStore();
  return useMemo(() => {
    /** A line is a few points wide, so a tap beside one selects it too. */
    function onPress(point: LatLng) {
      Keyboard.dismiss();
      const { zoom } = store.getState().camera;
      const radiusM = (MIN_TOUCH_SIZE / 2) * getMetersPerPoint(point.lat, zoom);
      const nearest = findNearestTrailPoint(maps, point, radiusM);
      if (nearest) {
        actions.selectTrail(nearest.trail);
      } else {
        actions.clearSelection();
      }
    }

    return {
      onPress,
      onLinePress({ trail }) {
        Keyboard.dismiss();
        actions.selectTrail(trail);
      },
      onMarkerPress(marker) {
        Keyboard.dismiss();
        const { subject } = marker;
        switch (subject.kind) {
          case 'property':
            return actions.selectProperty(subject.property);
          case 'feature':
            return actions.selectFeature(subject.feature);
          case 'cluster':
            return actions.zoomTo(marker, subject.getExpansionZoom());
          case 'junction':
            return onPress(marker);
        }
      },
    };
  }, [maps, store, actions]);
}
