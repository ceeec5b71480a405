import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useFeedback } from '../../context/AppContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../styles/theme';
import { FLOATING_SHADOW, RADII, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
/** Clears the tab bar and a form's submit button. */
const BOTTOM_OFFSET = 76;

/** Draws the toast of `showToast`. */
export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { store, hideToast } = useFeedback();
  const toast = useStore(store, state => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        hideToast,
        toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [toast, hideToast]);

  if (!toast) {
    return null;
  }
  const { message, action } = toast;
  return (
    <View
      role="alert"
      style={[styles.toast, { bottom: bottom + BOTTOM_OFFSET }]}
    >
      <AppText color="background" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color="accentTint"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: SPACING.lg,
      right: SPACING.lg,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.lg,
      paddingHorizontal: SPACING.lg,
      paddingVertical: 14,
      borderRadius: RADII.card,
      backgroundColor: colors.text,
      boxShadow: FLOATING_SHADOW,
    },
    message: { flex: 1 },
  }),
);
