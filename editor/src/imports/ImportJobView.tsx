import { Button, Card, Group, Text } from '@mantine/core';
import { FileX } from 'lucide-react';

import { api } from '../api/client';
import { EmptyMessage } from '../components/EmptyMessage';
import { ErrorAlert } from '../components/ErrorAlert';
import { Thumbnail } from '../components/Thumbnail';
import { ImportResult } from './ImportResult';
import { ImportSteps } from './ImportSteps';
import { KINDS } from './kinds';
import { ProgressCard } from './ProgressCard';
import { ReviewStep } from './ReviewStep';
import { useImportEditor, type ImportJob } from './useImportJob';

interface Props {
  job: ImportJob;
  pollError: { message: string } | null;
  onClose: () => void;
}

export function ImportJobView({ job, pollError, onClose }: Props) {
  const editor = useImportEditor(job);
  const deletion = api.useMutation('delete', '/admin/imports/{id}');
  const { icon, label } = KINDS[job.options.kind];

  // If the request fails, the server prunes the upload later.
  function discardUpload() {
    deletion.mutate({ params: { path: { id: job.id } } });
    onClose();
  }

  function renderStep() {
    if (job.status === 'applied' && job.report) {
      return (
        <ImportResult
          kind={job.options.kind}
          report={job.report}
          onClose={onClose}
        />
      );
    }
    if (editor.isApplying) {
      return (
        <ProgressCard
          job={job}
          title="Importing"
          description="Visitors see everything at once when it finishes. It continues if you leave this page."
        />
      );
    }
    if (editor.report) {
      return <ReviewStep editor={editor} report={editor.report} />;
    }
    if (editor.isPreviewing) {
      return (
        <ProgressCard
          job={job}
          title="Preparing the preview"
          description="Nothing is saved yet."
        />
      );
    }
    return (
      <Card role="alert">
        <EmptyMessage
          icon={FileX}
          title="This file wasn’t imported"
          description={editor.previewError ?? ''}
        >
          <Button onClick={discardUpload}>Choose another file</Button>
        </EmptyMessage>
      </Card>
    );
  }

  const isApplied = job.status === 'applied';
  const isReviewing = !isApplied && !editor.isApplying;
  const stepIndex = isReviewing ? 1 : 2;
  return (
    <>
      <ImportSteps activeIndex={isApplied ? stepIndex + 1 : stepIndex} />
      <Card py="sm">
        <Group gap="sm" wrap="nowrap">
          <Thumbnail icon={icon} />
          <Text flex={1} miw={0} fw={600} truncate>
            {job.fileName}
            <Text component="span" display="block" size="sm" c="dimmed">
              {label}
            </Text>
          </Text>
          {isReviewing && (
            <Button variant="default" onClick={discardUpload}>
              Cancel
            </Button>
          )}
        </Group>
      </Card>
      <ErrorAlert error={pollError} />
      {renderStep()}
    </>
  );
}
