import { useCallback } from 'react';
import type { Property, Segment, Trail } from '../../domain/content';
import { calculateTrailLengthM, formatDistance } from '../../domain/distance';
import { formatDifficulty, joinDetails } from '../../domain/labels';
import type { IndexedMap } from '../../domain/map/indexedMap';
import {
  formatSegmentName,
  formatSegmentProgress,
} from '../../domain/map/mapText';
import { locateOnTrail } from '../../domain/map/trailPosition';
import { useMapActions } from '../../hooks/map/mapStore';
import { useVisitor } from '../../hooks/map/useVisitor';
import { useSetting } from '../../hooks/useSettings';
import { FactRow } from './FactRow';
import { AccessibilityLine } from './IconLine';
import { MapSheet } from './MapSheet';
import { SegmentRow } from './SegmentRow';
import { SelectionAlerts } from './SelectionAlerts';
import { TrailProgress } from './TrailProgress';

export interface TrailSheetProps {
  property: Property;
  trail: Trail;
  highlightedSegment?: Segment;
  maps: readonly IndexedMap[];
}

export function TrailSheet({
  property,
  trail,
  highlightedSegment,
  maps,
}: TrailSheetProps) {
  const units = useSetting('units');
  const visitor = useVisitor();
  const { showTrail } = useMapActions();
  const highlightSegment = useCallback(
    (segmentId: string | undefined) => showTrail(trail, segmentId),
    [showTrail, trail],
  );
  const trailPoint =
    visitor && !visitor.isStale ? locateOnTrail(maps, trail, visitor) : null;
  // The highlighted row can be far below the resting sheet's edge.
  const highlightText =
    highlightedSegment &&
    joinDetails(
      formatSegmentName(
        highlightedSegment,
        trail.segments.indexOf(highlightedSegment),
      ),
      formatDistance(highlightedSegment.lengthM, units),
    );

  return (
    <MapSheet
      title={trail.name}
      subtitle={highlightText ?? property.name}
      collapseKey={highlightedSegment?.id}
      items={trail.segments}
      renderItem={(segment, index) => (
        <SegmentRow
          segment={segment}
          index={index}
          isHighlighted={segment === highlightedSegment}
          progressText={
            segment === trailPoint?.segment
              ? formatSegmentProgress(trailPoint, units)
              : undefined
          }
          onToggle={highlightSegment}
        />
      )}
    >
      <FactRow
        facts={[
          {
            label: 'Total length',
            value: formatDistance(calculateTrailLengthM(trail), units),
          },
          { label: 'Difficulty', value: formatDifficulty(trail.difficulty) },
          { label: 'Surface', value: trail.surface || 'Not listed' },
        ]}
      />
      <SelectionAlerts property={property} trailId={trail.id} />
      {trailPoint && <TrailProgress trailPoint={trailPoint} />}
      <AccessibilityLine accessible={trail.accessible} />
    </MapSheet>
  );
}
