import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../context/AppContext';
import { selectLines } from '../../domain/map/lines';
import { selectMarkers } from '../../domain/map/markers';
import { useMapStore } from '../../hooks/map/mapStore';
import { useMapCamera } from '../../hooks/map/useMapCamera';
import type { MapContent } from '../../hooks/map/useMapContent';
import { useMapPresses } from '../../hooks/map/useMapPresses';
import { useVisitor } from '../../hooks/map/useVisitor';
import { useCollection } from '../../hooks/useCatalog';
import { useSetting } from '../../hooks/useSettings';
import { useTheme } from '../../styles/theme';

/** Renders on every position, but hands the view the same overlays and handlers. */
export function MapCanvas({ content }: { content: MapContent }) {
  const { window, maps, selected, closedTrailIds, closedFeatureIds } = content;
  const { MapView } = useServices();
  const { store, actions } = useMapStore();
  const [initialCamera] = useState(() => store.getState().camera);
  const properties = useCollection('properties');

  const lines = useMemo(
    () => selectLines(window, { maps, selected, closedTrailIds }),
    [window, maps, selected, closedTrailIds],
  );
  const markers = useMemo(
    () =>
      selectMarkers(window, { properties, maps, selected, closedFeatureIds }),
    [window, properties, maps, selected, closedFeatureIds],
  );
  const cameraProps = useMapCamera(selected);
  const pressHandlers = useMapPresses(maps);

  return (
    <MapView
      {...cameraProps}
      {...pressHandlers}
      layer={useSetting('mapLayer')}
      colorScheme={useTheme().colorScheme}
      initialCamera={initialCamera}
      isAnimated={!useReducedMotion()}
      lines={lines}
      markers={markers}
      visitor={useVisitor()}
      onGesture={actions.releaseCamera}
      onCameraIdle={actions.reportCamera}
    />
  );
}
