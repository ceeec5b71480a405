import { Table, UnstyledButton, VisuallyHidden } from '@mantine/core';
import { ArrowDown, ArrowUp, ChevronsUpDown } from 'lucide-react';
import type { ReactNode } from 'react';

import classes from './RecordTable.module.css';
import type { ListOrder } from './useListState';

export interface Column<Item, Sort extends string = string> {
  header: string;
  sort?: Sort;
  /** Holds buttons: the header is hidden and the cell is right-aligned. */
  isAction?: boolean;
  /** Omitted at phone width. */
  isSecondary?: boolean;
  render: (item: Item) => ReactNode;
}

interface Props<Item> {
  label: string;
  items: Item[];
  columns: Column<Item>[];
  order: ListOrder;
  onOrderChange: (order: ListOrder) => void;
}

const SORT_STATES = {
  asc: { Icon: ArrowUp, ariaSort: 'ascending' },
  desc: { Icon: ArrowDown, ariaSort: 'descending' },
  none: { Icon: ChevronsUpDown, ariaSort: undefined },
} as const;

function ColumnHeader<Item>({
  column: { header, sort, isAction },
  order,
  onOrderChange,
}: Pick<Props<Item>, 'order' | 'onOrderChange'> & { column: Column<Item> }) {
  if (!sort) {
    return (
      <Table.Th>
        {isAction ? <VisuallyHidden>{header}</VisuallyHidden> : header}
      </Table.Th>
    );
  }
  const direction = order.sort === sort ? order.direction : 'none';
  const { Icon, ariaSort } = SORT_STATES[direction];
  return (
    <Table.Th aria-sort={ariaSort}>
      <UnstyledButton
        className={classes.sortButton}
        onClick={() =>
          onOrderChange({
            sort,
            direction: direction === 'asc' ? 'desc' : 'asc',
          })
        }
      >
        {header}
        <Icon size={14} />
      </UnstyledButton>
    </Table.Th>
  );
}

/** A table that becomes a stack of rows at phone width. */
export function RecordTable<Item extends { id: string }>({
  label,
  items,
  columns,
  ...sorting
}: Props<Item>) {
  return (
    <Table
      aria-label={label}
      className={classes.table}
      verticalSpacing="sm"
      horizontalSpacing="md"
      highlightOnHover
      highlightOnHoverColor="var(--color-background)"
    >
      <Table.Thead>
        <Table.Tr>
          {columns.map(column => (
            <ColumnHeader key={column.header} column={column} {...sorting} />
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {items.map(item => (
          <Table.Tr key={item.id}>
            {columns.map(({ header, isAction, isSecondary, render }) => (
              <Table.Td
                key={header}
                mod={{ action: isAction, secondary: isSecondary }}
              >
                {render(item)}
              </Table.Td>
            ))}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
