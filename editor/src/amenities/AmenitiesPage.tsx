import { Tent } from 'lucide-react';

import { AddButton } from '../components/AddButton';
import { EmptyMessage } from '../components/EmptyMessage';
import { Thumbnail } from '../components/Thumbnail';
import { UPDATED_COLUMN } from '../lists/commonColumns';
import { RecordLink } from '../lists/RecordLink';
import { RecordList, type ListColumn } from '../lists/RecordList';
import { PropertiesSection } from '../properties/PropertiesSection';
import { AMENITY_ICONS } from './amenityIcons';

const COLUMNS: ListColumn<'amenities'>[] = [
  {
    header: 'Amenity',
    sort: 'name',
    render: ({ id, name, icon }) => (
      <RecordLink
        to={`/amenities/${id}`}
        title={name}
        leading={<Thumbnail icon={AMENITY_ICONS[icon].Icon} />}
      />
    ),
  },
  UPDATED_COLUMN,
];

export function AmenitiesPage() {
  const addButton = <AddButton to="/amenities/new">Add amenity</AddButton>;
  return (
    <PropertiesSection kind="amenities" actions={addButton}>
      <RecordList
        kind="amenities"
        label="amenities"
        columns={COLUMNS}
        defaultOrder={{ sort: 'name', direction: 'asc' }}
        emptyMessage={
          <EmptyMessage
            icon={Tent}
            title="No amenities yet"
            description="Add each one once, then choose it on any property."
          >
            {addButton}
          </EmptyMessage>
        }
      />
    </PropertiesSection>
  );
}
