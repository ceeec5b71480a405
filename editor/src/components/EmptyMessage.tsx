import { EmptyState } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface Props {
  icon: LucideIcon;
  title: string;
  description: string;
  /** The action to take next. */
  children?: ReactNode;
}

export function EmptyMessage({
  icon: Icon,
  title,
  description,
  children,
}: Props) {
  return (
    <EmptyState
      icon={<Icon strokeWidth={1.5} />}
      title={title}
      description={description}
      variant="light"
      color="accent"
      py="lg"
      styles={{ title: { fontFamily: 'var(--mantine-font-family-headings)' } }}
    >
      {children && <EmptyState.Actions>{children}</EmptyState.Actions>}
    </EmptyState>
  );
}
