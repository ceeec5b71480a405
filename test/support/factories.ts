import type {
  Alert,
  HoursRule,
  MapFeature,
  MustSee,
  Property,
  PropertyEvent,
  Region,
  Segment,
  ShopCategory,
  Trail,
} from '../../src/domain/content';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export function createRegion(fields: Partial<Region> = {}): Region {
  return { id: 'lakes', name: 'Lakes', bounds: null, ...fields };
}

export function createProperty(fields: Partial<Property> = {}): Property {
  return {
    id: 'heron-lake',
    name: 'Heron Lake State Park',
    type: 'park',
    regionId: 'lakes',
    lat: 42,
    lng: -74,
    timeZone: 'America/New_York',
    summary: null,
    heroImageUrl: null,
    heroThumbnailUrl: null,
    heroImageAlt: null,
    phone: null,
    websiteUrl: null,
    reservationUrl: null,
    hours: [],
    hoursExceptions: [],
    fees: [],
    knowBeforeYouGo: [],
    amenityIds: [],
    mapUpdatedAt: null,
    mapBounds: null,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  };
}

/** A property that has trails or map features. */
export function createMappedProperty(fields: Partial<Property> = {}): Property {
  return createProperty({
    mapUpdatedAt: '2027-01-01T00:00:00.000Z',
    mapBounds: { n: 42.06, s: 42, e: -73.99, w: -74 },
    ...fields,
  });
}

export function createHoursRule(fields: Partial<HoursRule> = {}): HoursRule {
  return {
    daysOfWeek: EVERY_DAY,
    open: '09:00',
    close: '17:00',
    seasonStart: null,
    seasonEnd: null,
    closedNote: null,
    ...fields,
  };
}

export function createAlert(fields: Partial<Alert> = {}): Alert {
  return {
    id: 'alert-1',
    groupId: 'group-1',
    propertyId: 'heron-lake',
    severity: 'info',
    title: 'Shuttle runs every 20 minutes',
    body: '',
    closesProperty: false,
    trailId: null,
    mapFeatureId: null,
    postedAt: '2027-06-09T13:00:00.000Z',
    expiresAt: null,
    ...fields,
  };
}

export function createEvent(
  fields: Partial<PropertyEvent> = {},
): PropertyEvent {
  return {
    id: 'event-1',
    propertyId: 'heron-lake',
    title: 'Guided gorge walk',
    start: '2027-06-12T14:00:00.000Z',
    end: '2027-06-12T16:00:00.000Z',
    description: '',
    registrationUrl: null,
    isSpotlight: false,
    ...fields,
  };
}

export function createMustSee(fields: Partial<MustSee> = {}): MustSee {
  return {
    id: 'must-see-1',
    propertyId: 'heron-lake',
    title: 'Middle Falls',
    imageUrl: null,
    thumbnailUrl: null,
    blurb: '',
    activeFrom: '2027-01-01',
    activeTo: '2027-12-31',
    ...fields,
  };
}

export function createShopCategory(
  fields: Partial<ShopCategory> = {},
): ShopCategory {
  return {
    id: 'hats',
    name: 'Hats',
    imageUrl: null,
    thumbnailUrl: null,
    url: 'https://shop.example.org/hats',
    ...fields,
  };
}

export function createSegment(fields: Partial<Segment> = {}): Segment {
  return {
    id: 'segment-1',
    name: 'Trailhead to Overlook',
    coordinates: [
      [-74, 42],
      [-74, 42.01],
    ],
    lengthM: 1111.9,
    ...fields,
  };
}

export function createTrail(fields: Partial<Trail> = {}): Trail {
  return {
    id: 'gorge-trail',
    propertyId: 'heron-lake',
    name: 'Gorge Trail',
    difficulty: 'moderate',
    surface: 'Dirt',
    accessible: null,
    segments: [createSegment()],
    ...fields,
  };
}

export function createMapFeature(fields: Partial<MapFeature> = {}): MapFeature {
  return {
    id: 'main-lot',
    propertyId: 'heron-lake',
    kind: 'parking',
    lat: 42,
    lng: -73.99,
    name: 'Main lot',
    description: '',
    accessible: null,
    ...fields,
  };
}
