import { createProperty } from '../../test/support/factories';
import type { LatLng } from './distance';
import { searchProperties, type SearchFilters } from './search';

const PROPERTIES = [
  createProperty({
    id: 'hole',
    name: "Devil's Hole",
    regionId: 'west',
    lat: 43,
  }),
  createProperty({
    id: 'estate',
    name: 'Élan Estate',
    type: 'historic_site',
    regionId: 'east',
    lat: 41,
    amenityIds: ['accessible', 'picnic'],
  }),
  createProperty({
    id: 'falls',
    name: 'Fern Falls',
    regionId: 'north',
    summary: 'A quiet gorge.',
    amenityIds: ['picnic'],
  }),
];

function searchIds(
  filters: Partial<SearchFilters>,
  position: LatLng | null = null,
) {
  const allFilters = { query: '', regionIds: [], types: [], ...filters };
  return searchProperties(PROPERTIES, allFilters, position).map(({ id }) => id);
}

test.each(['devil’s', 'DEVILS', " devil's ", 'devils  hole'])(
  '"%s" finds Devil\'s Hole',
  query => {
    expect(searchIds({ query })).toEqual(['hole']);
  },
);

test('accents are ignored', () => {
  expect(searchIds({ query: 'elan' })).toEqual(['estate']);
});

test('the summary is searched', () => {
  expect(searchIds({ query: 'gorge' })).toEqual(['falls']);
});

test('a query is text, not a pattern', () => {
  expect(searchIds({ query: '.*' })).toEqual([]);
});

test('a result is in any one of the chosen regions', () => {
  expect(searchIds({ regionIds: ['west', 'north'] })).toEqual([
    'hole',
    'falls',
  ]);
});

test('region and type filters both apply', () => {
  expect(searchIds({ regionIds: ['west', 'east'], types: ['park'] })).toEqual([
    'hole',
  ]);
});

test('a result has every chosen amenity', () => {
  expect(searchIds({ amenityIds: ['picnic', 'accessible'] })).toEqual([
    'estate',
  ]);
});

test('without a position, results are sorted by name regardless of accents', () => {
  expect(searchIds({})).toEqual(['hole', 'estate', 'falls']);
});

test('with a position, the nearest comes first', () => {
  expect(searchIds({}, { lat: 41.1, lng: -74 })).toEqual([
    'estate',
    'falls',
    'hole',
  ]);
});
