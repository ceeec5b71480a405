import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../context/AppContext';
import type { Property, PropertyMap } from '../domain/content';

export type PropertyMapResult =
  | { status: 'ready'; map: PropertyMap }
  /** `none`: it has no map data. `unavailable`: not downloaded yet. */
  | { status: 'none' | 'loading' | 'unavailable' };

interface ReadResult {
  propertyId: string;
  revision: string | null | undefined;
  map: PropertyMap | null;
}

/** Reads a property's stored map, and downloads it first if it is outdated. */
export function usePropertyMap({
  id,
  mapUpdatedAt,
}: Property): PropertyMapResult {
  const { maps } = useStores();
  const revision = useStore(maps.store, state => state.revisions.get(id));
  const isAwaitingDownload = useStore(
    maps.store,
    state => state.isDownloading && !state.revisions.has(id),
  );
  const [read, setRead] = useState<ReadResult | null>(null);

  useEffect(() => {
    if (!mapUpdatedAt) {
      return;
    }
    let isCurrent = true;
    maps.prioritizeMap(id);
    maps.readMap(id).then(map => {
      if (isCurrent) {
        setRead({ propertyId: id, revision, map });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [maps, id, mapUpdatedAt, revision]);

  if (!mapUpdatedAt) {
    return { status: 'none' };
  }
  if (read?.propertyId === id && read.map) {
    return { status: 'ready', map: read.map };
  }
  const isReading = read?.propertyId !== id || read.revision !== revision;
  return {
    status: isReading || isAwaitingDownload ? 'loading' : 'unavailable',
  };
}
