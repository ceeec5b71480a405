import { latLngBounds, type LatLngTuple } from 'leaflet';
import { memo } from 'react';
import { CircleMarker, Polyline, Tooltip } from 'react-leaflet';

import { LIGHT_COLORS } from '../../../src/styles/tokens';
import type { Schemas } from '../api/client';
import { useReferenceData } from '../api/ReferenceData';
import { BaseMap } from '../map/BaseMap';
import { OUTCOMES } from './outcomes';

type PreviewRecord = Schemas['PreviewRecord'];

function toLatLng([lng = 0, lat = 0]: number[]): LatLngTuple {
  return [lat, lng];
}

function getLines({ lines, position }: PreviewRecord): LatLngTuple[][] {
  return (position ? [[position]] : lines).map(line => line.map(toLatLng));
}

function RecordShape({ record }: { record: PreviewRecord }) {
  const { label, color, dashArray } = OUTCOMES[record.outcome];
  // Tiles are light in both themes, while an empty map follows the theme.
  const hasTiles = useReferenceData().config.tileUrl !== null;
  const mapColor = hasTiles ? LIGHT_COLORS[color] : `var(--color-${color})`;
  const tooltip = (
    <Tooltip sticky>
      {[record.name, record.parentName, label].filter(Boolean).join(' · ')}
    </Tooltip>
  );
  if (!record.position) {
    return (
      <Polyline
        positions={getLines(record)}
        pathOptions={{ color: mapColor, weight: 2.5, dashArray }}
      >
        {tooltip}
      </Polyline>
    );
  }
  return (
    <CircleMarker
      center={toLatLng(record.position)}
      radius={6}
      pathOptions={{
        color: LIGHT_COLORS.surface,
        weight: 1.5,
        fillColor: mapColor,
        fillOpacity: 1,
      }}
    >
      {tooltip}
    </CircleMarker>
  );
}

function RecordMap({ records }: { records: PreviewRecord[] }) {
  const points = records.flatMap(getLines).flat();
  if (points.length === 0) {
    return null;
  }
  return (
    <BaseMap
      key={latLngBounds(points).toBBoxString()}
      label="Map of the imported records"
      points={points}
    >
      {records.map((record, index) => (
        <RecordShape key={index} record={record} />
      ))}
    </BaseMap>
  );
}

/** Memoized, because each poll of a running preview renders its parents again. */
export const PreviewMap = memo(RecordMap);
