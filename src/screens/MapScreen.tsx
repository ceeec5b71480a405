import { ScrollView } from 'react-native';
import { CatalogGate } from '../components/catalog/CatalogGate';
import { Screen, screenStyles } from '../components/common/Screen';
import { Skeleton, SkeletonBlock } from '../components/common/Skeleton';
import { MapStoreProvider } from '../components/map/MapStoreProvider';
import { TrailMap } from '../components/map/TrailMap';
import { useCatalogStatus } from '../hooks/useCatalog';
import type { TabScreenProps } from '../navigation/routes';

function MapSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={46} />
      <SkeletonBlock height={480} />
      <SkeletonBlock height={120} />
    </Skeleton>
  );
}

export function MapScreen(screenProps: TabScreenProps<'Map'>) {
  if (useCatalogStatus() !== 'ready') {
    return (
      <Screen>
        <ScrollView contentContainerStyle={screenStyles.content}>
          <CatalogGate skeleton={<MapSkeleton />} />
        </ScrollView>
      </Screen>
    );
  }
  return (
    <MapStoreProvider>
      <TrailMap {...screenProps} />
    </MapStoreProvider>
  );
}
