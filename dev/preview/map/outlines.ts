import L from 'leaflet';
import { feature } from 'topojson-client';
import type { MultiPolygon, Polygon } from 'geojson';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlasJson from 'us-atlas/states-10m.json';
import { TILE_SIZE } from './terrain';

const atlas = atlasJson as unknown as Topology<{ states: GeometryCollection }>;

/** Every state's rings, in pixels at zoom 0. */
const RINGS = feature(atlas, atlas.objects.states)
  .features.flatMap(({ geometry }) => {
    const { type, coordinates } = geometry as Polygon | MultiPolygon;
    return type === 'Polygon' ? coordinates : coordinates.flat();
  })
  .map(ring => {
    const points = ring.map(([lng = 0, lat = 0]) =>
      L.CRS.EPSG3857.latLngToPoint({ lat, lng }, 0),
    );
    return { points, bounds: L.bounds(points) };
  });

/** Returns the outlines of the states that touch `tile`, in its own pixels. */
export function traceStates(tile: L.Coords): Path2D {
  const scale = 2 ** tile.z;
  const origin = tile.multiplyBy(TILE_SIZE);
  const clipBounds = L.bounds([-8, -8], [TILE_SIZE + 8, TILE_SIZE + 8]);
  const convertToTile = (point: L.Point) =>
    point.multiplyBy(scale).subtract(origin);

  const path = new Path2D();
  for (const { points, bounds } of RINGS) {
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
