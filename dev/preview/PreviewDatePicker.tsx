import type { DatePickerProps } from '../../src/services/datePicker';

export function PreviewDatePicker({
  label,
  value,
  minimumDate,
  colorScheme,
  accentColor,
  onChange,
}: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={`${label} picker`}
      defaultValue={value}
      min={minimumDate}
      max="9999-12-31"
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ colorScheme, accentColor, padding: 12, fontSize: 15 }}
    />
  );
}
