import { MapPin } from 'lucide-react';

import { FEATURE_KIND_LABELS } from '../../../src/domain/map/mapText';
import { AddButton } from '../components/AddButton';
import { EmptyMessage } from '../components/EmptyMessage';
import { Thumbnail } from '../components/Thumbnail';
import { PROPERTY_COLUMN, UPDATED_COLUMN } from '../lists/commonColumns';
import { RecordLink } from '../lists/RecordLink';
import { RecordList, type ListColumn } from '../lists/RecordList';
import { PropertiesSection } from '../properties/PropertiesSection';

const COLUMNS: ListColumn<'map-features'>[] = [
  {
    header: 'Feature',
    sort: 'name',
    render: ({ id, name }) => (
      <RecordLink
        to={`/map-features/${id}`}
        title={name}
        leading={<Thumbnail icon={MapPin} />}
      />
    ),
  },
  PROPERTY_COLUMN,
  {
    header: 'Kind',
    sort: 'kind',
    render: ({ kind }) => FEATURE_KIND_LABELS[kind],
  },
  UPDATED_COLUMN,
];

interface Props {
  propertyId?: string;
}

export function AddMapFeatureButton({ propertyId }: Props) {
  return (
    <AddButton
      to={`/map-features/new${propertyId ? `?propertyId=${propertyId}` : ''}`}
    >
      Add feature
    </AddButton>
  );
}

export function MapFeatureList({ propertyId }: Props) {
  return (
    <RecordList
      kind="map-features"
      label="map features"
      columns={COLUMNS.filter(
        column => !propertyId || column !== PROPERTY_COLUMN,
      )}
      defaultOrder={{ sort: 'name', direction: 'asc' }}
      baseQuery={{ propertyId }}
      emptyMessage={
        <EmptyMessage
          icon={MapPin}
          title="No map features yet"
          description="Mark parking, restrooms, beaches and viewpoints on the map."
        />
      }
    />
  );
}

export function MapFeaturesPage() {
  return (
    <PropertiesSection kind="map-features" actions={<AddMapFeatureButton />}>
      <MapFeatureList />
    </PropertiesSection>
  );
}
