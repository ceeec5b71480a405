import { expect, test, type Page } from '@playwright/test';

import { changeConditions } from './support/conditions';
import { launchApp, PHONE_VIEWPORT, waitUntilStored } from './support/phone';
import { API_URL } from './support/stack';

const ON_SHAGBARK_TRAIL = {
  permissions: { location: 'granted' },
  position: { lat: 42.695697, lng: -77.507559, accuracyM: 10 },
} as const;

async function openMap(page: Page) {
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByRole('region', { name: 'Map' })).toBeVisible();
}

async function getCenter(page: Page, markerName: string) {
  let box = null;
  // A marker is replaced whenever the overlays change.
  while (!box) {
    box = await page.getByAltText(markerName).boundingBox();
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

test.use({ viewport: PHONE_VIEWPORT });

test('a visitor finds a park on the map, and opens a feature and the park', async ({
  page,
}) => {
  await launchApp(page);
  await openMap(page);

  await page
    .getByRole('searchbox', { name: 'Find a place' })
    .fill('hemlock gorge');
  await page.getByRole('button', { name: /^Hemlock Gorge/ }).click();
  await page.getByRole('button', { name: 'Trail map' }).click();
  await page.getByAltText('Upper Falls').click();
  await expect(page.getByText(/^Viewpoint · Hemlock Gorge/)).toBeVisible();

  await page.getByRole('button', { name: 'List what is in view' }).click();
  await page
    .getByRole('button', { name: /^Hemlock Gorge State Park/ })
    .press('Enter');
  await page.getByRole('button', { name: 'Details' }).click();
  await expect(page.getByText('Vehicle entry')).toBeVisible();
});

test('offline, a hiker taps beside a trail in a park that they never opened', async ({
  page,
}) => {
  await launchApp(page);
  await waitUntilStored(page, 'hemlock-gorge-state-park-shagbark-trail');
  await page.route(`${API_URL}/**`, route => route.abort());
  await launchApp(page, { ...ON_SHAGBARK_TRAIL, isConnected: false });
  await openMap(page);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(page.locator('.trail-moderate')).toBeVisible();

  const dot = await getCenter(page, 'Your location');
  await page.mouse.click(dot.x, dot.y - 16);

  await expect(
    page.getByRole('heading', { name: 'Shagbark Trail' }),
  ).toBeVisible();
  await expect(
    page.getByText(/^You are here .* to Brook Crossing$/),
  ).toBeVisible();
});

test('a pan stops the camera from following, and locate-me resumes it', async ({
  page,
}) => {
  await launchApp(page, ON_SHAGBARK_TRAIL);
  await openMap(page);
  await expect(
    page.getByRole('button', { name: 'Locate me, following' }),
  ).toBeVisible();

  await page.mouse.move(100, 500);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 5 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Locate me', exact: true }).click();
  await changeConditions(page, {
    position: { lat: 42.6, lng: -77.7, accuracyM: 10 },
  });

  await expect(page.locator('.trail-moderate')).toBeHidden();
  await expect(page.getByAltText('Your location')).toBeInViewport();
});
