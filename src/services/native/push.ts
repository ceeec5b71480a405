import Config from 'react-native-config';
import type { PushMessage, PushService } from '../push';
import { requestNotificationPermission } from './permissions';
import type { Spec as PushModule } from './specs/NativeTamarackPush';

const TOKEN_TIMEOUT_MS = 20_000;

export function createPushService(pushModule: PushModule): PushService {
  const openListeners = new Set<(message: PushMessage) => void>();

  /** The native side holds a tap until it is taken, so a cold start keeps it. */
  async function deliverOpenedAlert() {
    if (openListeners.size === 0) {
      return;
    }
    const message = await pushModule.takeOpenedAlert();
    if (message) {
      openListeners.forEach(listener => listener(message));
    }
  }

  pushModule.onAlertOpened(deliverOpenedAlert);

  return {
    requestPermission: requestNotificationPermission,

    getToken: () =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(
          () => reject(new Error(`No push token in ${TOKEN_TIMEOUT_MS} ms`)),
          TOKEN_TIMEOUT_MS,
        );
        pushModule
          .getToken(Config.VAPID_PUBLIC_KEY ?? '')
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      }),

    onMessage(listener) {
      const subscription = pushModule.onAlertReceived(listener);
      return () => subscription.remove();
    },

    onOpen(listener) {
      openListeners.add(listener);
      deliverOpenedAlert();
      return () => {
        openListeners.delete(listener);
      };
    },
  };
}
