import type { PushMessage, PushService } from '../../src/services/push';
import { createEmitter } from './emitter';
import { answerPrompt, type SimulatedDevice } from './simulatedDevice';

export interface FakePush extends PushService {
  /** Null makes `getToken` reject, as on a phone with no push channel. */
  token: string | null;
  /** The notification that launched the app, delivered to the first `onOpen` listener. */
  launchMessage: PushMessage | null;
  emitMessage(message: PushMessage): void;
  emitOpen(message: PushMessage): void;
}

export function createFakePush(device: SimulatedDevice): FakePush {
  const messages = createEmitter<PushMessage>();
  const taps = createEmitter<PushMessage>();
  const push: FakePush = {
    token: `apns.${'0a'.repeat(32)}`,
    launchMessage: null,
    emitMessage: messages.emit,
    emitOpen: taps.emit,
    requestPermission: () => answerPrompt(device, 'notifications'),
    async getToken() {
      if (!push.token) {
        throw new Error('Simulated push registration failure');
      }
      return push.token;
    },
    onMessage: messages.subscribe,
    onOpen(listener) {
      if (push.launchMessage) {
        listener(push.launchMessage);
        push.launchMessage = null;
      }
      return taps.subscribe(listener);
    },
  };
  return push;
}
