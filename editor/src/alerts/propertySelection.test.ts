import { expect, test } from 'vitest';

import { EAST_PARK, WEST_PARK } from '../../test/renderConsole';
import {
  collapseRegions,
  expandRegions,
  getRegionOptions,
} from './propertySelection';

const ISLAND_PARK = {
  ...EAST_PARK,
  id: 'island',
  regionId: 'coast',
  regionName: 'Coast',
};
const regions = getRegionOptions([EAST_PARK, WEST_PARK, ISLAND_PARK]);

test('a region expands to its properties, each once', () => {
  expect(expandRegions(['east', 'region:lakes'], regions)).toEqual([
    'east',
    'west',
  ]);
});

test('all properties of a region show as that region', () => {
  expect(collapseRegions(['island', 'west', 'east'], regions)).toEqual([
    'region:lakes',
    'island',
  ]);
});

test('part of a region shows as properties', () => {
  expect(collapseRegions(['west'], regions)).toEqual(['west']);
});
