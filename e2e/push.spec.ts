// From the console, through the server, the worker and the fake gateways, to the phone.
import { expect, type Page } from '@playwright/test';

import logins from '../dev/accounts/logins.json';
import { SHOWCASE } from '../dev/sample/properties';
import {
  chooseOption,
  clickButton,
  fillFields,
  getChip,
} from './console/actions';
import { openConsole, signIn, test } from './console/fixtures';
import { PHONE_URL } from './support/stack';

type Platform = 'apns' | 'webpush';

test.beforeEach(({ page }) => signIn(page, logins.editor));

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
      await clickButton(phone, 'Continue');
    }
    expect((await registration).url()).toContain(`/devices/${platform}.`);
  }
  await phone.getByRole('tab', { name: 'Home' }).click();
}

async function chooseSeverity(staffPage: Page, severity: string) {
  await getChip(staffPage, severity).click();
  if (severity === 'Closure') {
    await getChip(staffPage, 'Something else').click();
  }
}

interface Posting {
  propertyName: string;
  severity: 'Warning' | 'Closure';
  title: string;
  /** What the form must say before posting, such as "1 phone". */
  audience: string;
}

/** Posts an alert. The console then shows that alert's page. */
async function postAlert(staffPage: Page, posting: Posting) {
  await openConsole(staffPage, 'alerts/new');
  await chooseOption(staffPage, 'Properties', posting.propertyName);
  await chooseSeverity(staffPage, posting.severity);
  await fillFields(staffPage, {
    Title: posting.title,
    Details: 'Crews are on their way.',
  });
  await expect(
    staffPage
      .getByRole('status', { name: 'Push audience' })
      .getByText(posting.audience, { exact: true }),
  ).toBeVisible();
  await clickButton(staffPage, 'Post alert');
  await expect(
    staffPage.getByRole('heading', { name: 'Edit alert' }),
  ).toBeVisible();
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
    page: staffPage,
    phone,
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
  page: staffPage,
  phone,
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
  page: staffPage,
  phone,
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
  await clickButton(staffPage, 'Save');

  await expect(getNotifications(phone)).toHaveText([/Closure: Walkway/]);
  await getNotifications(phone).getByText(propertyName).click();
  await expect(
    phone.getByRole('heading', { name: propertyName }),
  ).toBeVisible();
  await expect(phone.getByText('Crews are on their way.')).toBeVisible();
});
