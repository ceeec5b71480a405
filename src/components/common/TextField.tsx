import { useState, type ComponentRef, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../styles/theme';
import { typography } from '../../styles/typography';
import { FormField, useFieldFrameStyle } from './FormField';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  error?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useFieldFrameStyle({
    isFocused,
    hasError: Boolean(error),
  });
  return (
    <FormField label={label} error={error}>
      <TextInput
        {...inputProps}
        aria-label={label}
        accessibilityHint={error}
        placeholderTextColor={colors.textMuted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[frameStyle, styles.input, { color: colors.text }]}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  // No line height: on iOS it moves the text of an input off center.
  input: { fontSize: typography.body.fontSize },
});
