import { Card, Progress, SimpleGrid, Stack, Text } from '@mantine/core';
import { BellOff, BellRing, Clock, Send } from 'lucide-react';

import { api, type Schemas } from '../api/client';
import { formatPhoneCount, PushContent, PushSummary } from './PushSummary';

const POLL_INTERVAL_MS = 1000;

type Counts = Schemas['DeliveryCounts'];

interface ProgressProps {
  counts: Counts;
  isDelayed: boolean;
}

const COUNT_LABELS: [keyof Counts, string][] = [
  ['queued', 'Queued'],
  ['sent', 'Sent'],
  ['failed', 'Failed'],
];

function DeliverySummary({ counts, isDelayed }: ProgressProps) {
  if (isDelayed) {
    return (
      <PushSummary icon={Clock} color="warning" title="Sending is delayed">
        The alert already shows in the app. If this lasts, tell whoever runs
        your server.
      </PushSummary>
    );
  }
  if (counts.queued > 0) {
    return (
      <PushSummary icon={Send} title="Notifying phones">
        You can leave this page.
      </PushSummary>
    );
  }
  if (counts.failed > counts.sent) {
    return (
      <PushSummary
        icon={BellOff}
        color="warning"
        title={`${formatPhoneCount(counts.failed)} not reached`}
      >
        They may have removed the app. If this repeats, tell whoever runs your
        server.
      </PushSummary>
    );
  }
  return (
    <PushSummary
      icon={BellRing}
      color={counts.sent > 0 ? 'success' : 'textMuted'}
      title={`Sent to ${formatPhoneCount(counts.sent)}`}
    >
      {counts.sent > 0
        ? 'Correcting the text won’t notify them again.'
        : 'There was nobody to notify.'}
    </PushSummary>
  );
}

function DeliveryProgress({ counts, isDelayed }: ProgressProps) {
  const finishedCount = counts.sent + counts.failed;
  return (
    <Stack gap="md">
      <div role="status">
        <DeliverySummary counts={counts} isDelayed={isDelayed} />
      </div>
      {counts.queued > 0 && (
        <Progress
          value={(100 * finishedCount) / (finishedCount + counts.queued)}
          aria-label="Phones notified"
        />
      )}
      <SimpleGrid component="dl" cols={COUNT_LABELS.length} spacing="xs" m={0}>
        {COUNT_LABELS.map(([name, label]) => (
          <div key={name}>
            <Text component="dt" size="sm" c="dimmed">
              {label}
            </Text>
            <Text component="dd" fz="lg" fw={700} m={0}>
              {counts[name].toLocaleString('en-US')}
            </Text>
          </div>
        ))}
      </SimpleGrid>
    </Stack>
  );
}

/** The notifications of a posted alert, refreshed until none is queued. */
export function PushDeliveryCounts({ groupId }: { groupId: string }) {
  const query = api.useQuery(
    'get',
    '/admin/alerts/{id}/push',
    { params: { path: { id: groupId } } },
    {
      refetchInterval: ({ state }) =>
        state.data?.counts?.queued ? POLL_INTERVAL_MS : false,
    },
  );
  return (
    <Card padding="md" role="region" aria-label="Push delivery">
      <PushContent query={query}>
        {({ counts, isDelayed }) =>
          counts ? (
            <DeliveryProgress counts={counts} isDelayed={isDelayed} />
          ) : (
            <PushSummary
              icon={BellOff}
              color="textMuted"
              title="No push on record"
            >
              Counts are kept until a week after an alert ends.
            </PushSummary>
          )
        }
      </PushContent>
    </Card>
  );
}
