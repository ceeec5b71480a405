import { ScrollView } from 'react-native';
import { CatalogGate } from '../components/catalog/CatalogGate';
import { CatalogRefreshControl } from '../components/catalog/CatalogRefreshControl';
import { OfflineBanner } from '../components/catalog/OfflineBanner';
import { AppText } from '../components/common/AppText';
import { ArtworkGrid, ArtworkTile } from '../components/common/ArtworkGrid';
import { EmptyState } from '../components/common/EmptyState';
import { Screen, screenStyles } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../components/common/Skeleton';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useCollection } from '../hooks/useCatalog';
import { useExternalLinks } from '../hooks/useExternalLinks';
import { useOpenTab } from '../hooks/useOpenTab';
import { ILLUSTRATIONS, pickIllustration } from '../styles/illustrations';

const TILE_HEIGHT = 188;

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={20} width="70%" />
    <ArtworkGrid>
      {Array.from({ length: 6 }, (_, index) => (
        <SkeletonBlock key={index} height={TILE_HEIGHT} width="47.5%" />
      ))}
    </ArtworkGrid>
  </Skeleton>
);

function ShopCategories() {
  const categories = useCollection('shopCategories');
  const { openWebUrl } = useExternalLinks();
  const openTab = useOpenTab();
  if (categories.length === 0) {
    return (
      <EmptyState
        illustration={ILLUSTRATIONS.campgroundDay}
        title="Nothing in the shop yet"
        message="Park apparel and gifts will show here."
        actionLabel="Explore places"
        onAction={() => openTab({ screen: 'Explore' })}
      />
    );
  }
  return (
    <>
      <AppText color="textMuted">
        Park apparel and gifts. Each opens the store in your browser.
      </AppText>
      <ArtworkGrid>
        {categories.map(({ id, name, thumbnailUrl, url }) => (
          <ArtworkTile
            key={id}
            role="link"
            title={name}
            url={thumbnailUrl}
            fallback={pickIllustration(id)}
            height={TILE_HEIGHT}
            onPress={() => openWebUrl(url)}
          />
        ))}
      </ArtworkGrid>
    </>
  );
}

export function ShopScreen() {
  const bottomPadding = useBottomPadding();
  return (
    <Screen>
      <ScreenHeader title="Shop" />
      <ScrollView
        contentContainerStyle={[screenStyles.content, bottomPadding]}
        refreshControl={<CatalogRefreshControl />}
      >
        <OfflineBanner />
        <CatalogGate skeleton={SKELETON}>
          <ShopCategories />
        </CatalogGate>
      </ScrollView>
    </Screen>
  );
}
