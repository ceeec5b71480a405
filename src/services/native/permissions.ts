import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { PermissionService, PermissionStatus } from '../permissions';

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  // The library's `denied` means that a prompt may still be shown.
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

/** The first permission is sufficient; any other is requested with it. */
function getSystemPermissions(
  name: 'location' | 'camera',
): [Permission, ...Permission[]] {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return [name === 'camera' ? IOS.CAMERA : IOS.LOCATION_WHEN_IN_USE];
  }
  return name === 'camera'
    ? [ANDROID.CAMERA]
    : [ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION];
}

export const permissions: PermissionService = {
  async checkPermission(name) {
    const status =
      name === 'notifications'
        ? (await checkNotifications()).status
        : await check(getSystemPermissions(name)[0]);
    return STATUSES[status];
  },

  async requestPermission(name) {
    const systemPermissions = getSystemPermissions(name);
    const statuses = await requestMultiple(systemPermissions);
    return STATUSES[statuses[systemPermissions[0]]] === 'granted';
  },

  openSettings: () => openSettings('application'),
};

export async function requestNotificationPermission(): Promise<boolean> {
  const { status } = await requestNotifications(['alert', 'sound']);
  return STATUSES[status] === 'granted';
}

/**
 * Whether GPS may be requested. Android fails such a request under an
 * approximate-only permission; iOS lowers the accuracy by itself.
 */
export async function canRequestHighAccuracy(): Promise<boolean> {
  return (
    Platform.OS === 'ios' ||
    (await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) === 'granted'
  );
}
