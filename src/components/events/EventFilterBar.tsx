import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { addDays } from '../../domain/calendar';
import { formatDateRange } from '../../domain/dateText';
import {
  getWeekendRange,
  type DateRange,
  type EventFilters,
} from '../../domain/events';
import { formatCount } from '../../domain/labels';
import { useRegionName } from '../../hooks/useCatalog';
import { useToday } from '../../hooks/useDevice';
import { RegionChips } from '../catalog/RegionChips';
import { Button } from '../common/Button';
import { Chip, ChipGroup, ChipRow } from '../common/Chip';
import { ModalSheet } from '../common/ModalSheet';
import { DateRangeSheet } from './DateRangeSheet';

export interface EventFilterBarProps {
  filters: EventFilters;
  resultCount: number;
  onChange(filters: EventFilters): void;
}

function useRegionLabel(regionIds: readonly string[]): string {
  const firstName = useRegionName(regionIds[0] ?? '');
  if (regionIds.length > 1) {
    return formatCount(regionIds.length, 'region');
  }
  return firstName ?? 'All regions';
}

export function EventFilterBar({
  filters,
  resultCount,
  onChange,
}: EventFilterBarProps) {
  const { dateRange, regionIds } = filters;
  const today = useToday();
  const regionLabel = useRegionLabel(regionIds);
  const [openSheet, setOpenSheet] = useState<'dates' | 'regions' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const presets = [
    { label: 'This weekend', range: getWeekendRange(today) },
    { label: 'Today', range: { from: today, to: today } },
    { label: 'Next 30 days', range: { from: today, to: addDays(today, 29) } },
  ];
  const activePreset = presets.find(
    ({ range }) => range.from === dateRange?.from && range.to === dateRange.to,
  );
  const customRange = activePreset ? null : dateRange;

  function applyRange(range: DateRange | null) {
    onChange({ ...filters, dateRange: range });
    closeSheet();
  }

  return (
    <>
      <ChipRow>
        <Chip
          role="button"
          icon={MapPin}
          label={regionLabel}
          isSelected={regionIds.length > 0}
          onPress={() => setOpenSheet('regions')}
        />
        <Chip
          role="button"
          icon={Calendar}
          label={
            customRange
              ? formatDateRange(customRange.from, customRange.to)
              : 'Dates'
          }
          isSelected={customRange !== null}
          onPress={() => setOpenSheet('dates')}
        />
        {presets.map(preset => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset === activePreset}
            onPress={() =>
              applyRange(preset === activePreset ? null : preset.range)
            }
          />
        ))}
      </ChipRow>
      {openSheet === 'dates' && (
        <DateRangeSheet
          initialRange={dateRange}
          onApply={applyRange}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'regions' && (
        <ModalSheet
          title="Regions"
          onClose={closeSheet}
          footer={
            <Button
              label={`Show ${formatCount(resultCount, 'event')}`}
              onPress={closeSheet}
            />
          }
        >
          <ChipGroup>
            <RegionChips
              selectedIds={regionIds}
              onChange={ids => onChange({ ...filters, regionIds: ids })}
            />
          </ChipGroup>
        </ModalSheet>
      )}
    </>
  );
}
