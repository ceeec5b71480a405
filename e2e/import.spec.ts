import { expect, type Page } from '@playwright/test';

import { clickButton, getAppText, openPlace } from './console/actions';
import { checkScreen } from './console/checkScreen';
import {
  callApi,
  DESKTOP_VIEWPORT,
  openConsole,
  signIn,
  test,
} from './console/fixtures';
import { createPark, PARK_NAME } from './console/records';
import { PHONE_VIEWPORT } from './support/phone';

// The name column is not recognized, and the last row has its axes swapped.
const TRAILS_CSV = `Trail survey
Signpost;Park;Difficulty;WKT
Bittern Boardwalk;Quillwort Marsh;3;LINESTRING (-73.75 42.65, -73.75 42.66)
Mink Run;Quillwort Marsh;Easy;LINESTRING (42.65 -73.74, 42.66 -73.74)
`;

async function uploadFile(page: Page, name: string, content: string) {
  await page.getByLabel('File to import').setInputFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

async function uploadTrails(page: Page) {
  await openConsole(page, 'import');
  await page.getByRole('radio', { name: 'Trails' }).click();
  await uploadFile(page, 'trails.csv', TRAILS_CSV);
  await expect(getCounts(page)).toContainText('1 Rejected');
}

function getCounts(page: Page) {
  return page.getByRole('list', { name: 'Counts' });
}

async function importValidRows(page: Page) {
  await page.getByLabel('Skip 1 rejected row').check();
  await clickButton(page, 'Import 1 change');
  await expect(page.getByText('Import complete')).toBeVisible();
}

test.beforeEach(async ({ page, createRecord }) => {
  await signIn(page);
  await createPark(createRecord);
});

test('a mapped and imported trail reaches the app', async ({ page, phone }) => {
  await uploadTrails(page);
  await page.getByLabel('Name', { exact: true }).selectOption('Signpost');
  await expect(page.getByRole('list', { name: 'Records' })).toContainText(
    'Bittern Boardwalk',
  );
  await page.getByRole('button', { name: 'Difficulty 1 to check' }).click();
  await page.getByRole('combobox', { name: '3', exact: true }).click();
  await page.getByRole('option', { name: 'Hard' }).click();
  await expect(page.getByText('1 to check')).toBeHidden();
  await importValidRows(page);

  const { items } = await callApi(
    page,
    'GET',
    'trails?search=Bittern Quillwort',
  );
  expect(items).toMatchObject([
    { difficulty: 'hard', propertyName: PARK_NAME },
  ]);
  await openPlace(phone, PARK_NAME);
  await expect(getAppText(phone, 'Bittern Boardwalk')).toBeVisible();
});

test('a rejected row is explained and blocks the import', async ({ page }) => {
  await uploadTrails(page);

  await expect(page.getByRole('list', { name: 'Rejected rows' })).toContainText(
    /Row 4, column “WKT”.*look swapped/,
  );
  await expect(
    page.getByRole('button', { name: 'Import 1 change' }),
  ).toBeDisabled();
});

test('a reload returns to the preview', async ({ page }) => {
  await uploadTrails(page);

  await page.reload();

  await expect(getCounts(page)).toContainText('1 New');
});

test('an export imports back unchanged', async ({ page }) => {
  const { total } = await callApi(page, 'GET', 'properties');
  await openConsole(page, 'import?kind=properties');
  const download = page.waitForEvent('download');
  await clickButton(page, 'Export properties as CSV');

  await page
    .getByLabel('File to import')
    .setInputFiles(await (await download).path());

  await expect(getCounts(page)).toHaveText(
    `0 New0 Updated${total} Unchanged0 Rejected`,
  );
});

for (const [viewport, colorScheme] of [
  [DESKTOP_VIEWPORT, 'light'],
  [PHONE_VIEWPORT, 'dark'],
] as const) {
  test.describe(`${viewport.width} px, ${colorScheme}`, () => {
    test.use({ viewport, colorScheme, reducedMotion: 'reduce' });

    test('the review and the result are accessible', async ({ page }) => {
      await uploadTrails(page);
      await checkScreen(page, 'review');
      await importValidRows(page);
      await checkScreen(page, 'result');
    });
  });
}
