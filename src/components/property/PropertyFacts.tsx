import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { findById } from '../../domain/collections';
import type { Property } from '../../domain/content';
import { useCollection } from '../../hooks/useCatalog';
import { useToday } from '../../hooks/useDevice';
import { isMustSeeActive } from '../../domain/mustSees';
import { getPropertyIllustration } from '../../styles/illustrations';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Artwork } from '../common/Artwork';
import { Card, CardList } from '../common/Card';
import { ChipGroup, Tag } from '../common/Chip';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { getAmenityIcon } from './propertyIcons';

// Each section hides itself when the property has nothing for it.

export function KnowBeforeYouGo({
  property: { knowBeforeYouGo },
}: {
  property: Property;
}) {
  if (knowBeforeYouGo.length === 0) {
    return null;
  }
  return (
    <Section title="Know before you go">
      <Card style={styles.tips}>
        {knowBeforeYouGo.map((tip, index) => (
          <View key={index} style={styles.tip}>
            <Icon icon={CircleCheck} color="accent" />
            <AppText style={styles.tipText}>{tip}</AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

export function AmenityList({ property }: { property: Property }) {
  const allAmenities = useCollection('amenities');
  const amenities = property.amenityIds.flatMap(
    id => findById(allAmenities, id) ?? [],
  );
  if (amenities.length === 0) {
    return null;
  }
  return (
    <Section title="Amenities">
      <ChipGroup>
        {amenities.map(amenity => (
          <Tag
            key={amenity.id}
            label={amenity.name}
            icon={getAmenityIcon(amenity)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

export function MustSeeList({ property }: { property: Property }) {
  const today = useToday();
  const mustSees = useCollection('mustSees').filter(
    mustSee =>
      mustSee.propertyId === property.id && isMustSeeActive(mustSee, today),
  );
  if (mustSees.length === 0) {
    return null;
  }
  const fallback = getPropertyIllustration(property);
  return (
    <Section title="Don't miss">
      <CardList>
        {mustSees.map(({ id, title, blurb, thumbnailUrl }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={blurb}
            leading={
              <Artwork
                url={thumbnailUrl}
                fallback={fallback}
                style={styles.mustSeeImage}
              />
            }
          />
        ))}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({
  tips: { gap: 10, padding: 14 },
  tip: { flexDirection: 'row', gap: SPACING.md },
  tipText: { flex: 1 },
  mustSeeImage: { width: 64, height: 64, borderRadius: RADII.field },
});
