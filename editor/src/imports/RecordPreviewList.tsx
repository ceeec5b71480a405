import { Badge, Button, Text } from '@mantine/core';
import { useState } from 'react';

import type { Schemas } from '../api/client';
import classes from './imports.module.css';
import { OUTCOMES } from './outcomes';

const INITIAL_COUNT = 5;
const PAGE_SIZE = 100;

interface Props {
  records: Schemas['PreviewRecord'][];
  totalCount: number;
}

export function RecordPreviewList({ records, totalCount }: Props) {
  const [shownCount, setShownCount] = useState(INITIAL_COUNT);
  if (records.length === 0) {
    return null;
  }
  return (
    <div>
      <ul className={classes.rows} aria-label="Records">
        {records
          .slice(0, shownCount)
          .map(({ name, parentName, outcome, changedFields }, index) => (
            <li key={index} className={classes.record}>
              <div>
                <Text fw={600}>{name}</Text>
                <Text size="sm" c="dimmed">
                  {[
                    parentName,
                    changedFields.length > 0 &&
                      `Changes ${changedFields.join(', ')}`,
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                </Text>
              </div>
              <Badge color={OUTCOMES[outcome].color}>
                {OUTCOMES[outcome].label}
              </Badge>
            </li>
          ))}
      </ul>
      {shownCount < records.length && (
        <Button
          variant="subtle"
          fullWidth
          onClick={() => setShownCount(shownCount + PAGE_SIZE)}
        >
          Show more
        </Button>
      )}
      {records.length < totalCount && (
        <Text size="sm" c="dimmed" ta="center" mt="xs">
          The map and this list show the first{' '}
          {records.length.toLocaleString('en-US')} of{' '}
          {totalCount.toLocaleString('en-US')}.
        </Text>
      )}
    </div>
  );
}
