import { expect, type Page } from '@playwright/test';

import { clickButton, getChip, openMailedLink } from './console/actions';
import { checkScreen } from './console/checkScreen';
import {
  callApi,
  DESKTOP_VIEWPORT,
  openConsole,
  signIn,
  test,
} from './console/fixtures';
import { createPark } from './console/records';
import { PHONE_VIEWPORT } from './support/phone';

const PARK_ID = 'hemlock-gorge-state-park';
const KINDS = [
  'alerts',
  'properties',
  'trails',
  'map-features',
  'amenities',
  'events',
  'must-sees',
  'regions',
  'shop-categories',
  'staff',
];

const APPEARANCES = [
  { viewport: DESKTOP_VIEWPORT, colorScheme: 'light' },
  { viewport: PHONE_VIEWPORT, colorScheme: 'dark' },
] as const;

async function checkPath(page: Page, path: string, name = path) {
  await openConsole(page, path);
  await checkScreen(page, name);
}

for (const { viewport, colorScheme } of APPEARANCES) {
  test.describe(`${viewport.width} px, ${colorScheme}`, () => {
    let warnings: string[];

    test.use({ viewport, colorScheme, reducedMotion: 'reduce' });

    test.beforeEach(async ({ page }) => {
      warnings = [];
      page.on('pageerror', error => warnings.push(error.message));
      page.on('console', message => {
        if (['warning', 'error'].includes(message.type())) {
          warnings.push(`${page.url()}: ${message.text()}`);
        }
      });
      await signIn(page);
    });

    test.afterEach(() => {
      expect(warnings).toEqual([]);
    });

    for (const kind of KINDS) {
      test(`the ${kind} screens are accessible and log nothing`, async ({
        page,
      }) => {
        const { items } = await callApi(page, 'GET', kind);

        await checkPath(page, kind);
        await checkPath(page, `${kind}/${items[0].id}`, `${kind}-edit`);
        if (kind !== 'trails') {
          await checkPath(page, `${kind}/new`);
        }
      });
    }

    test('the other signed-in screens are accessible and log nothing', async ({
      page,
    }) => {
      await checkPath(page, '', 'overview');
      await checkPath(page, `properties/${PARK_ID}/trails`, 'property-trails');
      await checkPath(
        page,
        `properties/${PARK_ID}/map-features`,
        'property-map-features',
      );
      for (const path of [
        'history',
        'import',
        'account',
        'events?search=zzz',
        'unknown-page',
      ]) {
        await checkPath(page, path);
      }
    });

    test('dialogs and expanded fields are accessible and log nothing', async ({
      page,
      createRecord,
    }) => {
      const { park } = await createPark(createRecord);
      await callApi(page, 'PUT', `properties/${park.id}`, {
        ...park,
        hours: [],
        phone: '555-0142',
      });

      await openConsole(page, `history?recordId=${park.id}`);
      await page.getByRole('button', { name: /^Details/ }).click();
      await checkScreen(page, 'history-details');

      await openConsole(page, `properties/${park.id}`);
      await clickButton(page, 'Add hours rule');
      await page.getByRole('switch', { name: 'Only part of the year' }).check();
      await clickButton(page, 'Add exception');
      await page.getByRole('switch', { name: 'Closed all day' }).uncheck();
      await checkScreen(page, 'hours');
      await clickButton(page, 'Delete');
      await checkScreen(page, 'deletion');

      page.once('dialog', dialog => dialog.accept());
      await openConsole(page, `alerts/new?propertyId=${park.id}`);
      await getChip(page, 'A trail').click();
      await page.getByRole('option', { name: 'Boardwalk Loop' }).click();
      await getChip(page, 'Pick a time').click();
      await checkScreen(page, 'trail-closure');
    });

    test('the signed-out screens are accessible and log nothing', async ({
      page,
      context,
      createRecord,
    }) => {
      const email = `invited.${viewport.width}@example.org`;
      await createRecord('staff', {
        email,
        name: 'Invited Ranger',
        role: 'editor',
      });
      await context.clearCookies();

      await checkPath(page, '', 'sign-in');
      await checkPath(page, 'forgot-password');
      await openMailedLink(page, email, 'Your invitation');
      await expect(
        page.getByRole('heading', { name: 'Welcome, Invited Ranger' }),
      ).toBeVisible();
      await checkScreen(page, 'invitation');
    });
  });
}
