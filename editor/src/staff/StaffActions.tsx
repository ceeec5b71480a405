import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Mail, Trash2 } from 'lucide-react';
import { useNavigate } from 'react-router';

import { api, type Schemas } from '../api/client';
import { ConfirmModal } from '../components/ConfirmModal';
import { ErrorAlert } from '../components/ErrorAlert';
import { notifyError, notifySuccess } from '../components/notify';
import { WITHOUT_PROMPT } from '../forms/UnsavedChangesPrompt';

export function StaffActions({ member }: { member: Schemas['StaffMember'] }) {
  const navigate = useNavigate();
  const [isRemoving, removeDialog] = useDisclosure();
  const request = { params: { path: { id: member.id } } };
  const invitation = api.useMutation('post', '/admin/staff/{id}/invitation', {
    onSuccess: () => notifySuccess(`Invitation sent to ${member.email}.`),
    onError: notifyError,
  });
  const removal = api.useMutation('delete', '/admin/staff/{id}', {
    onSuccess: () => {
      notifySuccess(`Removed ${member.name}.`);
      navigate('/staff', { ...WITHOUT_PROMPT, replace: true });
    },
  });
  return (
    <>
      {member.isActive && !member.hasPassword && (
        <Button
          variant="light"
          leftSection={<Mail size={18} />}
          loading={invitation.isPending}
          onClick={() => invitation.mutate(request)}
        >
          Resend invitation
        </Button>
      )}
      <Button
        variant="default"
        c="closure"
        leftSection={<Trash2 size={18} />}
        onClick={removeDialog.open}
      >
        Remove
      </Button>
      {isRemoving && (
        <ConfirmModal
          title="Remove this account?"
          confirmLabel="Remove"
          isPending={removal.isPending}
          onCancel={removeDialog.close}
          onConfirm={() => removal.mutate(request)}
        >
          <Text>
            <b>{member.name}</b> will be signed out and lose access. What they
            published stays, and History keeps their name.
          </Text>
          <ErrorAlert error={removal.error} />
        </ConfirmModal>
      )}
    </>
  );
}
