import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/chromium';
import { PORT_BASE, PREVIEW_URL } from './e2e/support/stack';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: `test-results/${PORT_BASE}`,
  // The stack's processes need the other cores.
  workers: '50%',
  projects: [
    // These specs share one database, so they run one at a time.
    { name: 'stack', testIgnore: '**/screens.spec.ts', workers: 1 },
    { name: 'screens', testMatch: 'screens.spec.ts' },
  ],
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
