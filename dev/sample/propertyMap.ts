import { calculateLengthM } from '../../src/domain/distance';
import { applyOffset } from './geography';
import { createSlug } from './lookup';
import type { TrailNetwork } from './trailNetwork';
import type { Coordinate, Offset, Schemas } from './types';

export function getFootprint({ trails, features }: TrailNetwork): Offset[] {
  return [
    ...features.map(({ offset }) => offset),
    ...trails.flatMap(({ segments }) => segments.flatMap(({ path }) => path)),
  ];
}

/** Converts `network` to API records whose entrance is at `site`. */
export function createPropertyMap(
  propertyId: string,
  network: TrailNetwork,
  site: Coordinate,
): Pick<Schemas['PropertyMap'], 'trails' | 'mapFeatures'> {
  const trails = network.trails.map(({ segments, ...details }) => {
    const id = `${propertyId}-${createSlug(details.name)}`;
    return {
      id,
      propertyId,
      ...details,
      segments: segments.map(({ name, path }, index) => {
        const coordinates = path.map(offset => applyOffset(site, offset));
        const lengthM = Math.round(calculateLengthM(coordinates) * 10) / 10;
        return { id: `${id}-${index + 1}`, name, coordinates, lengthM };
      }),
    };
  });
  const mapFeatures = network.features.map(({ offset, ...details }) => {
    const [lng, lat] = applyOffset(site, offset);
    const id = `${propertyId}-${createSlug(details.name)}`;
    return { id, propertyId, lat, lng, ...details };
  });
  return { trails, mapFeatures };
}
