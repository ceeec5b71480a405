import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { shallow, useShallow } from 'zustand/shallow';
import { useStores } from '../../context/AppContext';
import { indexMap, type IndexedMap } from '../../domain/map/indexedMap';

export interface IndexedMaps {
  maps: IndexedMap[];
  /** The ids that were looked up, and have no stored map. */
  missingIds: string[];
}

/**
 * Holds the stored maps of `propertyIds` in memory, and no others. The previous
 * result stays until the next is ready. The first id is downloaded first.
 */
export function useIndexedMaps(propertyIds: readonly string[]): IndexedMaps {
  const { maps: mapSync } = useStores();
  const revisions = useStore(
    mapSync.store,
    useShallow(state => propertyIds.map(id => state.revisions.get(id))),
  );
  const readsByKey = useRef(new Map<string, Promise<IndexedMap | null>>());
  const [maps, setMaps] = useState<IndexedMap[]>([]);
  const [missingIds, setMissingIds] = useState<string[]>([]);

  const [firstId] = propertyIds;
  useEffect(() => {
    if (firstId) {
      mapSync.prioritizeMap(firstId);
    }
  }, [mapSync, firstId]);

  useEffect(() => {
    let isCurrent = true;
    const reads = propertyIds.map((id, index) => {
      const key = `${id}/${revisions[index]}`;
      const read =
        readsByKey.current.get(key) ??
        mapSync.readMap(id).then(map => map && indexMap(map));
      return [key, read] as const;
    });
    readsByKey.current = new Map(reads);

    Promise.all(reads.map(([, read]) => read)).then(results => {
      if (isCurrent) {
        const found = results.filter(map => map !== null);
        const missing = propertyIds.filter((_, index) => !results[index]);
        setMaps(current =>
          shallow(new Set(current), new Set(found)) ? current : found,
        );
        setMissingIds(current =>
          shallow(current, missing) ? current : missing,
        );
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [mapSync, propertyIds, revisions]);

  return { maps, missingIds };
}
