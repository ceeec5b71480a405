import { Image, StyleSheet, View, type ImageRequireSource } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';

export interface EmptyStateProps {
  illustration: ImageRequireSource;
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
}

const ILLUSTRATION_SIZE = 168;

/** Fills the rest of a scroll view with an empty or error state. */
export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  onAction,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Image aria-hidden source={illustration} style={styles.illustration} />
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        {message}
      </AppText>
      <Button label={actionLabel} onPress={onAction} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xxl * 2,
  },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    marginBottom: SPACING.md,
    borderRadius: ILLUSTRATION_SIZE / 2,
  },
  text: { textAlign: 'center' },
  button: { alignSelf: 'stretch', marginTop: SPACING.md },
});
