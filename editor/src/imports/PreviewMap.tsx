import { latLngBounds, type LatLngTuple } from 'leaflet';
import { memo } from 'react';
import { CircleMarker, Polyline, Tooltip } from 'react-leaflet';

import { LIGHT_COLORS } from '../../../src/styles/tokens';
import type { Schemas } from '../api/client';
import { BaseMap } from '../map/BaseMap';
import { getSegmentLines } from '../map/TrailLine';
import { OUTCOMES } from './outcomes';

type PreviewRecord = Schemas['PreviewRecord'];

function getLines({ lines, position }: PreviewRecord): LatLngTuple[][] {
  return getSegmentLines(
    (position ? [[position]] : lines).map(coordinates => ({ coordinates })),
  );
}

function RecordShape({ record }: { record: PreviewRecord }) {
  const { label, mapColor, dashArray } = OUTCOMES[record.outcome];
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
  const [lng, lat] = record.position;
  return (
    <CircleMarker
      center={[lat, lng]}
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

/** Memoized, because each poll of a running preview renders its parents again. */
export const PreviewMap = memo(function PreviewMap({
  records,
}: {
  records: PreviewRecord[];
}) {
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
});
