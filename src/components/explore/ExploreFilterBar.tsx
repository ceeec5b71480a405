import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { View } from 'react-native';
import type { Explore } from '../../hooks/useExplore';
import { Chip, ChipRow } from '../common/Chip';
import {
  NearMeChip,
  OpenNowChip,
  RegionFilterChips,
  TypeChips,
} from './FilterChips';
import { FilterSheet } from './FilterSheet';

export function ExploreFilterBar({ explore }: { explore: Explore }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { filterCount } = explore;
  return (
    <View>
      <ChipRow>
        <Chip
          role="button"
          label={filterCount > 0 ? `Filters · ${filterCount}` : 'Filters'}
          icon={SlidersHorizontal}
          isSelected={filterCount > 0}
          onPress={() => setIsSheetOpen(true)}
        />
        <RegionFilterChips {...explore} />
      </ChipRow>
      <ChipRow>
        <NearMeChip />
        <OpenNowChip {...explore} />
        <TypeChips {...explore} />
      </ChipRow>
      {isSheetOpen && (
        <FilterSheet explore={explore} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}
