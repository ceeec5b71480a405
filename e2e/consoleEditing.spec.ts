import { expect } from '@playwright/test';

import logins from '../dev/accounts/logins.json';
import {
  clickButton,
  clickLink,
  fillFields,
  getField,
  saveForm,
} from './console/actions';
import { callApi, openConsole, signIn, test } from './console/fixtures';
import { createPark } from './console/records';

const SUMMARY = 'Typed but not yet saved.';

let records: Awaited<ReturnType<typeof createPark>>;
let parkPath: string;

test.beforeEach(async ({ page, createRecord }) => {
  await signIn(page);
  records = await createPark(createRecord);
  parkPath = `properties/${records.park.id}`;
  await openConsole(page, parkPath);
  await fillFields(page, { Summary: SUMMARY });
});

test('the second of two editors keeps their input and can combine both edits', async ({
  page,
}) => {
  await callApi(page, 'PUT', parkPath, { ...records.park, phone: '555-0142' });

  await clickButton(page, 'Save');
  await expect(page.getByText('They changed: Phone.')).toBeVisible();
  await clickButton(page, 'Combine changes');
  await saveForm(page);

  expect(await callApi(page, 'GET', parkPath)).toMatchObject({
    summary: SUMMARY,
    phone: '555-0142',
  });
});

test('an expired login is renewed without losing the form', async ({
  page,
  context,
}) => {
  await context.clearCookies();

  await clickButton(page, 'Save');
  await fillFields(page.getByRole('dialog'), {
    Password: logins.admin.password,
  });
  await clickButton(page, 'Sign in');
  await saveForm(page);

  expect(await callApi(page, 'GET', parkPath)).toMatchObject({
    summary: SUMMARY,
  });
});

test('a save that fails offline can be repeated', async ({ page, context }) => {
  await context.setOffline(true);
  await clickButton(page, 'Save');
  await expect(page.getByText('Can’t reach the server')).toBeVisible();

  await context.setOffline(false);
  await saveForm(page);

  expect(await callApi(page, 'GET', parkPath)).toMatchObject({
    summary: SUMMARY,
  });
});

test('following a link asks before it drops unsaved input', async ({
  page,
}) => {
  await clickLink(page, 'Events');
  await clickButton(page, 'Keep editing');

  await expect(getField(page, 'Summary')).toHaveValue(SUMMARY);
});

test('reloading asks before it drops unsaved input', async ({ page }) => {
  await getField(page, 'Summary').click();
  const dialogEvent = page.waitForEvent('dialog');

  await page.evaluate(() => {
    setTimeout(() => location.reload());
  });

  const dialog = await dialogEvent;
  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();
});

test('overlapping hours rules are refused by name, in the hours section', async ({
  page,
}) => {
  await clickButton(page, 'Add hours rule');

  await clickButton(page, 'Save');

  const error = page.getByRole('region', { name: 'Hours' }).getByRole('alert');
  await expect(error).toContainText(/Rule 1 .* and rule 2 .* overlap/);
  await expect(error).toBeFocused();
});

test('a blank coordinate is an error on its field, and is not saved as 0', async ({
  page,
}) => {
  await fillFields(page, { Latitude: '' });

  await clickButton(page, 'Save');

  await expect(getField(page, 'Latitude')).toHaveAccessibleDescription(
    'This is required.',
  );
  await expect(getField(page, 'Latitude')).toBeFocused();
});

test('a file that is no image is refused on the image field', async ({
  page,
}) => {
  await page.getByLabel('Image file').setInputFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });

  await expect(
    page.getByRole('group', { name: 'Image', exact: true }),
  ).toContainText('isn’t an image');
});

test('deleting a property names what goes with it', async ({ page }) => {
  await clickButton(page, 'Delete');

  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([
    /Boardwalk Loop/,
    /Otter Beach/,
  ]);
});
