import Flatbush from 'flatbush';
import type { Bounds } from '../content';

/** Returns the items whose bounds intersect `bounds`, in no particular order. */
export type SpatialSearch<Item> = (bounds: Bounds) => Item[];

export function createSpatialSearch<Item>(
  items: readonly Item[],
  getBounds: (item: Item) => Bounds,
): SpatialSearch<Item> {
  if (items.length === 0) {
    return () => [];
  }
  const tree = new Flatbush(items.length);
  for (const item of items) {
    const { w, s, e, n } = getBounds(item);
    tree.add(w, s, e, n);
  }
  tree.finish();
  return ({ w, s, e, n }) =>
    tree.search(w, s, e, n).map(index => items[index] as Item);
}
