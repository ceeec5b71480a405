import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, type ColorName } from '../../styles/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  /** Replaces `label` for screen readers, when that is unclear alone. */
  accessibilityLabel?: string;
  onPress(): void;
  color?: ColorName;
}

/** A full-size touch target whose margins let it sit in a line of text. */
export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
  color = 'accent',
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.button}
    >
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: -SPACING.md,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  label: { fontWeight: '600' },
});
