import type { PropertyMap, Segment, Trail } from '../content';
import { calculateBounds, getBoundsAround } from './bounds';
import { rankFeatures, type RankedFeature } from './featureZooms';
import { buildPaths, type Path } from './paths';
import { createSpatialSearch, type SpatialSearch } from './spatialIndex';

export interface TrailPath extends Path {
  id: string;
  trail: Trail;
}

export interface TrailSegment {
  trail: Trail;
  segment: Segment;
  segmentIndex: number;
}

/** A property's map, simplified and indexed once so that a pan only searches. */
export interface IndexedMap extends PropertyMap {
  /** Simplified geometry, for drawing. */
  searchPaths: SpatialSearch<TrailPath>;
  /** Full geometry, for measuring. */
  searchSegments: SpatialSearch<TrailSegment>;
  searchFeatures: SpatialSearch<RankedFeature>;
}

function buildTrailPaths(trail: Trail): TrailPath[] {
  return buildPaths(trail.segments).map((path, index) => ({
    ...path,
    id: `${trail.id}/${index}`,
    trail,
  }));
}

export function indexMap(map: PropertyMap): IndexedMap {
  const segments = map.trails.flatMap(trail =>
    trail.segments.map((segment, segmentIndex) => ({
      trail,
      segment,
      segmentIndex,
    })),
  );
  return {
    ...map,
    searchPaths: createSpatialSearch(
      map.trails.flatMap(buildTrailPaths),
      path => path.bounds,
    ),
    searchSegments: createSpatialSearch(segments, ({ segment }) =>
      calculateBounds(segment.coordinates),
    ),
    searchFeatures: createSpatialSearch(
      rankFeatures(map.mapFeatures),
      ({ feature }) => getBoundsAround(feature, 0),
    ),
  };
}
