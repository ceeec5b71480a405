import type { SampleContent } from '../../dev/sample/types';
import type { Scene } from './scene';
import {
  clickControl,
  createFavorites,
  lengthenNames,
  NEAR_SHOWCASE,
  removeOptionalContent,
  runSteps,
  SHOWCASE_ID,
  waitForSkeleton,
  waitForText,
} from './steps';

const records = createFavorites(
  SHOWCASE_ID,
  'raven-cliffs-state-park',
  'thunder-ledge-state-park',
  'removed',
);

/** Gives the showcase property 40 alerts. */
function multiplyAlerts({ alerts }: SampleContent): Partial<SampleContent> {
  return {
    alerts: [...alerts, ...alerts, ...alerts, ...alerts]
      .slice(0, 40)
      .map((alert, index) => ({
        ...alert,
        id: `alert-${index}`,
        propertyId: SHOWCASE_ID,
      })),
  };
}

const alerts = { path: 'alerts', records, run: waitForText('Closure') };
const events = { path: 'events', run: waitForText('All regions') };
const favorites = {
  path: 'favorites',
  records,
  run: waitForText('no longer listed'),
};
const shop = { path: 'shop', run: waitForText('opens the store') };
const openSpotlight = runSteps(
  clickControl('button', 'Spotlight event'),
  waitForText('Where'),
);

export const LIST_SCENES: Scene[] = [
  {
    ...alerts,
    name: 'alerts',
    run: runSteps(clickControl('button', 'Closure'), waitForText('Posted')),
  },
  { ...alerts, name: 'alerts-offline', isOffline: true },
  {
    ...alerts,
    name: 'alerts-empty',
    editContent: removeOptionalContent,
    run: waitForText('No alerts right now'),
  },
  {
    ...alerts,
    name: 'alerts-empty-offline',
    editContent: removeOptionalContent,
    isOffline: true,
    run: waitForText('No alerts as of'),
  },
  { ...alerts, name: 'alerts-loading', api: 'hang', run: waitForSkeleton },
  {
    ...alerts,
    name: 'alerts-many-on-home',
    path: 'home',
    editContent: multiplyAlerts,
    run: waitForText('37 more alerts'),
  },
  { ...alerts, name: 'alerts-long-names', editContent: lengthenNames },
  { ...alerts, name: 'alerts-large-text', textScale: 2 },

  { ...events, name: 'events' },
  {
    ...events,
    name: 'events-dates',
    run: runSteps(clickControl('button', 'Dates'), waitForText('Choose dates')),
  },
  {
    ...events,
    name: 'events-regions',
    run: runSteps(
      clickControl('button', 'All regions'),
      waitForText(/Show \d+ events/),
    ),
  },
  {
    ...events,
    name: 'events-empty',
    editContent: removeOptionalContent,
    run: waitForText('No upcoming events'),
  },
  { ...events, name: 'events-loading', api: 'hang', run: waitForSkeleton },
  { ...events, name: 'events-large-text', textScale: 2 },
  { name: 'events-detail', path: 'home', run: openSpotlight },
  {
    name: 'events-detail-long-names',
    path: 'home',
    editContent: lengthenNames,
    run: openSpotlight,
  },

  { ...favorites, name: 'favorites', conditions: NEAR_SHOWCASE },
  {
    ...favorites,
    name: 'favorites-undo',
    run: runSteps(clickControl('button', /Remove Raven/), waitForText('Undo')),
  },
  {
    ...favorites,
    name: 'favorites-empty',
    records: {},
    run: waitForText('No favorites yet'),
  },
  { ...favorites, name: 'favorites-large-text', textScale: 2 },

  { ...shop, name: 'shop' },
  {
    ...shop,
    name: 'shop-offline',
    isOffline: true,
    run: runSteps(clickControl('link', /./), waitForText("You're offline")),
  },
  {
    ...shop,
    name: 'shop-empty',
    editContent: removeOptionalContent,
    run: waitForText('Nothing in the shop'),
  },
  { ...shop, name: 'shop-loading', api: 'hang', run: waitForSkeleton },
];
