import { Group, NativeSelect, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { ArrowDownWideNarrow, ArrowUpNarrowWide, Search } from 'lucide-react';
import { useEffect, useState } from 'react';

import type { Column } from './RecordTable';
import type { useListState } from './useListState';

export interface ListFilter {
  /** The query parameter. */
  name: string;
  label: string;
  /** The option that leaves the parameter out of the URL. */
  emptyLabel: string;
  options: { value: string; label: string }[];
}

interface Props<Item> {
  searchLabel: string;
  columns: Column<Item>[];
  filters: ListFilter[];
  state: ReturnType<typeof useListState>;
}

const SEARCH_DELAY_MS = 200;
const DIRECTION_LABELS = { asc: 'Ascending', desc: 'Descending' };

export function ListToolbar<Item>({
  searchLabel,
  columns,
  filters,
  state,
}: Props<Item>) {
  const { params, order, search, updateParams } = state;
  const updateSearch = useDebouncedCallback(
    (text: string) => updateParams({ search: text }),
    SEARCH_DELAY_MS,
  );
  const [searchText, setSearchText] = useState(search);
  // "Clear filters" and links change the URL from outside this field.
  useEffect(() => {
    if (search === '') {
      setSearchText('');
    }
  }, [search]);

  const orderOptions = Object.entries(DIRECTION_LABELS).map(
    ([direction, group]) => ({
      group,
      items: columns.flatMap(({ header, sort }) =>
        sort ? { value: `${sort} ${direction}`, label: header } : [],
      ),
    }),
  );
  const OrderIcon =
    order.direction === 'asc' ? ArrowUpNarrowWide : ArrowDownWideNarrow;

  function changeOrder(value: string) {
    const [sort = '', direction = ''] = value.split(' ');
    updateParams({ sort, direction });
  }

  return (
    <Group gap="xs">
      <TextInput
        type="search"
        aria-label={searchLabel}
        placeholder={searchLabel}
        leftSection={<Search size={18} />}
        maxLength={200}
        value={searchText}
        onChange={({ currentTarget }) => {
          setSearchText(currentTarget.value);
          updateSearch(currentTarget.value);
        }}
        flex="4 1 18rem"
      />
      {filters.map(({ name, label, emptyLabel, options }) => (
        <NativeSelect
          key={name}
          aria-label={label}
          data={[{ value: '', label: emptyLabel }, ...options]}
          value={params.get(name) ?? ''}
          onChange={event =>
            updateParams({ [name]: event.currentTarget.value })
          }
          flex="1 1 10rem"
        />
      ))}
      <NativeSelect
        hiddenFrom="md"
        aria-label="Sort by"
        leftSection={<OrderIcon size={18} />}
        data={orderOptions}
        value={`${order.sort} ${order.direction}`}
        onChange={event => changeOrder(event.currentTarget.value)}
        flex="1 1 10rem"
      />
    </Group>
  );
}
