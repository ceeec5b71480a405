import { useStore } from 'zustand';
import { useServices, useStores } from '../context/AppContext';
import { usePermissionStatus, useRequestPermission } from './usePermission';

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
