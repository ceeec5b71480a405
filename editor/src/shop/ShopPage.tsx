import { Text } from '@mantine/core';
import { ShoppingBag } from 'lucide-react';

import { AddButton } from '../components/AddButton';
import { EmptyMessage } from '../components/EmptyMessage';
import { Page } from '../components/Page';
import { Thumbnail } from '../components/Thumbnail';
import { UPDATED_COLUMN } from '../lists/commonColumns';
import { RecordLink } from '../lists/RecordLink';
import { RecordList, type ListColumn } from '../lists/RecordList';

const COLUMNS: ListColumn<'shop-categories'>[] = [
  {
    header: 'Category',
    sort: 'name',
    render: ({ id, name, thumbnailUrl }) => (
      <RecordLink
        to={`/shop-categories/${id}`}
        title={name}
        leading={<Thumbnail icon={ShoppingBag} url={thumbnailUrl} />}
      />
    ),
  },
  {
    header: 'Store link',
    render: ({ url }) => (
      <Text inherit lineClamp={1} style={{ wordBreak: 'break-all' }}>
        {url}
      </Text>
    ),
  },
  UPDATED_COLUMN,
];

export function ShopPage() {
  const addButton = (
    <AddButton to="/shop-categories/new">Add category</AddButton>
  );
  return (
    <Page
      title="Shop"
      description="Each category opens a page of your online store."
      actions={addButton}
    >
      <RecordList
        kind="shop-categories"
        label="categories"
        columns={COLUMNS}
        defaultOrder={{ sort: 'name', direction: 'asc' }}
        emptyMessage={
          <EmptyMessage
            icon={ShoppingBag}
            title="No categories yet"
            description="Link visitors to apparel, maps and gifts."
          >
            {addButton}
          </EmptyMessage>
        }
      />
    </Page>
  );
}
