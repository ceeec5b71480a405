import type { Unsubscribe } from './types';

export interface DirectionsTarget {
  name: string;
  lat: number;
  lng: number;
}

export interface LinkService {
  /** Opens `url` in another app; rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  /** Opens the phone's maps app with directions to `target`. */
  openDirections(target: DirectionsTarget): Promise<void>;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
  /** Resolves to the `tamarack://` URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports `tamarack://` URLs that arrive while the app is running. */
  watchUrls(listener: (url: string) => void): Unsubscribe;
}
