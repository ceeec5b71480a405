import { Group, Pagination, Stack, Text, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useState } from 'react';

import type { Segment } from '../../../src/domain/content';
import { formatDistance } from '../../../src/domain/distance';
import { FieldGroup } from '../forms/FieldGroup';
import { RemoveItemButton } from '../forms/ListControls';
import type { TrailValues } from './trailValues';

const PAGE_SIZE = 15;

interface Props {
  form: UseFormReturnType<TrailValues>;
  geometryById: Map<string, Segment>;
  onFocus: (segmentId: string) => void;
}

/** Renames and removes segments. An agency's trail can have hundreds, hence the pages. */
export function SegmentFields({ form, geometryById, onFocus }: Props) {
  const { segments } = form.values;
  const [chosenPage, setChosenPage] = useState(1);
  const pageCount = Math.ceil(segments.length / PAGE_SIZE);
  const page = Math.min(chosenPage, pageCount);
  const firstIndex = (page - 1) * PAGE_SIZE;
  const getLengthM = (id: string) => geometryById.get(id)?.lengthM ?? 0;
  const totalLengthM = segments.reduce(
    (sum, { id }) => sum + getLengthM(id),
    0,
  );
  return (
    <FieldGroup
      label="Segments"
      description={`${formatDistance(totalLengthM, 'mi')} in all. To change a line or add one, import the trail’s file again.`}
      error={form.errors.segments}
    >
      <Stack gap="xs">
        {segments
          .slice(firstIndex, firstIndex + PAGE_SIZE)
          .map(({ id }, offset) => {
            const index = firstIndex + offset;
            const label = `Segment ${index + 1}`;
            return (
              <Group
                key={id}
                gap="xs"
                wrap="nowrap"
                onFocus={() => onFocus(id)}
              >
                <TextInput
                  aria-label={`${label} name`}
                  placeholder={label}
                  maxLength={200}
                  flex={1}
                  {...form.getInputProps(`segments.${index}.name`)}
                />
                <Text size="sm" c="dimmed" w={60} ta="end">
                  {formatDistance(getLengthM(id), 'mi')}
                </Text>
                <RemoveItemButton
                  label={label}
                  isDisabled={segments.length === 1}
                  onRemove={() => form.removeListItem('segments', index)}
                />
              </Group>
            );
          })}
        <Pagination total={pageCount} value={page} onChange={setChosenPage} />
      </Stack>
    </FieldGroup>
  );
}
