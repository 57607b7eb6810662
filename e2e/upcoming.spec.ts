import { sampleFile, SAMPLE_TODAY, type App } from './support/app';
import { expect, test } from './support/test';

const line = (app: App, name: string, detail = '') =>
  app.id('occurrence').filter({ hasText: name }).filter({ hasText: detail });
const day = (app: App, date: string) => app.id(`day-${date}`);

test('acceptance 10: a quarterly bill starting Jan 31 has a dot on April 30', async ({ app }) => {
  await app.onboard();
  await app.addAccount('Checking', '100');
  await app.tab('Home');
  await app.tap('Calendar');
  await app.tap('Add recurring item');
  await app.fill({ Name: 'Water', Amount: '138' });
  await app.choose('Quarterly');
  await app.pickDate('Start date', '2026-01-31');
  await app.save();
  await expect(day(app, '2026-01-31').getByTestId(/^dot-/)).toHaveCount(1);
  await app.tap('Next month');
  await expect(app.text('Nothing is due in this month.')).toBeVisible();
  await app.tap('Next month');
  await app.tap('Next month');
  await expect(day(app, '2026-04-30').getByTestId('dot-bill-upcoming')).toBeVisible();
  await expect(app.page.getByTestId(/^dot-/)).toHaveCount(1);
});

test('Home and the review list what is open, grouped around payday, and chips narrow it', async ({ app }) => {
  await app.restoreSample('six-months');
  const home = app.id('home-upcoming');
  await expect(home.getByTestId('occurrence')).toHaveText([
    /Vegetable box.*Jun 16.*Overdue/,
    /Card payment.*Tomorrow.*Partner A.*to Everyday card.*−\$1,100.00/,
    /Pay \(B\), month end.*\+\$1,210.00.*Expected/,
    /Vegetable box.*Jun 30.*Upcoming/,
    /Rent.*Jul 1/,
  ]);
  await expect(app.id('below-zero')).toHaveCount(0);
  await app.tap('1 overdue');

  await expect(app.id('before-payday')).toContainText('$1,100.00Next income: Jun 30');
  await expect(app.id('group-overdue')).toContainText('In $0.00Out $28.00Net −$28.00');
  await expect(app.id('group-beforePayday')).toContainText('Jun 24 – Jun 29In $0.00Out $1,100.00');
  await expect(app.id('group-restOfCycle')).toContainText('Jun 30In $1,210.00Out $28.00Net +$1,182.00');
  await expect(app.id('group-cycle').first()).toContainText('Jul 1 – Jul 15In $2,890.00Out $3,305.99Net −$415.99');

  await app.pick('Account', 'Car loan');
  await expect(line(app, 'Car loan payment').first()).toContainText('+$400.00');
  await expect(line(app, 'Rent')).toHaveCount(0);
  await app.pick('Kind', 'Subscriptions');
  await app.tap('Clear filters');
  await app.pick('Kind', 'Subscriptions');
  await app.pick('Partner', 'Partner A');
  await expect(app.id('occurrence').filter({ hasNotText: 'Film streaming' })).toHaveCount(0);
  await app.id('review').hover();
  await app.page.mouse.wheel(0, 5000);
  await expect(line(app, 'Film streaming', 'Jun 9, 2027')).toHaveCount(1);
  await expect(line(app, 'Film streaming', 'Jul 9, 2027')).toHaveCount(0);
});

test('Record now settles an occurrence once, at any amount, and voiding reopens it', async ({ app, page }) => {
  await app.restoreSample('six-months');
  await line(app, 'Vegetable box', 'Overdue').click();
  await app.tap('Record now');
  await expect(app.heading('Record Vegetable box')).toBeVisible();
  await expect(app.field('Amount')).toHaveValue('28.00');
  await expect(app.button('Account: Everyday card')).toBeVisible();
  await app.fill({ Amount: '31.50' });
  await app.save();
  await expect(line(app, 'Pay (A)')).toBeVisible();
  await expect(app.button('1 overdue')).toHaveCount(0);

  await page.goto('/entry-form?recurringId=veg&occurrenceDate=2026-06-16');
  await app.tap('Save');
  await expect(app.text('This one has already been recorded.')).toBeVisible();

  await page.goto('/recurring?id=veg');
  const recorded = app.id('item-date').filter({ hasText: 'Jun 16' });
  await expect(recorded).toContainText('Expected $28.00 · $3.50 more$31.50Recorded');
  await recorded.click();
  await expect(app.button('Record now')).toHaveCount(0);
  await app.dialog.getByTestId('entry').click();
  await app.tap('Void');
  await app.tap('Void');
  await expect(app.text('Voided').first()).toBeVisible();
  await app.tap('Back');
  await expect(recorded).toContainText('$28.00Overdue');
});

test('an occurrence is linked, skipped and changed on its own, and each can be undone', async ({ app }) => {
  await app.restoreSample('starter');
  await app.tap('Review');
  const today = line(app, 'Electricity', 'Due today');
  await today.click();
  await app.tap('Link an entry');
  const best = app.id('candidates').getByTestId('entry').first();
  await expect(best).toContainText(/Electricity.*Likely match/);
  await best.click();
  await expect(app.dialog).toContainText(/Recorded.*As expected/);
  await expect(today).toHaveCount(0);
  await app.tap('Unlink entry');
  await expect(today).toHaveCount(1);

  await app.tap('Skip this one');
  await expect(app.dialog).toContainText('Skipped');
  await expect(app.id('before-payday')).toContainText('$0.00');
  await app.tap('Undo skip');
  await expect(app.id('before-payday')).toContainText('$95.00');

  await app.tap('Change date or amount');
  await app.fill({ Amount: '0' });
  await app.tap('Save');
  await expect(app.dialog).toContainText('The amount must be above zero.');
  await app.fill({ Amount: '142' });
  await app.pickDate('Due date', '2026-01-05');
  await app.tap('Save');
  await expect(app.dialog).toContainText('That is before this item was tracked.');
  await app.pickDate('Due date', '2026-01-26');
  await app.tap('Save');
  await expect(app.dialog).toContainText('Usual amount$95.00');
  await expect(line(app, 'Electricity', 'Jan 26')).toContainText('changed−$142.00');
  await expect(app.id('before-payday')).toContainText('$142.00');
  await app.tap('Change date or amount');
  await app.tap('Use the usual date and amount');
  await expect(today).toContainText('−$95.00');
});

test('the projection states each lowest point, and Home mentions one below zero', async ({ app }) => {
  const file = sampleFile('starter');
  file.recurring.find(({ id }: { id: string }) => id === 'rent').amount = 770255;
  await app.restore(file, SAMPLE_TODAY.starter);
  await expect(app.id('below-zero')).toContainText('Joint checking goes below zero. Lowest: −\u2060$300.00 on Feb 1');
  await app.tap('Review');
  await expect(app.id('lowest')).toContainText('Lowest: −\u2060$300.00 on Feb 1');
  await app.id('lowest').click();
  await expect(app.text('Counts listed items and entries already made')).toBeVisible();
  const charts = app.id('projection');
  await expect(charts).toHaveText([
    /Joint checking.*Below zero.*−\u2060\$300.00 on Feb 1/,
    /Savings.*Lowest: \$8,800.00 on Jan 20/,
  ]);
  await app.choose('This cycle');
  await expect(charts.first()).toContainText(/Lowest: \$4,512.55 on Jan 20.*End of Jan 29/);
  await app.choose('90 days');
  await expect(charts.first().getByRole('img')).toHaveAccessibleName(/Jan 20 – Apr 20. Lowest: −\$4,335.10 on Apr 1/);
});

test('the calendar marks kinds, states, today and cycle starts, and acts on a day', async ({ app }) => {
  await app.restoreSample('six-months');
  await app.tap('Calendar');
  await expect(app.id('month-totals')).toHaveText('In $5,780.00Out $3,652.99Net +$2,127.01');
  await expect(app.id('calendar')).toContainText('SunMonTue');
  await expect(day(app, '2026-06-24')).toHaveAccessibleName(/Today/);
  await expect(day(app, '2026-06-16')).toHaveAccessibleName(/Cycle starts, Vegetable box \(Subscription, Overdue\)/);
  await expect(day(app, '2026-06-22').getByTestId('dot-bill-recorded')).toBeVisible();
  await expect(day(app, '2026-06-30').getByTestId('dot-income-upcoming')).toBeVisible();

  await day(app, '2026-06-30').click();
  await expect(app.id('occurrence')).toHaveCount(2);
  await line(app, 'Vegetable box').click();
  await app.tap('Skip this one');
  await app.tap('Close');
  await expect(day(app, '2026-06-30').getByTestId('dot-subscription-skipped')).toBeVisible();
  await expect(app.id('month-totals')).toContainText('Out $3,624.99');

  await day(app, '2026-06-27').click();
  await app.tap('Add an item on this day');
  await expect(app.button('Start date: Jun 27, 2026')).toBeVisible();
  await app.tap('Back');
  for (let month = 0; month < 13; month++) await app.tap('Next month');
  await expect(app.text('Items are listed 12 months ahead, up to Jun 24, 2027.')).toBeVisible();
  await app.tap('This month');
  await expect(day(app, '2026-06-24')).toBeVisible();
});

test.describe('in Britain', () => {
  test.use({ locale: 'en-GB' });

  test('the week starts on Monday, and a year passing records nothing', async ({ app, page }) => {
    await app.restoreSample('starter');
    await app.tap('Calendar');
    await expect(app.id('calendar')).toContainText('MonTueWedThuFriSatSun');
    await app.setToday('2027-01-20');
    await page.goto('/recurring?id=rent');
    await expect(app.id('item-date').filter({ hasText: 'Overdue' }).first()).toBeVisible();
    await expect(app.id('item-date').filter({ hasText: 'Recorded' })).toHaveCount(0);
    await page.goto('/accounts');
    await expect(app.text(/4,607.55/).first()).toBeVisible();
  });
});
