import { Appearance, AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { SystemService } from '../system';

export const system: SystemService = {
  watchForeground(listener) {
    // iOS is `inactive`, but still visible, under a system prompt.
    let isForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      const wasForeground = isForeground;
      isForeground = state !== 'background';
      if (isForeground !== wasForeground) {
        listener(isForeground);
      }
    });
    listener(isForeground);
    return () => subscription.remove();
  },

  hideSplashScreen() {
    BootSplash.hide({ fade: true });
  },

  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  },
};
