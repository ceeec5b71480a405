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

async function openUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch (error) {
    // iOS asks before it dials, and also rejects when the visitor cancels.
    const isCanceledCall =
      Platform.OS === 'ios' &&
      url.startsWith('tel:') &&
      (await Linking.canOpenURL(url));
    if (!isCanceledCall) {
      throw error;
    }
  }
}

export const links: LinkService = {
  openUrl,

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
