import { useState } from 'react';
import { addDays } from '../../domain/calendar';
import type { DateRange } from '../../domain/events';
import { useToday } from '../../hooks/useDevice';
import { Button } from '../common/Button';
import { DateField } from '../common/DateField';
import { ModalSheet } from '../common/ModalSheet';

const DEFAULT_RANGE_DAY_COUNT = 13;

export interface DateRangeSheetProps {
  initialRange: DateRange | null;
  onApply(range: DateRange): void;
  onClose(): void;
}

export function DateRangeSheet({
  initialRange,
  onApply,
  onClose,
}: DateRangeSheetProps) {
  const today = useToday();
  const [{ from, to }, setRange] = useState(
    initialRange ?? {
      from: today,
      to: addDays(today, DEFAULT_RANGE_DAY_COUNT),
    },
  );
  // Moving one end past the other moves both, so the range is never reversed.
  return (
    <ModalSheet
      title="Choose dates"
      onClose={onClose}
      footer={
        <Button label="Show events" onPress={() => onApply({ from, to })} />
      }
    >
      <DateField
        label="From"
        value={from}
        suggestedDate={from}
        minimumDate={today}
        onChange={date => setRange({ from: date, to: date > to ? date : to })}
      />
      <DateField
        label="To"
        value={to}
        suggestedDate={to}
        minimumDate={today}
        onChange={date =>
          setRange({ from: date < from ? date : from, to: date })
        }
      />
    </ModalSheet>
  );
}
