// Captures every scene in both themes at both widths, and reports axe violations
// and browser warnings. See docs/development.md for the options.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Browser } from '@playwright/test';
import { getLaunchOptions } from '../support/chromium';
import { SCENES } from './index';
import {
  findAccessibilityFaults,
  openScene,
  type SceneUrls,
} from './openScene';
import type { Scene } from './scene';
import { startSceneApi } from './sceneApi';

const HEIGHTS_BY_WIDTH: Record<string, number> = { 320: 568, 390: 844 };
const COLOR_SCHEMES = ['light', 'dark'] as const;

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    output: { type: 'string', default: '.local/screenshots' },
    theme: { type: 'string' },
    width: { type: 'string' },
  },
});

/** The development build, because only it reports React's warnings. */
async function startPreview() {
  const { build, preview } = await import('vite');
  const config = {
    root: path.join(__dirname, '../../dev/preview'),
    mode: 'development',
    logLevel: 'error',
    build: {
      outDir: path.resolve(options.output, 'preview'),
      emptyOutDir: true,
      minify: false,
    },
  } as const;
  process.env.NODE_ENV = 'development';
  await build(config);
  return preview({ ...config, preview: { host: '127.0.0.1', port: 0 } });
}

async function captureScene(
  browser: Browser,
  scene: Scene,
  { colorScheme, width }: { colorScheme: 'light' | 'dark'; width: string },
  urls: SceneUrls,
) {
  const name = `${scene.name}.${colorScheme}.${width}`;
  const context = await browser.newContext({
    colorScheme,
    viewport: { width: Number(width), height: HEIGHTS_BY_WIDTH[width] ?? 844 },
    deviceScaleFactor: 2,
    timezoneId: 'America/New_York',
  });
  const page = await context.newPage();
  const faults = await openScene(page, scene, urls).catch(error => [
    String(error),
  ]);
  if (scene.api !== 'hang') {
    await page.waitForFunction(
      '[...document.images].every(image => image.complete)',
    );
  }
  faults.push(...(await findAccessibilityFaults(page)));
  await page.screenshot({ path: path.join(options.output, `${name}.png`) });
  await context.close();

  console.log([name, ...new Set(faults)].join('\n  '));
  if (faults.length > 0) {
    process.exitCode = 1;
  }
}

async function captureScenes() {
  mkdirSync(options.output, { recursive: true });
  const scenes = SCENES.filter(
    ({ name }) =>
      namePrefixes.length === 0 ||
      namePrefixes.some(prefix => name.startsWith(prefix)),
  );
  const widths = options.width
    ? [options.width]
    : Object.keys(HEIGHTS_BY_WIDTH);
  const variants = COLOR_SCHEMES.filter(
    scheme => scheme === (options.theme ?? scheme),
  ).flatMap(colorScheme => widths.map(width => ({ colorScheme, width })));

  const [previewServer, api, browser] = await Promise.all([
    startPreview(),
    startSceneApi(),
    chromium.launch(getLaunchOptions()),
  ]);
  const previewUrl = new URL(previewServer.resolvedUrls?.local[0] ?? '').origin;
  try {
    for (const scene of scenes) {
      await Promise.all(
        variants.map(variant =>
          captureScene(browser, scene, variant, {
            previewUrl,
            apiUrl: api.url,
          }),
        ),
      );
    }
  } finally {
    api.stop();
    await Promise.all([browser.close(), previewServer.close()]);
  }
}

captureScenes();
