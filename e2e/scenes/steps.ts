import type { Page } from '@playwright/test';
import type { SampleContent } from '../../dev/sample/types';
import { SCENE_TIME, type Scene } from './scene';

export const SHOWCASE_ID = 'hemlock-gorge-state-park';

export const LONG_NAME =
  'Confluence of the Upper and Lower Saranac Branches Interpretive State Historic Site';

export const NEAR_SHOWCASE: Scene['conditions'] = {
  permissions: { location: 'granted' },
  position: { lat: 42.62, lng: -77.6, accuracyM: 10 },
};

export function createFavorites(...propertyIds: string[]): Scene['records'] {
  const addedAt = SCENE_TIME.toISOString();
  return {
    favorites: propertyIds.map(propertyId => ({ propertyId, addedAt })),
  };
}

/** Leaves only what an agency's facility file has: names, types and positions. */
export function removeOptionalContent({
  properties,
}: SampleContent): Partial<SampleContent> {
  return {
    properties: properties.map(property => ({
      ...property,
      summary: null,
      heroImageUrl: null,
      heroThumbnailUrl: null,
      phone: null,
      reservationUrl: null,
      hours: [],
      hoursExceptions: [],
      fees: [],
      knowBeforeYouGo: [],
      mapUpdatedAt: null,
    })),
    alerts: [],
    events: [],
    mustSees: [],
    shopCategories: [],
  };
}

export function lengthenNames({
  properties,
  events,
  alerts,
}: SampleContent): Partial<SampleContent> {
  return {
    properties: properties.map(property => ({ ...property, name: LONG_NAME })),
    events: events.map(event => ({ ...event, title: LONG_NAME })),
    alerts: alerts.map(alert => ({ ...alert, title: LONG_NAME })),
  };
}

function findText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).last();
}

export function waitForText(text: string | RegExp): Scene['run'] {
  return page => findText(page, text).waitFor();
}

export const waitForSkeleton: Scene['run'] = page =>
  page.getByRole('progressbar').last().waitFor();

export function scrollToText(text: string): Scene['run'] {
  return page =>
    findText(page, text).evaluate(element =>
      element.scrollIntoView({ block: 'center' }),
    );
}

export function clickControl(
  role: 'button' | 'checkbox' | 'link',
  name: string | RegExp,
): Scene['run'] {
  return page => page.getByRole(role, { name }).first().click();
}

export function runSteps(...steps: Scene['run'][]): Scene['run'] {
  return async page => {
    for (const step of steps) {
      await step(page);
    }
  };
}
