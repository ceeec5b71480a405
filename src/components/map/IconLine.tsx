import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import { StyleSheet, View } from 'react-native';
import { formatAccessibility } from '../../domain/map/mapText';
import { SPACING, type ColorName } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export interface IconLineProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
}

export function IconLine({ icon, text, color = 'textMuted' }: IconLineProps) {
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={18} color={color} />
      <AppText variant="label" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

export function AccessibilityLine({
  accessible,
}: {
  accessible: boolean | null;
}) {
  return (
    <IconLine
      icon={Accessibility}
      text={formatAccessibility(accessible)}
      color={accessible ? 'success' : 'textMuted'}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
