import { StyleSheet, View } from 'react-native';
import { formatDistance } from '../../domain/distance';
import {
  formatSegmentName,
  formatSegmentProgress,
} from '../../domain/map/mapText';
import {
  getTrailProgress,
  type TrailPoint,
} from '../../domain/map/trailPosition';
import { useSetting } from '../../hooks/useSettings';
import { createThemedStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';

/** The visitor's place along the trail or, if it has gaps, along their segment. */
export function TrailProgress({ trailPoint }: { trailPoint: TrailPoint }) {
  const styles = useStyles();
  const units = useSetting('units');
  const progress = getTrailProgress(trailPoint);
  if (!progress) {
    const name = formatSegmentName(trailPoint.segment, trailPoint.segmentIndex);
    return (
      <AppText variant="caption" color="info">
        {`You are on ${name} · ${formatSegmentProgress(trailPoint, units)}`}
      </AppText>
    );
  }
  const { fromStartM, toEndM } = progress;
  return (
    <View accessible style={styles.container}>
      <View style={styles.track}>
        <View style={[styles.part, styles.behind, { flexGrow: fromStartM }]} />
        <View style={styles.dot} />
        <View style={[styles.part, { flexGrow: toEndM }]} />
      </View>
      <View style={styles.captions}>
        <AppText
          variant="caption"
          color="info"
        >{`${formatDistance(fromStartM, units)} from trail start`}</AppText>
        <AppText
          variant="caption"
          color="info"
        >{`${formatDistance(toEndM, units)} to trail end`}</AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    container: { gap: SPACING.xs },
    track: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    part: {
      height: 4,
      borderRadius: RADII.round,
      backgroundColor: colors.border,
    },
    behind: { backgroundColor: colors.info },
    dot: {
      width: 12,
      height: 12,
      borderRadius: RADII.round,
      backgroundColor: colors.info,
    },
    captions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: SPACING.md,
    },
  }),
);
