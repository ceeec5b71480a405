/** Fields of records and forms whose names do not read as labels. */
const FIELD_LABELS: Record<string, string> = {
  accessible: 'Wheelchair access',
  activeFrom: 'First day',
  activeTo: 'Last day',
  amenityIds: 'Amenities',
  body: 'Details',
  closesProperty: 'Closes the whole property',
  customBounds: 'Map area',
  end: 'Ends',
  endMode: 'Ends',
  expiresAt: 'Ends',
  heroImageAlt: 'Image description',
  heroImageId: 'Image',
  hoursExceptions: 'Exceptions',
  isActive: 'Can sign in',
  isSpotlight: 'Spotlight',
  lat: 'Latitude',
  lng: 'Longitude',
  propertyIds: 'Properties',
  reservationUrl: 'Reservation link',
  registrationUrl: 'Registration link',
  start: 'Starts',
  target: 'What is closed',
  url: 'Store link',
  websiteUrl: 'Website',
};

/** "Know before you go" for `knowBeforeYouGo`, and "Region" for `regionId`. */
export function formatFieldName(field: string): string {
  const words = field
    .replace(/Id$/, '')
    .replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
  return FIELD_LABELS[field] ?? words.charAt(0).toUpperCase() + words.slice(1);
}
