import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function Footnote({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View style={styles.footnote}>
      <Icon icon={icon} size={15} color="textMuted" />
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
