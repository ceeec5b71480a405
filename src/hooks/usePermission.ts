import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useFeedback, useServices, useStores } from '../context/AppContext';
import type { PermissionName, PermissionStatus } from '../services/permissions';

const REASONS: Record<PermissionName, { title: string; message: string }> = {
  location: {
    title: 'Use your location?',
    message:
      'See the nearest places first, and where you are on the trail. Your location never leaves this phone.',
  },
  camera: {
    title: 'Use your camera?',
    message:
      'Scan the barcode on your pass instead of typing it. No photo is saved or sent.',
  },
  notifications: {
    title: 'Hear about closures?',
    message:
      'Get a notification when one of your favorite places closes or posts an alert.',
  },
};

/** Returns null until the status has been checked. */
export function usePermissionStatus(
  name: PermissionName,
): PermissionStatus | null {
  return useStore(useStores().permissions.store, statuses => statuses[name]);
}

/**
 * Returns a function that gives the reason and then shows the system prompt or,
 * after a denial, offers the system settings. It resolves to whether the
 * permission is now granted.
 */
export function useRequestPermission(): (
  name: PermissionName,
) => Promise<boolean> {
  const services = useServices();
  const { permissions } = useStores();
  const { requestConfirmation } = useFeedback();
  return useCallback(
    async name => {
      const status = permissions.store.getState()[name];
      if (status === 'granted') {
        return true;
      }
      const isConfirmed = await requestConfirmation({
        ...REASONS[name],
        confirmLabel: status === 'denied' ? 'Open Settings' : 'Continue',
        cancelLabel: 'Not now',
      });
      if (!isConfirmed) {
        return false;
      }
      // A recorded denial can be outdated ("Ask next time"), and a request that
      // the system will not show returns at once, so it is always tried first.
      const isGranted = await permissions.requestPermission(name);
      if (!isGranted && status === 'denied') {
        await services.permissions.openSettings();
      }
      return isGranted;
    },
    [services, permissions, requestConfirmation],
  );
}
