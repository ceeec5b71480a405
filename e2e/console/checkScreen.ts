import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

/** Saves a screenshot, and fails on a serious axe violation or sideways scrolling. */
export async function checkScreen(page: Page, name: string) {
  await expect(page.locator('h1')).toBeVisible();
  await expect(page.locator('.mantine-Skeleton-root')).toHaveCount(0);
  await page.screenshot({
    path: test.info().outputPath(`${name.replace(/\W+/g, '-')}.png`),
    animations: 'disabled',
  });

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const problems = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  expect.soft(problems, `axe on ${name}`).toEqual([]);
  const pageWidth = await page.evaluate(
    () => document.documentElement.scrollWidth,
  );
  expect.soft(pageWidth, `width of ${name}`).toBe(page.viewportSize()?.width);
}
