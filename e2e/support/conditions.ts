import type { Page } from '@playwright/test';
import type { ConditionOverrides } from '../../dev/fakes/simulatedDevice';
import { CONDITIONS_KEY } from '../../dev/preview/conditions';

/** Changes the conditions of the running app, as the preview's panel does. */
export function changeConditions(
  page: Page,
  changes: ConditionOverrides,
): Promise<void> {
  return page.evaluate(
    ({ key, overrides }) => {
      const current = JSON.parse(localStorage.getItem(key) ?? '{}');
      localStorage.setItem(key, JSON.stringify({ ...current, ...overrides }));
      dispatchEvent(new StorageEvent('storage', { key }));
    },
    { key: CONDITIONS_KEY, overrides: changes },
  );
}
