import { test as baseTest, expect, type Page } from '@playwright/test';

import logins from '../../dev/accounts/logins.json';
import { PHONE_VIEWPORT } from '../support/phone';
import { API_URL, CONSOLE_URL } from '../support/stack';

export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

/** Signs `page` in through the API. */
export async function signIn(page: Page, login = logins.admin) {
  const response = await page.request.post(`${API_URL}/admin/auth/login`, {
    data: login,
  });
  await expect(response).toBeOK();
}

export async function openConsole(page: Page, path = '') {
  await page.goto(`${CONSOLE_URL}${path}`);
}

/** Calls the editor API as the user of `page`, and returns the response's body. */
export async function callApi(
  page: Page,
  method: string,
  path: string,
  data?: object,
) {
  const response = await page.request.fetch(`${API_URL}/admin/${path}`, {
    method,
    data,
  });
  await expect(response).toBeOK();
  return response.status() === 204 ? null : response.json();
}

interface Fixtures {
  /** A visitor's browser, for the app. `page` is the editor's. */
  phone: Page;
  /** Creates a record through the API, and deletes it after the test. */
  createRecord: (kind: string, fields: object) => Promise<{ id: string }>;
}

export const test = baseTest.extend<Fixtures>({
  viewport: DESKTOP_VIEWPORT,
  // Far from the operator's zone, to expose any use of the browser's.
  timezoneId: 'Asia/Tokyo',

  phone: async ({ browser }, provide) => {
    const context = await browser.newContext({
      viewport: PHONE_VIEWPORT,
      timezoneId: 'America/New_York',
    });
    await provide(await context.newPage());
    await context.close();
  },

  createRecord: async ({ page }, provide) => {
    const paths: string[] = [];
    await provide(async (kind, fields) => {
      const record = await callApi(page, 'POST', kind, fields);
      paths.unshift(`${kind}/${record.id}`);
      return record;
    });
    await signIn(page);
    for (const path of paths) {
      const response = await page.request.get(`${API_URL}/admin/${path}`);
      if (response.ok()) {
        await callApi(
          page,
          'DELETE',
          `${path}?version=${(await response.json()).version}`,
        );
      }
    }
  },
});

export type CreateRecord = Fixtures['createRecord'];
