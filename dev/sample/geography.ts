import type { MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlasJson from 'us-atlas/counties-10m.json';

import { calculateLengthM } from '../../src/domain/distance';
import { getItem } from './lookup';
import type { Random } from './random';
import type { RegionOutline } from './regions';
import type { Coordinate, Offset, Schemas } from './types';

type Bounds = Schemas['Bounds'];
type Ring = Coordinate[];

const STATE_FIPS_CODE = '36';
const METERS_PER_DEGREE = 111_195;
const MIN_SEPARATION_M = 6000;
const MAX_COAST_OFFSET_M = 700;
const MAX_ATTEMPT_COUNT = 5000;

/** The atlas counts inland water as land, so the large bodies are excluded here. */
const INLAND_WATER: Bounds[] = [
  { n: 42.26, s: 42.09, e: -79.26, w: -79.51 }, // Chautauqua Lake
  { n: 42.88, s: 42.66, e: -77.25, w: -77.37 }, // Canandaigua Lake
  { n: 42.66, s: 42.4, e: -77.04, w: -77.23 }, // Keuka Lake
  { n: 42.88, s: 42.38, e: -76.85, w: -76.99 }, // Seneca Lake
  { n: 42.96, s: 42.45, e: -76.5, w: -76.78 }, // Cayuga Lake
  { n: 42.95, s: 42.75, e: -76.24, w: -76.55 }, // Owasco to Otisco Lake
  { n: 43.26, s: 43.14, e: -75.72, w: -76.15 }, // Oneida Lake
  { n: 43.33, s: 43.08, e: -73.92, w: -74.24 }, // Great Sacandaga Lake
  { n: 43.84, s: 43.41, e: -73.42, w: -73.72 }, // Lake George
  { n: 45.02, s: 43.55, e: -73.25, w: -73.47 }, // Lake Champlain
  { n: 42.1, s: 40.9, e: -73.86, w: -74.01 }, // Hudson River
];

const atlas = atlasJson as unknown as Topology<
  Record<'states' | 'counties', GeometryCollection<{ name: string }>>
>;

function readRings(layer: 'states' | 'counties', names: string[]): Ring[] {
  return atlas.objects[layer].geometries
    .filter(({ id }) => String(id).startsWith(STATE_FIPS_CODE))
    .map(geometry => feature(atlas, geometry))
    .flatMap(area => (area.type === 'Feature' ? [area] : []))
    .filter(area => names.includes(area.properties?.name))
    .map(area => area.geometry as Polygon | MultiPolygon)
    .flatMap(({ type, coordinates }) =>
      type === 'Polygon' ? coordinates : coordinates.flat(),
    ) as Ring[];
}

const stateRings = readRings('states', ['New York']);

function isInBounds([lng, lat]: Coordinate, { n, s, e, w }: Bounds): boolean {
  return lat <= n && lat >= s && lng <= e && lng >= w;
}

/** Casts a ray eastward: an odd number of edge crossings means inside. */
function isInRings([lng, lat]: Coordinate, rings: Ring[]): boolean {
  let isInside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const start = getItem(ring, index - 1);
      const end = getItem(ring, index);
      if (start[1] > lat !== end[1] > lat) {
        const fraction = (lat - start[1]) / (end[1] - start[1]);
        if (lng < start[0] + fraction * (end[0] - start[0])) {
          isInside = !isInside;
        }
      }
    }
  }
  return isInside;
}

export function isOnLand(coordinate: Coordinate): boolean {
  return (
    !INLAND_WATER.some(bounds => isInBounds(coordinate, bounds)) &&
    isInRings(coordinate, stateRings)
  );
}

/** Returns the coordinate at `offset` from `origin`, rounded to 6 decimals. */
export function applyOffset(origin: Coordinate, offset: Offset): Coordinate {
  const [lng, lat] = origin;
  const lngScale = METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  return [
    Math.round((lng + offset[0] / lngScale) * 1e6) / 1e6,
    Math.round((lat + offset[1] / METERS_PER_DEGREE) * 1e6) / 1e6,
  ];
}

export function calculateBounds(coordinates: Coordinate[]): Bounds {
  const lngs = coordinates.map(([lng]) => lng);
  const lats = coordinates.map(([, lat]) => lat);
  return {
    n: Math.max(...lats),
    s: Math.min(...lats),
    e: Math.max(...lngs),
    w: Math.min(...lngs),
  };
}

export interface SiteRequirements {
  isCoastal: boolean;
  /** Every point of the property's map. */
  footprint: Offset[];
}

/** Returns a function that allocates well-separated sites on land in `region`. */
export function createSiteAllocator(region: RegionOutline) {
  const countyRings = readRings('counties', region.counties);
  const { n, s, e, w } = calculateBounds(countyRings.flat());
  const coastline = stateRings
    .flat()
    .filter(vertex => region.coast && isInBounds(vertex, region.coast));
  const sites: Coordinate[] = [];

  function drawCandidate(random: Random, isCoastal: boolean): Coordinate {
    const origin: Coordinate = isCoastal
      ? random.pickOne(coastline)
      : [random.drawNumber(w, e), random.drawNumber(s, n)];
    return applyOffset(origin, [
      random.drawNumber(-MAX_COAST_OFFSET_M, MAX_COAST_OFFSET_M),
      random.drawNumber(-MAX_COAST_OFFSET_M, MAX_COAST_OFFSET_M),
    ]);
  }

  return function allocateSite(
    random: Random,
    { isCoastal, footprint }: SiteRequirements,
  ): Coordinate {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      const site = drawCandidate(random, isCoastal);
      if (
        isInRings(site, countyRings) &&
        isOnLand(site) &&
        sites.every(
          other => calculateLengthM([site, other]) > MIN_SEPARATION_M,
        ) &&
        footprint.every(offset => isOnLand(applyOffset(site, offset)))
      ) {
        sites.push(site);
        return site;
      }
    }
    throw new Error(
      `No free site in "${region.name}" after ${MAX_ATTEMPT_COUNT} attempts`,
    );
  };
}
