import { MultiSelect } from '@mantine/core';
import { useRef, type ReactNode } from 'react';

import { useReferenceData } from '../api/ReferenceData';
import { createNameOptions, filterOptions } from '../forms/values';
import {
  collapseRegions,
  expandRegions,
  getRegionOptions,
} from './propertySelection';

interface Props {
  propertyIds: string[];
  onChange: (propertyIds: string[]) => void;
  error: ReactNode;
}

export function PropertiesField({ propertyIds, onChange, error }: Props) {
  const inputRef = useRef<HTMLInputElement>(null);
  const { properties } = useReferenceData();
  const regions = getRegionOptions(properties);
  return (
    <MultiSelect
      ref={inputRef}
      label="Properties"
      placeholder="Add a property or a whole region"
      searchable
      hidePickedOptions
      filter={filterOptions}
      nothingFoundMessage="No property or region matches"
      data={[
        {
          group: 'Whole regions',
          items: regions.map(({ value, label }) => ({ value, label })),
        },
        { group: 'Properties', items: createNameOptions(properties) },
      ]}
      value={collapseRegions(propertyIds, regions)}
      onChange={values => onChange(expandRegions(values, regions))}
      // Closes the list and the phone's keyboard, which would cover the next field.
      onOptionSubmit={() => inputRef.current?.blur()}
      error={error}
    />
  );
}
