import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { History, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useNavigate } from 'react-router';

import { CONTENT_KINDS, type ContentKind } from '../api/records';
import { Page, type PageLink } from '../components/Page';
import { DeleteDialog } from './DeleteDialog';
import { WITHOUT_PROMPT } from './UnsavedChangesPrompt';

interface Props {
  kind: ContentKind;
  /** Undefined for a new record. */
  id: string | undefined;
  title: string | undefined;
  /** The list that the record belongs to. The default is that of `kind`. */
  parent?: PageLink;
  actions?: ReactNode;
  children: ReactNode;
}

/** The page of one record, with its history and deletion. */
export function RecordPage({
  kind,
  id,
  title,
  parent,
  actions,
  children,
}: Props) {
  const navigate = useNavigate();
  const [isDeleting, deleteDialog] = useDisclosure();
  const { collection, noun, title: listTitle } = CONTENT_KINDS[kind];
  const listLink = parent ?? { label: listTitle, to: `/${kind}` };
  const recordActions = id && (
    <>
      {actions}
      <Button
        component={Link}
        to={`/history?collection=${collection}&recordId=${id}`}
        variant="default"
        leftSection={<History size={18} />}
      >
        History
      </Button>
      <Button
        variant="default"
        c="closure"
        leftSection={<Trash2 size={18} />}
        onClick={deleteDialog.open}
      >
        Delete
      </Button>
    </>
  );
  return (
    <Page
      title={title ?? `New ${noun}`}
      parent={listLink}
      actions={recordActions}
    >
      {children}
      {id && isDeleting && (
        <DeleteDialog
          kind={kind}
          id={id}
          onCancel={deleteDialog.close}
          onDeleted={() =>
            navigate(listLink.to, { ...WITHOUT_PROMPT, replace: true })
          }
        />
      )}
    </Page>
  );
}
