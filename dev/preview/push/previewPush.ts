import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../../src/services/types';
import { createFakePush, type FakePush } from '../../fakes/fakePush';
import {
  watchCondition,
  type SimulatedDevice,
} from '../../fakes/simulatedDevice';
import {
  fetchToken,
  watchNotifications,
  type PhoneNotification,
} from './gatewayPhone';

export interface PreviewPush extends FakePush {
  /** The notifications on screen, newest first. */
  tray: StoreApi<PhoneNotification[]>;
  dismissNotification(groupId: string): void;
}

/**
 * Returns a phone that receives from the fake gateway: through APNs, or through
 * Web Push with `?push=webpush`. With no gateway, it receives nothing.
 */
export function createPreviewPush(device: SimulatedDevice): PreviewPush {
  const gatewayUrl: string | undefined = import.meta.env.VITE_PUSH_GATEWAY_URL;
  const isWebPush =
    new URLSearchParams(parent.location.search).get('push') === 'webpush';
  const tray = createStore<PhoneNotification[]>(() => []);
  const getOtherNotifications = (groupId: string) =>
    tray.getState().filter(item => item.groupId !== groupId);

  const push: PreviewPush = {
    ...createFakePush(device),
    tray,
    dismissNotification: groupId =>
      tray.setState(getOtherNotifications(groupId), true),
  };

  function showNotification(notification: PhoneNotification) {
    if (device.getState().permissions.notifications !== 'granted') {
      return;
    }
    // As on a phone, it replaces an earlier notification of the same group.
    const others = getOtherNotifications(notification.groupId);
    tray.setState([notification, ...others], true);
    push.emitMessage(notification);
  }

  if (gatewayUrl) {
    push.getToken = () =>
      fetchToken(gatewayUrl, isWebPush ? 'webpush' : 'apns');
    let stopWatching: Unsubscribe | undefined;
    watchCondition(device, 'isConnected', isConnected => {
      stopWatching?.();
      if (isConnected) {
        stopWatching = watchNotifications(gatewayUrl, showNotification);
      }
    });
  }
  return push;
}
