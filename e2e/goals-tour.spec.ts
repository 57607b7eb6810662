import { SAMPLE_TODAY, sampleFile } from './support/app';
import { expect, expectSound, test } from './support/test';

const sample = sampleFile('six-months');
const [trip, fund] = sample.goals;
const goals = [
  trip,
  fund,
  { ...fund, id: 'bikes', name: 'Two bikes', targetAmount: 90_000, status: 'completed', linkedAccountId: null },
  { ...fund, id: 'piano', name: 'Piano', status: 'archived' },
];
const goalEntries = [...sample.goalEntries, { ...sample.goalEntries[0], id: 'bikes', goalId: 'bikes', amount: 90_000 }];
const usual = { ...sample, goals, goalEntries };

const HUGE = 2_000_000;
const extreme = {
  ...sample,
  household: { ...sample.household, currency: 'JPY', partnerAName: 'The first partner, whose name is so long' },
  goals: goals.map((goal) => ({
    ...goal,
    name: `${goal.name}, with a very long name on it`.slice(0, 40),
    targetAmount: goal.targetAmount * HUGE,
  })),
  goalEntries: goalEntries.map((entry) => ({ ...entry, amount: entry.amount * HUGE })),
};

const TOURS = [
  { name: 'light', colorScheme: 'light', width: 390, height: 844, file: usual, nudge: '1000', rest: '4000' },
  {
    name: 'narrow',
    colorScheme: 'dark',
    width: 320,
    height: 568,
    file: extreme,
    nudge: '200000000000',
    rest: '800000000000',
  },
] as const;

for (const { name, colorScheme, width, height, file, nudge, rest } of TOURS) {
  test(`goal screens are sound: ${name}`, async ({ app, page }) => {
    const look = (screen: string) => expectSound(page, `goals-${name}-${screen}`);
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await app.restore(file, SAMPLE_TODAY['six-months']);
    await app.tab('Goals');
    await expect(app.id('total-saved')).toBeVisible();
    await look('list');
    await app.id('goal').first().click();
    await page.setViewportSize({ width, height: 2000 });
    await expect(app.id('goal-entry').first()).toBeVisible();
    await look('goal');
    await app.id('goal-entry').first().click();
    await page.setViewportSize({ width, height });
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

    for (const [screen, Amount] of Object.entries({ milestone: nudge, complete: rest })) {
      await app.tap('Contribute');
      await app.fill({ Amount });
      if (screen === 'milestone') await look('entry-form');
      await app.save();
      await expect(app.button('Done')).toBeVisible();
      await look(screen);
      await app.tap('Done');
      await expect(app.dialog).toHaveCount(0);
    }
  });
}

test('goal screens are sound: empty, on a wide window', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.onboard();
  await app.tap('Start a goal');
  await expectSound(page, 'goals-wide-form');
  await app.tap('Back');
  await app.tab('Goals');
  await expectSound(page, 'goals-wide-empty');
  await app.tap('Add goal');
  await app.fill({ Name: 'Trip', 'Target amount': '1000' });
  await app.save();
  await app.id('goal').click();
  await expect(app.text('No entries yet')).toBeVisible();
  await expectSound(page, 'goals-wide-goal');
});
