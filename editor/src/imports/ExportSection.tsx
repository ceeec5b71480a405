import { Button, Group, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';

import { fetchClient, type Schemas } from '../api/client';
import { ErrorAlert } from '../components/ErrorAlert';
import { Section } from '../components/Section';
import { KIND_NAMES, KINDS, type ImportKind } from './kinds';

interface ExportRequest {
  kind: ImportKind;
  format: Schemas['ExportFormat'];
}

const FORMAT_LABELS = { csv: 'CSV', geojson: 'GeoJSON' };
const FORMATS = ['csv', 'geojson'] as const;

/** Fetches first, since a plain link would save an error response as the file. */
async function downloadExport({ kind, format }: ExportRequest) {
  const { response } = await fetchClient.GET('/admin/exports/{kind}', {
    params: { path: { kind }, query: { format } },
    parseAs: 'stream',
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = `tamarack-${kind}.${format}`;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function ExportSection() {
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: downloadExport,
  });
  return (
    <Section
      title="Export"
      description="Download everything of one kind, edit it, and import it again."
    >
      <Stack gap="xs">
        {KIND_NAMES.map(kind => (
          <Group key={kind} gap="xs" wrap="nowrap">
            <Text flex={1}>{KINDS[kind].label}</Text>
            {FORMATS.map(format => (
              <Button
                key={format}
                variant="default"
                px="sm"
                aria-label={`Export ${KINDS[kind].label.toLowerCase()} as ${FORMAT_LABELS[format]}`}
                loading={
                  isPending &&
                  variables.kind === kind &&
                  variables.format === format
                }
                onClick={() => mutate({ kind, format })}
              >
                {FORMAT_LABELS[format]}
              </Button>
            ))}
          </Group>
        ))}
      </Stack>
      <ErrorAlert error={error} />
    </Section>
  );
}
