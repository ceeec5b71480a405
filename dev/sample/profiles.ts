import type { AmenityId } from './amenities';
import type { ScheduleName } from './hours';
import type { Scene } from './illustrations';
import { TERRAINS, type Terrain } from './terrains';
import type { Schemas } from './types';

/** A label, a unit and the range of the price in dollars. */
export type FeeRange = [string, Schemas['FeeUnit'], number, number];

/** What properties of one kind have in common, and the options that they draw from. */
export interface Profile {
  /** The value of the `profile` column in properties.tsv. */
  name: string;
  type: Schemas['PropertyType'];
  scene: Scene;
  isCoastal?: boolean;
  terrain?: Terrain;
  schedules: ScheduleName[];
  fees: FeeRange[];
  amenities: AmenityId[];
  optionalAmenities: AmenityId[];
  tips: string[];
}

const VEHICLE_FEE: FeeRange = ['Vehicle entry', 'per_vehicle', 6, 10];
const WALK_IN_FEE: FeeRange = ['On foot or by bike', 'per_person', 0, 0];

// prettier-ignore
const PARK = {
  type: 'park',
  schedules: ['longDay', 'seasonal', 'daylight', 'untilSunset', 'lateWeekends'],
  fees: [VEHICLE_FEE, WALK_IN_FEE],
  amenities: ['hiking', 'picnic', 'restrooms', 'parking'],
  optionalAmenities: ['accessible', 'pets', 'camping', 'nature_center', 'playground', 'winter'],
} satisfies Partial<Profile>;

// prettier-ignore
const HISTORIC_SITE = {
  type: 'historic_site',
  schedules: ['museum', 'museumWithLunchBreak', 'museumSeasonal', 'museumSeasonal'],
  fees: [['Adults', 'per_person', 7, 14], ['Seniors and students', 'per_person', 4, 6], ['Children under 12', 'per_person', 0, 0]],
  amenities: ['museum', 'restrooms', 'parking'],
  optionalAmenities: ['accessible', 'picnic', 'food'],
} satisfies Partial<Profile>;

// prettier-ignore
export const PROFILES: Profile[] = [
  {
    ...PARK, name: 'falls', scene: 'waterfall', terrain: TERRAINS.gorge,
    tips: ['Stone steps stay wet all day. Wear shoes with good grip.', 'There is little cell signal in the gorge.', 'The falls are fullest in spring and after heavy rain.', 'Stay behind the walls and railings: the rim is undercut.', 'The main lot fills by 11 AM on fine weekends.'],
  },
  {
    ...PARK, name: 'ridge', scene: 'ridge', terrain: TERRAINS.mountain,
    tips: ['The top is often 15 degrees colder than the trailhead. Bring a layer.', 'There is no drinking water beyond the parking lot.', 'Carry a headlamp, even on a day hike.', 'Turn back from open ledges at the first sound of thunder.', 'Traction spikes help from November to April.'],
  },
  {
    ...PARK, name: 'woods', scene: 'trail', terrain: TERRAINS.forest,
    optionalAmenities: ['accessible', 'pets', 'biking', 'horseback', 'nature_center', 'winter'],
    tips: ['Check for ticks after your walk.', 'Carry out what you carry in: there are no trash cans.', 'Wear bright colors during the fall hunting season.', 'Low sections are muddy after rain. Walk through, not around.', 'Birds are most active in the first two hours of daylight.'],
  },
  {
    ...PARK, name: 'lake', scene: 'lake', terrain: TERRAINS.lakeside,
    fees: [VEHICLE_FEE, ['Canoe or kayak launch', 'per_launch', 3, 5], WALK_IN_FEE],
    amenities: [...PARK.amenities, 'swimming', 'fishing', 'boating'],
    tips: ['Swim only when a lifeguard is on duty.', 'Anglers 16 and older need a fishing license.', 'Life jackets are free to borrow at the office.', 'Picnic shelters can be reserved by phone.', 'Ice thickness is not monitored in winter.'],
  },
  {
    ...PARK, name: 'beach', scene: 'beach', terrain: TERRAINS.shore, isCoastal: true,
    amenities: ['beach', 'swimming', 'restrooms', 'picnic', 'parking'],
    optionalAmenities: ['accessible', 'food', 'fishing', 'camping', 'playground'],
    tips: ['Swim between the green flags, where lifeguards can see you.', 'Keep off the dunes and out of fenced nesting areas.', 'There is little shade. Bring an umbrella and water.', 'Glass containers are not allowed on the sand.', 'Lots can fill by 10 AM on summer weekends.'],
  },
  {
    ...HISTORIC_SITE, name: 'fort', scene: 'fort',
    tips: ['Firing demonstrations are loud. Ear protection is free at the desk.', 'Expect uneven ground and low doorways.', 'Metal detectors and digging are not allowed.', 'Allow about two hours for the grounds and exhibits.'],
  },
  {
    ...HISTORIC_SITE, name: 'house', scene: 'mansion',
    tips: ['Tours start on the hour and last about 45 minutes.', 'Photography is welcome, without flash or tripods.', 'Leave strollers and large bags at the entrance.', 'The last tour leaves an hour before closing.'],
  },
  {
    ...HISTORIC_SITE, name: 'lighthouse', scene: 'beach', isCoastal: true,
    tips: ['Children must be 42 inches tall to climb the tower.', 'The tower closes in high wind and thunderstorms.', 'Wear closed shoes for the open iron stairs.', 'Eight people can climb at a time, so expect a short wait.'],
  },
  {
    name: 'trail', type: 'trail', scene: 'trail', terrain: TERRAINS.railbed,
    schedules: ['daylight', 'always', 'longDay'],
    fees: [['Trail use', 'per_person', 0, 0]],
    amenities: ['hiking', 'biking', 'parking'],
    optionalAmenities: ['accessible', 'pets', 'winter', 'horseback'],
    tips: ['Keep right, and call out before you pass.', 'Stop at every road crossing: drivers may not see you.', 'Fill your bottles at the trailhead.', 'The land on both sides is private. Please stay on the trail.'],
  },
  {
    name: 'footpath', type: 'trail', scene: 'ridge', terrain: TERRAINS.backcountry,
    schedules: ['always', 'daylight'],
    fees: [['Trail use', 'per_person', 0, 0]],
    amenities: ['hiking', 'parking'],
    optionalAmenities: ['pets', 'winter'],
    tips: ['Sign the register at the trailhead, and sign out again.', 'Filter or boil all stream water.', 'Cell signal is unreliable for most of the route.', 'Lean-tos are first come, first served.'],
  },
  {
    name: 'golf', type: 'golf_course', scene: 'golf',
    schedules: ['golfSeason', 'untilSunset', 'daylight'],
    fees: [['Weekday round', 'per_round', 24, 36], ['Weekend round', 'per_round', 38, 55], ['Twilight round', 'per_round', 14, 22], ['Cart', 'per_person', 15, 20]],
    amenities: ['golf', 'restrooms', 'parking'],
    optionalAmenities: ['accessible', 'food', 'winter'],
    tips: ['Tee times open seven days ahead.', 'Soft spikes only, please.', 'Rental clubs are available at the pro shop.', 'Frost can delay the first tee times. Call ahead on cold mornings.'],
  },
  {
    name: 'launch', type: 'boat_launch', scene: 'marina',
    schedules: ['always', 'daylight', 'nightFishing', 'longDay', 'seasonal', 'notPosted'],
    fees: [['Trailered boat', 'per_launch', 6, 10], ['Canoe or kayak', 'per_launch', 0, 0]],
    amenities: ['boating', 'fishing', 'parking'],
    optionalAmenities: ['accessible', 'restrooms', 'picnic', 'pets'],
    tips: ['Clean, drain and dry your boat to stop invasive species.', 'Docks are in the water from May to October.', 'Rig and load in the staging lane, not on the ramp.', 'Everyone aboard needs a life jacket.', 'Swimming is not allowed near the ramp.'],
  },
  {
    name: 'camp', type: 'campground', scene: 'campground', terrain: TERRAINS.campground,
    schedules: ['always', 'campGate', 'campGate', 'campSeason'],
    fees: [['Day visitor', 'per_vehicle', 5, 8]],
    amenities: ['camping', 'restrooms', 'picnic', 'parking'],
    optionalAmenities: ['accessible', 'pets', 'cabins', 'playground', 'fishing'],
    tips: ['Check in from 2 PM and check out by 11 AM.', 'Quiet hours are 10 PM to 7 AM.', 'Buy firewood locally: moving it spreads tree pests.', 'Store food in your car or a locker overnight.', 'Each site takes up to six people and two vehicles.'],
  },
];
