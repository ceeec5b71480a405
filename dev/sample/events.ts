import { addHours, countDaysUntil, getRelativeInstant } from './dates';
import { createSlug, getByName } from './lookup';
import { SHOWCASE } from './properties';
import type { Schemas } from './types';

const SUNDAY = 0;
const WEDNESDAY = 3;
const FRIDAY = 5;
const SATURDAY = 6;

interface EventRow {
  title: string;
  propertyName: string;
  /** The weekday, the number of weeks after its next occurrence, and `HH:mm`. */
  start: [number, number, string];
  durationHours: number;
  description: string;
  hasRegistration?: boolean;
  isSpotlight?: boolean;
}

// The dates follow `now`, so every event is plausible in every season.
// prettier-ignore
const EVENTS: EventRow[] = [
  { title: 'Campfire under the stars', propertyName: 'Balsam Landing Campground', start: [SATURDAY, 0, '19:30'], durationHours: 2, hasRegistration: true, isSpotlight: true, description: 'Gather at the fire for stories and hot cider, then walk out to the field, where volunteers have telescopes trained on the planets. Bring a chair, a warm layer and a red flashlight.' },
  { title: 'Guided gorge walk', propertyName: SHOWCASE.gorge, start: [SATURDAY, 0, '10:00'], durationHours: 2, hasRegistration: true, description: 'A naturalist shows how 380 million years of rock were laid down and cut open. About two miles, with stairs. Meet at the Visitor Center.' },
  { title: 'Waterfall photography workshop', propertyName: SHOWCASE.gorge, start: [SUNDAY, 1, '09:00'], durationHours: 3, hasRegistration: true, description: 'Learn long exposures with a camera or a phone. A few tripods are available to borrow.' },
  { title: 'Junior ranger morning', propertyName: SHOWCASE.gorge, start: [SATURDAY, 3, '09:30'], durationHours: 1.5, description: 'Children from 5 to 12 earn a badge by finding fossils, tracks and three kinds of fern. An adult must come along.' },
  { title: 'Birding by ear', propertyName: SHOWCASE.lake, start: [SUNDAY, 0, '08:00'], durationHours: 2, description: 'Learn ten common calls on a slow, level walk along the shore. Binoculars are provided.' },
  { title: 'Learn to fish', propertyName: SHOWCASE.lake, start: [SATURDAY, 2, '10:00'], durationHours: 3, hasRegistration: true, description: 'Rods, bait and coaching are free, and no license is needed during the clinic.' },
  { title: 'Owl prowl', propertyName: SHOWCASE.ridge, start: [FRIDAY, 0, '20:00'], durationHours: 1.5, hasRegistration: true, description: 'Walk quietly into the dark woods and listen for barred and screech owls. Best for ages 8 and up.' },
  { title: 'Map and compass basics', propertyName: SHOWCASE.ridge, start: [SUNDAY, 2, '13:00'], durationHours: 3, hasRegistration: true, description: 'Take a bearing, read contours and then find six markers hidden among the boulders.' },
  { title: 'Shoreline cleanup', propertyName: SHOWCASE.beach, start: [SATURDAY, 1, '09:00'], durationHours: 3, description: 'We supply gloves, bags and coffee. Volunteers park free for the day.' },
  { title: 'Living history weekend', propertyName: 'Fort Sentinel', start: [SATURDAY, 1, '10:00'], durationHours: 30, description: 'Two days of drills, open-hearth cooking and blacksmithing, with a cannon salute at noon. Included with admission.' },
  { title: 'Behind the velvet ropes', propertyName: 'Riverview Mansion', start: [WEDNESDAY, 0, '14:00'], durationHours: 1.5, hasRegistration: true, description: 'See the attics, kitchens and back stairs that the regular tour leaves out. Limited to twelve people.' },
  { title: 'Orchid week', propertyName: 'Glasshouse Gardens', start: [WEDNESDAY, 1, '10:00'], durationHours: 102, description: 'More than 600 orchids fill the conservatory, and growers answer questions each afternoon.' },
  { title: 'Animal tracks and signs', propertyName: 'Moose Bog State Park', start: [SUNDAY, 0, '11:00'], durationHours: 2, description: 'Read prints, browse and scat to work out who passed by last night. Wear waterproof boots.' },
  { title: 'Accessible nature stroll', propertyName: 'Mineral Springs State Park', start: [WEDNESDAY, 0, '10:30'], durationHours: 1, description: 'Half a mile at an easy pace, with plenty of benches. An all-terrain wheelchair can be reserved by phone.' },
  { title: 'Trail crew day', propertyName: "Painters' Ledge State Park", start: [SATURDAY, 2, '09:00'], durationHours: 5, hasRegistration: true, description: 'Help clear drains and repaint blazes. No experience is needed, and lunch is on us.' },
  { title: 'Sketching the view', propertyName: "Landscape Painter's Villa", start: [FRIDAY, 2, '13:30'], durationHours: 2, hasRegistration: true, description: 'Draw the valley from the studio window with a teaching artist. Paper and pencils are included.' },
  { title: 'Beachcombing with a naturalist', propertyName: 'Moonshell Beach State Park', start: [SUNDAY, 1, '10:00'], durationHours: 1.5, description: 'Find out what the tide left behind, from whelk egg cases to mermaid purses.' },
  { title: 'Towpath history walk', propertyName: 'Mule Path Trail', start: [SATURDAY, 4, '10:00'], durationHours: 2, description: 'Three level miles past a lock, an aqueduct and the remains of a dry dock.' },
  { title: 'Hawk watch', propertyName: 'Soaring Hill State Park', start: [SUNDAY, 4, '10:00'], durationHours: 4, description: 'Drop in at the ledge, where counters will help you tell a red-tail from a raven.' },
  { title: 'Lighthouse open day', propertyName: "Land's End Light", start: [SATURDAY, 5, '10:00'], durationHours: 6, description: 'The lantern room is open to visitors for one day, and admission is free.' },
  { title: 'Community 5K', propertyName: 'High Trestle Walkway', start: [SUNDAY, 7, '09:00'], durationHours: 2, hasRegistration: true, description: 'Run, walk or roll across the trestle and back. Entry fees pay for new benches.' },
];

export function createEvents(
  properties: Schemas['Property'][],
  now: Date,
): Schemas['Event'][] {
  return EVENTS.map(row => {
    const id = createSlug(row.title);
    const [weekday, weekCount, time] = row.start;
    const dayCount = countDaysUntil(now, weekday) + 7 * weekCount;
    const start = getRelativeInstant(now, dayCount, time);
    return {
      id,
      propertyId: getByName(properties, row.propertyName).id,
      title: row.title,
      start,
      end: addHours(new Date(start), row.durationHours),
      description: row.description,
      registrationUrl: row.hasRegistration
        ? `https://events.example.org/${id}`
        : null,
      isSpotlight: row.isSpotlight ?? false,
    };
  });
}
