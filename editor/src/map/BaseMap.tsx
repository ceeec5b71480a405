import 'leaflet/dist/leaflet.css';

import type { LatLngTuple } from 'leaflet';
import type { ReactNode } from 'react';
import { MapContainer, ScaleControl, TileLayer } from 'react-leaflet';

import { useReferenceData } from '../api/ReferenceData';
import classes from './BaseMap.module.css';

const WORLD: LatLngTuple[] = [
  [-55, -170],
  [70, 170],
];
const MAX_ZOOM = 19;
const MAX_INITIAL_ZOOM = 15;

interface Props {
  label: string;
  /** The initial view fits these. To refit, give the map a new `key`. */
  points: LatLngTuple[];
  height?: number;
  children?: ReactNode;
}

/** A Leaflet map that loads tiles only if the operator configured an address. */
export function BaseMap({ label, points, height = 360, children }: Props) {
  const { tileUrl, tileAttribution } = useReferenceData().config;
  return (
    <div
      role="group"
      aria-label={label}
      className={classes.frame}
      style={{ height }}
    >
      <MapContainer
        bounds={points.length > 0 ? points : WORLD}
        boundsOptions={{ padding: [24, 24], maxZoom: MAX_INITIAL_ZOOM }}
        maxZoom={MAX_ZOOM}
        zoomSnap={0.25}
        scrollWheelZoom={false}
        attributionControl={tileUrl !== null}
        className={classes.map}
      >
        {tileUrl && (
          <TileLayer
            url={tileUrl}
            attribution={tileAttribution ?? undefined}
            maxZoom={MAX_ZOOM}
          />
        )}
        <ScaleControl metric={false} />
        {children}
      </MapContainer>
    </div>
  );
}
