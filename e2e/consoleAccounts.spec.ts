import { expect } from '@playwright/test';

import logins from '../dev/accounts/logins.json';
import {
  clickButton,
  clickLink,
  fillFields,
  openMailedLink,
  saveForm,
} from './console/actions';
import { openConsole, signIn, test } from './console/fixtures';

test('a colleague is invited, resets their password and is deactivated', async ({
  page,
  phone: colleague,
}) => {
  const email = 'new.ranger@example.org';
  const overviewHeading = colleague.getByRole('heading', { name: 'Overview' });

  await test.step('invite', async () => {
    await signIn(page);
    await openConsole(page, 'staff/new');
    await fillFields(page, { Name: 'New Ranger', Email: email });
    await clickButton(page, 'Send invitation');

    await expect(page.getByRole('row', { name: email })).toContainText(
      'Invited',
    );
  });

  await test.step('accept the invitation', async () => {
    await openMailedLink(colleague, email, 'Your invitation');
    await fillFields(colleague, { 'New password': 'my first passphrase' });
    await clickButton(colleague, 'Save and sign in');

    await expect(overviewHeading).toBeVisible();
  });

  await test.step('the link works only once', async () => {
    await openMailedLink(colleague, email, 'Your invitation');

    await expect(
      colleague.getByText('This link no longer works'),
    ).toBeVisible();
  });

  await test.step('reset the password', async () => {
    await clickLink(colleague, 'Get a new link');
    await fillFields(colleague, { Email: email });
    await clickButton(colleague, 'Send the link');
    await expect(colleague.getByText('Check your inbox')).toBeVisible();
    await openMailedLink(colleague, email, 'Reset your');
    await fillFields(colleague, { 'New password': 'my second passphrase' });
    await clickButton(colleague, 'Save and sign in');

    await expect(overviewHeading).toBeVisible();
  });

  await test.step('deactivate', async () => {
    await clickLink(page, 'New Ranger');
    await page.getByRole('switch', { name: 'Can sign in' }).uncheck();
    await saveForm(page);
    await colleague.reload();

    await expect(
      colleague.getByRole('heading', { name: 'Sign in' }),
    ).toBeVisible();
  });
});

test('signing in continues to the page that was asked for', async ({
  page,
}) => {
  await openConsole(page, 'events');

  await fillFields(page, {
    Email: logins.editor.email,
    Password: logins.editor.password,
  });
  await clickButton(page, 'Sign in');

  await expect(page.getByRole('heading', { name: 'Events' })).toBeVisible();
});

test('signing out returns to the sign-in page', async ({ page }) => {
  await signIn(page);
  await openConsole(page);

  await clickButton(page, 'Sign out');

  await expect(
    page.getByRole('heading', { name: 'Sign in', exact: true }),
  ).toBeVisible();
});

test('the last admin cannot remove their own account', async ({ page }) => {
  await signIn(page);
  await openConsole(page, 'staff');
  await clickLink(page.getByRole('main'), logins.admin.name);

  await clickButton(page, 'Remove');
  await clickButton(page.getByRole('dialog'), 'Remove');

  await expect(page.getByRole('dialog')).toContainText(
    'This is the only admin.',
  );
});
