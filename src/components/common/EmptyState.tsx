import {
  Image,
  StyleSheet,
  useWindowDimensions,
  View,
  type ImageRequireSource,
} from 'react-native';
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

/** On a shorter screen the illustration shrinks, to keep the action in view. */
const MIN_REGULAR_HEIGHT = 700;

/** Fills the rest of a scroll view with an empty or error state. */
export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  onAction,
}: EmptyStateProps) {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <Image
        aria-hidden
        source={illustration}
        style={[styles.illustration, isCompact && styles.compactIllustration]}
      />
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
  compactContainer: { paddingTop: 0, paddingBottom: 0 },
  illustration: {
    width: 168,
    height: 168,
    marginBottom: SPACING.md,
    borderRadius: 84,
  },
  compactIllustration: {
    width: 96,
    height: 96,
    marginBottom: 0,
    borderRadius: 48,
  },
  text: { textAlign: 'center' },
  button: { alignSelf: 'stretch', marginTop: SPACING.md },
});
