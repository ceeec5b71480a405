import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MapFeature, Property, Trail } from '../../domain/content';
import type { LatLng } from '../../domain/distance';
import { getPropertyBounds } from '../../domain/map/bounds';
import { MIN_ZOOM, type Camera, type Size } from '../../domain/map/camera';
import { WALKING_ZOOM, type CameraTarget } from '../../domain/map/cameraTarget';
import type { Selection } from '../../domain/map/selection';

/** A sheet that a map control opens. It covers the selection's sheet. */
export type Panel = 'layers' | 'list' | 'whereAmI';

type TrailReference = Pick<Trail, 'id' | 'propertyId'>;

export interface MapState {
  selection: Selection | null;
  panel: Panel | null;
  cameraTarget: CameraTarget;
  /** Where the camera last came to rest. */
  camera: Camera;
  query: string;
  isSearching: boolean;
  size: Size;
  /** The height of the status bar, search field and notices. */
  headerHeight: number;
  /** The resting height of the open sheet, or of the last one. */
  sheetHeight: number;
}

/** Returns 0 when no sheet is open. */
export function getSheetHeight({
  selection,
  panel,
  sheetHeight,
}: MapState): number {
  return selection || panel ? sheetHeight : 0;
}

/** `show…` moves the camera to its subject, and `select…` keeps the zoom. */
function createMapActions({ getState, setState }: StoreApi<MapState>) {
  function select(selection: Selection | null, cameraTarget: CameraTarget) {
    setState({ selection, cameraTarget, panel: null, isSearching: false });
  }

  function centerOn({ lat, lng }: LatLng, minZoom = MIN_ZOOM): CameraTarget {
    const zoom = Math.max(getState().camera.zoom, minZoom);
    return { kind: 'fixed', camera: { center: { lat, lng }, zoom } };
  }

  /** A visitor who walks keeps being followed; otherwise `target` applies. */
  function keepFollowing(target: CameraTarget): CameraTarget {
    const { cameraTarget, camera } = getState();
    const isWalking =
      cameraTarget.kind === 'visitor' &&
      Math.round(camera.zoom) >= WALKING_ZOOM;
    return isWalking ? cameraTarget : target;
  }

  function setTrail(
    { id, propertyId }: TrailReference,
    target: CameraTarget,
    segmentId?: string,
  ) {
    select({ kind: 'trail', propertyId, trailId: id, segmentId }, target);
  }

  function setFeature({ id, propertyId }: MapFeature, target: CameraTarget) {
    select({ kind: 'feature', propertyId, featureId: id }, target);
  }

  return {
    /** The card always opens for a property with no map, because it says so. */
    showProperty(property: Property, { hasCard = false } = {}) {
      select(
        hasCard || !property.mapBounds
          ? { kind: 'property', propertyId: property.id }
          : null,
        { kind: 'bounds', bounds: getPropertyBounds(property) },
      );
      setState({ query: property.name });
    },
    selectProperty(property: Property) {
      select(
        { kind: 'property', propertyId: property.id },
        keepFollowing(centerOn(property)),
      );
    },
    showTrail(trail: TrailReference, segmentId?: string) {
      setTrail(trail, { kind: 'trail' }, segmentId);
    },
    /** Unlike the other `select…` actions it fits the trail, unless following. */
    selectTrail(trail: TrailReference) {
      setTrail(trail, keepFollowing({ kind: 'trail' }));
    },
    showFeature(feature: MapFeature) {
      setFeature(feature, centerOn(feature, WALKING_ZOOM));
    },
    selectFeature(feature: MapFeature) {
      setFeature(feature, keepFollowing(centerOn(feature)));
    },
    zoomTo(point: LatLng, zoom: number) {
      select(null, centerOn(point, zoom));
    },
    followVisitor() {
      const zoom = Math.max(getState().camera.zoom, WALKING_ZOOM);
      setState({ cameraTarget: { kind: 'visitor', zoom } });
    },
    releaseCamera() {
      setState({ cameraTarget: { kind: 'free' } });
    },
    openPanel(panel: Panel) {
      const cameraTarget = keepFollowing({ kind: 'free' });
      setState({ panel, cameraTarget, isSearching: false });
    },
    clearSelection() {
      select(null, keepFollowing({ kind: 'free' }));
    },
    /** Closes the search results, or else the panel, or else the selection. */
    closeTopmost() {
      const { isSearching, panel } = getState();
      if (isSearching) {
        setState({ isSearching: false });
      } else if (panel) {
        setState({ panel: null });
      } else {
        select(null, keepFollowing({ kind: 'free' }));
      }
    },
    setQuery(query: string) {
      setState({ query, isSearching: query.trim() !== '' });
    },
    reportCamera(camera: Camera) {
      setState({ camera });
    },
    reportLayout(
      layout: Partial<Pick<MapState, 'size' | 'headerHeight' | 'sheetHeight'>>,
    ) {
      setState(layout);
    },
  };
}

export type MapActions = ReturnType<typeof createMapActions>;

export interface MapStore {
  store: StoreApi<MapState>;
  /** They never change, so that they do not render the overlays again. */
  actions: MapActions;
}

export function createMapStore(camera: Camera, size: Size): MapStore {
  const store = createStore<MapState>(() => ({
    selection: null,
    panel: null,
    cameraTarget: { kind: 'visitor', zoom: null },
    camera,
    query: '',
    isSearching: false,
    size,
    headerHeight: 0,
    sheetHeight: 0,
  }));
  return { store, actions: createMapActions(store) };
}

export const MapStoreContext = createContext<MapStore | null>(null);

export function useMapStore(): MapStore {
  const mapStore = useContext(MapStoreContext);
  if (!mapStore) {
    throw new Error('MapStoreContext is read outside the Map screen');
  }
  return mapStore;
}

export function useMapState<Value>(
  selector: (state: MapState) => Value,
): Value {
  return useStore(useMapStore().store, selector);
}

export function useMapActions(): MapActions {
  return useMapStore().actions;
}
