export interface Favorite {
  propertyId: string;
  addedAt: string;
}

/** The most that the server accepts in one device registration. */
export const MAX_FAVORITE_COUNT = 1000;

export function removeFavorite(
  favorites: readonly Favorite[],
  propertyId: string,
): Favorite[] {
  return favorites.filter(favorite => favorite.propertyId !== propertyId);
}

/** Keeps the newest first, so an undone removal returns to its old position. */
export function addFavorite(
  favorites: readonly Favorite[],
  favorite: Favorite,
): Favorite[] {
  return [favorite, ...removeFavorite(favorites, favorite.propertyId)].sort(
    (first, second) => Date.parse(second.addedAt) - Date.parse(first.addedAt),
  );
}
