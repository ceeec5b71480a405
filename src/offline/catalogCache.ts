import { COLLECTION_NAMES, type Catalog } from '../domain/content';
import type { RecordStorage, StoredRecord } from './recordStorage';

/** A cache of another version is discarded, which forces a full download. */
const CATALOG_VERSION = 1;
const KEY_PREFIX = 'catalog/';
const SYNC_RECORD_NAME = 'sync';

export interface SyncInfo {
  revision: string;
  lastSyncAt: string;
}

export interface CachedCatalog extends SyncInfo {
  catalog: Catalog;
}

/** Resolves to null unless every collection is stored in the current format. */
export async function readCatalog(
  records: RecordStorage,
): Promise<CachedCatalog | null> {
  const names = [SYNC_RECORD_NAME, ...COLLECTION_NAMES];
  const stored = await records.readRecords(
    names.map(name => KEY_PREFIX + name),
  );
  const values: Record<string, unknown> = {};
  for (const name of names) {
    const record = stored.get(KEY_PREFIX + name);
    if (record?.version !== CATALOG_VERSION) {
      return null;
    }
    values[name] = record.data;
  }
  // The data was validated before it was stored.
  const { [SYNC_RECORD_NAME]: syncInfo, ...catalog } = values;
  return { ...(syncInfo as SyncInfo), catalog: catalog as Catalog };
}

/** Stores the changed collections and their revision in one transaction. */
export function writeCatalogChanges(
  records: RecordStorage,
  collections: Partial<Catalog>,
  syncInfo: SyncInfo,
): Promise<void> {
  const changedRecords: Record<string, StoredRecord> = {};
  for (const [name, data] of Object.entries({
    ...collections,
    [SYNC_RECORD_NAME]: syncInfo,
  })) {
    changedRecords[KEY_PREFIX + name] = { version: CATALOG_VERSION, data };
  }
  return records.writeRecords(changedRecords);
}
