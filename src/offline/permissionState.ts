import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services';
import type { PermissionName, PermissionStatus } from '../services/permissions';
import type { StoredValue } from './storedValue';

const PERMISSION_NAMES: PermissionName[] = [
  'location',
  'camera',
  'notifications',
];

/** A status is null until it has been checked. */
export type PermissionStatuses = Record<
  PermissionName,
  PermissionStatus | null
>;

export interface PermissionState {
  store: StoreApi<PermissionStatuses>;
  /** Reads every status again, without prompting. Never rejects. */
  checkPermissions(): Promise<void>;
  /** Shows the system prompt, and resolves to whether it is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
}

export function createPermissionState(
  { permissions, push }: Pick<Services, 'permissions' | 'push'>,
  deniedNames: StoredValue<PermissionName[]>,
): PermissionState {
  const store = createStore<PermissionStatuses>(() => ({
    location: null,
    camera: null,
    notifications: null,
  }));

  async function recordDenial(name: PermissionName, isDenied: boolean) {
    if (deniedNames.store.getState().value.includes(name) === isDenied) {
      return;
    }
    await deniedNames
      .updateValue(names =>
        isDenied ? [...names, name] : names.filter(other => other !== name),
      )
      // An unrecorded denial only means that the app asks once more.
      .catch(() => undefined);
  }

  async function checkPermission(name: PermissionName) {
    const status = await permissions
      .checkPermission(name)
      .catch(() => 'denied' as const);
    if (status === 'granted') {
      await recordDenial(name, false);
    }
    const wasDenied = deniedNames.store.getState().value.includes(name);
    store.setState({
      [name]: status === 'undetermined' && wasDenied ? 'denied' : status,
    });
  }

  return {
    store,
    async checkPermissions() {
      await deniedNames.loadValue();
      await Promise.all(PERMISSION_NAMES.map(checkPermission));
    },
    async requestPermission(name) {
      const request =
        name === 'notifications'
          ? push.requestPermission()
          : permissions.requestPermission(name);
      const isGranted = await request.catch(() => false);
      await recordDenial(name, !isGranted);
      store.setState({ [name]: isGranted ? 'granted' : 'denied' });
      return isGranted;
    },
  };
}
