import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';

/** Figures above their captions, on a tinted strip that wraps. */
export function FactRow({
  facts,
}: {
  facts: { label: string; value: string }[];
}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <AppText variant="figure">{value}</AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: SPACING.md,
      rowGap: SPACING.sm,
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: RADII.field,
      backgroundColor: colors.background,
    },
    fact: { flexGrow: 1, maxWidth: '100%' },
  }),
);
