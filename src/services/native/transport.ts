import axios from 'axios';
import type { SocketHandlers } from '../network';
import type { Unsubscribe } from '../types';

/**
 * React Native's `fetch` delivers a response body only when it is complete, so
 * only XMLHttpRequest reports the progress that the inactivity timeout needs.
 */
export const httpAdapter = axios.getAdapter('xhr');

export function openSocket(url: string, handlers: SocketHandlers): Unsubscribe {
  const socket = new WebSocket(url);
  socket.onmessage = event => handlers.onMessage(String(event.data));
  // A failed connection fires `close` after `error`.
  socket.onclose = () => handlers.onClose();

  return () => {
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
