import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices, useStores } from '../context/AppContext';
import { getActionFromUrl } from './deepLinks';
import type { StackParamList } from './routes';

/** Opens the screen of a deep link or a tapped notification, from a cold start too. */
export function useIncomingLinks(
  navigation: NavigationContainerRefWithCurrent<StackParamList>,
  isNavigationReady: boolean,
): void {
  const { links, push } = useServices();
  const { catalog } = useStores();

  useEffect(() => {
    if (!isNavigationReady) {
      return;
    }
    function openUrl(url: string | null) {
      const action = url && getActionFromUrl(url);
      if (action) {
        navigation.dispatch(action);
      }
    }
    links.getInitialUrl().then(openUrl);
    return links.watchUrls(openUrl);
  }, [isNavigationReady, navigation, links]);

  useEffect(() => {
    if (!isNavigationReady) {
      return;
    }
    return push.onOpen(({ propertyId, alertId }) => {
      catalog.refreshCatalog();
      navigation.navigate('PropertyDetail', { propertyId, alertId });
    });
  }, [isNavigationReady, navigation, push, catalog]);
}
