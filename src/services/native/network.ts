import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../network';
import { httpAdapter, openSocket } from './transport';

export function createNetworkService(): NetworkService {
  // The reachability check would poll a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    httpAdapter,
    openSocket,
    watchConnection(listener) {
      let wasConnected: boolean | null = null;
      return NetInfo.addEventListener(state => {
        // Null means unknown, and a request is then worth trying.
        const isConnected = state.isConnected !== false;
        // NetInfo also reports changes of signal strength and network type.
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
