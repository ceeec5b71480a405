import { Card } from '@mantine/core';
import { Lock } from 'lucide-react';
import { Outlet } from 'react-router';

import { useCurrentUser } from '../auth/currentUser';
import { EmptyMessage } from '../components/EmptyMessage';
import { Page } from '../components/Page';

export function RequireAdmin() {
  if (useCurrentUser().role === 'admin') {
    return <Outlet />;
  }
  return (
    <Page title="Staff">
      <Card>
        <EmptyMessage
          icon={Lock}
          title="For admins only"
          description="Ask an admin to invite someone or change a role."
        />
      </Card>
    </Page>
  );
}
