import { TextInput } from 'react-native';
import type { DatePickerProps } from '../../src/services/datePicker';

/** A test chooses a date with `changeText` on "<label> picker". */
export function FakeDatePicker({
  label,
  value,
  onChange,
  onClose,
}: DatePickerProps) {
  return (
    <TextInput
      aria-label={`${label} picker`}
      value={value}
      onChangeText={date => {
        onChange(date);
        onClose();
      }}
    />
  );
}
