import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';

export interface ResultSummaryProps {
  text: string;
  isFiltered: boolean;
  onClearFilters(): void;
}

/** The result count of a filtered list, announced when a filter changes it. */
export function ResultSummary({
  text,
  isFiltered,
  onClearFilters,
}: ResultSummaryProps) {
  useAnnouncement(isFiltered ? text : null);
  return (
    <View style={styles.summary}>
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {text}
      </AppText>
      {isFiltered && (
        <TextButton label="Clear filters" onPress={onClearFilters} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
  },
  text: { flex: 1 },
});
