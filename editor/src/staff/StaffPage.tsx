import { Avatar, Badge } from '@mantine/core';
import { Users } from 'lucide-react';

import type { Schemas } from '../api/client';
import { AddButton } from '../components/AddButton';
import { EmptyMessage } from '../components/EmptyMessage';
import { Page } from '../components/Page';
import { RecordLink } from '../lists/RecordLink';
import { RecordList, type ListColumn } from '../lists/RecordList';
import { Age } from '../time/Age';
import { ROLE_LABELS } from './roles';

function renderStatus({ isActive, hasPassword }: Schemas['StaffMember']) {
  if (!isActive) {
    return <Badge color="textMuted">Deactivated</Badge>;
  }
  return hasPassword ? (
    <Badge>Active</Badge>
  ) : (
    <Badge color="info">Invited</Badge>
  );
}

const COLUMNS: ListColumn<'staff'>[] = [
  {
    header: 'Name',
    sort: 'name',
    render: ({ id, name, email }) => (
      <RecordLink
        to={`/staff/${id}`}
        title={name}
        subtitle={email}
        leading={<Avatar name={name} color="accent" size={44} aria-hidden />}
      />
    ),
  },
  { header: 'Role', sort: 'role', render: ({ role }) => ROLE_LABELS[role] },
  { header: 'Status', render: renderStatus },
  {
    header: 'Last sign-in',
    sort: 'lastSignedInAt',
    isSecondary: true,
    render: ({ lastSignedInAt }) =>
      lastSignedInAt ? <Age instant={lastSignedInAt} /> : 'Never',
  },
];

export function StaffPage() {
  return (
    <Page
      title="Staff"
      actions={<AddButton to="/staff/new">Invite someone</AddButton>}
    >
      <RecordList
        kind="staff"
        label="staff"
        columns={COLUMNS}
        defaultOrder={{ sort: 'name', direction: 'asc' }}
        emptyMessage={
          <EmptyMessage
            icon={Users}
            title="No staff yet"
            description="Invite colleagues by email."
          />
        }
      />
    </Page>
  );
}
