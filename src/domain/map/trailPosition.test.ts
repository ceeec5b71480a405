import { createSegment, createTrail } from '../../../test/support/factories';
import { indexMap } from './indexedMap';
import {
  findNearestTrailPoint,
  getSegmentProgress,
  getTrailProgress,
} from './trailPosition';

// Each is 1,112 m long. There is a gap between the two.
const SOUTH = createSegment({ id: 'south' });
const NORTH = createSegment({
  id: 'north',
  coordinates: [
    [-74, 42.05],
    [-74, 42.06],
  ],
});

function findPoint(lat, lng, radiusM = 8000) {
  const trails = [createTrail({ segments: [SOUTH, NORTH] })];
  const map = indexMap({
    propertyId: 'heron-lake',
    mapUpdatedAt: null,
    trails,
    mapFeatures: [],
  });
  return findNearestTrailPoint([map], { lat, lng }, radiusM);
}

test('the distance is measured to the line, not to its vertices', () => {
  expect(findPoint(42.005, -73.99).distanceM).toBeCloseTo(826, 0);
});

test('a gap between segments is not part of the trail', () => {
  expect(findPoint(42.03, -74, 50)).toBeNull();
});

test('the nearer of two segments is found', () => {
  expect(findPoint(42.04, -74).segment).toBe(NORTH);
});

test('a quarter along a segment, 278 m are behind and 834 m ahead', () => {
  expect(getSegmentProgress(findPoint(42.0525, -74))).toEqual({
    fromStartM: expect.closeTo(278, 0),
    toEndM: expect.closeTo(834, 0),
  });
});

test('a trail with a gap has no overall progress', () => {
  expect(getTrailProgress(findPoint(42.0525, -74))).toBeNull();
});
