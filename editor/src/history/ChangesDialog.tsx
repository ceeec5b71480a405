import { Image, Paper, SimpleGrid, Stack, Text } from '@mantine/core';

import type { Schemas } from '../api/client';
import { useReferenceData } from '../api/ReferenceData';
import { useAllRecords } from '../api/useAllRecords';
import { Dialog } from '../components/Dialog';
import { formatFieldName } from '../forms/fieldLabels';
import { formatInstant, formatTimeZone } from '../time/zonedTime';
import { formatValueLines, type FormatContext } from './formatChange';

const IMAGE_FIELDS = ['heroImageId', 'imageId'];

interface ValueProps {
  side: 'Before' | 'After';
  field: string;
  value: unknown;
  context: FormatContext;
}

function RecordedValue({ side, field, value, context }: ValueProps) {
  const lines = formatValueLines(field, value, context);
  return (
    <Paper
      p="sm"
      bg={
        side === 'Before'
          ? 'var(--color-surfaceMuted)'
          : 'var(--color-accentTint)'
      }
    >
      <Text size="xs" c="dimmed" fw={600}>
        {side}
      </Text>
      {IMAGE_FIELDS.includes(field) && value ? (
        <Image
          src={`/media/${value}-thumbnail.webp`}
          alt={`The image ${side.toLowerCase()}`}
          h={120}
          radius="md"
          mt={4}
        />
      ) : (
        <Text size="sm" style={{ whiteSpace: 'pre-wrap' }}>
          {lines.join('\n') || <i>Empty</i>}
        </Text>
      )}
    </Paper>
  );
}

interface Props {
  entry: Schemas['HistoryEntry'];
  onClose: () => void;
}

export function ChangesDialog({ entry, onClose }: Props) {
  const {
    config: { timeZone },
    properties,
  } = useReferenceData();
  const regions = useAllRecords('regions').data;
  const amenities = useAllRecords('amenities').data;
  const namedRecords = [
    ...properties,
    ...(regions ?? []),
    ...(amenities ?? []),
  ];
  const context = {
    timeZone,
    namesById: new Map(namedRecords.map(({ id, name }) => [id, name])),
  };
  const isDeletion = entry.action === 'deleted';
  return (
    <Dialog onClose={onClose} title={entry.recordLabel} size="xl">
      <Stack>
        <Text size="sm" c="dimmed">
          {isDeletion ? 'Deleted' : 'Changed'} by {entry.authorName} on{' '}
          {formatInstant(entry.changedAt, timeZone)}, {formatTimeZone(timeZone)}
          .
        </Text>
        {entry.changes.map(({ field, previous, current }) => (
          <div key={field}>
            <Text size="sm" fw={600} mb={4}>
              {formatFieldName(field)}
            </Text>
            <SimpleGrid cols={{ base: 1, xs: isDeletion ? 1 : 2 }} spacing="xs">
              <RecordedValue
                side="Before"
                field={field}
                value={previous}
                context={context}
              />
              {!isDeletion && (
                <RecordedValue
                  side="After"
                  field={field}
                  value={current}
                  context={context}
                />
              )}
            </SimpleGrid>
          </div>
        ))}
      </Stack>
    </Dialog>
  );
}
