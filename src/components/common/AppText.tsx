import { Text, type TextProps } from 'react-native';
import { useTheme } from '../../styles/theme';
import type { ColorName } from '../../styles/tokens';
import { typography, type TextVariant } from '../../styles/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[typography[variant], { color: colors[color] }, style]}
    />
  );
}
