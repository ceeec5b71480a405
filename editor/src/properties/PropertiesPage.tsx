import { Button } from '@mantine/core';
import { Trees } from 'lucide-react';
import { Link } from 'react-router';

import type { Property } from '../../../src/domain/content';
import { PROPERTY_TYPE_LABELS } from '../../../src/domain/labels';
import { useAllRecords } from '../api/useAllRecords';
import { AddButton } from '../components/AddButton';
import { EmptyMessage } from '../components/EmptyMessage';
import { Thumbnail } from '../components/Thumbnail';
import { createNameOptions, createOptions } from '../forms/values';
import { UPDATED_COLUMN } from '../lists/commonColumns';
import { RecordLink } from '../lists/RecordLink';
import { RecordList, type ListColumn } from '../lists/RecordList';
import { MISSING_LABELS, MissingBadges } from './MissingBadges';
import { PropertiesSection } from './PropertiesSection';

function getMissingDetails({ hours, fees, heroImageUrl }: Property) {
  const isPresent = {
    hours: hours.length > 0,
    fees: fees.length > 0,
    image: heroImageUrl !== null,
  };
  return (['hours', 'fees', 'image'] as const).filter(
    detail => !isPresent[detail],
  );
}

const COLUMNS: ListColumn<'properties'>[] = [
  {
    header: 'Property',
    sort: 'name',
    render: ({ id, name, heroThumbnailUrl }) => (
      <RecordLink
        to={`/properties/${id}`}
        title={name}
        leading={<Thumbnail icon={Trees} url={heroThumbnailUrl} />}
      />
    ),
  },
  {
    header: 'Type',
    sort: 'type',
    render: ({ type }) => PROPERTY_TYPE_LABELS[type],
  },
  {
    header: 'Region',
    sort: 'regionName',
    render: ({ regionName }) => regionName,
  },
  {
    header: 'To do',
    render: property => <MissingBadges missing={getMissingDetails(property)} />,
  },
  UPDATED_COLUMN,
];

export function PropertiesPage() {
  const regions = useAllRecords('regions').data ?? [];
  const addButton = <AddButton to="/properties/new">Add property</AddButton>;
  return (
    <PropertiesSection kind="properties" actions={addButton}>
      <RecordList
        kind="properties"
        label="properties"
        columns={COLUMNS}
        defaultOrder={{ sort: 'name', direction: 'asc' }}
        filters={[
          {
            name: 'regionId',
            label: 'Region',
            emptyLabel: 'All regions',
            options: createNameOptions(regions),
          },
          {
            name: 'type',
            label: 'Type',
            emptyLabel: 'All types',
            options: createOptions(PROPERTY_TYPE_LABELS),
          },
          {
            name: 'missing',
            label: 'To do',
            emptyLabel: 'Any status',
            options: createOptions(MISSING_LABELS),
          },
        ]}
        emptyMessage={
          <EmptyMessage
            icon={Trees}
            title="No properties yet"
            description="Add them one by one, or bring in a spreadsheet or map file."
          >
            <Button
              component={Link}
              to="/import?kind=properties"
              variant="light"
            >
              Import a file
            </Button>
          </EmptyMessage>
        }
      />
    </PropertiesSection>
  );
}
