import { describe, expect, test } from 'vitest';
import * as core from '..';
import { generateHousehold } from '../../testing';
import { day, DiskFailure, draft, occurrenceKey, openFixture, sampleText, type Fixture } from '../../testing/fixture';
import { RELEASED_TODAY, releasedDatabase } from '../../testing/released';

async function released(): Promise<Fixture> {
  const app = await openFixture({ today: RELEASED_TODAY, household: null });
  await app.open(releasedDatabase());
  return app;
}

/** The schema and every row, the kept sums included. */
function everything({ memory: { sqlite } }: Fixture): unknown[] {
  const schema = sqlite.exec('SELECT type, name, sql FROM sqlite_schema ORDER BY name')[0]?.values ?? [];
  return schema.map(([type, name, sql]) => [sql, type === 'table' && sqlite.exec(`SELECT * FROM ${name}`)]);
}

const today = day(RELEASED_TODAY);
const mayRent = occurrenceKey('rent', '2026-05-01');
const expense = draft.entry('checking', 12_00, { categoryId: 'food' });
const names = { name: 'Ours', partnerAName: 'A', partnerBName: 'B', currency: 'EUR' };
const receipt = { ...expense, payee: 'Shop', lines: [{ description: 'Rice', amount: 900 }], tax: 100, total: 1000 };

const CHANGES: Record<string, (app: Fixture) => Promise<unknown>> = {
  changeHousehold: (app) => app.write(core.changeHousehold, names),
  noteLockSetting: (app) => app.planner.housekeep((scope) => core.noteLockSetting(scope, true)),
  saveAccount: (app) => app.write(core.saveAccount, draft.account()),
  setAccountArchived: (app) => app.write(core.setAccountArchived, 'card', true),
  removeAccount: (app) => app.write(core.removeAccount, 'savings'),
  addEntry: (app) => app.write(core.addEntry, expense, mayRent),
  addReceipt: (app) => app.write(core.addReceipt, receipt, 'Tax'),
  correctEntry: (app) => app.write(core.correctEntry, 'market', expense),
  voidEntry: (app) => app.write(core.voidEntry, 'march-rent'),
  saveCategory: (app) => app.write(core.saveCategory, draft.category('Fun')),
  setCategoryArchived: (app) => app.write(core.setCategoryArchived, 'food', true),
  setCarryOver: (app) => app.write(core.setCarryOver, 'housing', true),
  setPlannedAmounts: (app) => app.write(core.setPlannedAmounts, day('2026-04-01'), draft.plan({ food: 5, housing: 6 })),
  movePlanned: (app) =>
    app.write(core.movePlanned, today, { fromCategoryId: 'food', toCategoryId: 'housing', amount: 5 }),
  changePayCycle: (app) => app.write(core.changePayCycle, { cycleType: 'weekly', anchorDate: today, from: today }),
  saveGoal: (app) => app.write(core.saveGoal, draft.goal(270_00), 'trip'),
  setGoalArchived: (app) => app.write(core.setGoalArchived, 'trip', true),
  removeGoal: (app) => app.write(core.removeGoal, 'trip'),
  addGoalEntry: (app) => app.write(core.addGoalEntry, 'trip', draft.saving(800_00)),
  correctGoalEntry: (app) => app.write(core.correctGoalEntry, 'saved-2', draft.saving(600_00)),
  voidGoalEntry: (app) => app.write(core.voidGoalEntry, 'taken'),
  dismissCelebration: (app) =>
    app.planner.housekeep((scope) => core.dismissCelebration(scope, { milestoneIds: ['second-mark'] })),
  addRecurring: (app) => app.write(core.addRecurring, draft.item('checking', { secondStartDate: '2026-03-28' })),
  changeRecurring: (app) => app.write(core.changeRecurring, 'rent', draft.item('checking')),
  setPaused: (app) => app.write(core.setPaused, 'rent', true),
  endRecurring: (app) => app.write(core.endRecurring, 'rent'),
  removeRecurring: (app) => app.write(core.removeRecurring, 'rent'),
  linkEntry: (app) => app.write(core.linkEntry, mayRent, 'shop'),
  unlinkOccurrence: (app) => app.write(core.unlinkOccurrence, occurrenceKey('rent', '2026-03-01')),
  setSkipped: (app) => app.write(core.setSkipped, mayRent, true),
  adjustOccurrence: (app) => app.write(core.adjustOccurrence, mayRent, { due: day('2026-05-04'), amount: 5 }),
  import: (app) => app.importText(sampleText('starter')),
  erase: (app) => app.planner.erase(),
};

/** Fails the first statement, then the second and so on, until the change gets through. */
async function failEachStatement(app: Fixture, change: () => Promise<unknown>): Promise<void> {
  const before = everything(app);
  let [nth, failure]: [number, unknown] = [0, null];
  do {
    expect(everything(app)).toEqual(before);
    // The first change after opening has one statement more, which would shift the count.
    await app.planner.housekeep(async () => undefined);
    app.driver.failAt(++nth);
    failure = await change().then(
      () => null,
      (error: unknown) => error,
    );
    app.driver.failAt(null);
  } while (failure instanceof DiskFailure);
  expect(failure).toBeNull();
  expect(nth).toBeGreaterThan(3);
  expect(everything(app)).not.toEqual(before);
}

describe('a failed statement rejects the call and leaves the data as it was', { timeout: 60_000 }, () => {
  test.each(Object.entries(CHANGES))('%s', async (_, change) => {
    const app = await released();
    await failEachStatement(app, () => change(app));
  });

  test('setUpHousehold', async () => {
    const app = await openFixture({ household: null });
    const setup = { ...names, cycleType: 'weekly' as const, anchorDate: today };
    await failEachStatement(app, () => app.write(core.setUpHousehold, setup, [draft.category('Food')]));
  });
});

test('an import whose progress report throws changes nothing', async () => {
  const app = await released();
  const before = everything(app);
  const restoring = app.planner.restore(await core.readPlanFile(sampleText('starter'), today), (share) => {
    if (share > 0.7) throw new Error('The screen is gone');
  });
  await expect(restoring).rejects.toThrow('The screen is gone');
  expect(everything(app)).toEqual(before);
});

describe('on a full disk', { timeout: 60_000 }, () => {
  // The limit can't go below the file's size, so this leaves no room to grow.
  const fillDisk = (app: Fixture) => app.memory.exec('PRAGMA max_page_count = 1');

  test('every confirmed save stays, the failed one leaves no trace, and saving works once there is room', async () => {
    const app = await released();
    await fillDisk(app);
    const save = () => app.write(core.addEntry, { ...expense, note: 'n'.repeat(500) });
    let [saved, before] = [0, everything(app)];
    await expect(async () => {
      for (; saved < 50; saved++, before = everything(app)) await save();
    }).rejects.toThrow('full');
    expect(everything(app)).toEqual(before);

    await app.memory.exec('PRAGMA max_page_count = 100000');
    await save();
    await app.reopen();
    expect((await app.read(core.feedPage, { text: 'nnn' })).entries).toHaveLength(saved + 1);
  });

  test('a larger import is refused whole, and export and erase still work', async () => {
    const app = await released();
    const [before, exported] = [everything(app), await app.exportText()];
    await fillDisk(app);
    await expect(app.importText(JSON.stringify(generateHousehold(1, 'small', today)))).rejects.toThrow('full');
    expect(everything(app)).toEqual(before);
    expect(await app.exportText()).toBe(exported);
    await app.planner.erase();
    expect(await app.read(core.findHousehold)).toBeNull();
  });
});
