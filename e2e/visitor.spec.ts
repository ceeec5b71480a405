import { expect, test, type Page } from '@playwright/test';

import { launchApp, PHONE_VIEWPORT, waitUntilStored } from './support/phone';
import { API_URL } from './support/stack';

const NAME = 'Hemlock Gorge State Park';

/** Checks text from the catalog, and a trail from the separately downloaded map. */
async function expectDetails(page: Page) {
  await expect(page.getByText(/^Stone stairways climb/)).toBeVisible();
  await expect(page.getByText('Vehicle entry')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Gorge Trail.*Moderate/ }),
  ).toBeVisible();
}

test.use({ viewport: PHONE_VIEWPORT });

test('a visitor finds and favorites a place, then opens it offline after a restart', async ({
  page,
}) => {
  await test.step('search', async () => {
    await launchApp(page);
    await page.getByRole('tab', { name: 'Explore' }).click();
    await page.getByRole('searchbox').fill('hemlock gorge');

    await expect(page.getByTestId('property-name')).toHaveText([NAME]);
  });

  await test.step('open the place', async () => {
    await page.getByTestId('property-name').click();

    await expect(page.getByRole('heading', { name: NAME })).toBeVisible();
    await expectDetails(page);
  });

  await test.step('favorite it', async () => {
    await page
      .getByRole('button', { name: `Add ${NAME} to favorites` })
      .click();

    await waitUntilStored(page, 'addedAt');
    await waitUntilStored(page, 'Stone stairways climb');
    await waitUntilStored(page, 'hemlock-gorge-state-park-gorge-trail-1');
  });

  await test.step('restart offline', async () => {
    await page.route(`${API_URL}/**`, route => route.abort());
    await launchApp(page, { isConnected: false });
  });

  await test.step('open it again from Favorites', async () => {
    await page.getByRole('button', { name: 'Favorites' }).click();
    await page.getByTestId('property-name').click();

    await expect(page.getByRole('heading', { name: NAME })).toBeVisible();
    await expect(
      page.getByText(/^Showing info from/).filter({ visible: true }),
    ).toBeVisible();
    await expectDetails(page);
  });
});
