import { Map } from 'lucide-react';

import { AddButton } from '../components/AddButton';
import { EmptyMessage } from '../components/EmptyMessage';
import { Page } from '../components/Page';
import { Thumbnail } from '../components/Thumbnail';
import { UPDATED_COLUMN } from '../lists/commonColumns';
import { RecordLink } from '../lists/RecordLink';
import { RecordList, type ListColumn } from '../lists/RecordList';

const COLUMNS: ListColumn<'regions'>[] = [
  {
    header: 'Region',
    sort: 'name',
    render: ({ id, name }) => (
      <RecordLink
        to={`/regions/${id}`}
        title={name}
        leading={<Thumbnail icon={Map} />}
      />
    ),
  },
  {
    header: 'Properties',
    sort: 'propertyCount',
    render: ({ propertyCount }) =>
      `${propertyCount} ${propertyCount === 1 ? 'property' : 'properties'}`,
  },
  UPDATED_COLUMN,
];

export function RegionsPage() {
  const addButton = <AddButton to="/regions/new">Add region</AddButton>;
  return (
    <Page title="Regions" actions={addButton}>
      <RecordList
        kind="regions"
        label="regions"
        columns={COLUMNS}
        defaultOrder={{ sort: 'name', direction: 'asc' }}
        emptyMessage={
          <EmptyMessage
            icon={Map}
            title="No regions yet"
            description="Every property belongs to a region, so start here."
          >
            {addButton}
          </EmptyMessage>
        }
      />
    </Page>
  );
}
