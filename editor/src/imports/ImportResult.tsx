import { Button, Card, Group, Stack } from '@mantine/core';
import { useQueryClient } from '@tanstack/react-query';
import { CircleCheck } from 'lucide-react';
import { useEffect } from 'react';
import { Link } from 'react-router';

import { EmptyMessage } from '../components/EmptyMessage';
import { CountTiles } from './CountTiles';
import { KINDS, type ImportKind } from './kinds';
import { NoteList } from './NoteList';
import { RejectionSection } from './RejectionSection';
import type { ImportReport } from './useImportJob';

interface Props {
  kind: ImportKind;
  report: ImportReport;
  onClose: () => void;
}

export function ImportResult({ kind, report, onClose }: Props) {
  const queryClient = useQueryClient();
  // The import committed after its request returned, so cached lists are stale.
  useEffect(() => {
    queryClient.invalidateQueries();
  }, [queryClient]);

  return (
    <>
      <Card>
        <Stack>
          <div role="status">
            <EmptyMessage
              icon={CircleCheck}
              title="Import complete"
              description={`${report.summary}. Visitors get the changes now.`}
            >
              <Group justify="center" gap="sm">
                <Button component={Link} to={KINDS[kind].listPath}>
                  View {KINDS[kind].label.toLowerCase()}
                </Button>
                <Button variant="default" onClick={onClose}>
                  Import another file
                </Button>
              </Group>
            </EmptyMessage>
          </div>
          <CountTiles counts={report.counts} rejectedLabel="Skipped" />
          <NoteList notes={report.notes} />
        </Stack>
      </Card>
      <RejectionSection
        report={report}
        description="These were skipped. Fix them and import the file again: nothing will be duplicated."
      />
    </>
  );
}
