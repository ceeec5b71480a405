import type { Page } from '@playwright/test';
import { DEFAULT_SETTINGS, type MapLayer } from '../../src/domain/settings';
import { changeConditions } from '../support/conditions';
import { SCENE_TIME, type Scene } from './scene';
import {
  clickControl,
  lengthenNames,
  runSteps,
  SHOWCASE_ID,
  waitForSkeleton,
  waitForText,
} from './steps';

const PARK_PATH = `map?propertyId=${SHOWCASE_ID}`;
const TRAIL_PATH = `${PARK_PATH}&trailId=${SHOWCASE_ID}-shagbark-trail`;
const CLOSED_TRAIL_PATH = `${PARK_PATH}&trailId=${SHOWCASE_ID}-gorge-trail`;

const DENIED: Scene['conditions'] = { permissions: { location: 'denied' } };
const NO_POSITION: Scene['conditions'] = {
  permissions: { location: 'granted' },
};
const ON_TRAIL: Scene['conditions'] = {
  ...NO_POSITION,
  position: { lat: 42.695697, lng: -77.507559, accuracyM: 30 },
};

function storeLayer(mapLayer: MapLayer): Scene['records'] {
  return { settings: { ...DEFAULT_SETTINGS, mapLayer } };
}

function waitForMarker(name: string | RegExp): Scene['run'] {
  return page => page.getByAltText(name).first().waitFor();
}

/** Resolves once nothing has changed for 20 frames. Sheets animate by script. */
function waitUntilIdle(page: Page) {
  return page.evaluate(`new Promise(resolve => {
    let idleFrameCount = 0;
    new MutationObserver(() => (idleFrameCount = 0))
      .observe(document.body, { attributes: true, childList: true, subtree: true });
    (function countFrame() {
      ++idleFrameCount > 20 ? resolve() : requestAnimationFrame(countFrame);
    })();
  })`);
}

function searchFor(query: string): Scene['run'] {
  return page =>
    page.getByRole('searchbox', { name: 'Find a place' }).fill(query);
}

async function loseConnection(page: Page) {
  await changeConditions(page, { isConnected: false });
}

async function losePosition(page: Page) {
  await changeConditions(page, { position: null });
  await page.clock.setFixedTime(SCENE_TIME.getTime() + 180_000);
  await page.clock.fastForward(180_000);
}

const waitForPark = runSteps(waitForMarker('Upper Falls'), waitUntilIdle);
const waitForTrail = runSteps(waitForText('Total length'), waitUntilIdle);
const expandSheet = runSteps(
  waitUntilIdle,
  clickControl('button', 'Show more'),
);
const openLayers = runSteps(waitForPark, clickControl('button', 'Map layer'));
const openWhereAmI = runSteps(
  waitForPark,
  clickControl('button', 'Where am I'),
);
const openList = runSteps(waitForPark, clickControl('button', 'List what'));
const openFeature = runSteps(waitForPark, page =>
  page.getByAltText('Upper Falls').click(),
);
const openPin = runSteps(
  searchFor('hemlock gorge'),
  clickControl('button', /^Hemlock Gorge/),
);

const PARK = { path: PARK_PATH, conditions: ON_TRAIL };
const TOPO = { records: storeLayer('topo') };

const SCENES: Scene[] = [
  { name: 'map-state', path: 'map', run: waitForMarker(/ places$/) },
  {
    name: 'map-following',
    path: 'map',
    conditions: ON_TRAIL,
    ...TOPO,
    run: waitForMarker('Your location'),
  },
  { name: 'map-park', ...PARK, run: waitForPark },
  {
    name: 'map-satellite',
    ...PARK,
    records: storeLayer('satellite'),
    run: waitForPark,
  },
  { name: 'map-trail', ...PARK, ...TOPO, path: TRAIL_PATH, run: waitForTrail },
  {
    name: 'map-trail-segment',
    path: TRAIL_PATH,
    conditions: NO_POSITION,
    run: runSteps(waitForTrail, clickControl('checkbox', /Trailhead to/)),
  },
  {
    name: 'map-trail-closed',
    ...PARK,
    path: CLOSED_TRAIL_PATH,
    run: waitForTrail,
  },
  {
    name: 'map-trail-expanded',
    ...PARK,
    path: TRAIL_PATH,
    textScale: 2,
    run: runSteps(waitForTrail, expandSheet),
  },
  {
    name: 'map-trail-missing',
    ...PARK,
    path: `${PARK_PATH}&trailId=removed`,
    run: waitForText('No longer listed'),
  },
  { name: 'map-feature', ...PARK, run: openFeature },
  {
    name: 'map-feature-large-text',
    ...PARK,
    textScale: 2,
    editContent: lengthenNames,
    run: openFeature,
  },
  { name: 'map-pin', ...PARK, path: 'map', run: openPin },
  {
    name: 'map-pin-no-map',
    path: 'map?propertyId=derrick-hill-mansion',
    editContent: lengthenNames,
    run: waitForText(/no trail map/),
  },
  { name: 'map-search', ...PARK, path: 'map', run: searchFor('falls') },
  { name: 'map-search-empty', path: 'map', run: searchFor('zzz') },
  { name: 'map-layers', ...PARK, ...TOPO, conditions: DENIED, run: openLayers },
  { name: 'map-legend', ...PARK, run: runSteps(openLayers, expandSheet) },
  {
    name: 'map-legend-large-text',
    ...PARK,
    textScale: 2,
    run: runSteps(openLayers, expandSheet),
  },
  { name: 'map-list', ...PARK, run: openList },
  { name: 'map-where', ...PARK, ...TOPO, run: openWhereAmI },
  { name: 'map-where-denied', ...PARK, conditions: DENIED, run: openWhereAmI },
  {
    name: 'map-where-locating',
    ...PARK,
    conditions: NO_POSITION,
    run: openWhereAmI,
  },
  {
    name: 'map-offline',
    ...PARK,
    run: runSteps(waitForPark, loseConnection, waitForText(/^Offline/)),
  },
  {
    name: 'map-stale-position',
    ...PARK,
    run: runSteps(waitForPark, losePosition, waitForText(/^Last located/)),
  },
  {
    name: 'map-notices-large-text',
    ...PARK,
    conditions: DENIED,
    textScale: 2,
    run: waitForPark,
  },
  { name: 'map-loading', path: 'map', api: 'hang', run: waitForSkeleton },
  { name: 'map-error', path: 'map', api: 'fail', run: waitForText('Retry') },
];

export const MAP_SCENES: Scene[] = SCENES.map(scene => ({
  ...scene,
  run: runSteps(scene.run, waitUntilIdle),
}));
