import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Segment } from '../../domain/content';
import { formatDistance } from '../../domain/distance';
import { formatSegmentName } from '../../domain/map/mapText';
import { useSetting } from '../../hooks/useSettings';
import { createThemedStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Card';
import { Touchable } from '../common/Touchable';

export interface SegmentRowProps {
  segment: Segment;
  index: number;
  isHighlighted: boolean;
  /** Present on the segment that the visitor is on. */
  progressText?: string;
  onToggle(segmentId: string | undefined): void;
}

export const SegmentRow = memo(function SegmentRowContent({
  segment,
  index,
  isHighlighted,
  progressText,
  onToggle,
}: SegmentRowProps) {
  const styles = useStyles();
  const units = useSetting('units');
  return (
    <View style={[styles.container, isHighlighted && styles.highlighted]}>
      {index > 0 && <Divider />}
      <Touchable
        role="checkbox"
        aria-checked={isHighlighted}
        accessibilityHint="Highlights this segment on the map"
        onPress={() => onToggle(isHighlighted ? undefined : segment.id)}
        style={styles.row}
      >
        <View
          style={[styles.number, isHighlighted && styles.highlightedNumber]}
        >
          <AppText variant="micro" color={isHighlighted ? 'surface' : 'accent'}>
            {index + 1}
          </AppText>
        </View>
        <View style={styles.texts}>
          <AppText>{formatSegmentName(segment, index)}</AppText>
          {progressText && (
            <AppText
              variant="caption"
              color="info"
            >{`You are here · ${progressText}`}</AppText>
          )}
        </View>
        <AppText variant="bodyStrong">
          {formatDistance(segment.lengthM, units)}
        </AppText>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    container: { paddingHorizontal: SPACING.lg },
    highlighted: { backgroundColor: colors.warningTint },
    row: {
      minHeight: 46,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingVertical: 10,
    },
    number: {
      minWidth: 24,
      alignItems: 'center',
      paddingHorizontal: 6,
      paddingVertical: SPACING.xs,
      borderRadius: RADII.round,
      backgroundColor: colors.accentTint,
    },
    highlightedNumber: { backgroundColor: colors.warning },
    texts: { flex: 1 },
  }),
);
