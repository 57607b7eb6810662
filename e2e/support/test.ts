import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { App } from './app';
import { brokenFigures } from './figures';

export { expect };

/** Every test also proves that the app threw nothing and asked no other host for anything. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, baseURL }, use) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.context().on('request', (request) => {
      if (/^(http|ws)/.test(request.url()) && !request.url().startsWith(baseURL ?? '')) faults.push(request.url());
    });
    await use(new App(page));
    expect(faults).toEqual([]);
  },
});

/**
 * The screen fits the window, every amount is whole, no name became markup, and axe finds nothing serious.
 * With SHOTS set to a folder, it also saves a picture there under `name`.
 */
export async function expectSound(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  if (process.env.SHOTS) {
    await page.waitForTimeout(700);
    await page.screenshot({ path: `${process.env.SHOTS}/${name}.png` });
  }
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect.soft(serious.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0]?.html.slice(0, 300)}`)).toEqual([]);
  expect.soft(await page.evaluate(brokenFigures), name).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth <= innerWidth), name).toBe(true);
  await expect(page.locator('b'), name).toHaveCount(0);
}
