import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Property } from '../../domain/content';
import { joinDetails, PROPERTY_TYPE_LABELS } from '../../domain/labels';
import { useRegionName } from '../../hooks/useCatalog';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { FavoriteButton } from './FavoriteButton';
import { OpenStatusText } from './OpenStatusText';
import { PropertyThumbnail } from './PropertyThumbnail';

export const PROPERTY_CARD_IMAGE_SIZE = 92;

export interface PropertyCardProps {
  property: Property;
  /** Replaces the favorite toggle in the corner. */
  action?: ReactNode;
  /** Shown under the open state. */
  badge?: ReactNode;
  isDisabled?: boolean;
}

/** Opens Property Detail. */
export const PropertyCard = memo(function PropertyCardContent({
  property,
  action,
  badge,
  isDisabled,
}: PropertyCardProps) {
  const navigation = useNavigation();
  const regionName = useRegionName(property.regionId);
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Touchable
        disabled={isDisabled}
        onPress={() =>
          navigation.navigate('PropertyDetail', { propertyId: property.id })
        }
        style={styles.content}
      >
        {!isLargeText && (
          <PropertyThumbnail
            property={property}
            size={PROPERTY_CARD_IMAGE_SIZE}
          />
        )}
        <View style={[styles.texts, isLargeText && styles.textsAlone]}>
          <AppText
            testID="property-name"
            variant="subheading"
            style={styles.name}
          >
            {property.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(PROPERTY_TYPE_LABELS[property.type], regionName)}
          </AppText>
          <OpenStatusText property={property} />
          {badge}
        </View>
      </Touchable>
      {/* A sibling, because a screen reader cannot reach a button inside a button. */}
      <View style={styles.action}>
        {action ?? <FavoriteButton property={property} variant="plain" />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  texts: { flex: 1, gap: 3 },
  textsAlone: { padding: SPACING.sm },
  name: { marginRight: MIN_TOUCH_SIZE - SPACING.sm },
  action: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
