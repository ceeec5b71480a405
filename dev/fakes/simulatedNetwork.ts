import { AxiosError } from 'axios';
import type { NetworkService } from '../../src/services/network';
import { watchCondition, type SimulatedDevice } from './simulatedDevice';

/** Passes traffic to `transport` only while the simulated phone is connected. */
export function createSimulatedNetwork(
  device: SimulatedDevice,
  transport: Omit<NetworkService, 'watchConnection'>,
): NetworkService {
  return {
    watchConnection: listener =>
      watchCondition(device, 'isConnected', listener),

    async httpAdapter(config) {
      if (!device.getState().isConnected) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return transport.httpAdapter(config);
    },

    openSocket(url, handlers) {
      if (!device.getState().isConnected) {
        return () => {};
      }
      return transport.openSocket(url, {
        onClose: handlers.onClose,
        onMessage(text) {
          if (device.getState().isConnected) {
            handlers.onMessage(text);
          }
        },
      });
    },
  };
}
