import { TextInput } from '@mantine/core';
import { useMemo, useState } from 'react';

import { formatDifficulty } from '../../../src/domain/labels';
import { usePropertyMap } from '../api/usePropertyMap';
import { AccessibilityField } from '../forms/AccessibilityField';
import { ChoiceChips } from '../forms/ChoiceChips';
import { PropertySelect } from '../forms/PropertySelect';
import { RecordForm } from '../forms/RecordForm';
import type { RecordProps } from '../forms/RecordLoader';
import { RecordPage } from '../forms/RecordPage';
import { useRecordEditor } from '../forms/useRecordEditor';
import { BaseMap } from '../map/BaseMap';
import { PointMarker } from '../map/PointMarker';
import { getSegmentLines, TrailLine } from '../map/TrailLine';
import { SegmentFields } from './SegmentFields';
import { getTrailBody, getTrailValues, indexSegments } from './trailValues';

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
    getValues: getTrailValues,
    getBody: getTrailBody,
    getNextPath: trail => `/properties/${trail.propertyId}/trails`,
  });
  const { form } = editor;
  const { name, difficulty } = form.values;
  const mapFeatures =
    usePropertyMap(record?.propertyId).data?.mapFeatures ?? [];
  const [focusedId, setFocusedId] = useState('');
  const geometryById = useMemo(
    () => indexSegments(editor.record),
    [editor.record],
  );
  // A string, so that the lines are rebuilt only when a segment is removed.
  const segmentIds = form.values.segments.map(({ id }) => id).join(' ');
  const segments = useMemo(
    () => segmentIds.split(' ').flatMap(id => geometryById.get(id) ?? []),
    [segmentIds, geometryById],
  );
  const points = useMemo(() => getSegmentLines(segments).flat(), [segments]);

  const map = (
    <BaseMap label="Trail map" points={points} height={420}>
      <TrailLine
        name={name}
        segments={segments}
        styleName={difficulty ?? 'unrated'}
      />
      <TrailLine
        name="Selected segment"
        segments={segments.filter(({ id }) => id === focusedId)}
        styleName="highlighted"
      />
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
        <SegmentFields
          form={form}
          geometryById={geometryById}
          onFocus={setFocusedId}
        />
      </RecordForm>
    </RecordPage>
  );
}
