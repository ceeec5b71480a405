import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useFeedback } from '../../context/AppContext';
import type { TabScreenProps } from '../../navigation/routes';
import { useIsRefreshing, useProperty } from '../useCatalog';
import { useMapActions, useMapState } from './mapStore';

/** Shows what the route's params name, then clears them so that they work again. */
export function useMapParams({
  route,
  navigation,
}: TabScreenProps<'Map'>): void {
  const { propertyId, trailId } = route.params ?? {};
  const property = useProperty(propertyId ?? '');
  // A link can arrive before the refresh that brings its property.
  const isAwaitingProperty = useIsRefreshing() && !property;
  const { showProperty, showTrail } = useMapActions();
  const { showToast } = useFeedback();

  useEffect(() => {
    if (!propertyId || isAwaitingProperty) {
      return;
    }
    navigation.setParams({ propertyId: undefined, trailId: undefined });
    if (!property) {
      showToast({ message: 'This place is no longer listed.' });
      return;
    }
    showProperty(property);
    if (trailId) {
      showTrail({ id: trailId, propertyId });
    }
  }, [
    propertyId,
    trailId,
    property,
    isAwaitingProperty,
    navigation,
    showProperty,
    showTrail,
    showToast,
  ]);
}

/** Makes Android's back button close the search results or a sheet first. */
export function useCloseOnBack(): void {
  const { closeTopmost } = useMapActions();
  const canClose = useMapState(({ isSearching, panel, selection }) =>
    Boolean(isSearching || panel || selection),
  );
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !canClose) {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          closeTopmost();
          return true;
        },
      );
      return () => subscription.remove();
    }, [canClose, closeTopmost]),
  );
}
