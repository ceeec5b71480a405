import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '../context/AppContext';
import {
  calculateDistanceM,
  formatDistance,
  type LatLng,
} from '../domain/distance';
import type { DevicePosition, LocationPrecision } from '../services/location';
import { useIsForeground } from './useDevice';
import { usePermissionStatus } from './usePermission';
import { useSetting } from './useSettings';

/** Less than the 0.1 km that a list shows. */
const LIST_POSITION_STEP_M = 50;

/**
 * Requests positions while the calling screen is visible and location is
 * permitted. It never prompts, and a position does not render the caller again.
 */
export function useLocationUpdates(precision: LocationPrecision): void {
  const { location } = useServices();
  const { device } = useStores();
  const isGranted = usePermissionStatus('location') === 'granted';
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isNeeded = isGranted && isFocused && isForeground;

  useEffect(() => {
    if (!isNeeded) {
      return;
    }
    function storePosition(position: DevicePosition) {
      const { listPosition } = device.getState();
      const hasMoved =
        !listPosition ||
        calculateDistanceM(listPosition, position) > LIST_POSITION_STEP_M;
      device.setState({
        position,
        listPosition: hasMoved ? position : listPosition,
        isLocationSwitchedOff: false,
      });
    }
    // Each watch reports the switch again if it is still off. If it is on, the
    // first position can take a minute.
    device.setState({ isLocationSwitchedOff: false });
    return location.watchPosition(precision, storePosition, () =>
      device.setState({
        isLocationSwitchedOff: true,
        position: null,
        listPosition: null,
      }),
    );
  }, [isNeeded, precision, location, device]);
}

function usePermittedPosition(
  field: 'position' | 'listPosition',
): DevicePosition | null {
  const isGranted = usePermissionStatus('location') === 'granted';
  return useStore(useStores().device, state =>
    isGranted ? state[field] : null,
  );
}

/** Returns the last known position, and renders again on every update. */
export function usePosition(): DevicePosition | null {
  return usePermittedPosition('position');
}

/** Returns a position that changes only after real movement. */
export function useListPosition(): DevicePosition | null {
  return usePermittedPosition('listPosition');
}

/** Returns "7.9 mi", or null when the position is unknown. */
export function useDistanceText(target: LatLng): string | null {
  const position = useListPosition();
  const units = useSetting('units');
  return (
    position && formatDistance(calculateDistanceM(position, target), units)
  );
}
