import simplify from 'simplify-js';
import type { Bounds, Segment } from '../content';
import type { Coordinate } from '../distance';
import { calculateBounds, getLngScale, METERS_PER_DEGREE } from './bounds';
import { getMetersPerPoint } from './camera';

/** One drawable line: in full, then simplified for each of `SIMPLIFIED_ZOOMS`. */
export interface Path {
  bounds: Bounds;
  /** The diagonal of `bounds`. */
  extentM: number;
  detailLevels: Coordinate[][];
}

/** Finest first. A level deviates by less than a point up to its zoom. */
const SIMPLIFIED_ZOOMS = [16, 14, 12, 10, 8];
export const COARSEST_LEVEL = SIMPLIFIED_ZOOMS.length;
const TOLERANCE_PT = 0.75;

/** Longer lines are split, so that their off-screen parts can be culled. */
const MAX_PATH_VERTEX_COUNT = 1000;

/** Returns the index of the coarsest level that looks exact at `zoom`. */
export function getDetailLevel(zoom: number): number {
  return SIMPLIFIED_ZOOMS.filter(limit => limit >= zoom).length;
}

/** Joins each segment to the previous one if it starts at that one's end. */
function joinSegments(segments: readonly Segment[]): Coordinate[][] {
  const lines: Coordinate[][][] = [];
  let end: Coordinate | undefined;
  for (const { coordinates } of segments) {
    const start = coordinates[0];
    if (end && start && end[0] === start[0] && end[1] === start[1]) {
      lines.at(-1)?.push(coordinates.slice(1));
    } else {
      lines.push([coordinates]);
    }
    end = coordinates.at(-1);
  }
  return lines.map(parts => parts.flat());
}

function splitLine(line: Coordinate[]): Coordinate[][] {
  const parts = [];
  for (let start = 0; start < line.length - 1; start += MAX_PATH_VERTEX_COUNT) {
    parts.push(line.slice(start, start + MAX_PATH_VERTEX_COUNT + 1));
  }
  return parts;
}

function buildPath(line: Coordinate[]): Path {
  const bounds = calculateBounds(line);
  const metersPerLng = METERS_PER_DEGREE * getLngScale(bounds.n);
  let points = line.map(coordinate => ({
    x: coordinate[0] * metersPerLng,
    y: coordinate[1] * METERS_PER_DEGREE,
    coordinate,
  }));
  const simplifiedLines = SIMPLIFIED_ZOOMS.map(zoom => {
    const toleranceM = TOLERANCE_PT * getMetersPerPoint(bounds.n, zoom);
    // `simplify` returns a subset of the objects that it is given.
    points = simplify(points, toleranceM) as typeof points;
    return points.map(point => point.coordinate);
  });
  const extentM = Math.hypot(
    (bounds.e - bounds.w) * metersPerLng,
    (bounds.n - bounds.s) * METERS_PER_DEGREE,
  );
  return { bounds, extentM, detailLevels: [line, ...simplifiedLines] };
}

/** Returns the lines that draw `segments`. A gap between two is never drawn. */
export function buildPaths(segments: readonly Segment[]): Path[] {
  return joinSegments(segments).flatMap(splitLine).map(buildPath);
}
