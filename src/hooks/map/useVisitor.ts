import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '../../context/AppContext';
import type { DevicePosition } from '../../services/location';
import { usePosition } from '../useLocation';
import { usePermissionStatus, useRequestPermission } from '../usePermission';

const STALE_POSITION_AGE_MS = 120_000;

export interface Visitor extends DevicePosition {
  isStale: boolean;
}

/** Returns the last position, and renders again on every update. */
export function useVisitor(): Visitor | null {
  const { clock } = useServices();
  const position = usePosition();
  const [stalePosition, setStalePosition] = useState<DevicePosition | null>(
    null,
  );

  useEffect(() => {
    if (position) {
      const ageMs = clock.getNow().getTime() - position.timestampMs;
      const timer = setTimeout(
        () => setStalePosition(position),
        Math.max(STALE_POSITION_AGE_MS - ageMs, 0),
      );
      return () => clearTimeout(timer);
    }
  }, [position, clock]);

  return position && { ...position, isStale: position === stalePosition };
}

export interface LocationAccess {
  /** `unasked`: a prompt can turn it on. `off`: only the system settings can. */
  status: 'checking' | 'unasked' | 'off' | 'on';
  /** Prompts or opens the settings, and resolves to whether location is on. */
  enableLocation(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export function useLocationAccess(): LocationAccess {
  const { permissions } = useServices();
  const permission = usePermissionStatus('location');
  const isSwitchedOff = useStore(
    useStores().device,
    state => state.isLocationSwitchedOff,
  );
  const requestPermission = useRequestPermission();
  const statuses = {
    undetermined: 'unasked',
    denied: 'off',
    granted: isSwitchedOff ? 'off' : 'on',
  } as const;
  return {
    status: permission ? statuses[permission] : 'checking',
    async enableLocation() {
      if (permission === 'granted' && isSwitchedOff) {
        await permissions.openSettings();
        return false;
      }
      return requestPermission('location');
    },
    openSettings: () => permissions.openSettings(),
  };
}
