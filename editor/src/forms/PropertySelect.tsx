import type { SelectProps } from '@mantine/core';

import { useReferenceData } from '../api/ReferenceData';
import { SearchSelect } from './SearchSelect';
import { createNameOptions } from './values';

export function PropertySelect(props: SelectProps) {
  const { properties } = useReferenceData();
  return (
    <SearchSelect
      label="Property"
      placeholder="Search properties"
      data={createNameOptions(properties)}
      {...props}
    />
  );
}
