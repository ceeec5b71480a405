import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useTheme } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { Card } from './Card';

export interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
}

export function SkeletonBlock({ height, width = '100%' }: SkeletonBlockProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.block,
        { height, width, backgroundColor: colors.surfaceMuted },
      ]}
    />
  );
}

/** Groups blocks as one "Loading" element for screen readers. */
export function Skeleton({ children }: PropsWithChildren) {
  return (
    <View
      accessible
      tabIndex={0}
      role="progressbar"
      aria-label="Loading"
      style={styles.group}
    >
      {children}
    </View>
  );
}

/** Cards in the shape of a list row: an image and two lines of text. */
export function SkeletonRows({
  rowCount,
  imageSize,
}: {
  rowCount: number;
  imageSize: number;
}) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock height={imageSize} width={imageSize} />
          <View style={styles.lines}>
            <SkeletonBlock height={16} width="75%" />
            <SkeletonBlock height={12} width="45%" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADII.field },
  group: { gap: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  lines: { flex: 1, gap: SPACING.sm },
});
