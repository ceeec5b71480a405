import Supercluster from 'supercluster';
import { findById, memoizeByIdentity } from '../collections';
import type {
  MapFeature,
  MapFeatureKind,
  Property,
  PropertyType,
} from '../content';
import type { Coordinate, LatLng } from '../distance';
import { convertToLatLng } from './bounds';
import type { OverlayWindow } from './camera';
import type { IndexedMap } from './indexedMap';
import type { SelectedRecords } from './selection';

/** A cluster shows the largest of these that its size reaches. */
export const CLUSTER_SIZES = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100] as const;

/** The name of a bitmap in src/assets/markers. */
export type MarkerIcon =
  | `property-${PropertyType}${'' | '-selected'}`
  | `feature-${MapFeatureKind}${'' | '-selected' | '-closed'}`
  | `cluster-${(typeof CLUSTER_SIZES)[number]}`
  | 'junction'
  | 'visitor'
  | 'visitor-stale';

export type MarkerSubject =
  | { kind: 'property'; property: Property }
  | { kind: 'cluster'; getExpansionZoom(): number }
  | { kind: 'feature'; feature: MapFeature }
  | { kind: 'junction' };

export interface MapMarker extends LatLng {
  id: string;
  icon: MarkerIcon;
  label: string;
  subject: MarkerSubject;
}

export interface MarkerSources {
  properties: readonly Property[];
  maps: readonly IndexedMap[];
  selected: SelectedRecords;
  closedFeatureIds: ReadonlySet<string>;
}

const MAX_MARKER_COUNT = 300;
const MAX_PIN_COUNT = 200;
/** A trail with more segments has junction markers on its selected one only. */
const MAX_MARKED_SEGMENT_COUNT = 20;
const CLUSTER_OPTIONS = { radius: 58, extent: 256, maxZoom: 16 };

const getClusterIndex = memoizeByIdentity((properties: readonly Property[]) =>
  new Supercluster<{ property: Property }>(CLUSTER_OPTIONS).load(
    properties.map(property => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [property.lng, property.lat] },
      properties: { property },
    })),
  ),
);

function createPin(property: Property, isSelected: boolean): MapMarker {
  return {
    id: `property/${property.id}`,
    lat: property.lat,
    lng: property.lng,
    icon: `property-${property.type}${isSelected ? '-selected' : ''}`,
    label: property.name,
    subject: { kind: 'property', property },
  };
}

function createFeatureMarker(
  feature: MapFeature,
  variant: '' | '-selected' | '-closed',
): MapMarker {
  return {
    id: `feature/${feature.id}`,
    lat: feature.lat,
    lng: feature.lng,
    icon: `feature-${feature.kind}${variant}`,
    label: feature.name,
    subject: { kind: 'feature', feature },
  };
}

function selectPins(
  { w, s, e, n, zoom }: OverlayWindow,
  properties: readonly Property[],
): MapMarker[] {
  const index = getClusterIndex(properties);
  let clusters = index.getClusters([w, s, e, n], Math.round(zoom));
  if (clusters.length > MAX_PIN_COUNT) {
    // Larger clusters keep every property on the map; cutting the list would not.
    clusters = index.getClusters([w, s, e, n], Math.round(zoom) - 1);
  }
  return clusters.map(({ geometry, properties: fields }) => {
    if (!('cluster' in fields)) {
      return createPin(fields.property, false);
    }
    const { cluster_id: clusterId, point_count: pointCount } = fields;
    const size = CLUSTER_SIZES.filter(limit => limit <= pointCount).at(-1);
    return {
      id: `cluster/${clusterId}`,
      ...convertToLatLng(geometry.coordinates as Coordinate),
      icon: `cluster-${size ?? 2}`,
      label: `${pointCount} places`,
      subject: {
        kind: 'cluster',
        getExpansionZoom: () => index.getClusterExpansionZoom(clusterId),
      },
    };
  });
}

function selectFeatureMarkers(
  window: OverlayWindow,
  { maps, closedFeatureIds }: MarkerSources,
): MapMarker[] {
  return maps
    .flatMap(map => map.searchFeatures(window))
    .filter(({ minZoom }) => minZoom <= window.zoom)
    .sort((first, second) => first.minZoom - second.minZoom)
    .slice(0, MAX_MARKER_COUNT)
    .map(({ feature }) =>
      createFeatureMarker(
        feature,
        closedFeatureIds.has(feature.id) ? '-closed' : '',
      ),
    );
}

function selectJunctions({ trail, segment }: SelectedRecords): MapMarker[] {
  const segments =
    trail && trail.segments.length <= MAX_MARKED_SEGMENT_COUNT
      ? trail.segments
      : [segment];
  return segments
    .flatMap(part => [part?.coordinates[0], part?.coordinates.at(-1)])
    .filter(coordinate => coordinate !== undefined)
    .map(coordinate => ({
      id: `junction/${coordinate}`,
      ...convertToLatLng(coordinate),
      icon: 'junction',
      label: 'Segment end',
      subject: { kind: 'junction' },
    }));
}

/** Returns the markers in `window`. The selection is never clustered or hidden. */
export function selectMarkers(
  window: OverlayWindow,
  sources: MarkerSources,
): MapMarker[] {
  const { properties, selected } = sources;
  const pinnedProperty = findById(properties, selected.pinnedPropertyId ?? '');
  const candidates = [
    pinnedProperty ? [createPin(pinnedProperty, true)] : [],
    selected.feature
      ? [createFeatureMarker(selected.feature, '-selected')]
      : [],
    selectJunctions(selected),
    selectPins(window, properties),
    selectFeatureMarkers(window, sources),
  ].flat();
  // The selection is also among the pins or features, and segments share ends.
  const markersById = new Map<string, MapMarker>();
  for (const marker of candidates) {
    if (!markersById.has(marker.id)) {
      markersById.set(marker.id, marker);
    }
  }
  return [...markersById.values()].slice(0, MAX_MARKER_COUNT);
}
