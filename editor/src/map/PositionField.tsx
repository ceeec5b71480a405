import { NumberInput, SimpleGrid, Stack } from '@mantine/core';
import type { LatLngTuple } from 'leaflet';
import { useEffect, type ReactNode } from 'react';
import { useMapEvents } from 'react-leaflet';

import type { LatLng } from '../../../src/domain/distance';
import { FieldGroup } from '../forms/FieldGroup';
import type { NumberValue } from '../forms/values';
import { BaseMap } from './BaseMap';
import { PointMarker } from './PointMarker';
import { parsePosition, roundCoordinate } from './position';

interface PickerProps {
  position: LatLng | null;
  onPick: (position: LatLng) => void;
}

function PositionPicker({ position, onPick }: PickerProps) {
  const map = useMapEvents({ click: event => onPick(event.latlng.wrap()) });
  const { lat, lng } = position ?? {};
  useEffect(() => {
    if (lat !== undefined && lng !== undefined) {
      map.panInside([lat, lng], { padding: [24, 24], animate: false });
    }
  }, [map, lat, lng]);
  return (
    position && (
      <PointMarker
        name="Chosen position"
        position={position}
        variant="selected"
      />
    )
  );
}

interface CoordinateInputProps {
  value?: NumberValue;
  onChange: (value: NumberValue) => void;
  error?: ReactNode;
}

interface Props {
  lat: CoordinateInputProps;
  lng: CoordinateInputProps;
  /** What the map initially fits. */
  points: LatLngTuple[];
  /** Layers that help to find the position. */
  children: ReactNode;
}

// The decimal keypad on iOS has no minus sign.
export const COORDINATE_INPUT_PROPS = {
  hideControls: true,
  inputMode: 'text',
  decimalScale: 6,
} as const;

/** A position, set by clicking the map or by typing coordinates. */
export function PositionField({ lat, lng, points, children }: Props) {
  function setPosition(position: LatLng) {
    lat.onChange(roundCoordinate(position.lat));
    lng.onChange(roundCoordinate(position.lng));
  }

  return (
    <Stack gap="sm">
      <FieldGroup
        label="Position"
        description="Click the map, or type the coordinates."
      >
        <BaseMap label="Position map" points={points}>
          {children}
          <PositionPicker
            position={parsePosition(lat.value ?? '', lng.value ?? '')}
            onPick={setPosition}
          />
        </BaseMap>
      </FieldGroup>
      <SimpleGrid cols={2} spacing="sm">
        <NumberInput label="Latitude" {...COORDINATE_INPUT_PROPS} {...lat} />
        <NumberInput label="Longitude" {...COORDINATE_INPUT_PROPS} {...lng} />
      </SimpleGrid>
    </Stack>
  );
}
