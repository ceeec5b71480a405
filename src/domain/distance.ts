import type { Trail } from './content';

/** `[longitude, latitude]`, as in GeoJSON. */
export type Coordinate = [lng: number, lat: number];

export interface LatLng {
  lat: number;
  lng: number;
}

export type DistanceUnits = 'mi' | 'km';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_UNIT: Record<DistanceUnits, number> = {
  mi: 1609.344,
  km: 1000,
};

/** Returns the haversine distance. */
export function calculateDistanceM(from: LatLng, to: LatLng): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lngSine *
      lngSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns a copy of `items`, nearest to `origin` first. */
export function sortByDistance<Item>(
  items: readonly Item[],
  origin: LatLng,
  getPoint: (item: Item) => LatLng,
): Item[] {
  return items
    .map(item => ({
      item,
      distanceM: calculateDistanceM(origin, getPoint(item)),
    }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ item }) => item);
}

export function calculateLengthM(
  coordinates: readonly (readonly [number, number])[],
): number {
  let lengthM = 0;
  let previous: LatLng | null = null;
  for (const [lng, lat] of coordinates) {
    const current = { lat, lng };
    lengthM += previous ? calculateDistanceM(previous, current) : 0;
    previous = current;
  }
  return lengthM;
}

/** Gaps between segments do not count. */
export function calculateTrailLengthM({ segments }: Trail): number {
  return segments.reduce((total, segment) => total + segment.lengthM, 0);
}

/** "7.9 mi", or "< 0.1 mi" for a distance that rounds to zero. */
export function formatDistance(meters: number, units: DistanceUnits): string {
  const value = (meters / METERS_PER_UNIT[units]).toFixed(1);
  return value === '0.0' ? `< 0.1 ${units}` : `${value} ${units}`;
}
