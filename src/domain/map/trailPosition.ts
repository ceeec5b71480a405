import CheapRuler from 'cheap-ruler';
import { memoizeByIdentity } from '../collections';
import type { Trail } from '../content';
import {
  calculateDistanceM,
  calculateLengthM,
  type Coordinate,
  type LatLng,
} from '../distance';
import { convertToLatLng, getBoundsAround } from './bounds';
import type { IndexedMap, TrailSegment } from './indexedMap';

/** The point of a trail that is closest to some position. */
export interface TrailPoint extends TrailSegment {
  point: LatLng;
  distanceM: number;
  /** `point` lies between this vertex of the segment and the next one. */
  vertexIndex: number;
}

/** Distances along a line from a point on it. */
export interface Progress {
  fromStartM: number;
  toEndM: number;
}

/** The visitor is on a trail within this distance, if the fix is that accurate. */
const ON_TRAIL_RADIUS_M = 50;
const MAX_ON_TRAIL_ACCURACY_M = 100;
export const MAX_JUNCTION_GAP_M = 30;

function findClosestPoint(
  candidates: TrailSegment[],
  position: LatLng,
): TrailPoint | null {
  const ruler = new CheapRuler(position.lat, 'meters');
  let closest: TrailPoint | null = null;
  for (const candidate of candidates) {
    const match = ruler.pointOnLine(candidate.segment.coordinates, [
      position.lng,
      position.lat,
    ]);
    const point = convertToLatLng(match.point);
    const distanceM = calculateDistanceM(position, point);
    if (!closest || distanceM < closest.distanceM) {
      closest = { ...candidate, point, distanceM, vertexIndex: match.index };
    }
  }
  return closest;
}

/** Searches full geometry within `radiusM`: of `onlyTrail`, or of every trail. */
export function findNearestTrailPoint(
  maps: readonly IndexedMap[],
  position: LatLng,
  radiusM: number,
  onlyTrail?: Trail,
): TrailPoint | null {
  // A match in the smaller radius saves measuring the distant segments.
  for (const searchRadiusM of [radiusM / 16, radiusM]) {
    const bounds = getBoundsAround(position, searchRadiusM);
    const candidates = maps
      .flatMap(map => map.searchSegments(bounds))
      .filter(({ trail }) => !onlyTrail || trail === onlyTrail);
    const closest = findClosestPoint(candidates, position);
    if (closest && closest.distanceM <= searchRadiusM) {
      return closest;
    }
  }
  return null;
}

/** Returns null when the visitor is away from `trail`, or the fix is inaccurate. */
export function locateOnTrail(
  maps: readonly IndexedMap[],
  trail: Trail,
  position: LatLng & { accuracyM: number },
): TrailPoint | null {
  return position.accuracyM > MAX_ON_TRAIL_ACCURACY_M
    ? null
    : findNearestTrailPoint(maps, position, ON_TRAIL_RADIUS_M, trail);
}

export function getSegmentProgress({
  segment,
  point,
  vertexIndex,
}: TrailPoint): Progress {
  const walked: Coordinate[] = [
    ...segment.coordinates.slice(0, vertexIndex + 1),
    [point.lng, point.lat],
  ];
  const fromStartM = Math.min(calculateLengthM(walked), segment.lengthM);
  return { fromStartM, toEndM: segment.lengthM - fromStartM };
}

const isContinuous = memoizeByIdentity(({ segments }: Trail) =>
  segments.every(({ coordinates: [start] }, index) => {
    const previousEnd = segments[index - 1]?.coordinates.at(-1);
    return (
      !previousEnd ||
      !start ||
      calculateLengthM([previousEnd, start]) <= MAX_JUNCTION_GAP_M
    );
  }),
);

/** Returns null for a trail with gaps or branches, which has no two ends. */
export function getTrailProgress(trailPoint: TrailPoint): Progress | null {
  const { trail, segmentIndex } = trailPoint;
  if (!isContinuous(trail)) {
    return null;
  }
  const progress = getSegmentProgress(trailPoint);
  trail.segments.forEach(({ lengthM }, index) => {
    progress.fromStartM += index < segmentIndex ? lengthM : 0;
    progress.toEndM += index > segmentIndex ? lengthM : 0;
  });
  return progress;
}
