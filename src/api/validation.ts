import { z } from 'zod';
import { isSupportedTimeZone } from '../domain/calendar';
import type {
  Alert,
  Amenity,
  AmenityIcon,
  Fee,
  MapFeature,
  MustSee,
  Property,
  PropertyEvent,
  PropertyMap,
  Region,
  ShopCategory,
  Trail,
} from '../domain/content';
import { calculateLengthM, type Coordinate } from '../domain/distance';
import { PROPERTY_TYPES } from '../domain/labels';
import { FEATURE_KINDS } from '../domain/map/featureZooms';

// Each schema is typed by the generated API type, so tsc reports any drift.
// Unknown fields are dropped, and `catch` maps an enum value from a newer
// server to a neutral one.

const text = z.string();
const optionalText = z.string().nullable();
const instant = z.iso.datetime({ offset: true });
const date = z.iso.date();
const hoursTime = z.string().regex(/^(\d\d:\d\d|sunrise|sunset)$/);

const bounds = z
  .object({ n: z.number(), s: z.number(), e: z.number(), w: z.number() })
  .nullable();

const region: z.ZodType<Region> = z.object({ id: text, name: text, bounds });

const amenity: z.ZodType<Amenity> = z.object({
  id: text,
  name: text,
  // The icon lookup has its own default for an unknown name.
  icon: text as z.ZodType<AmenityIcon>,
});

const hoursRule = z.object({
  daysOfWeek: z.array(z.number()),
  open: hoursTime,
  close: hoursTime,
  seasonStart: optionalText,
  seasonEnd: optionalText,
  closedNote: optionalText,
});

const hoursException = z.object({
  startDate: date,
  endDate: date,
  open: hoursTime.nullable(),
  close: hoursTime.nullable(),
  note: text,
});

const propertyFields = z.object({
  id: text,
  name: text,
  type: z.enum(PROPERTY_TYPES).catch('park'),
  regionId: text,
  lat: z.number(),
  lng: z.number(),
  // A zone that is newer than the phone's database would throw in every render.
  timeZone: text
    .refine(isSupportedTimeZone)
    .catch(() => new Intl.DateTimeFormat().resolvedOptions().timeZone),
  summary: optionalText,
  heroImageUrl: optionalText,
  heroThumbnailUrl: optionalText,
  heroImageAlt: optionalText,
  phone: optionalText,
  websiteUrl: optionalText,
  reservationUrl: optionalText,
  hours: z.array(hoursRule).nullable().catch(null),
  hoursExceptions: z.array(hoursException).nullable().catch(null),
  fees: z.array(
    z.object({
      label: text,
      amountCents: z.number(),
      unit: text as z.ZodType<Fee['unit']>,
    }),
  ),
  knowBeforeYouGo: z.array(text),
  amenityIds: z.array(text),
  mapUpdatedAt: optionalText,
  mapBounds: bounds,
  updatedAt: instant,
});

// Hours that this version can read only in part show as "Hours not posted".
const property: z.ZodType<Property> = propertyFields.transform(fields => {
  const { hours, hoursExceptions } = fields;
  return hours && hoursExceptions
    ? { ...fields, hours, hoursExceptions }
    : { ...fields, hours: [], hoursExceptions: [] };
});

const mustSee: z.ZodType<MustSee> = z.object({
  id: text,
  propertyId: text,
  title: text,
  imageUrl: optionalText,
  thumbnailUrl: optionalText,
  blurb: text,
  activeFrom: date,
  activeTo: date,
});

const event: z.ZodType<PropertyEvent> = z.object({
  id: text,
  propertyId: text,
  title: text,
  start: instant,
  end: instant,
  description: text,
  registrationUrl: optionalText,
  isSpotlight: z.boolean(),
});

const alert: z.ZodType<Alert> = z.object({
  id: text,
  groupId: text,
  propertyId: text,
  severity: z.enum(['info', 'warning', 'closure']).catch('warning'),
  title: text,
  body: text,
  closesProperty: z.boolean(),
  trailId: optionalText,
  mapFeatureId: optionalText,
  postedAt: instant,
  expiresAt: instant.nullable(),
});

const shopCategory: z.ZodType<ShopCategory> = z.object({
  id: text,
  name: text,
  imageUrl: optionalText,
  thumbnailUrl: optionalText,
  url: text,
});

// One pass with no copy: a tuple schema per vertex is too slow for a large map.
const coordinates = z.custom<Coordinate[]>(
  value =>
    Array.isArray(value) &&
    value.every(
      (pair: unknown) =>
        Array.isArray(pair) &&
        typeof pair[0] === 'number' &&
        typeof pair[1] === 'number',
    ),
);

const segment = z
  .object({ id: text, name: text, coordinates, lengthM: z.number().nullish() })
  .transform(({ lengthM, ...fields }) => ({
    ...fields,
    lengthM: lengthM ?? calculateLengthM(fields.coordinates),
  }));

const trail: z.ZodType<Trail> = z.object({
  id: text,
  propertyId: text,
  name: text,
  difficulty: z.enum(['easy', 'moderate', 'hard']).nullable().catch(null),
  surface: text,
  accessible: z.boolean().nullable(),
  segments: z.array(segment),
});

const mapFeature: z.ZodType<MapFeature> = z.object({
  id: text,
  propertyId: text,
  kind: z.enum(FEATURE_KINDS).catch('other'),
  lat: z.number(),
  lng: z.number(),
  name: text,
  description: text,
  accessible: z.boolean().nullable(),
});

export const contentSchema = z.object({
  revision: instant,
  regions: z.array(region).optional(),
  amenities: z.array(amenity).optional(),
  properties: z.array(property).optional(),
  mustSees: z.array(mustSee).optional(),
  events: z.array(event).optional(),
  alerts: z.array(alert).optional(),
  shopCategories: z.array(shopCategory).optional(),
});

export const propertyMapSchema: z.ZodType<PropertyMap> = z.object({
  propertyId: text,
  mapUpdatedAt: optionalText,
  trails: z.array(trail),
  mapFeatures: z.array(mapFeature),
});

export const revisionMessageSchema = z.object({ revision: instant });
