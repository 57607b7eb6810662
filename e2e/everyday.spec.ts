import { sampleFile } from './support/app';
import { expect, test } from './support/test';

test.describe('on a new household with checking at 100', () => {
  test.beforeEach(async ({ app }) => {
    await app.onboard();
    await app.addAccount('Checking', '100');
  });

  test('a card paid past zero reads "In credit", and a transfer leaves net worth alone', async ({ app }) => {
    await app.addAccount('Card', '-50', 'Credit card');
    await app.tab('Activity');
    await app.tap('Add transaction');
    await app.choose('Transfer');
    await app.fill({ Amount: '60' });
    await app.pick('To account', 'Checking');
    await app.tap('Save');
    await expect(app.text('can’t go to the account it comes from')).toBeVisible();
    await app.pick('To account', 'Card');
    await app.save();
    await app.tab('Accounts');
    await expect(app.id('account')).toContainText(['$40.00', '$10.00In credit']);
    await expect(app.id('net-worth')).toContainText('Net worth$50.00');
  });

  test('an unused account is deleted, and one with entries is archived instead', async ({ app }) => {
    await app.addExpense('5');
    await app.addAccount('Spare', '7', 'Savings');
    await app.id('account').filter({ hasText: 'Spare' }).click();
    await app.tap('Delete account');
    await app.dialog.getByRole('button', { name: 'Delete' }).click();
    await expect(app.id('account')).toHaveCount(1);

    await app.id('account').click();
    await expect(app.id('entry')).toContainText('−$5.00');
    await app.tap('Delete account');
    await app.dialog.getByRole('button', { name: 'Archive' }).click();
    await expect(app.text('Archived. Its balance still counts')).toBeVisible();
    await expect(app.id('balance')).toContainText('$95.00');
  });

  test('an everyday expense is an amount and an earlier payee, and a double tap saves once', async ({ app }) => {
    await app.addExpense('10', { payee: 'Úvěry Market', category: 'Groceries' });
    await app.tap('Add transaction');
    await app.fill({ Amount: '14,99' });
    await app.tap('Use Úvěry Market');
    await app.button('Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);
    await expect(app.id('entry')).toHaveText([/Úvěry MarketGroceries.*−\$14\.99/, /−\$10\.00/]);
    await app.fill({ Search: '%' });
    await expect(app.text('No entries match.')).toBeVisible();
    await app.fill({ Search: 'uvery groceries' });
    await expect(app.id('entry')).toHaveCount(2);
  });

  test('a bad amount is named at the field, and an early date is explained', async ({ app, page }) => {
    await app.tab('Activity');
    await app.tap('Add transaction');
    await app.tap('Save');
    for (const [typed, message] of [
      ['1.234', 'more decimal places'],
      ['0', 'above zero'],
      ['100000000000', 'too large'],
      ['12k', 'isn’t an amount'],
      ['', 'Enter an amount'],
    ]) {
      await app.fill({ Amount: typed });
      await expect(page.getByRole('alert')).toContainText(message);
    }
    await app.tap(/^Date:/);
    await app.id('day-2026-01-19').click();
    await expect(app.text('It counts in Spent but not in the balance.')).toBeVisible();
  });

  test('a form can be filled and saved with the keyboard alone', async ({ app, page }) => {
    await app.tab('Activity');
    await app.button('Add transaction').press('Enter');
    await expect(app.field('Amount')).toBeFocused();
    await page.keyboard.type('7.5');
    await page.getByRole('radio', { name: 'Partner B' }).press('Space');
    await app.button(/^Category:/).press('Enter');
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await app.button(/^Category:/).press('Space');
    await page.getByRole('radio', { name: 'Health' }).press('Enter');
    await app.button('Save').press('Enter');
    await expect(app.id('entry')).toContainText('HealthChecking−$7.50Partner B');
  });

  test('a digit typed the moment an amount field takes focus is kept', async ({ app, page }) => {
    await page.goto('/plan-edit');
    await app.field('Groceries').evaluate((input: HTMLInputElement) => {
      input.focus();
      document.execCommand('insertText', false, '7');
    });
    await page.waitForTimeout(100);
    await page.keyboard.type('.5');
    await expect(app.field('Groceries')).toHaveValue('7.5');
  });

  test('a sheet closes on a tap outside it', async ({ app, page }) => {
    await app.tab('Activity');
    await app.tap('Dates');
    await expect(app.dialog).toContainText('This pay cycle');
    await page.mouse.click(195, 150);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('a voided entry leaves the figures and is found through its chip', async ({ app, page }) => {
    await app.addExpense('30', { payee: 'Mistake' });
    await app.id('entry').click();
    await app.tap('Void');
    await app.tap('Void');
    await expect(app.id('version')).toContainText('Voided');
    await app.tap('Back');
    await expect(app.text('No activity yet')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Voided' }).click();
    await expect(app.id('entry')).toContainText('Mistake');
    await app.tab('Accounts');
    await expect(app.id('account')).toContainText('$100.00');
  });

  test('a receipt keeps what was typed, and saves only once its total matches', async ({ app }) => {
    await app.tab('Activity');
    await app.tap('Enter receipt');
    await app.tap('Next');
    await expect(app.text('can’t be left empty')).toBeVisible();
    await app.fill({ Merchant: 'Corner shop' });
    await expect(app.text('can’t be left empty')).toHaveCount(0);
    await app.tap('Next');
    await app.tap('Add a line');
    await app.tap('Add a line');
    await app.fill({
      'Item 1': 'Coffee',
      'Amount 1': '12.50',
      'Item 2': 'Stray',
      'Amount 2': '9',
      'Item 3': 'Coupon',
      'Amount 3': '-2',
    });
    await app.tap('Remove line 2');
    await app.tap('Next');
    await app.fill({ Tax: '1', Total: '12' });
    await app.tap('Next');
    await expect(app.text('The total is $0.50 more than the lines and tax.')).toBeVisible();
    await expect(app.text('Step 3 of 4')).toBeVisible();
    await app.tap('Back');
    await expect(app.field('Amount 2')).toHaveValue('-2.00');
    await app.tap('Next');
    await app.tap('Add an adjustment line');
    await app.tap('Next');
    await app.pick('Category', 'Groceries');
    await app.save();
    await app.id('entry').click();
    await expect(app.id('receipt')).toHaveText('Coffee$12.50Coupon−$2.00Adjustment$0.50Tax$1.00Total$12.00');
  });
});

test('chips narrow the feed, which loads further pages as it scrolls', async ({ app, page }) => {
  await app.restoreSample('six-months');
  await app.tab('Activity');
  await expect(async () => {
    await app.id('feed').hover();
    await page.mouse.wheel(0, 2500);
    await expect(app.text(/^\w+, Feb \d+$/).first()).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50] });
  expect(await app.id('entry').count()).toBeLessThan(120);

  await app.pick('Type', 'Income');
  await app.pick('Partner', 'Partner A');
  await app.pick('Account', 'Joint checking');
  await app.pick('Category', 'Pay');
  await app.tap('Dates');
  await app.tap('This month');
  await expect(app.id('entry')).toHaveText([/Pay \(A\)/, /Pay \(A\)/]);
});

test('settings relabel a currency, refuse other decimals and keep a partner who has entries', async ({ app }) => {
  await app.restoreSample('starter');
  await app.tap('Settings');
  await expect(app.text('The lock isn’t available in a browser.')).toBeVisible();
  await app.tap(/^Household/);
  await app.pick('Currency', 'JPY');
  await app.tap('Save');
  await expect(app.text('JPY has a different number of decimal places')).toBeVisible();
  await app.pick('Currency', 'EUR');
  await app.fill({ 'Second partner (optional)': '' });
  await app.tap('Save');
  await expect(app.text('can be renamed but not removed')).toBeVisible();
  await app.fill({ 'Second partner (optional)': 'Renamed' });
  await app.tap('Save');
  await app.dialog.getByRole('button', { name: 'Change currency' }).click();
  await app.tap(/^About/);
  await expect(app.text('Version 1.0.0')).toBeVisible();
  await expect(app.text('no financial advice')).toBeVisible();
  await app.tap('Back');
  await app.tap('Back');
  await expect(app.id('net-worth')).toContainText('€12,484.49');
});

test('an import says what would be lost, and replaces the plan only after ERASE', async ({ app, page }) => {
  await app.restoreSample('starter');
  await app.addExpense('5');
  await app.tab('Home');
  await app.tap('Settings');
  const broken = sampleFile('starter');
  broken.transactions[41].accountId = 'gone';
  await app.chooseFile(/^Import/, broken);
  await expect(app.dialog).toContainText('transactions[41].accountId: It refers to "gone"');

  await app.chooseFile('Choose another file', `\uFEFF${JSON.stringify(sampleFile('starter'), null, 4)}`);
  await expect(app.dialog).toContainText('1 record on this device is not in the file and would be lost.');
  const download = page.waitForEvent('download');
  await app.tap('Export mine first');
  expect((await download).suggestedFilename()).toBe('household-2026-01-20.json');
  await expect(app.button('Replace my plan')).toBeDisabled();
  await app.fill({ 'Type ERASE to confirm': 'ERASE' });
  await app.tap('Replace my plan');
  await expect(app.id('net-worth')).toContainText('$12,484.49');
});

test('a large import is read-only on the free tier, where the store is unavailable', async ({ app, page }) => {
  await app.restoreSample('six-months', { free: true });
  await expect(app.text('Read-only: this plan is over the free limits.')).toBeVisible();
  await app.tap('Upgrade');
  await app.tap('Unlock for life');
  await expect(app.text('Store unavailable, try again later.')).toBeVisible();
  await page.goto('/plan-edit');
  await app.fill({ Rent: '1' });
  await app.tap('Save');
  await expect(app.text('so it is read-only')).toBeVisible();
  await expect(app.field('Rent')).toHaveValue('1');
});

test('erasing returns to onboarding, leaves nothing readable in storage and keeps the purchase', async ({
  app,
  page,
}) => {
  const storageHolds = (text: string) =>
    page.evaluate(async (wanted) => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const handle of folder.values())
        if ((await (await (handle as FileSystemFileHandle).getFile()).text()).includes(wanted)) return true;
      return false;
    }, text);
  await app.restoreSample('six-months');
  await app.addExpense('5');
  await app.tab('Home');
  expect(await storageHolds('Vegetable box')).toBe(true);
  await app.tap('Settings');
  await app.tap('Erase all data');
  await expect(app.button('Erase everything')).toBeDisabled();
  await app.fill({ 'Type ERASE to confirm': 'ERASE' });
  await app.tap('Erase everything');
  await expect(app.button('Start planning')).toBeVisible();
  expect(await storageHolds('Vegetable box')).toBe(false);
  expect(await page.evaluate(() => localStorage.getItem('entitlement'))).toContain('"lifetime":true');
});
