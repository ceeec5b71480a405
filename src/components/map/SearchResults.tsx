import { FlatList, StyleSheet, View } from 'react-native';
import type { Property } from '../../domain/content';
import {
  formatCount,
  joinDetails,
  PROPERTY_TYPE_LABELS,
} from '../../domain/labels';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRegionName } from '../../hooks/useCatalog';
import { useDistanceText } from '../../hooks/useLocation';
import { createThemedStyles } from '../../styles/theme';
import { FLOATING_SHADOW, RADII } from '../../styles/tokens';
import { Divider } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { PropertySymbol } from './MapSymbol';

export interface SearchResultsProps {
  results: Property[];
  maxHeight: number;
  onChoose(property: Property): void;
}

function ResultRow({
  property,
  onPress,
}: {
  property: Property;
  onPress(): void;
}) {
  const regionName = useRegionName(property.regionId);
  const distance = useDistanceText(property);
  return (
    <ListRow
      title={property.name}
      subtitle={joinDetails(
        PROPERTY_TYPE_LABELS[property.type],
        regionName,
        distance,
      )}
      leading={<PropertySymbol type={property.type} />}
      onPress={onPress}
    />
  );
}

export function SearchResults({
  results,
  maxHeight,
  onChoose,
}: SearchResultsProps) {
  const styles = useStyles();
  useAnnouncement(formatCount(results.length, 'place'));
  return (
    <View style={styles.card}>
      <FlatList
        data={results}
        renderItem={({ item }) => (
          <ResultRow property={item} onPress={() => onChoose(item)} />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <ListRow
            title="No places match."
            subtitle="Check the spelling, or try fewer words."
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={[styles.list, { maxHeight }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: {
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
      boxShadow: FLOATING_SHADOW,
    },
    list: { borderRadius: RADII.card },
  }),
);
