import { Button, Card, Skeleton, Stack } from '@mantine/core';
import { CloudOff, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { hasStatus } from '../api/client';
import { EmptyMessage } from './EmptyMessage';

export interface QueryState<Data> {
  data: Data | undefined;
  error: { message: string } | null;
  refetch: () => unknown;
}

interface Props<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

const SKELETON_WIDTHS = ['45%', '80%', '60%', '70%', '35%'];

export function LoadingCard() {
  return (
    <Card role="status" aria-label="Loading">
      <Stack gap="lg">
        {SKELETON_WIDTHS.map(width => (
          <Stack key={width} gap="xs">
            <Skeleton height={16} width={width} />
            <Skeleton height={12} width="25%" />
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}

/** Renders a query's loading, error or loaded state. A failed refresh keeps the data. */
export function QueryContent<Data>({ query, children }: Props<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!query.error) {
    return <LoadingCard />;
  }
  return (
    <Card role="alert">
      {hasStatus(query.error, 404) ? (
        <EmptyMessage
          icon={SearchX}
          title="Not found"
          description={query.error.message}
        >
          <Button component={Link} to="/" variant="light">
            Go to the overview
          </Button>
        </EmptyMessage>
      ) : (
        <EmptyMessage
          icon={CloudOff}
          title="This didn’t load"
          description={query.error.message}
        >
          <Button onClick={() => query.refetch()}>Try again</Button>
        </EmptyMessage>
      )}
    </Card>
  );
}
