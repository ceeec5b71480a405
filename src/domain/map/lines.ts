import { memoizeByIdentity } from '../collections';
import type { Difficulty, Segment, Trail } from '../content';
import type { Coordinate } from '../distance';
import { intersectsBounds } from './bounds';
import type { OverlayWindow } from './camera';
import type { IndexedMap } from './indexedMap';
import { buildPaths, COARSEST_LEVEL, getDetailLevel, type Path } from './paths';
import type { SelectedRecords } from './selection';

export type LineKind =
  | Difficulty
  | 'unrated'
  | 'closed'
  | 'selected'
  | 'selectedClosed'
  | 'highlighted';

export interface MapLine {
  id: string;
  kind: LineKind;
  /** The same array for as long as the line keeps its level of detail. */
  coordinates: Coordinate[];
  trail: Trail;
}

export interface LineSources {
  maps: readonly IndexedMap[];
  selected: SelectedRecords;
  closedTrailIds: ReadonlySet<string>;
}

interface Candidate {
  id: string;
  kind: LineKind;
  /** Looked up once, because sorting compares each candidate many times. */
  priority: number;
  path: Path;
  trail: Trail;
}

/** Each line is drawn twice, once as its casing, so the map gets double these. */
const MAX_VERTEX_COUNT = 10_000;
const MAX_LINE_COUNT = 600;

/** Past a limit, lines of a lower priority are left out first, smallest first. */
const PRIORITIES: Record<LineKind, number> = {
  highlighted: 3,
  selected: 2,
  selectedClosed: 2,
  closed: 1,
  easy: 0,
  moderate: 0,
  hard: 0,
  unrated: 0,
};

const getSegmentPaths = memoizeByIdentity((segment: Segment) =>
  buildPaths([segment]),
);

function getLineKind(
  trail: Trail,
  { selected, closedTrailIds }: LineSources,
): LineKind {
  const isSelected = trail === selected.trail;
  if (closedTrailIds.has(trail.id)) {
    return isSelected ? 'selectedClosed' : 'closed';
  }
  return isSelected ? 'selected' : (trail.difficulty ?? 'unrated');
}

function findHighlightedPaths(
  window: OverlayWindow,
  { trail, segment }: SelectedRecords,
): Candidate[] {
  if (!trail || !segment) {
    return [];
  }
  return getSegmentPaths(segment)
    .map((path, index) => ({
      id: `highlighted/${segment.id}/${index}`,
      kind: 'highlighted' as const,
      priority: PRIORITIES.highlighted,
      path,
      trail,
    }))
    .filter(({ path }) => intersectsBounds(path.bounds, window));
}

function findCandidates(
  window: OverlayWindow,
  sources: LineSources,
): Candidate[] {
  const candidates = sources.maps
    .flatMap(map => map.searchPaths(window))
    .map(path => {
      const { id, trail } = path;
      const kind = getLineKind(trail, sources);
      return { id, kind, priority: PRIORITIES[kind], path, trail };
    });
  return findHighlightedPaths(window, sources.selected)
    .concat(candidates)
    .sort(
      (first, second) =>
        second.priority - first.priority ||
        second.path.extentM - first.path.extentM,
    )
    .slice(0, MAX_LINE_COUNT);
}

function countVertices(candidates: Candidate[], level: number): number {
  return candidates.reduce(
    (total, { path }) => total + (path.detailLevels[level]?.length ?? 0),
    0,
  );
}

/** Returns the lines in `window`, at the finest detail that fits the limits. */
export function selectLines(
  window: OverlayWindow,
  sources: LineSources,
): MapLine[] {
  const candidates = findCandidates(window, sources);
  let level = getDetailLevel(window.zoom);
  while (
    level < COARSEST_LEVEL &&
    countVertices(candidates, level) > MAX_VERTEX_COUNT
  ) {
    level += 1;
  }
  return candidates.map(({ id, kind, path, trail }) => ({
    id,
    kind,
    coordinates: path.detailLevels[level] ?? [],
    trail,
  }));
}
