import { Select, type SelectProps } from '@mantine/core';

import { filterOptions } from './values';

/** A searchable select for a required value. */
export function SearchSelect(props: SelectProps) {
  return (
    <Select
      searchable
      allowDeselect={false}
      filter={filterOptions}
      nothingFoundMessage="Nothing matches"
      {...props}
    />
  );
}
