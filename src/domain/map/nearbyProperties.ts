import type { Bounds, Property } from '../content';
import { calculateDistanceM, type LatLng } from '../distance';
import { clampToBounds, getBoundsAround, intersectsBounds } from './bounds';
import { getCameraForBounds, type OverlayWindow } from './camera';

/** How far "Where am I" looks for a trail, parking or a restroom. */
export const NEARBY_RADIUS_M = 8000;

export const MAX_LOADED_MAP_COUNT = 8;

/** A map is drawn from this zoom on, or earlier once it is `MIN_MAP_SIZE` large. */
const DETAIL_ZOOM = 12;
const MIN_MAP_SIZE = { width: 110, height: 110 };

function findNearestMapIds(
  properties: readonly Property[],
  origin: LatLng,
  isIncluded: (mapBounds: Bounds) => boolean,
): string[] {
  const entries = [];
  for (const { id, mapBounds } of properties) {
    if (mapBounds && isIncluded(mapBounds)) {
      const edge = clampToBounds(origin, mapBounds);
      entries.push({ id, distanceM: calculateDistanceM(origin, edge) });
    }
  }
  return entries
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_LOADED_MAP_COUNT)
    .map(({ id }) => id);
}

/** Returns the ids of the properties whose maps are large enough to draw. */
export function findVisibleMapIds(
  properties: readonly Property[],
  window: OverlayWindow,
): string[] {
  const { n, s, e, w, zoom } = window;
  return findNearestMapIds(
    properties,
    { lat: (n + s) / 2, lng: (e + w) / 2 },
    mapBounds =>
      intersectsBounds(mapBounds, window) &&
      (zoom >= DETAIL_ZOOM ||
        zoom >= getCameraForBounds(mapBounds, MIN_MAP_SIZE).zoom),
  );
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
