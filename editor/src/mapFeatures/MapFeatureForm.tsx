import { NativeSelect, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { useSearchParams } from 'react-router';

import { FEATURE_KIND_LABELS } from '../../../src/domain/map/mapText';
import { useReferenceData } from '../api/ReferenceData';
import { usePropertyMap } from '../api/usePropertyMap';
import { AccessibilityField } from '../forms/AccessibilityField';
import { PropertySelect } from '../forms/PropertySelect';
import { RecordForm } from '../forms/RecordForm';
import type { RecordProps } from '../forms/RecordLoader';
import { RecordPage } from '../forms/RecordPage';
import { useRecordEditor } from '../forms/useRecordEditor';
import { createOptions, parseNumber, type NumberValue } from '../forms/values';
import { getPoints } from '../map/position';
import { PositionField } from '../map/PositionField';
import { getPropertyMapPoints, PropertyLayers } from '../map/PropertyLayers';
import { PropertyMarkers } from '../map/PropertyMarkers';

export function MapFeatureForm({ record }: RecordProps<'map-features'>) {
  const [params] = useSearchParams();
  const { properties } = useReferenceData();
  const editor = useRecordEditor({
    kind: 'map-features',
    record,
    getValues: feature => ({
      name: feature?.name ?? '',
      propertyId: feature?.propertyId ?? params.get('propertyId'),
      kind: feature?.kind ?? 'parking',
      description: feature?.description ?? '',
      accessible: feature?.accessible ?? null,
      lat: (feature?.lat ?? '') as NumberValue,
      lng: (feature?.lng ?? '') as NumberValue,
    }),
    getBody: values => ({
      ...values,
      propertyId: values.propertyId ?? '',
      lat: parseNumber(values.lat),
      lng: parseNumber(values.lng),
    }),
    getNextPath: feature => `/properties/${feature.propertyId}/map-features`,
  });
  const { form } = editor;
  const property = properties.find(({ id }) => id === form.values.propertyId);
  const map = usePropertyMap(property?.id).data;
  const landmarks = property ? [property] : properties;
  return (
    <RecordPage
      kind="map-features"
      id={record?.id}
      title={record?.name}
      parent={
        property && {
          label: property.name,
          to: `/properties/${property.id}/map-features`,
        }
      }
    >
      <RecordForm editor={editor}>
        <TextInput label="Name" {...form.getInputProps('name')} />
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <PropertySelect {...form.getInputProps('propertyId')} />
          <NativeSelect
            label="Kind"
            data={createOptions(FEATURE_KIND_LABELS)}
            {...form.getInputProps('kind')}
          />
        </SimpleGrid>
        <PositionField
          key={map?.propertyId}
          lat={form.getInputProps('lat')}
          lng={form.getInputProps('lng')}
          points={getPoints(landmarks).concat(
            map ? getPropertyMapPoints(map) : [],
          )}
        >
          <PropertyMarkers properties={landmarks} />
          {map && <PropertyLayers map={map} hiddenId={record?.id} />}
        </PositionField>
        <Textarea
          label="Description"
          autosize
          minRows={2}
          {...form.getInputProps('description')}
        />
        <AccessibilityField {...form.getInputProps('accessible')} />
      </RecordForm>
    </RecordPage>
  );
}
