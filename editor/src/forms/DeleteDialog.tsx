import { List, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';

import { api, hasStatus, type Schemas } from '../api/client';
import { CONTENT_KINDS, deleteRecord, type ContentKind } from '../api/records';
import { ConfirmModal } from '../components/ConfirmModal';
import { ErrorAlert } from '../components/ErrorAlert';
import { notifySuccess } from '../components/notify';
import { QueryContent } from '../components/QueryContent';

function Consequences({ preview }: { preview: Schemas['DeletionPreview'] }) {
  const { label, blockedReason, alsoDeleted, sideEffects } = preview;
  if (blockedReason) {
    return <ErrorAlert error={{ message: blockedReason }} />;
  }
  return (
    <>
      <Text>
        <b>{label}</b> will disappear from the app. This can’t be undone.
        {alsoDeleted.length > 0 && ' These go with it:'}
      </Text>
      {alsoDeleted.length > 0 && (
        <List>
          {alsoDeleted.map(line => (
            <List.Item key={line}>{line}</List.Item>
          ))}
        </List>
      )}
      {sideEffects.map(line => (
        <Text key={line}>{line}</Text>
      ))}
    </>
  );
}

interface Props {
  kind: ContentKind;
  id: string;
  onCancel: () => void;
  onDeleted: () => void;
}

/** Names everything that a deletion takes with it, and asks. */
export function DeleteDialog({ kind, id, onCancel, onDeleted }: Props) {
  const { collection, noun } = CONTENT_KINDS[kind];
  const previewQuery = api.useQuery(
    'get',
    '/admin/deletion-previews/{collection}/{id}',
    { params: { path: { collection, id } } },
    { staleTime: 'static', gcTime: 0 },
  );
  const preview = previewQuery.data;
  const deletion = useMutation({
    mutationFn: (version: number) => deleteRecord(kind, { id, version }),
    onSuccess: () => {
      notifySuccess(`Deleted ${preview?.label}.`);
      onDeleted();
    },
    onError: error => hasStatus(error, 409) && previewQuery.refetch(),
  });
  return (
    <ConfirmModal
      title={`Delete this ${noun}?`}
      confirmLabel="Delete"
      isPending={deletion.isPending}
      onCancel={onCancel}
      onConfirm={
        preview && !preview.blockedReason
          ? () => deletion.mutate(preview.version)
          : undefined
      }
    >
      <QueryContent query={previewQuery}>
        {data => <Consequences preview={data} />}
      </QueryContent>
      <ErrorAlert error={deletion.error} />
    </ConfirmModal>
  );
}
