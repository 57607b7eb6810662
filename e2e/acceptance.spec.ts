// The spec's acceptance checks. Numbers 7 and 8 are with the goals' tests, and 10 with the review's.
import { readFileSync } from 'node:fs';
import { App, sampleFile } from './support/app';
import { expect, test } from './support/test';

test('a couple’s first day: accounts, a plan and an expense survive a reload', async ({ app, page }) => {
  await app.onboard();
  await app.addAccount('Checking', '2,000');
  await app.addAccount('Card', '500', 'Credit card');
  await app.tab('Plan');
  await app.tap('Set amounts');
  await app.fill({ Groceries: '400' });
  await app.save();
  await app.addExpense('30', { account: 'Card', category: 'Groceries' });
  await app.tab('Home');
  await page.reload();
  await expect(app.id('net-worth')).toContainText('$1,470.00');
  await expect(app.id('closest')).toContainText(/Groceries.*\$370\.00 left/);
  await expect(app.id('cycle-card')).toContainText('10 days left');
});

test('restoring the starter household on a fresh install shows its balances', async ({ app }) => {
  await app.restoreSample('starter', { free: true });
  await expect(app.id('net-worth')).toContainText('$12,484.49');
  await app.tab('Accounts');
  await expect(app.id('account')).toContainText(['$4,607.55', '$8,800.00', '$923.06Owed']);
});

test('acceptance 1: a fresh install has empty tabs and no sample data', async ({ app }) => {
  await app.onboard();
  await expect(app.button('Add your first account')).toBeVisible();
  await app.tab('Accounts');
  await expect(app.text('No accounts yet').last()).toBeVisible();
  await expect(app.id('account')).toHaveCount(0);
  await app.tab('Activity');
  await expect(app.text('No activity yet')).toBeVisible();
  await app.tab('Goals');
  await expect(app.text('No goals yet').last()).toBeVisible();
});

test('acceptance 2: net worth is assets less what is owed', async ({ app }) => {
  await app.onboard();
  await app.addAccount('Checking', '2,000.00');
  await app.addAccount('Card', '500.00', 'Credit card');
  await app.tab('Home');
  await expect(app.id('net-worth')).toContainText('Net worth$1,500.00');
});

test('acceptance 3: an expense lowers the balance and is in Activity', async ({ app }) => {
  await app.onboard();
  await app.addAccount('Checking', '100.00');
  await app.addExpense('30.00');
  await expect(app.id('entry')).toContainText('−$30.00');
  await app.tab('Accounts');
  await expect(app.id('account')).toContainText('$70.00');
});

test('acceptance 4: searching "groc" lists only the Grocer entry', async ({ app }) => {
  await app.onboard();
  await app.addAccount('Checking', '100');
  await app.addExpense('10', { payee: 'Grocer' });
  await app.addExpense('20', { payee: 'Fuel' });
  await expect(app.id('entry')).toHaveCount(2);
  await app.fill({ Search: 'groc' });
  await expect(app.id('entry')).toHaveText([/Grocer/]);
});

test('acceptance 5: a correction changes the balance and keeps the original', async ({ app }) => {
  await app.onboard();
  await app.addAccount('Checking', '100');
  await app.addExpense('30');
  await app.id('entry').click();
  await app.tap('Correct');
  await app.fill({ Amount: '35' });
  await app.save();
  await expect(app.id('version')).toContainText(['$35.00Active', '$30.00Superseded']);
  await app.tap('Back');
  await app.tab('Accounts');
  await expect(app.id('account')).toContainText('$65.00');
});

test('acceptance 6: a monthly cycle anchored on the 31st starts on February’s last day', async ({ app }) => {
  await app.onboard({ today: '2026-02-10', cycle: 'Monthly', anchor: '2026-01-31' });
  await app.tab('Plan');
  await expect(app.id('cycle-dates')).toContainText('Jan 31 – Feb 27');
  await app.tap('Next cycle');
  await expect(app.id('cycle-dates')).toContainText('Feb 28 – Mar 30');
});

test('acceptance 9: a fourth account on the free tier opens the Upgrade sheet', async ({ app, page }) => {
  await app.restoreSample('starter', { free: true });
  await app.tab('Accounts');
  await app.tap('Add account');
  await expect(app.dialog).toContainText('3 of 3');

  // The core refuses it too, when the form is reached by its address.
  await page.goto('/account-form');
  await app.fill({ Name: 'Fourth' });
  await app.tap('Save');
  await expect(app.dialog).toContainText('the limit of 3 is reached');
  await page.goto('/accounts');
  await expect(app.id('account')).toHaveCount(3);
});

test('acceptance 11: an export restores on a fresh install with the same counts and balances', async ({
  app,
  page,
  browser,
}) => {
  await app.restoreSample('six-months');
  const exportFrom = async (device: App) => {
    await device.tap('Settings');
    const download = device.page.waitForEvent('download');
    await device.tap(/^Export/);
    expect((await download).suggestedFilename()).toBe('household-2026-06-24.json');
    return {
      ...JSON.parse(readFileSync(await (await download).path(), 'utf8')),
      exportedAt: '2026-06-24T12:00:00.000Z',
    };
  };
  const exported = await exportFrom(app);
  await expect(app.text('Last exported from this device on Jun 24, 2026')).toBeVisible();
  expect(exported).toEqual(sampleFile('six-months'));
  await page.close();

  const other = new App(await browser.newPage());
  await other.restore(exported, '2026-06-24');
  await expect(other.id('net-worth')).toContainText('$2,683.39');
  expect(await exportFrom(other)).toEqual(exported);
  await other.page.close();
});

test('acceptance 12: a file with schemaVersion 99 is refused and changes nothing', async ({ app, page }) => {
  await app.restoreSample('starter');
  await app.tap('Settings');
  await app.chooseFile(/^Import/, { ...sampleFile('six-months'), schemaVersion: 99 });
  await expect(app.dialog).toContainText('schemaVersion 99, which is newer');
  await page.goto('/');
  await expect(app.id('net-worth')).toContainText('$12,484.49');
});
