import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Applies full brightness and prevents sleep while the app is in front. */
  maximizeBrightness(): void;
  restoreBrightness(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TamarackBrightness');
