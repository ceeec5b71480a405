// The look of the overlays. It is the same in both themes: the white casings
// and rims keep it visible on every base layer.
import type { MapFeatureKind, PropertyType } from '../domain/content';
import type { LineKind } from '../domain/map/lines';
import type { MarkerIcon } from '../domain/map/markers';
import { LIGHT_COLORS } from './tokens';

const { accent, closure, info, success, text, textMuted, warning } =
  LIGHT_COLORS;
const PLUM = '#6B3FA0';

/** Lengths are in points. */
export interface LineStyle {
  color: string;
  width: number;
  /** The lengths of a dash and of a gap. A dash as long as `width` is a dot. */
  pattern?: [dash: number, gap: number];
  /** The casing is drawn one below. */
  zIndex: number;
}

export const CASING_COLOR = '#FFFFFF';
export const CASING_EXTRA_WIDTH = 3.5;

export const LINE_STYLES: Record<LineKind, LineStyle> = {
  unrated: { color: textMuted, width: 2, zIndex: 2 },
  easy: { color: success, width: 3, zIndex: 2 },
  moderate: { color: info, width: 3, pattern: [13, 5], zIndex: 2 },
  hard: { color: text, width: 3, pattern: [6, 4], zIndex: 2 },
  closed: { color: closure, width: 4, pattern: [4, 3], zIndex: 4 },
  selected: { color: accent, width: 6, zIndex: 6 },
  selectedClosed: { color: closure, width: 7, pattern: [7, 3], zIndex: 6 },
  highlighted: { color: '#E06C00', width: 8, zIndex: 8 },
};

export function isDotted({ pattern, width }: LineStyle): boolean {
  return pattern?.[0] === width;
}

/** In SVG a dot is a dash of no length with round caps. */
export function getSvgDashes(style: LineStyle): {
  dashArray?: number[];
  lineCap: 'round' | 'butt';
} {
  const { pattern } = style;
  if (pattern && isDotted(style)) {
    return { dashArray: [0.01, pattern[0] + pattern[1]], lineCap: 'round' };
  }
  return { dashArray: pattern, lineCap: pattern ? 'butt' : 'round' };
}

export const FEATURE_COLORS: Record<MapFeatureKind, string> = {
  parking: info,
  restroom: textMuted,
  picnic: success,
  beach: accent,
  launch: info,
  viewpoint: warning,
  visitor_center: PLUM,
  campsite_loop: success,
  other: textMuted,
};

export const PROPERTY_COLORS: Record<PropertyType, string> = {
  park: success,
  historic_site: warning,
  trail: accent,
  golf_course: textMuted,
  boat_launch: info,
  campground: PLUM,
};

export const VISITOR_COLORS = { current: '#2B7DE9', stale: '#7C878C' };

/** Eight-digit hex colors, for the accuracy circle. */
export function getAccuracyColors(isStale: boolean): {
  fill: string;
  stroke: string;
} {
  const color = isStale ? VISITOR_COLORS.stale : VISITOR_COLORS.current;
  return { fill: `${color}2E`, stroke: `${color}66` };
}

export function getMarkerZIndex(icon: MarkerIcon): number {
  if (icon.startsWith('visitor')) {
    return 14;
  }
  if (icon.endsWith('-selected')) {
    return 13;
  }
  if (icon === 'junction') {
    return 10;
  }
  return icon.startsWith('feature') ? 12 : 11;
}
