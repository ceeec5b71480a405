import { getRelativeDate } from './dates';
import { getImageUrls, type Palette, type Scene } from './illustrations';
import { createSlug, getByName } from './lookup';
import { SHOWCASE } from './properties';
import type { Schemas } from './types';

/** Title, property name, scene, palette and blurb. */
// prettier-ignore
const MUST_SEES: [string, string, Scene, Palette, string][] = [
  ['Upper Falls', SHOWCASE.gorge, 'waterfall', 'day', 'Feel the spray of a 140-foot plunge from the platform at its lip.'],
  ['Sunset at the point', SHOWCASE.beach, 'beach', 'golden', 'The sun drops into open water just as the lighthouse comes on.'],
  ['Morning on the lake', SHOWCASE.lake, 'lake', 'day', 'Arrive early for mist on the water and herons in the shallows.'],
  ['Sunset Ledge', SHOWCASE.ridge, 'ridge', 'dusk', 'Ridge after ridge fades to purple, with hardly a light in sight.'],
  ['The ramparts', 'Fort Sentinel', 'fort', 'golden', 'Walk the walls that guarded the way west for a century.'],
  ['The great lawn', 'Riverview Mansion', 'mansion', 'day', 'Bring a blanket and borrow the best view on the river.'],
  ['The tall pines', 'Mast Pine Grove State Park', 'trail', 'day', 'Stand under trees that were already old when the first roads came.'],
  ['Double Drop', 'Double Drop Falls State Park', 'waterfall', 'golden', 'Two tiers of falling water, lit from the side late in the day.'],
  ['Harbor lights', 'Skiff Harbor Marina', 'marina', 'dusk', 'Watch the island lights come on from the end of the long dock.'],
  ['A night by the pond', 'Tamarack Pond Campground', 'campground', 'golden', 'Pitch your tent a few steps from the water.'],
  ['The blue-green lake', 'Emerald Basin State Park', 'lake', 'golden', 'Circle a lake so clear that fallen trees seem to hang in midair.'],
  ["Land's End", "Land's End Light", 'beach', 'dusk', 'Nothing but ocean lies between this tower and Portugal.'],
];

/** The last entries start in the future, so that the console has scheduled ones. */
const ACTIVE_COUNT = 10;

export function createMustSees(
  properties: Schemas['Property'][],
  now: Date,
): Schemas['MustSee'][] {
  return MUST_SEES.map(
    ([title, propertyName, scene, palette, blurb], index) => ({
      id: createSlug(title),
      propertyId: getByName(properties, propertyName).id,
      title,
      ...getImageUrls(scene, palette),
      blurb,
      activeFrom: getRelativeDate(now, index < ACTIVE_COUNT ? -7 - index : 14),
      activeTo: getRelativeDate(now, 45 + 10 * index),
    }),
  );
}
