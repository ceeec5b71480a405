import type { PropertyMap } from '../domain/content';
import type { RecordStorage } from './recordStorage';

/** A map of another version counts as missing, and is downloaded again. */
const MAP_VERSION = 1;
const MAP_PREFIX = 'map/';
/** Kept apart from the geometry, so that startup reads none of it. */
const REVISION_PREFIX = 'mapRevision/';

/** The stored `mapUpdatedAt`, by property id. */
export type MapRevisions = ReadonlyMap<string, string | null>;

export async function readMapRevisions(
  records: RecordStorage,
): Promise<MapRevisions> {
  const stored = await records.readRecords(
    await records.listKeys(REVISION_PREFIX),
  );
  return new Map(
    [...stored].map(([key, { version, data }]) => [
      key.slice(REVISION_PREFIX.length),
      version === MAP_VERSION ? (data as string | null) : null,
    ]),
  );
}

export async function readStoredMap(
  records: RecordStorage,
  propertyId: string,
): Promise<PropertyMap | null> {
  const key = MAP_PREFIX + propertyId;
  const record = (await records.readRecords([key])).get(key);
  // The data was validated before it was stored.
  return record?.version === MAP_VERSION ? (record.data as PropertyMap) : null;
}

export function writeStoredMap(
  records: RecordStorage,
  map: PropertyMap,
): Promise<void> {
  const { propertyId, mapUpdatedAt } = map;
  return records.writeRecords({
    [MAP_PREFIX + propertyId]: { version: MAP_VERSION, data: map },
    [REVISION_PREFIX + propertyId]: {
      version: MAP_VERSION,
      data: mapUpdatedAt,
    },
  });
}

export function removeStoredMaps(
  records: RecordStorage,
  propertyIds: string[],
): Promise<void> {
  return records.removeRecords(
    propertyIds.flatMap(id => [REVISION_PREFIX + id, MAP_PREFIX + id]),
  );
}
