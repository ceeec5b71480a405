import type { Bounds, Property } from '../content';
import { calculateDistanceM, type LatLng } from '../distance';
import {
  calculateBounds,
  clampToBounds,
  getBoundsAround,
  getPropertyBounds,
} from './bounds';
import { fitBounds, MIN_ZOOM, type Camera, type Size } from './camera';

/** What the camera shows until the visitor moves the map, which makes it `free`. */
export type CameraTarget =
  | { kind: 'free' }
  | { kind: 'fixed'; camera: Camera }
  | { kind: 'bounds'; bounds: Bounds }
  /** The selected trail or segment, or its property until the geometry loads. */
  | { kind: 'trail' }
  /** A null `zoom` keeps the nearest property in view, or all without a position. */
  | { kind: 'visitor'; zoom: number | null };

export interface CameraContext {
  properties: readonly Property[];
  position: (LatLng & { accuracyM: number }) | null;
  trailBounds: Bounds | null;
  /** The part of the map that no control or sheet covers. */
  size: Size;
}

export const WALKING_ZOOM = 15;
const MIN_VISITOR_ZOOM = 5;
const APPROXIMATE_ACCURACY_M = 500;
/** A whole state needs the room, so it may reach under the controls. */
const OVERVIEW_EXTRA_WIDTH = 80;

/** Returns the view of the whole park system. */
export function getOverviewCamera(
  properties: readonly Property[],
  size: Size,
): Camera {
  return properties.length === 0
    ? { center: { lat: 0, lng: 0 }, zoom: MIN_ZOOM }
    : fitBounds(calculateBounds(properties.map(({ lat, lng }) => [lng, lat])), {
        ...size,
        width: size.width + OVERVIEW_EXTRA_WIDTH,
      });
}

function getNearestPropertyZoom(
  position: LatLng,
  { properties, size }: CameraContext,
): number {
  const distanceM = properties.reduce((minimum, property) => {
    const edge = clampToBounds(position, getPropertyBounds(property));
    return Math.min(minimum, calculateDistanceM(position, edge));
  }, 500_000);
  const { zoom } = fitBounds(getBoundsAround(position, distanceM * 2), size);
  return Math.min(Math.max(Math.floor(zoom), MIN_VISITOR_ZOOM), WALKING_ZOOM);
}

/** Returns the closest zoom at which an approximate position's circle still fits. */
function getAccuracyZoom(
  position: LatLng & { accuracyM: number },
  size: Size,
): number {
  return position.accuracyM > APPROXIMATE_ACCURACY_M
    ? Math.floor(
        fitBounds(getBoundsAround(position, position.accuracyM), size).zoom,
      )
    : Infinity;
}

/** Returns null when the camera must stay where it is. */
export function resolveCamera(
  target: CameraTarget,
  context: CameraContext,
): Camera | null {
  const { properties, position, trailBounds, size } = context;
  switch (target.kind) {
    case 'free':
      return null;
    case 'fixed':
      return target.camera;
    case 'bounds':
      return fitBounds(target.bounds, size);
    case 'trail':
      return trailBounds && fitBounds(trailBounds, size);
    case 'visitor':
      if (!position) {
        return target.zoom ? null : getOverviewCamera(properties, size);
      }
      return {
        center: { lat: position.lat, lng: position.lng },
        zoom: Math.min(
          target.zoom ?? getNearestPropertyZoom(position, context),
          getAccuracyZoom(position, size),
        ),
      };
  }
}
