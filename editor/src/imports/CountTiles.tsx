import { Text } from '@mantine/core';

import classes from './imports.module.css';
import { OUTCOMES } from './outcomes';
import type { ImportReport } from './useImportJob';

interface Props {
  counts: ImportReport['counts'];
  rejectedLabel: string;
}

export function CountTiles({ counts, rejectedLabel }: Props) {
  const tiles = [
    { ...OUTCOMES.created, count: counts.created },
    { ...OUTCOMES.updated, count: counts.updated },
    { ...OUTCOMES.unchanged, count: counts.unchanged },
    { label: rejectedLabel, color: 'closure', count: counts.rejected },
  ];
  return (
    <ul className={classes.tiles} aria-label="Counts">
      {tiles.map(({ label, color, count }) => (
        <li
          key={label}
          style={
            count > 0
              ? { background: `var(--mantine-color-${color}-light)` }
              : undefined
          }
        >
          <Text fz="xl" fw={700} c={count > 0 ? color : 'dimmed'}>
            {count.toLocaleString('en-US')}
          </Text>{' '}
          <Text size="sm">{label}</Text>
        </li>
      ))}
    </ul>
  );
}
