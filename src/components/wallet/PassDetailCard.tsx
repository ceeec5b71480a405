import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { formatFullDate } from '../../domain/dateText';
import { getPassTitle, isPassExpired, type Pass } from '../../domain/passes';
import { useToday } from '../../hooks/useDevice';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { ArtworkCaption } from '../common/Artwork';
import { Badge } from '../common/Badge';
import { Card, Divider } from '../common/Card';
import { PassArtwork } from './PassArtwork';
import { PassBarcode } from './PassBarcode';

/** The screen's margins and the card's borders. */
const HORIZONTAL_INSET = 2 * (SPACING.lg + 1);
/** A short screen gets less artwork, so the barcode needs no scrolling. */
const ARTWORK_HEIGHT_RATIO = 0.2;

export function PassDetailCard({ pass }: { pass: Pass }) {
  const { width, height } = useSafeAreaFrame();
  const { left, right } = useSafeAreaInsets();
  const isExpired = isPassExpired(pass, useToday());
  return (
    <Card style={styles.card}>
      <PassArtwork
        pass={pass}
        isExpired={isExpired}
        style={{ minHeight: Math.round(height * ARTWORK_HEIGHT_RATIO) }}
      >
        {isExpired && (
          <View style={styles.badge}>
            <Badge label="Expired" tone="closure" />
          </View>
        )}
        <ArtworkCaption>
          <AppText variant="label" color="onImage" maxFontSizeMultiplier={1.4}>
            Annual Pass
          </AppText>
          <AppText
            role="heading"
            variant="title"
            color="onImage"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {getPassTitle(pass)}
          </AppText>
        </ArtworkCaption>
      </PassArtwork>
      <PassBarcode
        pass={pass}
        availableWidth={width - left - right - HORIZONTAL_INSET}
      />
      <Divider />
      <View accessible style={styles.expiry}>
        <AppText variant="caption" color="textMuted">
          {isExpired ? 'Was valid through' : 'Valid through'}
        </AppText>
        <AppText variant="figure">
          {formatFullDate(pass.expiry, 'long')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.hero },
  badge: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    zIndex: 1,
  },
  expiry: { gap: 2, padding: SPACING.lg },
});
