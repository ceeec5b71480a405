import L from 'leaflet';
import { feature } from 'topojson-client';
import type { MultiPolygon, Polygon } from 'geojson';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlasJson from 'us-atlas/states-10m.json';
import { TILE_SIZE } from './terrain';

const atlas = atlasJson as unknown as Topology<{ states: GeometryCollection }>;

interface Ring {
  /** In pixels at zoom 0. */
  points: L.Point[];
  bounds: L.Bounds;
}

function projectRing(coordinates: number[][]): Ring {
  const points = coordinates.map(([lng = 0, lat = 0]) =>
    L.CRS.EPSG3857.latLngToPoint({ lat, lng }, 0),
  );
  return { points, bounds: L.bounds(points) };
}

export const STATE_RINGS = feature(atlas, atlas.objects.states)
  .features.flatMap(({ geometry }) => {
    const { type, coordinates } = geometry as Polygon | MultiPolygon;
    return type === 'Polygon' ? coordinates : coordinates.flat();
  })
  .map(projectRing);

/** The atlas ends at the border. This sketch keeps Canada from being drawn as sea. */
// prettier-ignore
export const CANADA_RING = projectRing([
  [-123, 48.9], [-135, 60], [-62, 60], [-60, 50.2], [-66.5, 50.1], [-70.8, 47], [-65, 49.2],
  [-64, 46], [-67.3, 44.9], [-73, 44.5], [-75.8, 44], [-76.35, 44.2], [-76.9, 44.1],
  [-77.15, 43.86], [-77.75, 44.01], [-78.7, 43.87], [-79.4, 43.63], [-79.8, 43.3],
  [-79.35, 43.19], [-79.05, 43.26], [-78.8, 43], [-78.95, 42.88], [-80.1, 42.79],
  [-80.45, 42.58], [-81.25, 42.66], [-81.9, 42.27], [-82.55, 41.98], [-83.3, 42.05],
  [-82.45, 43], [-81.75, 43.35], [-81.3, 44.7], [-80, 44.5], [-80.8, 45.9], [-84.5, 46.4],
  [-85, 47.9], [-88, 48.9], [-90, 47.9], [-96, 48.5],
]);

/** Returns the outlines of the rings that touch `tile`, in its own pixels. */
export function traceRings(rings: Ring[], tile: L.Coords): Path2D {
  const scale = 2 ** tile.z;
  const origin = tile.multiplyBy(TILE_SIZE);
  const clipBounds = L.bounds([-8, -8], [TILE_SIZE + 8, TILE_SIZE + 8]);
  const convertToTile = (point: L.Point) =>
    point.multiplyBy(scale).subtract(origin);

  const path = new Path2D();
  for (const { points, bounds } of rings) {
    const corners = [bounds.getTopLeft(), bounds.getBottomRight()];
    if (clipBounds.intersects(L.bounds(corners.map(convertToTile)))) {
      L.PolyUtil.clipPolygon(points.map(convertToTile), clipBounds).forEach(
        ({ x, y }, index) => path[index === 0 ? 'moveTo' : 'lineTo'](x, y),
      );
      path.closePath();
    }
  }
  return path;
}
