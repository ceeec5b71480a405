import { Group, Progress, Text } from '@mantine/core';

import { Section } from '../components/Section';
import { isRunning, type ImportJob } from './useImportJob';

const STAGE_LABELS: Record<ImportJob['stage'], string> = {
  reading: 'Reading the file…',
  checking: 'Checking each row…',
  matching: 'Comparing with what you have…',
  saving: 'Saving…',
};
// An empty bar would look stuck.
const MIN_PERCENT = 5;

interface Props {
  job: ImportJob;
  title: string;
  description: string;
}

export function ProgressCard({ job, title, description }: Props) {
  // Until the server has accepted a new run, the job still describes the previous one.
  const { stage, progress } = isRunning(job)
    ? job
    : ({ stage: 'reading', progress: 0 } as const);
  const percent = Math.max(MIN_PERCENT, Math.round(progress * 100));
  return (
    <Section title={title} description={description}>
      <Progress
        value={percent}
        size="lg"
        radius="xl"
        transitionDuration={400}
        aria-label={title}
      />
      <Group justify="space-between">
        <Text size="sm" role="status">
          {STAGE_LABELS[stage]}
        </Text>
        <Text size="sm" c="dimmed">
          {percent}%
        </Text>
      </Group>
    </Section>
  );
}
