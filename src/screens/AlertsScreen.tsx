import { SectionList, StyleSheet } from 'react-native';
import { AlertCard } from '../components/alerts/AlertCard';
import { AlertGroupHeader } from '../components/alerts/AlertGroupHeader';
import { CatalogGate } from '../components/catalog/CatalogGate';
import { CatalogRefreshControl } from '../components/catalog/CatalogRefreshControl';
import { OfflineBanner } from '../components/catalog/OfflineBanner';
import { EmptyState } from '../components/common/EmptyState';
import { Screen, screenStyles } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SkeletonRows } from '../components/common/Skeleton';
import { groupAlertsByProperty } from '../domain/alerts';
import { useBottomPadding } from '../hooks/useBottomPadding';
import {
  useActiveAlerts,
  useCollection,
  useRefresh,
} from '../hooks/useCatalog';
import { useFavoriteIds } from '../hooks/useFavorites';
import { useLastSync } from '../hooks/useLastSync';
import { ILLUSTRATIONS } from '../styles/illustrations';
import { SPACING } from '../styles/tokens';

function NoAlerts() {
  const { isStale, timeText } = useLastSync();
  const refreshCatalog = useRefresh();
  return (
    <CatalogGate skeleton={<SkeletonRows rowCount={6} imageSize={44} />}>
      <EmptyState
        illustration={ILLUSTRATIONS.lakeDay}
        title={isStale ? `No alerts as of ${timeText}` : 'No alerts right now'}
        message={
          isStale
            ? 'Newer ones will show when you have a signal.'
            : 'Closures and warnings will show here.'
        }
        actionLabel="Check again"
        onAction={refreshCatalog}
      />
    </CatalogGate>
  );
}

export function AlertsScreen() {
  const bottomPadding = useBottomPadding();
  const { isStale } = useLastSync();
  const groups = groupAlertsByProperty(
    useActiveAlerts(),
    useCollection('properties'),
    useFavoriteIds(),
  );
  return (
    <Screen>
      <ScreenHeader title="Alerts" />
      <SectionList
        sections={groups.map(group => ({
          ...group,
          key: group.property.id,
          data: group.alerts,
        }))}
        renderSectionHeader={({ section: { property, isFavorite } }) => (
          <AlertGroupHeader property={property} isFavorite={isFavorite} />
        )}
        renderItem={({ item, section }) => (
          <AlertCard alert={item} property={section.property} />
        )}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={isStale ? OfflineBanner : undefined}
        ListEmptyComponent={NoAlerts}
        initialNumToRender={20}
        contentContainerStyle={[
          screenStyles.content,
          styles.content,
          bottomPadding,
        ]}
        refreshControl={<CatalogRefreshControl />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
