import { expect } from '@playwright/test';

import logins from '../dev/accounts/logins.json';
import {
  chooseOption,
  clickButton,
  clickLink,
  deleteOpenRecord,
  fillFields,
  getAppText,
  getChip,
  getField,
  openPlace,
  saveForm,
  uploadImage,
} from './console/actions';
import { callApi, openConsole, signIn, test } from './console/fixtures';
import { createPark, PARK_NAME } from './console/records';
import { launchApp } from './support/phone';

const NEXT_YEAR = new Date().getFullYear() + 1;

test('an editor signs in and builds a property from nothing, and the app follows', async ({
  page,
  phone,
}) => {
  const name = 'Bladderwort Bog State Park';

  await test.step('sign in', async () => {
    await openConsole(page);
    await fillFields(page, {
      Email: logins.editor.email,
      Password: logins.editor.password,
    });
    await clickButton(page, 'Sign in');
  });

  await test.step('add a region and an amenity', async () => {
    await clickLink(page, 'Regions');
    await clickLink(page, 'Add region');
    await fillFields(page, { Name: 'Bog Country' });
    await saveForm(page);
    await clickLink(page, 'Properties');
    await clickLink(page, 'Amenities');
    await clickLink(page, 'Add amenity');
    await fillFields(page, { Name: 'Bird blind' });
    await saveForm(page);
  });

  await test.step('add the property', async () => {
    await clickLink(page, 'Properties');
    await clickLink(page, 'Add property');
    await fillFields(page, {
      Name: name,
      Summary: 'A floating mat of moss.',
      'Reservation link': 'https://example.org/reserve',
    });
    await chooseOption(page, 'Region', 'Bog Country');
    await uploadImage(page);
    await fillFields(page, { 'Image description': 'A stone fort' });
    await page.getByRole('group', { name: 'Position map' }).click();
    await clickButton(page, 'Add hours rule');
    await fillFields(page, {
      'Opening time': '09:00',
      'Closing time': '16:30',
    });
    await clickButton(page, 'Add fee');
    await fillFields(page, { 'What for': 'Bog parking', Amount: '8.20' });
    await clickButton(page, 'Add tip');
    await fillFields(page, { 'Tip 1': 'Stay on the boardwalk.' });
    await getChip(page, 'Bird blind').click();
    await saveForm(page);
    await expect(page.getByRole('heading', { name })).toBeVisible();
  });

  await test.step('the app shows it', async () => {
    await openPlace(phone, name);

    for (const text of [
      'A floating mat of moss.',
      'Bog Country',
      '9 AM – 4:30 PM',
      '$8.20',
      'Stay on the boardwalk.',
      'Bird blind',
    ]) {
      await expect(getAppText(phone, text)).toBeVisible();
    }
    await expect(
      phone.getByRole('button', { name: 'Reserve camping' }),
    ).toBeVisible();
    await expect(phone.getByAltText('A stone fort').first()).toHaveAttribute(
      'src',
      /\/media\/.*-hero/,
    );
  });

  await test.step('an edit reaches the open app', async () => {
    await fillFields(page, { Amount: '0' });
    await saveForm(page);

    await expect(getAppText(phone, /^Free/)).toBeVisible();
  });

  await test.step('History holds the previous value', async () => {
    await clickLink(page.getByRole('main'), 'History');
    await clickButton(page, `Details: ${name}`);

    await expect(page.getByRole('dialog')).toContainText(
      'Changed by Sample Ranger',
    );
    await expect(page.getByRole('dialog')).toContainText(
      'Bog parking: $8.20 per vehicle',
    );
  });

  await test.step('renaming the region and deleting the amenity reach the app', async () => {
    await openConsole(page, 'regions');
    await clickLink(page, 'Bog Country');
    await fillFields(page, { Name: 'Peatlands' });
    await saveForm(page);
    await openConsole(page, 'amenities');
    await clickLink(page, 'Bird blind');
    await deleteOpenRecord(page);

    await expect(getAppText(phone, 'Peatlands')).toBeVisible();
    await expect(getAppText(phone, 'Bird blind')).toBeHidden();
  });

  await test.step('deleting the property reaches the app', async () => {
    await openConsole(page, 'properties?search=bladderwort');
    await clickLink(page, name);
    await deleteOpenRecord(page);

    await expect(getAppText(phone, /no longer listed/)).toBeVisible();
  });

  await test.step('deleting the region reaches the app', async () => {
    await launchApp(phone);
    await phone.getByRole('tab', { name: 'Explore' }).click();
    await expect(getAppText(phone, 'Peatlands')).toBeVisible();

    await clickLink(page, 'Regions');
    await clickLink(page, 'Peatlands');
    await deleteOpenRecord(page);

    await expect(getAppText(phone, 'Peatlands')).toBeHidden();
  });
});

test.describe('each kind of edit reaches the open app', () => {
  let records: Awaited<ReturnType<typeof createPark>>;

  test.beforeEach(async ({ page, createRecord }) => {
    await signIn(page);
    records = await createPark(createRecord);
  });

  test('a trail and its segments', async ({ page, phone }) => {
    await openPlace(phone, PARK_NAME);
    await openConsole(page, `properties/${records.park.id}/trails`);

    await clickLink(page, 'Boardwalk Loop');
    await fillFields(page, { Name: 'Heron Walk' });
    await getChip(page, 'Hard').click();
    await clickButton(page, 'Remove segment 2');
    await saveForm(page);
    // 0.01° of latitude is 1,112 m.
    await expect(
      phone.getByRole('button', { name: /^Heron Walk.*Hard/ }),
    ).toContainText('0.7 mi');

    await clickLink(page, 'Heron Walk');
    await deleteOpenRecord(page);
    await expect(getAppText(phone, 'Heron Walk')).toBeHidden();
  });

  test('a map feature', async ({ page, phone }) => {
    await openPlace(phone, PARK_NAME);
    await phone.getByRole('button', { name: 'Trail map' }).click();
    await phone.getByRole('button', { name: /list/i }).click();
    await openConsole(page, `properties/${records.park.id}/map-features`);

    await clickLink(page, 'Add feature');
    await fillFields(page, { Name: 'East lot' });
    await expect(page.locator('.leaflet-overlay-pane path')).toHaveCount(4);
    await page.getByRole('group', { name: 'Position map' }).click();
    // The map is centered on the trail, which runs from 42.65 to 42.67.
    expect(Number(await getField(page, 'Latitude').inputValue())).toBeCloseTo(
      42.66,
      3,
    );
    await saveForm(page);
    await expect(getAppText(phone, 'East lot')).toBeVisible();

    await clickLink(page, 'East lot');
    await fillFields(page, { Name: 'Overflow lot' });
    await saveForm(page);
    await expect(getAppText(phone, 'Overflow lot')).toBeVisible();

    await clickLink(page, 'Overflow lot');
    await deleteOpenRecord(page);
    await expect(getAppText(phone, 'Overflow lot')).toBeHidden();
  });

  test('an event, in the time zone of its property', async ({
    page,
    phone,
  }) => {
    await openPlace(phone, PARK_NAME);
    await openConsole(page, 'events/new');

    await fillFields(page, {
      Title: 'Frog chorus',
      Starts: `${NEXT_YEAR}-06-19T19:15`,
      Ends: `${NEXT_YEAR}-06-19T21:00`,
    });
    await chooseOption(page, 'Property', PARK_NAME);
    await saveForm(page);
    await expect(
      phone.getByRole('button', { name: /Frog chorus/ }),
    ).toContainText('7:15 PM');

    await openConsole(page, 'events?search=frog');
    await clickLink(page, 'Frog chorus');
    await fillFields(page, { Starts: `${NEXT_YEAR}-06-19T20:45` });
    await saveForm(page);
    await expect(
      phone.getByRole('button', { name: /Frog chorus/ }),
    ).toContainText('8:45 PM');

    await openConsole(page, 'events?search=frog');
    await clickLink(page, 'Frog chorus');
    await deleteOpenRecord(page);
    await expect(getAppText(phone, 'Frog chorus')).toBeHidden();
  });

  test('the spotlight', async ({ page, phone, createRecord }) => {
    const { spotlightEvent: previous } = await callApi(page, 'GET', 'overview');
    const event = await createRecord('events', {
      propertyId: records.park.id,
      title: 'Firefly night',
      start: `${NEXT_YEAR}-07-01T23:00:00Z`,
      end: `${NEXT_YEAR}-07-02T02:00:00Z`,
    });
    await launchApp(phone);
    await openConsole(page, `events/${event.id}`);

    await page.getByRole('switch', { name: 'Spotlight event' }).check();
    await saveForm(page);

    await expect(
      phone.getByRole('button', { name: /Spotlight.*Firefly night/i }),
    ).toBeVisible();
    // Later specs expect the sample's spotlight.
    const path = `events/${previous.id}`;
    await callApi(page, 'PUT', path, {
      ...(await callApi(page, 'GET', path)),
      isSpotlight: true,
    });
  });

  test('a must-see', async ({ page, phone }) => {
    await openPlace(phone, PARK_NAME);
    await openConsole(page, 'must-sees/new');

    await fillFields(page, {
      Title: 'Lily pads',
      'Last day': `${NEXT_YEAR}-12-31`,
    });
    await chooseOption(page, 'Property', PARK_NAME);
    await uploadImage(page);
    await saveForm(page);
    await expect(getAppText(phone, 'Lily pads')).toBeVisible();

    await clickLink(page, 'Lily pads');
    await fillFields(page, { Title: 'Lotus in bloom' });
    await saveForm(page);
    await expect(getAppText(phone, 'Lotus in bloom')).toBeVisible();

    await clickLink(page, 'Lotus in bloom');
    await deleteOpenRecord(page);
    await expect(getAppText(phone, 'Lotus in bloom')).toBeHidden();
  });

  test('a shop category', async ({ page, phone }) => {
    await launchApp(phone);
    await phone.getByRole('button', { name: 'Shop' }).click();
    await openConsole(page, 'shop-categories/new');

    await fillFields(page, {
      Name: 'Waders',
      'Store link': 'https://example.org/waders',
    });
    await saveForm(page);
    await expect(getAppText(phone, 'Waders')).toBeVisible();

    await clickLink(page, 'Waders');
    await fillFields(page, { Name: 'Bog boots' });
    await saveForm(page);
    await expect(getAppText(phone, 'Bog boots')).toBeVisible();

    await clickLink(page, 'Bog boots');
    await deleteOpenRecord(page);
    await expect(getAppText(phone, 'Bog boots')).toBeHidden();
  });

  test('an alert', async ({ page, phone }) => {
    await openPlace(phone, PARK_NAME);
    await openConsole(page, `alerts/new?propertyId=${records.park.id}`);

    await getChip(page, 'Whole property').click();
    await fillFields(page, { Title: 'Flooded entrance' });
    await clickButton(page, 'Post alert');
    await expect(getAppText(phone, 'Flooded entrance')).toBeVisible();
    await expect(getAppText(phone, /^Closed/)).toBeVisible();

    await clickButton(page, 'Reopen: Flooded entrance');
    await expect(getAppText(phone, 'Flooded entrance')).toBeHidden();

    await clickButton(page, 'Undo');
    await expect(getAppText(phone, 'Flooded entrance')).toBeVisible();

    await clickLink(page, 'Flooded entrance');
    await fillFields(page, { Title: 'Bridge out' });
    await saveForm(page);
    await expect(getAppText(phone, 'Bridge out')).toBeVisible();

    await clickLink(page, 'Bridge out');
    await deleteOpenRecord(page);
    await expect(getAppText(phone, 'Bridge out')).toBeHidden();
  });
});
