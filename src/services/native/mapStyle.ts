import type { MapStyleElement, MapType } from 'react-native-maps';
import type { MapLayer } from '../../domain/settings';
import { DARK_COLORS } from '../../styles/tokens';

export const MAP_TYPES: Record<MapLayer, MapType> = {
  satellite: 'satellite',
  street: 'standard',
  topo: 'terrain',
};

function paint(
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

/** Google's own icons look like markers but open nothing. */
const BASE_STYLE: MapStyleElement[] = [
  {
    featureType: 'poi',
    elementType: 'labels.icon',
    stylers: [{ visibility: 'off' }],
  },
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
];

const DARK_STREET_STYLE: MapStyleElement[] = [
  ...BASE_STYLE,
  paint('all', 'geometry', '#2B383E'),
  paint('all', 'labels.text.fill', DARK_COLORS.textMuted),
  paint('all', 'labels.text.stroke', DARK_COLORS.background),
  paint('administrative', 'geometry.stroke', '#62767F'),
  paint('poi.park', 'geometry', '#28443A'),
  paint('road', 'geometry', '#46565E'),
  paint('road.highway', 'geometry', '#6E6B4E'),
  paint('water', 'geometry', '#173247'),
];

/** Never returns undefined, which would leave the previous style in place. */
export function getMapStyle(
  layer: MapLayer,
  colorScheme: 'light' | 'dark',
): MapStyleElement[] {
  return layer === 'street' && colorScheme === 'dark'
    ? DARK_STREET_STYLE
    : BASE_STYLE;
}
