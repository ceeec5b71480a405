import { expect, type Page } from '@playwright/test';

import type { ConditionOverrides } from '../../dev/fakes/simulatedDevice';
import { CONDITIONS_KEY } from '../../dev/preview/conditions';
import { PHONE_URL } from './stack';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Starts or restarts the app under `conditions`. What it stored is kept. */
export async function launchApp(
  page: Page,
  conditions: ConditionOverrides = {},
) {
  const initScript = await page.addInitScript(
    ({ key, value }) => localStorage.setItem(key, value),
    { key: CONDITIONS_KEY, value: JSON.stringify(conditions) },
  );
  await page.goto(PHONE_URL);
  await initScript.dispose();
}

/** Waits until the preview's storage holds `text`. A restart discards pending writes. */
export async function waitUntilStored(page: Page, text: string) {
  const isStored = () =>
    page.evaluate(
      expectedText =>
        new Promise<boolean>(resolve => {
          // The database and store that idb-keyval uses by default.
          const connection = indexedDB.open('keyval-store');
          connection.onsuccess = () => {
            const transaction = connection.result.transaction('keyval');
            const request = transaction.objectStore('keyval').getAll();
            connection.result.close();
            request.onsuccess = () =>
              resolve(
                request.result.some(value => value.includes(expectedText)),
              );
          };
        }),
      text,
    );
  await expect.poll(isStored, `storage contains "${text}"`).toBe(true);
}
