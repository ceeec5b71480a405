import { createMapFeature } from '../../../test/support/factories';
import { formatCoordinates, formatWalkingDistance } from './mapText';
import {
  describeDaylight,
  findNearestFeature,
  getCompassDirection,
} from './surroundings';

const ORIGIN = { lat: 42, lng: -74 };

test.each([
  ['north', 42.01, -74],
  ['northeast', 42.01, -73.987],
  ['east', 42, -73.99],
  ['south', 41.99, -74.0001],
  ['southwest', 41.99, -74.013],
  ['west', 42, -74.01],
  ['northwest', 42.01, -74.013],
])('%s is the direction of %d, %d', (expected, lat, lng) => {
  expect(getCompassDirection(ORIGIN, { lat, lng })).toBe(expected);
});

test('the nearest parking skips a closed one', () => {
  const mapFeatures = [
    createMapFeature({ id: 'closed' }),
    createMapFeature({ id: 'open', lng: -73.98 }),
  ];

  const nearest = findNearestFeature(
    [{ mapFeatures }],
    'parking',
    ORIGIN,
    new Set(['closed']),
  );

  expect(nearest.id).toBe('open');
});

test.each([
  // Sunset in Albany on June 21 is at 20:36.
  ['2027-06-21T18:30-04:00', '2 hr 6 min until sunset', /^Sunset at 8:36 PM$/],
  ['2027-06-21T22:00-04:00', 'The sun is down', /^Sunrise at 5:1\d AM$/],
  ['2027-06-21T03:00-04:00', 'The sun is down', /^Sunrise at 5:1\d AM$/],
])('daylight in Albany at %s: %s', (now, title, detail) => {
  expect(
    describeDaylight(
      { lat: 42.65, lng: -73.76 },
      new Date(now),
      'America/New_York',
    ),
  ).toEqual({
    title,
    detail: expect.stringMatching(detail),
  });
});

test('the polar summer has no sunset', () => {
  const daylight = describeDaylight(
    { lat: 71.3, lng: -156.8 },
    new Date('2027-06-21T20:00Z'),
    'America/Anchorage',
  );

  expect(daylight.title).toBe("The sun doesn't set today");
});

test.each([
  [76.2, 'mi', '250 ft'],
  [76.2, 'km', '75 m'],
  [0, 'mi', '10 ft'],
  [826, 'mi', '0.5 mi'],
])('%d m in %s reads "%s"', (meters, units, expected) => {
  expect(formatWalkingDistance(meters, units)).toBe(expected);
});

test('coordinates name their hemispheres', () => {
  expect(formatCoordinates({ lat: -14.25, lng: 170.5 })).toBe(
    '14.25000°\u00A0S, 170.50000°\u00A0E',
  );
});
