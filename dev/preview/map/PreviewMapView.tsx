import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  type Camera,
} from '../../../src/domain/map/camera';
import type { MapPadding, MapViewProps } from '../../../src/services/mapView';
import { readConditions, watchConditions } from '../conditions';
import { createBaseLayer, type BaseStyle } from './baseLayer';
import {
  createLineLayer,
  createMarkerLayer,
  createVisitorLayer,
} from './overlays';

const CONTAINER_STYLE = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  background: '#D5D7D8',
} as const;

/** Returns the camera's center relative to the container's, which Leaflet uses. */
function getCenterOffset({ top, bottom }: MapPadding): L.Point {
  return L.point(0, (top - bottom) / 2);
}

function moveCamera(map: L.Map, { center, zoom }: Camera, padding: MapPadding) {
  const point = map.project(center, zoom).subtract(getCenterOffset(padding));
  map.setView(map.unproject(point, zoom), zoom, { animate: false });
}

function readCamera(map: L.Map, padding: MapPadding): Camera {
  const { lat, lng } = map.unproject(
    map.project(map.getCenter()).add(getCenterOffset(padding)),
  );
  return { center: { lat, lng }, zoom: map.getZoom() };
}

function useBaseStyle({ layer, colorScheme }: MapViewProps): BaseStyle {
  const isConnected = useSyncExternalStore(
    watchConditions,
    () => readConditions().isConnected ?? true,
  );
  if (!isConnected) {
    return 'offline';
  }
  return layer === 'street' && colorScheme === 'dark' ? 'darkStreet' : layer;
}

function useLayer(map: L.Map | null, layer: L.Layer | null) {
  useEffect(() => {
    if (map && layer) {
      layer.addTo(map);
      return () => {
        layer.remove();
      };
    }
  }, [map, layer]);
}

/** The map view on Leaflet, with drawn base layers. Its camera never animates. */
export function PreviewMapView(props: MapViewProps) {
  const {
    camera,
    padding,
    lines,
    markers,
    visitor,
    onLinePress,
    onMarkerPress,
  } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const isMovingCamera = useRef(false);
  const restingCamera = useRef(props.initialCamera);

  const reportGesture = useEffectEvent(
    () => isMovingCamera.current || props.onGesture(),
  );
  const reportCamera = useEffectEvent((leafletMap: L.Map) => {
    if (!isMovingCamera.current) {
      restingCamera.current = readCamera(leafletMap, padding);
      props.onCameraIdle(restingCamera.current);
    }
  });
  const reportPress = useEffectEvent(
    ({ latlng: { lat, lng } }: L.LeafletMouseEvent) =>
      props.onPress({ lat, lng }),
  );

  useEffect(() => {
    const leafletMap = L.map(container.current!, {
      ...restingCamera.current,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      zoomControl: false,
      attributionControl: false,
      fadeAnimation: false,
      trackResize: false,
    });
    leafletMap.on({
      movestart: () => reportGesture(),
      moveend: () => reportCamera(leafletMap),
      click: event => reportPress(event),
    });
    setMap(leafletMap);
    return () => {
      leafletMap.remove();
    };
  }, []);

  const { onCameraIdle } = props;
  useEffect(() => {
    // As on Android, a new padding keeps the same center in the clear area.
    function applyCamera() {
      if (map && container.current?.clientHeight) {
        restingCamera.current = camera ?? restingCamera.current;
        isMovingCamera.current = true;
        map.invalidateSize({ pan: false });
        moveCamera(map, restingCamera.current, padding);
        isMovingCamera.current = false;
        onCameraIdle(restingCamera.current);
      }
    }
    // The observer also calls back once at the start. A hidden tab has no size.
    const observer = new ResizeObserver(applyCamera);
    observer.observe(container.current!);
    return () => observer.disconnect();
  }, [map, camera, padding, onCameraIdle]);

  const baseStyle = useBaseStyle(props);
  useLayer(
    map,
    useMemo(() => createBaseLayer(baseStyle), [baseStyle]),
  );
  useLayer(
    map,
    useMemo(() => createLineLayer(lines, onLinePress), [lines, onLinePress]),
  );
  useLayer(
    map,
    useMemo(
      () => createMarkerLayer(markers, onMarkerPress),
      [markers, onMarkerPress],
    ),
  );
  useLayer(
    map,
    useMemo(() => visitor && createVisitorLayer(visitor), [visitor]),
  );

  return (
    <div
      ref={container}
      role="region"
      aria-label="Map"
      data-base-style={baseStyle}
      style={CONTAINER_STYLE}
    />
  );
}
