import { getActionFromState, getStateFromPath } from '@react-navigation/native';
import type { PathConfigMap } from '@react-navigation/native';
import type { StackParamList } from './routes';

const URL_PREFIX = 'tamarack://';

const SCREEN_PATHS: PathConfigMap<StackParamList> = {
  Tabs: {
    screens: { Home: 'home', Explore: 'explore', Map: 'map', Wallet: 'wallet' },
  },
  PropertyDetail: 'places/:propertyId',
  Events: 'events',
  EventDetail: 'events/:eventId',
  Alerts: 'alerts',
  Favorites: 'favorites',
  Shop: 'shop',
  Settings: 'settings',
};

export function buildPropertyUrl(propertyId: string): string {
  return `${URL_PREFIX}places/${encodeURIComponent(propertyId)}`;
}

export function buildEventUrl(eventId: string): string {
  return `${URL_PREFIX}events/${encodeURIComponent(eventId)}`;
}

/** Returns the navigation action for a `tamarack://` URL, if it names a screen. */
export function getActionFromUrl(
  url: string,
): ReturnType<typeof getActionFromState> {
  if (!url.startsWith(URL_PREFIX)) {
    return undefined;
  }
  const config = { screens: SCREEN_PATHS };
  try {
    const state = getStateFromPath(url.slice(URL_PREFIX.length), config);
    return state && getActionFromState(state, config);
  } catch {
    // The URL has an invalid percent escape.
    return undefined;
  }
}
