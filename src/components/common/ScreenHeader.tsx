import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconButton, type IconButtonProps } from './IconButton';

export function BackButton({ variant }: Pick<IconButtonProps, 'variant'>) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label="Back"
      variant={variant}
      onPress={navigation.goBack}
    />
  );
}

/** The header of a stack screen. `children` are its actions. */
export function ScreenHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <View style={headerStyles.header}>
      <BackButton />
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={headerStyles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** The header of a tab. `children` are its actions. */
export function TabHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <View style={[headerStyles.header, headerStyles.wrapping]}>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

export const headerStyles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + SPACING.sm + SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  wrapping: { flexWrap: 'wrap', justifyContent: 'space-between' },
  title: { flex: 1, marginLeft: SPACING.xs },
});
