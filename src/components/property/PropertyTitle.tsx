import { StyleSheet, View } from 'react-native';
import type { Property } from '../../domain/content';
import { joinDetails, PROPERTY_TYPE_LABELS } from '../../domain/labels';
import { useRegionName } from '../../hooks/useCatalog';
import { useDistanceText } from '../../hooks/useLocation';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PROPERTY_TYPE_ICONS } from './propertyIcons';

export function PropertyTitle({ property }: { property: Property }) {
  const regionName = useRegionName(property.regionId);
  const distance = useDistanceText(property);
  return (
    <View style={styles.title}>
      <AppText role="heading" variant="title">
        {property.name}
      </AppText>
      <View style={styles.details}>
        <Icon
          icon={PROPERTY_TYPE_ICONS[property.type]}
          size={16}
          color="textMuted"
        />
        <AppText variant="caption" color="textMuted" style={styles.detailsText}>
          {joinDetails(
            PROPERTY_TYPE_LABELS[property.type],
            regionName,
            distance,
          )}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: SPACING.xs },
  details: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  detailsText: { flex: 1 },
});
