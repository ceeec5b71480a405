import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../context/AppContext';
import { getActiveAlerts } from '../domain/alerts';
import { findById } from '../domain/collections';
import {
  EMPTY_CATALOG,
  type Alert,
  type Catalog,
  type Property,
} from '../domain/content';
import { getOpenStatus, type OpenStatus } from '../domain/hours';
import { useNow } from './useDevice';

/** Returns one stored collection; empty until the catalog is available. */
export function useCollection<Name extends keyof Catalog>(
  name: Name,
): Catalog[Name] {
  return useStore(
    useStores().catalog.store,
    ({ cache }) => (cache?.catalog ?? EMPTY_CATALOG)[name],
  );
}

export function useCatalogStatus(): 'loading' | 'failed' | 'ready' {
  return useStore(useStores().catalog.store, state => {
    if (state.cache) {
      return 'ready';
    }
    return state.hasRefreshFailed && !state.isRefreshing ? 'failed' : 'loading';
  });
}

export function useIsRefreshing(): boolean {
  return useStore(useStores().catalog.store, state => state.isRefreshing);
}

/** Returns the refresh that the visitor asks for. It never rejects. */
export function useRefresh(): () => Promise<void> {
  const { catalog } = useStores();
  return useCallback(
    () => catalog.refreshCatalog({ shouldReshuffle: true }),
    [catalog],
  );
}

export function useProperty(propertyId: string): Property | undefined {
  return findById(useCollection('properties'), propertyId);
}

export function useRegionName(regionId: string): string | undefined {
  return findById(useCollection('regions'), regionId)?.name;
}

/** Returns the active alerts in display order, of one property or of all. */
export function useActiveAlerts(propertyId?: string): Alert[] {
  const alerts = useCollection('alerts');
  const now = useNow();
  return useMemo(
    () =>
      getActiveAlerts(
        propertyId
          ? alerts.filter(alert => alert.propertyId === propertyId)
          : alerts,
        now,
      ),
    [alerts, propertyId, now],
  );
}

export function useOpenStatus(property: Property): OpenStatus {
  const alerts = useCollection('alerts');
  const now = useNow();
  return useMemo(
    () => getOpenStatus(property, alerts, now),
    [property, alerts, now],
  );
}
