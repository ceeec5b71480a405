import {
  Binoculars,
  Flag,
  Footprints,
  Info,
  Landmark,
  Sailboat,
  SquareParking,
  Star,
  Tent,
  Toilet,
  Trees,
  Umbrella,
  Utensils,
  type LucideIcon,
} from 'lucide-react';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { MapFeatureKind, PropertyType } from '../../src/domain/content';
import { FEATURE_KINDS } from '../../src/domain/map/featureZooms';
import { CLUSTER_SIZES, type MarkerIcon } from '../../src/domain/map/markers';
import { PROPERTY_TYPES } from '../../src/domain/labels';
import {
  FEATURE_COLORS,
  PROPERTY_COLORS,
  VISITOR_COLORS,
} from '../../src/styles/mapSymbols';
import { LIGHT_COLORS } from '../../src/styles/tokens';

/** SVG content around the marker's coordinate at (0, 0), in points. */
export interface Drawing {
  name: MarkerIcon;
  content: string;
  /** The width and height, with a transparent margin that takes taps too. */
  size: number;
  /** The coordinate's distance from the top edge, as a fraction of `size`. */
  anchorY: number;
}

// The same glyphs as in the app's lists, whose package cannot load in Node.
const FEATURE_GLYPHS: Record<MapFeatureKind, LucideIcon> = {
  parking: SquareParking,
  restroom: Toilet,
  picnic: Utensils,
  beach: Umbrella,
  launch: Sailboat,
  viewpoint: Binoculars,
  visitor_center: Info,
  campsite_loop: Tent,
  other: Star,
};

const PROPERTY_GLYPHS: Record<PropertyType, LucideIcon> = {
  park: Trees,
  historic_site: Landmark,
  trail: Footprints,
  golf_course: Flag,
  boat_launch: Sailboat,
  campground: Tent,
};

const { accent, closure } = LIGHT_COLORS;
const RIM = 'stroke="#FFF" stroke-width="2" filter="url(#shadow)"';
const PIN_PATH =
  'M0 -1C-4 -7 -15 -13 -15 -25a15 15 0 0 1 30 0C15 -13 4 -7 0 -1Z';
const CLOSED_BADGE = `<circle cx="11" cy="-11" r="7" fill="${closure}" stroke="#FFF" stroke-width="1.5"/>
  <path d="M8.5 -13.5l5 5m0 -5l-5 5" stroke="#FFF" stroke-width="1.8" stroke-linecap="round"/>`;

function drawGlyph(glyph: LucideIcon, centerY: number): string {
  const props = { size: 16, x: -8, y: centerY - 8, strokeWidth: 2.2 };
  return renderToStaticMarkup(
    createElement(glyph, { ...props, color: '#FFF' }),
  );
}

function drawDisc(radius: number, color: string): string {
  return `<circle r="${radius}" fill="${color}" ${RIM}/>`;
}

function drawHalo(radius: number, color: string): string {
  return `<circle r="${radius}" fill="${color}" opacity="0.28"/>`;
}

function enlarge(content: string): string {
  return `<g transform="scale(1.3)">${content}</g>`;
}

function drawFeature(kind: MapFeatureKind): Drawing[] {
  const color = FEATURE_COLORS[kind];
  const content = drawDisc(14, color) + drawGlyph(FEATURE_GLYPHS[kind], 0);
  const frame = { size: 44, anchorY: 0.5 };
  return [
    { name: `feature-${kind}`, content, ...frame },
    {
      name: `feature-${kind}-closed`,
      content: content + CLOSED_BADGE,
      ...frame,
    },
    {
      name: `feature-${kind}-selected`,
      content: drawHalo(27, color) + enlarge(content),
      size: 56,
      anchorY: 0.5,
    },
  ];
}

function drawPin(type: PropertyType): Drawing[] {
  const content =
    `<path d="${PIN_PATH}" fill="${PROPERTY_COLORS[type]}" stroke-linejoin="round" ${RIM}/>` +
    drawGlyph(PROPERTY_GLYPHS[type], -25);
  return [
    { name: `property-${type}`, content, size: 50, anchorY: 0.9 },
    {
      name: `property-${type}-selected`,
      content: enlarge(content),
      size: 64,
      anchorY: 0.9,
    },
  ];
}

function drawCluster(count: (typeof CLUSTER_SIZES)[number]): Drawing {
  const [radius, text] =
    count < 10 ? [14, count] : [count < 100 ? 17 : 20, `${count}+`];
  return {
    name: `cluster-${count}`,
    content:
      drawHalo(radius + 5, accent) +
      drawDisc(radius, accent) +
      `<text y="4.6" text-anchor="middle" font-family="Inter, sans-serif" font-size="13" font-weight="700" fill="#FFF">${text}</text>`,
    size: 52,
    anchorY: 0.5,
  };
}

function drawVisitor(name: MarkerIcon, color: string): Drawing {
  const content = drawDisc(10.5, '#FFF') + `<circle r="8.5" fill="${color}"/>`;
  return { name, content, size: 32, anchorY: 0.5 };
}

export const DRAWINGS: Drawing[] = [
  ...PROPERTY_TYPES.flatMap(drawPin),
  ...FEATURE_KINDS.flatMap(drawFeature),
  ...CLUSTER_SIZES.map(drawCluster),
  {
    name: 'junction',
    content: `<circle r="4.5" fill="#FFF" stroke="${accent}" stroke-width="2.5"/>`,
    size: 14,
    anchorY: 0.5,
  },
  drawVisitor('visitor', VISITOR_COLORS.current),
  drawVisitor('visitor-stale', VISITOR_COLORS.stale),
];
