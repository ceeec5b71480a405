import type { Unsubscribe } from './types';

export interface DevicePosition {
  lat: number;
  lng: number;
  accuracyM: number;
  /** When the position was measured, in epoch milliseconds. */
  timestampMs: number;
}

/**
 * `coarse` saves battery and reports only after real movement. `fine` uses GPS
 * when permitted, and keeps reporting while the phone is stationary.
 */
export type LocationPrecision = 'coarse' | 'fine';

export interface LocationService {
  /**
   * Reports the current position and later ones. Requires the location
   * permission. `onUnavailable` means that the phone's location switch is off.
   */
  watchPosition(
    precision: LocationPrecision,
    onPosition: (position: DevicePosition) => void,
    onUnavailable: () => void,
  ): Unsubscribe;
}
