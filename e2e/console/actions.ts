import { expect, type Locator, type Page } from '@playwright/test';

import { launchApp } from '../support/phone';
import { INBOX_URL } from '../support/stack';

export const IMAGE_PATH = 'src/assets/illustrations/fort-day.jpg';

export function getField(scope: Page | Locator, label: string) {
  // A select's list has the label of its input.
  return scope
    .getByLabel(label, { exact: true })
    .and(scope.locator('input, textarea, select'));
}

export async function fillFields(
  scope: Page | Locator,
  values: Record<string, string>,
) {
  for (const [label, value] of Object.entries(values)) {
    await getField(scope, label).fill(value);
  }
}

export async function chooseOption(page: Page, label: string, name: string) {
  await getField(page, label).fill(name);
  await page.getByRole('option', { name }).click();
}

/** A chip's input is hidden, so its label takes the click. */
export function getChip(scope: Page | Locator, name: string) {
  return scope.locator('label').getByText(name, { exact: true });
}

export function clickButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function clickLink(scope: Page | Locator, name: string) {
  return scope.getByRole('link', { name, exact: true }).first().click();
}

export async function uploadImage(page: Page) {
  await page.getByLabel('Image file').setInputFiles(IMAGE_PATH);
  await expect(page.getByAltText('The current image')).toBeVisible();
}

export async function saveForm(page: Page) {
  await expect(page.getByText('Not saved yet')).toBeVisible();
  await clickButton(page, 'Save');
  await expect(page.getByText('Not saved yet')).toBeHidden();
}

export async function deleteOpenRecord(page: Page) {
  await clickButton(page, 'Delete');
  await clickButton(page.getByRole('dialog'), 'Delete');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Opens the newest link that the mail stand-in holds for `email`. */
export async function openMailedLink(
  page: Page,
  email: string,
  subject: string,
) {
  const link = page
    .getByRole('article')
    .filter({ hasText: email })
    .filter({ hasText: subject })
    .first()
    .getByRole('link');
  await expect(async () => {
    await page.goto(INBOX_URL);
    expect(await link.count()).toBe(1);
  }).toPass();
  await link.click();
}

/** The app keeps earlier screens mounted, so only visible text counts. */
export function getAppText(phone: Page, text: string | RegExp) {
  return phone.getByText(text).filter({ visible: true }).first();
}

export async function openPlace(phone: Page, name: string) {
  await launchApp(phone);
  await phone.getByRole('tab', { name: 'Explore' }).click();
  await phone.getByRole('searchbox').fill(name);
  await phone.getByTestId('property-name').filter({ hasText: name }).click();
  await expect(phone.getByRole('heading', { name })).toBeVisible();
}
