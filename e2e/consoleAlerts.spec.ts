import { expect, type Page } from '@playwright/test';

import logins from '../dev/accounts/logins.json';
import { clickButton, fillFields, getChip, getField } from './console/actions';
import { callApi, openConsole, signIn, test } from './console/fixtures';
import { createPark, PARK_NAME, REGION_NAME } from './console/records';
import { PHONE_VIEWPORT } from './support/phone';

const MAX_TAP_COUNT = 6;

test.use({ viewport: PHONE_VIEWPORT, hasTouch: true, isMobile: true });

let records: Awaited<ReturnType<typeof createPark>>;

test.beforeEach(async ({ page, createRecord }) => {
  await signIn(page, logins.editor);
  records = await createPark(createRecord);
});

/** Counts in the page, so that no tap of a test goes uncounted. */
async function startCountingTaps(page: Page) {
  await page.evaluate(() => {
    sessionStorage.tapCount = 0;
    addEventListener('touchstart', () => sessionStorage.tapCount++, true);
  });
  return () => page.evaluate(() => Number(sessionStorage.tapCount));
}

async function listAlerts(page: Page) {
  const { items } = await callApi(
    page,
    'GET',
    `alerts?propertyId=${records.park.id}`,
  );
  return items;
}

const CLOSURES = [
  {
    subject: 'a beach',
    place: PARK_NAME,
    target: 'A feature',
    option: 'Otter Beach',
    expected: {
      title: 'Otter Beach closed',
      mapFeatureName: 'Otter Beach',
      closesProperty: false,
    },
  },
  {
    subject: 'a trail',
    place: PARK_NAME,
    target: 'A trail',
    option: 'Boardwalk Loop',
    expected: {
      title: 'Boardwalk Loop closed',
      trailName: 'Boardwalk Loop',
      closesProperty: false,
    },
  },
  {
    subject: 'a property',
    place: PARK_NAME,
    target: 'Whole property',
    expected: { closesProperty: true, propertyNames: [PARK_NAME] },
  },
  {
    subject: 'a region',
    place: `All of ${REGION_NAME}`,
    target: 'Whole property',
    expected: {
      closesProperty: true,
      propertyNames: [PARK_NAME, 'Sedge Meadow State Park'],
    },
  },
];

for (const { subject, place, target, option, expected } of CLOSURES) {
  test(`a ranger on a phone closes ${subject} in at most ${MAX_TAP_COUNT} taps`, async ({
    page,
  }) => {
    await openConsole(page);
    const getTapCount = await startCountingTaps(page);

    await page.getByRole('link', { name: 'Post an alert' }).tap();
    await getField(page, 'Properties').tap();
    await page.keyboard.type('quill');
    await page.getByRole('option', { name: place }).tap();
    await getChip(page, target).tap();
    if (option) {
      await page.getByRole('option', { name: option }).tap();
    }
    await page.getByRole('button', { name: 'Post alert' }).tap();

    await expect(page.getByText('Alert posted.')).toBeVisible();
    expect(await getTapCount()).toBe(
      option ? MAX_TAP_COUNT : MAX_TAP_COUNT - 1,
    );
    expect(await listAlerts(page)).toMatchObject([
      { severity: 'closure', isActive: true, ...expected },
    ]);
  });
}

test('one tap on the overview reopens a property', async ({
  page,
  createRecord,
}) => {
  await createRecord('alerts', {
    id: 'reopen-test',
    propertyIds: [records.park.id],
    severity: 'closure',
    title: 'Gate stuck',
    closesProperty: true,
  });
  await openConsole(page);

  await page.getByRole('button', { name: 'Reopen: Gate stuck' }).tap();

  await expect(page.getByText('Reopened: Gate stuck')).toBeVisible();
  expect(await listAlerts(page)).toMatchObject([{ isActive: false }]);
});

test('posting again after a lost response creates one alert', async ({
  page,
}) => {
  await openConsole(page, `alerts/new?propertyId=${records.park.id}`);
  await getChip(page, 'Something else').tap();
  await fillFields(page, { Title: 'Showers closed' });
  await page.route(
    '**/admin/alerts',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await clickButton(page, 'Post alert');
  await expect(page.getByText('Can’t reach the server')).toBeVisible();

  await clickButton(page, 'Post alert');

  await expect(page.getByText('Alert posted.')).toBeVisible();
  expect(await listAlerts(page)).toHaveLength(1);
});
