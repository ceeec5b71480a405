import { formatCount } from '../../domain/labels';
import { useCollection } from '../../hooks/useCatalog';
import type { Explore } from '../../hooks/useExplore';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/Chip';
import { FormField } from '../common/FormField';
import { ModalSheet } from '../common/ModalSheet';
import {
  AmenityChips,
  OpenNowChip,
  RegionFilterChips,
  TypeChips,
} from './FilterChips';

export function FilterSheet({
  explore,
  onClose,
}: {
  explore: Explore;
  onClose(): void;
}) {
  const hasAmenities = useCollection('amenities').length > 0;
  const resultsText = formatCount(explore.results.length, 'place');
  return (
    <ModalSheet
      title="Filters"
      onClose={onClose}
      footer={<Button label={`Show ${resultsText}`} onPress={onClose} />}
    >
      <ChipGroup>
        <OpenNowChip {...explore} />
      </ChipGroup>
      {hasAmenities && (
        <FormField label="Amenities">
          <ChipGroup>
            <AmenityChips {...explore} />
          </ChipGroup>
        </FormField>
      )}
      <FormField label="Type of place">
        <ChipGroup>
          <TypeChips {...explore} />
        </ChipGroup>
      </FormField>
      <FormField label="Regions">
        <ChipGroup>
          <RegionFilterChips {...explore} />
        </ChipGroup>
      </FormField>
    </ModalSheet>
  );
}
