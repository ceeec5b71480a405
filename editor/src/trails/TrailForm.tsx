import { Group, Stack, Text, TextInput } from '@mantine/core';
import { useState } from 'react';

import { formatDistance } from '../../../src/domain/distance';
import { formatDifficulty } from '../../../src/domain/labels';
import { usePropertyMap } from '../api/usePropertyMap';
import { AccessibilityField } from '../forms/AccessibilityField';
import { ChoiceChips } from '../forms/ChoiceChips';
import { FieldGroup } from '../forms/FieldGroup';
import { RemoveItemButton } from '../forms/ListControls';
import { isEqual } from '../forms/mergeValues';
import { PropertySelect } from '../forms/PropertySelect';
import { RecordForm } from '../forms/RecordForm';
import type { RecordProps } from '../forms/RecordLoader';
import { RecordPage } from '../forms/RecordPage';
import { useRecordEditor } from '../forms/useRecordEditor';
import { BaseMap } from '../map/BaseMap';
import { PointMarker } from '../map/PointMarker';
import { getSegmentLines, TrailLine } from '../map/TrailLine';

const DIFFICULTY_OPTIONS = (['easy', 'moderate', 'hard', null] as const).map(
  difficulty => ({
    value: difficulty ?? ('unrated' as const),
    label: formatDifficulty(difficulty),
  }),
);

export function TrailForm({ record }: RecordProps<'trails'>) {
  const editor = useRecordEditor({
    kind: 'trails',
    record,
    getValues: trail => ({
      name: trail?.name ?? '',
      propertyId: trail?.propertyId ?? '',
      difficulty: trail?.difficulty ?? null,
      surface: trail?.surface ?? '',
      accessible: trail?.accessible ?? null,
      segments: trail?.segments ?? [],
    }),
    // Null keeps the stored geometry, which can be megabytes.
    getBody: (values, trail) => ({
      ...values,
      segments: isEqual(values.segments, trail?.segments)
        ? null
        : values.segments,
    }),
    getNextPath: trail => `/properties/${trail.propertyId}/trails`,
  });
  const { form } = editor;
  const { name, difficulty, segments } = form.values;
  const mapFeatures =
    usePropertyMap(record?.propertyId).data?.mapFeatures ?? [];
  const [focusedId, setFocusedId] = useState<string | null>(null);
  const focusedSegments = segments.filter(segment => segment.id === focusedId);
  const lengthM = segments.reduce((sum, segment) => sum + segment.lengthM, 0);

  const map = (
    <BaseMap
      label="Trail map"
      points={getSegmentLines(segments).flat()}
      height={420}
    >
      <TrailLine
        name={name}
        segments={segments}
        styleName={difficulty ?? 'unrated'}
      />
      {focusedId && (
        <TrailLine
          name="Selected segment"
          segments={focusedSegments}
          styleName="highlighted"
        />
      )}
      {mapFeatures.map(feature => (
        <PointMarker
          key={feature.id}
          name={feature.name}
          position={feature}
          variant="context"
        />
      ))}
    </BaseMap>
  );

  return (
    <RecordPage
      kind="trails"
      id={record?.id}
      title={record?.name}
      parent={
        record
          ? {
              label: record.propertyName,
              to: `/properties/${record.propertyId}/trails`,
            }
          : undefined
      }
    >
      <RecordForm editor={editor} aside={map}>
        <TextInput label="Name" {...form.getInputProps('name')} />
        <PropertySelect {...form.getInputProps('propertyId')} />
        <ChoiceChips
          label="Difficulty"
          options={DIFFICULTY_OPTIONS}
          value={difficulty ?? 'unrated'}
          onChange={value =>
            form.setFieldValue('difficulty', value === 'unrated' ? null : value)
          }
        />
        <TextInput
          label="Surface"
          placeholder="Such as “Gravel”"
          {...form.getInputProps('surface')}
        />
        <AccessibilityField {...form.getInputProps('accessible')} />
        <FieldGroup
          label="Segments"
          description={`${formatDistance(lengthM, 'mi')} in all. To change a line or add one, import the trail’s file again.`}
          error={form.errors.segments}
        >
          <Stack gap="xs">
            {segments.map((segment, index) => (
              <Group
                key={segment.id}
                gap="xs"
                wrap="nowrap"
                onFocus={() => setFocusedId(segment.id)}
              >
                <TextInput
                  aria-label={`Segment ${index + 1} name`}
                  placeholder={`Segment ${index + 1}`}
                  flex={1}
                  {...form.getInputProps(`segments.${index}.name`)}
                />
                <Text size="sm" c="dimmed" w={60} ta="end">
                  {formatDistance(segment.lengthM, 'mi')}
                </Text>
                <RemoveItemButton
                  label={`Segment ${index + 1}`}
                  isDisabled={segments.length === 1}
                  onRemove={() => form.removeListItem('segments', index)}
                />
              </Group>
            ))}
          </Stack>
        </FieldGroup>
      </RecordForm>
    </RecordPage>
  );
}
