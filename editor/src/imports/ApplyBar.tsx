import { Button, Card, Checkbox, Group, Loader, Text } from '@mantine/core';

import { formatCount } from '../../../src/domain/labels';
import classes from './imports.module.css';
import type { ImportReport } from './useImportJob';

interface Props {
  report: ImportReport;
  skipRejected: boolean;
  isPreviewing: boolean;
  /** False while `report` does not reflect the latest options. */
  isCurrent: boolean;
  onSkipRejectedChange: (skipRejected: boolean) => void;
  onApply: () => void;
}

function describeReadiness({ problem, counts }: ImportReport): string {
  if (problem || counts.created + counts.updated + counts.unchanged === 0) {
    return 'Nothing can be imported yet.';
  }
  return counts.created + counts.updated > 0
    ? 'Every row is ready.'
    : 'There is nothing to change.';
}

export function ApplyBar({
  report,
  skipRejected,
  isPreviewing,
  isCurrent,
  onSkipRejectedChange,
  onApply,
}: Props) {
  const { created, updated, rejected } = report.counts;
  const changeCount = created + updated;
  const offersSkip = isCurrent && changeCount > 0 && rejected > 0;
  return (
    <Card className={classes.applyBar} py="sm">
      <Group justify="space-between" gap="sm">
        {offersSkip ? (
          <Checkbox
            size="md"
            label={`Skip ${formatCount(rejected, 'rejected row')}`}
            checked={skipRejected}
            onChange={event => onSkipRejectedChange(event.target.checked)}
            classNames={{
              label: classes.checkboxLabel,
              body: classes.checkboxBody,
            }}
          />
        ) : (
          <Group gap="xs" role="status" wrap="nowrap">
            {isPreviewing && <Loader size="xs" />}
            <Text size="sm" c="dimmed">
              {isPreviewing
                ? 'Updating the preview…'
                : describeReadiness(report)}
            </Text>
          </Group>
        )}
        <Button
          className={classes.applyButton}
          disabled={
            !isCurrent || changeCount === 0 || (rejected > 0 && !skipRejected)
          }
          onClick={onApply}
        >
          {changeCount > 0
            ? `Import ${formatCount(changeCount, 'change')}`
            : 'Import'}
        </Button>
      </Group>
    </Card>
  );
}
