import { useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { CatalogGate } from '../components/catalog/CatalogGate';
import { CatalogRefreshControl } from '../components/catalog/CatalogRefreshControl';
import { OfflineBanner } from '../components/catalog/OfflineBanner';
import { ResultSummary } from '../components/catalog/ResultSummary';
import { AppText } from '../components/common/AppText';
import { CardListItem } from '../components/common/Card';
import { EmptyState } from '../components/common/EmptyState';
import { Screen, screenStyles } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SkeletonRows } from '../components/common/Skeleton';
import { EventFilterBar } from '../components/events/EventFilterBar';
import { EventRow } from '../components/events/EventRow';
import {
  filterEvents,
  groupEventsByPeriod,
  type EventFilters,
} from '../domain/events';
import { formatCount } from '../domain/labels';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useToday } from '../hooks/useDevice';
import { useUpcomingEvents } from '../hooks/useEvents';
import { useOpenTab } from '../hooks/useOpenTab';
import { ILLUSTRATIONS } from '../styles/illustrations';
import { SPACING } from '../styles/tokens';

const NO_FILTERS: EventFilters = { dateRange: null, regionIds: [] };

export function EventsScreen() {
  const [filters, setFilters] = useState(NO_FILTERS);
  const bottomPadding = useBottomPadding();
  const openTab = useOpenTab();
  const today = useToday();
  const upcoming = useUpcomingEvents();
  const listings = filterEvents(upcoming, filters);
  const clearFilters = () => setFilters(NO_FILTERS);

  const header = (
    <View style={styles.header}>
      {upcoming.length > 0 && (
        <>
          <EventFilterBar
            filters={filters}
            resultCount={listings.length}
            onChange={setFilters}
          />
          <ResultSummary
            text={formatCount(listings.length, 'event')}
            isFiltered={
              filters.dateRange !== null || filters.regionIds.length > 0
            }
            onClearFilters={clearFilters}
          />
        </>
      )}
      <OfflineBanner />
    </View>
  );

  const emptyState = (
    <CatalogGate skeleton={<SkeletonRows rowCount={7} imageSize={50} />}>
      {upcoming.length > 0 ? (
        <EmptyState
          illustration={ILLUSTRATIONS.campgroundDusk}
          title="No events match"
          message="Try other dates or regions."
          actionLabel="Show all events"
          onAction={clearFilters}
        />
      ) : (
        <EmptyState
          illustration={ILLUSTRATIONS.campgroundDusk}
          title="No upcoming events"
          message="New ones will show here as staff post them."
          actionLabel="Explore places"
          onAction={() => openTab({ screen: 'Explore' })}
        />
      )}
    </CatalogGate>
  );

  return (
    <Screen>
      <ScreenHeader title="Events" />
      <SectionList
        sections={groupEventsByPeriod(listings, today)}
        keyExtractor={({ event }) => event.id}
        renderSectionHeader={({ section }) => (
          <AppText role="heading" variant="heading" style={styles.sectionTitle}>
            {section.title}
          </AppText>
        )}
        renderItem={({ item, index, section }) => (
          <CardListItem index={index} itemCount={section.data.length}>
            <EventRow listing={item} showsProperty />
          </CardListItem>
        )}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        initialNumToRender={14}
        contentContainerStyle={[
          screenStyles.content,
          screenStyles.joinedRows,
          bottomPadding,
        ]}
        refreshControl={<CatalogRefreshControl />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  sectionTitle: { marginTop: SPACING.lg, marginBottom: 10 },
});
