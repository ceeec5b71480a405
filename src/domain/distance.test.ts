import { createSegment, createTrail } from '../../test/support/factories';
import {
  calculateLengthM,
  calculateTrailLengthM,
  formatDistance,
} from './distance';

test('coordinates are longitude first', () => {
  expect(
    calculateLengthM([
      [-74, 42],
      [-73.99, 42],
    ]),
  ).toBeCloseTo(826, 0);
});

test('one degree of latitude matches an Earth radius of 6,371,000 m', () => {
  expect(
    calculateLengthM([
      [0, 0],
      [0, 0.5],
      [0, 1],
    ]),
  ).toBeCloseTo((6_371_000 * Math.PI) / 180);
});

test('a line of one point has no length', () => {
  expect(calculateLengthM([[-74, 42]])).toBe(0);
});

test('a trail sums meters before rounding', () => {
  const segments = [
    createSegment({ lengthM: 140 }),
    createSegment({ lengthM: 140 }),
  ];
  expect(
    formatDistance(calculateTrailLengthM(createTrail({ segments })), 'km'),
  ).toBe('0.3 km');
});

test.each([
  [1609.344, 'mi', '1.0 mi'],
  [2224, 'km', '2.2 km'],
  [60, 'mi', '< 0.1 mi'],
] as const)('%d m in %s reads "%s"', (meters, units, expected) => {
  expect(formatDistance(meters, units)).toBe(expected);
});
