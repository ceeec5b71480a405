import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../datePicker';

/**
 * The picker works in the phone's zone, where a bare `YYYY-MM-DD` (parsed as
 * UTC) can be the previous day. Noon exists on every day of a clock change.
 */
function parseLocalDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

function formatLocalDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

export function NativeDatePicker(props: DatePickerProps) {
  const { label, value, minimumDate, colorScheme, accentColor } = props;

  // The Android dialog is reset to `value` whenever a callback's identity
  // changes, so the callbacks are stable and read the latest props.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleDismiss = useCallback(() => latestProps.current.onClose(), []);
  const handleValueChange = useCallback((_event: unknown, date: Date) => {
    latestProps.current.onChange(formatLocalDate(date));
    if (Platform.OS === 'android') {
      latestProps.current.onClose();
    }
  }, []);

  const dateProps = {
    mode: 'date',
    value: parseLocalDate(value),
    minimumDate: minimumDate ? parseLocalDate(minimumDate) : undefined,
    onValueChange: handleValueChange,
  } as const;

  return Platform.OS === 'android' ? (
    <DateTimePicker {...dateProps} onDismiss={handleDismiss} />
  ) : (
    <DateTimePicker
      {...dateProps}
      display="inline"
      accessibilityLabel={label}
      themeVariant={colorScheme}
      accentColor={accentColor}
    />
  );
}
