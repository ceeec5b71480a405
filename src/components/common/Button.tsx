import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../styles/theme';
import { RADII, SPACING, type ColorName } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  tonal: { background: 'accentTint', foreground: 'accent' },
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'closureTint', foreground: 'closure' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon icon={icon} size={18} color={foreground} />}
      <AppText variant="button" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.round,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
