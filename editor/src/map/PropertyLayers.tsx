import type { LatLngTuple } from 'leaflet';
import { memo } from 'react';

import type { PropertyMap } from '../../../src/domain/content';
import { FEATURE_COLORS } from '../../../src/styles/mapSymbols';
import { PointMarker } from './PointMarker';
import { getPoints } from './position';
import { getSegmentLines, TrailLine } from './TrailLine';

export function getPropertyMapPoints({
  trails,
  mapFeatures,
}: PropertyMap): LatLngTuple[] {
  const trailPoints = trails.flatMap(trail =>
    getSegmentLines(trail.segments).flat(),
  );
  return trailPoints.concat(getPoints(mapFeatures));
}

interface Props {
  map: PropertyMap;
  /** The record being edited, which its form draws. */
  hiddenId?: string;
  /** Called with the console path of a clicked trail or feature. */
  onOpen?: (path: string) => void;
}

function Layers({ map, hiddenId, onOpen }: Props) {
  const isShown = ({ id }: { id: string }) => id !== hiddenId;
  return (
    <>
      {map.trails.filter(isShown).map(({ id, name, segments, difficulty }) => (
        <TrailLine
          key={id}
          name={name}
          segments={segments}
          styleName={difficulty ?? 'unrated'}
          onClick={onOpen && (() => onOpen(`/trails/${id}`))}
        />
      ))}
      {map.mapFeatures.filter(isShown).map(feature => (
        <PointMarker
          color={FEATURE_COLORS[feature.kind]}
          key={feature.id}
          name={feature.name}
          position={feature}
          onClick={onOpen && (() => onOpen(`/map-features/${feature.id}`))}
        />
      ))}
    </>
  );
}

/** Memoized, because a form re-renders on every keystroke. */
export const PropertyLayers = memo(Layers);
