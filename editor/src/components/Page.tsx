import { Anchor, Group, Stack, Text, Title } from '@mantine/core';
import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

export interface PageLink {
  label: string;
  to: string;
}

interface Props {
  title: string;
  description?: string;
  parent?: PageLink;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, parent, actions, children }: Props) {
  return (
    <Stack gap="md">
      <title>{`${title} · Tamarack`}</title>
      <div>
        {parent && (
          <Anchor
            component={Link}
            to={parent.to}
            size="sm"
            fw={600}
            display="inline-block"
            py="sm"
            mt={-12}
          >
            <Group component="span" gap={2} wrap="nowrap">
              <ChevronLeft size={16} />
              {parent.label}
            </Group>
          </Anchor>
        )}
        <Group justify="space-between" gap="sm" mih={44}>
          <Title order={1} maw="100%">
            {title}
          </Title>
          {actions && <Group gap="xs">{actions}</Group>}
        </Group>
        {description && (
          <Text c="dimmed" size="sm" mt={4}>
            {description}
          </Text>
        )}
      </div>
      {children}
    </Stack>
  );
}
