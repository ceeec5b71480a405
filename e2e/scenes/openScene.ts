import AxeBuilder from '@axe-core/playwright';
import type { Page, Route } from '@playwright/test';
import { CONDITIONS_KEY } from '../../dev/preview/conditions';
import { waitUntilStored } from '../support/phone';
import { SCENE_TIME, type Scene } from './scene';
import { SHOWCASE_ID } from './steps';

export interface SceneUrls {
  previewUrl: string;
  /** Receives every request that the preview sends to another origin. */
  apiUrl: string;
}

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

async function answerApiRequest(route: Route, scene: Scene, apiUrl: string) {
  if (scene.api === 'hang') {
    return;
  }
  if (scene.api === 'fail') {
    return route.fulfill({ body: '<html></html>', headers: CORS_HEADERS });
  }
  const { pathname, search } = new URL(route.request().url());
  const response = await route.fetch({ url: apiUrl + pathname + search });
  const content = pathname === '/content' ? await response.json() : null;
  if (content?.properties && scene.editContent) {
    return route.fulfill({
      response,
      json: { ...content, ...scene.editContent(content) },
    });
  }
  return route.fulfill({ response });
}

/** Runs in the page. Writes to the database and object store of idb-keyval. */
function writeStorage({
  values,
  localValues,
}: Record<'values' | 'localValues', Record<string, string>>) {
  Object.assign(localStorage, localValues);
  return new Promise(resolve => {
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () => request.result.createObjectStore('keyval');
    request.onsuccess = () => {
      const transaction = request.result.transaction('keyval', 'readwrite');
      for (const [key, value] of Object.entries(values)) {
        transaction.objectStore('keyval').put(value, key);
      }
      transaction.oncomplete = () => resolve(null);
    };
  });
}

function serializeRecords(
  records: Record<string, unknown>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(records).flatMap(([key, data]) => [
      [key, JSON.stringify({ version: 1, chunkCount: 1 })],
      [`${key}#0`, JSON.stringify(data)],
    ]),
  );
}

/** Opens `scene` in a new page, and resolves to the browser's warnings so far. */
export async function openScene(
  page: Page,
  scene: Scene,
  { previewUrl, apiUrl }: SceneUrls,
): Promise<string[]> {
  const warnings: string[] = [];
  page.on('pageerror', error => warnings.push(error.message));
  page.on('console', message => {
    if (['warning', 'error'].includes(message.type())) {
      warnings.push(message.text());
    }
  });
  await page.clock.setFixedTime(SCENE_TIME);
  await page.routeWebSocket(/\/content\/revisions$/, () => {});
  await page.route(
    url => url.origin !== previewUrl,
    // A background download can outlive the page.
    route => answerApiRequest(route, scene, apiUrl).catch(() => undefined),
  );
  await page.route(`${previewUrl}/blank`, route =>
    route.fulfill({ contentType: 'text/html' }),
  );

  async function launchApp(
    isConnected: boolean,
    values: Record<string, string>,
  ) {
    const conditions = JSON.stringify({ isConnected, ...scene.conditions });
    const localValues = { ...scene.localStorage, [CONDITIONS_KEY]: conditions };
    await page.goto(`${previewUrl}/blank`);
    await page.evaluate(writeStorage, { values, localValues });
    await page.goto(
      `${previewUrl}/phone.html?textScale=${scene.textScale ?? 1}#${scene.path}`,
    );
  }

  await launchApp(true, serializeRecords(scene.records ?? {}));
  if (scene.isOffline) {
    // Maps are stored after the catalog. Edited content may have none.
    await waitUntilStored(
      page,
      scene.editContent
        ? 'lastSyncAt'
        : `{"propertyId":"${SHOWCASE_ID}","mapUpdatedAt"`,
    );
    await launchApp(false, {});
  }
  await scene.run(page);
  // A fading dialog would be measured, and captured, half transparent.
  await page.waitForFunction('document.getAnimations().length === 0');
  return warnings;
}

/** Returns a line for each serious or critical axe violation on the page. */
export async function findAccessibilityFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
}
