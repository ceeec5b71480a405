import { getOpenStatus } from '../../src/domain/hours';
import { createSampleContent } from '.';
import { isOnLand } from './geography';

const NOW = new Date('2027-07-06T15:00:00Z');
const content = createSampleContent(NOW);

function countDistinct(values) {
  return new Set(values).size;
}

test('has at least 250 properties, each with its own name and summary', () => {
  const { properties } = content;

  expect(properties.length).toBeGreaterThanOrEqual(250);
  expect(countDistinct(properties.map(({ id }) => id))).toBe(properties.length);
  expect(countDistinct(properties.map(({ summary }) => summary))).toBe(
    properties.length,
  );
});

test('has all six property types', () => {
  expect(countDistinct(content.properties.map(({ type }) => type))).toBe(6);
});

test('has all nine map feature kinds', () => {
  expect(countDistinct(content.mapFeatures.map(({ kind }) => kind))).toBe(9);
});

test('has every difficulty, and unrated trails', () => {
  expect(new Set(content.trails.map(({ difficulty }) => difficulty))).toEqual(
    new Set(['easy', 'moderate', 'hard', null]),
  );
});

test('starts every side trail at a junction of the main trail', () => {
  const disconnectedTrails = content.trails.filter(trail => {
    const mainTrail = content.trails.find(
      ({ propertyId }) => propertyId === trail.propertyId,
    );
    const junctions = mainTrail.segments.flatMap(({ coordinates }) => [
      String(coordinates.at(0)),
      String(coordinates.at(-1)),
    ]);
    return !junctions.includes(String(trail.segments[0].coordinates[0]));
  });

  expect(disconnectedTrails).toEqual([]);
});

test.each([
  ['Albany', [-73.8, 42.66], true],
  ['Lake Ontario', [-77.5, 43.5], false],
  ['Seneca Lake', [-76.92, 42.66], false],
  ['Scranton, Pennsylvania', [-75.66, 41.41], false],
])('isOnLand classifies %s', (_name, coordinate, expected) => {
  expect(isOnLand(coordinate)).toBe(expected);
});

test.each(['2027-01-12T16:00:00Z', '2027-07-06T15:00:00Z'])(
  'has most properties open at 11 AM on %s',
  instant => {
    const openProperties = content.properties.filter(
      property =>
        getOpenStatus(property, [], new Date(instant)).state === 'open',
    );

    expect(openProperties.length).toBeGreaterThan(200);
  },
);

test('schedules one spotlight event, for the next Saturday at 7:30 PM', () => {
  const spotlights = content.events.filter(({ isSpotlight }) => isSpotlight);

  expect(spotlights.map(({ start }) => start)).toEqual([
    '2027-07-10T23:30:00.000Z',
  ]);
});

test('creates the same trails on any date', () => {
  const laterContent = createSampleContent(new Date('2031-02-28T03:00:00Z'));

  expect(JSON.stringify(laterContent.trails)).toBe(
    JSON.stringify(content.trails),
  );
});

test.each(['2027-01-13T16:00:00Z', '2027-07-06T15:00:00Z'])(
  'starts every event while its property is open, when created on %s',
  instant => {
    const { events, properties } = createSampleContent(new Date(instant));

    const eventsWhileClosed = events.filter(({ propertyId, start }) => {
      const property = properties.find(({ id }) => id === propertyId);
      return getOpenStatus(property, [], new Date(start)).state !== 'open';
    });

    expect(eventsWhileClosed.map(({ title }) => title)).toEqual([]);
  },
);
