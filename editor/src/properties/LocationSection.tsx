import { useMemo } from 'react';

import type { Property } from '../../../src/domain/content';
import { useReferenceData } from '../api/ReferenceData';
import { usePropertyMap } from '../api/usePropertyMap';
import { Section } from '../components/Section';
import { SearchSelect } from '../forms/SearchSelect';
import { getPoints } from '../map/position';
import { PositionField } from '../map/PositionField';
import { getPropertyMapPoints, PropertyLayers } from '../map/PropertyLayers';
import { PropertyMarkers } from '../map/PropertyMarkers';
import type { PropertySectionProps } from './propertyValues';

const TIME_ZONES = Intl.supportedValuesOf('timeZone');

export function LocationSection({
  form,
  property,
}: PropertySectionProps & { property: Property | null }) {
  const { config, properties } = useReferenceData();
  const { regionId, timeZone } = form.values;
  const others = useMemo(
    () => properties.filter(({ id }) => id !== property?.id),
    [properties, property?.id],
  );
  const neighbors = properties.filter(other => other.regionId === regionId);
  const map = usePropertyMap(property?.id).data;
  const mapPoints = useMemo(
    () => (map ? getPropertyMapPoints(map) : []),
    [map],
  );
  const landmarks = neighbors.length > 0 ? neighbors : properties;
  // The browser's list lacks some valid names, such as "UTC".
  const timeZones = [...new Set([config.timeZone, timeZone, ...TIME_ZONES])];
  return (
    <Section
      title="Location"
      description="Directions lead here, so mark the main entrance. Gray dots are other properties."
    >
      <PositionField
        key={property ? map?.propertyId : regionId}
        lat={form.getInputProps('lat')}
        lng={form.getInputProps('lng')}
        points={
          property
            ? getPoints([property]).concat(mapPoints)
            : getPoints(landmarks)
        }
      >
        <PropertyMarkers properties={others} />
        {map && <PropertyLayers map={map} />}
      </PositionField>
      <SearchSelect
        label="Time zone"
        description="Hours, events and alerts here use this zone."
        data={timeZones.map(value => ({
          value,
          label: value.replaceAll('_', ' '),
        }))}
        {...form.getInputProps('timeZone')}
      />
    </Section>
  );
}
