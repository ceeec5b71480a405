import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useStores } from '../../context/AppContext';
import { getClosedIds } from '../../domain/alerts';
import { findById } from '../../domain/collections';
import { getOverlayWindow, type OverlayWindow } from '../../domain/map/camera';
import {
  findNearbyMapIds,
  findVisibleMapIds,
} from '../../domain/map/nearbyProperties';
import {
  resolveSelection,
  type SelectedRecords,
} from '../../domain/map/selection';
import { useActiveAlerts, useCollection } from '../useCatalog';
import { useMapState } from './mapStore';
import { useIndexedMaps, type IndexedMaps } from './useIndexedMaps';

export interface MapContent extends IndexedMaps {
  window: OverlayWindow;
  selected: SelectedRecords;
  closedTrailIds: ReadonlySet<string>;
  closedFeatureIds: ReadonlySet<string>;
}

/** Loads the maps in view, the selection's, and those that "Where am I" needs. */
export function useMapContent(): MapContent {
  const properties = useCollection('properties');
  const alerts = useActiveAlerts();
  const selection = useMapState(state => state.selection);
  const window = useMapState(
    useShallow(({ camera, size }) => getOverlayWindow(camera, size)),
  );
  const isLocating = useMapState(state => state.panel === 'whereAmI');
  const position = useStore(useStores().device, state =>
    isLocating ? state.listPosition : null,
  );

  const selectedId =
    selection?.kind === 'property' ? undefined : selection?.propertyId;
  const propertyIds = useMemo(() => {
    const ids = [
      selectedId && findById(properties, selectedId)?.mapBounds
        ? [selectedId]
        : [],
      position ? findNearbyMapIds(properties, position) : [],
      findVisibleMapIds(properties, window),
    ];
    return [...new Set(ids.flat())];
  }, [properties, selectedId, position, window]);

  const { maps, missingIds } = useIndexedMaps(propertyIds);
  const selected = useMemo(
    () => resolveSelection(selection, maps),
    [selection, maps],
  );
  const closedIds = useMemo(() => getClosedIds(alerts), [alerts]);
  return {
    maps,
    missingIds,
    window,
    selected,
    closedTrailIds: closedIds.trailIds,
    closedFeatureIds: closedIds.mapFeatureIds,
  };
}
