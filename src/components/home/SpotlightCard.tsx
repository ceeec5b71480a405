import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { findSpotlight } from '../../domain/events';
import { formatEventDates, formatEventStartTime } from '../../domain/eventText';
import { joinDetails } from '../../domain/labels';
import { useCollection } from '../../hooks/useCatalog';
import { useNow } from '../../hooks/useDevice';
import { getPropertyIllustration } from '../../styles/illustrations';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Artwork, ArtworkCaption } from '../common/Artwork';
import { Touchable } from '../common/Touchable';
import { SpotlightBadge } from '../events/SpotlightBadge';

export const SPOTLIGHT_HEIGHT = 208;

export function SpotlightCard() {
  const navigation = useNavigation();
  const listing = findSpotlight(
    useCollection('events'),
    useCollection('properties'),
    useNow(),
  );
  if (!listing) {
    return null;
  }
  const { event, property } = listing;
  return (
    <Touchable
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <Artwork
        url={property.heroImageUrl}
        fallback={getPropertyIllustration(property)}
        style={styles.card}
      >
        <View style={styles.badge}>
          <SpotlightBadge />
        </View>
        <ArtworkCaption>
          <AppText variant="title" color="onImage" numberOfLines={3}>
            {event.title}
          </AppText>
          <AppText variant="label" color="onImage" numberOfLines={3}>
            {joinDetails(
              formatEventDates(listing),
              formatEventStartTime(listing),
              property.name,
            )}
          </AppText>
        </ArtworkCaption>
      </Artwork>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: SPOTLIGHT_HEIGHT, borderRadius: RADII.hero },
  badge: { padding: SPACING.md },
});
