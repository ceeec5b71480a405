import HeartOff from 'lucide-react-native/icons/heart-off';
import Heart from 'lucide-react-native/icons/heart';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Favorite } from '../../domain/favorites';
import { formatCount } from '../../domain/labels';
import { useActiveAlerts, useProperty } from '../../hooks/useCatalog';
import { useFavoriteActions } from '../../hooks/useFavorites';
import { createThemedStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { SEVERITY_ICONS } from '../alerts/AlertCard';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { PropertyCard } from '../property/PropertyCard';

const REMOVE_THRESHOLD = 110;

function RemoveHint() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.removeHint}>
      <Icon icon={HeartOff} color="closure" />
      <AppText variant="captionStrong" color="closure">
        Remove
      </AppText>
    </View>
  );
}

function renderRemoveHint() {
  return <RemoveHint />;
}

/** A swipe to the left, or the heart, removes the favorite and offers undo. */
export function FavoriteRow({ favorite }: { favorite: Favorite }) {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const property = useProperty(favorite.propertyId);
  const alerts = useActiveAlerts(favorite.propertyId);
  const { removeWithUndo } = useFavoriteActions();
  const name = property?.name ?? 'this place';
  const topSeverity = alerts[0]?.severity;

  async function removeFavorite() {
    await removeWithUndo(favorite, name);
    // The row is still mounted only when the removal could not be stored.
    swipeable.current?.close();
  }

  const removeButton = (
    <IconButton
      icon={Heart}
      label={`Remove ${name} from favorites`}
      variant="plain"
      color="accent"
      isFilled
      onPress={removeFavorite}
    />
  );
  const alertBadge = topSeverity && (
    <Badge
      label={formatCount(alerts.length, 'alert')}
      icon={SEVERITY_ICONS[topSeverity]}
      tone={topSeverity}
    />
  );

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      rightThreshold={REMOVE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderRemoveHint}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={removeFavorite}
    >
      {property ? (
        <PropertyCard
          property={property}
          action={removeButton}
          badge={alertBadge}
          // The end of a swipe must not count as a press on the card.
          isDisabled={isSwiping}
        />
      ) : (
        <Card>
          <ListRow
            title="This place is no longer listed."
            leading={<IconTile icon={MapPinOff} />}
            trailing={removeButton}
          />
        </Card>
      )}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    removeHint: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: SPACING.sm,
      paddingRight: SPACING.xl,
      borderRadius: RADII.card,
      backgroundColor: colors.closureTint,
    },
  }),
);
