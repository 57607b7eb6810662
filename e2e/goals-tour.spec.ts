import { SAMPLE_TODAY } from './support/app';
import { inEachLook } from './support/looks';
import { expect, expectSound, test } from './support/test';

inEachLook(({ name, file, typed }) => {
  test('goal screens are sound', async ({ app, page }) => {
    const look = (screen: string) => expectSound(page, `${name}-goals-${screen}`);
    const viewport = page.viewportSize()!;
    await app.restore(file, SAMPLE_TODAY['six-months']);
    await app.tab('Goals');
    await expect(app.id('total-saved')).toBeVisible();
    await look('list');
    await app.id('goal').first().click();
    await page.setViewportSize({ ...viewport, height: 2400 });
    await expect(app.id('goal-entry').first()).toBeVisible();
    await look('goal');
    await app.id('goal-entry').first().click();
    await page.setViewportSize(viewport);
    await app.tap('Void');
    await look('void');
    await app.tap('Cancel');
    await look('entry');
    await app.tap('Back');
    await app.tap('Goal options');
    await look('options');
    await app.tap('Close');
    await app.tap('Edit goal');
    await look('form');
    await app.tap('Back');

    for (const [screen, dollars] of Object.entries({ milestone: 1000, complete: 4000 })) {
      await app.tap('Contribute');
      await app.fill({ Amount: typed(dollars) });
      if (screen === 'milestone') await look('entry-form');
      await app.save();
      await expect(app.button('Done')).toBeVisible();
      await look(screen);
      await app.tap('Done');
      await expect(app.dialog).toHaveCount(0);
    }
  });

  test('empty goal screens are sound', async ({ app, page }) => {
    await app.onboard();
    await app.tap('Start a goal');
    await expectSound(page, `${name}-empty-goal-form`);
    await app.tap('Back');
    await app.tab('Goals');
    await expectSound(page, `${name}-empty-goals`);
    await app.tap('Add goal');
    await app.fill({ Name: 'Trip', 'Target amount': '1000' });
    await app.save();
    await app.id('goal').click();
    await expect(app.text('No entries yet')).toBeVisible();
    await expectSound(page, `${name}-empty-goal`);
  });
});
