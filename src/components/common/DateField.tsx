import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useServices } from '../../context/AppContext';
import type { CalendarDate } from '../../domain/calendar';
import { formatFullDate } from '../../domain/dateText';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { FormField, useFieldFrameStyle } from './FormField';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface DateFieldProps {
  label: string;
  value: CalendarDate | null;
  /** Where the picker opens while there is no value. */
  suggestedDate: CalendarDate;
  minimumDate?: CalendarDate;
  error?: string;
  onChange(date: CalendarDate): void;
}

export function DateField({
  label,
  value,
  suggestedDate,
  minimumDate,
  error,
  onChange,
}: DateFieldProps) {
  const { DatePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const [isPicking, setIsPicking] = useState(false);
  const frameStyle = useFieldFrameStyle({
    isFocused: isPicking,
    hasError: Boolean(error),
  });
  const text = value ? formatFullDate(value, 'long') : 'Choose a date';

  function togglePicker() {
    Keyboard.dismiss();
    // An inline calendar reports no change for the date that it opens on.
    if (!value) {
      onChange(suggestedDate);
    }
    setIsPicking(!isPicking);
  }

  return (
    <FormField label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        aria-expanded={isPicking}
        onPress={togglePicker}
        style={[frameStyle, styles.button]}
      >
        <AppText color={value ? 'text' : 'textMuted'} style={styles.text}>
          {text}
        </AppText>
        <Icon icon={Calendar} color="textMuted" />
      </Touchable>
      {isPicking && (
        <DatePicker
          label={label}
          value={value ?? suggestedDate}
          minimumDate={minimumDate}
          colorScheme={colorScheme}
          accentColor={colors.accent}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
