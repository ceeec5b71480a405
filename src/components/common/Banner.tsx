import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../styles/theme';
import {
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  type ColorName,
} from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton, type TextButtonProps } from './TextButton';

export interface BannerProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  message: string;
  action?: TextButtonProps;
  /** For use over the map. */
  isFloating?: boolean;
}

export function Banner({
  icon,
  iconColor,
  message,
  action,
  isFloating,
}: BannerProps) {
  const styles = useStyles();
  return (
    <View
      aria-live="polite"
      style={[styles.banner, isFloating && styles.floating]}
    >
      <Icon icon={icon} size={18} color={iconColor} />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    banner: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.field,
      backgroundColor: colors.surfaceMuted,
    },
    floating: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
    // With large text the action wraps, before a word of the message breaks.
    message: { flexGrow: 1, flexBasis: 96 },
  }),
);
