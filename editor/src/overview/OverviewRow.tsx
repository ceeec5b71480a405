import { Anchor, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

/** A `RecordLink` with something at its end, such as a button. */
export function OverviewRow({
  link,
  children,
}: {
  link: ReactNode;
  children?: ReactNode;
}) {
  return (
    <Group justify="space-between" wrap="nowrap" gap="sm">
      <div style={{ position: 'relative', flex: 1, minWidth: 0 }}>{link}</div>
      {children}
    </Group>
  );
}

export function SectionLink({
  to,
  children,
}: {
  to: string;
  children: ReactNode;
}) {
  return (
    <Anchor
      component={Link}
      to={to}
      size="sm"
      fw={600}
      py="sm"
      my={-12}
      flex="none"
    >
      {children}
    </Anchor>
  );
}
