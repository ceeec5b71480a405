import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient } from '../api/client';
import type { Favorite } from '../domain/favorites';
import type { Settings } from '../domain/settings';
import type { Services } from '../services';
import type { DevicePosition } from '../services/location';
import { createCatalogSync, type CatalogSync } from './catalogSync';
import {
  createRegistrationSync,
  type RegistrationSync,
} from './deviceRegistration';
import { createMapSync, type MapSync } from './mapSync';
import { createPermissionState, type PermissionState } from './permissionState';
import { createRecordStorage, type RecordStorage } from './recordStorage';
import { createStoredValue, type StoredValue } from './storedValue';
import {
  DENIED_PERMISSIONS_FORMAT,
  FAVORITES_FORMAT,
  REGISTERED_TOKEN_FORMAT,
  SETTINGS_FORMAT,
} from './valueFormats';

export interface DeviceState {
  isConnected: boolean;
  isForeground: boolean;
  /** The current time, updated at the start of each minute. */
  now: Date;
  /** The last known position. It is never stored or sent. */
  position: DevicePosition | null;
  /** Follows `position` in steps, so lists do not sort again every second. */
  listPosition: DevicePosition | null;
  /** Whether the phone's own location switch is off. */
  isLocationSwitchedOff: boolean;
}

/** The app's state outside React. Hooks subscribe to the parts that they read. */
export interface Stores {
  records: RecordStorage;
  catalog: CatalogSync;
  maps: MapSync;
  favorites: StoredValue<Favorite[]>;
  settings: StoredValue<Settings>;
  permissions: PermissionState;
  device: StoreApi<DeviceState>;
  registration: RegistrationSync;
}

export function createStores(services: Services): Stores {
  const { config, clock, network, push, storage } = services;
  const api = createApiClient(config.apiBaseUrl, network.httpAdapter);
  const records = createRecordStorage(storage);
  const catalog = createCatalogSync(api, records, clock);
  const favorites = createStoredValue(records, FAVORITES_FORMAT);
  const settings = createStoredValue(records, SETTINGS_FORMAT);
  const permissions = createPermissionState(
    services,
    createStoredValue(records, DENIED_PERMISSIONS_FORMAT),
  );

  const getFavoriteIds = () =>
    favorites.store.getState().value.map(favorite => favorite.propertyId);

  function getSubscribedIds(): string[] | null {
    const { status, value } = settings.store.getState();
    const { notifications } = permissions.store.getState();
    const isKnown =
      status === 'ready' &&
      favorites.store.getState().status === 'ready' &&
      notifications !== null;
    if (!isKnown) {
      return null;
    }
    return value.alertsEnabled && notifications === 'granted'
      ? getFavoriteIds()
      : [];
  }

  return {
    records,
    catalog,
    favorites,
    settings,
    permissions,
    maps: createMapSync(api, records, {
      getProperties: () =>
        catalog.store.getState().cache?.catalog.properties ?? null,
      getFavoriteIds,
    }),
    device: createStore<DeviceState>(() => ({
      isConnected: true,
      isForeground: true,
      now: clock.getNow(),
      position: null,
      listPosition: null,
      isLocationSwitchedOff: false,
    })),
    registration: createRegistrationSync({
      api,
      push,
      clock,
      registeredToken: createStoredValue(records, REGISTERED_TOKEN_FORMAT),
      getSubscribedIds,
    }),
  };
}
