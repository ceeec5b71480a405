import { Button, Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

import { Dialog } from './Dialog';

interface Props {
  title: string;
  cancelLabel?: string;
  confirmLabel: string;
  isPending?: boolean;
  onCancel: () => void;
  /** Without it, the action is unavailable. */
  onConfirm?: () => void;
  children: ReactNode;
}

/** Asks before a destructive action. Focus starts on the safe choice. */
export function ConfirmModal({
  title,
  cancelLabel = 'Cancel',
  confirmLabel,
  isPending,
  onCancel,
  onConfirm,
  children,
}: Props) {
  return (
    <Dialog title={title} onClose={onCancel} withCloseButton={false}>
      <Stack>
        {children}
        <Group justify="flex-end" gap="xs">
          <Button variant="default" onClick={onCancel} data-autofocus>
            {cancelLabel}
          </Button>
          <Button
            color="closure"
            onClick={onConfirm}
            disabled={!onConfirm}
            loading={isPending}
          >
            {confirmLabel}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
