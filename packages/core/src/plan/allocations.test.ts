import { describe, expect, test } from 'vitest';
import * as core from '..';
import { day, draft, occurrenceKey, openHome, type FixtureOptions } from '../../testing/fixture';

async function openPlan(options?: FixtureOptions) {
  const home = await openHome(options);
  const [food, housing, pay] = [
    await home.add.category('Food'),
    await home.add.category('Housing'),
    await home.add.category('Pay', 'income'),
  ];
  const planned = async (date?: core.Day) =>
    Object.fromEntries(
      (await home.app.read(core.cycleFigures, date)).lines.map((line) => [line.category?.name, line.planned]),
    );
  return { ...home, food, housing, pay, planned };
}

describe('editing a plan', () => {
  test('touches only the listed categories of that cycle, future ones included, and blank plans nothing', async () => {
    const { add, food, housing, planned } = await openPlan();
    await add.plan('2026-03-10', { [food]: 300_00, [housing]: 900_00 });
    await add.plan('2026-07-31', { [food]: 1_00 });
    await add.plan('2026-03-31', { [food]: null });
    expect([await planned(), await planned(day('2026-07-01'))]).toEqual([{ Housing: 900_00 }, { Food: 1_00 }]);
  });

  test('one bad amount changes nothing', async () => {
    const { add, food, housing, pay, refused } = await openPlan();
    const plan = (amounts: Record<string, number>) => refused(() => add.plan('2026-03-10', { [food]: 5, ...amounts }));
    expect(await plan({ [housing]: -1 })).toEqual({ problem: 'amountNegative', at: 'amounts[1].amount' });
    expect(await plan({ [housing]: NaN })).toEqual({ problem: 'amountNotInteger', at: 'amounts[1].amount' });
    expect(await plan({ [pay]: 1 })).toEqual({ problem: 'categoryNotExpense' });
  });

  test('the worksheet has last cycle beside each category, and an archived one only while it holds an amount', async () => {
    const { app, add, food, housing } = await openPlan();
    await add.plan('2026-02-01', { [food]: 250_00 });
    await add.plan('2026-03-01', { [housing]: 900_00 });
    await add.entry(270_00, { date: '2026-02-28', categoryId: food });
    await add.entry(100_00, { type: 'income' });
    await add.item({ kind: 'income', amount: 2000_00 });
    await app.write(core.setCategoryArchived, housing, true);
    expect(await app.read(core.planWorksheet)).toMatchObject({
      income: 2100_00,
      rows: [{ now: { planned: 0 }, last: { planned: 250_00, spent: 270_00 } }, { now: { planned: 900_00 } }],
    });
    expect((await app.read(core.planWorksheet, day('2026-04-01'))).rows).toMatchObject([{ category: { id: food } }]);
  });
});

test('a move keeps the total, and takes no more than is planned', async () => {
  const { app, add, food, housing, pay, planned, refused } = await openPlan();
  await add.plan('2026-03-10', { [food]: 300_00 });
  const move = (amount: number, toCategoryId = housing) =>
    app.write(core.movePlanned, app.today, { fromCategoryId: food, toCategoryId, amount });
  await move(50_00);
  expect(await planned()).toEqual({ Food: 250_00, Housing: 50_00 });
  expect(await refused(() => move(250_01))).toEqual({ problem: 'moveTooLarge', at: 'amount', amount: 250_00 });
  expect(await refused(() => move(-1))).toEqual({ problem: 'amountNotPositive', at: 'amount' });
  expect(await refused(() => move(1, food))).toEqual({ problem: 'sameCategory', at: 'toCategoryId' });
  expect(await refused(() => move(1, pay))).toEqual({ problem: 'categoryNotExpense' });
  await move(250_00);
  expect(await planned()).toEqual({ Housing: 300_00 });
});

describe('copying', () => {
  const BIWEEKLY = { today: '2026-02-27', household: { cycleType: 'biweekly', anchorDate: '2026-01-02' } };

  test('offers the last cycle with something to copy', async () => {
    const { app, add, food, housing, planned } = await openPlan();
    await add.plan('2026-04-01', { [food]: 1 });
    expect(await app.read(core.copyOffer)).toBeNull();
    await add.plan('2025-12-01', { [food]: 300_00 });
    await add.plan('2026-01-01', { [housing]: 900_00 });
    await add.plan('2026-02-01', { [food]: 5 });
    await add.plan('2026-02-01', { [food]: 0 });
    await app.write(core.setCategoryArchived, housing, true);
    const offer = await app.read(core.copyOffer);
    expect(offer).toMatchObject({ source: { start: '2025-12-01' }, billsDiffer: false });
    await app.write(core.setPlannedAmounts, app.today, core.copiedPlan(offer!, 'asItWas'));
    expect(await planned()).toEqual({ Food: 300_00 });
  });

  test('swaps rent out of a cycle that lacks it and into one that has it, recorded or not', async () => {
    const { app, add, food, housing, planned } = await openPlan(BIWEEKLY);
    const rent = await add.item({ startDate: '2026-03-01', categoryId: housing });
    await add.item({ startDate: '2026-03-14', toAccountId: await add.account({ kind: 'loan' }), categoryId: housing });
    await add.plan('2026-02-27', { [food]: 300_00, [housing]: 1050_00 });
    await add.entry(1000_00, { date: '2026-03-01' }, occurrenceKey(rent, '2026-03-01'));

    const without = await app.read(core.copyOffer, day('2026-03-13'));
    expect(without).toMatchObject({
      billsDiffer: true,
      totals: { asItWas: 1350_00, billsSwapped: 350_00 },
      lines: [{ billsSwapped: 300_00 }, { billsThen: 1000_00, billsNow: 0, billsSwapped: 50_00 }],
    });
    await app.write(core.setPlannedAmounts, day('2026-03-13'), core.copiedPlan(without!, 'billsSwapped'));
    expect(await planned(day('2026-03-13'))).toEqual({ Food: 300_00, Housing: 50_00 });

    expect((await app.read(core.copyOffer, day('2026-03-27')))?.totals.billsSwapped).toBe(1350_00);
    await app.write(core.setSkipped, occurrenceKey(rent, '2026-04-01'), true);
    expect((await app.read(core.copyOffer, day('2026-03-27')))?.billsDiffer).toBe(false);
  });

  test('a plan below its bills never swaps to a negative amount', async () => {
    const { app, add, housing } = await openPlan(BIWEEKLY);
    await add.item({ startDate: '2026-03-01', categoryId: housing });
    await add.plan('2026-02-27', { [housing]: 400_00 });
    expect((await app.read(core.copyOffer, day('2026-03-13')))?.totals).toEqual({ asItWas: 400_00, billsSwapped: 0 });
  });
});

describe('categories', () => {
  test.each<[string, (home: Awaited<ReturnType<typeof openPlan>>) => Promise<unknown>]>([
    ['an entry', ({ add, food }) => add.entry(1, { categoryId: food })],
    [
      'a voided entry',
      async ({ app, add, food }) => app.write(core.voidEntry, await add.entry(1, { categoryId: food })),
    ],
    ['a plan', ({ add, food }) => add.plan('2026-03-01', { [food]: 1 })],
    ['a recurring item', ({ add, food }) => add.item({ categoryId: food })],
  ])('one with %s can be renamed but can’t change kind', async (_, use) => {
    const home = await openPlan();
    await use(home);
    const save = (name: string, kind: 'income' | 'expense', id: string) =>
      home.app.write(core.saveCategory, draft.category(name, kind), id);
    expect(await home.refused(() => save('Food', 'income', home.food))).toEqual({
      problem: 'categoryInUse',
      at: 'kind',
    });
    await save('FOOD', 'expense', home.food);
    await save('Housing', 'income', home.housing);
    expect(await home.app.read(core.allCategories)).toMatchObject([
      { name: 'FOOD' },
      { kind: 'income' },
      { name: 'Pay' },
    ]);
  });

  test('a name is taken within its kind, whatever the case or accents, even when archived', async () => {
    const { app, add, food, refused } = await openPlan();
    await app.write(core.setCategoryArchived, food, true);
    expect(await refused(() => add.category(' fóod '))).toEqual({ problem: 'categoryNameTaken', at: 'name' });
    await add.category('Food', 'income');
    await app.write(core.setCategoryArchived, food, false);
    expect((await app.read(core.allCategories)).filter(core.isPlannable).map(({ name }) => name)).toEqual([
      'Food',
      'Housing',
    ]);
  });
});
