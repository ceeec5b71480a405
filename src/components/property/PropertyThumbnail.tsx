import { StyleSheet } from 'react-native';
import type { Property } from '../../domain/content';
import { getPropertyIllustration } from '../../styles/illustrations';
import { RADII } from '../../styles/tokens';
import { Artwork } from '../common/Artwork';

export function PropertyThumbnail({
  property,
  size,
}: {
  property: Property;
  size: number;
}) {
  return (
    <Artwork
      url={property.heroThumbnailUrl}
      fallback={getPropertyIllustration(property)}
      style={[styles.thumbnail, { width: size, height: size }]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: RADII.field },
});
