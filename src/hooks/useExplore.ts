import { useMemo, useState } from 'react';
import type { Property, PropertyType } from '../domain/content';
import { getOpenPropertyIds } from '../domain/hours';
import { searchProperties } from '../domain/search';
import { useCollection } from './useCatalog';
import { useNow } from './useDevice';
import { useListPosition } from './useLocation';

export interface ExploreFilters {
  query: string;
  regionIds: string[];
  types: PropertyType[];
  amenityIds: string[];
  isOpenNow: boolean;
}

export const NO_FILTERS: ExploreFilters = {
  query: '',
  regionIds: [],
  types: [],
  amenityIds: [],
  isOpenNow: false,
};

export interface Explore {
  filters: ExploreFilters;
  /** Counts the selected chips; the query is not one. */
  filterCount: number;
  results: Property[];
  isSortedByDistance: boolean;
  setFilters(filters: ExploreFilters): void;
}

/** Computed once a minute while `isEnabled`, and never on a keystroke. */
function useOpenPropertyIds(
  isEnabled: boolean,
): ReadonlySet<string> | undefined {
  const properties = useCollection('properties');
  const alerts = useCollection('alerts');
  const now = useNow();
  return useMemo(
    () => (isEnabled ? getOpenPropertyIds(properties, alerts, now) : undefined),
    [isEnabled, properties, alerts, now],
  );
}

export function useExplore(): Explore {
  const [filters, setFilters] = useState(NO_FILTERS);
  const properties = useCollection('properties');
  const position = useListPosition();
  const propertyIds = useOpenPropertyIds(filters.isOpenNow);
  const results = useMemo(
    () => searchProperties(properties, { ...filters, propertyIds }, position),
    [properties, filters, propertyIds, position],
  );
  const { regionIds, types, amenityIds, isOpenNow } = filters;
  return {
    filters,
    filterCount:
      regionIds.length + types.length + amenityIds.length + Number(isOpenNow),
    results,
    isSortedByDistance: position !== null,
    setFilters,
  };
}
