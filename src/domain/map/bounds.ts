import type { Bounds, Property } from '../content';
import type { Coordinate, LatLng } from '../distance';

export const METERS_PER_DEGREE = 111_195;

/** Returns the length of a degree of longitude, relative to one of latitude. */
export function getLngScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function convertToLatLng([lng, lat]: Coordinate): LatLng {
  return { lat, lng };
}

export function calculateBounds(coordinates: readonly Coordinate[]): Bounds {
  const bounds = { n: -90, s: 90, e: -180, w: 180 };
  for (const coordinate of coordinates) {
    // Indexing is several times faster than destructuring without a JIT.
    bounds.n = Math.max(bounds.n, coordinate[1]);
    bounds.s = Math.min(bounds.s, coordinate[1]);
    bounds.e = Math.max(bounds.e, coordinate[0]);
    bounds.w = Math.min(bounds.w, coordinate[0]);
  }
  return bounds;
}

export function getBoundsAround({ lat, lng }: LatLng, radiusM: number): Bounds {
  const latRadius = radiusM / METERS_PER_DEGREE;
  const lngRadius = latRadius / getLngScale(lat);
  return {
    n: lat + latRadius,
    s: lat - latRadius,
    e: lng + lngRadius,
    w: lng - lngRadius,
  };
}

/** Returns the extent of the map data, or else the property's surroundings. */
export function getPropertyBounds(property: Property): Bounds {
  return property.mapBounds ?? getBoundsAround(property, 1000);
}

export function containsPoint(bounds: Bounds, { lat, lng }: LatLng): boolean {
  return (
    lat <= bounds.n && lat >= bounds.s && lng <= bounds.e && lng >= bounds.w
  );
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.s <= second.n &&
    first.n >= second.s &&
    first.w <= second.e &&
    first.e >= second.w
  );
}

/** Returns the point of `bounds` that is closest to `point`. */
export function clampToBounds({ lat, lng }: LatLng, bounds: Bounds): LatLng {
  return {
    lat: Math.min(Math.max(lat, bounds.s), bounds.n),
    lng: Math.min(Math.max(lng, bounds.w), bounds.e),
  };
}
