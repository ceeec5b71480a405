import type { Segment, Trail } from '../content';
import { calculateDistanceM } from '../distance';
import { convertToLatLng } from './bounds';
import { getCompassDirection } from './surroundings';
import { MAX_JUNCTION_GAP_M } from './trailPosition';

/** What to call the first and the last vertex of a segment. */
type EndNames = [start: string, end: string];

function splitName({ name }: Segment): string[] {
  return name.split(' to ');
}

function getEnds({ coordinates }: Segment) {
  return [coordinates[0], coordinates.at(-1)].flatMap(coordinate =>
    coordinate ? [convertToLatLng(coordinate)] : [],
  );
}

/** Returns which end of `segment` alone touches `other`: 0, 1, or null. */
function findJunctionIndex(segment: Segment, other: Segment): number | null {
  const [isAtStart, isAtEnd] = getEnds(segment).map(end =>
    getEnds(other).some(
      otherEnd => calculateDistanceM(end, otherEnd) <= MAX_JUNCTION_GAP_M,
    ),
  );
  return isAtStart === isAtEnd ? null : Number(isAtEnd);
}

/**
 * A line named "A to B" may be drawn from B to A. A neighbor named "B to C"
 * settles it, because the two meet at B.
 */
function findNamedEnds(segment: Segment, { segments }: Trail): EndNames | null {
  const names = splitName(segment);
  const [first, second] = names;
  if (!first || !second || names.length > 2) {
    return null;
  }
  for (const other of segments) {
    const [sharedName, ...furtherNames] = names.filter(name =>
      splitName(other).includes(name),
    );
    const junctionIndex =
      sharedName && furtherNames.length === 0
        ? findJunctionIndex(segment, other)
        : null;
    if (junctionIndex !== null) {
      return names[junctionIndex] === sharedName
        ? [first, second]
        : [second, first];
    }
  }
  return null;
}

function describeEnds(segment: Segment): EndNames {
  const [start, end] = getEnds(segment);
  if (!start || !end || calculateDistanceM(start, end) <= MAX_JUNCTION_GAP_M) {
    return ['its start', 'its end'];
  }
  return [
    `its ${getCompassDirection(end, start)} end`,
    `its ${getCompassDirection(start, end)} end`,
  ];
}

/** Uses the segment's name when its direction is certain, or else the compass. */
export function getSegmentEndNames(segment: Segment, trail: Trail): EndNames {
  return findNamedEnds(segment, trail) ?? describeEnds(segment);
}
