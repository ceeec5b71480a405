import L from 'leaflet';
import { MARKER_IMAGES } from '../../../src/assets/markers';
import type { LatLng } from '../../../src/domain/distance';
import type { MapLine } from '../../../src/domain/map/lines';
import type { MapMarker, MarkerIcon } from '../../../src/domain/map/markers';
import type { VisitorDot } from '../../../src/services/mapView';
import {
  CASING_COLOR,
  CASING_EXTRA_WIDTH,
  getAccuracyColors,
  getMarkerZIndex,
  getSvgDashes,
  LINE_STYLES,
} from '../../../src/styles/mapSymbols';

/** Metro picks a bitmap for the screen's density; Vite would take the smallest. */
function getBitmapUrl(icon: MarkerIcon): string {
  return new URL(`../../../src/assets/markers/${icon}@3x.png`, import.meta.url)
    .href;
}

function createMarker(
  point: LatLng,
  icon: MarkerIcon,
  label: string,
  interactive: boolean,
): L.Marker {
  const { size, anchorY } = MARKER_IMAGES[icon];
  return L.marker(point, {
    icon: L.icon({
      iconUrl: getBitmapUrl(icon),
      iconSize: [size, size],
      iconAnchor: [size / 2, size * anchorY],
    }),
    alt: label,
    interactive,
    keyboard: false,
    zIndexOffset: getMarkerZIndex(icon) * 10_000,
  });
}

export function createLineLayer(
  lines: readonly MapLine[],
  onLinePress: (line: MapLine) => void,
): L.Layer {
  const strokes = lines.flatMap(line => {
    const style = LINE_STYLES[line.kind];
    const points = line.coordinates.map(([lng, lat]) => ({ lat, lng }));
    const casing = L.polyline(points, {
      color: CASING_COLOR,
      weight: style.width + CASING_EXTRA_WIDTH,
      interactive: false,
    });
    const stroke = L.polyline(points, {
      ...getSvgDashes(style),
      color: style.color,
      weight: style.width,
      className: `trail-${line.kind}`,
      bubblingMouseEvents: false,
    }).on('click', () => onLinePress(line));
    return [
      { layer: casing, zIndex: style.zIndex - 1 },
      { layer: stroke, zIndex: style.zIndex },
    ];
  });
  // A group draws its layers in the order of their ids, which `addLayer` assigns.
  strokes.sort((first, second) => first.zIndex - second.zIndex);
  return L.layerGroup(strokes.map(({ layer }) => layer));
}

export function createMarkerLayer(
  markers: readonly MapMarker[],
  onMarkerPress: (marker: MapMarker) => void,
): L.Layer {
  return L.layerGroup(
    markers.map(marker =>
      createMarker(marker, marker.icon, marker.label, true).on('click', () =>
        onMarkerPress(marker),
      ),
    ),
  );
}

export function createVisitorLayer(visitor: VisitorDot): L.Layer {
  const { fill, stroke } = getAccuracyColors(visitor.isStale);
  return L.layerGroup([
    L.circle(visitor, {
      radius: visitor.accuracyM,
      color: stroke,
      weight: 1,
      fillColor: fill,
      fillOpacity: 1,
      interactive: false,
    }),
    createMarker(
      visitor,
      visitor.isStale ? 'visitor-stale' : 'visitor',
      'Your location',
      false,
    ),
  ]);
}
