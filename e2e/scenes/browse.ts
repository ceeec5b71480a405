import type { Scene } from './scene';
import {
  clickControl,
  createFavorites,
  lengthenNames,
  NEAR_SHOWCASE,
  removeOptionalContent,
  runSteps,
  scrollToText,
  SHOWCASE_ID,
  waitForSkeleton,
  waitForText,
} from './steps';

const LOAD_ERROR = "Can't load park info";

const home = {
  path: 'home',
  records: createFavorites(SHOWCASE_ID),
  run: waitForText('Must-sees'),
};
const explore = { path: 'explore', run: waitForText(/places ·/) };
const property = {
  path: `places/${SHOWCASE_ID}`,
  run: waitForText('Fees and rates'),
};

export const BROWSE_SCENES: Scene[] = [
  { ...home, name: 'home' },
  { ...home, name: 'home-scrolled', run: scrollToText('Explore by region') },
  { ...home, name: 'home-loading', api: 'hang', run: waitForSkeleton },
  { ...home, name: 'home-error', api: 'fail', run: waitForText(LOAD_ERROR) },
  { ...home, name: 'home-offline', isOffline: true },
  {
    ...home,
    name: 'home-sparse',
    editContent: removeOptionalContent,
    run: waitForText('Explore by region'),
  },
  { ...home, name: 'home-long-names', editContent: lengthenNames },
  { ...home, name: 'home-large-text', textScale: 2 },

  {
    ...explore,
    name: 'explore',
    conditions: NEAR_SHOWCASE,
    records: createFavorites(SHOWCASE_ID),
  },
  {
    ...explore,
    name: 'explore-filters',
    run: runSteps(
      clickControl('checkbox', 'Open now'),
      clickControl('button', 'Filters ·'),
      waitForText('Amenities'),
    ),
  },
  {
    ...explore,
    name: 'explore-empty',
    run: runSteps(
      page => page.getByRole('searchbox').fill('volcano'),
      waitForText('No places match'),
    ),
  },
  {
    ...explore,
    name: 'explore-location-reason',
    run: runSteps(
      clickControl('button', 'Near me'),
      waitForText('Use your location?'),
    ),
  },
  { ...explore, name: 'explore-loading', api: 'hang', run: waitForSkeleton },
  {
    ...explore,
    name: 'explore-error',
    api: 'fail',
    run: waitForText(LOAD_ERROR),
  },
  { ...explore, name: 'explore-offline', isOffline: true },
  { ...explore, name: 'explore-sparse', editContent: removeOptionalContent },
  { ...explore, name: 'explore-long-names', editContent: lengthenNames },
  { ...explore, name: 'explore-large-text', textScale: 2 },

  {
    ...property,
    name: 'property',
    conditions: NEAR_SHOWCASE,
    records: createFavorites(SHOWCASE_ID),
  },
  {
    ...property,
    name: 'property-hours',
    run: runSteps(clickControl('button', 'Open now'), waitForText('Today')),
  },
  {
    ...property,
    name: 'property-facts',
    run: scrollToText('Know before you go'),
  },
  {
    ...property,
    name: 'property-trails',
    run: runSteps(waitForText('Gorge Trail'), scrollToText('Upcoming events')),
  },
  {
    ...property,
    name: 'property-all-trails',
    run: runSteps(
      clickControl('button', /All \d+ trails/),
      waitForText(/\d+ trails/),
    ),
  },
  {
    ...property,
    name: 'property-contact',
    run: runSteps(
      clickControl('button', 'Call/website'),
      waitForText('Get in touch'),
    ),
  },
  {
    ...property,
    name: 'property-notification-reason',
    run: runSteps(
      clickControl('button', /to favorites/),
      waitForText('Hear about closures?'),
    ),
  },
  {
    ...property,
    name: 'property-closed',
    path: 'places/raven-cliffs-state-park',
  },
  { ...property, name: 'property-sparse', editContent: removeOptionalContent },
  { ...property, name: 'property-offline', isOffline: true },
  { ...property, name: 'property-loading', api: 'hang', run: waitForSkeleton },
  {
    ...property,
    name: 'property-removed',
    path: 'places/removed',
    run: waitForText('This place is no longer listed.'),
  },
  { ...property, name: 'property-long-names', editContent: lengthenNames },
  {
    ...property,
    name: 'property-large-text',
    textScale: 2,
    run: scrollToText('Directions'),
  },
];
