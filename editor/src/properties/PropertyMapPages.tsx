import { Group } from '@mantine/core';
import { useNavigate } from 'react-router';

import { usePropertyMap } from '../api/usePropertyMap';
import { QueryContent } from '../components/QueryContent';
import type { RecordProps } from '../forms/RecordLoader';
import { BaseMap } from '../map/BaseMap';
import { getPropertyMapPoints, PropertyLayers } from '../map/PropertyLayers';
import {
  AddMapFeatureButton,
  MapFeatureList,
} from '../mapFeatures/MapFeatureList';
import { ImportTrailsButton, TrailList } from '../trails/TrailList';
import { PropertyFrame } from './PropertyFrame';

function OverviewMap({ propertyId }: { propertyId: string | undefined }) {
  const navigate = useNavigate();
  return (
    <QueryContent query={usePropertyMap(propertyId)}>
      {map => {
        const points = getPropertyMapPoints(map);
        return (
          points.length > 0 && (
            <BaseMap
              label="Trails and map features"
              points={points}
              height={420}
            >
              <PropertyLayers map={map} onOpen={navigate} />
            </BaseMap>
          )
        );
      }}
    </QueryContent>
  );
}

export function PropertyTrailsPage({ record }: RecordProps<'properties'>) {
  return (
    <PropertyFrame property={record}>
      <OverviewMap propertyId={record?.id} />
      <Group justify="flex-end">
        <ImportTrailsButton propertyId={record?.id} />
      </Group>
      <TrailList propertyId={record?.id} />
    </PropertyFrame>
  );
}

export function PropertyMapFeaturesPage({ record }: RecordProps<'properties'>) {
  return (
    <PropertyFrame property={record}>
      <OverviewMap propertyId={record?.id} />
      <Group justify="flex-end">
        <AddMapFeatureButton propertyId={record?.id} />
      </Group>
      <MapFeatureList propertyId={record?.id} />
    </PropertyFrame>
  );
}
