import type { Unsubscribe } from './types';

export interface AppConfig {
  /** The server's origin, with no trailing slash. */
  apiBaseUrl: string;
  appVersion: string;
}

export interface Clock {
  getNow(): Date;
  /** The phone's IANA time zone. */
  getTimeZone(): string;
}

export interface SystemService {
  /** Calls `listener` with the current state, then after each change. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  hideSplashScreen(): void;
  /** Makes native views (keyboard, dialogs) follow the app's appearance. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
}
