import { Badge } from '@mantine/core';
import { CalendarDays, Star } from 'lucide-react';

import { AddButton } from '../components/AddButton';
import { EmptyMessage } from '../components/EmptyMessage';
import { Page } from '../components/Page';
import { Thumbnail } from '../components/Thumbnail';
import { createOptions } from '../forms/values';
import { PROPERTY_COLUMN } from '../lists/commonColumns';
import { RecordLink } from '../lists/RecordLink';
import { RecordList, type ListColumn } from '../lists/RecordList';
import { EventStart } from './EventStart';

const COLUMNS: ListColumn<'events'>[] = [
  {
    header: 'Event',
    sort: 'title',
    render: ({ id, title, isSpotlight }) => (
      <RecordLink
        to={`/events/${id}`}
        title={title}
        leading={
          <Thumbnail
            icon={isSpotlight ? Star : CalendarDays}
            color={isSpotlight ? 'warning' : 'accent'}
          />
        }
      />
    ),
  },
  PROPERTY_COLUMN,
  {
    header: 'Starts',
    sort: 'start',
    render: event => <EventStart event={event} />,
  },
  {
    header: 'Status',
    render: ({ end, isSpotlight }) => {
      if (Date.parse(end) < Date.now()) {
        return <Badge color="textMuted">Past</Badge>;
      }
      return isSpotlight && <Badge color="warning">Spotlight</Badge>;
    },
  },
];

const FILTERS = [
  {
    name: 'status',
    label: 'When',
    emptyLabel: 'Upcoming',
    options: createOptions({ past: 'Past' }),
  },
];

export function EventsPage() {
  const addButton = <AddButton to="/events/new">Add event</AddButton>;
  return (
    <Page title="Events" actions={addButton}>
      <RecordList
        kind="events"
        label="events"
        columns={COLUMNS}
        filters={FILTERS}
        defaultOrder={{ sort: 'start', direction: 'asc' }}
        baseQuery={{ status: 'upcoming' }}
        emptyMessage={
          <EmptyMessage
            icon={CalendarDays}
            title="No upcoming events"
            description="List guided walks, festivals and programs for visitors."
          >
            {addButton}
          </EmptyMessage>
        }
      />
    </Page>
  );
}
