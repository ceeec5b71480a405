import type { LatLng } from '../domain/distance';
import type { Camera } from '../domain/map/camera';
import type { MapLine } from '../domain/map/lines';
import type { MapMarker } from '../domain/map/markers';
import type { MapLayer } from '../domain/settings';

/** The height in points that controls and sheets cover. */
export interface MapPadding {
  top: number;
  bottom: number;
}

export interface VisitorDot extends LatLng {
  accuracyM: number;
  isStale: boolean;
}

/** A map view only draws and reports. It selects, clusters and follows nothing. */
export interface MapViewProps {
  layer: MapLayer;
  colorScheme: 'light' | 'dark';
  /** Every camera's center is the middle of the area within this padding. */
  padding: MapPadding;
  initialCamera: Camera;
  /** The view moves here when this or `padding` changes. Null leaves it alone. */
  camera: Camera | null;
  isAnimated: boolean;
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  visitor: VisitorDot | null;
  /** Called when the visitor starts to pan or zoom. */
  onGesture(): void;
  /** Called when the camera comes to rest, whatever moved it. */
  onCameraIdle(camera: Camera): void;
  /** Called for a tap on no line and no marker. */
  onPress(point: LatLng): void;
  onLinePress(line: MapLine): void;
  onMarkerPress(marker: MapMarker): void;
}
