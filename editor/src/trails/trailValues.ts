import type { Segment } from '../../../src/domain/content';
import type { Schemas } from '../api/client';
import { isEqual } from '../forms/mergeValues';

type Trail = Schemas['AdminTrail'] | null;

/** Geometry stays out of the form, which copies its values on every keystroke. */
export function getTrailValues(trail: Trail) {
  return {
    name: trail?.name ?? '',
    propertyId: trail?.propertyId ?? '',
    difficulty: trail?.difficulty ?? null,
    surface: trail?.surface ?? '',
    accessible: trail?.accessible ?? null,
    segments: (trail?.segments ?? []).map(({ id, name }) => ({ id, name })),
  };
}

export type TrailValues = ReturnType<typeof getTrailValues>;

export function indexSegments(trail: Trail): Map<string, Segment> {
  return new Map(trail?.segments.map(segment => [segment.id, segment]));
}

export function getTrailBody(values: TrailValues, trail: Trail) {
  if (isEqual(values.segments, getTrailValues(trail).segments)) {
    // Null keeps the stored geometry, which can be megabytes.
    return { ...values, segments: null };
  }
  const geometryById = indexSegments(trail);
  const segments = values.segments.flatMap(({ id, name }) => {
    const geometry = geometryById.get(id);
    return geometry ? { ...geometry, name } : [];
  });
  return { ...values, segments };
}
