import { findById } from '../collections';
import type { Bounds, MapFeature, Segment, Trail } from '../content';
import { calculateBounds } from './bounds';
import type { IndexedMap } from './indexedMap';

/** Holds ids only, so that an open sheet follows a content update. */
export type Selection =
  | { kind: 'property'; propertyId: string }
  | { kind: 'trail'; propertyId: string; trailId: string; segmentId?: string }
  | { kind: 'feature'; propertyId: string; featureId: string };

/** The records of a `Selection` that are loaded and still exist. */
export interface SelectedRecords {
  pinnedPropertyId?: string;
  trail?: Trail;
  segment?: Segment;
  feature?: MapFeature;
}

export function resolveSelection(
  selection: Selection | null,
  maps: readonly IndexedMap[],
): SelectedRecords {
  const { trails = [], mapFeatures = [] } =
    maps.find(map => map.propertyId === selection?.propertyId) ?? {};
  switch (selection?.kind) {
    case undefined:
      return {};
    case 'property':
      return { pinnedPropertyId: selection.propertyId };
    case 'feature':
      return { feature: findById(mapFeatures, selection.featureId) };
    case 'trail': {
      const trail = findById(trails, selection.trailId);
      const segment = trail?.segments.find(
        ({ id }) => id === selection.segmentId,
      );
      return { trail, segment };
    }
  }
}

/** Returns the extent of the selected segment, or else of the selected trail. */
export function getSelectedTrailBounds({
  trail,
  segment,
}: SelectedRecords): Bounds | null {
  const segments = segment ? [segment] : (trail?.segments ?? []);
  const coordinates = segments.flatMap(part => part.coordinates);
  return coordinates.length > 0 ? calculateBounds(coordinates) : null;
}
