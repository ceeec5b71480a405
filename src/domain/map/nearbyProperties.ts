import type { Bounds, Property } from '../content';
import { sortByDistance, type LatLng } from '../distance';
import {
  clampToBounds,
  getBoundsAround,
  getLngScale,
  intersectsBounds,
} from './bounds';
import { getPointsPerDegree, type OverlayWindow } from './camera';

/** How far "Where am I" looks for a trail, parking or a restroom. */
export const NEARBY_RADIUS_M = 8000;

const MAX_LOADED_MAP_COUNT = 8;
/** Below `DETAIL_ZOOM` every drawn map is a large one. */
const MAX_LARGE_MAP_COUNT = 3;

/** A map is drawn from this zoom on, or earlier once it is `MIN_MAP_SIZE_PT` large. */
const DETAIL_ZOOM = 12;
const MIN_MAP_SIZE_PT = 110;

function findNearestMapIds(
  properties: readonly Property[],
  origin: LatLng,
  isIncluded: (mapBounds: Bounds) => boolean,
): string[] {
  const entries = [];
  for (const { id, mapBounds } of properties) {
    if (mapBounds && isIncluded(mapBounds)) {
      entries.push({ id, edge: clampToBounds(origin, mapBounds) });
    }
  }
  return sortByDistance(entries, origin, entry => entry.edge)
    .slice(0, MAX_LOADED_MAP_COUNT)
    .map(({ id }) => id);
}

/** Returns the ids of the properties whose maps are large enough to draw. */
export function findVisibleMapIds(
  properties: readonly Property[],
  window: OverlayWindow,
): string[] {
  const { n, s, e, w, zoom } = window;
  // Comparing degrees is exact enough here, and costs no projection per property.
  const minLngSpan = MIN_MAP_SIZE_PT / getPointsPerDegree(zoom);
  const minLatSpan = minLngSpan * getLngScale((n + s) / 2);
  return findNearestMapIds(
    properties,
    { lat: (n + s) / 2, lng: (e + w) / 2 },
    mapBounds =>
      intersectsBounds(mapBounds, window) &&
      (zoom >= DETAIL_ZOOM ||
        mapBounds.e - mapBounds.w >= minLngSpan ||
        mapBounds.n - mapBounds.s >= minLatSpan),
  ).slice(0, zoom >= DETAIL_ZOOM ? MAX_LOADED_MAP_COUNT : MAX_LARGE_MAP_COUNT);
}

export function findNearbyMapIds(
  properties: readonly Property[],
  position: LatLng,
): string[] {
  const surroundings = getBoundsAround(position, NEARBY_RADIUS_M);
  return findNearestMapIds(properties, position, mapBounds =>
    intersectsBounds(mapBounds, surroundings),
  );
}
