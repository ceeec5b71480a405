import { version } from '../../app.json';
import type { Services } from '../../src/services';
import { clock } from '../../src/services/native/clock';
import { httpAdapter, openSocket } from '../../src/services/native/transport';
import type { PushService } from '../../src/services/push';
import { FakeSafeAreaProvider } from '../fakes/FakeSafeAreaProvider';
import {
  createDeviceServices,
  type SimulatedDevice,
} from '../fakes/simulatedDevice';
import { createSimulatedNetwork } from '../fakes/simulatedNetwork';
import { PreviewMapView } from './map/PreviewMapView';
import { PreviewDatePicker } from './PreviewDatePicker';
import { previewLinks } from './previewLinks';
import { previewSecureStorage, previewStorage } from './previewStorage';
import { PreviewBarcodeScanner } from './scanner/PreviewBarcodeScanner';

export function createPreviewServices(
  device: SimulatedDevice,
  push: PushService,
): Services {
  return {
    ...createDeviceServices(device, clock),
    config: {
      apiBaseUrl: import.meta.env.VITE_API_BASE_URL ?? 'http://localhost:8000',
      appVersion: version,
    },
    clock,
    push,
    storage: previewStorage,
    secureStorage: previewSecureStorage,
    network: createSimulatedNetwork(device, { httpAdapter, openSocket }),
    links: previewLinks,
    BarcodeScanner: PreviewBarcodeScanner,
    DatePicker: PreviewDatePicker,
    MapView: PreviewMapView,
    SafeAreaProvider: FakeSafeAreaProvider,
  };
}
