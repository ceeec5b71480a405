import type { LatLngTuple } from 'leaflet';
import { useMemo } from 'react';
import { Polyline, Tooltip } from 'react-leaflet';

import type { Segment } from '../../../src/domain/content';
import type { LineKind } from '../../../src/domain/map/lines';
import {
  CASING_COLOR,
  CASING_EXTRA_WIDTH,
  getSvgDashes,
  LINE_STYLES,
} from '../../../src/styles/mapSymbols';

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
  styleName: LineKind;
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
        pathOptions={{
          color: CASING_COLOR,
          weight: style.width + CASING_EXTRA_WIDTH,
        }}
        eventHandlers={onClick && { click: onClick }}
      >
        <Tooltip sticky>{name}</Tooltip>
      </Polyline>
      <Polyline
        positions={lines}
        pathOptions={{
          color: style.color,
          weight: style.width,
          ...getSvgDashes(style),
        }}
        interactive={false}
      />
    </>
  );
}
