import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface FormFieldProps {
  label: string;
  error?: string;
}

/** A label above a control, and its error below. */
export function FormField({
  label,
  error,
  children,
}: PropsWithChildren<FormFieldProps>) {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong">{label}</AppText>
      {children}
      {error ? (
        <View style={styles.error}>
          <Icon icon={CircleAlert} size={16} color="closure" />
          <AppText variant="caption" color="closure" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

/** Returns the style of the box around a field's value. */
export function useFieldFrameStyle({
  isFocused,
  hasError,
}: {
  isFocused: boolean;
  hasError: boolean;
}) {
  const styles = useStyles();
  return [
    styles.frame,
    isFocused && styles.focused,
    hasError && styles.invalid,
  ];
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    field: { gap: 6 },
    error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    errorText: { flex: 1 },
    frame: {
      minHeight: 48,
      paddingHorizontal: 14,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.field,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.closure },
  }),
);
