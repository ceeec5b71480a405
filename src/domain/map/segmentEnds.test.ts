import { createSegment, createTrail } from '../../../test/support/factories';
import { getSegmentEndNames } from './segmentEnds';

function createLine(name: string, ...latitudes: number[]) {
  return createSegment({ name, coordinates: latitudes.map(lat => [-74, lat]) });
}

function getEndNames(segment, ...neighbors) {
  return getSegmentEndNames(
    segment,
    createTrail({ segments: [segment, ...neighbors] }),
  );
}

const NEIGHBOR = createLine('Falls to Summit', 42.01, 42.02);

test('a segment drawn in the order of its name uses that order', () => {
  expect(getEndNames(createLine('Lot to Falls', 42, 42.01), NEIGHBOR)).toEqual([
    'Lot',
    'Falls',
  ]);
});

test('a segment drawn against its name swaps the names', () => {
  expect(getEndNames(createLine('Lot to Falls', 42.01, 42), NEIGHBOR)).toEqual([
    'Falls',
    'Lot',
  ]);
});

test('a segment whose direction no neighbor confirms uses the compass', () => {
  expect(getEndNames(createLine('Lot to Falls', 42, 42.01))).toEqual([
    'its south end',
    'its north end',
  ]);
});

test('a loop has a start and an end', () => {
  expect(getEndNames(createLine('', 42, 42.01, 42))).toEqual([
    'its start',
    'its end',
  ]);
});
