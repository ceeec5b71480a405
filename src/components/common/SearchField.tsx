import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, useTheme } from '../../styles/theme';
import {
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from '../../styles/tokens';
import { typography } from '../../styles/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export interface SearchFieldProps extends Pick<
  TextInputProps,
  'onSubmitEditing'
> {
  /** The placeholder, and the name for screen readers. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  onFocusChange?(isFocused: boolean): void;
  /** For use over the map. */
  isFloating?: boolean;
}

export function SearchField({
  label,
  isFloating,
  onFocusChange,
  ...inputProps
}: SearchFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function updateFocus(isNowFocused: boolean) {
    setIsFocused(isNowFocused);
    onFocusChange?.(isNowFocused);
  }

  return (
    <View
      style={[
        styles.field,
        isFloating && styles.floating,
        isFocused && styles.focused,
      ]}
    >
      <Icon icon={Search} color="textMuted" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => updateFocus(true)}
        onBlur={() => updateFocus(false)}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          color="textMuted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 14,
      borderRadius: RADII.round,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    floating: { borderColor: colors.surface, boxShadow: FLOATING_SHADOW },
    focused: { borderColor: colors.accent },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: SPACING.sm,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
  }),
);
