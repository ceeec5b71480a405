import type { PushMessage } from '../../../src/services/push';
import type { Unsubscribe } from '../../../src/services/types';

const PHONE_ID_KEY = 'previewPhoneId';

const RECONNECT_DELAY_MS = 2000;

export type PushPlatform = 'apns' | 'webpush';

/** What the fake gateway (dev/push) delivers, after verifying and decrypting it. */
export interface PhoneNotification extends PushMessage {
  groupId: string;
  title: string;
  body: string;
}

/** Each browser profile is one phone, whose id has the form of an APNs token. */
function getPhoneUrl(gatewayUrl: string): string {
  const phoneId =
    localStorage.getItem(PHONE_ID_KEY) ??
    Array.from(crypto.getRandomValues(new Uint8Array(32)), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  localStorage.setItem(PHONE_ID_KEY, phoneId);
  return `${gatewayUrl}/phones/${phoneId}`;
}

export async function fetchToken(
  gatewayUrl: string,
  platform: PushPlatform,
): Promise<string> {
  const response = await fetch(`${getPhoneUrl(gatewayUrl)}/tokens`);
  const tokens: Record<PushPlatform, string> = await response.json();
  return tokens[platform];
}

/** The gateway holds notifications while no listener is connected. */
export function watchNotifications(
  gatewayUrl: string,
  listener: (notification: PhoneNotification) => void,
): Unsubscribe {
  const url = `${getPhoneUrl(gatewayUrl).replace(/^http/, 'ws')}/notifications`;
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function openSocket() {
    socket = new WebSocket(url);
    socket.onmessage = event => listener(JSON.parse(event.data));
    socket.onclose = () => {
      reconnectTimer = setTimeout(openSocket, RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
