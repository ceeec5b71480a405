import { useState, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { getOverviewCamera } from '../../domain/map/cameraTarget';
import { createMapStore, MapStoreContext } from '../../hooks/map/mapStore';
import { useCollection } from '../../hooks/useCatalog';

/** Starts on the whole park system, at the window's size until the first layout. */
export function MapStoreProvider({ children }: PropsWithChildren) {
  const properties = useCollection('properties');
  const { width, height } = useWindowDimensions();
  const [mapStore] = useState(() => {
    const size = { width, height };
    return createMapStore(getOverviewCamera(properties, size), size);
  });
  return <MapStoreContext value={mapStore}>{children}</MapStoreContext>;
}
