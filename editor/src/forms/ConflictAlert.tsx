import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import { Users } from 'lucide-react';

import { formatFieldName } from './fieldLabels';
import type { Conflict } from './useRecordEditor';

function formatFields(fields: string[]): string {
  return [...new Set(fields.map(formatFieldName))].join(', ');
}

export function ConflictAlert({ conflict }: { conflict: Conflict }) {
  const { theirFields, contestedFields, keepBoth, discardMine } = conflict;
  return (
    <Alert
      color="warning"
      icon={<Users />}
      title="Someone else saved this while you were editing"
    >
      <Stack gap="xs">
        <Text size="sm">
          Your changes are still here, but not saved yet.
          {theirFields.length > 0 &&
            ` They changed: ${formatFields(theirFields)}.`}
          {contestedFields.length > 0 &&
            ` If you combine, your version of ${formatFields(contestedFields)} replaces theirs.`}
        </Text>
        <Group gap="xs">
          <Button color="warning" onClick={keepBoth}>
            Combine changes
          </Button>
          <Button variant="default" onClick={discardMine}>
            Discard mine
          </Button>
        </Group>
      </Stack>
    </Alert>
  );
}
