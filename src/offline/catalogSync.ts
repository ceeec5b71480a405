import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';
import { COLLECTION_NAMES, EMPTY_CATALOG } from '../domain/content';
import type { Clock } from '../services/system';
import {
  readCatalog,
  writeCatalogChanges,
  type CachedCatalog,
} from './catalogCache';
import type { RecordStorage } from './recordStorage';
import { coalesceRuns } from './tasks';

export interface CatalogState {
  /** What is stored on the phone; null before the first successful refresh. */
  cache: CachedCatalog | null;
  isRefreshing: boolean;
  /** Whether the most recent refresh failed. */
  hasRefreshFailed: boolean;
  /** Decides which must-sees Home shows. */
  shuffleSeed: number;
}

export interface CatalogSync {
  store: StoreApi<CatalogState>;
  /** Reads the stored catalog, unless it is loaded. Never rejects. */
  loadCache(): Promise<void>;
  /** Never rejects: a failure sets `hasRefreshFailed` and keeps the cache. */
  refreshCatalog(options?: { shouldReshuffle: boolean }): Promise<void>;
  /** Refreshes again if the last refresh failed. */
  retryIfFailed(): void;
}

export function createCatalogSync(
  api: ApiClient,
  records: RecordStorage,
  clock: Clock,
): CatalogSync {
  const store = createStore<CatalogState>(() => ({
    cache: null,
    isRefreshing: false,
    hasRefreshFailed: false,
    shuffleSeed: Math.random(),
  }));

  const loadCache = coalesceRuns(async () => {
    if (store.getState().cache) {
      return;
    }
    // An unreadable cache is read again, or replaced, by the next refresh.
    const storedCache = await readCatalog(records).catch(() => null);
    store.setState(({ cache }) => ({ cache: cache ?? storedCache }));
  });

  async function downloadChanges(
    cache: CachedCatalog | null,
  ): Promise<CachedCatalog> {
    const { revision, ...collections } = await api.getCatalogChanges(
      cache?.revision ?? null,
    );
    const missingNames = COLLECTION_NAMES.filter(name => !collections[name]);
    if (!cache && missingNames.length > 0) {
      throw new Error(
        `Full content response lacks: ${missingNames.join(', ')}`,
      );
    }
    const syncInfo = { revision, lastSyncAt: clock.getNow().toISOString() };
    await writeCatalogChanges(records, collections, syncInfo);

    // An unchanged catalog keeps its identity, so screens do not render again.
    const previous = cache?.catalog ?? EMPTY_CATALOG;
    const isUnchanged = missingNames.length === COLLECTION_NAMES.length;
    const catalog = isUnchanged ? previous : { ...previous, ...collections };
    return { ...syncInfo, catalog };
  }

  const runRefresh = coalesceRuns(async () => {
    store.setState({ isRefreshing: true });
    await loadCache();
    try {
      const cache = await downloadChanges(store.getState().cache);
      store.setState({ cache, isRefreshing: false, hasRefreshFailed: false });
    } catch {
      store.setState({ isRefreshing: false, hasRefreshFailed: true });
    }
  });

  return {
    store,
    loadCache,
    async refreshCatalog(options) {
      await runRefresh();
      if (options?.shouldReshuffle && !store.getState().hasRefreshFailed) {
        store.setState({ shuffleSeed: Math.random() });
      }
    },
    retryIfFailed() {
      if (store.getState().hasRefreshFailed) {
        runRefresh();
      }
    },
  };
}
