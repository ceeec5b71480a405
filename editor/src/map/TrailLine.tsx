import type { LatLngTuple, PathOptions } from 'leaflet';
import { useMemo } from 'react';
import { Polyline, Tooltip } from 'react-leaflet';

import type { Difficulty, Segment } from '../../../src/domain/content';
import { LIGHT_COLORS as COLORS } from '../../../src/styles/tokens';

export type TrailStyleName = Difficulty | 'unrated' | 'selected';

const LINE_STYLES: Record<TrailStyleName, PathOptions & { weight: number }> = {
  easy: { color: COLORS.success, weight: 3 },
  moderate: { color: COLORS.info, weight: 3, dashArray: '12 7' },
  hard: { color: COLORS.text, weight: 3, dashArray: '4 6' },
  unrated: { color: COLORS.textMuted, weight: 2 },
  selected: { color: COLORS.accent, weight: 6 },
};

type SegmentGeometry = Pick<Segment, 'coordinates'>;

/** Returns one line per segment, in Leaflet's [lat, lng] order. */
export function getSegmentLines(segments: SegmentGeometry[]): LatLngTuple[][] {
  return segments.map(({ coordinates }) =>
    coordinates.map(([lng, lat]) => [lat, lng]),
  );
}

interface Props {
  name: string;
  segments: SegmentGeometry[];
  styleName: TrailStyleName;
  onClick?: () => void;
}

/** A trail in the app's line style, over a white casing. */
export function TrailLine({ name, segments, styleName, onClick }: Props) {
  const lines = useMemo(() => getSegmentLines(segments), [segments]);
  const style = LINE_STYLES[styleName];
  return (
    <>
      <Polyline
        positions={lines}
        pathOptions={{ color: COLORS.surface, weight: style.weight + 4 }}
        eventHandlers={onClick && { click: onClick }}
      >
        <Tooltip sticky>{name}</Tooltip>
      </Polyline>
      <Polyline positions={lines} pathOptions={style} interactive={false} />
    </>
  );
}
