import { FlatList, StyleSheet } from 'react-native';
import { MissingRecord } from '../components/catalog/MissingRecord';
import { AppText } from '../components/common/AppText';
import { CardListItem } from '../components/common/Card';
import { Screen, screenStyles } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SkeletonRows } from '../components/common/Skeleton';
import { PropertyTrailRow } from '../components/property/PropertyTrailRow';
import type { Property } from '../domain/content';
import { formatCount, joinDetails } from '../domain/labels';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useProperty } from '../hooks/useCatalog';
import { usePropertyMap } from '../hooks/usePropertyMap';
import type { StackScreenProps } from '../navigation/routes';
import { SPACING } from '../styles/tokens';

function TrailList({ property }: { property: Property }) {
  const bottomPadding = useBottomPadding();
  const result = usePropertyMap(property);
  const trails = result.status === 'ready' ? result.map.trails : [];
  const isLoading = result.status === 'loading';
  return (
    <FlatList
      data={trails}
      renderItem={({ item, index }) => (
        <CardListItem index={index} itemCount={trails.length}>
          <PropertyTrailRow trail={item} />
        </CardListItem>
      )}
      ListHeaderComponent={
        <AppText variant="caption" color="textMuted" style={styles.summary}>
          {joinDetails(
            property.name,
            !isLoading && formatCount(trails.length, 'trail'),
          )}
        </AppText>
      }
      ListEmptyComponent={
        isLoading ? <SkeletonRows rowCount={6} imageSize={48} /> : undefined
      }
      contentContainerStyle={[
        screenStyles.content,
        screenStyles.joinedRows,
        bottomPadding,
      ]}
    />
  );
}

export function TrailsScreen({ route }: StackScreenProps<'Trails'>) {
  const property = useProperty(route.params.propertyId);
  if (!property) {
    return <MissingRecord noun="place" />;
  }
  return (
    <Screen>
      <ScreenHeader title="Trails" />
      <TrailList property={property} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: SPACING.md },
});
