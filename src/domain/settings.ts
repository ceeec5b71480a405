import type { DistanceUnits } from './distance';

export type MapLayer = 'satellite' | 'street' | 'topo';
export type Appearance = 'system' | 'light' | 'dark';

export interface Settings {
  /** The visitor's choice. Push also needs the notification permission. */
  alertsEnabled: boolean;
  mapLayer: MapLayer;
  units: DistanceUnits;
  appearance: Appearance;
}

export const DEFAULT_SETTINGS: Settings = {
  alertsEnabled: true,
  mapLayer: 'street',
  units: 'mi',
  appearance: 'system',
};

export const MAP_LAYER_LABELS: Record<MapLayer, string> = {
  satellite: 'Satellite',
  street: 'Street',
  topo: 'Topographic',
};
