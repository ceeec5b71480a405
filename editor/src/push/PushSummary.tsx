import { Button, Group, Skeleton, Stack, Text } from '@mantine/core';
import { BellOff, CloudOff, type LucideIcon } from 'lucide-react';
import type { PropsWithChildren, ReactNode } from 'react';

import type { Schemas } from '../api/client';
import type { QueryState } from '../components/QueryContent';
import { Thumbnail } from '../components/Thumbnail';
import type { ThemeColor } from '../theme/theme';

export function formatPhoneCount(count: number): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? 'phone' : 'phones'}`;
}

interface SummaryProps {
  icon: LucideIcon;
  color?: ThemeColor;
  title: string;
}

export function PushSummary({
  icon,
  color,
  title,
  children,
}: PropsWithChildren<SummaryProps>) {
  return (
    <Group wrap="nowrap" gap="sm">
      <Thumbnail icon={icon} color={color} />
      <div>
        <Text fz="lg" fw={700} lh={1.3}>
          {title}
        </Text>
        <Text size="sm" c="dimmed">
          {children}
        </Text>
      </div>
    </Group>
  );
}

interface ContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the states that both push cards share: loading, failed and not set up. */
export function PushContent<
  Data extends Pick<Schemas['PushAudience'], 'configuredPlatforms'>,
>({ query: { data, error, refetch }, children }: ContentProps<Data>) {
  if (error) {
    return (
      <Stack gap="sm">
        <PushSummary
          icon={CloudOff}
          color="textMuted"
          title="Can’t count phones"
        >
          {error.message}
        </PushSummary>
        <Button variant="default" onClick={() => refetch()}>
          Try again
        </Button>
      </Stack>
    );
  }
  if (!data) {
    return <Skeleton height={44} role="img" aria-label="Counting phones" />;
  }
  if (data.configuredPlatforms.length === 0) {
    return (
      <PushSummary icon={BellOff} color="warning" title="Push is not set up">
        Alerts show in the app, but no phone is notified. Whoever runs your
        server can turn push on.
      </PushSummary>
    );
  }
  return children(data);
}
