import type { CreateRecord } from './fixtures';

export const PARK_NAME = 'Quillwort Marsh State Park';
export const REGION_NAME = 'Quillwort Country';

const POSITION = { lat: 42.65, lng: -73.76 };

const ALWAYS_OPEN = {
  daysOfWeek: [0, 1, 2, 3, 4, 5, 6],
  open: '00:00',
  close: '24:00',
  seasonStart: null,
  seasonEnd: null,
  closedNote: null,
};

/** A region of two parks that never close, one with a trail and a beach. */
export async function createPark(createRecord: CreateRecord) {
  const region = await createRecord('regions', { name: REGION_NAME });
  const fields = {
    type: 'park',
    regionId: region.id,
    hours: [ALWAYS_OPEN],
    ...POSITION,
  };
  const park = await createRecord('properties', { ...fields, name: PARK_NAME });
  const neighbor = await createRecord('properties', {
    ...fields,
    name: 'Sedge Meadow State Park',
  });
  const trail = await createRecord('trails', {
    propertyId: park.id,
    name: 'Boardwalk Loop',
    segments: [
      {
        name: 'South',
        coordinates: [
          [-73.76, 42.65],
          [-73.76, 42.66],
        ],
      },
      {
        name: 'North',
        coordinates: [
          [-73.76, 42.66],
          [-73.76, 42.67],
        ],
      },
    ],
  });
  const beach = await createRecord('map-features', {
    propertyId: park.id,
    name: 'Otter Beach',
    kind: 'beach',
    ...POSITION,
  });
  return { region, park, neighbor, trail, beach };
}
