import { sampleFile, SAMPLE_TODAY, type App } from './support/app';
import { inEachLook } from './support/looks';
import { expect, expectSound, test } from './support/test';

async function tour(app: App, look: string) {
  const check = (name: string) => expectSound(app.page, `${look}-upcoming-${name}`);
  await app.tap('Review');
  await check('review');
  await app.id('occurrence').first().click();
  await expect(app.button('Record now')).toBeVisible();
  await check('occurrence');
  await app.tap('Change date or amount');
  await check('adjust');
  await app.tap('Cancel');
  await app.tap('Link an entry');
  await check('link');
  await app.id('candidates').getByTestId('entry').first().click();
  await expect(app.button('Unlink entry')).toBeVisible();
  await check('recorded');
  await app.tap('Item details');
  await check('item');
  await app.tap('Edit');
  await check('form');
  await app.tap('Back');
  await app.tap('Back');
  await app.id('lowest').click();
  await check('projection');
  await app.tap('Back');
  await app.choose('Calendar');
  await check('calendar');
  await app.choose('All items');
  await check('items');
}

inEachLook(({ name, file }) => {
  test('every screen and sheet is sound', async ({ app }) => {
    await app.restore(file, SAMPLE_TODAY['six-months']);
    await tour(app, name);
  });

  test('an empty plan says what to do next', async ({ app, page }) => {
    await app.onboard();
    await app.tap('Review');
    for (const [view, text] of [
      ['Calendar', 'Nothing is due in this month.'],
      ['All items', 'No recurring items yet.'],
      ['Review', 'Nothing is coming up.'],
    ] as const) {
      await app.choose(view);
      await expect(app.text(text).last()).toBeVisible();
      await expectSound(page, `${name}-empty-upcoming-${view.replace(' ', '-')}`);
    }
    await app.tap('Add recurring item');
    await expectSound(page, `${name}-empty-upcoming-form`);
    await app.tap('Add your first account');
    await expect(app.field('Opening balance')).toBeVisible();
  });
});

test('500 items on a few days draw only the rows in view', async ({ app, page }) => {
  const file = sampleFile('starter');
  const rent = file.recurring.find(({ id }: { id: string }) => id === 'rent');
  file.recurring = Array.from({ length: 500 }, (_, n) => ({
    ...rent,
    id: `item-${n}`,
    name: `Bill ${n}`,
    frequency: 'biweekly',
    startDate: `2026-01-${20 + (n % 10)}`,
  }));
  await app.restore(file, SAMPLE_TODAY.starter);
  await app.tap('Review');
  await expect(app.id('before-payday')).toContainText('$950,000.00');
  await expect(app.id('occurrence').filter({ hasText: 'Bill 50' })).toHaveCount(1);
  expect(await app.id('occurrence').count()).toBeLessThan(40);
  await app.choose('Calendar');
  await expect(app.id('day-2026-01-21')).toHaveAccessibleName(/50 items/);
  await app.id('day-2026-01-21').click();
  await expect(app.id('occurrence').filter({ hasText: 'Bill 11' }).first()).toBeVisible();
  expect(await app.id('occurrence').count()).toBeLessThan(40);
  await expectSound(page, 'upcoming-crowded-calendar');
  await app.choose('All items');
  await app.fill({ 'Search items': 'bill 499' });
  await expect(app.id('item')).toHaveText([/Bill 499/]);
});
