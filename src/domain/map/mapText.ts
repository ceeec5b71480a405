import { MS_PER_MINUTE } from '../calendar';
import type { MapFeatureKind, Segment } from '../content';
import {
  calculateDistanceM,
  formatDistance,
  type DistanceUnits,
  type LatLng,
} from '../distance';
import { joinDetails } from '../labels';
import { getSegmentEndNames } from './segmentEnds';
import { formatDuration, getCompassDirection } from './surroundings';
import { getSegmentProgress, type TrailPoint } from './trailPosition';

export const FEATURE_KIND_LABELS: Record<MapFeatureKind, string> = {
  parking: 'Parking',
  restroom: 'Restroom',
  picnic: 'Picnic area',
  beach: 'Beach',
  launch: 'Boat launch',
  viewpoint: 'Viewpoint',
  visitor_center: 'Visitor center',
  campsite_loop: 'Campsites',
  other: 'Point of interest',
};

const METERS_PER_FOOT = 0.3048;
const MAX_SHORT_DISTANCE_M = 300;

export function formatAccessibility(accessible: boolean | null): string {
  if (accessible === null) {
    return 'Accessibility not assessed';
  }
  return accessible ? 'Wheelchair accessible' : 'Not wheelchair accessible';
}

export function formatSegmentName({ name }: Segment, index: number): string {
  return name.trim() || `Segment ${index + 1}`;
}

/** "250 ft" or "75 m" at walking range, otherwise "0.4 mi". */
export function formatWalkingDistance(
  meters: number,
  units: DistanceUnits,
): string {
  if (meters >= MAX_SHORT_DISTANCE_M) {
    return formatDistance(meters, units);
  }
  const [value, step, unit] =
    units === 'mi' ? [meters / METERS_PER_FOOT, 10, 'ft'] : [meters, 5, 'm'];
  return `${Math.max(Math.round(value / step), 1) * step} ${unit}`;
}

/** "0.4 mi northeast", in a straight line. */
export function formatHeading(
  from: LatLng,
  to: LatLng,
  units: DistanceUnits,
): string {
  const distance = formatWalkingDistance(calculateDistanceM(from, to), units);
  return `${distance} ${getCompassDirection(from, to)}`;
}

/** "42.69526° N, 77.52204° W". It wraps only at the comma. */
export function formatCoordinates({ lat, lng }: LatLng): string {
  const latText = `${Math.abs(lat).toFixed(5)}°\u00A0${lat < 0 ? 'S' : 'N'}`;
  const lngText = `${Math.abs(lng).toFixed(5)}°\u00A0${lng < 0 ? 'W' : 'E'}`;
  return `${latText}, ${lngText}`;
}

/** "0.8 mi to Falls · 1.6 mi to Summit". */
export function formatSegmentProgress(
  trailPoint: TrailPoint,
  units: DistanceUnits,
): string {
  const { fromStartM, toEndM } = getSegmentProgress(trailPoint);
  const [startName, endName] = getSegmentEndNames(
    trailPoint.segment,
    trailPoint.trail,
  );
  return joinDetails(
    `${formatDistance(fromStartM, units)} to ${startName}`,
    `${formatDistance(toEndM, units)} to ${endName}`,
  );
}

/** "Last located 3 min ago". `now` can lag by a minute, hence the minimum. */
export function formatPositionAge(timestampMs: number, now: Date): string {
  const minuteCount = Math.round((now.getTime() - timestampMs) / MS_PER_MINUTE);
  return `Last located ${formatDuration(Math.max(minuteCount, 2))} ago`;
}
