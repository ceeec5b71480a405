// From the console, through the server, the worker and the fake gateways, to the phone.
import { test as base, expect, type Page } from '@playwright/test';

import logins from '../dev/accounts/logins.json';
import { SHOWCASE } from '../dev/sample/properties';
import { PHONE_VIEWPORT } from './support/phone';
import { CONSOLE_URL, PHONE_URL } from './support/stack';

type Platform = 'apns' | 'webpush';

const test = base.extend<{ staffPage: Page }>({
  staffPage: async ({ browser }, provide) => {
    const page = await browser.newPage({
      viewport: { width: 1280, height: 900 },
    });
    await page.goto(CONSOLE_URL);
    await page.getByLabel('Email').fill(logins.editor.email);
    await page
      .getByLabel('Password', { exact: true })
      .fill(logins.editor.password);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await expect(
      page.getByRole('link', { name: 'Alerts', exact: true }),
    ).toBeVisible();
    await provide(page);
    await page.close();
  },
});

test.use({ viewport: PHONE_VIEWPORT });

function waitForRegistration(phone: Page) {
  return phone.waitForResponse(
    response => response.request().method() === 'PUT' && response.ok(),
  );
}

async function tapHeart(phone: Page, propertyName: string) {
  await phone.getByRole('tab', { name: 'Explore' }).click();
  await phone.getByRole('searchbox').fill(propertyName);
  await phone
    .getByRole('button', { name: `Add ${propertyName} to favorites` })
    .click();
}

/** Installs the app, favorites the properties, allows notifications and returns to Home. */
async function followProperties(
  phone: Page,
  platform: Platform,
  propertyNames: string[],
) {
  await phone.goto(`${PHONE_URL}?push=${platform}`);
  for (const [index, name] of propertyNames.entries()) {
    const registration = waitForRegistration(phone);
    await tapHeart(phone, name);
    if (index === 0) {
      await phone.getByRole('button', { name: 'Continue' }).click();
    }
    expect((await registration).url()).toContain(`/devices/${platform}.`);
  }
  await phone.getByRole('tab', { name: 'Home' }).click();
}

async function chooseSeverity(staffPage: Page, severity: string) {
  await staffPage
    .getByRole('radiogroup')
    .getByText(severity, { exact: true })
    .click();
  if (severity === 'Closure') {
    await staffPage.getByText('Something else').click();
  }
}

interface Posting {
  propertyName: string;
  severity: 'Warning' | 'Closure';
  title: string;
  /** What the form must say before posting, such as "1 phone". */
  audience: string;
}

/** Posts an alert, and leaves the console on that alert's page. */
async function postAlert(staffPage: Page, posting: Posting) {
  await staffPage.goto(`${CONSOLE_URL}alerts/new`);
  await staffPage.getByPlaceholder('Add a property').fill(posting.propertyName);
  await staffPage.getByRole('option', { name: posting.propertyName }).click();
  await chooseSeverity(staffPage, posting.severity);
  await staffPage.getByLabel('Title').fill(posting.title);
  await staffPage.getByLabel('Details').fill('Crews are on their way.');
  await expect(
    staffPage
      .getByRole('status', { name: 'Push audience' })
      .getByText(posting.audience, { exact: true }),
  ).toBeVisible();
  await staffPage.getByRole('button', { name: 'Post alert' }).click();
  await staffPage.getByRole('link', { name: posting.title }).click();
}

async function expectSentCount(staffPage: Page, sentCount: number) {
  await expect(
    staffPage
      .getByRole('region', { name: 'Push delivery' })
      .locator('dl > div'),
  ).toHaveText(['Queued0', `Sent${sentCount}`, 'Failed0']);
}

function getNotifications(phone: Page) {
  return phone
    .getByRole('list', { name: 'Notifications' })
    .getByRole('listitem');
}

// A registration outlives its test, so each test follows a property of its own.
const FAVORITE_NAMES: [Platform, string][] = [
  ['apns', 'Old Growth Hollow State Park'],
  ['webpush', 'Warbler Woods State Park'],
];

for (const [platform, propertyName] of FAVORITE_NAMES) {
  test(`acceptance 5: a closure at a favorite is pushed through ${platform} and tops Home`, async ({
    page: phone,
    staffPage,
  }) => {
    const title = `Footbridge closed (${platform})`;
    // The ridge has a warning, which the closure must precede.
    await followProperties(phone, platform, [SHOWCASE.ridge, propertyName]);

    await postAlert(staffPage, {
      propertyName,
      severity: 'Closure',
      title,
      audience: '1 phone',
    });

    await expect(getNotifications(phone)).toContainText([
      `${propertyName}Closure: ${title}`,
    ]);
    await expect(
      phone.getByTestId('home-alerts').getByRole('button'),
    ).toContainText([title, 'Slippery rock']);
    await expectSentCount(staffPage, 1);
  });
}

test('acceptance 6: an alert at another place is not pushed, but shows in Alerts', async ({
  page: phone,
  staffPage,
}) => {
  const favoriteName = 'Orchard Bend State Park';
  await followProperties(phone, 'apns', [favoriteName]);

  await postAlert(staffPage, {
    propertyName: 'Bittern Marsh State Park',
    severity: 'Closure',
    title: 'Observation tower closed',
    audience: '0 phones',
  });

  await expectSentCount(staffPage, 0);
  await phone
    .getByRole('button', { name: /^Alerts/ })
    .first()
    .click();
  await expect(phone.getByText('Observation tower closed')).toBeVisible();
  // A later push arrives, so the first one is not merely late.
  await postAlert(staffPage, {
    propertyName: favoriteName,
    severity: 'Warning',
    title: 'Wasps near the cider press',
    audience: '1 phone',
  });
  await expect(getNotifications(phone)).toHaveText([/Warning: Wasps/]);
});

test('an escalation replaces the notification, and a tap opens the alert', async ({
  page: phone,
  staffPage,
}) => {
  const propertyName = 'Millrace Rapids State Park';
  await followProperties(phone, 'webpush', [propertyName]);
  await postAlert(staffPage, {
    propertyName,
    severity: 'Warning',
    title: 'Walkway flooded',
    audience: '1 phone',
  });
  await expect(getNotifications(phone)).toHaveText([/Warning: Walkway/]);

  await chooseSeverity(staffPage, 'Closure');
  await staffPage.getByRole('button', { name: 'Save' }).click();

  await expect(getNotifications(phone)).toHaveText([/Closure: Walkway/]);
  await getNotifications(phone).getByText(propertyName).click();
  await expect(
    phone.getByRole('heading', { name: propertyName }),
  ).toBeVisible();
  await expect(phone.getByText('Crews are on their way.')).toBeVisible();
});
