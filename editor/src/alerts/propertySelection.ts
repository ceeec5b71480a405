/** The picker's values are property ids, and `region:<id>` for all of a region's properties. */

import { groupBy } from '../../../src/domain/collections';
import type { PropertyOption } from '../api/ReferenceData';

export interface RegionOption {
  value: string;
  label: string;
  propertyIds: string[];
}

/** A region with one property is left out: it would only rename that property. */
export function getRegionOptions(properties: PropertyOption[]): RegionOption[] {
  return [...groupBy(properties, property => property.regionId)]
    .filter(([, members]) => members.length > 1)
    .map(([regionId, members]) => ({
      value: `region:${regionId}`,
      label: `All of ${members[0]?.regionName} (${members.length})`,
      propertyIds: members.map(property => property.id),
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
}

export function expandRegions(
  values: string[],
  regions: RegionOption[],
): string[] {
  const propertyIds = values.flatMap(
    value =>
      regions.find(region => region.value === value)?.propertyIds ?? value,
  );
  return [...new Set(propertyIds)];
}

export function collapseRegions(
  propertyIds: string[],
  regions: RegionOption[],
): string[] {
  const chosenIds = new Set(propertyIds);
  const wholeRegions = regions.filter(region =>
    region.propertyIds.every(id => chosenIds.has(id)),
  );
  const coveredIds = new Set(
    wholeRegions.flatMap(region => region.propertyIds),
  );
  return [
    ...wholeRegions.map(region => region.value),
    ...propertyIds.filter(id => !coveredIds.has(id)),
  ];
}
