import { Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

import { Logo } from '../components/Logo';
import classes from './AuthLayout.module.css';

interface Props {
  title: string;
  description?: string;
  children: ReactNode;
}

export function AuthLayout({ title, description, children }: Props) {
  return (
    <main className={classes.layout}>
      <title>{`${title} · Tamarack`}</title>
      <div className={classes.artwork} />
      <Stack gap="lg" className={classes.content}>
        <Logo />
        <div>
          <Title order={1}>{title}</Title>
          {description && (
            <Text c="dimmed" size="sm" mt="xs">
              {description}
            </Text>
          )}
        </div>
        {children}
      </Stack>
    </main>
  );
}
