import { Button, Group } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useMutation } from '@tanstack/react-query';

import { fetchClient } from '../api/client';
import { createSaveSignal, saveRecord } from '../api/records';
import { notifyError, notifySuccess } from '../components/notify';
import type { AlertGroup } from './alertValues';

const UNDO_TIMEOUT_MS = 12_000;

async function endAlert(id: string) {
  const { data } = await fetchClient.POST('/admin/alerts/{id}/end', {
    params: { path: { id } },
    signal: createSaveSignal(),
  });
  return data as AlertGroup;
}

interface Props {
  alert: AlertGroup;
  onEnded?: () => void;
}

/** Takes one tap and no confirmation, so it offers Undo instead. */
export function EndAlertButton({ alert, onEnded }: Props) {
  const isClosure = alert.severity === 'closure';
  const label = isClosure ? 'Reopen' : 'End';
  const undoing = useMutation({
    mutationFn: (ended: AlertGroup) =>
      saveRecord('alerts', { ...ended, expiresAt: alert.expiresAt }, ended),
    onSuccess: () => notifySuccess('The alert is active again.'),
    onError: notifyError,
  });

  function offerUndo(ended: AlertGroup) {
    const notificationId = notifications.show({
      role: 'status',
      autoClose: UNDO_TIMEOUT_MS,
      message: (
        <Group justify="space-between" wrap="nowrap">
          {`${isClosure ? 'Reopened' : 'Ended'}: ${ended.title}`}
          <Button
            variant="light"
            onClick={() => {
              notifications.hide(notificationId);
              undoing.mutate(ended);
            }}
          >
            Undo
          </Button>
        </Group>
      ),
    });
    onEnded?.();
  }

  const ending = useMutation({
    mutationFn: endAlert,
    onSuccess: offerUndo,
    onError: notifyError,
  });
  return (
    <Button
      variant="light"
      px="md"
      aria-label={`${label}: ${alert.title}`}
      loading={ending.isPending}
      onClick={event => {
        // The second click of a double-click can land on the row that moved up.
        if (event.detail < 2) {
          ending.mutate(alert.id);
        }
      }}
    >
      {label}
    </Button>
  );
}
