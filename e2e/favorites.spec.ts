import { expect, test, type Page } from '@playwright/test';
import { launchApp, PHONE_VIEWPORT } from './support/phone';

const NAME = 'Hemlock Gorge State Park';

async function openFavorites(page: Page) {
  await launchApp(page, { permissions: { notifications: 'denied' } });
  await page.getByRole('tab', { name: 'Explore' }).click();
  await page.getByRole('searchbox').fill(NAME);
  await page.getByRole('button', { name: `Add ${NAME} to favorites` }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: 'Favorites', exact: true }).click();
}

test.use({ viewport: PHONE_VIEWPORT });

test('a swipe to the left removes a favorite', async ({ page }) => {
  await openFavorites(page);
  await page.getByRole('button', { name: new RegExp(`^${NAME}`) }).hover();
  const rowY = 160;

  await page.mouse.down();
  await page.mouse.move(10, rowY, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByText('No favorites yet')).toBeVisible();
});
