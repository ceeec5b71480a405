import type { ComponentType, PropsWithChildren } from 'react';
import type { BarcodeScannerProps } from './barcodeScanner';
import type { BrightnessService } from './brightness';
import type { DatePickerProps } from './datePicker';
import type { LinkService } from './links';
import type { LocationService } from './location';
import type { MapViewProps } from './mapView';
import type { NetworkService } from './network';
import type { PermissionService } from './permissions';
import type { PushService } from './push';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { AppConfig, Clock, SystemService } from './system';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  config: AppConfig;
  clock: Clock;
  system: SystemService;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  permissions: PermissionService;
  location: LocationService;
  network: NetworkService;
  push: PushService;
  brightness: BrightnessService;
  links: LinkService;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  MapView: ComponentType<MapViewProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
