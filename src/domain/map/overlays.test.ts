import {
  createMapFeature,
  createMappedProperty,
  createSegment,
  createTrail,
} from '../../../test/support/factories';
import { indexMap } from './indexedMap';
import { selectLines } from './lines';
import { selectMarkers } from './markers';
import { findVisibleMapIds } from './nearbyProperties';

const WINDOW = { n: 43, s: 41, e: -73, w: -75, zoom: 16 };

function createMap({ trails = [], mapFeatures = [] }) {
  return indexMap({
    propertyId: 'heron-lake',
    mapUpdatedAt: null,
    trails,
    mapFeatures,
  });
}

function createTrailAlong(id, ...lines) {
  return createTrail({
    id,
    segments: lines.map(coordinates => createSegment({ coordinates })),
  });
}

function drawTrails(trails, { window = WINDOW, selected = {} } = {}) {
  return selectLines(window, {
    maps: [createMap({ trails })],
    selected,
    closedTrailIds: new Set(),
  });
}

function drawFeatures(mapFeatures, { zoom = 16, selected = {} } = {}) {
  const sources = {
    properties: [],
    maps: [createMap({ mapFeatures })],
    selected,
    closedFeatureIds: new Set(),
  };
  return selectMarkers({ ...WINDOW, zoom }, sources).map(marker => marker.icon);
}

/** Runs north, with a bend of 16 m at every vertex. */
function createZigzag(vertexCount, lng) {
  return Array.from({ length: vertexCount }, (_, index) => [
    lng + (index % 2) * 0.0002,
    42 + index * 0.0001,
  ]);
}

describe('lines', () => {
  const south = [
    [-74, 42],
    [-74, 42.01],
  ];

  test('the gap between two segments is not drawn', () => {
    const north = [
      [-74, 42.05],
      [-74, 42.06],
    ];

    const lines = drawTrails([createTrailAlong('gap', south, north)]);

    expect(lines.map(line => line.coordinates).sort()).toEqual(
      [south, north].sort(),
    );
  });

  test('connected segments are drawn as one line', () => {
    const lines = drawTrails([
      createTrailAlong('bend', south, [
        [-74, 42.01],
        [-73.99, 42.01],
      ]),
    ]);

    expect(lines.map(line => line.coordinates)).toEqual([
      [...south, [-73.99, 42.01]],
    ]);
  });

  test('a trail outside the window is left out', () => {
    expect(
      drawTrails([
        createTrailAlong('far', [
          [-78, 44],
          [-78, 44.01],
        ]),
      ]),
    ).toEqual([]);
  });

  test('a segment with no line is skipped', () => {
    expect(drawTrails([createTrailAlong('empty', [], [[-74, 42]])])).toEqual(
      [],
    );
  });

  test('bends show close in, and are simplified away far out', () => {
    const trails = [createTrailAlong('zigzag', createZigzag(101, -74))];

    expect(drawTrails(trails)[0].coordinates).toHaveLength(101);
    expect(
      drawTrails(trails, { window: { ...WINDOW, zoom: 10 } })[0].coordinates,
    ).toHaveLength(2);
  });

  test('80,000 vertices are cut to 20,000 with casings, and no trail is lost', () => {
    const trails = Array.from({ length: 100 }, (_, index) =>
      createTrailAlong(`trail-${index}`, createZigzag(800, -74 + index / 1000)),
    );

    const lines = drawTrails(trails);

    expect(
      2 * lines.flatMap(line => line.coordinates).length,
    ).toBeLessThanOrEqual(20_000);
    expect(lines).toHaveLength(100);
  });

  test('past the line limit, the selected trail is still drawn', () => {
    const trails = Array.from({ length: 2000 }, (_, index) =>
      createTrailAlong(`trail-${index}`, south),
    );

    const lines = drawTrails(trails, { selected: { trail: trails[1234] } });

    expect(lines).toHaveLength(600);
    expect(lines.map(line => line.kind)).toContain('selected');
  });
});

describe('markers', () => {
  // 22 m apart.
  const picnic = createMapFeature({
    id: 'picnic',
    kind: 'picnic',
    lat: 42.0002,
  });
  const neighbors = [picnic, createMapFeature()];

  test('of two overlapping icons, the more important one shows', () => {
    expect(drawFeatures(neighbors, { zoom: 14 })).toEqual(['feature-parking']);
  });

  test('both show once they no longer overlap', () => {
    expect(drawFeatures(neighbors, { zoom: 17.5 })).toEqual([
      'feature-parking',
      'feature-picnic',
    ]);
  });

  test('a selected feature shows even where it overlaps', () => {
    expect(
      drawFeatures(neighbors, { zoom: 14, selected: { feature: picnic } }),
    ).toContain('feature-picnic-selected');
  });

  test('1,000 features give 300 markers', () => {
    const features = Array.from({ length: 1000 }, (_, index) =>
      createMapFeature({ id: `feature-${index}`, lat: 42 + index / 1000 }),
    );

    expect(drawFeatures(features)).toHaveLength(300);
  });
});

describe('loaded maps', () => {
  function createPark(id, s, n) {
    return createMappedProperty({ id, mapBounds: { n, s, e: -74, w: -74.01 } });
  }

  test('a large park is drawn at a zoom where a small one is only a pin', () => {
    const parks = [
      createPark('small', 42, 42.01),
      createPark('large', 42, 42.6),
    ];

    expect(findVisibleMapIds(parks, { ...WINDOW, zoom: 9 })).toEqual(['large']);
  });

  test('only the eight nearest the center are loaded', () => {
    const parks = [9, 8, 7, 6, 5, 4, 3, 2, 1].map(rank =>
      createPark(`${rank}`, 42 + rank / 10, 42.01 + rank / 10),
    );

    expect(findVisibleMapIds(parks, WINDOW).join('')).toBe('12345678');
  });
});
