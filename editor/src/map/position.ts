import type { LatLngTuple } from 'leaflet';

import type { LatLng } from '../../../src/domain/distance';
import { parseNumber, type NumberValue } from '../forms/values';

/** Six decimals are about 0.1 m. */
export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(6));
}

/** Returns null unless both coordinates are filled in and in range. */
export function parsePosition(
  latValue: NumberValue,
  lngValue: NumberValue,
): LatLng | null {
  const lat = parseNumber(latValue);
  const lng = parseNumber(lngValue);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function getPoints(positions: LatLng[]): LatLngTuple[] {
  return positions.map(({ lat, lng }) => [lat, lng]);
}
