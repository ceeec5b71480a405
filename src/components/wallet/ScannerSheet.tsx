import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/AppContext';
import { useIsForeground } from '../../hooks/useDevice';
import type { BarcodeScannerProps } from '../../services/barcodeScanner';
import { DARK_COLORS, RADII, SPACING } from '../../styles/tokens';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ModalSheet } from '../common/ModalSheet';

export interface ScannerSheetProps extends Pick<
  BarcodeScannerProps,
  'onScan' | 'onUnavailable'
> {
  onClose(): void;
}

export function ScannerSheet({ onClose, ...scannerProps }: ScannerSheetProps) {
  const { BarcodeScanner } = useServices();
  const isForeground = useIsForeground();
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <ModalSheet
      title="Scan your card"
      subtitle="Hold its barcode or QR code inside the frame."
      onClose={onClose}
      footer={
        <Button
          label="Type the number instead"
          icon={Keyboard}
          variant="tonal"
          onPress={onClose}
        />
      }
    >
      <View style={styles.camera}>
        <BarcodeScanner
          {...scannerProps}
          isActive={isForeground}
          isTorchOn={isTorchOn}
          onReady={capabilities => setHasTorch(capabilities.hasTorch)}
        />
        <View style={styles.viewfinder} />
        {hasTorch && (
          <View style={styles.torch}>
            <IconButton
              icon={isTorchOn ? FlashlightOff : Flashlight}
              label={isTorchOn ? 'Turn flashlight off' : 'Turn flashlight on'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        )}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  camera: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.hero,
    backgroundColor: DARK_COLORS.background,
  },
  viewfinder: {
    width: '84%',
    height: '54%',
    borderRadius: RADII.card,
    borderWidth: 3,
    borderColor: DARK_COLORS.onImage,
    // The spread dims everything outside the frame.
    boxShadow: '0 0 0 400px rgba(0, 0, 0, 0.45)',
    pointerEvents: 'none',
  },
  torch: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
