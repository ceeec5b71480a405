import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '..';
import { clock } from './clock';
import { readConfig } from './config';
import { links } from './links';
import { createLocationService } from './location';
import { NativeBarcodeScanner } from './NativeBarcodeScanner';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeMapView } from './NativeMapView';
import { createNetworkService } from './network';
import { permissions } from './permissions';
import { createPushService } from './push';
import { secureStorage } from './secureStorage';
import NativeTamarackBrightness from './specs/NativeTamarackBrightness';
import NativeTamarackPush from './specs/NativeTamarackPush';
import { createStorage } from './storage';
import { system } from './system';

export function createNativeServices(): Services {
  return {
    config: readConfig(),
    clock,
    system,
    storage: createStorage(),
    secureStorage,
    permissions,
    location: createLocationService(),
    network: createNetworkService(),
    push: createPushService(NativeTamarackPush),
    brightness: NativeTamarackBrightness,
    links,
    BarcodeScanner: NativeBarcodeScanner,
    DatePicker: NativeDatePicker,
    MapView: NativeMapView,
    SafeAreaProvider,
  };
}
