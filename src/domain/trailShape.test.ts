import { createSegment, createTrail } from '../../test/support/factories';
import { buildTrailShapePath } from './trailShape';

test('a northbound trail runs up the middle of the frame', () => {
  expect(buildTrailShapePath(createTrail(), 40, 20)).toBe(
    'M20.0 20.0L20.0 0.0',
  );
});

test('the gap between two segments is not drawn', () => {
  const segments = [
    createSegment({
      coordinates: [
        [-74, 42],
        [-74, 42.01],
      ],
    }),
    createSegment({
      coordinates: [
        [-74, 42.03],
        [-74, 42.04],
      ],
    }),
  ];
  expect(buildTrailShapePath(createTrail({ segments }), 40, 20)).toBe(
    'M20.0 20.0L20.0 15.0M20.0 5.0L20.0 0.0',
  );
});
