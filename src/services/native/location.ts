import Geolocation from '@react-native-community/geolocation';
import type { LocationPrecision, LocationService } from '../location';
import type { Unsubscribe } from '../types';
import { startLocationSession, type LocationListener } from './locationSession';

interface Watcher extends LocationListener {
  precision: LocationPrecision;
}

/**
 * The geolocation library applies only its first watcher's options, so all
 * watchers share one session at the highest precision that any of them needs.
 */
export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The `playServices` provider reports a lost signal and a disabled location
    // switch with the same error code.
    locationProvider: 'android',
  });

  const watchers = new Set<Watcher>();
  let stopSession: Unsubscribe | null = null;

  function restartSession() {
    stopSession?.();
    stopSession = null;
    if (watchers.size === 0) {
      return;
    }
    const needsFine = [...watchers].some(each => each.precision === 'fine');
    stopSession = startLocationSession(needsFine ? 'fine' : 'coarse', {
      onPosition: position =>
        watchers.forEach(watcher => watcher.onPosition(position)),
      onUnavailable: () => watchers.forEach(watcher => watcher.onUnavailable()),
    });
  }

  return {
    watchPosition(precision, onPosition, onUnavailable) {
      const watcher = { precision, onPosition, onUnavailable };
      watchers.add(watcher);
      restartSession();
      return () => {
        watchers.delete(watcher);
        restartSession();
      };
    },
  };
}
