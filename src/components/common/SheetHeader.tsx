import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string | null;
  onClose(): void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <IconButton
        icon={X}
        label="Close"
        variant="plain"
        color="textMuted"
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  texts: { flex: 1 },
});
