import type { App } from './support/app';
import { expect, test } from './support/test';

/** Longer than the pause before a sheet opens. */
const QUIET_MS = 1000;

async function startGoal(app: App, saved?: string) {
  await app.onboard();
  await app.tab('Goals');
  await expect(app.text('No goals yet')).toBeVisible();
  await app.tap('Add goal');
  await app.fill({ Name: 'Trip', 'Target amount': '1000' });
  await app.save();
  await app.id('goal').click();
  if (saved) await enter(app, 'Contribute', saved);
}

async function enter(app: App, kind: 'Contribute' | 'Withdraw', amount: string, partner?: string) {
  await app.tap(kind);
  await app.fill({ Amount: amount });
  if (partner) await app.choose(partner);
  await app.save();
}

async function retarget(app: App, target: string) {
  await app.tap('Edit goal');
  await app.fill({ 'Target amount': target });
}

async function dismiss(app: App, ...texts: string[]) {
  for (const text of texts) await expect(app.dialog).toContainText(text);
  await app.tap('Done');
  await expect(app.dialog).toHaveCount(0);
}

async function expectQuiet(app: App, saved: string) {
  await expect(app.id('goal-hero')).toContainText(`${saved}of`);
  await app.page.waitForTimeout(QUIET_MS);
  await expect(app.dialog).toHaveCount(0);
}

// Tall enough for the list to draw the entries under a goal's summary.
test.use({ viewport: { width: 390, height: 1800 } });

test('acceptance 7: the 10% celebration shows once, and waits across a reload', async ({ app, page }) => {
  await startGoal(app, '90');
  await expectQuiet(app, '$90.00');
  await enter(app, 'Contribute', '20', 'Partner B');
  await expect(app.dialog.getByRole('alert')).toContainText('Trip reached 10%');
  await page.reload();
  await dismiss(app, 'Trip reached 10%', 'Partner B crossed it.', '$110.00 of $1,000.00 saved');
  await page.reload();
  await expectQuiet(app, '$110.00');
  await enter(app, 'Contribute', '1');
  await expectQuiet(app, '$111.00');
  await expect(app.id('milestone-10')).toContainText(
    'Reached Jan 20, 2026 by Partner B, against a target of $1,000.00',
  );
});

test('acceptance 8: a withdrawal above what is saved is refused and nothing is saved', async ({ app, page }) => {
  await startGoal(app, '50');
  await app.tap('Withdraw');
  await app.fill({ Amount: '60' });
  await expect(app.id('entry-preview')).toContainText('Only $50.00 is available to withdraw.');
  await app.tap('Save');
  await expect(page.getByRole('alert')).toHaveText('Only $50.00 is available to withdraw.');
  await app.choose('Contribution');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await app.tap('Back');
  await app.tap('Discard');
  await page.reload();
  await expect(app.id('goal-entry')).toHaveText([/\+\$50\.00/]);
  await enter(app, 'Withdraw', '50');
  await expect(app.id('goal-hero')).toContainText('$0.00of');
});

test('the form refuses bad amounts, previews, remembers the partner and saves once', async ({ app, page }) => {
  await startGoal(app);
  await enter(app, 'Contribute', '50', 'Partner A');
  await app.tap('Add entry');
  await expect(page.getByRole('radio', { name: 'Partner A' })).toBeChecked();
  const bad = { '': 'Enter an amount', '0': 'above zero', '1.2345': 'decimal places', abc: 'isn’t an amount' };
  for (const [Amount, message] of Object.entries(bad)) {
    await app.fill({ Amount });
    await app.tap('Save');
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(app.id('entry-preview')).toHaveCount(0);
  }
  await app.fill({ Amount: '5' });
  await expect(app.id('entry-preview')).toHaveText('New total$55.00 (5%)');
  await app.fill({ Amount: '550' });
  await expect(app.id('entry-preview')).toContainText('$600.00 (60%)This reaches the 10%, 25% and 50% milestones');
  await app.button('Save').dblclick();
  await dismiss(app, 'Trip reached 50%', '3 milestones at once: 10%, 25% and 50%');
  await expectQuiet(app, '$600.00');
  await expect(app.id('goal-entry')).toHaveCount(2);
});

test('corrections and voids keep their history and never take the total below zero', async ({ app, page }) => {
  const row = (hasText: string) => app.id('goal-entry').filter({ hasText });
  await startGoal(app, '50');
  await enter(app, 'Withdraw', '40');
  await row('Contribution').click();
  await app.tap('Void');
  await expect(app.text('withdrawals $40.00 above contributions. Only $10.00 is available.')).toBeVisible();
  await app.tap('Correct');
  await app.fill({ Amount: '30' });
  await app.tap('Save');
  await expect(page.getByRole('alert')).toContainText('withdrawals $10.00 above contributions');
  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.id('version')).toHaveText([/\$50\.00Active/]);
  await app.tap('Back');

  await row('Withdrawal').click();
  await app.tap('Correct');
  await app.fill({ Amount: '50.01' });
  await expect(app.id('entry-preview')).toContainText('Only $50.00 is available to withdraw.');
  await app.fill({ Amount: '45' });
  const correction = page.url();
  await app.save();
  await expect(app.id('version')).toHaveText([/\$45\.00Active/, /\$40\.00Superseded/]);
  await app.tap('Void');
  await expect(app.dialog).toContainText('The goal’s total becomes $50.00.');
  await app.tap('Void');
  await expect(app.id('version')).toHaveText([/\$45\.00Voided/, /\$40\.00Superseded/]);
  await expect(app.button('Correct')).toHaveCount(0);
  await app.tap('Back');
  await expect(row('Withdrawal')).toContainText('Corrected−$45.00Voided');
  await expect(app.id('goal-hero')).toContainText('$50.00of');
  await page.goto(correction);
  await expect(app.text('already been corrected or voided')).toBeVisible();
});

test('a milestone that progress falls below is noted, and never fires again', async ({ app }) => {
  await startGoal(app, '100');
  await dismiss(app, 'You crossed it together.');
  await app.id('goal-entry').click();
  await app.tap('Correct');
  await app.fill({ Amount: '10' });
  await app.save();
  await app.tap('Back');
  await expect(app.id('milestone-10')).toContainText('Progress has since fallen below it.');
  await expect(app.id('goal-hero')).toContainText('$90.00 to be back at 10%');
  await enter(app, 'Contribute', '100');
  await expectQuiet(app, '$110.00');
  await expect(app.id('milestone-10')).not.toContainText('fallen');
});

test('100% is celebrated bigger, only when met, and only once', async ({ app, page }) => {
  await startGoal(app, '999.99');
  await expect(app.id('confetti')).toBeVisible();
  await expect(app.id('trophy')).toHaveCount(0);
  await dismiss(app, 'Milestone reached', 'Trip reached 75%');
  await expect(page.getByRole('img', { name: '99% saved' })).toBeVisible();
  await enter(app, 'Contribute', '0.01');
  await expect(app.id('trophy')).toBeVisible();
  await dismiss(app, 'Goal complete', 'Trip reached 100%');
  await expect(app.id('goal-hero')).toContainText('CompletedTarget reached');

  await retarget(app, '1200');
  await app.save();
  await expect(app.id('goal-hero')).not.toContainText('Completed');
  await enter(app, 'Contribute', '200');
  await expectQuiet(app, '$1,200.00');
  await enter(app, 'Withdraw', '1200');
  await expect(app.id('goal-hero')).toContainText('CompletedTarget reached earlier');
});

test('a lower target warns first, then fires, without confetti under reduced motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await startGoal(app, '90');
  await retarget(app, '300');
  await expect(app.text('This reaches the 10% and 25% milestones')).toBeVisible();
  await app.save();
  await expect(app.dialog).toContainText('A change to the goal crossed it.');
  await expect(app.id('confetti')).toHaveCount(0);
  await page.keyboard.press('Escape');
  await expect(app.dialog).toHaveCount(0);
  await page.reload();
  await expectQuiet(app, '$90.00');
  await expect(app.id('milestone-25')).toContainText('against a target of $300.00');
});
