import type { Bounds, MapFeature, Property, Trail } from '../content';
import { sortByDistance, type LatLng } from '../distance';
import { containsPoint } from './bounds';
import type { IndexedMap } from './indexedMap';

export interface VisibleItems {
  trails: Trail[];
  features: MapFeature[];
  properties: Property[];
}

const collator = new Intl.Collator('en', { numeric: true });

function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return items.sort((first, second) =>
    collator.compare(first.name, second.name),
  );
}

/** Lists all within `bounds`, including what the map clusters or leaves out. */
export function findVisibleItems(
  bounds: Bounds,
  center: LatLng,
  properties: readonly Property[],
  maps: readonly IndexedMap[],
): VisibleItems {
  const segments = maps.flatMap(map => map.searchSegments(bounds));
  const features = maps.flatMap(map => map.searchFeatures(bounds));
  return {
    trails: sortByName([...new Set(segments.map(({ trail }) => trail))]),
    features: sortByName(features.map(({ feature }) => feature)),
    properties: sortByDistance(
      properties.filter(property => containsPoint(bounds, property)),
      center,
      property => property,
    ),
  };
}
