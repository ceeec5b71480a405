import type { Schemas } from './types';

const AMENITY_NAMES = {
  accessible: 'Wheelchair access',
  beach: 'Beach',
  biking: 'Biking',
  boating: 'Boating',
  cabins: 'Cabins',
  camping: 'Camping',
  fishing: 'Fishing',
  food: 'Food',
  golf: 'Golf',
  hiking: 'Hiking',
  horseback: 'Horseback riding',
  museum: 'Museum',
  nature_center: 'Nature center',
  parking: 'Parking',
  pets: 'Pets allowed',
  picnic: 'Picnic area',
  playground: 'Playground',
  restrooms: 'Restrooms',
  showers: 'Showers',
  swimming: 'Swimming',
  winter: 'Winter sports',
} satisfies Partial<Record<Schemas['AmenityIcon'], string>>;

/** Each sample amenity's id is the name of its icon. */
export type AmenityId = keyof typeof AMENITY_NAMES;

export const AMENITIES: Schemas['Amenity'][] = Object.entries(
  AMENITY_NAMES,
).map(([id, name]) => ({ id, name, icon: id as AmenityId }));
