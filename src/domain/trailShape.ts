import simplify from 'simplify-js';
import type { Trail } from './content';
import { getLngScale } from './map/bounds';

const TOLERANCE_PX = 0.6;

/** Returns an SVG path of the trail, centered in `width` × `height`. */
export function buildTrailShapePath(
  { segments }: Trail,
  width: number,
  height: number,
): string {
  const referenceLat = segments[0]?.coordinates[0]?.[1] ?? 0;
  const lngScale = getLngScale(referenceLat);
  const lines = segments.map(({ coordinates }) =>
    coordinates.map(([lng, lat]) => ({ x: lng * lngScale, y: -lat })),
  );

  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of lines.flat()) {
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
  }
  const degreesPerPx =
    Math.max((maxX - minX) / width, (maxY - minY) / height) || 1;

  const formatPoint = ({ x, y }: { x: number; y: number }) => {
    const left = width / 2 + (x - (minX + maxX) / 2) / degreesPerPx;
    const top = height / 2 + (y - (minY + maxY) / 2) / degreesPerPx;
    return [left, top].map(px => Math.max(0, px).toFixed(1)).join(' ');
  };
  return lines
    .map(line => simplify(line, TOLERANCE_PX * degreesPerPx))
    .map(line => `M${line.map(formatPoint).join('L')}`)
    .join('');
}
