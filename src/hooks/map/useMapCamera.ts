import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import type { Camera } from '../../domain/map/camera';
import { resolveCamera } from '../../domain/map/cameraTarget';
import {
  getSelectedTrailBounds,
  type SelectedRecords,
} from '../../domain/map/selection';
import type { MapPadding } from '../../services/mapView';
import { useCollection, useProperty } from '../useCatalog';
import { usePosition } from '../useLocation';
import { getSheetHeight, useMapState, type MapState } from './mapStore';

/** Keeps fitted content clear of the floating controls and the edges. */
const FIT_MARGINS = { horizontal: 66, vertical: 28 };
const MIN_FIT_SIZE = 80;
const MAX_HEADER_FRACTION = 0.35;

function getPadding(state: MapState): MapPadding {
  return {
    top: Math.min(state.headerHeight, state.size.height * MAX_HEADER_FRACTION),
    bottom: getSheetHeight(state),
  };
}

/** Returns the `camera` and `padding` props of the map view. */
export function useMapCamera(selected: SelectedRecords): {
  camera: Camera | null;
  padding: MapPadding;
} {
  const properties = useCollection('properties');
  const target = useMapState(state => state.cameraTarget);
  const { width, height } = useMapState(state => state.size);
  const padding = useMapState(useShallow(getPadding));
  const lastPosition = usePosition();
  const position = target.kind === 'visitor' ? lastPosition : null;
  const propertyId = useMapState(state => state.selection?.propertyId);
  const mapBounds = useProperty(propertyId ?? '')?.mapBounds ?? null;
  const trailBounds = useMemo(
    () => getSelectedTrailBounds(selected) ?? mapBounds,
    [selected, mapBounds],
  );

  const camera = useMemo(() => {
    const clearHeight = height - padding.top - padding.bottom;
    const size = {
      width: Math.max(width - 2 * FIT_MARGINS.horizontal, MIN_FIT_SIZE),
      height: Math.max(clearHeight - 2 * FIT_MARGINS.vertical, MIN_FIT_SIZE),
    };
    return resolveCamera(target, { properties, position, trailBounds, size });
  }, [target, properties, position, trailBounds, width, height, padding]);
  return { camera, padding };
}
