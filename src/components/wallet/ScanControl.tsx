import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/AppContext';
import { canDrawBarcode } from '../../domain/passBarcode';
import { parsePassNumber } from '../../domain/passes';
import { getScannedValue, type PassFormValues } from '../../domain/passForm';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PassForm } from '../../hooks/usePassForm';
import {
  usePermissionStatus,
  useRequestPermission,
} from '../../hooks/usePermission';
import type { ScannedBarcode } from '../../services/barcodeScanner';
import { Banner, type BannerProps } from '../common/Banner';
import { Button } from '../common/Button';
import { ScannerSheet } from './ScannerSheet';

const CAMERA_UNAVAILABLE: BannerProps = {
  icon: CameraOff,
  message: "The camera isn't available. Type the number instead.",
};

const CODE_UNUSABLE: BannerProps = {
  icon: TriangleAlert,
  iconColor: 'warning',
  message:
    "That code can't be copied to your phone. Type the number instead, and bring your card.",
};

function getScanNotice(
  values: Pick<PassFormValues, 'scan' | 'number'>,
): BannerProps | null {
  if (!values.scan) {
    return null;
  }
  if (getScannedValue(values) === null) {
    return {
      icon: TriangleAlert,
      iconColor: 'warning',
      message: 'The new number will replace the code scanned from your card.',
    };
  }
  return {
    icon: CircleCheck,
    iconColor: 'success',
    message:
      values.scan.number === null
        ? 'Code scanned. Type the number printed on your card.'
        : 'Code scanned from your card.',
  };
}

/** The button that fills `form` from the camera, and the outcome. */
export function ScanControl({ form }: { form: PassForm }) {
  const { permissions } = useServices();
  const isCameraDenied = usePermissionStatus('camera') === 'denied';
  const requestPermission = useRequestPermission();
  const [isScanning, setIsScanning] = useState(false);
  const [failure, setFailure] = useState<BannerProps | null>(null);
  const [scan, number] = useWatch({
    control: form.control,
    name: ['scan', 'number'],
  });
  const notice = failure ?? getScanNotice({ scan, number });
  useAnnouncement(notice?.message);

  async function startScanning() {
    Keyboard.dismiss();
    setFailure(null);
    setIsScanning(await requestPermission('camera'));
  }

  function stopScanning(reason: BannerProps | null) {
    setIsScanning(false);
    setFailure(reason);
  }

  function handleScan({ value, format }: ScannedBarcode) {
    // A QR code can show every value that Code 128 can.
    if (!canDrawBarcode('qr', value)) {
      stopScanning(CODE_UNUSABLE);
      return;
    }
    const options = {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    };
    const scannedNumber = parsePassNumber(value);
    form.setValue('scan', { value, number: scannedNumber }, options);
    form.setValue('number', scannedNumber ?? number, options);
    form.setValue('barcodeFormat', format, options);
    stopScanning(null);
  }

  return (
    <>
      <Button
        label="Scan the barcode on your card"
        icon={ScanBarcode}
        variant="tonal"
        onPress={startScanning}
      />
      {isCameraDenied && (
        <Banner
          icon={CameraOff}
          message="Camera access is off. You can still type the number."
          action={{ label: 'Settings', onPress: permissions.openSettings }}
        />
      )}
      {notice && <Banner {...notice} />}
      {isScanning && (
        <ScannerSheet
          onScan={handleScan}
          onUnavailable={() => stopScanning(CAMERA_UNAVAILABLE)}
          onClose={() => stopScanning(null)}
        />
      )}
    </>
  );
}
