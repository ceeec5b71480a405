import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { AppText } from './AppText';

export interface SectionProps {
  title: string;
  /** A `TextButton` at the end of the title's line. */
  action?: ReactNode;
}

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<SectionProps>) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, paddingTop: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  title: { flex: 1 },
});
