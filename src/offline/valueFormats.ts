import { z } from 'zod';
import type { Favorite } from '../domain/favorites';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { PermissionName } from '../services/permissions';
import type { ValueFormat } from './storedValue';

// Visitors' data. A change to a schema needs a new `version` and a migration
// from every released one.

export const FAVORITES_FORMAT: ValueFormat<Favorite[]> = {
  key: 'favorites',
  version: 1,
  schema: z.array(z.object({ propertyId: z.string(), addedAt: z.string() })),
  defaultValue: [],
};

export const SETTINGS_FORMAT: ValueFormat<Settings> = {
  key: 'settings',
  version: 1,
  schema: z.object({
    alertsEnabled: z.boolean(),
    mapLayer: z.enum(['satellite', 'street', 'topo']),
    units: z.enum(['mi', 'km']),
    appearance: z.enum(['system', 'light', 'dark']),
  }),
  defaultValue: DEFAULT_SETTINGS,
};

/** Android cannot report a past denial, so the app records it. */
export const DENIED_PERMISSIONS_FORMAT: ValueFormat<PermissionName[]> = {
  key: 'deniedPermissions',
  version: 1,
  schema: z.array(z.enum(['location', 'camera', 'notifications'])),
  defaultValue: [],
};

/** The token that the server may hold a registration for. */
export const REGISTERED_TOKEN_FORMAT: ValueFormat<string | null> = {
  key: 'registeredPushToken',
  version: 1,
  schema: z.string().nullable(),
  defaultValue: null,
};
