import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { CatalogGate } from '../components/catalog/CatalogGate';
import { CatalogRefreshControl } from '../components/catalog/CatalogRefreshControl';
import { OfflineBanner } from '../components/catalog/OfflineBanner';
import { EmptyState } from '../components/common/EmptyState';
import { Screen, screenStyles } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SkeletonRows } from '../components/common/Skeleton';
import { FavoriteRow } from '../components/favorites/FavoriteRow';
import { PROPERTY_CARD_IMAGE_SIZE } from '../components/property/PropertyCard';
import { useStores } from '../context/AppContext';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useCatalogStatus } from '../hooks/useCatalog';
import { useLastSync } from '../hooks/useLastSync';
import { useLocationUpdates } from '../hooks/useLocation';
import { useOpenTab } from '../hooks/useOpenTab';
import { ILLUSTRATIONS } from '../styles/illustrations';

const SKELETON = (
  <SkeletonRows rowCount={3} imageSize={PROPERTY_CARD_IMAGE_SIZE} />
);

function NoFavoriteRows() {
  const { store, loadValue } = useStores().favorites;
  const { status, value: favorites } = useStore(store);
  const openTab = useOpenTab();
  if (status === 'failed') {
    return (
      <EmptyState
        illustration={ILLUSTRATIONS.lakeDusk}
        title="Can't open your favorites"
        message="This phone's storage didn't answer. Nothing was changed."
        actionLabel="Retry"
        onAction={loadValue}
      />
    );
  }
  if (status === 'loading' || favorites.length > 0) {
    return <CatalogGate skeleton={SKELETON}>{SKELETON}</CatalogGate>;
  }
  return (
    <EmptyState
      illustration={ILLUSTRATIONS.trailDay}
      title="No favorites yet"
      message="Tap the heart on any place to get its updates."
      actionLabel="Explore places"
      onAction={() => openTab({ screen: 'Explore' })}
    />
  );
}

export function FavoritesScreen() {
  const bottomPadding = useBottomPadding();
  const favorites = useStore(useStores().favorites.store, state => state.value);
  const isCatalogReady = useCatalogStatus() === 'ready';
  const { isStale } = useLastSync();
  useLocationUpdates('coarse');
  return (
    <Screen>
      <ScreenHeader title="Favorites" />
      <FlatList
        data={isCatalogReady ? favorites : []}
        keyExtractor={favorite => favorite.propertyId}
        renderItem={({ item }) => <FavoriteRow favorite={item} />}
        ListHeaderComponent={isStale ? OfflineBanner : undefined}
        ListEmptyComponent={NoFavoriteRows}
        contentContainerStyle={[screenStyles.content, bottomPadding]}
        refreshControl={<CatalogRefreshControl />}
      />
    </Screen>
  );
}
