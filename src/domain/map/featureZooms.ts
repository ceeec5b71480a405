import Flatbush from 'flatbush';
import type { MapFeature, MapFeatureKind } from '../content';
import { calculateDistanceM } from '../distance';
import { getLngScale } from './bounds';
import { getMetersPerPoint } from './camera';

export interface RankedFeature {
  feature: MapFeature;
  /** Below this zoom its icon would cover that of a more important feature. */
  minZoom: number;
}

/** Most important first. */
export const FEATURE_KINDS: MapFeatureKind[] = [
  'parking',
  'visitor_center',
  'restroom',
  'campsite_loop',
  'viewpoint',
  'beach',
  'launch',
  'picnic',
  'other',
];

const MIN_SPACING_PT = 24;
/** From here on every icon is shown, even if two have the same position. */
const SHOW_ALL_ZOOM = 18;

export function rankFeatures(
  mapFeatures: readonly MapFeature[],
): RankedFeature[] {
  const features = FEATURE_KINDS.flatMap(kind =>
    mapFeatures.filter(feature => feature.kind === kind),
  );
  if (!features[0]) {
    return [];
  }
  const lngScale = getLngScale(features[0].lat);
  const tree = new Flatbush(features.length);
  features.forEach(({ lat, lng }) => tree.add(lng * lngScale, lat));
  tree.finish();

  return features.map((feature, index) => {
    const [nearestIndex = -1] = tree.neighbors(
      feature.lng * lngScale,
      feature.lat,
      1,
      Infinity,
      otherIndex => otherIndex < index,
    );
    const nearest = features[nearestIndex];
    if (!nearest) {
      return { feature, minZoom: 0 };
    }
    const spacingPt =
      calculateDistanceM(feature, nearest) / getMetersPerPoint(feature.lat, 0);
    const minZoom = Math.log2(MIN_SPACING_PT / spacingPt);
    return { feature, minZoom: Math.min(minZoom, SHOW_ALL_ZOOM) };
  });
}
