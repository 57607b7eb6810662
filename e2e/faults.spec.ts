import { truncateSync, writeFileSync } from 'node:fs';
import type { Day } from '@planner/core';
import { generateHousehold } from '@planner/core/testing';
import { App, sampleFile } from './support/app';
import { openProfile } from './support/profile';
import { expect, expectSound, test } from './support/test';

const TODAY = '2026-01-20' as Day;
const STARTER_WORTH = 'Net worth$12,484.49';

function kill(processIds: number[]) {
  for (const id of processIds) {
    try {
      process.kill(id, 'SIGKILL');
    } catch {
      // It went down with the one before it.
    }
  }
}

async function startImport(app: App, file: object) {
  await app.tap('Settings');
  await app.chooseFile(/^Import/, file);
  await app.field('Type ERASE to confirm').fill('ERASE', { timeout: 90_000 });
  await app.tap('Replace my plan');
}

test('a second tab says so, and opens once the first is closed', async ({ app, page, context }) => {
  await app.restoreSample('starter');
  const second = new App(await context.newPage());
  await second.page.goto('/');
  await expect(second.heading('Open in another tab')).toBeVisible();
  await expectSound(second.page, 'other-tab');
  await page.close();
  await second.tap('Reload');
  await expect(second.id('net-worth')).toContainText(STARTER_WORTH);
});

test('a file over 150 MB is refused unread', async ({ app }, testInfo) => {
  const path = testInfo.outputPath('huge.json');
  writeFileSync(path, '');
  truncateSync(path, 150_000_001);
  await app.page.goto('/');
  await app.chooseFile('Restore from a file', { path });
  await expect(app.dialog).toContainText('over 150 MB');
});

test('on a full disk an import fails with a message, and the old plan is whole', async ({ baseURL }, testInfo) => {
  const { app, context } = await openProfile(testInfo.outputPath('profile'), baseURL);
  await app.restoreSample('starter');
  const session = await context.newCDPSession(app.page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL ?? '', quotaSize: 2_500_000 });
  await startImport(app, generateHousehold(1, 'medium', TODAY));
  await expect(app.text('nothing was changed')).toBeVisible();
  await app.page.goto('/');
  await expect(app.id('net-worth')).toContainText(STARTER_WORTH);
  await context.close();
});

test('a browser killed during an import reopens on the old plan', async ({ baseURL }, testInfo) => {
  test.slow();
  const folder = testInfo.outputPath('profile');
  const path = testInfo.outputPath('limits.json');
  // Large enough to pass SQLite's cache, so that part of the new plan is in the file when the browser dies.
  writeFileSync(path, JSON.stringify(generateHousehold(2, 'limits', TODAY)));
  const first = await openProfile(folder, baseURL);
  await first.app.restoreSample('starter');
  const processIds = await first.processIds();
  await startImport(first.app, { path });
  await first.app.page.waitForFunction(
    () => Number(document.querySelector('[aria-label="Restoring"]')?.getAttribute('aria-valuenow')) >= 80,
  );
  kill(processIds);

  const { app, context } = await openProfile(folder, baseURL);
  await app.page.goto('/');
  await expect(app.id('net-worth')).toContainText(STARTER_WORTH);
  await app.tap('Settings');
  await app.chooseFile(/^Import/, sampleFile('starter'));
  await expect(app.dialog).toContainText('Transactions56');
  await expect(app.dialog).not.toContainText('would be lost');
  await context.close();
});

test('a browser killed during a run of saves keeps every confirmed one', async ({ baseURL }, testInfo) => {
  const folder = testInfo.outputPath('profile');
  const first = await openProfile(folder, baseURL);
  await first.app.onboard();
  await first.app.addAccount('Checking', '1000');
  const processIds = await first.processIds();
  for (let save = 0; save < 4; save++) await first.app.addExpense('100');
  await first.app.tap('Add transaction');
  await first.app.fill({ Amount: '1' });
  await first.app.tap('Save');
  kill(processIds);

  const { app, context } = await openProfile(folder, baseURL);
  await app.page.goto('/');
  await expect(app.id('net-worth')).toContainText(/Net worth\$(600|599)\.00/);
  await context.close();
});
