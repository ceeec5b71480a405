import { CircleMarker, Tooltip } from 'react-leaflet';

import type { LatLng } from '../../../src/domain/distance';
import { LIGHT_COLORS as COLORS } from '../../../src/styles/tokens';

const MARKER_STYLES = {
  selected: { radius: 11, fillColor: COLORS.closure, weight: 3 },
  normal: { radius: 8, fillColor: COLORS.accent, weight: 2 },
  context: { radius: 5, fillColor: COLORS.textMuted, weight: 1 },
};

interface Props {
  name: string;
  position: LatLng;
  variant?: keyof typeof MARKER_STYLES;
  /** Replaces the color of `variant`. */
  color?: string;
  onClick?: () => void;
}

export function PointMarker({
  name,
  position,
  variant = 'normal',
  color,
  onClick,
}: Props) {
  const { radius, weight, fillColor } = MARKER_STYLES[variant];
  return (
    <CircleMarker
      center={[position.lat, position.lng]}
      radius={radius}
      pathOptions={{
        weight,
        fillColor: color ?? fillColor,
        color: COLORS.surface,
        fillOpacity: 1,
      }}
      eventHandlers={onClick && { click: onClick }}
    >
      <Tooltip direction="top">{name}</Tooltip>
    </CircleMarker>
  );
}
