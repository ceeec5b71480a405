import { Badge } from '@mantine/core';
import { Sparkles } from 'lucide-react';

import { getLocalDate } from '../../../src/domain/calendar';
import type { MustSee } from '../../../src/domain/content';
import { formatFullDate } from '../../../src/domain/dateText';
import { useTimeZoneLookup } from '../api/ReferenceData';
import { AddButton } from '../components/AddButton';
import { EmptyMessage } from '../components/EmptyMessage';
import { Page } from '../components/Page';
import { Thumbnail } from '../components/Thumbnail';
import { PROPERTY_COLUMN } from '../lists/commonColumns';
import { RecordLink } from '../lists/RecordLink';
import { RecordList, type ListColumn } from '../lists/RecordList';

function StatusBadge({ mustSee }: { mustSee: MustSee }) {
  const today = getLocalDate(
    new Date(),
    useTimeZoneLookup()(mustSee.propertyId),
  );
  if (mustSee.activeTo < today) {
    return <Badge color="textMuted">Ended</Badge>;
  }
  return mustSee.activeFrom > today ? (
    <Badge color="info">Scheduled</Badge>
  ) : (
    <Badge>Showing</Badge>
  );
}

const COLUMNS: ListColumn<'must-sees'>[] = [
  {
    header: 'Must-see',
    sort: 'title',
    render: ({ id, title, thumbnailUrl }) => (
      <RecordLink
        to={`/must-sees/${id}`}
        title={title}
        leading={<Thumbnail icon={Sparkles} url={thumbnailUrl} />}
      />
    ),
  },
  PROPERTY_COLUMN,
  {
    header: 'First day',
    sort: 'activeFrom',
    isSecondary: true,
    render: item => formatFullDate(item.activeFrom, 'short'),
  },
  {
    header: 'Last day',
    sort: 'activeTo',
    isSecondary: true,
    render: item => formatFullDate(item.activeTo, 'short'),
  },
  { header: 'Status', render: item => <StatusBadge mustSee={item} /> },
];

export function MustSeesPage() {
  const addButton = <AddButton to="/must-sees/new">Add must-see</AddButton>;
  return (
    <Page
      title="Must-sees"
      description="The app’s Home screen picks five of those that are showing."
      actions={addButton}
    >
      <RecordList
        kind="must-sees"
        label="must-sees"
        columns={COLUMNS}
        defaultOrder={{ sort: 'activeTo', direction: 'desc' }}
        emptyMessage={
          <EmptyMessage
            icon={Sparkles}
            title="No must-sees yet"
            description="Feature a view, a trail or a season’s highlight."
          >
            {addButton}
          </EmptyMessage>
        }
      />
    </Page>
  );
}
