import { Alert, Button, Group, Stack } from '@mantine/core';
import { CircleAlert } from 'lucide-react';

import { ErrorAlert } from '../components/ErrorAlert';
import { ApplyBar } from './ApplyBar';
import { ColumnSection } from './ColumnSection';
import classes from './imports.module.css';
import { PreviewSection } from './PreviewSection';
import { RejectionSection } from './RejectionSection';
import { SettingsSection } from './SettingsSection';
import type { ImportReport, useImportEditor } from './useImportJob';
import { ValueSection } from './ValueSection';

interface Props {
  editor: ReturnType<typeof useImportEditor>;
  report: ImportReport;
}

export function ReviewStep({ editor, report }: Props) {
  const { options, changeOptions, isPreviewing, previewError } = editor;
  const formProps = { report, options, onChange: changeOptions };
  return (
    <>
      {previewError && (
        <Alert color="closure" icon={<CircleAlert />}>
          <Group justify="space-between">
            {previewError}
            <Button variant="default" onClick={() => changeOptions({})}>
              Try again
            </Button>
          </Group>
        </Alert>
      )}
      <ErrorAlert error={editor.applyError} />
      <div className={classes.reviewColumns}>
        <Stack className={classes.preview} aria-busy={isPreviewing}>
          <RejectionSection
            report={report}
            description="Change the settings, fix the file and upload it again, or skip these rows."
          />
          <PreviewSection report={report} />
        </Stack>
        <Stack>
          <SettingsSection {...formProps} />
          <ColumnSection {...formProps} />
          <ValueSection {...formProps} />
        </Stack>
      </div>
      <ApplyBar
        report={report}
        skipRejected={options.skipRejected}
        isPreviewing={isPreviewing}
        isCurrent={!isPreviewing && !previewError}
        onSkipRejectedChange={editor.setSkipRejected}
        onApply={editor.startImport}
      />
    </>
  );
}
