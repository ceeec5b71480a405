import { Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { History, Pencil, Plus, Trash2 } from 'lucide-react';
import { Link, useSearchParams } from 'react-router';

import { joinDetails } from '../../../src/domain/labels';
import type { Schemas } from '../api/client';
import { CONTENT_KINDS } from '../api/records';
import { EmptyMessage } from '../components/EmptyMessage';
import { Page } from '../components/Page';
import { Thumbnail } from '../components/Thumbnail';
import { formatFieldName } from '../forms/fieldLabels';
import { RecordList, type ListColumn } from '../lists/RecordList';
import { Age } from '../time/Age';
import { ChangesDialog } from './ChangesDialog';

interface EntryProps {
  entry: Schemas['HistoryEntry'];
}

const ACTIONS = {
  created: { verb: 'Added', icon: Plus, color: 'accent' },
  updated: { verb: 'Changed', icon: Pencil, color: 'info' },
  deleted: { verb: 'Deleted', icon: Trash2, color: 'closure' },
} as const;

const KINDS = Object.values(CONTENT_KINDS);

function EntrySummary({ entry }: EntryProps) {
  const { verb, icon, color } = ACTIONS[entry.action];
  const noun = KINDS.find(kind => kind.collection === entry.collection)?.noun;
  const fields =
    entry.action === 'updated' &&
    entry.changes.map(({ field }) => formatFieldName(field)).join(', ');
  return (
    <Group gap="sm" wrap="nowrap">
      <Thumbnail icon={icon} color={color} />
      <div style={{ overflowWrap: 'anywhere' }}>
        <Text fw={600} fz="0.9375rem">
          {entry.recordLabel}
        </Text>
        <Text size="xs" c="dimmed">
          {joinDetails(`${verb} ${noun}`, fields)}
        </Text>
      </div>
    </Group>
  );
}

function DetailsButton({ entry }: EntryProps) {
  const [isOpen, dialog] = useDisclosure();
  return (
    <>
      <Button
        variant="light"
        px="md"
        aria-label={`Details: ${entry.recordLabel}`}
        onClick={dialog.open}
      >
        Details
      </Button>
      {isOpen && <ChangesDialog entry={entry} onClose={dialog.close} />}
    </>
  );
}

const COLUMNS: ListColumn<'history'>[] = [
  {
    header: 'What',
    sort: 'recordLabel',
    render: entry => <EntrySummary entry={entry} />,
  },
  { header: 'Who', sort: 'authorName', render: entry => entry.authorName },
  {
    header: 'When',
    sort: 'changedAt',
    render: entry => <Age instant={entry.changedAt} />,
  },
  {
    header: 'Details',
    isAction: true,
    render: entry =>
      entry.changes.length > 0 && <DetailsButton entry={entry} />,
  },
];

const FILTERS = [
  {
    name: 'collection',
    label: 'Kind',
    emptyLabel: 'Everything',
    options: KINDS.map(({ collection, title }) => ({
      value: collection,
      label: title,
    })),
  },
];

export function HistoryPage() {
  const [params] = useSearchParams();
  const recordId = params.get('recordId') ?? undefined;
  const showAllButton = (
    <Button component={Link} to="/history" variant="light">
      Show all history
    </Button>
  );
  return (
    <Page
      title="History"
      description={
        recordId
          ? 'Every change to this one record.'
          : 'Who changed what and when, with the previous values.'
      }
      actions={recordId && showAllButton}
    >
      <RecordList
        kind="history"
        label="changes"
        columns={COLUMNS}
        filters={FILTERS}
        baseQuery={{ recordId }}
        defaultOrder={{ sort: 'changedAt', direction: 'desc' }}
        emptyMessage={
          <EmptyMessage
            icon={History}
            title="No changes yet"
            description="Every edit will be listed here."
          />
        }
      />
    </Page>
  );
}
