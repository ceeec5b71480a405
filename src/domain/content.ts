import type { components } from '../api/schema';

type Schemas = components['schemas'];

export type Alert = Schemas['Alert'];
export type Amenity = Schemas['Amenity'];
export type AmenityIcon = Schemas['AmenityIcon'];
export type Bounds = Schemas['Bounds'];
export type Difficulty = Schemas['Difficulty'];
export type Fee = Schemas['Fee'];
export type HoursException = Schemas['HoursException'];
export type HoursRule = Schemas['HoursRule'];
export type MapFeature = Schemas['MapFeature'];
export type MapFeatureKind = Schemas['MapFeatureKind'];
export type MustSee = Schemas['MustSee'];
export type Property = Schemas['Property'];
export type PropertyEvent = Schemas['Event'];
export type PropertyMap = Schemas['PropertyMap'];
export type PropertyType = Schemas['PropertyType'];
export type Region = Schemas['Region'];
export type Segment = Schemas['Segment'];
export type Severity = Schemas['Severity'];
export type ShopCategory = Schemas['ShopCategory'];
export type Trail = Schemas['Trail'];

/** Every collection except trails and map features, which sync per property. */
export type Catalog = Required<
  Omit<Schemas['Content'], 'revision' | 'trails' | 'mapFeatures'>
>;

export const EMPTY_CATALOG: Catalog = {
  regions: [],
  amenities: [],
  properties: [],
  mustSees: [],
  events: [],
  alerts: [],
  shopCategories: [],
};

export const COLLECTION_NAMES = Object.keys(EMPTY_CATALOG) as (keyof Catalog)[];
