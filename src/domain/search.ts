import { memoizeByIdentity } from './collections';
import type { Property, PropertyType } from './content';
import { sortByDistance, type LatLng } from './distance';

export interface SearchFilters {
  query: string;
  regionIds: readonly string[];
  types: readonly PropertyType[];
  /** A result has every one of these amenities. */
  amenityIds?: readonly string[];
  /** When given, a result is one of these properties. */
  propertyIds?: ReadonlySet<string>;
}

interface SearchEntry {
  property: Property;
  name: string;
  summary: string;
}

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'`´‘’ʻʼ]/g;

/** Drops case, accents, apostrophes and extra spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

// Normalizing and sorting happen once per catalog and position, so a keystroke
// only filters.
const getEntriesByName = memoizeByIdentity(
  (properties: readonly Property[]): SearchEntry[] =>
    properties
      .map(property => ({
        property,
        name: normalizeSearchText(property.name),
        summary: normalizeSearchText(property.summary ?? ''),
      }))
      .sort(
        (first, second) =>
          Number(first.name > second.name) - Number(first.name < second.name),
      ),
);

const getDistanceSorter = memoizeByIdentity((entries: SearchEntry[]) =>
  memoizeByIdentity((position: LatLng) =>
    sortByDistance(entries, position, entry => entry.property),
  ),
);

/** Sorts by distance from `position`, or by name when it is null. */
export function searchProperties(
  properties: readonly Property[],
  { query, regionIds, types, amenityIds = [], propertyIds }: SearchFilters,
  position: LatLng | null,
): Property[] {
  const entriesByName = getEntriesByName(properties);
  const entries = position
    ? getDistanceSorter(entriesByName)(position)
    : entriesByName;
  const text = normalizeSearchText(query);
  return entries
    .filter(
      ({ property, name, summary }) =>
        (regionIds.length === 0 || regionIds.includes(property.regionId)) &&
        (types.length === 0 || types.includes(property.type)) &&
        (!propertyIds || propertyIds.has(property.id)) &&
        (name.includes(text) || summary.includes(text)) &&
        amenityIds.every(id => property.amenityIds.includes(id)),
    )
    .map(entry => entry.property);
}
