import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type AlertReference = {
  alertId: string;
  propertyId: string;
};

export interface Spec extends TurboModule {
  /**
   * Registers with APNs or Web Push. iOS ignores `vapidPublicKey`. The promise
   * may never settle: neither platform reports every failure.
   */
  getToken(vapidPublicKey: string): Promise<string>;
  /** Resolves to the last tapped notification once, and to null afterward. */
  takeOpenedAlert(): Promise<AlertReference | null>;
  readonly onAlertReceived: CodegenTypes.EventEmitter<AlertReference>;
  /** `takeOpenedAlert` has a value. */
  readonly onAlertOpened: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TamarackPush');
