import { createAlerts } from './alerts';
import { AMENITIES } from './amenities';
import { createEvents } from './events';
import { calculateBounds } from './geography';
import { createSlug } from './lookup';
import { createMustSees } from './mustSees';
import { createRegionProperties } from './properties';
import { REGIONS } from './regions';
import { SHOP_CATEGORIES } from './shopCategories';
import type { SampleContent } from './types';

/**
 * Creates the sample: a fictional park system laid over New York State.
 * Only its dates depend on `now`; everything else is the same on every call.
 */
export function createSampleContent(now: Date): SampleContent {
  const entries = REGIONS.flatMap(region =>
    createRegionProperties(region, now),
  );
  const properties = entries.map(entry => entry.property);
  const trails = entries.flatMap(entry => entry.trails);
  const mapFeatures = entries.flatMap(entry => entry.mapFeatures);
  const regions = REGIONS.map(({ name }) => {
    const id = createSlug(name);
    const members = properties.filter(({ regionId }) => regionId === id);
    const bounds = calculateBounds(members.map(({ lng, lat }) => [lng, lat]));
    return { id, name, bounds };
  });

  return {
    revision: now.toISOString(),
    regions,
    amenities: AMENITIES,
    properties,
    trails,
    mapFeatures,
    mustSees: createMustSees(properties, now),
    events: createEvents(properties, now),
    alerts: createAlerts({ properties, trails, mapFeatures }, now),
    shopCategories: SHOP_CATEGORIES,
  };
}
