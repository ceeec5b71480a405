import type { Unsubscribe } from './types';

export interface PushMessage {
  alertId: string;
  propertyId: string;
}

export interface PushService {
  /** Shows the system prompt if needed, and resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Resolves to `apns.<hex>` or `webpush.<base64url>`; rejects without push. */
  getToken(): Promise<string>;
  /** A message arrived while the app was running. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** A notification was tapped, including the one that launched the app. */
  onOpen(listener: (message: PushMessage) => void): Unsubscribe;
}
