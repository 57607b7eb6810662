import { sampleFile, type App } from './support/app';
import { expect, expectSound, test } from './support/test';

const card = (app: App, name: string) => app.id('category-card').filter({ hasText: name });

test.describe('with six months of history', () => {
  test.beforeEach(async ({ app }) => {
    await app.restoreSample('six-months');
    await app.tab('Plan');
  });

  test('the head shows what is left, and the arrows and Today move between cycles', async ({ app, page }) => {
    await expect(app.id('cycle-dates')).toHaveText('Jun 16 – Jun 30Day 9 of 15');
    await expect(app.id('planned')).toContainText('$1,364.00+$189.96 carried over');
    await expect(app.id('spent')).toContainText('$804.77');
    await expect(app.id('remaining')).toContainText('$749.19$693.19 after bills');
    await expect(app.id('per-day')).toContainText('$107.027 days left');
    await expect(app.id('income')).toContainText(
      /Jun 19.*\+\$1,680\.00Partner A.*Pay \(B\), month end.*Not yet planned.*\$1,526\.00/,
    );

    for (const dates of ['Jun 1 – Jun 15', 'May 16 – May 31', 'May 1 – May 15', 'Apr 24 – Apr 30']) {
      await app.tap('Previous cycle');
      await expect(app.id('cycle-dates')).toContainText(dates);
    }
    await page.reload();
    await expect(app.id('cycle-dates')).toHaveText('Apr 24 – Apr 30Finished · 7 days · Short cycle');
    await app.tap('Back to the current cycle');
    await expect(app.id('cycle-dates')).toContainText('Day 9 of 15');
  });

  test('cards show bills, carry-over and badges, and unplanned spending joins them', async ({ app }) => {
    await expect(card(app, 'Groceries')).toContainText(
      '$368.28 spent of $759.00$390.72 leftBills still due$56.00Left after bills$334.72',
    );
    await expect(card(app, 'Groceries').getByTestId('bar-pale')).toBeVisible();
    await expect(card(app, 'Groceries').getByTestId('bar-mark')).toBeVisible();
    await expect(card(app, 'Eating out')).toContainText(/Over.*\$51\.82 over/);
    await expect(card(app, 'Fun')).toContainText('$265.06 leftCarried over+$189.96');
    await expect(app.id('outside-spent')).toContainText(/Goal contributions.*Everyday card.*\$1,100\.00 still due/);

    await app.addExpense('118.23', { category: 'Transport' });
    await app.addExpense('12');
    await app.tab('Plan');
    await expect(card(app, 'Transport')).toContainText(/Near limit\$153\.00 spent/);
    await expect(card(app, 'Uncategorized')).toContainText(/Unplanned\$12\.00 spent/);
    await expect(app.id('spent')).toContainText('$935.00');
  });

  test('a refund goes back to its category and is not income', async ({ app }) => {
    await app.tap('Add transaction');
    await app.choose('Income');
    await app.fill({ Amount: '10' });
    await app.pick('Category', 'Groceries');
    await expect(app.text('This is a refund')).toBeVisible();
    await app.save();
    await expect(card(app, 'Groceries')).toContainText('$400.72 leftRefunds+$10.00');
    await expect(app.id('income')).toContainText('$1,680.00 received');
  });

  test('the donut’s shares add up to 100, and a slice or a partner opens its entries', async ({ app }) => {
    await expect(app.id('legend-row')).toContainText([
      'Groceries$368.2846%',
      'Eating out$276.8234%',
      '$95.0012%',
      '$34.774%',
      '$29.904%',
    ]);
    await expect(app.id('donut')).toHaveAttribute('aria-label', /^Spending of \$804\.77: Groceries \$368\.28, 46%/);
    await app.id('donut').click({ position: { x: 18, y: 120 } });
    await expect(app.id('donut')).toHaveText('Eating out$276.8234%');
    await app.tap('See entries for Eating out');
    await expect(app.heading('Eating out')).toBeVisible();
    await app.tap('Back');

    await app.choose('By partner');
    await app.id('legend-row').filter({ hasText: 'Partner B' }).click();
    await expect(app.text('Jun 16 – Jun 30 · Partner B')).toBeVisible();
    await expect(app.id('entry').first()).toContainText('Partner B');
    await expect(app.id('entry').filter({ hasNotText: 'Partner B' })).toHaveCount(0);
  });

  test('category detail has entries, shares, bills, six cycles and a pre-filled expense', async ({ app }) => {
    await card(app, 'Groceries').click();
    await expect(app.id('bills').getByText('Vegetable box')).toHaveCount(2);
    await expect(app.id('trend-cycle')).toHaveCount(6);
    await expect(app.id('trend-cycle').last()).toHaveAttribute(
      'aria-label',
      'Jun 16 – Jun 30: $368.28 spent of $759.00 planned',
    );
    await expect(app.id('legend-row').first()).toContainText('%');
    await app.tap('Add expense');
    await expect(app.button('Category: Groceries')).toBeVisible();
    await app.fill({ Amount: '1,72', Payee: 'Kiosk' });
    await app.save();
    await expect(app.id('entry').first()).toContainText('Kiosk');
    await expect(card(app, 'Groceries')).toContainText('$370.00 spent');
  });

  test('Edit plan keeps a running total, refuses bad amounts and asks before leaving', async ({ app, page }) => {
    await app.tap('Edit plan');
    await expect(app.id('plan-row').filter({ hasText: 'Rent' })).toContainText(
      'Last cycle: $1,900.00 planned, $1,900.00 spent',
    );
    await app.fill({ Rent: '2.000,00' });
    await expect(app.id('running-total')).toHaveText(
      'Planned$3,364.00 of $2,890.00 incomePlanned beyond income$474.00',
    );

    await app.fill({ Rent: '-5', Fun: '12x' });
    await app.tap('Save');
    await expect(page.getByRole('alert')).toHaveText([/can’t be negative/, /isn’t an amount/]);
    await app.tap('Back');
    await app.tap('Keep editing');
    await expect(app.field('Fun')).toHaveValue('12x');
    await page.goBack({ timeout: 1000 }).catch(() => 'the app holds the navigation');
    await app.tap('Discard');
    await expect(app.id('planned')).toContainText('$1,364.00');
  });

  test('an unplanned cycle is copied in two taps, with this cycle’s bills or as it was', async ({ app }) => {
    await app.tap('Next cycle');
    await app.tap('Copy last plan');
    await expect(app.id('copied-line').filter({ hasText: 'Rent' })).toContainText('Bills $0.00 → $1,900.00');
    await app.tap(/^Copy with this cycle’s bills/);
    await expect(card(app, 'Rent')).toContainText('spent of $1,900.00');
    await expect(card(app, 'Utilities')).toHaveCount(0);

    await app.tap('Previous cycle');
    await expect(app.id('cycle-dates')).toContainText('Jun 16');
    await app.tap('Edit plan');
    await app.tap('Copy last plan');
    await app.tap(/^Copy as it was/);
    await expect(app.field('Rent')).toHaveValue('1900.00');
  });

  test('Home follows the clock into a new cycle and offers the copy', async ({ app }) => {
    await app.tab('Home');
    await expect(app.id('cycle-card')).toContainText(/7 days left.*\$804\.77 spent of \$1,364\.00 planned/);
    await expect(app.id('closest')).toContainText(['Eating out', 'Utilities', 'Groceries']);
    await app.setToday('2026-07-01');
    await expect(app.id('cycle-card')).toContainText('15 days left');
    await app.tap('Copy last plan');
    await app.tap(/^Copy as it was/);
    await expect(app.id('cycle-card')).toContainText('of $1,364.00 planned');
  });

  test('money moves between categories, but no more than is planned', async ({ app }) => {
    await app.tap('Move money');
    await app.pick('From', 'Transport');
    await app.pick('To', 'Eating out');
    await app.fill({ Amount: '180.01' });
    await app.tap('Move');
    await expect(app.dialog).toContainText('Only $180.00 is planned there.');
    await app.fill({ Amount: '60' });
    await app.tap('Move');
    await expect(card(app, 'Eating out')).toContainText('of $285.00$8.18 left');
    await expect(card(app, 'Transport')).toContainText('of $120.00');
  });

  test('carry-over takes overspending into the next cycle', async ({ app }) => {
    await card(app, 'Eating out').click();
    await app.toggle('Carry over');
    await expect(app.text('has carried on since Jun 16, 2026')).toBeVisible();
    await app.tap('Next cycle');
    await expect(card(app, 'Eating out')).toContainText('Carried over−$51.82');
  });

  test('a change of cycle is previewed and leaves the past alone', async ({ app }) => {
    await app.tap('Edit plan');
    await app.tap(/Change the cycle type/);
    await app.choose('Weekly');
    await app.pickDate('Anchor date', '2026-07-03');
    await app.pickDate('Takes effect on', '2026-06-01');
    await expect(app.text('Finished cycles keep their dates')).toBeVisible();
    await app.pickDate('Takes effect on', '2026-07-01');
    await expect(app.id('previewed-cycle')).toContainText([
      /Jun 16 – Jun 30.*\$1,364\.00Planned/,
      /Jul 1 – Jul 2.*Short cycle/,
      /Jul 3 – Jul 9/,
    ]);
    await app.tap('Save');
    await expect(app.heading('Edit plan')).toBeVisible();
    await app.tap('Back');
    await expect(app.id('remaining')).toContainText('$749.19');
    await app.tap('Next cycle');
    await expect(app.id('cycle-dates')).toContainText('Jul 1 – Jul 2');
  });

  test('categories are added, archived and restored, and one in use keeps its kind', async ({ app, page }) => {
    await app.tap('Edit plan');
    await app.fill({ Fun: '111' });
    await app.tap('Manage categories');
    await app.tap('Add category');
    await app.fill({ Name: 'Pets' });
    await app.choose('Orange');
    await app.choose('Paw');
    await app.tap('Save');
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await app.tap(/Transport/);
    await expect(app.dialog).toContainText('its kind can’t change');
    await app.tap('Archive');
    await app.id('archived').getByText('Transport').click();
    await app.tap('Restore');
    await expect(app.id('archived')).toHaveCount(0);

    await app.tap('Back');
    await expect(app.field('Fun')).toHaveValue('111');
    await app.fill({ Pets: '20' });
    await app.save();
    await expect(card(app, 'Pets')).toContainText('$20.00 left');
  });
});

for (const count of [0, 1, 25]) {
  test(`the donut reads with ${count} categories`, async ({ app, page }) => {
    const file = sampleFile('starter');
    const colors = ['#3B82F6', '#14B8A6', '#F59E0B', '#EF4444', '#A855F7', '#65A30D', '#EC4899'];
    const categories = Array.from({ length: count }, (_, at) => ({
      ...file.categories[1],
      id: `c${at}`,
      name: `Category ${at + 1}`,
      color: colors[at % colors.length],
    }));
    const transactions = categories.map(({ id }, at) => ({
      ...file.transactions[0],
      id,
      type: 'expense',
      date: '2026-01-20',
      amount: 100 + at * at * 37,
      categoryId: id,
    }));
    await app.restore(
      { ...file, categories, transactions, receiptLines: [], allocations: [], recurring: [] },
      '2026-01-20',
    );
    await app.tab('Plan');
    await app.id('donut').evaluate((donut) => donut.scrollIntoView());
    await expect(app.id('legend-row')).toHaveCount(count);
    await expectSound(page, `donut-${count}`);
    const shares = (await app.id('legend-row').allTextContents()).map((text) =>
      Number(/\.\d\d(\d+)%$/.exec(text)?.[1]),
    );
    expect(shares.reduce((sum, share) => sum + share, 0)).toBe(count && 100);
  });
}
