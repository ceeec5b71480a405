import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { DevicePosition, LocationPrecision } from '../location';
import type { Unsubscribe } from '../types';
import { canRequestHighAccuracy } from './permissions';

const REFRESH_INTERVAL_MS = 30_000;
const FIX_TIMEOUT_MS = 25_000;
const DISTANCE_FILTERS_M = { coarse: 250, fine: 0 };
const MAXIMUM_AGES_MS = { coarse: 15 * 60_000, fine: REFRESH_INTERVAL_MS };

export interface LocationListener {
  onPosition(position: DevicePosition): void;
  onUnavailable(): void;
}

/** On iOS, POSITION_UNAVAILABLE is a transient lack of signal. */
function isLocationSwitchedOff(error: GeolocationError): boolean {
  return Platform.OS === 'ios'
    ? error.code === error.PERMISSION_DENIED
    : error.code === error.POSITION_UNAVAILABLE;
}

/**
 * Runs the geolocation library's single native watch, and refreshes it when it
 * is silent: iOS stops reporting a stationary phone, and Android's GPS provider
 * reports nothing indoors.
 */
export function startLocationSession(
  precision: LocationPrecision,
  listener: LocationListener,
): Unsubscribe {
  const maximumAge = MAXIMUM_AGES_MS[precision];
  let watchId: number | null = null;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  let latestTimestampMs = -Infinity;
  let isUnavailable = false;
  let isStopped = false;

  function reportPosition({ coords, timestamp }: GeolocationResponse) {
    if (isStopped) {
      return;
    }
    latestTimestampMs = timestamp;
    if (precision === 'fine') {
      scheduleRefresh();
    } else {
      clearTimeout(refreshTimer);
    }
    listener.onPosition({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      timestampMs: timestamp,
    });
  }

  function reportError(error: GeolocationError) {
    if (!isStopped && isLocationSwitchedOff(error)) {
      isUnavailable = true;
      scheduleRefresh();
      listener.onUnavailable();
    }
  }

  /** Android only: on iOS, `getCurrentPosition` ends a running watch. */
  function requestNetworkPosition() {
    const timestampAtRequestMs = latestTimestampMs;
    Geolocation.getCurrentPosition(
      response => {
        // The watch is more accurate, so its position wins if one has arrived.
        if (latestTimestampMs === timestampAtRequestMs) {
          reportPosition(response);
        }
      },
      reportError,
      { enableHighAccuracy: false, maximumAge, timeout: FIX_TIMEOUT_MS },
    );
  }

  function clearWatch() {
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  async function restartWatch() {
    const enableHighAccuracy =
      precision === 'fine' && (await canRequestHighAccuracy());
    if (isStopped) {
      return;
    }
    clearWatch();
    isUnavailable = false;
    watchId = Geolocation.watchPosition(reportPosition, reportError, {
      enableHighAccuracy,
      distanceFilter: DISTANCE_FILTERS_M[precision],
      maximumAge,
      timeout: FIX_TIMEOUT_MS,
    });
    if (Platform.OS === 'android') {
      requestNetworkPosition();
    }
  }

  function scheduleRefresh() {
    clearTimeout(refreshTimer);
    refreshTimer = setTimeout(() => {
      scheduleRefresh();
      // A restart would interrupt Android's search for satellites.
      if (Platform.OS === 'android' && !isUnavailable) {
        requestNetworkPosition();
      } else {
        restartWatch();
      }
    }, REFRESH_INTERVAL_MS);
  }

  scheduleRefresh();
  restartWatch();

  return () => {
    isStopped = true;
    clearTimeout(refreshTimer);
    clearWatch();
  };
}
