import { sampleFile } from './support/app';
import { expect, expectSound, test } from './support/test';

test('a new couple lives through two pay cycles', async ({ app, page }) => {
  const addItem = async (
    kind: string,
    name: string,
    amount: string,
    frequency: string,
    start: string,
    category: string,
  ) => {
    await app.tap('Add recurring item');
    await app.choose(kind);
    await app.fill({ Name: name, Amount: amount });
    await app.choose(frequency);
    await app.pickDate('Start date', start);
    await app.pick('Category', category);
    await app.save();
  };
  const record = async (name: string) => {
    await app.id('occurrence').filter({ hasText: name }).first().click();
    await app.tap('Record now');
    await app.save();
  };

  await app.onboard({ today: '2026-01-16' });
  await app.addAccount('Checking', '300');
  await app.tab('Home');
  await app.tap('Review');
  await addItem('Income', 'Wages', '2,000', 'Biweekly', '2026-01-16', 'Pay');
  await addItem('Bill', 'Rent', '1,200', 'Monthly', '2026-02-01', 'Housing');
  await app.tap('Back');
  await record('Wages');
  await app.tap('Set amounts');
  await app.fill({ Groceries: '400', Fun: '100' });
  await expect(app.id('running-total')).toContainText('Not yet planned$1,500.00');
  await app.save();

  await app.setToday('2026-01-25');
  await expect(app.id('cycle-card')).toContainText('5 days left');
  await app.addExpense('380', { payee: 'Market', category: 'Groceries' });
  await app.addExpense('40', { payee: 'Cinema', category: 'Fun' });
  await app.tab('Plan');
  await expect(app.id('per-day')).toContainText('$16.00');
  await app.id('category-card').filter({ hasText: 'Fun' }).click();
  await app.toggle('Carry over');
  await expect(page.getByRole('switch')).toBeChecked();
  await app.tap('Back');
  await app.tap('Next cycle');
  await expectSound(page, 'two-cycles-ahead');
  for (const dates of ['Jan 16 – Jan 29', 'Jan 2 – Jan 15']) {
    await app.tap('Previous cycle');
    await expect(app.id('cycle-dates')).toContainText(dates);
  }

  await app.setToday('2026-02-02');
  await app.tab('Home');
  await expect(app.button('2 overdue')).toBeVisible();
  await expectSound(page, 'two-cycles-payday');
  await app.tap('Copy last plan');
  await app.tap(/^Copy with this cycle’s bills/);
  await expect(app.id('cycle-card')).toContainText('$560.00 after bills');
  await record('Wages');
  await expect(app.button('1 overdue')).toBeVisible();
  await record('Rent');
  await expect(app.id('net-worth')).toContainText('Net worth$2,680.00');
  await expectSound(page, 'two-cycles-settled');

  // Home's card opens the current cycle, whichever one the Plan tab was left on.
  await app.id('cycle-card').click();
  await expect(app.id('cycle-dates')).toContainText('Jan 30 – Feb 12');
  await expect(app.id('remaining')).toContainText('$560.00');
  await expect(app.id('planned')).toContainText('$1,700.00+$60.00 carried over');
});

test('records whose ids mean something in an address still open, and survive a reload', async ({ app, page }) => {
  const odd = 'a/b?c=d&e#f%20 +é';
  await app.restore(
    JSON.parse(
      JSON.stringify(sampleFile('starter'))
        .replaceAll('"checking","', `"${odd}","`)
        .replaceAll(`"kind":"${odd}"`, '"kind":"checking"'),
    ),
    '2026-01-20',
  );
  await app.tab('Accounts');
  await app.id('account').first().click();
  await expect(app.id('balance')).toContainText('$4,607.55');
  await page.reload();
  await expect(app.id('balance')).toContainText('$4,607.55');
});
