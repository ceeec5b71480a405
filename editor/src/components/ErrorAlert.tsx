import { Alert } from '@mantine/core';
import { CircleAlert } from 'lucide-react';

/** Renders nothing while `error` is null. */
export function ErrorAlert({ error }: { error: { message: string } | null }) {
  return (
    error && (
      <Alert color="closure" icon={<CircleAlert />} py="sm">
        {error.message}
      </Alert>
    )
  );
}
