import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../context/AppContext';
import type { MustSee } from '../../domain/content';
import { shortenPropertyName } from '../../domain/labels';
import { pickMustSees } from '../../domain/mustSees';
import { useCollection, useProperty } from '../../hooks/useCatalog';
import { useToday } from '../../hooks/useDevice';
import { getPropertyIllustration } from '../../styles/illustrations';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Artwork, ArtworkCaption } from '../common/Artwork';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';

const CARD_WIDTH = 158;

function MustSeeCard({ mustSee }: { mustSee: MustSee }) {
  const navigation = useNavigation();
  const property = useProperty(mustSee.propertyId);
  if (!property) {
    return null;
  }
  return (
    <Touchable
      testID="must-see"
      accessibilityHint={mustSee.blurb}
      onPress={() =>
        navigation.navigate('PropertyDetail', { propertyId: property.id })
      }
    >
      <Artwork
        url={mustSee.thumbnailUrl ?? property.heroThumbnailUrl}
        fallback={getPropertyIllustration(property)}
        style={styles.card}
      >
        <ArtworkCaption>
          <AppText
            variant="subheading"
            color="onImage"
            numberOfLines={3}
            maxFontSizeMultiplier={1.4}
          >
            {mustSee.title}
          </AppText>
          <AppText
            variant="caption"
            color="onImage"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {shortenPropertyName(property.name)}
          </AppText>
        </ArtworkCaption>
      </Artwork>
    </Touchable>
  );
}

/** Moves only when the visitor swipes it. */
export function MustSeeCarousel() {
  const mustSees = useCollection('mustSees');
  const today = useToday();
  const seed = useStore(useStores().catalog.store, state => state.shuffleSeed);
  const selection = useMemo(
    () => pickMustSees(mustSees, today, seed),
    [mustSees, today, seed],
  );
  if (selection.length === 0) {
    return null;
  }
  return (
    <Section title="Must-sees">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={CARD_WIDTH + SPACING.md}
        decelerationRate="fast"
        style={styles.carousel}
        contentContainerStyle={styles.content}
      >
        {selection.map(mustSee => (
          <MustSeeCard key={mustSee.id} mustSee={mustSee} />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  card: {
    flexGrow: 1,
    width: CARD_WIDTH,
    minHeight: 204,
    borderRadius: RADII.card,
  },
});
