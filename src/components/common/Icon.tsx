import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import type { ColorName } from '../../styles/tokens';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isFilled,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.icon}>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { pointerEvents: 'none' },
});
