import { useNavigation } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { createThemedStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { ModalOverlay } from './ModalOverlay';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

export interface ModalSheetProps extends SheetHeaderProps {
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
}

/** A sheet that blocks the screen behind it while it is mounted. */
export function ModalSheet({
  footer,
  children,
  ...header
}: PropsWithChildren<ModalSheetProps>) {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const navigation = useNavigation();
  const { onClose } = header;

  // A native modal would cover the screen that a link or notification opens.
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );

  return (
    <ModalOverlay label={header.title} position="bottom" onClose={onClose}>
      <View style={[styles.sheet, bottomPadding]}>
        <SheetHeader {...header} />
        <ScrollView contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ModalOverlay>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    sheet: {
      maxHeight: '88%',
      paddingTop: SPACING.md,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.background,
    },
    content: {
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xs,
    },
    footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  }),
);
