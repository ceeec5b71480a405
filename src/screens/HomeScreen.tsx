import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ComponentRef } from 'react';
import { ScrollView } from 'react-native';
import { CatalogGate } from '../components/catalog/CatalogGate';
import { CatalogRefreshControl } from '../components/catalog/CatalogRefreshControl';
import { OfflineBanner } from '../components/catalog/OfflineBanner';
import { Screen, screenStyles } from '../components/common/Screen';
import { Skeleton, SkeletonBlock } from '../components/common/Skeleton';
import { ComingUp } from '../components/home/ComingUp';
import { FavoriteAlerts } from '../components/home/FavoriteAlerts';
import { HomeHeader } from '../components/home/HomeHeader';
import { MustSeeCarousel } from '../components/home/MustSeeCarousel';
import { QuickLinks } from '../components/home/QuickLinks';
import { RegionGrid } from '../components/home/RegionGrid';
import {
  SPOTLIGHT_HEIGHT,
  SpotlightCard,
} from '../components/home/SpotlightCard';
import { useCatalogStatus } from '../hooks/useCatalog';

const SECTION_SKELETON = (
  <Skeleton>
    <SkeletonBlock height={24} width="35%" />
    <SkeletonBlock height={204} />
  </Skeleton>
);

export function HomeScreen() {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const isLoading = useCatalogStatus() === 'loading';
  useScrollToTop(scrollView);
  return (
    <Screen>
      <HomeHeader />
      <ScrollView
        ref={scrollView}
        contentContainerStyle={screenStyles.content}
        refreshControl={<CatalogRefreshControl />}
      >
        <OfflineBanner />
        <FavoriteAlerts />
        {isLoading ? (
          <SkeletonBlock height={SPOTLIGHT_HEIGHT} />
        ) : (
          <SpotlightCard />
        )}
        {/* Outside the gate: the wallet needs no content. */}
        <QuickLinks />
        <CatalogGate skeleton={SECTION_SKELETON}>
          <MustSeeCarousel />
          <ComingUp />
          <RegionGrid />
        </CatalogGate>
      </ScrollView>
    </Screen>
  );
}
