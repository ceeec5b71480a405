import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: 'accent' | 'closure' | 'warning' | 'info';
}

export function Badge({ label, icon, tone = 'accent' }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon icon={icon} size={13} color={tone} />}
      <AppText variant="micro" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
  },
  label: { flexShrink: 1 },
});
