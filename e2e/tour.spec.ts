// Every screen and sheet outside goals and the review, checked by axe in each look.
import { sampleFile, SAMPLE_TODAY, type App } from './support/app';
import { inEachLook } from './support/looks';
import { expect, expectSound, test } from './support/test';

const STOPS: [name: string, address: string, act?: (app: App) => Promise<unknown>][] = [
  ['home', '/'],
  ['accounts', '/accounts'],
  ['account', '/account?id=card'],
  ['account-delete', '/account?id=card', (app) => app.tap('Delete account')],
  ['account-form', '/account-form?id=card'],
  ['activity', '/activity'],
  ['activity-dates', '/activity', (app) => app.tap('Dates')],
  ['entry', '/entry?id=t456'],
  ['entry-form', '/entry-form', (app) => app.tap('Save')],
  ['category-picker', '/entry-form', (app) => app.tap(/^Category:/)],
  ['date-picker', '/entry-form', (app) => app.tap(/^Date:/)],
  ['receipt', '/receipt', (app) => app.fill({ Merchant: 'Shop' }).then(() => app.tap('Next'))],
  ['plan', '/plan'],
  [
    'plan-cards',
    '/plan',
    (app) =>
      app
        .id('category-card')
        .nth(2)
        .evaluate((card) => card.scrollIntoView({ block: 'center' })),
  ],
  [
    'plan-donut',
    '/plan',
    (app) =>
      app
        .id('legend-row')
        .last()
        .evaluate((row) => row.scrollIntoView({ block: 'center' })),
  ],
  ['plan-copy', '/plan?day=2026-07-01', (app) => app.tap('Copy last plan')],
  ['plan-move', '/plan', (app) => app.tap('Move money')],
  ['plan-edit', '/plan-edit'],
  ['entries', '/entries?type=expense&from=2026-06-16&to=2026-06-30'],
  ['category', '/category?id=groceries'],
  ['category-trend', '/category?id=fun', (app) => app.page.getByRole('switch').scrollIntoViewIfNeeded()],
  ['categories', '/categories'],
  ['category-editor', '/categories', (app) => app.tap('Add category')],
  ['pay-cycle', '/pay-cycle'],
  ['settings', '/settings'],
  ['upgrade', '/settings', (app) => app.tap(/^Upgrade/)],
  [
    'import',
    '/settings',
    (app) => app.chooseFile(/^Import/, sampleFile('starter')).then(() => app.id('file-contents').waitFor()),
  ],
  ['erase', '/settings', (app) => app.tap('Erase all data')],
  ['household', '/household'],
  ['about', '/about'],
];

inEachLook((look) => {
  test('every screen opens by its address, fits the window and passes axe', async ({ app, page }) => {
    test.slow();
    await app.restore(look.file, SAMPLE_TODAY['six-months']);
    for (const [name, address, act] of STOPS) {
      await page.goto(address);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await act?.(app);
      await expectSound(page, `${look.name}-${name}`);
    }
  });

  test('the first launch and the empty screens pass axe', async ({ app, page }) => {
    await page.goto('/');
    await app.tap('Start planning');
    await expect(app.text('This can’t be left empty.')).toHaveCount(2);
    await expectSound(page, `${look.name}-empty-onboarding`);
    await app.onboard();
    for (const tab of ['Home', 'Accounts', 'Activity', 'Plan'] as const) {
      await app.tab(tab);
      await expectSound(page, `${look.name}-empty-${tab}`);
    }
  });
});

const GOAL_AND_REVIEW_SCREENS = {
  '/goal?id=trip': 'Autumn trip',
  '/goal-form?id=trip': 'Edit goal',
  '/goal-entry?id=g1': 'Contribution',
  '/goal-entry-form?goalId=trip': 'Add entry',
  '/upcoming?view=items': 'Upcoming',
  '/recurring?id=rent': 'Rent',
  '/recurring-form?id=rent': 'Edit recurring item',
  '/recurring-projection': 'Projected balances',
};

test('goal and review screens survive a reload, and Back then leads Home', async ({ app, page }) => {
  await app.restoreSample('six-months');
  for (const [address, title] of Object.entries(GOAL_AND_REVIEW_SCREENS)) {
    await page.goto(address);
    await expect(app.heading(title)).toBeVisible();
    await page.reload();
    await expect(app.heading(title)).toBeVisible();
    await app.tap('Back');
    await expect(app.id('net-worth'), address).toBeVisible();
  }
});

test('Back leads into the app from every screen that was opened by its address', async ({ app, page }) => {
  await app.restoreSample('six-months');
  const pushed = new Set(
    STOPS.map(([, address]) => address).filter((address) => !/^\/(accounts|activity|plan)?(\?|$)/.test(address)),
  );
  for (const address of [...pushed, '/entry?id=unknown', '/account', '/category?id=unknown&day=never']) {
    await page.goto(address);
    await app.tap('Back');
    await expect(page.getByRole('tab', { name: 'Home' }), address).toBeVisible();
  }
});

test('an unknown address says so, and leads Home', async ({ app, page }) => {
  await app.restoreSample('starter');
  await page.goto('/nowhere');
  await expect(app.heading('No such page')).toBeVisible();
  await expectSound(page, 'unknown-address');
  await app.tap(/Home/);
  await expect(app.id('net-worth')).toBeVisible();
});
