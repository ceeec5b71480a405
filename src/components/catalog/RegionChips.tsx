import { toggleItem } from '../../domain/collections';
import { useCollection } from '../../hooks/useCatalog';
import { Chip } from '../common/Chip';

export interface RegionChipsProps {
  selectedIds: readonly string[];
  onChange(regionIds: string[]): void;
}

export function RegionChips({ selectedIds, onChange }: RegionChipsProps) {
  return useCollection('regions').map(({ id, name }) => (
    <Chip
      key={id}
      label={name}
      isSelected={selectedIds.includes(id)}
      onPress={() => onChange(toggleItem(selectedIds, id))}
    />
  ));
}
