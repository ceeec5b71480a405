import type { AmenityId } from './amenities';
import { createDistortion, sampleSpline } from './curves';
import type { TrailRole } from './layouts';
import { getItem } from './lookup';
import type { Random } from './random';
import type { Landmark, Terrain, TrailDetails } from './terrains';
import type { Offset, Schemas } from './types';

/** A property's map, in meters from its entrance. */
export interface TrailNetwork {
  trails: (TrailDetails & { segments: { name: string; path: Offset[] }[] })[];
  features: (Pick<
    Schemas['MapFeature'],
    'kind' | 'name' | 'description' | 'accessible'
  > & { offset: Offset })[];
}

// prettier-ignore
const JUNCTION_NAMES = ['Split Rock', 'Old Orchard', 'Beaver Dam', 'Cold Spring', 'Twin Oaks', 'Cellar Hole', 'Fern Hollow', 'Log Bridge', 'Birch Corner', 'Stone Wall', 'Pine Knoll', 'Four Corners', 'Vernal Pool', 'Sugar Shack', 'Boundary Oak', 'Brook Crossing'];
// prettier-ignore
const SPECIES_NAMES = ['Trillium', 'Wood Thrush', 'Red Fox', 'Hemlock', 'Barred Owl', 'Shagbark', 'Bobcat', 'Wintergreen', 'Chickadee', 'Witch Hazel', 'Grouse', 'Red Eft', 'Sassafras', 'Ironwood', 'Columbine', 'Kingfisher'];

/** The `name` is a suffix to a species name. */
// prettier-ignore
const SIDE_TRAILS: Record<Exclude<TrailRole, 'main'>, TrailDetails> = {
  nature: { name: 'Nature Loop', difficulty: 'easy', surface: 'Stone dust', accessible: true },
  outer: { name: 'Trail', difficulty: 'moderate', surface: 'Dirt', accessible: false },
  climb: { name: 'Climb', difficulty: 'hard', surface: 'Rock, steep steps', accessible: false },
  spur: { name: 'Spur', difficulty: null, surface: 'Grass', accessible: null },
  link: { name: 'Path', difficulty: null, surface: 'Dirt', accessible: null },
};

// prettier-ignore
const PICNIC_AREA: Landmark = ['picnic', 'Picnic Grove', 'Shaded tables, first come, first served.'];

/** Facilities beside the entrance, each present if the property has the amenity. */
// prettier-ignore
const FACILITIES: [AmenityId, Offset, Landmark][] = [
  ['parking', [0, 0], ['parking', 'Main Lot', 'Parking beside the trailhead and its map board.']],
  ['restrooms', [90, 20], ['restroom', 'Restrooms', 'Flush toilets, a changing table and a bottle filler.']],
  ['nature_center', [-110, -10], ['visitor_center', 'Visitor Center', 'Exhibits, paper maps and rangers who can suggest a route.']],
  ['camping', [-380, -130], ['campsite_loop', 'Maple Loop', 'Drive-in sites for tents and trailers, close to the showers.']],
];

/** Creates connected trails, and features along them, in one of `terrain`'s layouts. */
export function createTrailNetwork(
  random: Random,
  terrain: Terrain,
  amenityIds: AmenityId[],
): TrailNetwork {
  const layout = random.pickOne(terrain.layouts);
  const distort = createDistortion(random, terrain.sinuosity);
  const junctionNames = random.shuffle(JUNCTION_NAMES);
  const speciesNames = random.shuffle(SPECIES_NAMES);
  const hasWheelchairAccess = amenityIds.includes('accessible');
  const landmarks: Partial<Record<string, Landmark>> = {
    P: PICNIC_AREA,
    ...terrain.landmarks,
  };

  const waypoints = Object.entries(layout.waypoints).map(
    ([letter, [eastKm, northKm]], index) => ({
      letter,
      name:
        letter === 'A'
          ? 'Trailhead'
          : (landmarks[letter]?.[1] ?? getItem(junctionNames, index)),
      offset: [eastKm * 1000, northKm * 1000] as Offset,
    }),
  );

  function createSegments(route: string) {
    const stops = [...route].flatMap(letter =>
      waypoints.filter(waypoint => waypoint.letter === letter),
    );
    const offsets = stops.map(stop => stop.offset);
    return stops.slice(1).map((stop, index) => ({
      name: `${getItem(stops, index).name} to ${stop.name}`,
      path: sampleSpline(offsets, index).map(distort),
    }));
  }

  function getTrailDetails(role: TrailRole, index: number): TrailDetails {
    if (role === 'main') {
      return terrain.mainTrail;
    }
    const details = SIDE_TRAILS[role];
    const name = `${getItem(speciesNames, index)} ${details.name}`;
    return { ...details, name };
  }

  function createFeature(
    [kind, name, description]: Landmark,
    offset: Offset,
    accessible: boolean | null,
  ) {
    return { kind, name, description, accessible, offset: distort(offset) };
  }

  /** A property without the wheelchair amenity claims no accessible trail or feature. */
  function limitAccess(accessible: boolean | null): boolean | null {
    return accessible && !hasWheelchairAccess ? null : accessible;
  }

  const trails = Object.entries(layout.routes).map(([role, route], index) => {
    const details = getTrailDetails(role as TrailRole, index);
    return {
      ...details,
      accessible: limitAccess(details.accessible),
      segments: createSegments(route),
    };
  });
  const facilities = FACILITIES.filter(([id]) => amenityIds.includes(id)).map(
    ([, offset, facility]) =>
      createFeature(facility, offset, limitAccess(true)),
  );
  const trailFeatures = waypoints.flatMap(({ letter, offset }) => {
    const landmark = landmarks[letter];
    const accessible = letter !== 'W' && terrain.mainTrail.accessible;
    return landmark
      ? [createFeature(landmark, offset, limitAccess(accessible))]
      : [];
  });
  return { trails, features: [...facilities, ...trailFeatures] };
}
