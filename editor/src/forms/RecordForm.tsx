import { Button, Card, Group, Stack, Text } from '@mantine/core';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { hasStatus } from '../api/client';
import type { RecordKind } from '../api/records';
import { ErrorAlert } from '../components/ErrorAlert';
import { ConflictAlert } from './ConflictAlert';
import { UPLOAD_MUTATION_KEY } from './ImageField';
import classes from './RecordForm.module.css';
import { UnsavedChangesPrompt } from './UnsavedChangesPrompt';
import type { RecordEditor } from './useRecordEditor';

/** Still shown after the editor has signed in again. */
const SIGNED_OUT_ERROR = {
  message: 'You were signed out, so nothing was saved. Try again.',
};

interface Props<Kind extends RecordKind, Values extends object> {
  editor: RecordEditor<Kind, Values>;
  submitLabel?: string;
  /** A preview: beside the fields, or below them at phone width. */
  aside?: ReactNode;
  /** The children are `Section` cards rather than fields of one card. */
  hasSections?: boolean;
  children: ReactNode;
}

/** The fields of a record, over an action bar that stays in view. */
export function RecordForm<Kind extends RecordKind, Values extends object>({
  editor: { formProps, isDirty, isSaving, error, conflict },
  submitLabel = 'Save',
  aside,
  hasSections = false,
  children,
}: Props<Kind, Values>) {
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
  const content = (
    <Stack>
      {children}
      <Stack
        gap="sm"
        className={classes.actionBar}
        mod={{ floating: hasSections }}
      >
        {conflict ? (
          <ConflictAlert conflict={conflict} />
        ) : (
          <ErrorAlert
            error={hasStatus(error, 401) ? SIGNED_OUT_ERROR : error}
          />
        )}
        <Group justify="space-between" wrap="nowrap">
          <Text size="sm" c="dimmed">
            {isDirty && 'Not saved yet'}
          </Text>
          <Button
            type="submit"
            loading={isSaving}
            disabled={isUploading}
            px="xl"
          >
            {submitLabel}
          </Button>
        </Group>
      </Stack>
    </Stack>
  );
  return (
    <div className={classes.layout}>
      <form {...formProps}>
        {hasSections ? content : <Card pb="xs">{content}</Card>}
      </form>
      {aside && <div className={classes.aside}>{aside}</div>}
      <UnsavedChangesPrompt isDirty={isDirty || isUploading} />
    </div>
  );
}
