import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import classes from './RecordLink.module.css';

interface Props {
  to: string;
  title: string;
  subtitle?: string;
  /** A thumbnail or an icon. */
  leading?: ReactNode;
}

/** A record's name, as a link that covers its nearest positioned ancestor. */
export function RecordLink({ to, title, subtitle, leading }: Props) {
  return (
    <Group gap="sm" wrap="nowrap">
      {leading}
      <div className={classes.text}>
        <Link to={to} className={classes.link}>
          {title}
        </Link>
        {subtitle && (
          <Text size="xs" c="dimmed">
            {subtitle}
          </Text>
        )}
      </div>
    </Group>
  );
}
