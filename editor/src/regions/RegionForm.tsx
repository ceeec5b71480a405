import { NumberInput, SimpleGrid, Switch, TextInput } from '@mantine/core';
import { Rectangle } from 'react-leaflet';

import { LIGHT_COLORS } from '../../../src/styles/tokens';
import { useReferenceData } from '../api/ReferenceData';
import { ListError } from '../forms/ListControls';
import { RecordForm } from '../forms/RecordForm';
import type { RecordProps } from '../forms/RecordLoader';
import { RecordPage } from '../forms/RecordPage';
import { useRecordEditor } from '../forms/useRecordEditor';
import { parseNumber, type NumberValue } from '../forms/values';
import { BaseMap } from '../map/BaseMap';
import { PointMarker } from '../map/PointMarker';
import { getPoints, parsePosition } from '../map/position';
import { COORDINATE_INPUT_PROPS } from '../map/PositionField';

const EDGE_LABELS = { n: 'North', s: 'South', w: 'West', e: 'East' };

type BoundsValue = Record<keyof typeof EDGE_LABELS, NumberValue>;

const EMPTY_BOUNDS: BoundsValue = { n: '', s: '', w: '', e: '' };

function getCorners(bounds: BoundsValue | null | undefined) {
  const southWest = bounds && parsePosition(bounds.s, bounds.w);
  const northEast = bounds && parsePosition(bounds.n, bounds.e);
  return southWest && northEast ? getPoints([southWest, northEast]) : null;
}

export function RegionForm({ record }: RecordProps<'regions'>) {
  const properties = useReferenceData().properties.filter(
    ({ regionId }) => regionId === record?.id,
  );
  const editor = useRecordEditor({
    kind: 'regions',
    record,
    getValues: (
      region,
    ): { name: string; customBounds: BoundsValue | null } => ({
      name: region?.name ?? '',
      customBounds: region?.customBounds ?? null,
    }),
    getBody: ({ name, customBounds: bounds }) => ({
      name,
      customBounds: bounds && {
        n: parseNumber(bounds.n),
        s: parseNumber(bounds.s),
        w: parseNumber(bounds.w),
        e: parseNumber(bounds.e),
      },
    }),
  });
  const { form } = editor;
  const { customBounds } = form.values;
  const corners = getCorners(customBounds);
  const points = corners ?? getPoints(properties);
  return (
    <RecordPage kind="regions" id={record?.id} title={record?.name}>
      <RecordForm editor={editor}>
        <TextInput label="Name" {...form.getInputProps('name')} />
        <Switch
          label="Set the map area myself"
          description="Otherwise it fits the region’s properties."
          checked={customBounds !== null}
          onChange={({ currentTarget }) =>
            form.setFieldValue(
              'customBounds',
              currentTarget.checked ? (record?.bounds ?? EMPTY_BOUNDS) : null,
            )
          }
        />
        {customBounds && (
          <SimpleGrid cols={{ base: 2, md: 4 }} spacing="sm">
            {Object.entries(EDGE_LABELS).map(([edge, label]) => (
              <NumberInput
                key={edge}
                label={label}
                {...COORDINATE_INPUT_PROPS}
                {...form.getInputProps(`customBounds.${edge}`)}
              />
            ))}
          </SimpleGrid>
        )}
        <ListError error={form.errors.customBounds} />
        {points.length > 0 && (
          <BaseMap key={String(corners)} label="Region map" points={points}>
            {corners && (
              <Rectangle
                bounds={corners}
                pathOptions={{ color: LIGHT_COLORS.accent }}
                interactive={false}
              />
            )}
            {properties.map(property => (
              <PointMarker
                key={property.id}
                name={property.name}
                position={property}
              />
            ))}
          </BaseMap>
        )}
      </RecordForm>
    </RecordPage>
  );
}
