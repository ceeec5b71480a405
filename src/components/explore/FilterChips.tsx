import Clock from 'lucide-react-native/icons/clock';
import Navigation from 'lucide-react-native/icons/navigation';
import { toggleItem } from '../../domain/collections';
import { PROPERTY_TYPE_LABELS, PROPERTY_TYPES } from '../../domain/labels';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useCollection } from '../../hooks/useCatalog';
import type { Explore } from '../../hooks/useExplore';
import { RegionChips } from '../catalog/RegionChips';
import { Chip } from '../common/Chip';
import { getAmenityIcon, PROPERTY_TYPE_ICONS } from '../property/propertyIcons';

type FilterProps = Pick<Explore, 'filters' | 'setFilters'>;

export function RegionFilterChips({ filters, setFilters }: FilterProps) {
  return (
    <RegionChips
      selectedIds={filters.regionIds}
      onChange={regionIds => setFilters({ ...filters, regionIds })}
    />
  );
}

export function TypeChips({ filters, setFilters }: FilterProps) {
  return PROPERTY_TYPES.map(type => (
    <Chip
      key={type}
      label={PROPERTY_TYPE_LABELS[type]}
      icon={PROPERTY_TYPE_ICONS[type]}
      isSelected={filters.types.includes(type)}
      onPress={() =>
        setFilters({ ...filters, types: toggleItem(filters.types, type) })
      }
    />
  ));
}

export function AmenityChips({ filters, setFilters }: FilterProps) {
  return useCollection('amenities').map(amenity => (
    <Chip
      key={amenity.id}
      label={amenity.name}
      icon={getAmenityIcon(amenity)}
      isSelected={filters.amenityIds.includes(amenity.id)}
      onPress={() =>
        setFilters({
          ...filters,
          amenityIds: toggleItem(filters.amenityIds, amenity.id),
        })
      }
    />
  ));
}

export function OpenNowChip({ filters, setFilters }: FilterProps) {
  return (
    <Chip
      label="Open now"
      icon={Clock}
      isSelected={filters.isOpenNow}
      onPress={() => setFilters({ ...filters, isOpenNow: !filters.isOpenNow })}
    />
  );
}

/** Offers distance sorting, until location is on. */
export function NearMeChip() {
  const { status, enableLocation } = useLocationAccess();
  if (status === 'checking' || status === 'on') {
    return null;
  }
  return (
    <Chip
      role="button"
      label="Near me"
      icon={Navigation}
      onPress={enableLocation}
    />
  );
}
