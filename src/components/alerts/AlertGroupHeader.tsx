import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet } from 'react-native';
import type { PropertyAlerts } from '../../domain/alerts';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { PropertyThumbnail } from '../property/PropertyThumbnail';

/** Names the property of the alerts below it, and opens Property Detail. */
export function AlertGroupHeader({
  property,
  isFavorite,
}: Omit<PropertyAlerts, 'alerts'>) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={isFavorite ? `${property.name}, favorite` : property.name}
      onPress={() =>
        navigation.navigate('PropertyDetail', { propertyId: property.id })
      }
      style={styles.header}
    >
      <PropertyThumbnail property={property} size={36} />
      <AppText testID="property-name" variant="subheading" style={styles.name}>
        {property.name}
      </AppText>
      {isFavorite && <Icon icon={Heart} size={18} color="accent" isFilled />}
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: SPACING.md,
  },
  name: { flex: 1 },
});
