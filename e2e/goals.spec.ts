import { SAMPLE_TODAY, sampleFile, type App } from './support/app';
import { expect, test } from './support/test';

const starter = sampleFile('starter');

function goal(id: string, fields: object = {}) {
  return { ...starter.goals[1], id, name: id, targetAmount: 400_000, linkedAccountId: null, ...fields };
}

function entry(goalId: string, amount: number, date: string, fields: object = {}) {
  return { ...starter.goalEntries[0], id: `${goalId} ${date} ${amount}`, goalId, amount, date, ...fields };
}

/** Cycles are biweekly, and the current one runs from January 16 to 29. */
async function openGoals(app: App, goals: object[], goalEntries: object[], options?: { free: boolean }) {
  await app.restore({ ...starter, goals, goalEntries }, SAMPLE_TODAY.starter, options);
  await app.tab('Goals');
}

async function openGoal(app: App, name: string) {
  await app.id('goal').filter({ hasText: name }).click();
}

test('the list has totals, sections and ticked rings, and Home shows the rings', async ({ app }) => {
  await openGoals(
    app,
    [goal('Bikes', { status: 'completed', targetAmount: 50_000 }), goal('Trip'), goal('Piano', { status: 'archived' })],
    [
      entry('Bikes', 50_000, '2026-01-05'),
      entry('Trip', 90_000, '2026-01-16'),
      entry('Trip', 10_000, '2026-01-18', { kind: 'withdrawal' }),
      entry('Piano', 7_000, '2026-01-18'),
    ],
  );
  await expect(app.id('total-saved')).toContainText('$1,300.00');
  await expect(app.id('total-target')).toContainText('$4,500.00');
  await expect(app.id('saved-this-cycle')).toContainText('+$800.00');
  await expect(app.id('goal')).toHaveText([
    /20%Trip\$800\.00 of \$4,000\.00\$200\.00 to the 25% milestone/,
    /100%Bikes/,
  ]);
  const trip = app.id('goal').first();
  await expect(trip.getByTestId('ring-tick')).toHaveCount(5);
  const drawn = (arc: Element) => {
    const { strokeDashoffset, strokeDasharray } = getComputedStyle(arc);
    return 1 - parseFloat(strokeDashoffset) / parseFloat(strokeDasharray);
  };
  await expect.poll(() => trip.getByTestId('ring-arc').evaluate(drawn)).toBeCloseTo(0.2);
  await app.tap('Archived (1)');
  await app.tap('Completed (1)');
  await expect(app.id('goal').filter({ hasText: 'Piano' })).toBeVisible();
  await expect(app.id('goal').filter({ hasText: 'Bikes' })).toHaveCount(0);
  await app.tab('Home');
  await expect(app.id('home-goals').getByRole('img')).toHaveText(['20%', '100%']);
  await expect(app.dialog).toHaveCount(0);
});

test('a goal’s page gives the arithmetic of its date, pace, partners and linked account', async ({ app, page }) => {
  await openGoals(
    app,
    [
      goal('Trip', { targetDate: '2026-04-01', linkedAccountId: 'savings' }),
      goal('House', { targetAmount: 9_000_000, targetDate: '2026-01-19' }),
    ],
    [
      entry('Trip', 60_000, '2025-12-31'),
      entry('Trip', 45_000, '2026-01-10', { partner: 'b' }),
      entry('Trip', 5_000, '2026-01-15', { partner: 'b', kind: 'withdrawal' }),
      entry('House', 5_000_000, '2026-01-10'),
    ],
  );
  await openGoal(app, 'Trip');
  await expect(app.id('goal-timing')).toContainText('$3,000.00 left ÷ 6 pay cycles = $500.00 a cycle');
  // 400 in 20 days, so 3,000 takes 150 more.
  await expect(app.id('goal-timing')).toContainText('The pace so far would reach the target on Jun 19, 2026.');
  await expect(app.id('put-in-a')).toContainText('Partner A$600.00');
  await expect(app.id('put-in-b')).toContainText('Partner B$450.00 in · $50.00 out$400.00');
  await expect(
    page.getByRole('img', { name: /from \$600\.00 .* to \$1,000\.00 .* target is \$4,000\.00/ }),
  ).toBeVisible();
  await expect(app.id('linked-account')).not.toContainText('more than it holds');

  const balance = await app.id('linked-balance').innerText();
  await app.tap('Contribute');
  await app.fill({ Amount: '0.01' });
  await app.save();
  await expect(app.id('goal-timing')).toContainText('$2,999.99 left ÷ 6 pay cycles = $500.00 a cycle');
  await expect(app.id('linked-balance')).toHaveText(balance, { useInnerText: true });

  await app.tap('Back');
  await openGoal(app, 'House');
  await expect(app.id('goal-timing')).toContainText('The target date has passed, with $40,000.00 left.');
  await expect(app.id('goal-timing')).not.toContainText('pace');
  await app.tap('Edit goal');
  await app.pickDate('Target date', '2026-01-29');
  await expect(app.text('$40,000.00 left ÷ 1 pay cycle = $40,000.00 this cycle')).toBeVisible();
  await app.pick('Linked account', starter.accounts.find(({ id }: { id: string }) => id === 'savings').name);
  await app.save();
  await expect(app.id('linked-account')).toContainText('Saved in goals linked to it$51,000.01');
  await expect(app.id('linked-account')).toContainText('more than it holds');
});

test('goals are archived, restored and deleted, and deleting makes room on the free tier', async ({ app, page }) => {
  await openGoals(app, [goal('Trip'), goal('Piano')], [entry('Trip', 9_000, '2026-01-10')], { free: true });
  await app.tap('Add goal');
  await expect(app.dialog).toContainText('goals', { ignoreCase: true });
  await app.tap('Close');

  await openGoal(app, 'Trip');
  const address = page.url();
  await app.tap('Goal options');
  await app.tap(/Archive goal/);
  await expect(app.id('goal-hero')).toContainText('This goal is archived');
  await expect(app.button('Contribute')).toHaveCount(0);
  await app.tap('Restore goal');
  await expect(app.button('Contribute')).toBeVisible();
  await app.tap('Goal options');
  await app.tap(/Delete goal/);
  await app.tap('Delete');
  await expect(app.id('goal')).toHaveText([/Piano/]);
  await expect(app.id('total-saved')).toContainText('$0.00');

  await app.tap('Add goal');
  await app.tap('Save');
  await expect(page.getByRole('alert')).toHaveText(['This can’t be left empty.', 'Enter an amount.']);
  for (const gone of [
    address,
    '/goal',
    '/goal-form?id=Trip',
    '/goal-entry?id=x',
    '/goal-entry-form?goalId=Piano&id=x',
  ]) {
    await page.goto(gone);
    await expect(app.text('That record no longer exists.')).toBeVisible();
  }
});

test('100 goals and 5,000 entries draw only the rows in view', async ({ app, page }) => {
  const goals = Array.from({ length: 100 }, (_, n) => goal(`Fund ${n + 1}`, { targetAmount: 90_000_000 }));
  const dayOf = (n: number) => new Date(Date.UTC(2026, 0, 20 - n)).toISOString().slice(0, 10);
  await openGoals(
    app,
    goals,
    Array.from({ length: 5000 }, (_, n) => entry('Fund 1', 100, dayOf(n))),
  );
  const scrollTo = async (list: string, row: string) =>
    expect(async () => {
      await app.id(list).hover();
      await page.mouse.wheel(0, 700);
      await expect(app.text(row).last()).toBeAttached({ timeout: 300 });
    }).toPass({ intervals: [0], timeout: 30_000 });

  await scrollTo('goal-list', 'Fund 100');
  expect(await app.id('goal').count()).toBeLessThan(100);
  await app.tab('Home');
  await expect(app.id('home-goals')).toContainText('96 more');
  await app.id('home-goal').first().click();
  await expect(app.id('goal-hero')).toContainText('$5,000.00');
  await scrollTo('goal-page', 'Nov 21, 2025 · Partner A');
  expect(await app.id('goal-entry').count()).toBeLessThan(100);
});
