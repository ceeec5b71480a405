// Decodes screenshots of Pass View with ZXing, which shares no code with the
// libraries that draw the barcodes.
import { readFileSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { launchApp } from './support/phone';

const SHORTEST_NUMBER = 'AB1234';
/** No two digits are adjacent, so Code 128 cannot compress it. */
const LONGEST_NUMBER = 'A1B2C3D4E5F6G7H8J9KL';
const FORMATS = [
  { label: 'Barcode', format: 'Code128' },
  { label: 'QR code', format: 'QRCode' },
];

test.use({ viewport: { width: 320, height: 568 }, colorScheme: 'dark' });

test.beforeAll(() => {
  // By default the library downloads this file.
  const wasmPath = require.resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer },
  });
});

test.beforeEach(async ({ page }) => {
  await launchApp(page, {
    isConnected: false,
    permissions: { camera: 'granted' },
  });
  await page.getByRole('tab', { name: 'Wallet' }).click();
  await page.getByRole('button', { name: 'Add pass' }).click();
});

async function scanCard(page: Page, value: string, buttonName: string) {
  await page.getByRole('button', { name: 'Scan the barcode' }).click();
  await page.getByLabel('Simulated code').fill(value);
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function saveAndOpenPass(page: Page, number: string) {
  await page.getByLabel('Pass number').fill(number);
  await page.getByRole('button', { name: 'Expiry date' }).click();
  await page.getByRole('button', { name: 'Save pass' }).click();
  await page.getByRole('button', { name: number }).click();
}

async function expectScreenToDecode(page: Page, format: string, text: string) {
  async function decodeScreen() {
    const results = await readBarcodes(await page.screenshot(), {
      // A gate may not read white on black.
      tryInvert: false,
      textMode: 'Plain',
    });
    return results.map(result => [result.format, result.text]);
  }
  await expect.poll(decodeScreen).toEqual([[format, text]]);
}

for (const { label, format } of FORMATS) {
  for (const number of [SHORTEST_NUMBER, LONGEST_NUMBER]) {
    test(`${format} with ${number.length} characters decodes`, async ({
      page,
    }) => {
      await page.getByRole('radio', { name: label }).click();

      await saveAndOpenPass(page, number);

      await expectScreenToDecode(page, format, number);
    });
  }
}

test('the widest Code 128 keeps a quiet zone of 10 modules', async ({
  page,
}) => {
  await saveAndOpenPass(page, LONGEST_NUMBER);
  await expectScreenToDecode(page, 'Code128', LONGEST_NUMBER);

  const barcode = page.getByRole('img', { name: 'Pass barcode' });
  const bars = await barcode.boundingBox();
  const panel = await barcode.locator('..').boundingBox();

  // 22 symbols of 11 modules, and a stop of 13.
  const moduleWidth = bars.width / 255;
  expect((panel.width - bars.width) / 2).toBeGreaterThanOrEqual(
    10 * moduleWidth,
  );
});

test('a scanned Code 128 of 36 digits decodes', async ({ page }) => {
  const value = '123456789012345678901234567890123456';
  await scanCard(page, value, 'Code 128');

  await saveAndOpenPass(page, 'AB12345');

  await expectScreenToDecode(page, 'Code128', value);
});

test('a scanned QR code decodes to its content, not to the number', async ({
  page,
}) => {
  await scanCard(page, 'pk:ab12345', 'QR');

  await saveAndOpenPass(page, 'AB12345');

  await expectScreenToDecode(page, 'QRCode', 'pk:ab12345');
});

test.describe('at the pixel density of a phone', () => {
  test.use({ deviceScaleFactor: 2 });

  test('the longest scanned QR code decodes', async ({ page }) => {
    const value = 'pk:é/'.repeat(140);
    await scanCard(page, value, 'QR');

    await saveAndOpenPass(page, 'AB12345');

    await expectScreenToDecode(page, 'QRCode', value);
  });
});
