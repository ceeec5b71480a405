import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Artwork, ArtworkCaption, type ArtworkProps } from './Artwork';
import { Touchable } from './Touchable';

export function ArtworkGrid({ children }: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>;
}

export interface ArtworkTileProps extends Pick<
  ArtworkProps,
  'url' | 'fallback'
> {
  title: string;
  subtitle?: string;
  height?: number;
  role?: 'button' | 'link';
  onPress(): void;
}

/** Two tiles share a line, unless the text size is large. */
export function ArtworkTile({
  title,
  subtitle,
  height = 164,
  role = 'button',
  onPress,
  ...artwork
}: ArtworkTileProps) {
  const isFullWidth = useIsLargeText();
  return (
    <Touchable
      role={role}
      onPress={onPress}
      style={[styles.tile, isFullWidth && styles.fullWidthTile]}
    >
      <Artwork {...artwork} style={[styles.artwork, { minHeight: height }]}>
        <ArtworkCaption>
          <AppText variant="subheading" color="onImage">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="onImage">
              {subtitle}
            </AppText>
          ) : null}
        </ArtworkCaption>
      </Artwork>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexBasis: '40%' },
  fullWidthTile: { flexBasis: '100%' },
  artwork: { flexGrow: 1, borderRadius: RADII.card },
});
