import { Card, Group, Stack, Text, Title } from '@mantine/core';
import { useId, type ReactNode } from 'react';

interface Props {
  title: string;
  description?: string;
  action?: ReactNode;
  children?: ReactNode;
}

/** A card with a heading. */
export function Section({ title, description, action, children }: Props) {
  const titleId = useId();
  return (
    <Card component="section" aria-labelledby={titleId}>
      <Stack>
        <div>
          <Group justify="space-between" wrap="nowrap">
            <Title order={2} id={titleId}>
              {title}
            </Title>
            {action}
          </Group>
          {description && (
            <Text c="dimmed" size="sm" mt={4}>
              {description}
            </Text>
          )}
        </div>
        {children}
      </Stack>
    </Card>
  );
}
