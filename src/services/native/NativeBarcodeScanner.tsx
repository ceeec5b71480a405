import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  type CameraDevice,
  type CameraRef,
} from 'react-native-vision-camera';
import type { BarcodeScannerProps } from '../barcodeScanner';
import { useBarcodeOutput } from './useBarcodeOutput';

export function NativeBarcodeScanner({
  isActive,
  isTorchOn,
  onReady,
  onScan,
  onUnavailable,
}: BarcodeScannerProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [device, setDevice] = useState<CameraDevice>();
  const [isRunning, setIsRunning] = useState(false);
  const output = useBarcodeOutput(onScan);

  const handleDevice = useEffectEvent((backCamera?: CameraDevice) => {
    setDevice(backCamera);
    if (backCamera) {
      onReady({ hasTorch: backCamera.hasTorch });
    } else {
      onUnavailable();
    }
  });

  // `useCameraDevice` returns undefined both while loading and without a camera.
  useEffect(() => {
    let isMounted = true;
    getDefaultCameraDevice('back')
      .catch(() => undefined)
      .then(backCamera => isMounted && handleDevice(backCamera));
    return () => {
      isMounted = false;
    };
  }, []);

  // The `torchMode` prop sends its failures to `onError`, and Android fails a
  // torch request that is superseded or made before the camera runs.
  useEffect(() => {
    if (isRunning && device?.hasTorch) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(error => console.warn('Setting the torch failed', error));
    }
  }, [device, isRunning, isTorchOn]);

  if (!device) {
    return null;
  }
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      // Android's default, a SurfaceView, cannot fade or clip with its sheet.
      implementationMode="compatible"
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={() => onUnavailable()}
    />
  );
}
