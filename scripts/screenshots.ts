// Draws the README's pictures from the web build and a sample household.
import { chromium } from '@playwright/test';
import { App } from '../e2e/support/app';
import { chromiumPath, PHONE } from '../e2e/support/browser';
import { whileServing } from '../e2e/support/server';

const PICTURES = { plan: '/plan', goal: '/goal?id=trip', upcoming: '/upcoming' };
const ANIMATIONS_MS = 2000;

void whileServing(async (baseURL) => {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const app = new App(await browser.newPage({ ...PHONE, baseURL, deviceScaleFactor: 2 }));
  await app.restoreSample('six-months');
  for (const [name, address] of Object.entries(PICTURES)) {
    await app.page.goto(address);
    await app.page.waitForTimeout(ANIMATIONS_MS);
    await app.page.screenshot({ path: `docs/pictures/${name}.png` });
  }
  await browser.close();
});
