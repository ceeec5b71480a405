import type { Bounds } from '../content';
import type { LatLng } from '../distance';
import { getLngScale, METERS_PER_DEGREE } from './bounds';

/** A north-up Web Mercator view. At zoom 0 the world is 256 points wide. */
export interface Camera {
  center: LatLng;
  zoom: number;
}

/** In points. */
export interface Size {
  width: number;
  height: number;
}

/** The area that overlays are selected for: the screen and its surroundings. */
export interface OverlayWindow extends Bounds {
  zoom: number;
}

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 19;
const MAX_FIT_ZOOM = 17;
const WORLD_SIZE_PT = 256;
const OVERSCAN_PT = 128;
const WINDOW_GRID_PT = 128;
const WINDOW_ZOOM_STEP = 0.5;

function getWorldSizePt(zoom: number): number {
  return WORLD_SIZE_PT * 2 ** zoom;
}

/** Returns world coordinates, from 0 to 1 eastward and southward. */
function projectPoint({ lat, lng }: LatLng): { x: number; y: number } {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

function unprojectPoint(x: number, y: number): LatLng {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x - 0.5) * 360,
  };
}

/** Returns the width of one degree of longitude. */
export function getPointsPerDegree(zoom: number): number {
  return getWorldSizePt(zoom) / 360;
}

export function getMetersPerPoint(lat: number, zoom: number): number {
  return (METERS_PER_DEGREE * getLngScale(lat)) / getPointsPerDegree(zoom);
}

/** Returns the camera that shows exactly `bounds` in a view of `size`. */
export function getCameraForBounds(bounds: Bounds, size: Size): Camera {
  const topLeft = projectPoint({ lat: bounds.n, lng: bounds.w });
  const bottomRight = projectPoint({ lat: bounds.s, lng: bounds.e });
  const worldSizePt = Math.min(
    size.width / (bottomRight.x - topLeft.x),
    size.height / (bottomRight.y - topLeft.y),
  );
  return {
    center: unprojectPoint(
      (topLeft.x + bottomRight.x) / 2,
      (topLeft.y + bottomRight.y) / 2,
    ),
    zoom: Math.log2(worldSizePt / WORLD_SIZE_PT),
  };
}

/** Like `getCameraForBounds`, but a tiny area keeps some surroundings. */
export function fitBounds(bounds: Bounds, size: Size): Camera {
  const { center, zoom } = getCameraForBounds(bounds, size);
  return { center, zoom: Math.min(Math.max(zoom, MIN_ZOOM), MAX_FIT_ZOOM) };
}

export function getVisibleBounds({ center, zoom }: Camera, size: Size): Bounds {
  const { x, y } = projectPoint(center);
  const halfWidth = size.width / 2 / getWorldSizePt(zoom);
  const halfHeight = size.height / 2 / getWorldSizePt(zoom);
  const topLeft = unprojectPoint(x - halfWidth, y - halfHeight);
  const bottomRight = unprojectPoint(x + halfWidth, y + halfHeight);
  return {
    n: topLeft.lat,
    w: topLeft.lng,
    s: bottomRight.lat,
    e: bottomRight.lng,
  };
}

/** Snaps to a grid, so that a small camera move returns equal values. */
export function getOverlayWindow(camera: Camera, size: Size): OverlayWindow {
  // The offset keeps a zoom that the map reports as 14.999 in step 15.
  const zoom =
    Math.floor(camera.zoom / WINDOW_ZOOM_STEP + 0.01) * WINDOW_ZOOM_STEP;
  const cellSize = WINDOW_GRID_PT / getWorldSizePt(zoom);
  const { x, y } = projectPoint(camera.center);
  const center = unprojectPoint(
    Math.round(x / cellSize) * cellSize,
    Math.round(y / cellSize) * cellSize,
  );
  const marginPt = 2 * OVERSCAN_PT + WINDOW_GRID_PT;
  const bounds = getVisibleBounds(
    { center, zoom },
    { width: size.width + marginPt, height: size.height + marginPt },
  );
  return { ...bounds, zoom };
}
