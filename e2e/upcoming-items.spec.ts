import type { MemoryNotifier } from '@planner/core';
import { sampleFile, SAMPLE_TODAY, type App } from './support/app';
import { expect, test } from './support/test';

declare const notifier: MemoryNotifier;

const item = (app: App, name: string) => app.id('item').filter({ hasText: name });

/** The pending reminders in the page, as "2026-01-31 9 Rent is due tomorrow", soonest first. */
function reminders(app: App, name = '') {
  return expect.poll(async () => {
    const all = await app.page.evaluate(() =>
      [...notifier.pending.values()].map(
        ({ date, title }) => `${date.toLocaleDateString('sv')} ${date.getHours()} ${title}`,
      ),
    );
    return all.filter((text) => text.includes(name)).sort();
  });
}

const timesAsked = (app: App) =>
  app.page.evaluate(() => notifier.calls.filter((call) => call === 'requestPermission').length);

async function openItems(app: App) {
  await app.tap('Review');
  await app.choose('All items');
}

test('All items gives equivalents, subscription costs by partner and price changes', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 1800 });
  await app.restoreSample('six-months');
  await openItems(app);
  await page.reload();
  await expect(app.id('subscription-costs')).toContainText('Per month$139.32Per year$1,671.88');
  await expect(app.id('share')).toHaveText([
    'Partner A$17.99 a month · $215.88 a year',
    'Joint$121.33 a month · $1,456.00 a year',
  ]);
  await expect(item(app, 'Water')).toContainText('Quarterly · next Jul 31 · Joint$138.00$46.00 a month$552.00 a year');
  await expect(item(app, 'Gym')).toContainText('Paused');
  await expect(app.id('price-change').first()).toContainText(
    'Film streaming: $30.00 more a year$15.49 → $17.99 · from May 1',
  );
});

test('an item is repriced from a date, paused, resumed, ended and deleted', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 1800 });
  await app.restoreSample('six-months');
  await openItems(app);
  await item(app, 'Rent').click();
  await app.tap('Edit');
  await app.fill({ Amount: '2000' });
  await app.pickDate('New amount from', '2026-08-01');
  await app.save();
  await expect(app.id('price-change').first()).toContainText('$1,200.00 more a year$1,900.00 → $2,000.00 · from Aug 1');
  const dates = app.id('item-date');
  for (const [date, amount] of [
    ['Mar 1', '$1,800.00'],
    ['Jun 1', '$1,900.00'],
    ['Jul 1', '$1,900.00'],
    ['Aug 1', '$2,000.00'],
  ] as const)
    await expect(dates.filter({ hasText: date })).toContainText(amount);

  await reminders(app, 'Rent').not.toEqual([]);
  await app.tap('Pause');
  await expect(app.id('next-due')).toContainText('None');
  await reminders(app, 'Rent').toEqual([]);
  await app.tap('Resume');
  await expect(app.id('next-due')).toContainText('Jul 1');
  await app.tap('End');
  await app.tap('End');
  await expect(app.text('Ended on Jun 24, 2026.')).toBeVisible();
  await expect(dates).toHaveCount(6);
  await app.tap('Back');
  await expect(item(app, 'Rent')).toContainText('Ended');

  await item(app, 'Vegetable box').click();
  await app.tap('Pause');
  await expect(app.dialog).toContainText('Its overdue date leaves the review');
  await app.tap('Cancel');
  await app.tap('Delete');
  await app.tap('Delete');
  await expect(item(app, 'Water')).toBeVisible();
  await expect(item(app, 'Vegetable box')).toHaveCount(0);
  await reminders(app, 'Vegetable box').toEqual([]);

  for (const route of ['/recurring?id=veg', '/recurring', '/recurring-form?id=unknown']) {
    await page.goto(route);
    await expect(app.text('That record no longer exists.')).toBeVisible();
  }
});

test('the form previews its dates and makes two items of twice a month', async ({ app }) => {
  await app.restore({ ...sampleFile('starter'), recurring: [] }, SAMPLE_TODAY.starter);
  await openItems(app);
  await app.tap('Add recurring item');
  await app.choose('Income');
  await app.fill({ Name: 'Tutoring', Amount: '200' });
  await app.pick('Account', 'Savings');
  await app.pickDate('Start date', '2026-01-31');
  const preview = app.id('next-date');
  await expect(preview).toHaveText([
    'Sat, Jan 31',
    'Sat, Feb 28',
    'Tue, Mar 31',
    'Thu, Apr 30',
    'Sun, May 31',
    'Tue, Jun 30',
  ]);
  await app.pickDate('Start date', '2026-02-15');
  await app.toggle('Twice a month');
  await app.pickDate('Second start date', '2026-03-15');
  await app.tap('Save');
  await expect(app.text('Choose a different day of the month.')).toBeVisible();
  await app.pickDate('Second start date', '2026-02-20');
  await app.toggle('Second one on the last day of the month');
  await app.pick('On a weekend', 'Friday before');
  await expect(preview).toHaveText([
    'Fri, Feb 13',
    'Fri, Feb 27',
    'Fri, Mar 13',
    'Tue, Mar 31',
    'Wed, Apr 15',
    'Thu, Apr 30',
  ]);
  await app.save();
  await expect(item(app, 'Tutoring')).toHaveText([/next Feb 13/, /next Feb 27/]);
  expect(await timesAsked(app)).toBe(0);
});

test('bad input gets a message at its field, and an old start brings no overdue rows', async ({ app }) => {
  await app.restoreSample('starter');
  await app.tap('Review');
  await app.tap('Add recurring item');
  await app.tap('Save');
  const errors = app.page.getByRole('alert').filter({ visible: true });
  await expect(errors).toHaveText(['This can’t be left empty.', 'Enter an amount.', 'Choose an account.']);
  await app.fill({ Name: 'Card payment', Amount: '300' });
  await app.pick('Account', 'Joint checking');
  await app.pick('Pays to', 'Joint checking');
  await app.pickDate('Start date', '2019-03-22');
  await app.pickDate('End date', '2019-03-01');
  await app.tap('Save');
  await expect(errors).toHaveText([
    'The end can’t be before the start.',
    'Money can’t go to the account it comes from.',
  ]);
  await app.pickDate('End date', '2030-01-01');
  await app.pick('Pays to', 'Everyday card');
  await expect(errors).toHaveCount(0);
  await app.save();
  await expect(app.id('overdue')).toContainText('Nothing missed');

  await app.id('occurrence').filter({ hasText: 'Card payment' }).filter({ hasText: 'Jan 22' }).click();
  await app.tap('Record now');
  await expect(app.page.getByRole('radio', { name: 'Transfer' })).toBeChecked();
  await expect(app.button('To account: Everyday card')).toBeVisible();
});

test('a sixth item on the free tier opens the Upgrade sheet', async ({ app }) => {
  await app.restoreSample('starter', { free: true });
  await app.tap('Review');
  await app.tap('Add recurring item');
  await expect(app.dialog).toContainText('the limit of 5 is reached');
  await expect(app.field('Name')).toHaveCount(0);
});

test('at the transaction limit, Record now opens the Upgrade sheet over the occurrence', async ({ app }) => {
  const file = sampleFile('starter');
  const active = file.transactions.filter(({ status }: { status: string }) => status === 'active');
  for (let count = active.length; count < 150; count++)
    file.transactions.push({ ...active[0], id: `filler-${count}`, recurringId: null, occurrenceDate: null });
  await app.restore(file, SAMPLE_TODAY.starter, { free: true });
  await app.id('occurrence').first().click();
  await app.tap('Record now');
  await expect(app.dialog).toContainText('the limit of 150 is reached');
  await app.tap('Close');
  await expect(app.button('Record now')).toBeVisible();
});

test('reminders follow every change, and permission is asked once', async ({ app, page }) => {
  await app.onboard();
  await app.addAccount('Checking', '100');
  await app.tab('Home');
  await app.tap('Add a bill or income');
  await app.fill({ Name: 'Rent', Amount: '1900' });
  await app.pickDate('Start date', '2026-02-01');
  await app.pickDate('End date', '2026-04-01');
  expect(await timesAsked(app)).toBe(0);
  await app.save();
  const [february, march, april] = ['2026-01-31', '2026-02-28', '2026-03-31'].map(
    (day) => `${day} 9 Rent is due tomorrow`,
  );
  await reminders(app).toEqual([february, march, april]);
  expect(await timesAsked(app)).toBe(1);

  await app.id('occurrence').first().click();
  await app.tap('Record now');
  await app.save();
  await reminders(app).toEqual([march, april]);
  await app.id('occurrence').first().click();
  await app.tap('Skip this one');
  await reminders(app).toEqual([april]);
  await app.tap('Item details');
  await app.tap('Edit');
  await app.pick('Reminder', '3 days before');
  await app.save();
  await reminders(app).toEqual(['2026-03-29 9 Rent is due on Apr 1']);
  expect(await timesAsked(app)).toBe(1);

  await page.reload();
  await expect(app.heading('Rent')).toBeVisible();
  await reminders(app).toEqual(['2026-03-29 9 Rent is due on Apr 1']);
});

test('an import schedules the nearest 50 reminders, and erasing cancels them', async ({ app, page }) => {
  await app.restoreSample('six-months');
  await reminders(app).toHaveLength(50);
  expect(await timesAsked(app)).toBe(1);
  await reminders(app).toContain('2026-06-29 9 Vegetable box is due tomorrow');
  await reminders(app, 'Pay (').toEqual([]);
  await reminders(app, '$').toEqual([]);
  await page.goto('/settings');
  await reminders(app).toHaveLength(50);
  await app.tap(/^Erase all data/);
  await app.fill({ 'Type ERASE to confirm': 'ERASE' });
  await app.tap('Erase everything');
  await reminders(app).toEqual([]);
});
