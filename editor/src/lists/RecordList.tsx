import { Button, Card, Group, Pagination, Stack, Text } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';

import {
  listRecords,
  type ListItem,
  type ListKind,
  type ListQuery,
} from '../api/records';
import { EmptyMessage } from '../components/EmptyMessage';
import { QueryContent } from '../components/QueryContent';
import { ListToolbar, type ListFilter } from './ListToolbar';
import { RecordTable, type Column } from './RecordTable';
import { useListState, type ListOrder } from './useListState';

const PAGE_SIZE = 25;

type SortKey<Kind extends ListKind> = ListQuery<Kind>['sort'] & string;

export type ListColumn<Kind extends ListKind> = Column<
  ListItem<Kind>,
  SortKey<Kind>
>;

interface Props<Kind extends ListKind> {
  kind: Kind;
  /** Lowercase and plural, such as "map features". */
  label: string;
  columns: ListColumn<Kind>[];
  defaultOrder: ListOrder<SortKey<Kind>>;
  filters?: ListFilter[];
  /** Query parameters that apply unless a filter replaces them. */
  baseQuery?: ListQuery<Kind>;
  /** Shown when there are no records at all. */
  emptyMessage: ReactNode;
}

/** A searchable, sortable and paged list of one kind of record. */
export function RecordList<Kind extends ListKind>({
  kind,
  label,
  columns,
  defaultOrder,
  filters = [],
  baseQuery,
  emptyMessage,
}: Props<Kind>) {
  const state = useListState(
    defaultOrder,
    columns.flatMap(column => column.sort ?? []),
  );
  const { params, order, search, page, updateParams } = state;

  const activeFilters = [...params].filter(([name]) =>
    filters.some(filter => filter.name === name),
  );
  const listQuery = {
    ...baseQuery,
    ...Object.fromEntries(activeFilters),
    ...order,
    search,
    page,
    pageSize: PAGE_SIZE,
  } as ListQuery<Kind>;
  const query = useQuery({
    queryKey: ['list', kind, listQuery],
    queryFn: ({ signal }) => listRecords(kind, listQuery, signal),
    placeholderData: keepPreviousData,
  });
  const isNarrowed = search !== '' || activeFilters.length > 0 || page > 1;

  const noMatchMessage = (
    <EmptyMessage
      icon={SearchX}
      title={`No ${label} match`}
      description="Try other words, or clear the filters."
    >
      <Button variant="light" onClick={state.clearParams}>
        Clear filters
      </Button>
    </EmptyMessage>
  );

  return (
    <Stack>
      <ListToolbar
        searchLabel={`Search ${label}`}
        columns={columns}
        filters={filters}
        state={state}
      />
      <QueryContent query={query}>
        {({ items, total }) =>
          items.length === 0 ? (
            <Card role="status">
              {isNarrowed ? noMatchMessage : emptyMessage}
            </Card>
          ) : (
            <>
              <Card p={0} style={{ overflow: 'hidden' }}>
                <RecordTable
                  label={label}
                  items={items}
                  columns={columns}
                  order={order}
                  onOrderChange={newOrder => updateParams({ ...newOrder })}
                />
              </Card>
              <Group justify="space-between">
                <Text size="sm" c="dimmed" role="status">
                  {(page - 1) * PAGE_SIZE + 1}–
                  {Math.min(page * PAGE_SIZE, total)} of{' '}
                  {total.toLocaleString('en-US')}
                </Text>
                <Pagination
                  total={Math.ceil(total / PAGE_SIZE)}
                  value={page}
                  onChange={newPage => updateParams({ page: String(newPage) })}
                />
              </Group>
            </>
          )
        }
      </QueryContent>
    </Stack>
  );
}
