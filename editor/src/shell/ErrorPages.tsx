import { Button, Card } from '@mantine/core';
import { Compass, TriangleAlert } from 'lucide-react';
import { Link } from 'react-router';

import { EmptyMessage } from '../components/EmptyMessage';
import { Page } from '../components/Page';

export function NotFoundPage() {
  return (
    <Page title="Page not found">
      <Card>
        <EmptyMessage
          icon={Compass}
          title="There’s nothing here"
          description="The address may be mistyped or out of date."
        >
          <Button component={Link} to="/">
            Go to the overview
          </Button>
        </EmptyMessage>
      </Card>
    </Page>
  );
}

/** Shown when a screen throws, or when its code cannot be downloaded. */
export function CrashPage() {
  return (
    <Page title="Something went wrong">
      <Card role="alert">
        <EmptyMessage
          icon={TriangleAlert}
          title="This page didn’t load"
          description="Check your connection, then reload."
        >
          <Button onClick={() => window.location.reload()}>Reload</Button>
        </EmptyMessage>
      </Card>
    </Page>
  );
}
