import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../styles/theme';
import {
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconProps } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps extends Omit<IconProps, 'size'> {
  label: string;
  onPress(): void;
  /** `floating` is for use over a map or an image. */
  variant?: 'outlined' | 'floating' | 'plain';
  badgeCount?: number;
}

const MAX_BADGE_COUNT = 9;

export function IconButton({
  label,
  onPress,
  variant = 'outlined',
  badgeCount = 0,
  ...iconProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon {...iconProps} size={22} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText
            variant="micro"
            color="background"
            maxFontSizeMultiplier={1.2}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.round,
    },
    outlined: {
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    floating: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
    plain: {},
    badge: {
      position: 'absolute',
      top: -3,
      right: -3,
      minWidth: 19,
      minHeight: 19,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADII.round,
      backgroundColor: colors.closure,
    },
  }),
);
