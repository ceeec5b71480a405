import { Linking, Platform, Share } from 'react-native';
import type { DirectionsTarget, LinkService } from '../links';

function buildDirectionsUrl({ name, lat, lng }: DirectionsTarget): string {
  if (Platform.OS === 'ios') {
    return `maps://?daddr=${lat},${lng}`;
  }
  // Parentheses delimit the label, and `encodeURIComponent` leaves them as is.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}

export const links: LinkService = {
  openUrl: url => Linking.openURL(url),

  openDirections: target => Linking.openURL(buildDirectionsUrl(target)),

  async shareText(text) {
    await Share.share({ message: text });
  },

  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,

  watchUrls(listener) {
    const subscription = Linking.addEventListener('url', event =>
      listener(event.url),
    );
    return () => subscription.remove();
  },
};
