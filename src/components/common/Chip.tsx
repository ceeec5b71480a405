import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: LucideIcon;
  /** A `checkbox` toggles a filter; a `button` opens something. */
  role?: 'checkbox' | 'button';
}

const HIT_SLOP = { top: SPACING.xs, bottom: SPACING.xs };

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  role = 'checkbox',
}: ChipProps) {
  const styles = useStyles();
  const isChecked = role === 'checkbox' ? isSelected : undefined;
  const shownIcon = isChecked ? Check : icon;
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      hitSlop={HIT_SLOP}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {shownIcon && <Icon icon={shownIcon} size={16} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Looks like a chip, and is not a control. */
export function Tag({ label, icon }: { label: string; icon: LucideIcon }) {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <Icon icon={icon} size={16} color="accent" />
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** One line of chips that scrolls to the screen's edges. */
export function ChipRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    chip: {
      minHeight: 36,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 14,
      paddingVertical: SPACING.xs,
      borderRadius: RADII.round,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: {
      borderColor: colors.accent,
      backgroundColor: colors.accentTint,
    },
    label: { flexShrink: 1 },
    row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
    rowContent: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xs,
    },
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  }),
);
