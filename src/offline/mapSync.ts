import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  isConnectionError,
  isTransientError,
  type ApiClient,
} from '../api/client';
import { findById } from '../domain/collections';
import type { Property, PropertyMap } from '../domain/content';
import {
  readMapRevisions,
  readStoredMap,
  removeStoredMaps,
  writeStoredMap,
  type MapRevisions,
} from './mapCache';
import type { RecordStorage } from './recordStorage';
import { coalesceRuns } from './tasks';

const CONCURRENT_DOWNLOAD_COUNT = 3;

export interface MapSyncState {
  /** A property is absent until its map is stored. */
  revisions: MapRevisions;
  isDownloading: boolean;
}

export interface MapSync {
  store: StoreApi<MapSyncState>;
  /** Stores every outdated map and removes obsolete ones. Never rejects. */
  syncMaps(): Promise<void>;
  /** Syncs again if the last sync met a transient error. */
  retryIfFailed(): void;
  /** Makes this property's map the next download, if it is outdated. */
  prioritizeMap(propertyId: string): void;
  /** Reads from storage only. Resolves to null when no map is stored. */
  readMap(propertyId: string): Promise<PropertyMap | null>;
}

export interface MapSyncSources {
  /** Returns null until the catalog is known. */
  getProperties(): readonly Property[] | null;
  getFavoriteIds(): readonly string[];
}

/** Downloads the open property first, then favorites, then the rest. */
export function createMapSync(
  api: ApiClient,
  records: RecordStorage,
  { getProperties, getFavoriteIds }: MapSyncSources,
): MapSync {
  const store = createStore<MapSyncState>(() => ({
    revisions: new Map(),
    isDownloading: false,
  }));
  let areRevisionsLoaded = false;
  let hasTransientFailure = false;
  let priorityId: string | null = null;

  function updateRevisions(change: (copy: Map<string, string | null>) => void) {
    const revisions = new Map(store.getState().revisions);
    change(revisions);
    store.setState({ revisions });
  }

  async function removeObsoleteMaps(properties: readonly Property[]) {
    const obsoleteIds = [...store.getState().revisions.keys()].filter(
      id => !findById(properties, id)?.mapUpdatedAt,
    );
    if (obsoleteIds.length > 0) {
      await removeStoredMaps(records, obsoleteIds);
      updateRevisions(copy => obsoleteIds.forEach(id => copy.delete(id)));
    }
  }

  function takeNextId(pendingIds: Set<string>): string | undefined {
    const [firstId] = pendingIds;
    const nextId =
      [priorityId, ...getFavoriteIds()].find(id => id && pendingIds.has(id)) ??
      firstId;
    pendingIds.delete(nextId ?? '');
    return nextId;
  }

  async function downloadPendingMaps(pendingIds: Set<string>) {
    for (let id = takeNextId(pendingIds); id; id = takeNextId(pendingIds)) {
      try {
        const map = await api.getPropertyMap(id);
        await writeStoredMap(records, map);
        updateRevisions(copy => copy.set(map.propertyId, map.mapUpdatedAt));
      } catch (error) {
        hasTransientFailure ||= isTransientError(error);
        // One bad map does not block the others, but with no connection they
        // would all fail.
        if (isConnectionError(error)) {
          return;
        }
      }
    }
  }

  async function downloadOutdatedMaps(properties: readonly Property[]) {
    const { revisions } = store.getState();
    const pendingIds = new Set(
      properties
        .filter(
          ({ id, mapUpdatedAt }) =>
            mapUpdatedAt && mapUpdatedAt !== revisions.get(id),
        )
        .map(({ id }) => id),
    );
    await Promise.all(
      Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, () =>
        downloadPendingMaps(pendingIds),
      ),
    );
  }

  const syncMaps = coalesceRuns(async () => {
    const properties = getProperties();
    if (!properties) {
      return;
    }
    hasTransientFailure = false;
    store.setState({ isDownloading: true });
    if (!areRevisionsLoaded) {
      // If the revisions are unreadable, every map is downloaded again.
      const revisions = await readMapRevisions(records).catch(() => new Map());
      store.setState({ revisions });
      areRevisionsLoaded = true;
    }
    // A map that cannot be removed now is removed by the next sync.
    await removeObsoleteMaps(properties).catch(() => undefined);
    await downloadOutdatedMaps(properties);
    store.setState({ isDownloading: false });
  });

  return {
    store,
    syncMaps,
    retryIfFailed() {
      if (hasTransientFailure) {
        syncMaps();
      }
    },
    prioritizeMap(propertyId) {
      priorityId = propertyId;
      syncMaps();
    },
    async readMap(propertyId) {
      const map = await readStoredMap(records, propertyId).catch(() => null);
      if (!map && store.getState().revisions.has(propertyId)) {
        // The record is unreadable, so the next sync must replace it.
        updateRevisions(copy => copy.delete(propertyId));
      }
      return map;
    },
  };
}
