import { expect, test } from '@playwright/test';
import { SCENES } from './scenes';
import { findAccessibilityFaults, openScene } from './scenes/openScene';
import { startSceneApi, type SceneApi } from './scenes/sceneApi';
import { PHONE_VIEWPORT } from './support/phone';
import { PREVIEW_URL } from './support/stack';

let api: SceneApi;

test.use({ viewport: PHONE_VIEWPORT });

test.beforeAll(async () => {
  api = await startSceneApi();
});

test.afterAll(() => api.stop());

for (const scene of SCENES) {
  test(`${scene.name} has no serious axe violation or browser warning`, async ({
    page,
  }) => {
    const warnings = await openScene(page, scene, {
      previewUrl: PREVIEW_URL,
      apiUrl: api.url,
    });

    expect([...warnings, ...(await findAccessibilityFaults(page))]).toEqual([]);
  });
}
