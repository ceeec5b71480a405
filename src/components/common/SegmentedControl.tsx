import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../styles/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  /** The label of each value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

const TRACK_PADDING = 3;

/** A choice of one among a few. Segments wrap when the text size is large. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(options) as Value[]).map(option => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={options[option]}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? 'accent' : 'text'}>
              {options[option]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: TRACK_PADDING,
      borderRadius: RADII.field,
      backgroundColor: colors.surfaceMuted,
    },
    segment: {
      flexGrow: 1,
      minWidth: MIN_TOUCH_SIZE,
      minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.sm,
      paddingVertical: SPACING.xs,
      borderRadius: RADII.field - TRACK_PADDING,
      borderWidth: 1,
      borderColor: colors.surfaceMuted,
      backgroundColor: colors.surfaceMuted,
    },
    selected: { borderColor: colors.accent, backgroundColor: colors.surface },
  }),
);
