import type { Page } from '@playwright/test';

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
