import { Badge, Group } from '@mantine/core';

import type { Schemas } from '../api/client';

export const MISSING_LABELS: Record<Schemas['MissingDetail'], string> = {
  hours: 'No hours',
  fees: 'No fees',
  image: 'No image',
};

export function MissingBadges({
  missing,
}: {
  missing: Schemas['MissingDetail'][];
}) {
  return (
    missing.length > 0 && (
      <Group gap={4}>
        {missing.map(detail => (
          <Badge key={detail} color="warning">
            {MISSING_LABELS[detail]}
          </Badge>
        ))}
      </Group>
    )
  );
}
