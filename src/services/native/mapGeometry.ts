import { PixelRatio, Platform } from 'react-native';
import type {
  Camera as NativeCamera,
  LatLng as NativeLatLng,
  Region,
} from 'react-native-maps';
import type { LatLng } from '../../domain/distance';
import {
  getCameraForBounds,
  getMetersPerPoint,
  type Camera,
} from '../../domain/map/camera';

/** Closer in, dashes grow on iOS, where each one is a separate style span. */
const MAX_DASH_ZOOM = 17;

export function convertToNativePoint({ lat, lng }: LatLng): NativeLatLng {
  return { latitude: lat, longitude: lng };
}

export function convertFromNativePoint({
  latitude,
  longitude,
}: NativeLatLng): LatLng {
  return { lat: latitude, lng: longitude };
}

export function convertToNativeCamera({ center, zoom }: Camera): NativeCamera {
  return { center: convertToNativePoint(center), zoom, heading: 0, pitch: 0 };
}

/** `region` is the area within the padding, in a map that is `width` points wide. */
export function convertRegionToCamera(region: Region, width: number): Camera {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const bounds = {
    n: latitude + latitudeDelta / 2,
    s: latitude - latitudeDelta / 2,
    e: longitude + longitudeDelta / 2,
    w: longitude - longitudeDelta / 2,
  };
  return getCameraForBounds(bounds, { width, height: Infinity });
}

/** Returns dash units per point: they are pixels on Android, and meters on iOS. */
export function getDashScale({ center, zoom }: Camera): number {
  if (Platform.OS === 'android') {
    return PixelRatio.get();
  }
  // Rounding keeps the value, and so the lines, unchanged during a pan.
  return getMetersPerPoint(
    Math.round(center.lat),
    Math.min(Math.round(zoom), MAX_DASH_ZOOM),
  );
}
