import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useFeedback, useServices, useStores } from '../context/AppContext';
import { memoizeByIdentity } from '../domain/collections';
import type { Alert } from '../domain/content';
import {
  addFavorite,
  MAX_FAVORITE_COUNT,
  removeFavorite,
  type Favorite,
} from '../domain/favorites';
import { useActiveAlerts } from './useCatalog';
import { useRequestPermission } from './usePermission';

export interface FavoriteActions {
  /** Adds or removes. The first favorite leads to the notification prompt. */
  toggleFavorite(propertyId: string): Promise<void>;
  removeWithUndo(favorite: Favorite, propertyName: string): Promise<void>;
}

const getPropertyIds = memoizeByIdentity(
  (favorites: Favorite[]): ReadonlySet<string> =>
    new Set(favorites.map(favorite => favorite.propertyId)),
);

export function useFavoriteIds(): ReadonlySet<string> {
  return useStore(useStores().favorites.store, state =>
    getPropertyIds(state.value),
  );
}

export function useIsFavorite(propertyId: string): boolean {
  return useStore(useStores().favorites.store, state =>
    getPropertyIds(state.value).has(propertyId),
  );
}

/** Returns the active alerts of the favorite properties, in display order. */
export function useFavoriteAlerts(): Alert[] {
  const favoriteIds = useFavoriteIds();
  return useActiveAlerts().filter(alert => favoriteIds.has(alert.propertyId));
}

export function useFavoriteActions(): FavoriteActions {
  const { clock } = useServices();
  const { favorites, permissions, settings } = useStores();
  const { showToast } = useFeedback();
  const requestPermission = useRequestPermission();

  return useMemo(() => {
    /** Resolves to whether the change was stored. */
    async function storeChange(change: (current: Favorite[]) => Favorite[]) {
      try {
        await favorites.updateValue(change);
        return true;
      } catch {
        showToast({ message: "Couldn't save your favorites. Try again." });
        return false;
      }
    }

    async function addNewFavorite(propertyId: string) {
      const favoriteCount = favorites.store.getState().value.length;
      if (favoriteCount >= MAX_FAVORITE_COUNT) {
        showToast({
          message: `You can keep up to ${MAX_FAVORITE_COUNT} favorites.`,
        });
        return;
      }
      const favorite = { propertyId, addedAt: clock.getNow().toISOString() };
      const isStored = await storeChange(current =>
        addFavorite(current, favorite),
      );
      const canOfferAlerts =
        settings.store.getState().value.alertsEnabled &&
        permissions.store.getState().notifications === 'undetermined';
      if (isStored && favoriteCount === 0 && canOfferAlerts) {
        await requestPermission('notifications');
      }
    }

    return {
      async toggleFavorite(propertyId) {
        if (getPropertyIds(favorites.store.getState().value).has(propertyId)) {
          await storeChange(current => removeFavorite(current, propertyId));
        } else {
          await addNewFavorite(propertyId);
        }
      },
      async removeWithUndo(favorite, propertyName) {
        if (
          await storeChange(current =>
            removeFavorite(current, favorite.propertyId),
          )
        ) {
          const onPress = () =>
            storeChange(current => addFavorite(current, favorite));
          showToast({
            message: `Removed ${propertyName}`,
            action: { label: 'Undo', onPress },
          });
        }
      },
    };
  }, [clock, favorites, permissions, settings, showToast, requestPermission]);
}
