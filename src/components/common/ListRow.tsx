import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Replaces the chevron of a row that has `onPress`. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  badge?: ReactNode;
  onPress?(): void;
}

/** A screen reader reads a pressable row's texts in order, as one button. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  badge,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </View>
      {trailing ??
        (onPress && <Icon icon={ChevronRight} size={18} color="textMuted" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  badge: { marginTop: SPACING.xs },
});
