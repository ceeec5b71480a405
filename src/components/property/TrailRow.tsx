import OctagonX from 'lucide-react-native/icons/octagon-x';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Trail } from '../../domain/content';
import { calculateTrailLengthM, formatDistance } from '../../domain/distance';
import { formatDifficulty, joinDetails } from '../../domain/labels';
import { buildTrailShapePath } from '../../domain/trailShape';
import { useSetting } from '../../hooks/useSettings';
import { useTheme } from '../../styles/theme';
import { RADII } from '../../styles/tokens';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';

const SHAPE_WIDTH = 48;
const SHAPE_HEIGHT = 32;
const SHAPE_MARGIN = 8;
const WIDTH = SHAPE_WIDTH + 2 * SHAPE_MARGIN;
const HEIGHT = SHAPE_HEIGHT + 2 * SHAPE_MARGIN;

export interface TrailRowProps {
  trail: Trail;
  isClosed: boolean;
  onPress(): void;
}

function TrailShape({ trail, isClosed }: Omit<TrailRowProps, 'onPress'>) {
  const { colors } = useTheme();
  const tone = isClosed ? 'closure' : 'accent';
  const path = useMemo(
    () => buildTrailShapePath(trail, SHAPE_WIDTH, SHAPE_HEIGHT),
    [trail],
  );
  return (
    <View
      aria-hidden
      style={[styles.shape, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Svg
        width={WIDTH}
        height={HEIGHT}
        viewBox={`${-SHAPE_MARGIN} ${-SHAPE_MARGIN} ${WIDTH} ${HEIGHT}`}
      >
        <Path
          d={path}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={2.25}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export function TrailRow({ trail, isClosed, onPress }: TrailRowProps) {
  const units = useSetting('units');
  return (
    <ListRow
      title={trail.name}
      subtitle={joinDetails(
        formatDifficulty(trail.difficulty),
        formatDistance(calculateTrailLengthM(trail), units),
        trail.surface,
      )}
      leading={<TrailShape trail={trail} isClosed={isClosed} />}
      badge={
        isClosed && <Badge label="Closed" icon={OctagonX} tone="closure" />
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: RADII.field },
});
