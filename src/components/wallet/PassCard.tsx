import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { StyleSheet, View } from 'react-native';
import { formatFullDate } from '../../domain/dateText';
import { getPassTitle, isPassExpired, type Pass } from '../../domain/passes';
import { useToday } from '../../hooks/useDevice';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { ArtworkCaption } from '../common/Artwork';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { PassArtwork } from './PassArtwork';

export const PASS_CARD_HEIGHT = 196;

export function PassCard({ pass }: { pass: Pass }) {
  const navigation = useNavigation();
  const isExpired = isPassExpired(pass, useToday());
  const title = getPassTitle(pass);
  const validity = `${isExpired ? 'Expired' : 'Valid through'} ${formatFullDate(pass.expiry, 'short')}`;
  return (
    <Touchable
      aria-label={`${title}, ${pass.number}, ${validity}`}
      accessibilityHint="Shows the barcode"
      onPress={() => navigation.navigate('PassView', { passId: pass.id })}
    >
      <PassArtwork pass={pass} isExpired={isExpired} style={styles.card}>
        <View style={[styles.row, styles.header]}>
          <AppText variant="subheading" color="onImage">
            Annual Pass
          </AppText>
          {isExpired ? (
            <Badge label="Expired" tone="closure" />
          ) : (
            <Icon
              icon={pass.barcodeFormat === 'qr' ? QrCode : ScanBarcode}
              size={24}
              color="onImage"
            />
          )}
        </View>
        <ArtworkCaption>
          <AppText variant="title" color="onImage" numberOfLines={2}>
            {title}
          </AppText>
          <View style={styles.row}>
            <AppText variant="label" color="onImage" style={styles.number}>
              {pass.number}
            </AppText>
            <AppText variant="label" color="onImage" style={styles.validity}>
              {validity}
            </AppText>
          </View>
        </ArtworkCaption>
      </PassArtwork>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: PASS_CARD_HEIGHT, borderRadius: RADII.hero },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  header: {
    padding: 14,
    paddingBottom: SPACING.xxl,
    backgroundImage:
      'linear-gradient(to bottom, rgba(8, 22, 26, 0.68), rgba(8, 22, 26, 0.5) 50%, rgba(8, 22, 26, 0))',
  },
  number: { flexShrink: 1, letterSpacing: 1 },
  validity: { flexShrink: 1 },
});
