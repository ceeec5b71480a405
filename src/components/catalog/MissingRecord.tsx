import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { useIsRefreshing } from '../../hooks/useCatalog';
import { ILLUSTRATIONS } from '../../styles/illustrations';
import { EmptyState } from '../common/EmptyState';
import { Screen, screenStyles } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { CatalogGate } from './CatalogGate';
import { OfflineBanner } from './OfflineBanner';

function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={200} />
      <SkeletonBlock height={28} width="70%" />
      <SkeletonBlock height={16} width="45%" />
      <SkeletonBlock height={64} />
      <SkeletonBlock height={104} />
    </Skeleton>
  );
}

/** A detail screen whose record is not in the catalog: not yet, or no longer. */
export function MissingRecord({ noun }: { noun: 'place' | 'event' }) {
  const navigation = useNavigation();
  // A link or notification can arrive before the refresh that brings its record.
  const isRefreshing = useIsRefreshing();
  return (
    <Screen>
      <ScreenHeader title="" />
      <ScrollView contentContainerStyle={screenStyles.content}>
        <OfflineBanner />
        <CatalogGate skeleton={<DetailSkeleton />}>
          {isRefreshing ? (
            <DetailSkeleton />
          ) : (
            <EmptyState
              illustration={ILLUSTRATIONS.ridgeGolden}
              title={`Can't find this ${noun}`}
              message={`This ${noun} is no longer listed.`}
              actionLabel="Go back"
              onAction={navigation.goBack}
            />
          )}
        </CatalogGate>
      </ScrollView>
    </Screen>
  );
}
