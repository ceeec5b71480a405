import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles } from '../../styles/theme';

export interface ModalOverlayProps {
  label: string;
  position: 'center' | 'bottom';
  /** Called for a tap on the backdrop, and for Android's back button. */
  onClose(): void;
}

/** Dims the screen and holds the focus while it is mounted. */
export function ModalOverlay({
  label,
  position,
  onClose,
  children,
}: PropsWithChildren<ModalOverlayProps>) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  // An open keyboard would cover a sheet, and take the first tap on it.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View
        style={[styles.backdrop, styles[position]]}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    center: { justifyContent: 'center' },
    bottom: { justifyContent: 'flex-end' },
  }),
);
