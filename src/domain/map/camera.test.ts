import {
  fitBounds,
  getMetersPerPoint,
  getOverlayWindow,
  getVisibleBounds,
} from './camera';

const PHONE_SIZE = { width: 390, height: 760 };

test('a point at zoom 15 and latitude 60 covers 2.39 m', () => {
  expect(getMetersPerPoint(60, 15)).toBeCloseTo(2.39, 2);
});

test('zoom 0 shows the whole Mercator square in 256 points', () => {
  const bounds = getVisibleBounds(
    { center: { lat: 0, lng: 0 }, zoom: 0 },
    { width: 256, height: 256 },
  );

  expect(bounds).toEqual({
    n: expect.closeTo(85.0511),
    s: expect.closeTo(-85.0511),
    e: 180,
    w: -180,
  });
});

test('a wide area is fitted to the width', () => {
  const camera = fitBounds(
    { n: 0.1, s: -0.1, w: 0, e: 360 / 1024 },
    { width: 256, height: 800 },
  );

  expect(camera.zoom).toBeCloseTo(10);
});

test('a single point is fitted at street zoom, not infinitely close', () => {
  expect(fitBounds({ n: 42, s: 42, e: -74, w: -74 }, PHONE_SIZE).zoom).toBe(17);
});

test.each([5, 12.49, 15, 18.9])(
  'at zoom %d the overlay window covers the screen',
  zoom => {
    const camera = { center: { lat: 42.123, lng: -74.456 }, zoom };
    const visible = getVisibleBounds(camera, PHONE_SIZE);

    const { n, s, e, w } = getOverlayWindow(camera, PHONE_SIZE);

    expect([
      n > visible.n,
      s < visible.s,
      e > visible.e,
      w < visible.w,
    ]).not.toContain(false);
  },
);
