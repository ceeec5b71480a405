import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import Barcode from 'react-native-barcode-svg';
import QRCode from 'react-native-qrcode-svg';
import { calculateModuleWidth } from '../../domain/passBarcode';
import type { Pass } from '../../domain/passes';
import { SPACING } from '../../styles/tokens';

// Gates read black on white, whatever the theme.
const BAR_COLOR = '#000000';
const BACKGROUND_COLOR = '#FFFFFF';

const BAR_HEIGHT = 140;
const MAX_QR_SIZE = 220;
/** The quiet zone is 4 modules, and the smallest QR code is 21 modules wide. */
const QR_QUIET_ZONE_RATIO = 4 / 21;
/** Longer numbers take a smaller font, to stay on one line. */
const MAX_LARGE_NUMBER_LENGTH = 12;

interface SymbolProps {
  value: string;
  availableWidth: number;
}

function Code128Symbol({ value, availableWidth }: SymbolProps) {
  const { scale } = useWindowDimensions();
  return (
    <View role="img" accessible aria-label="Pass barcode" style={styles.bars}>
      {/* React 19 ignores this library's `defaultProps`. */}
      <Barcode
        value={value}
        format="CODE128"
        singleBarWidth={calculateModuleWidth(value, availableWidth, scale)}
        height={BAR_HEIGHT}
        lineColor={BAR_COLOR}
        backgroundColor={BACKGROUND_COLOR}
      />
    </View>
  );
}

function QrSymbol({ value, availableWidth }: SymbolProps) {
  const size = Math.min(
    MAX_QR_SIZE,
    Math.floor(availableWidth / (1 + 2 * QR_QUIET_ZONE_RATIO)),
  );
  return (
    <View
      role="img"
      accessible
      aria-label="Pass QR code"
      style={{ paddingVertical: size * QR_QUIET_ZONE_RATIO }}
    >
      <QRCode
        value={value}
        size={size}
        color={BAR_COLOR}
        backgroundColor={BACKGROUND_COLOR}
      />
    </View>
  );
}

/** The barcode with its quiet zones, and the number for a gate to type in. */
export function PassBarcode({
  pass: { barcodeFormat, barcodeValue, number },
  availableWidth,
}: {
  pass: Pass;
  availableWidth: number;
}) {
  const BarcodeSymbol = barcodeFormat === 'qr' ? QrSymbol : Code128Symbol;
  return (
    <View style={styles.panel}>
      <BarcodeSymbol value={barcodeValue} availableWidth={availableWidth} />
      <Text
        selectable
        style={[
          styles.number,
          number.length > MAX_LARGE_NUMBER_LENGTH && styles.longNumber,
        ]}
      >
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    paddingBottom: SPACING.xl,
    backgroundColor: BACKGROUND_COLOR,
  },
  bars: { paddingTop: SPACING.xxl, paddingBottom: SPACING.md },
  number: {
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.sm,
    textAlign: 'center',
    fontSize: 26,
    fontWeight: '700',
    letterSpacing: 3,
    color: BAR_COLOR,
  },
  longNumber: { fontSize: 16, letterSpacing: 0 },
});
