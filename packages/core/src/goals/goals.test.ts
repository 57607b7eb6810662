import { describe, expect, test } from 'vitest';
import * as core from '..';
import { day, draft, openHome, type Changes } from '../../testing/fixture';

async function openGoal(target = 1000_00, changes?: Changes<core.GoalDraft>) {
  const home = await openHome();
  const { app } = home;
  const goal = await home.add.goal(target, changes);
  const story = async () => (await app.read(core.goalStory, goal))!;
  return {
    ...home,
    goal,
    story,
    status: async () => (await story()).goal.status,
    save: (signed: number, details?: Changes<core.GoalEntryDraft>) => home.add.saving(goal, signed, details),
    correct: (id: string, signed: number) => app.write(core.correctGoalEntry, id, draft.saving(signed)),
    retarget: (amount: number) => app.write(core.saveGoal, draft.goal(amount), goal),
    /** The percents on the pending sheet, which is then dismissed. */
    async celebrate() {
      const sheet = await app.read(core.pendingCelebration);
      if (sheet) await app.write(core.dismissCelebration, sheet);
      return sheet?.percents ?? null;
    },
  };
}

describe('milestones', () => {
  test('10% is celebrated once, and nothing re-arms it', async () => {
    const { save, correct, celebrate } = await openGoal();
    await save(90_00);
    expect(await celebrate()).toBeNull();
    const crossing = await save(20_00);
    expect(await celebrate()).toEqual([10]);
    await save(1_00);
    await correct(await correct(crossing, 2_00), 20_00);
    expect(await celebrate()).toBeNull();
  });

  test('5% to 60% is three events and one sheet, pending across a restart until dismissed', async () => {
    const { app, save, celebrate } = await openGoal();
    await save(50_00);
    await save(550_00, { partner: 'b' });
    await app.reopen();
    expect(await app.read(core.pendingCelebration)).toMatchObject({
      saved: 600_00,
      top: { percent: 50, partner: 'b', targetAmount: 1000_00, reachedAt: app.now.toISOString() },
    });
    expect(await celebrate()).toEqual([10, 25, 50]);
    await app.reopen();
    expect(await celebrate()).toBeNull();
  });

  test('dismissing a sheet spares a milestone crossed while it was up', async () => {
    const { app, save, celebrate } = await openGoal();
    await save(100_00);
    const sheet = await app.read(core.pendingCelebration);
    await save(150_00);
    await app.write(core.dismissCelebration, sheet!);
    expect(await celebrate()).toEqual([25]);
  });

  test('lowering the target fires what is newly crossed', async () => {
    const { save, retarget, celebrate, story } = await openGoal();
    await save(100_00);
    await celebrate();
    await retarget(200_00);
    expect(await celebrate()).toEqual([25, 50]);
    expect((await story()).steps.map(({ event }) => event?.targetAmount)).toEqual([
      1000_00,
      200_00,
      200_00,
      undefined,
      undefined,
    ]);
  });

  test('an import records passed milestones silently', async () => {
    const { app, save, celebrate, story } = await openGoal();
    await save(300_00);
    await app.importText(JSON.stringify({ ...JSON.parse(await app.exportText()), milestones: [] }));
    await save(1_00);
    expect([(await story()).reached, await celebrate()]).toEqual([[10, 25], null]);
  });

  test('the form can tell what an entry will cross, and whose the last one was', async () => {
    const { app, goal, save } = await openGoal();
    expect((await app.read(core.goalEntryBasis, goal))?.lastPartner).toBe('joint');
    const id = await save(100_00, { partner: 'b' });
    const entry = { kind: 'contribution', amount: 450_00 } as const;
    const [adding, correcting] = [
      await app.read(core.goalEntryBasis, goal),
      await app.read(core.goalEntryBasis, goal, id),
    ];
    expect(adding?.lastPartner).toBe('b');
    expect(core.goalEntryOutcome(adding!, entry)).toMatchObject({ saved: 550_00, crosses: [25, 50], refusal: null });
    expect(core.goalEntryOutcome(correcting!, entry)).toMatchObject({ saved: 450_00, crosses: [25] });
  });
});

describe('completion', () => {
  test('lasts when the money is spent, through a later correction and through the archive', async () => {
    const { app, goal, save, correct, status } = await openGoal();
    await save(1000_00);
    await correct(await save(-1000_00), -900_00);
    expect(await status()).toBe('completed');
    await app.write(core.setGoalArchived, goal, true);
    await app.write(core.setGoalArchived, goal, false);
    expect(await status()).toBe('completed');
  });

  test.each(['correction', 'void', 'raised target'])(
    'is undone by a %s, and comes back with no second sheet',
    async (undo) => {
      const { app, save, correct, retarget, status, celebrate } = await openGoal();
      const id = await save(1000_00);
      await celebrate();
      if (undo === 'correction') await correct(id, 999_99);
      else await (undo === 'void' ? app.write(core.voidGoalEntry, id) : retarget(1000_01));
      expect(await status()).toBe('active');
      await save(1000_00);
      expect([await status(), await celebrate()]).toEqual(['completed', null]);
    },
  );
});

describe('never below zero', () => {
  test('a withdrawal above what is saved is refused, and its correction is checked without it', async () => {
    const { save, correct, refused, story } = await openGoal();
    await save(50_00);
    const refusal = { problem: 'withdrawalTooLarge', at: 'amount', amount: 50_00 };
    expect(await refused(() => save(-60_00))).toEqual(refusal);
    const id = await save(-40_00);
    expect(await refused(() => correct(id, -50_01))).toEqual(refusal);
    await correct(id, -50_00);
    expect((await story()).saved).toBe(0);
  });

  test('a void or correction that leaves withdrawals above contributions names the shortfall', async () => {
    const { app, save, correct, refused } = await openGoal();
    const id = await save(500_00);
    await save(-400_00);
    expect(await refused(() => app.write(core.voidGoalEntry, id))).toEqual({
      problem: 'goalShortfall',
      amount: 400_00,
      available: 100_00,
    });
    expect(await refused(() => correct(id, 350_00))).toMatchObject({
      problem: 'goalShortfall',
      at: 'amount',
      amount: 50_00,
    });
  });

  test('an imported total below zero shows as 0, and can only rise', async () => {
    const { app, save, story, refused } = await openGoal();
    await save(50_00);
    await app.importText((await app.exportText()).replace('"contribution"', '"withdrawal"'));
    await save(10_00);
    expect(await story()).toMatchObject({ saved: 0, percent: 0, left: 1000_00 });
    expect(await refused(() => save(-1))).toMatchObject({ problem: 'withdrawalTooLarge', amount: 0 });
  });
});

describe('arithmetic', () => {
  test('milestones round up, and the ring reads 100 only at the target', () => {
    expect([100, 101].map((saved) => core.newlyReached(saved, 1001, []))).toEqual([[], [10]]);
    expect(core.progressOf(999_99, 1000_00)).toEqual({
      saved: 999_99,
      left: 1,
      percent: 99,
      next: { percent: 100, away: 1 },
    });
    expect(core.progressOf(1500_00, 1000_00)).toEqual({ saved: 1500_00, left: 0, percent: 100, next: null });
  });

  test.each([
    ['2026-08-01', { passed: false, cycles: 6, perCycle: 500_00 }],
    ['2026-09-01', { passed: false, cycles: 7, perCycle: 428_58 }],
    ['2026-03-10', { passed: false, cycles: 1, perCycle: 3000_00 }],
    ['2026-03-09', { passed: true }],
  ])('3,000 by %s is spread over the real cycles, rounded up', async (targetDate, deadline) => {
    const { story } = await openGoal(3000_00, { targetDate });
    expect((await story()).deadline).toEqual(deadline);
  });

  test('the pace needs three days with entries over two weeks, and growth', () => {
    const pace = (...points: [string, number][]) =>
      core.paceDate(
        points.map(([date, saved]) => ({ date: day(`2026-${date}`), saved })),
        300,
        day('2026-03-21'),
      );
    expect(pace(['03-01', 500], ['03-11', 600], ['03-21', 700])).toBe('2026-04-20');
    expect(pace(['03-01', 500], ['03-21', 700], ['03-22', 800])).toBeNull();
    expect(pace(['03-08', 500], ['03-11', 600], ['03-21', 700])).toBeNull();
    expect(pace(['03-01', 500], ['03-11', 600], ['03-21', 500])).toBeNull();
  });
});

test('detail tells who put in what, the total by day, and where progress fell back', async () => {
  const { app, save, correct, story } = await openGoal();
  await save(200_00, { date: '2026-02-01', partner: 'b' });
  const original = await save(10_00);
  const corrected = await correct(original, 100_00);
  await save(-120_00, { partner: 'b' });
  await app.write(core.voidGoalEntry, await save(5_00, { date: '2026-01-01' }));
  const { byPartner, history, steps, entries } = await story();
  expect(byPartner).toEqual([
    { partner: 'a', contributed: 100_00, withdrawn: 0, net: 100_00 },
    { partner: 'b', contributed: 200_00, withdrawn: 120_00, net: 80_00 },
  ]);
  expect(history).toEqual([
    { date: '2026-02-01', saved: 200_00 },
    { date: '2026-03-10', saved: 180_00 },
  ]);
  expect(steps.filter(({ fallenBelow }) => fallenBelow).map(({ percent }) => percent)).toEqual([25]);
  expect(entries.map(({ amount }) => amount)).toEqual([120_00, 100_00, 200_00, 5_00]);
  expect((await app.read(core.goalEntryHistory, original)).map(({ id }) => id)).toEqual([corrected, original]);
});

test('a linked account keeps its balance, and detail says when its goals hold more', async () => {
  const { app, add, checking } = await openHome({ balance: 500_00 });
  const [first, second] = [
    await add.goal(900_00, { linkedAccountId: checking }),
    await add.goal(900_00, { linkedAccountId: checking }),
  ];
  await add.saving(first, 400_00);
  await add.saving(second, 250_00);
  expect((await app.read(core.goalStory, first))?.linked).toMatchObject({
    account: { balance: 500_00 },
    earmarked: 650_00,
    shortfall: 150_00,
  });
  await app.write(core.removeAccount, checking);
  await app.write(core.saveGoal, draft.goal(950_00, { linkedAccountId: checking }), first);
  expect((await app.read(core.goalStory, first))?.linked).toBeNull();
});

test('an archived goal leaves the totals and takes no entries, and a deleted one stays only in the export', async () => {
  const { app, add, goal, save, refused, celebrate } = await openGoal();
  const other = await add.goal(500_00);
  await add.saving(other, 10_00, { date: '2026-02-28' });
  await add.saving(other, 30_00);
  await add.saving(other, -5_00);
  await save(200_00);
  await app.write(core.setGoalArchived, goal, true);
  expect(await app.read(core.goalsOverview)).toMatchObject({
    totalSaved: 35_00,
    totalTarget: 500_00,
    savedThisCycle: 25_00,
  });
  expect(await refused(() => save(1))).toEqual({ problem: 'goalArchived' });

  await app.write(core.removeGoal, goal);
  expect([await app.read(core.goalStory, goal), await celebrate()]).toEqual([null, null]);
  expect(await refused(() => save(1))).toEqual({ problem: 'notFound' });
  expect(JSON.parse(await app.exportText()).goals).toHaveLength(2);
});
