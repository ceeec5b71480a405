import type { PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Property } from '../../domain/content';
import { getPropertyIllustration } from '../../styles/illustrations';
import { CatalogRefreshControl } from '../catalog/CatalogRefreshControl';
import { HeroScreen, type HeroScreenProps } from '../common/HeroScreen';

export interface PropertyHeroScreenProps extends Pick<
  HeroScreenProps,
  'title' | 'actions'
> {
  property: Property;
}

/** A detail screen under the property's image. */
export function PropertyHeroScreen({
  property,
  ...screenProps
}: PropsWithChildren<PropertyHeroScreenProps>) {
  // The scroll view starts under the status bar, which would hide the spinner.
  const { top } = useSafeAreaInsets();
  return (
    <HeroScreen
      {...screenProps}
      image={{
        url: property.heroImageUrl,
        previewUrl: property.heroThumbnailUrl,
        alt: property.heroImageAlt,
        fallback: getPropertyIllustration(property),
      }}
      refreshControl={<CatalogRefreshControl progressViewOffset={top} />}
    />
  );
}
