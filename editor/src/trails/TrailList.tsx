import { Button } from '@mantine/core';
import { Footprints, Upload } from 'lucide-react';
import { Link } from 'react-router';

import { formatDistance } from '../../../src/domain/distance';
import {
  formatCount,
  formatDifficulty,
  joinDetails,
} from '../../../src/domain/labels';
import { EmptyMessage } from '../components/EmptyMessage';
import { Thumbnail } from '../components/Thumbnail';
import { PROPERTY_COLUMN, UPDATED_COLUMN } from '../lists/commonColumns';
import { RecordLink } from '../lists/RecordLink';
import { RecordList, type ListColumn } from '../lists/RecordList';
import { PropertiesSection } from '../properties/PropertiesSection';

const COLUMNS: ListColumn<'trails'>[] = [
  {
    header: 'Trail',
    sort: 'name',
    render: ({ id, name, segmentCount, surface }) => (
      <RecordLink
        to={`/trails/${id}`}
        title={name}
        subtitle={joinDetails(formatCount(segmentCount, 'segment'), surface)}
        leading={<Thumbnail icon={Footprints} />}
      />
    ),
  },
  PROPERTY_COLUMN,
  {
    header: 'Difficulty',
    sort: 'difficulty',
    render: trail => formatDifficulty(trail.difficulty),
  },
  {
    header: 'Length',
    sort: 'lengthM',
    render: trail => formatDistance(trail.lengthM, 'mi'),
  },
  UPDATED_COLUMN,
];

interface Props {
  propertyId?: string;
}

export function ImportTrailsButton({ propertyId }: Props) {
  const to = `/import?kind=trails${propertyId ? `&propertyId=${propertyId}` : ''}`;
  return (
    <Button component={Link} to={to} leftSection={<Upload size={18} />}>
      Import trails
    </Button>
  );
}

export function TrailList({ propertyId }: Props) {
  return (
    <RecordList
      kind="trails"
      label="trails"
      columns={COLUMNS.filter(
        column => !propertyId || column !== PROPERTY_COLUMN,
      )}
      defaultOrder={{ sort: 'name', direction: 'asc' }}
      baseQuery={{ propertyId }}
      emptyMessage={
        <EmptyMessage
          icon={Footprints}
          title="No trails yet"
          description="Trail lines come from a GPS recording or a map file, through Import."
        />
      }
    />
  );
}

export function TrailsPage() {
  return (
    <PropertiesSection kind="trails" actions={<ImportTrailsButton />}>
      <TrailList />
    </PropertiesSection>
  );
}
