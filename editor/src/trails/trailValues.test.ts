import { expect, test } from 'vitest';

import { getTrailBody, getTrailValues } from './trailValues';

const SOUTH = {
  id: 's',
  name: 'South',
  lengthM: 1112,
  coordinates: [
    [-74, 42],
    [-74, 42.01],
  ],
};
const NORTH = {
  id: 'n',
  name: 'North',
  lengthM: 1112,
  coordinates: [
    [-74, 42.05],
    [-74, 42.06],
  ],
};
const TRAIL = { name: 'Loop', propertyId: 'east', segments: [SOUTH, NORTH] };

test('editing only the details sends no geometry', () => {
  const values = { ...getTrailValues(TRAIL), name: 'Long Loop' };

  expect(getTrailBody(values, TRAIL).segments).toBeNull();
});

test('a renamed segment keeps its own line after another is removed', () => {
  const values = {
    ...getTrailValues(TRAIL),
    segments: [{ id: 'n', name: 'Summit' }],
  };

  expect(getTrailBody(values, TRAIL).segments).toEqual([
    { ...NORTH, name: 'Summit' },
  ]);
});
