import type { AxiosAdapter } from 'axios';
import type { Unsubscribe } from './types';

export interface SocketHandlers {
  onMessage(text: string): void;
  /** Called once, when the connection fails or the server ends it. */
  onClose(): void;
}

export interface NetworkService {
  /** Calls `listener` with the current state, then after each change. */
  watchConnection(listener: (isConnected: boolean) => void): Unsubscribe;
  /** Carries the HTTP requests of the API client. */
  httpAdapter: AxiosAdapter;
  /** Opens a WebSocket. Unsubscribing closes it without calling `onClose`. */
  openSocket(url: string, handlers: SocketHandlers): Unsubscribe;
}
