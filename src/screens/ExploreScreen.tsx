import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ComponentRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CatalogGate } from '../components/catalog/CatalogGate';
import { CatalogRefreshControl } from '../components/catalog/CatalogRefreshControl';
import { OfflineBanner } from '../components/catalog/OfflineBanner';
import { ResultSummary } from '../components/catalog/ResultSummary';
import { EmptyState } from '../components/common/EmptyState';
import { Screen, screenStyles } from '../components/common/Screen';
import { TabHeader } from '../components/common/ScreenHeader';
import { SearchField } from '../components/common/SearchField';
import { SkeletonRows } from '../components/common/Skeleton';
import { ExploreFilterBar } from '../components/explore/ExploreFilterBar';
import {
  PROPERTY_CARD_IMAGE_SIZE,
  PropertyCard,
} from '../components/property/PropertyCard';
import type { Property } from '../domain/content';
import { formatCount, joinDetails } from '../domain/labels';
import { useCatalogStatus } from '../hooks/useCatalog';
import { NO_FILTERS, useExplore } from '../hooks/useExplore';
import { useLocationUpdates } from '../hooks/useLocation';
import type { TabScreenProps } from '../navigation/routes';
import { ILLUSTRATIONS } from '../styles/illustrations';
import { SPACING } from '../styles/tokens';

function renderProperty({ item }: { item: Property }) {
  return <PropertyCard property={item} />;
}

export function ExploreScreen({
  navigation,
  route,
}: TabScreenProps<'Explore'>) {
  const explore = useExplore();
  const { filters, filterCount, results, isSortedByDistance, setFilters } =
    explore;
  const isReady = useCatalogStatus() === 'ready';
  const list = useRef<ComponentRef<typeof FlatList<Property>>>(null);
  const requestedRegionId = route.params?.regionId;
  const clearFilters = () => setFilters(NO_FILTERS);
  useLocationUpdates('coarse');
  useScrollToTop(list);

  useEffect(() => {
    if (requestedRegionId) {
      setFilters({ ...NO_FILTERS, regionIds: [requestedRegionId] });
      navigation.setParams({ regionId: undefined });
    }
  }, [requestedRegionId, setFilters, navigation]);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const header = isReady ? (
    <View style={styles.listHeader}>
      <ExploreFilterBar explore={explore} />
      <OfflineBanner />
      <ResultSummary
        text={joinDetails(
          formatCount(results.length, 'place'),
          isSortedByDistance ? 'nearest first' : 'A to Z',
        )}
        isFiltered={filterCount > 0 || filters.query !== ''}
        onClearFilters={clearFilters}
      />
    </View>
  ) : undefined;

  const emptyState = (
    <CatalogGate
      skeleton={
        <SkeletonRows rowCount={5} imageSize={PROPERTY_CARD_IMAGE_SIZE} />
      }
    >
      <EmptyState
        illustration={ILLUSTRATIONS.ridgeDay}
        title="Nothing found"
        message="No places match. Clear filters."
        actionLabel="Clear filters"
        onAction={clearFilters}
      />
    </CatalogGate>
  );

  return (
    <Screen>
      <TabHeader title="Explore" />
      <View style={styles.search}>
        <SearchField
          label="Search parks, sites and trails"
          value={filters.query}
          onChangeText={query => setFilters({ ...filters, query })}
        />
      </View>
      <FlatList
        ref={list}
        data={results}
        renderItem={renderProperty}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        initialNumToRender={7}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenStyles.content}
        refreshControl={<CatalogRefreshControl />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  listHeader: { gap: SPACING.sm },
});
