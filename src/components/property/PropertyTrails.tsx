import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { Property } from '../../domain/content';
import { usePropertyMap } from '../../hooks/usePropertyMap';
import { CardList } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { SkeletonRows } from '../common/Skeleton';
import { TextButton } from '../common/TextButton';
import { PropertyTrailRow } from './PropertyTrailRow';

const MAX_SHOWN_COUNT = 4;

export function PropertyTrails({ property }: { property: Property }) {
  const navigation = useNavigation();
  const result = usePropertyMap(property);
  const trails = result.status === 'ready' ? result.map.trails : [];

  if (result.status === 'loading') {
    return (
      <Section title="Trails">
        <SkeletonRows rowCount={2} imageSize={48} />
      </Section>
    );
  }
  if (result.status === 'unavailable') {
    return (
      <Section title="Trails">
        <CardList>
          <ListRow
            title="Not downloaded yet"
            subtitle="Trails download by themselves when you have a signal."
            leading={<IconTile icon={CloudOff} />}
          />
        </CardList>
      </Section>
    );
  }
  if (trails.length === 0) {
    return null;
  }
  const allTrailsButton = trails.length > MAX_SHOWN_COUNT && (
    <TextButton
      label={`All ${trails.length}`}
      accessibilityLabel={`All ${trails.length} trails`}
      onPress={() => navigation.navigate('Trails', { propertyId: property.id })}
    />
  );
  return (
    <Section title="Trails" action={allTrailsButton}>
      <CardList>
        {trails.slice(0, MAX_SHOWN_COUNT).map(trail => (
          <PropertyTrailRow key={trail.id} trail={trail} />
        ))}
      </CardList>
    </Section>
  );
}
